// Takes a file's entries into a plan as other crews.
import { groupsOf, sortedBy, unique } from '../../base/lists';
import { unusedNickname } from '../../gear/catalogue';
import type { Other, Show } from '../../plan/show';
import type { FrequencyEntry, FrequencyFile } from '../lists/frequencyFile';
import { apartAs, zoneOf, zonesOf } from './zones';

export const ANOTHER_ZONE = 'Another zone';

/** The zone of the file that our units share, and ours that it is. */
export interface Sharing {
  theirs: string | null;
  ours: string;
}

/** The zones that hold our units, the fullest first. */
export function ourZonesOf({ units, zones }: Show): string[] {
  const groups = sortedBy(
    groupsOf(units, ({ zone }) => zone),
    ({ length }) => [-length],
  );
  return groups.length > 0 ? groups.map(([{ zone }]) => zone) : [zones[0]];
}

export function otherOf({ name, frequencyKhz, profile, backup }: FrequencyEntry, zone: string): Other {
  return { name: name ?? null, frequencyKhz, zone, actId: null, profile: profile ?? null, backup };
}

/** The zone that is plainly ours: a list's only one, which is the cautious guess, or the one with our units. */
export function likelyShared(file: FrequencyFile, ourEntries: readonly FrequencyEntry[]): string | undefined {
  const [zones, withOurs] = [zonesOf(file.entries), zonesOf(ourEntries)];
  if (zones.length <= 1) return zones[0] ?? '';
  return withOurs.length === 1 ? withOurs[0] : undefined;
}

/** The entries as others, and the show with their zones. */
export function asOthers(
  show: Show,
  file: Pick<FrequencyFile, 'apart'>,
  entries: readonly FrequencyEntry[],
  { theirs, ours }: Sharing,
): { show: Show; others: Other[] } {
  const ourZones = ourZonesOf(show);
  const distantInFile = file.apart.flat().map((zone) => zoneOf({ zone }));
  const distantHere = show.apart.flat().filter((zone) => !ourZones.includes(zone));
  const names = new Map(theirs === null ? [] : [[theirs, ours]]);
  for (const zone of zonesOf(entries).filter((each) => each !== theirs)) {
    // Two crews can each have a Zone 2, and one of them being far away says nothing of the other.
    const taken = [ours, ...names.values(), ...(distantInFile.includes(zone) ? [] : distantHere)];
    names.set(zone, unusedNickname(zone || ANOTHER_ZONE, taken));
  }
  const apart = apartAs(file, names).filter((pair) => !pair.every((zone) => ourZones.includes(zone)));
  return {
    others: entries.map((entry) => otherOf(entry, names.get(zoneOf(entry)) ?? ours)),
    show: {
      ...show,
      zones: unique([...show.zones, ...names.values()]),
      apart: groupsOf([...show.apart, ...apart], (pair) => JSON.stringify([...pair].sort())).map(
        ([pair]) => pair,
      ),
    },
  };
}
