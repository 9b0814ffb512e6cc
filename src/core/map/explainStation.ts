// Why one station is as strong as it is, and whether its service area reaches the place.
import type { Station } from '../advisory/advisory';
import { CONTOUR_MARGIN_KM, isInsideContour } from '../advisory/rating';
import { VHF_CAVEAT } from '../outlook/cautions';
import { formatDistance, formatLevel, formatRanges, type Units } from '../base/format';
import type { PathProfile } from '../propagation/terrainLevel';
import { channelRangeKhz, isVhf } from '../regions/channels';

const METRES_PER_FOOT = 0.3048;
/** A smaller difference between two estimates is within their error. */
const NOTABLE_DB = 3;

const HEIGHT_BASES: Record<Station['antennaBasis'], string> = {
  filed: 'as filed',
  haat: 'worked out from its height above average terrain',
  estimated: 'estimated from the ground at its site, since our data has no height for it',
};

export function formatHeight(heightM: number, units: Units): string {
  const height = Math.round(units === 'km' ? heightM : heightM / METRES_PER_FOOT);
  return `${String(height).replace('-', '−')} ${units === 'km' ? 'm' : 'ft'}`;
}

export function describeChannel(channel: number): string {
  return `Channel ${channel} · ${formatRanges([channelRangeKhz(channel)])}`;
}

export function describeAntenna({ antennaM, antennaBasis }: Station, units: Units): string {
  return `${formatHeight(antennaM, units)} above sea level, ${HEIGHT_BASES[antennaBasis]}.`;
}

export function describeContour(station: Station, units: Units): { title: string; detail: string } {
  const { contourKm, distanceKm, status, channel } = station;
  if (contourKm !== null) {
    const [reach, margin, distance] = [contourKm, CONTOUR_MARGIN_KM, distanceKm].map((lengthKm) =>
      formatDistance(lengthKm, units),
    );
    return {
      title: `Probably ${isInsideContour(station) ? 'inside' : 'outside'} its service area`,
      detail: `Its contour reaches about ${reach} from the mast, and the FCC keeps mics ${margin} beyond that. You are ${distance} away. We lack antenna patterns, so the contour is drawn as a circle.`,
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

function againstWorstCase({ levelsDbm }: Station): string {
  const gainDb = Math.round(levelsDbm.terrain) - Math.round(levelsDbm.worstCase);
  if (Math.abs(gainDb) < NOTABLE_DB) return 'about as strong as Worst case says';
  const by = `about ${formatLevel(Math.abs(gainDb), 'dB')}`;
  return gainDb < 0
    ? `${by} weaker than Worst case says`
    : `${by} stronger than Worst case, which takes a fixed loss off every path`;
}

function describeObstacle({ groundM, antennaM, receiverM, lengthKm }: PathProfile, units: Units): string {
  const last = groundM.length - 1;
  const risesM = groundM.map(
    (heightM, point) => heightM - antennaM - ((receiverM - antennaM) * point) / last,
  );
  const highestM = Math.max(...risesM);
  const fromHere = formatDistance(lengthKm * (1 - risesM.indexOf(highestM) / last), units);
  const rise = formatHeight(Math.max(1, highestM), units);
  return `At ${fromHere} from you, the ground and the earth’s curve rise ${rise} above the sight line`;
}

/** One sentence on what the drawn path does to the signal. */
export function describePath(profile: PathProfile, station: Station, units: Units): string {
  const path = profile.lineOfSight ? 'No hill hides the antenna from you' : describeObstacle(profile, units);
  return `${path}, and outdoors the signal is ${againstWorstCase(station)}.`;
}
