import { SURROUNDINGS_NAMES } from '@/core/advisory/venue';
import { formatDate } from '@/core/base/format';
import type { SavedEntry } from '@/storage/summaries';

/** A saved venue's place, where its name doesn't give it, and its date. */
export function whereAndWhen({ name, runAt, summary }: SavedEntry): string {
  if (!summary) return 'Damaged. Restore a backup, or delete it.';
  return [
    name !== summary.place.label && summary.place.label,
    formatDate(runAt),
    summary.hasSurvey && 'site findings',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Enough to tell a saved venue from its namesake, where it is picked from a list. */
export function describeEntry(entry: SavedEntry): string {
  return `${entry.summary ? `${SURROUNDINGS_NAMES[entry.surroundings]} · ` : ''}${whereAndWhen(entry)}`;
}
