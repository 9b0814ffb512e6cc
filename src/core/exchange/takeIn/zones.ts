import { unique } from '../../base/lists';
import type { FrequencyEntry, FrequencyFile } from '../lists/frequencyFile';

/** Leaves room for a number such as ` (2)`. */
const MAX_ZONE_LENGTH = 54;

/** The entry's zone as a show can hold it. Empty where it has none. */
export const zoneOf = ({ zone = '' }: Pick<FrequencyEntry, 'zone'>): string =>
  zone.slice(0, MAX_ZONE_LENGTH).trim();

export const zonesOf = (entries: readonly FrequencyEntry[]): string[] => unique(entries.map(zoneOf));

/** The file's pairs of distant zones under the show's names. A zone with no name there was left out. */
export function apartAs(
  { apart }: Pick<FrequencyFile, 'apart'>,
  names: ReadonlyMap<string, string>,
): [string, string][] {
  return apart.flatMap((pair): [string, string][] => {
    const [a, b] = pair.map((zone) => names.get(zoneOf({ zone })));
    return a && b && a !== b ? [[a, b]] : [];
  });
}
