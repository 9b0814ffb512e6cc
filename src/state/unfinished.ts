// What exists only in memory until its write is done: a typed note, and whatever an Undo puts back.
import { keepDraft, readDrafts } from '@/services/drafts';
import type { Store } from '@/storage/store';
import { notifyError } from '@/ui/toast';
import type { Draft } from '@/storage/writeDraft';

let draftCount = 0;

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
    await store.write((db) => writeDraft(db, draft)).catch(notifyError);
    keepDraft(key, undefined);
  }
}
