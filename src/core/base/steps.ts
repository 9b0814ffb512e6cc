/** Long work that pauses often, yielding the share done (0 to 1), so a screen can stay responsive. */
export type Steps<Result> = Generator<number, Result, void>;

/** Runs the work to its end without pausing. */
export function finish<Result>(steps: Generator<unknown, Result, void>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs one part of a longer job, whose progress it moves from `from` to `to`. */
export function* asPart<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield from + step.value * (to - from);
  return step.value;
}

/** Does the same work for each item, each as an equal part of the whole. */
export function* inTurn<Item, Result>(
  items: readonly Item[],
  work: (item: Item, index: number) => Steps<Result>,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(yield* asPart(work(item, index), index / items.length, (index + 1) / items.length));
    yield (index + 1) / items.length;
  }
  return results;
}
