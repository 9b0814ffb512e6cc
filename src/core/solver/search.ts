import type { Board } from './board';
import { servesBetter, type Counts } from './claims';
import type { GroupGrid } from './grid';
import type { Layout, Placement, Task } from './layout';
import { fill, inTurn, scarcestFirst, type Urgency } from './moves';
import { blanksOf, type Blanks } from './starts';

const SHORT_GROUP_LEAD = 4;
const MANY_GROUPS = 8;

/** A plan that stays readable while the search goes on, so that it can be stopped at any yield. */
export interface Search extends Blanks {
  /** Where the first pass ended, and the work that it took to get there. */
  opening?: { layout: Layout; work: number };
  best: Placement[];
  counts: Counts;
}

export function createSearch(grids: readonly GroupGrid[], ground: Board): Search {
  return { ...blanksOf(grids, ground), best: [], counts: grids.map(() => 0) };
}

export function isComplete({ grids, counts }: Pick<Search, 'grids' | 'counts'>): boolean {
  return grids.every(({ target }, index) => counts[index] >= target);
}

export const countMissing = ({ grids, best }: Search): number =>
  grids.reduce((sum, { target }) => sum + target, 0) - best.length;

export const hasAllWanted = ({ grids, counts }: Search): boolean =>
  grids.every(({ group }, index) => counts[index] === group.count);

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

function* pass(search: Search, urgency: Urgency): Task {
  const { effort } = search.ground;
  const startWork = effort.work;
  const layout = yield* search.coarse();
  const filling = fill(layout, urgency);
  while (!filling.next().done) {
    if (keepIfBest(search, layout)) search.opening = { layout, work: effort.work - startWork };
    yield;
  }
}

/**
 * One greedy pass, which places an ordinary kit whole. If it can't, a few groups that fell short try going first, and
 * a last pass shares the shortage. Many groups begin with that one, which shows whether the others are worth making.
 */
export function* firstPass(search: Search): Task {
  if (isComplete(search)) return;
  const sharesFirst = search.grids.length > MANY_GROUPS && !search.ground.site.hasSlots();
  if (sharesFirst) {
    yield* pass(search, inTurn);
    if (isComplete(search) || countMissing(search) > search.best.length) return;
  }
  yield* pass(search, scarcestFirst);
  const { grids, counts } = search;
  if (isComplete(search) || grids.length === 1) return;
  const short = grids.filter(({ target }, index) => counts[index] < target);
  if (2 * short.length <= grids.length)
    yield* pass(
      search,
      (pool, room) => scarcestFirst(pool, room) / (short.includes(grids[pool.index]) ? SHORT_GROUP_LEAD : 1),
    );
  if (!isComplete(search) && !sharesFirst) yield* pass(search, inTurn);
}
