import { mapDistances, type SpacingProfile } from './spacingProfile';
import { finish } from '../base/steps';
import { groupGrid, type GroupGrid } from './grid';
import { createLayout, restore, type Placement, type Task } from './layout';
import { checkCounts, checkWorkload } from './limits';
import { isBelowBestTier, settle } from './moves';
import type { Group, Plan, Problem, Progress, ShortfallCause, Unit } from './problem';
import { seededRandom } from './random';
import { firstPass, isComplete, searchOn, type Search } from './search';
import { describeShortfall, findCauses } from './shortfall';

/** A few milliseconds on Hermes. */
const WORK_PER_STEP = 50_000;
/** Bounds each pass that runs outside the budget. Real kits need a small part of it. */
const MAX_STEPS_PER_PASS = 4000;
const MARGIN_SCALES = [2, 1.5, 1.25];

const wantedBy = ({ count }: Group): number => (count === 'max' ? Infinity : count);

/** Cuts a task into steps of equal work. */
function* inSteps(task: Task<unknown>, { effort }: Search): Task {
  let due = effort.work + WORK_PER_STEP;
  while (!task.next().done) {
    if (effort.work < due) continue;
    due = effort.work + WORK_PER_STEP;
    yield;
  }
}

/** Puts the best plan on the gear's own grids, where the search's lattice may have hidden some room. */
function* refine(search: Search): Task {
  const layout = yield* createLayout(search.grids, search.fixed, search.effort);
  yield* restore(layout, search.best);
  const settling = settle(layout);
  while (!settling.next().done) {
    search.best = layout.placements.slice();
    yield;
  }
}

function scaleProfile(profile: SpacingProfile, scale: number): SpacingProfile {
  return { ...profile, ...mapDistances((name) => Math.ceil(profile[name] * scale)) };
}

/** The same groups with wider margins, each kept to the tiers that the plan already uses. */
function widenedGrids({ grids, best }: Search, scale: number): GroupGrid[] {
  return grids.map(({ group, runs, target }, index) => {
    const lastTier = Math.max(...best.filter((unit) => unit.groupIndex === index).map((unit) => unit.tier));
    return {
      group: { ...group, profile: scaleProfile(group.profile, scale) },
      runs: runs.filter((run) => run.tier <= lastTier),
      target,
    };
  });
}

function listUnits(
  { groups }: Problem,
  placements: readonly Placement[],
  causes: readonly ShortfallCause[],
): Pick<Plan, 'assignments' | 'unplaced'> {
  const units: Pick<Plan, 'assignments' | 'unplaced'> = { assignments: [], unplaced: [] };
  groups.forEach((group, groupIndex) => {
    const unit = (index: number): Unit => ({
      name: `${group.name} ${index + 1}`,
      group: group.name,
      groupIndex,
    });
    const own = placements.filter((placement) => placement.groupIndex === groupIndex);
    own.sort((a, b) => a.frequencyKhz - b.frequencyKhz);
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
  const { groups, fixed, budgetMs } = problem;
  const grids = groups.map(groupGrid);
  checkWorkload(grids, problem);
  const search: Search = { grids, fixed, effort: { work: 0 }, best: [] };
  const asked = groups.reduce((sum, group) => sum + wantedBy(group), 0);
  let [steps, spentMs, fraction] = [0, 0, 0];

  /** Runs a task while `goesOn` allows, and says whether it ended by itself. */
  function* run(
    task: Task<unknown>,
    goesOn = (stepsRun: number): boolean => stepsRun < MAX_STEPS_PER_PASS,
  ): Generator<Progress, boolean, void> {
    const stepper = inSteps(task, search);
    for (let stepsRun = 0; goesOn(stepsRun); stepsRun++) {
      const startMs = Date.now();
      const { done } = stepper.next();
      spentMs += Date.now() - startMs;
      if (done) return true;
      yield { placed: search.best.length, wanted: asked === Infinity ? null : asked, fraction };
    }
    return false;
  }

  yield* run(firstPass(search));
  if (!isComplete(search)) {
    yield* run(searchOn(search, seededRandom(problem.seed)), () => {
      const [used, allowed] = problem.steps === undefined ? [spentMs, budgetMs] : [steps, problem.steps];
      fraction = used < allowed ? used / allowed : 1;
      if (used < allowed) steps++;
      return used < allowed;
    });
  }

  let marginScale = 1;
  // A group with no spectrum at all takes no room from the others.
  const placeable = grids.reduce((sum, { group, runs }) => sum + (runs.length > 0 ? wantedBy(group) : 0), 0);
  if (problem.widen && search.best.length === placeable) {
    for (const scale of MARGIN_SCALES) {
      const wider: Search = { ...search, grids: widenedGrids(search, scale), best: [] };
      yield* run(firstPass(wider));
      if (!isComplete(wider)) continue;
      Object.assign(search, wider);
      marginScale = scale;
      break;
    }
  }

  const isSettled = isComplete(search) && !search.best.some((unit) => isBelowBestTier(grids, unit));
  let causes: ShortfallCause[] = groups.map(() => 'tooLarge');
  if ((isSettled || (yield* run(refine(search)))) && search.best.length < asked) {
    const explain = function* (): Task {
      causes = yield* findCauses(grids, [...fixed, ...search.best], search.effort);
    };
    yield* run(explain());
  }
  const margins = search.grids.map(({ group }) => group.profile);
  return { ...listUnits(problem, search.best, causes), steps, marginScale, margins };
}

/** Plans without pausing. */
export function solve(problem: Problem): Plan {
  return finish(solveInSteps(problem));
}
