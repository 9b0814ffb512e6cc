// One greedy pass, scarcest group first and on a lattice where products coincide, places an ordinary kit. Otherwise a
// search improves several kinds of start (greedy passes, Golomb rulers, doubled clusters, a beam search) by moving one unit
// at a time. A last tidy-up, on the gear's full grid, adds what still fits and moves units to earlier tiers.
import type { Steps } from '../base/steps';
import { OutOfWork, type Effort } from './board';
import { groupGrid, withRuns, type GroupGrid } from './grid';
import { createGround, createLayout, fixedSource, restore, type Placement, type Task } from './layout';
import { checkCounts, checkWorkload, refuseProducts } from './limits';
import { fill, inTurn } from './moves';
import { isShort, roomLeft } from './pool';
import type { Problem } from './problem';
import { seededRandom } from './random';
import { searchOn } from './rounds';
import { countMissing, createSearch, firstPass, hasAllWanted, isComplete, keep, type Search } from './search';
import { settle } from './settle';
import { scaled } from './spacingProfile';
import { createSite } from './terms';

/** A few milliseconds on Hermes. */
const WORK_PER_STEP = 50_000;
/** Bounds each pass that runs outside the budget. Real kits need a small part of it. */
const MAX_WORK_PER_PASS = 300_000_000;
/** A search whose single moves cost this much can't keep to a budget, and so ends. */
const MAX_WORK_PER_STEP = 50_000_000;
/** The tidy-up seldom finds room for more. */
const MOST_HIDDEN_BY_LATTICE = 3;
const MARGIN_SCALES = [2, 1.5, 1.25];

export interface Solution {
  /** One for each set of groups that never meets the others. A group with no spectrum at all is in none. */
  searches: Search[];
  /** By group, in order of frequency. */
  placed: Placement[][];
  steps: number;
  marginScale: number;
  /** False if the tidy-up was cut short, so that more may fit. */
  isSettled: boolean;
}

/** Cuts tasks into steps of equal work, which they take in turn. */
function* inSteps(tasks: readonly Task<unknown>[], effort: Effort): Task {
  const queue = tasks.slice();
  let due = effort.work + WORK_PER_STEP;
  while (queue.length > 0) {
    if (queue[0].next().done) queue.shift();
    else if (effort.work >= due) {
      queue.push(queue.shift() as Task<unknown>);
      due = effort.work + WORK_PER_STEP;
      yield;
    }
  }
}

/** Adds a search for each set of groups that never meets the others, so that no set waits on another's luck. */
function* prepare(problem: Problem, effort: Effort, searches: Search[]): Task {
  const site = createSite(problem.apart);
  const fixed = problem.fixed.map((carrier) => fixedSource(site, carrier));
  let parts: GroupGrid[][] = [];
  for (const [index, group] of problem.groups.entries()) {
    const grid = groupGrid(group, index, site.termsOf(group));
    if (grid) {
      const met = parts.filter((part) => part.some(({ terms }) => site.meet(terms, grid.terms)));
      parts = [...parts.filter((part) => !met.includes(part)), [...met.flat(), grid]];
    }
    effort.work += 20 * index + (100 + group.tuningKhz.length) * group.tiersKhz.flat().length;
    yield;
  }
  checkWorkload(parts.flat(), fixed, site);
  const ground = yield* createGround(site, parts.flat(), fixed, effort);
  for (const grids of parts) {
    for (const pool of fixed.length > 0 ? createLayout(grids, ground).pools : []) {
      if (roomLeft(pool) === 0) grids[pool.index].target = 0;
      if (problem.wholeOnly && grids[pool.index].target === 0) return;
      yield;
    }
    searches.push(createSearch(grids, ground));
  }
}

/** Puts the best plan on the gear's own grids, where the search's lattice may have hidden some room. */
function* refine(search: Search, { wholeOnly }: Problem): Task {
  const { grids, best } = search;
  if (isComplete(search) && best.every(({ poolIndex, tier }) => tier === grids[poolIndex].runs[0].tier))
    return;
  const layout = createLayout(grids, search.ground);
  yield* restore(layout, best);
  // A first look at every group's frequencies would be too long for one step.
  for (const pool of layout.pools.filter(isShort)) yield void roomLeft(pool);
  for (const task of [fill(layout, inTurn), settle(layout)]) {
    while (!task.next().done) {
      keep(search, layout);
      yield;
    }
    if (wholeOnly && !isComplete(search)) return;
  }
}

/** A new search with wider margins, in which each group is kept to the tiers that the plan already uses. */
function widened({ grids, best, ground }: Search, scale: number): Search {
  const wider = grids.map((grid, index) => {
    const lastTier = Math.max(...best.filter((unit) => unit.poolIndex === index).map((unit) => unit.tier));
    const runs = grid.runs.filter((run) => run.tier <= lastTier);
    return withRuns(
      { ...grid, terms: ground.site.termsOf({ ...grid.group, profile: scaled(grid.group.profile, scale) }) },
      runs,
    );
  });
  return createSearch(wider, ground);
}

/**
 * Plans frequencies, yielding after every few milliseconds of work. To cancel, stop calling `next`.
 * Time spent paused doesn't count against the budget. Throws `InputError` if the problem is too large.
 */
export function* solveInSteps(problem: Problem): Steps<Solution> {
  checkCounts(problem);
  const { groups, budgetMs, wholeOnly, steps: allowance } = problem;
  const effort = { work: 0, mostWork: 0 };
  let searches: Search[] = [];
  let [steps, spentMs, fraction] = [0, 0, 0];

  /** Runs tasks while `goesOn` and the limit on work allow, and says whether they ended. */
  function* run(tasks: readonly Task<unknown>[], goesOn = (): boolean => true): Steps<boolean> {
    const stepper = inSteps(tasks, effort);
    effort.mostWork = effort.work + MAX_WORK_PER_PASS;
    try {
      while (goesOn()) {
        const startMs = Date.now();
        const { done } = stepper.next();
        spentMs += Date.now() - startMs;
        if (done) return true;
        yield fraction;
      }
    } catch (error) {
      if (!(error instanceof OutOfWork)) throw error;
    }
    return false;
  }

  function spendStep(): boolean {
    const placed = searches.reduce((sum, { best }) => sum + best.length, 0);
    const allowed = typeof allowance === 'function' ? allowance(placed) : (allowance ?? budgetMs);
    const used = allowance === undefined ? spentMs : steps;
    fraction = used < allowed ? Math.max(fraction, used / allowed) : 1;
    if (used < allowed) steps++;
    effort.mostWork = effort.work + MAX_WORK_PER_STEP;
    return used < allowed;
  }

  function solution(marginScale: number, isSettled: boolean): Solution {
    const placed = groups.map((): Placement[] => []);
    for (const { grids, best } of searches) {
      for (const unit of best) placed[grids[unit.poolIndex].groupIndex].push(unit);
    }
    for (const own of placed) own.sort((a, b) => a.frequencyKhz - b.frequencyKhz);
    return { searches, placed, steps, marginScale, isSettled };
  }

  if (!(yield* run([prepare(problem, effort, searches)]))) refuseProducts(problem.fixed.length);
  const hopeful = searches.flatMap(({ grids }) =>
    grids.filter(({ target, group }) => target === group.count),
  );
  if (wholeOnly && hopeful.length < groups.length) return solution(1, false);
  yield* run(searches.map(firstPass));
  if (!searches.every(isComplete)) {
    const random = seededRandom(problem.seed);
    yield* run(
      searches.map((search) => searchOn(search, random)),
      spendStep,
    );
  }
  if (wholeOnly && searches.some((search) => countMissing(search) > MOST_HIDDEN_BY_LATTICE))
    return solution(1, false);

  let marginScale = 1;
  for (const scale of problem.widen && searches.every(hasAllWanted) ? MARGIN_SCALES : []) {
    const wider = searches.map((search) => widened(search, scale));
    yield* run(wider.map(firstPass));
    if (!wider.every(isComplete)) continue;
    [searches, marginScale] = [wider, scale];
    break;
  }
  return solution(marginScale, yield* run(searches.map((search) => refine(search, problem))));
}
