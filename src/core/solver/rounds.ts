// The search after the first pass. Each way to start keeps one plan, and the rounds go mostly to the best of them.
import { servesBetter, type Counts } from './claims';
import type { GroupGrid } from './grid';
import { restore, type Layout, type Task } from './layout';
import { displace, fill, scarcestFirst, shake } from './moves';
import { isShort } from './pool';
import type { Random } from './random';
import { countsOf, createSearch, isComplete, keepIfBest, type Search } from './search';
import { listStarts, type Blank, type Start } from './starts';

const WORK_PER_ROUND = 300_000;
/** One move in so many shakes the plan: often while it is at its peak, and seldom while it climbs back. */
const SHAKE_ODDS = { atPeak: 40, below: 200 };
/** The leading method gets this many times the work of each other. */
const LEADER_SHARE = 12;
/** One round in so many starts afresh. Moves seldom add to a good pattern, so only a new one helps there. */
const RESTART_ODDS = { gaining: 6, stuck: 2 };

interface Attempt {
  layout: Layout;
  peak: Counts;
  hasGained: boolean;
}

interface Method {
  /** Null for the one that goes on from the others' plans. */
  start: Start | null;
  attempt?: Attempt;
  /** Its work so far, less what it was let off while it led. */
  spent: number;
}

const attemptFrom = (layout: Layout): Attempt => ({ layout, peak: countsOf(layout), hasGained: false });

function* walk(search: Search, attempt: Attempt, random: Random): Task {
  const { grids, ground } = search;
  const { layout } = attempt;
  const due = ground.effort.work + WORK_PER_ROUND;
  let odds = SHAKE_ODDS.below;
  while (ground.effort.work < due && layout.pools.some(isShort)) {
    const isShaken = random(odds) === 0;
    if (isShaken) shake(layout, random);
    if (displace(layout, random) || isShaken) yield* fill(layout, scarcestFirst);
    ground.effort.work += 100 + 10 * grids.length;
    const counts = countsOf(layout);
    odds = servesBetter(grids, attempt.peak, counts) ? SHAKE_ODDS.below : SHAKE_ODDS.atPeak;
    if (odds === SHAKE_ODDS.atPeak && servesBetter(grids, counts, attempt.peak)) {
      attempt.peak = counts;
      attempt.hasGained = true;
      keepIfBest(search, layout);
    }
    yield;
  }
}

function* attemptWith(search: Search, { blank, begin }: Start): Task<Attempt> {
  const layout = yield* blank();
  yield* begin(layout);
  yield* fill(layout, scarcestFirst);
  keepIfBest(search, layout);
  return attemptFrom(layout);
}

function* playRound(search: Search, fine: Blank, methods: readonly Method[], random: Random): Task {
  const {
    grids,
    ground: { effort },
  } = search;
  const beats = (ours?: Attempt, theirs?: Attempt): boolean =>
    !!ours && (!theirs || servesBetter(grids, ours.peak, theirs.peak));
  const leader = methods.reduce((a, b) => (beats(b.attempt, a.attempt) ? b : a));
  const method = methods.reduce((a, b) => (b.spent < a.spent ? b : a));
  const startWork = effort.work;
  if (method.start) {
    let { attempt } = method;
    if (!attempt || random(attempt.hasGained ? RESTART_ODDS.gaining : RESTART_ODDS.stuck) === 0) {
      attempt = yield* attemptWith(search, method.start);
    }
    yield* walk(search, attempt, random);
    if (!beats(method.attempt, attempt)) method.attempt = attempt;
  } else {
    const units = (random(2) === 0 ? leader.attempt?.layout.placements : null) ?? search.best;
    yield* walk(
      search,
      yield* attemptWith(search, { blank: fine, begin: (layout) => restore(layout, units) }),
      random,
    );
  }
  method.spent +=
    (effort.work - startWork) / (method === leader ? LEADER_SHARE : 1) / (method.start?.share ?? 1);
}

function listMethods(search: Search, random: Random): Method[] {
  const { onLattice, offLattice } = listStarts(search, random);
  return [...onLattice, null, ...offLattice].map((start) => ({ start, spent: 0 }));
}

/** The grids with only their starred units, and with only those asked for by number, where that leaves any out. */
function firstServed(grids: readonly GroupGrid[]): GroupGrid[][] {
  const starred = grids.map((grid) => ({
    ...grid,
    target: Math.min(grid.target, grid.group.firstCount ?? 0),
  }));
  const numbered = grids.map((grid, index) => (grid.group.count === 'max' ? starred[index] : grid));
  return [starred, numbered].filter((fewer) =>
    fewer.some(({ target }, index) => target < grids[index].target),
  );
}

/** Goes on until every unit is placed. While units that go first are missing, half the rounds seek only them. */
export function* searchOn(search: Search, random: Random): Task {
  const stages = [
    ...firstServed(search.grids).map((grids) => createSearch(grids, search.ground)),
    search,
  ].map((stage) => ({ ...stage, methods: listMethods(stage, random) }));
  const whole = stages[stages.length - 1];
  if (search.opening) {
    const [first, ...others] = whole.methods;
    // A new start costs as much as the first pass did, so in a large plan moves come first.
    for (const method of others) method.spent = (search.opening.work - WORK_PER_ROUND) / LEADER_SHARE;
    first.attempt = attemptFrom(search.opening.layout);
    yield* walk(search, first.attempt, random);
  }
  for (let round = 0; !isComplete(search); round++) {
    const lacking =
      round % 2 === 0 && stages.find(({ grids }) => !isComplete({ grids, counts: search.counts }));
    const { fine, methods } = lacking || whole;
    yield* playRound(search, fine, methods, random);
  }
}
