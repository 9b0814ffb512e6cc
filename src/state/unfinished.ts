// What exists only in memory until its write is done: a typed note, and whatever an Undo puts back.
import { keepDraft, readDrafts } from '@/services/drafts';
import type { Store } from '@/storage/store';
import { notifyError } from '@/ui/toast';
import type { Draft } from '@/storage/writeDraft';

let draftCount = 0;

export const noteDraftKey = (venueId: string): string => `note ${venueId}`;

/** Runs `write`. If the app is closed before that is done, its next start writes `draft` instead. */
export async function withDraft(draft: Draft, write: () => Promise<unknown>): Promise<void> {
  const key = `${draft.kind} ${++draftCount}`;
  keepDraft(key, draft);
  await write().finally(() => keepDraft(key, undefined));
}

/** Call it before anything reads the store. */
export async function finishDrafts(store: Store): Promise<void> {
  for (const [key, draft] of readDrafts()) {
    const { writeDraft } = await import('@/storage/writeDraft');
    try {
      await store.write((db) => writeDraft(db, draft));
    } catch (error) {
      notifyError(error);
      // Only a note can wait for the next start: it is dated, so it never goes over later work.
      if (key.startsWith(noteDraftKey(''))) continue;
    }
    keepDraft(key, undefined);
  }
}
