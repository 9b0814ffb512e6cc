// One station in few words: what lies between it and the place, and whether its service area reaches there.
import type { Station } from '../advisory/advisory';
import { CONTOUR_MARGIN_KM, isInsideContour } from '../advisory/rating';
import { VHF_CAVEAT } from '../outlook/cautions';
import { formatBearing, formatDistance, formatPower, formatRanges, type Units } from '../base/format';
import type { PathProfile } from '../propagation/terrainLevel';
import { channelRangeKhz, isVhf } from '../regions/channels';

const METRES_PER_FOOT = 0.3048;
const SERVICE_NAMES: Record<Station['service'], string> = { TV: 'Full-power TV', LPTV: 'Low-power TV' };

export function formatHeight(heightM: number, units: Units): string {
  const height = Math.round(units === 'km' ? heightM : heightM / METRES_PER_FOOT);
  return `${String(height).replace('-', '−')} ${units === 'km' ? 'm' : 'ft'}`;
}

export function describeChannel(channel: number): string {
  return `TV ${channel} · ${formatRanges([channelRangeKhz(channel)])}`;
}

export function describeStation({ service, distanceKm, bearingDeg, erpKw }: Station, units: Units): string {
  const where = `${formatDistance(distanceKm, units)} ${formatBearing(bearingDeg)}`;
  return `${where} · ${formatPower(erpKw)} ERP · ${SERVICE_NAMES[service]}`;
}

export function describeContour(station: Station, units: Units): { title: string; detail: string } {
  const { contourKm, status, channel } = station;
  if (contourKm !== null) {
    return {
      title: `Probably ${isInsideContour(station) ? 'inside' : 'outside'} its service area`,
      detail: `Mics on TV ${channel} must stay ${formatDistance(CONTOUR_MARGIN_KM, units)} beyond its edge.`,
    };
  }
  if (status === 'cp') {
    return {
      title: 'A permit has no contour',
      detail: 'It may not be on the air yet, but could start any day.',
    };
  }
  return isVhf(channel)
    ? { title: 'Contour unchecked on VHF', detail: VHF_CAVEAT }
    : { title: 'Contour not known', detail: 'Our data has no contour for this station.' };
}

/** One sentence on what the drawn path puts in the signal's way. */
export function describePath(profile: PathProfile, units: Units): string {
  const { groundM, antennaM, receiverM, lengthKm, lineOfSight } = profile;
  if (lineOfSight) return 'No hill shields you from it.';
  const last = groundM.length - 1;
  const risesM = groundM.map(
    (heightM, point) => heightM - antennaM - ((receiverM - antennaM) * point) / last,
  );
  const highestM = Math.max(...risesM);
  const fromHere = formatDistance(lengthKm * (1 - risesM.indexOf(highestM) / last), units);
  const rise = formatHeight(Math.max(1, highestM), units);
  return `Ground ${fromHere} from you rises ${rise} above the sight line.`;
}
