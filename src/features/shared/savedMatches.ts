import { sortedBy } from '@/core/base/lists';
import { plainWords } from '@/core/base/text';
import type { SavedEntry } from '@/storage/summaries';

/** Few enough that the first new place still shows above a phone's keyboard. */
const MAX_MATCHES = 3;

const wordsOf = (text: string): string[] => plainWords(text.replace(/[-–—/()"“”:]/g, ' '));

export function isNamed({ name }: SavedEntry, text: string): boolean {
  return wordsOf(name).join() === wordsOf(text).join();
}

/** The saved venues in whose name or place each typed word begins a word: by name first, and then the newest. */
export function savedMatches(entries: readonly SavedEntry[], text: string): SavedEntry[] {
  const typed = wordsOf(text);
  if (typed.length === 0) return [];
  const isIn = (searched: string): boolean => {
    const words = wordsOf(searched);
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  };
  return sortedBy(
    entries.filter(({ name, summary }) => summary && isIn(`${name} ${summary.place.label}`)),
    (entry) => [Number(!isNamed(entry, text)), Number(!isIn(entry.name))],
  ).slice(0, MAX_MATCHES);
}
