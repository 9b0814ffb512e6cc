// Changes that the database does not hold yet. A phone has no reload, and lets an app finish a write as it
// leaves the screen, so memory is enough.
const drafts = new Map<string, unknown>();

/** With no value, the draft is dropped. */
export function keepDraft(key: string, value: unknown): void {
  if (value === undefined) drafts.delete(key);
  else drafts.set(key, value);
}

export function readDrafts(): [key: string, value: unknown][] {
  return [...drafts];
}
