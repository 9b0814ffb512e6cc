import { mapDistances, type SpacingProfile } from './spacingProfile';
import type { Effort } from './board';
import { clusterPatterns } from './clusters';
import { onLattice, type GroupGrid } from './grid';
import { copyLayout, createLayout, isShort, restore, type Layout, type Placement, type Task } from './layout';
import { displace, fill, inTurn, leastContestedFirst, scarcestFirst, type Urgency } from './moves';
import { startFromPattern } from './patterns';
import type { Carrier } from './problem';
import type { Random } from './random';
import { rulerPatterns } from './rulers';

/** The step that nearly all gear shares. Lattices are multiples of it. */
const COMMON_STEP_KHZ = 25;
/** A start is given up after this many moves for each unit without a gain. */
const PATIENCE = 3;
/** A greedy start first takes fewer than this many frequencies at random, from among its first hundred. */
const RANDOM_PICKS = 5;
/** Each method is tried once, briefly, before the better ones get most turns. */
const TRIAL_PATIENCE = 0.4;
/** Moves off the lattice cost about this many times as much, so fewer are made. */
const OFF_LATTICE_COST = 3;
/** After the trials, one round in so many tries any method, goes back to the best plan, or improves a weak start. */
const OTHER_METHOD_ODDS = 4;
const RESUME_ODDS = 6;
const WEAK_START_ODDS = 3;

/** A plan that stays readable while the search goes on, so that it can be stopped at any yield. */
export interface Search {
  grids: readonly GroupGrid[];
  fixed: readonly Carrier[];
  effort: Effort;
  best: Placement[];
}

/** One way to start a plan, and the best score that it has led to. */
interface Method {
  grids: readonly GroupGrid[];
  start: (layout: Layout) => Task;
  moveCost: number;
  bestStart: number;
  bestScore: number;
}

function countByGroup({ grids }: Search, placements: readonly Placement[]): number[] {
  const counts = grids.map(() => 0);
  for (let i = 0; i < placements.length; i++) counts[placements[i].groupIndex]++;
  return counts;
}

export function isComplete(search: Search): boolean {
  return countByGroup(search, search.best).every((count, index) => count === search.grids[index].target);
}

/** By priority: groups with any unit, units asked for by number, units of `max` groups, even shares. */
function score(search: Search, placements: readonly Placement[]): number {
  search.effort.work += placements.length + 20;
  return countByGroup(search, placements).reduce((sum, count, index) => {
    if (count === 0) return sum;
    const { group, target } = search.grids[index];
    const evenness = (1 - (1 - count / target) * (1 - count / target)) / search.grids.length;
    return sum + evenness + (group.count === 'max' ? 1e3 + count : 1e10 + count * 1e6);
  }, 0);
}

function keepIfBest(search: Search, { placements }: Layout): number {
  const reached = score(search, placements);
  if (reached > score(search, search.best)) search.best = placements.slice();
  return reached;
}

function widestProfile(grids: readonly GroupGrid[]): SpacingProfile {
  return mapDistances((name) => Math.max(0, ...grids.map(({ group }) => group.profile[name])));
}

/** As wide as the margin of the most numerous products. */
function latticeKhz({ im3ThreeKhz, im3TwoKhz }: SpacingProfile): number {
  return Math.max(1, Math.ceil((im3ThreeKhz || im3TwoKhz) / COMMON_STEP_KHZ)) * COMMON_STEP_KHZ;
}

/** One greedy pass, which places an ordinary kit whole. */
export function* firstPass(search: Search): Task {
  const lattice = latticeKhz(widestProfile(search.grids));
  const grids = leastContestedFirst(search.grids.map((grid) => onLattice(grid, lattice)));
  const layout = yield* createLayout(grids, search.fixed, search.effort);
  search.best = layout.placements;
  yield* fill(layout, scarcestFirst);
}

/** Scarcest first with a random bias, or whole groups in a random order, or in turn. */
function randomUrgency(groupCount: number, random: Random): Urgency {
  const weights = Array.from({ length: groupCount }, () => 10 + random(40));
  const choices: Urgency[] = [
    (slot, openCount) => scarcestFirst(slot, openCount) * weights[slot.groupIndex],
    (slot) => weights[slot.groupIndex],
    (slot) => (slot.placed === 0 ? 0 : weights[slot.groupIndex]),
    inTurn,
  ];
  return choices[random(choices.length)];
}

function listMethods({ grids }: Search, random: Random): Method[] {
  const profile = widestProfile(grids);
  const unitKhz = latticeKhz(profile);
  const coarse = grids.map((grid) => onLattice(grid, unitKhz));
  const common = grids.map((grid) => onLattice(grid, COMMON_STEP_KHZ));
  const greedy = function* (layout: Layout): Task {
    // Starting a little way in makes each pass differ from the last.
    const { open } = layout.slots[random(grids.length)];
    for (let left = random(RANDOM_PICKS); left > 0; left--) {
      open.unshift(...open.splice(random(Math.min(open.length, 100) + 1), 1));
    }
    yield* fill(layout, randomUrgency(grids.length, random));
  };
  const patterns = profile.im3ThreeKhz > 0 ? rulerPatterns : clusterPatterns;
  let turn = 0;
  const fromPattern = function* (layout: Layout): Task {
    turn = yield* startFromPattern(layout, patterns, unitKhz, profile, turn, random);
  };
  const starts: [Method['grids'], Method['start'], number][] = [
    [grids, greedy, OFF_LATTICE_COST],
    [leastContestedFirst(common), greedy, OFF_LATTICE_COST],
    [leastContestedFirst(coarse), greedy, 1],
  ];
  if (profile.im3ThreeKhz > 0 || profile.im3TwoKhz > 0) starts.unshift([coarse, fromPattern, 1]);
  return starts.map(([methodGrids, start, moveCost]) => ({
    grids: methodGrids,
    start,
    moveCost,
    bestStart: 0,
    bestScore: 0,
  }));
}

/** Moves units until that stops paying, and returns the best score seen. */
function* improve(search: Search, layout: Layout, patience: number, random: Random): Task<number> {
  let peak = keepIfBest(search, layout);
  for (let idle = 0; idle < patience * layout.placements.length && layout.slots.some(isShort); idle++) {
    displace(layout, random);
    yield;
    yield* fill(layout, scarcestFirst);
    if (score(search, layout.placements) > peak) [peak, idle] = [keepIfBest(search, layout), 0];
  }
  return peak;
}

/** Tries start after start, improving the promising ones, until every unit is placed. */
export function* searchOn(search: Search, random: Random): Task {
  const methods = listMethods(search, random);
  const blanks = new Map<Method['grids'], Layout>();
  for (let round = 0; !isComplete(search); round++) {
    const leader = methods.reduce((a, b) => (b.bestScore >= a.bestScore ? b : a));
    const isTrial = round < methods.length;
    const method =
      isTrial || random(OTHER_METHOD_ODDS) === 0 ? methods[isTrial ? round : random(methods.length)] : leader;
    const blank =
      blanks.get(method.grids) ?? (yield* createLayout(method.grids, search.fixed, search.effort));
    blanks.set(method.grids, blank);
    const layout = copyLayout(blank);
    const resumes = !isTrial && method === leader && random(RESUME_ODDS) === 0;
    yield* resumes ? restore(layout, search.best) : method.start(layout);
    yield* fill(layout, scarcestFirst);
    const started = keepIfBest(search, layout);
    const isPromising = started >= method.bestStart || random(WEAK_START_ODDS) === 0;
    if (!resumes) method.bestStart = Math.max(method.bestStart, started);
    const patience = isTrial ? TRIAL_PATIENCE : isPromising ? PATIENCE : 0;
    const reached = yield* improve(search, layout, patience / method.moveCost, random);
    method.bestScore = Math.max(method.bestScore, reached);
    yield;
  }
}
