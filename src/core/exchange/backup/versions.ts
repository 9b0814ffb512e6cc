// Dates alone can't say whether a file was made from the version that a device holds. So each record remembers the
// versions in which it left or reached a device, and takes that list wherever it goes.
import * as z from 'zod';
import type { Venue } from '../../advisory/venue';
import type { GearItem } from '../../gear/gearItem';
import { unitsOf } from '../../gear/units';
import { unitIdOf, type Show } from '../../plan/show';
import { gearIdsOf } from '../../plan/shows';
import { gearItemOf } from '../../plan/today';
import { DIGEST_LENGTH, digestOf, withGearIds } from './ids';

/** A device that is further behind than this keeps both versions. */
const MAX_VERSIONS = 50;

/** When a record was edited, a space, and a digest of what it says. */
export type Version = string;

export const lineageSchema = z.object({
  id: z.string(),
  /** Oldest first. */
  versions: z.array(z.string()),
  /** For a record that was kept beside another: what it was in the file, and its version under its dated name. */
  copyOf: z.object({ id: z.string(), version: z.string(), storedAs: z.string() }).nullable(),
});
export type Lineage = z.infer<typeof lineageSchema>;

export const dateOf = (version: Version): string => version.slice(0, -DIGEST_LENGTH - 1);
export const saySame = (a: Version, b: Version): boolean => a.endsWith(b.slice(-DIGEST_LENGTH));

/** Finds a record's lineage, which is empty if it has never travelled. */
export function lineageFinder(all: readonly Lineage[] = []): (id: string) => Lineage {
  const byId = new Map(all.map((lineage) => [lineage.id, lineage]));
  return (id) => byId.get(id) ?? { id, versions: [], copyOf: null };
}

export function withVersion(lineage: Lineage, version: Version): Lineage {
  const earlier = lineage.versions.filter((each) => each !== version);
  return { ...lineage, versions: [...earlier, version].slice(-MAX_VERSIONS) };
}

const gearContent = (item: GearItem): GearItem => ({
  ...item,
  id: '',
  createdAt: '',
  editedAt: '',
  units: unitsOf(item),
});

export function gearVersion(item: GearItem): Version {
  return `${item.editedAt} ${digestOf(gearContent(item))}`;
}

/** An advisory never changes, so the time of its run stands for it. A scan's id is a digest of its levels. */
export function venueVersion(
  { name, surroundings, survey, editedAt }: Omit<Venue, 'advisory'>,
  runAt: string,
): Version {
  const scans = survey.scans.map((scan) => ({ ...scan, levels: null }));
  return `${editedAt} ${digestOf([name, surroundings, runAt, { ...survey, scans }])}`;
}

/**
 * A show says the same whether its gear is its own or in `gear`, and whatever ids an import gave to its gear and
 * venues. A tick is no change.
 */
export function showVersion(show: Show, gear: readonly GearItem[]): Version {
  const gearIds = [...gearIdsOf(show)];
  const unitIds = new Set(show.units.map(unitIdOf));
  const items = gearIds.map((gearId) => {
    const item = gearItemOf(gearId, show, { gear });
    if (!item) return null;
    const { units, quantity: _, ...content } = gearContent(item);
    return [content, units.filter(({ number }) => unitIds.has(unitIdOf({ gearId, number })))];
  });
  const numbered = withGearIds({ ...show, ownGear: [] }, (id) => String(gearIds.indexOf(id)));
  const stops = numbered.stops.map((stop) => ({
    ...stop,
    venueId: null,
    label: stop.venueId ? null : stop.label,
    dialledKhz: null,
  }));
  return `${show.revisedAt} ${digestOf([items, { ...numbered, stops, id: '', revision: 0, revisedAt: '' }])}`;
}
