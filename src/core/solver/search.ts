import { servesBetter, type Counts } from './claims';
import type { GroupGrid } from './grid';
import { copyLayout, isShort, restore, type Ground, type Layout, type Placement, type Task } from './layout';
import { displace, fill, inTurn, scarcestFirst } from './moves';
import type { Random } from './random';
import { latticeLayout, listStarts, once } from './starts';

/** A start is given up after this many moves for each unit without a gain. */
const PATIENCE = 3;
/** Each method is tried once, briefly, before the better ones get most turns. */
const TRIAL_PATIENCE = 0.4;
/** After the trials, one round in so many tries any method, goes back to the best plan, or improves a weak start. */
const OTHER_METHOD_ODDS = 4;
const RESUME_ODDS = 6;
const WEAK_START_ODDS = 3;

/** A plan that stays readable while the search goes on, so that it can be stopped at any yield. */
export interface Search {
  grids: readonly GroupGrid[];
  ground: Ground;
  coarse: () => Task<Layout>;
  best: Placement[];
  counts: Counts;
}

export function createSearch(grids: readonly GroupGrid[], ground: Ground): Search {
  return {
    grids,
    ground,
    coarse: once(() => latticeLayout(grids, ground)),
    best: [],
    counts: grids.map(() => 0),
  };
}

export function isComplete({ grids, counts }: Search): boolean {
  return grids.every(({ target }, index) => counts[index] === target);
}

const countsOf = ({ pools }: Layout): Counts => pools.map(({ placed }) => placed);

export function keep(search: Search, layout: Layout): void {
  search.best = layout.placements.slice();
  search.counts = countsOf(layout);
}

function keepIfBest(search: Search, layout: Layout): Counts {
  const counts = countsOf(layout);
  if (servesBetter(search.grids, counts, search.counts)) keep(search, layout);
  return counts;
}

/** One greedy pass, which places an ordinary kit whole. If it can't, a second one shares the shortage. */
export function* firstPass(search: Search): Task {
  for (const urgency of [scarcestFirst, inTurn]) {
    const layout = copyLayout(yield* search.coarse());
    for (const filling = fill(layout, urgency); !filling.next().done; yield) keepIfBest(search, layout);
    if (isComplete(search) || search.grids.length === 1) return;
  }
}

/** Moves units until that stops paying, and returns the best counts seen. */
function* improve(search: Search, layout: Layout, patience: number, random: Random): Task<Counts> {
  let peak = keepIfBest(search, layout);
  for (let idle = 0; idle < patience * layout.placements.length && layout.pools.some(isShort); idle++) {
    displace(layout, random);
    yield;
    yield* fill(layout, scarcestFirst);
    search.ground.effort.work += 60 + 5 * layout.pools.length;
    if (servesBetter(search.grids, countsOf(layout), peak)) [peak, idle] = [keepIfBest(search, layout), 0];
  }
  return peak;
}

/** Tries start after start, improving the promising ones, until every unit is placed. */
export function* searchOn(search: Search, random: Random): Task {
  const { grids, ground } = search;
  const none: Counts = grids.map(() => 0);
  const methods = listStarts(grids, ground, search.coarse, random).map((start) => ({
    ...start,
    bestStart: none,
    bestEnd: none,
  }));
  for (let round = 0; !isComplete(search); round++) {
    const leader = methods.reduce((a, b) => (servesBetter(grids, a.bestEnd, b.bestEnd) ? a : b));
    const isTrial = round < methods.length;
    const method =
      isTrial || random(OTHER_METHOD_ODDS) === 0 ? methods[isTrial ? round : random(methods.length)] : leader;
    const layout = copyLayout(yield* method.blank());
    const resumes = !isTrial && method === leader && random(RESUME_ODDS) === 0;
    yield* resumes ? restore(layout, search.best) : method.begin(layout);
    yield* fill(layout, scarcestFirst);
    const started = keepIfBest(search, layout);
    const isRecord = !servesBetter(grids, method.bestStart, started);
    const isPromising = isRecord || random(WEAK_START_ODDS) === 0;
    if (isRecord && !resumes) method.bestStart = started;
    const patience = isTrial ? TRIAL_PATIENCE : isPromising ? PATIENCE : 0;
    const reached = yield* improve(search, layout, patience / method.moveCost, random);
    if (servesBetter(grids, reached, method.bestEnd)) method.bestEnd = reached;
    yield;
  }
}
