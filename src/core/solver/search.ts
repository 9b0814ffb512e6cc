import { servesBetter, type Counts } from './claims';
import type { GroupGrid } from './grid';
import { copyLayout, type Ground, type Layout, type Placement, type Task } from './layout';
import { fill, inTurn, scarcestFirst } from './moves';
import { blanksOf, type Blanks } from './starts';

/** A plan that stays readable while the search goes on, so that it can be stopped at any yield. */
export interface Search extends Blanks {
  /** Where the first pass ended, and the work that it took to get there. */
  opening?: { layout: Layout; work: number };
  best: Placement[];
  counts: Counts;
}

export function createSearch(grids: readonly GroupGrid[], ground: Ground): Search {
  return { ...blanksOf(grids, ground), best: [], counts: grids.map(() => 0) };
}

export function isComplete({ grids, counts }: Pick<Search, 'grids' | 'counts'>): boolean {
  return grids.every(({ target }, index) => counts[index] >= target);
}

export const countsOf = ({ pools }: Layout): Counts => pools.map(({ placed }) => placed);

export function keep(search: Search, layout: Layout): void {
  search.best = layout.placements.slice();
  search.counts = countsOf(layout);
}

export function keepIfBest(search: Search, layout: Layout): boolean {
  const isBest = servesBetter(search.grids, countsOf(layout), search.counts);
  if (isBest) keep(search, layout);
  return isBest;
}

/** One greedy pass, which places an ordinary kit whole. If it can't, a second one shares the shortage. */
export function* firstPass(search: Search): Task {
  for (const urgency of [scarcestFirst, inTurn]) {
    const layout = copyLayout(yield* search.coarse());
    const filling = fill(layout, urgency);
    while (!filling.next().done) {
      if (keepIfBest(search, layout)) search.opening = { layout, work: search.ground.effort.work };
      yield;
    }
    if (isComplete(search) || search.grids.length === 1) return;
  }
}
