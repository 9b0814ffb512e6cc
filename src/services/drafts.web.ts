// Typed text that the database does not hold yet. A reload cuts off a write to it, but not one to sessionStorage,
// which is done at once. A browser that refuses that loses only this safeguard: the write still goes ahead.
const PREFIX = 'micplan-draft ';

export function readDraft(key: string): string | undefined {
  try {
    return sessionStorage.getItem(PREFIX + key) ?? undefined;
  } catch {
    return undefined;
  }
}

/** With no text, the draft is dropped. */
export function keepDraft(key: string, text: string | undefined): void {
  try {
    if (text === undefined) sessionStorage.removeItem(PREFIX + key);
    else sessionStorage.setItem(PREFIX + key, text);
  } catch {
    // See above.
  }
}
