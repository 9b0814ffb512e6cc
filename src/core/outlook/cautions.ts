// The limits of the data that matter at one venue.
import { stationsOf } from '../advisory/advisory';
import { isSharedWithGulfRadio } from '../advisory/localUsers';
import { formatDate, formatDistance, listOf } from '../base/format';
import { distanceKm } from '../base/geo';
import { COUNTRY_NAMES } from '../regions/countries';
import { tvPhrase } from './lead';
import type { Outlook } from './outlook';

const STALE_AFTER_MONTHS = 6;
const GREEN_BANK = { lat: 38.4331, lon: -79.8397 };
const GREEN_BANK_ZONE_KM = 16.1;

export const DISCLAIMER =
  'A planning estimate from public data that may be incomplete or stale. It is not a scanner: scan on location, and follow your licence and local rules.';

export const VHF_CAVEAT = 'Service areas are unchecked on VHF, so strong TV there counts as inside one.';

export function staleDataWarning(dataSnapshot: string, now: Date): string | undefined {
  const staleFrom = new Date(dataSnapshot);
  staleFrom.setUTCMonth(staleFrom.getUTCMonth() + STALE_AFTER_MONTHS);
  if (now <= staleFrom) return undefined;
  return `The FCC data is old: it dates from ${formatDate(dataSnapshot)}, and stations may have changed.`;
}

export function cautionsOf({ venue: { advisory }, findings, viewpoint, best }: Outlook, now: Date): string[] {
  const { place, borders, dataSnapshot, radiusKm } = advisory;
  const radius = formatDistance(radiusKm, viewpoint.units);
  const neighbours = listOf(borders.map((country) => COUNTRY_NAMES[country]));
  const offshore = best
    .filter(({ channel, permission }) => permission === 'allowed' && isSharedWithGulfRadio(channel, place))
    .map(({ channel }) => channel);
  return [
    findings.doubtedScanIds.length > 0 &&
      'A scan saw none of the strong stations expected here, so it clears nothing until you confirm it.',
    place.note,
    stationsOf(advisory).length === 0 &&
      `No transmitters are listed within ${radius}. The data may be incomplete.`,
    borders.length > 0 && `Within ${radius} of ${neighbours}, where our station list is incomplete.`,
    offshore.length > 0 && `Offshore radio in the Gulf shares ${tvPhrase(offshore.sort((a, b) => a - b))}.`,
    distanceKm(place, GREEN_BANK) <= GREEN_BANK_ZONE_KM &&
      'State law may restrict transmitters near the Green Bank Observatory (unconfirmed). Ask the observatory first.',
    staleDataWarning(dataSnapshot, now),
  ].filter((caution) => typeof caution === 'string');
}
