// Typed text that the database does not hold yet. A phone has no reload, and lets an app finish a write as it
// leaves the screen, so memory is enough.
const drafts = new Map<string, string>();

export function readDraft(key: string): string | undefined {
  return drafts.get(key);
}

/** With no text, the draft is dropped. */
export function keepDraft(key: string, text: string | undefined): void {
  if (text === undefined) drafts.delete(key);
  else drafts.set(key, text);
}
