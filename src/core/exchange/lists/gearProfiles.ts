import type { CatalogBlock } from '../../gear/catalogue';
import { profileOf } from '../../gear/profiles';
import type { FileFormat, FrequencyEntry, FrequencyFile } from './frequencyFile';
import { gearMatcher } from './matchGear';

/** Anything may stand in their gear columns, so it is no ground for looser margins. */
const TYPED_BY_HAND: FileFormat[] = ['Table', 'Text', 'Mic Planner list'];

/** A program's report names its gear but gives no figures. These entries have those of each series that we know. */
export function withGearProfiles(
  { format, entries }: FrequencyFile,
  catalogue: readonly CatalogBlock[],
): FrequencyEntry[] {
  if (TYPED_BY_HAND.includes(format)) return entries;
  const match = gearMatcher(catalogue);
  return entries.map((entry) => {
    if (entry.profile) return entry;
    const { sibling, kind } = match(entry.gear);
    return sibling
      ? { ...entry, profile: profileOf({ block: sibling, kind, profile: null }).profile }
      : entry;
  });
}
