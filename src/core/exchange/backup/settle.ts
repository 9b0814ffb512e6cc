// Decides where each record of one kind goes: nowhere, over ours, or beside it.
import { formatDateTime } from '../../base/format';
import { remembered } from '../../base/remembered';
import { unusedNickname } from '../../gear/catalogue';
import { derivedId } from './ids';
import { DEFAULT_CHOICES, standingOf, type Choice, type Relative, type Standing } from './standing';
import { dateOf, withVersion, type Lineage, type Version } from './versions';

/** The length of ` (19 Jan 2027 14:05) (2)`. */
const DATING_LENGTH = 24;

/** What the preview says of one record in the file. */
export interface Entry {
  id: string;
  kind: 'venue' | 'show' | 'gear';
  name: string;
  standing: Standing;
  choice: Choice;
  editedAt: string;
  oursEditedAt: string | null;
}

export interface Arrival<Item> {
  record: Item;
  version: Version;
  lineage: Lineage;
}

export interface Kind<Item> {
  name: Entry['kind'];
  maxNameLength: number;
  nameOf(record: Item): string;
  renamed(record: Item, name: string): Item;
  versionOf(record: Item): Version;
  isElsewhere?(record: Item, heldId: string): boolean;
}

export interface Settled<Item> {
  entries: Entry[];
  records: Item[];
  lineage: Lineage[];
  /** For each id in the file, the record on the device that stands for it. */
  homes: Map<string, string>;
}

export type Choices = ReadonlyMap<string, Choice>;

/** By the id of a record in the file: ours, then its copies. A copy that is itself in the file answers only for itself. */
function familiesOf(held: readonly Relative[], fileIds: ReadonlySet<string>): Map<string, Relative[]> {
  const families = new Map<string, Relative[]>();
  const familyOf = (id: string): Relative[] => remembered(families, id, () => []);
  for (const ours of held) {
    if (fileIds.has(ours.id)) familyOf(ours.id).unshift(ours);
    else if (ours.lineage.copyOf) familyOf(ours.lineage.copyOf.id).push(ours);
  }
  return families;
}

export function settle<Item extends { id: string }>(
  kind: Kind<Item>,
  arrivals: readonly Arrival<Item>[],
  held: readonly Relative[],
  choices: Choices,
): Settled<Item> {
  const fileIds = new Set(arrivals.map(({ record }) => record.id));
  const families = familiesOf(held, fileIds);
  const takenIds = new Set([...fileIds, ...held.map(({ id }) => id)]);
  const settled: Settled<Item> = { entries: [], records: [], lineage: [], homes: new Map() };

  function unusedId(id: string, version: Version): string {
    return takenIds.has(id) ? unusedId(derivedId(id, version), version) : id;
  }

  function datedCopy(
    { record, version, lineage }: Arrival<Item>,
    id: string,
  ): Omit<Arrival<Item>, 'version'> {
    // A cut may leave half of an emoji.
    const stem = kind
      .nameOf(record)
      .slice(0, kind.maxNameLength - DATING_LENGTH)
      .replace(/[\ud800-\udbff ]$/, '');
    const takenNames = held.flatMap((other) => (other.id === id ? [] : other.name));
    const name = unusedNickname(`${stem} (${formatDateTime(dateOf(version))})`, takenNames);
    const copy = { ...kind.renamed(record, name.slice(0, kind.maxNameLength)), id };
    const copyOf = { id: record.id, version, storedAs: kind.versionOf(copy) };
    return { record: copy, lineage: { ...lineage, id, copyOf } };
  }

  for (const arrival of arrivals) {
    const { record, version } = arrival;
    const relatives = (families.get(record.id) ?? []).map((ours) => ({
      ...ours,
      isElsewhere: kind.isElsewhere?.(record, ours.id),
    }));
    const { standing, ours } = standingOf(version, arrival.lineage, relatives);
    const choice = (ours && standing !== 'same' && choices.get(record.id)) || DEFAULT_CHOICES[standing];
    const home = choice === 'both' ? unusedId(record.id, version) : (ours ?? record).id;
    settled.homes.set(record.id, home);
    settled.entries.push({
      id: record.id,
      kind: kind.name,
      name: kind.nameOf(record),
      standing,
      choice,
      editedAt: dateOf(version),
      oursEditedAt: ours?.version ? dateOf(ours.version) : null,
    });
    if (choice === 'mine') continue;
    const kept = home === record.id ? arrival : datedCopy(arrival, home);
    settled.records.push(kept.record);
    settled.lineage.push(withVersion(kept.lineage, version));
  }
  return settled;
}
