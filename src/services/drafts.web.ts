// Changes that the database does not hold yet. Leaving the page cuts off a write to it, but not one to localStorage,
// which is done at once. A browser that refuses that loses only this safeguard: the write still goes ahead.
const PREFIX = 'micplan-draft ';

/** With no value, the draft is dropped. */
export function keepDraft(key: string, value: unknown): void {
  try {
    if (value === undefined) localStorage.removeItem(PREFIX + key);
    else localStorage.setItem(PREFIX + key, JSON.stringify(value));
  } catch {
    // See above.
  }
}

export function readDrafts(): [key: string, value: unknown][] {
  try {
    return Object.entries<string>(localStorage)
      .filter(([key]) => key.startsWith(PREFIX))
      .map(([key, text]) => [key.slice(PREFIX.length), JSON.parse(text)]);
  } catch {
    return [];
  }
}
