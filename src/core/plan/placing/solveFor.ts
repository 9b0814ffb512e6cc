// Puts demands to the solver, and decides how hard to search so that a usual kit feels instant whether or not it fits.
import { asPart, type Steps } from '../../base/steps';
import type { Group as SolverGroup, Problem } from '../../solver/problem';
import { solveInSteps } from '../../solver/solve';
import { carrierOf } from '../clashes';
import { zonesApart, type Placement, type Scene } from '../scene';
import { countAsked, dealt, type Demand } from './demands';
import { placePresets } from './presets';

/** Searches are counted in steps, not by the clock, so that a seed gives the same plan on every device. */
export type Effort = 'glance' | 'quick' | 'usual' | 'thorough';

/** A step is a few milliseconds on Hermes. The search runs only while units are left out. */
const QUICK_STEPS = 8;
const THOROUGH_STEPS = 400;
const NEARLY_WHOLE_MISSING = 0.15;
const STEPS_PER_PLACED_UNIT = { nearlyWhole: 6, otherwise: 2 };

const isBrief = (effort: Effort): boolean => effort === 'glance' || effort === 'quick';

export function solverGroupOf({ group, holders, room }: Demand): SolverGroup | [] {
  const { item, dial, profile, zone, slots } = group;
  if (dial.kind !== 'steps') return [];
  return {
    name: item.nickname,
    profile,
    zone,
    slots,
    tuningKhz: dial.tuningKhz,
    stepKhz: dial.stepKhz,
    count: holders.length,
    firstCount: holders.filter(({ starred }) => starred).length,
    tiersKhz: room.map(({ rangesKhz }) => rangesKhz),
  };
}

function* search(
  scene: Scene,
  held: readonly Placement[],
  demands: Demand[],
  budget: Pick<Problem, 'steps' | 'widen'>,
): Steps<Placement[]> {
  const solving = solveInSteps({
    groups: demands.flatMap(solverGroupOf),
    fixed: [...held.map(carrierOf), ...scene.others],
    apart: zonesApart(scene),
    seed: scene.show.seed,
    budgetMs: 0,
    ...budget,
  });
  // Setting up the first search loads the solver, which is a step's work in itself.
  yield 0;
  let step = solving.next();
  for (; !step.done; step = solving.next()) yield step.value.fraction;
  const { assignments } = step.value;
  return demands.flatMap((demand, index) =>
    dealt(
      scene,
      demand,
      assignments.flatMap(({ groupIndex, frequencyKhz }) => (groupIndex === index ? frequencyKhz : [])),
    ),
  );
}

/** Such a plan may yet fit whole, so it earns a longer search. */
export function isNearlyWhole(placed: number, asked: number): boolean {
  return asked - placed <= Math.ceil(NEARLY_WHOLE_MISSING * placed);
}

function stepsEarned(placed: number, asked: number, effort: Effort): number {
  if (placed === asked || placed === 0 || isBrief(effort)) return 0;
  const outcome = isNearlyWhole(placed, asked) ? 'nearlyWhole' : 'otherwise';
  return Math.min(THOROUGH_STEPS, placed * STEPS_PER_PLACED_UNIT[outcome] * (effort === 'thorough' ? 5 : 1));
}

/** As many of the demands as fit around `held` and the other crews. It returns only the new placements. */
export function* solveFor(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  effort: Effort,
): Steps<Placement[]> {
  const presets = yield* placePresets(scene, held, demands);
  const free = demands.filter(({ group }) => group.dial.kind === 'steps');
  if (free.length === 0) return presets;
  const fixed = [...held, ...presets];
  // A whole new plan spreads out where there is room to.
  const widen = held.length === 0 && !isBrief(effort);
  const quick = yield* asPart(
    search(scene, fixed, free, { steps: effort === 'glance' ? 0 : QUICK_STEPS, widen }),
    0,
    0.1,
  );
  const steps = stepsEarned(quick.length, countAsked(free), effort);
  return [
    ...presets,
    ...(steps > QUICK_STEPS ? yield* asPart(search(scene, fixed, free, { steps }), 0.1, 1) : quick),
  ];
}
