// How a record in a file stands to those on the device, whatever its kind.
import { dateOf, saySame, type Lineage, type Version } from './versions';

/** `mine` leaves the file's version out, and `both` keeps it as a dated copy. */
export type Choice = 'mine' | 'both' | 'theirs';

/** Each standing, with what is done unless the user says otherwise. */
export const DEFAULT_CHOICES = {
  new: 'theirs',
  same: 'mine',
  /** It was made from ours, as ours still is. */
  newer: 'theirs',
  /** Ours is damaged, and has no readable edits of its own. */
  mends: 'theirs',
  /** Ours was made from it. */
  older: 'both',
  /** A show that stops at a version of a venue which is kept beside ours. */
  elsewhere: 'both',
  diverged: 'both',
  /** A copy that an earlier import kept was made from it. */
  copied: 'mine',
} as const satisfies Record<string, Choice>;
export type Standing = keyof typeof DEFAULT_CHOICES;

/** A record on the device. */
export interface Held {
  id: string;
  name: string;
  /** Null when what the user put into it can't be read. */
  version: Version | null;
  isDamaged: boolean;
}

/** The device's record of the same id, or a copy that an import made beside it. */
export interface Relative extends Held {
  lineage: Lineage;
  /** For a show: its version once the import has changed its gear. */
  becomes?: Version;
  /** For a show: it stops at other versions of its venues than the file's does. */
  isElsewhere?: boolean;
}

export function standingOf(
  version: Version,
  { id, versions }: Lineage,
  relatives: readonly Relative[],
): { standing: Standing; ours?: Relative } {
  // Until it is edited, a copy of this record counts as the version that it was made from.
  const asReceived = ({ lineage: { copyOf } }: Relative, held: Version | null): Version =>
    copyOf?.id === id && copyOf.storedAs === held ? copyOf.version : (held ?? '');
  const isSame = (ours: Relative): boolean =>
    !ours.isElsewhere && saySame(asReceived(ours, ours.becomes ?? ours.version), version);
  const isBehind = (ours: Relative): boolean => {
    const held = asReceived(ours, ours.version);
    return !ours.isElsewhere && versions.includes(held) && dateOf(held) <= dateOf(version);
  };
  const isAhead = (ours: Relative): boolean => !ours.isElsewhere && ours.lineage.versions.includes(version);
  const tests: [Standing, (ours: Relative) => boolean][] = [
    ['same', (ours) => !ours.isDamaged && isSame(ours)],
    ['mends', (ours) => ours.isDamaged && (ours.version === null || isSame(ours))],
    ['newer', isBehind],
    ['copied', (ours) => ours.id !== id && isAhead(ours)],
    ['older', isAhead],
    ['elsewhere', (ours) => ours.id === id && Boolean(ours.isElsewhere)],
    ['diverged', (ours) => ours.id === id],
  ];
  for (const [standing, test] of tests) {
    const ours = relatives.find(test);
    if (ours) return { standing, ours };
  }
  return { standing: 'new' };
}
