// What the advisory says about itself, worded once for the screens, the sheet and the command line.
import { countOf, formatDate, formatDistance, formatRanges, listOf } from '../base/format';
import { distanceKm } from '../base/geo';
import { COUNTRY_NAMES } from '../regions/countries';
import { stationsOf } from './advisory';
import { BEST_COUNT, rankedForAny, tunesUhf, type Fallback, type GearAdvice } from './gearAdvice';
import type { Outlook } from './outlook';
import type { RankedChannel } from './ranking';
import type { UsablePiece } from './usableSpectrum';

const STALE_AFTER_MONTHS = 6;
const GREEN_BANK = { lat: 38.4331, lon: -79.8397 };
const GREEN_BANK_ZONE_KM = 16.1;

export const DISCLAIMER =
  'A planning estimate from public data that may be incomplete or stale. It is not a scanner: scan on location, and follow your licence and local rules.';

export const WHY_ESTIMATES_DIFFER =
  'Worst case ignores the horizon and hills, so it overrates distant stations and can underrate near ones. Terrain counts them, and ranks these channels.';

export const CONTOUR_EXCEPTIONS =
  'FCC rules bar mics within 4 km of a station’s service area on its channel. Part 74 licensees may still work there indoors, where nobody watches over-the-air TV, if a scan shows the TV signal under −84 dBm, or after coordinating with the station. Unlicensed users have no such exception.';

export const VHF_CAVEAT = 'The FCC’s contour rule applies on VHF too, but is unchecked here.';

export interface Headline {
  title: string;
  detail: string;
  /** Nothing is outside the stations' service areas. */
  isFull: boolean;
}

/** How good the best of these channels are, with no more confidence than the data has. */
export function headlineOf(ranked: RankedChannel[]): Headline {
  if (ranked.length === 0) {
    return {
      title: 'No UHF channel to suggest',
      detail: 'Each is restricted, busy or out of range.',
      isFull: true,
    };
  }
  const outside = ranked.filter(({ grade }) => grade !== 'inside');
  if (outside.length === 0) {
    const detail =
      'Every channel left is probably inside a TV station’s service area. These are the quietest.';
    return { title: 'UHF is full here', detail, isFull: true };
  }
  const detail = `${countOf(outside.length, 'channel')} probably outside every listed station’s service area.`;
  const clear = outside.filter(({ grade }) => grade === 'clear');
  if (clear.length > 0) {
    const found = clear.filter(({ foundClear }) => foundClear).length;
    const title =
      found > 0
        ? `${countOf(found, 'channel')} found clear`
        : `${countOf(clear.length, 'channel')} likely clear`;
    return { title, detail, isFull: false };
  }
  const usable = outside.slice(0, BEST_COUNT).filter(({ grade }) => grade === 'usable');
  if (usable.length === 0) return { title: 'Only noisy channels are open', detail, isFull: false };
  const title = `Try ${usable.length > 1 ? 'channels' : 'channel'} ${listOf(usable.map(({ channel }) => channel))}`;
  return { title, detail: `Nothing here is sure to be clear, so scan first. ${detail}`, isFull: false };
}

/** The headline for the user's gear, or for the place when none of it tunes UHF. */
export function headlineFor(outlook: Outlook, advice: GearAdvice[]): Headline {
  const here = headlineOf(outlook.ranked);
  if (!tunesUhf(advice)) return here;
  const forGear = headlineOf(rankedForAny(advice, outlook));
  if (!forGear.isFull || here.isFull) return forGear;
  return {
    title: 'Your bands are full here',
    detail: `${forGear.detail} Another band has room.`,
    isFull: true,
  };
}

/** What an item can legally tune besides the channels suggested for it. */
export function alternativesOf({ ranked, rankedVhf, fallbacks, legalStatus }: GearAdvice): string[] {
  if (legalStatus) return [];
  const vhf = ranked.length > 0 ? rankedVhf.slice(0, 1) : [];
  return [
    ...vhf.map(({ channel, verdict }) => `VHF ${channel}: ${verdict}`),
    ...fallbacks.map(describeFallback),
  ];
}

export function describeFallback({ rangesKhz, power, needsLicence, needsCoordination }: Fallback): string {
  const terms = needsCoordination
    ? 'licence and prior coordination'
    : needsLicence
      ? 'licence needed'
      : 'no licence needed';
  return `${formatRanges(rangesKhz)}: ${power}, ${terms}`;
}

export function describePiece({ rangeKhz, ...terms }: UsablePiece): string {
  return describeFallback({ ...terms, rangesKhz: [rangeKhz], needsCoordination: false });
}

export function staleDataWarning(dataSnapshot: string, now: Date): string | undefined {
  const staleFrom = new Date(dataSnapshot);
  staleFrom.setUTCMonth(staleFrom.getUTCMonth() + STALE_AFTER_MONTHS);
  if (now <= staleFrom) return undefined;
  return `The FCC data is old: it dates from ${formatDate(dataSnapshot)}, and stations may have changed.`;
}

/** The limits of the data that matter at this place. */
export function cautionsOf({ advisory, survey, findings, viewpoint }: Outlook, now: Date): string[] {
  const { place, borders, dataSnapshot, radiusKm } = advisory;
  const radius = formatDistance(radiusKm, viewpoint.units);
  const neighbours = listOf(borders.map((country) => COUNTRY_NAMES[country]));
  return [
    ...survey.scans.map(
      ({ id, name }) => findings.scanProblems.has(id) && `${name}: ${findings.scanProblems.get(id)}`,
    ),
    findings.doubtedScanIds.length > 0 &&
      'Your scan saw none of the strong stations expected here, so it clears nothing until you confirm it.',
    place.note,
    stationsOf(advisory).length === 0 &&
      `No transmitters are listed within ${radius}. The data may be incomplete.`,
    borders.length > 0 && `Within ${radius} of ${neighbours}, where our station list is incomplete.`,
    distanceKm(place, GREEN_BANK) <= GREEN_BANK_ZONE_KM &&
      'State law may restrict transmitters near the Green Bank Observatory (unconfirmed). Ask the observatory first.',
    staleDataWarning(dataSnapshot, now),
  ].filter((caution) => typeof caution === 'string');
}
