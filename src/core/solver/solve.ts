// For each frequency that a group could take, a board counts the rules that block it. One greedy pass, scarcest group
// first and on a lattice where products coincide, places an ordinary kit. Otherwise a search improves several kinds of
// start (greedy passes, Golomb rulers, doubled clusters, a beam search) by taking frequencies that one rule alone blocks.
// A last tidy-up, on the gear's full grid, adds what still fits and moves units to earlier tiers.
import { finish } from '../base/steps';
import { FIXED_TAG, type Effort } from './board';
import { groupGrid, withRuns, type GroupGrid } from './grid';
import { createLayout, restore, type Task } from './layout';
import { checkCounts, checkWorkload } from './limits';
import type { Group, Plan, Problem, Progress, ShortfallCause, Unit } from './problem';
import { seededRandom } from './random';
import { searchOn } from './rounds';
import { createSearch, firstPass, isComplete, keep, type Search } from './search';
import { settle } from './settle';
import { describeShortfall, findCauses } from './shortfall';
import { mapDistances, type SpacingProfile } from './spacingProfile';
import { createSite } from './terms';

/** A few milliseconds on Hermes. */
const WORK_PER_STEP = 50_000;
/** Bounds each pass that runs outside the budget. Real kits need a small part of it. */
const MAX_STEPS_PER_PASS = 4000;
const MARGIN_SCALES = [2, 1.5, 1.25];

const wantedBy = ({ count }: Group): number => (count === 'max' ? Infinity : count);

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
  const fixed = problem.fixed.map((carrier) => ({
    frequencyKhz: carrier.frequencyKhz,
    terms: site.termsOf(carrier),
    tag: FIXED_TAG,
  }));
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
  const ground = { site, fixed, effort };
  checkWorkload(parts.flat(), ground);
  searches.push(...parts.map((grids) => createSearch(grids, ground)));
}

/** Puts the best plan on the gear's own grids, where the search's lattice may have hidden some room. */
function* refine(search: Search): Task {
  const { grids, best } = search;
  if (isComplete(search) && best.every(({ poolIndex, tier }) => tier === grids[poolIndex].runs[0].tier))
    return;
  const layout = yield* createLayout(grids, search.ground);
  yield* restore(layout, best);
  const settling = settle(layout);
  while (!settling.next().done) {
    keep(search, layout);
    yield;
  }
}

const hasAllWanted = ({ grids, counts }: Search): boolean =>
  grids.every(({ group }, index) => counts[index] === wantedBy(group));

function scaled<Profile extends SpacingProfile>(profile: Profile, scale: number): Profile {
  return { ...profile, ...mapDistances((name) => Math.ceil(profile[name] * scale)) };
}

/** A new search with wider margins, in which each group is kept to the tiers that the plan already uses. */
function widened({ grids, best, ground }: Search, scale: number): Search {
  const wider = grids.map((grid, index) => {
    const lastTier = Math.max(...best.filter((unit) => unit.poolIndex === index).map((unit) => unit.tier));
    const runs = grid.runs.filter((run) => run.tier <= lastTier);
    return withRuns({ ...grid, terms: scaled(grid.terms, scale) }, runs);
  });
  return createSearch(wider, ground);
}

function listUnits(
  { groups }: Problem,
  searches: readonly Search[],
  causes: readonly ShortfallCause[],
): Pick<Plan, 'assignments' | 'unplaced'> {
  const placed = groups.map((): Search['best'] => []);
  for (const { grids, best } of searches) {
    for (const placement of best) placed[grids[placement.poolIndex].groupIndex].push(placement);
  }
  const units: Pick<Plan, 'assignments' | 'unplaced'> = { assignments: [], unplaced: [] };
  groups.forEach((group, groupIndex) => {
    const unit = (index: number): Unit => ({
      name: `${group.name} ${index + 1}`,
      group: group.name,
      groupIndex,
    });
    const own = placed[groupIndex].sort((a, b) => a.frequencyKhz - b.frequencyKhz);
    own.forEach(({ frequencyKhz, tier }, index) =>
      units.assignments.push({ ...unit(index), frequencyKhz, tier }),
    );
    // A group that asks for `max` falls short only if it gets nothing.
    for (let index = own.length; index < (group.count === 'max' ? 1 : group.count); index++) {
      const cause = causes[groupIndex];
      units.unplaced.push({ ...unit(index), cause, reason: describeShortfall(cause, group) });
    }
  });
  return units;
}

/**
 * Plans frequencies, yielding after every few milliseconds of work. To cancel, stop calling `next`.
 * Time spent paused doesn't count against the budget. Throws `InputError` if the problem is too large.
 */
export function* solveInSteps(problem: Problem): Generator<Progress, Plan, void> {
  checkCounts(problem);
  const { groups, budgetMs } = problem;
  const effort = { work: 0 };
  const asked = groups.reduce((sum, group) => sum + wantedBy(group), 0);
  let searches: Search[] = [];
  let [steps, spentMs, fraction] = [0, 0, 0];

  /** Runs tasks while `goesOn` allows. */
  function* run(
    tasks: readonly Task<unknown>[],
    goesOn = (stepsRun: number): boolean => stepsRun < MAX_STEPS_PER_PASS,
  ): Generator<Progress, void, void> {
    const stepper = inSteps(tasks, effort);
    for (let stepsRun = 0; goesOn(stepsRun); stepsRun++) {
      const startMs = Date.now();
      const { done } = stepper.next();
      spentMs += Date.now() - startMs;
      if (done) return;
      const placed = searches.reduce((sum, { best }) => sum + best.length, 0);
      yield { placed, wanted: asked === Infinity ? null : asked, fraction };
    }
  }

  yield* run([prepare(problem, effort, searches)], () => true);
  yield* run(searches.map(firstPass));
  if (!searches.every(isComplete)) {
    const random = seededRandom(problem.seed);
    const tasks = searches.map((search) => searchOn(search, random));
    yield* run(tasks, () => {
      const [used, allowed] = problem.steps === undefined ? [spentMs, budgetMs] : [steps, problem.steps];
      fraction = used < allowed ? used / allowed : 1;
      if (used < allowed) steps++;
      return used < allowed;
    });
  }

  let marginScale = 1;
  // A group with no spectrum at all is in no search, as it takes no room from the others.
  for (const scale of problem.widen && searches.every(hasAllWanted) ? MARGIN_SCALES : []) {
    const wider = searches.map((search) => widened(search, scale));
    yield* run(wider.map(firstPass));
    if (!wider.every(isComplete)) continue;
    [searches, marginScale] = [wider, scale];
    break;
  }

  const causes = groups.map((): ShortfallCause => 'noSpectrum');
  for (const { groupIndex } of searches.flatMap(({ grids }) => grids)) causes[groupIndex] = 'tooLarge';
  const conclude = function* (search: Search): Task {
    yield* refine(search);
    if (hasAllWanted(search)) return;
    const found = yield* findCauses(search);
    search.grids.forEach(({ groupIndex }, index) => (causes[groupIndex] = found[index]));
  };
  yield* run(searches.map(conclude));
  const margins = groups.map(({ profile }) => scaled(profile, marginScale));
  return { ...listUnits(problem, searches, causes), steps, marginScale, margins };
}

/** Plans without pausing. */
export function solve(problem: Problem): Plan {
  return finish(solveInSteps(problem));
}
