// Hermes has no Map.groupBy yet.
/** The items that share a key, in the order in which each key first comes. */
export function groupsOf<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item[][] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
}

export function unique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function ascending(numbers: readonly number[]): number[] {
  return [...numbers].sort((a, b) => a - b);
}

/** Orders two lists by their first figure that differs. */
export function compareFigures(first: readonly number[], second: readonly number[]): number {
  const index = first.findIndex((figure, at) => figure !== second[at]);
  return index < 0 ? 0 : first[index] - second[index];
}

/** A copy, ascending by each item's figures. Items that tie keep their order. */
export function sortedBy<Item>(items: readonly Item[], figuresOf: (item: Item) => number[]): Item[] {
  return items
    .map((item, index) => ({ item, figures: [...figuresOf(item), index] }))
    .sort((a, b) => compareFigures(a.figures, b.figures))
    .map(({ item }) => item);
}
