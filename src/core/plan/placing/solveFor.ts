// Puts demands to the solver, and decides how hard to search so that a usual kit feels instant whether or not it fits.
import type { Steps } from '../../base/steps';
import type { Group as SolverGroup, Problem } from '../../solver/problem';
import { solveInSteps } from '../../solver/solveInSteps';
import { carrierOf } from '../clashes';
import { zonesApart, type Placement, type Scene } from '../scene';
import { countAsked, dealt, type Demand } from './demands';
import { placePresets } from './presets';

/** Searches are counted in steps, not by the clock, so that a seed gives the same plan on every device. */
export type Effort = 'glance' | 'quick' | 'usual' | 'thorough';

interface Aim extends Pick<Problem, 'wholeOnly'> {
  /** The search ends once it has placed so many. */
  enough?: number;
}

/** A step is a few milliseconds on Hermes. The search runs only while units are left out. */
const QUICK_STEPS = 2;
const LEAST_STEPS = 4;
const MOST_STEPS = 100;
/** For each unit placed, over the number left out: the nearer a plan is to whole, the longer the search that it earns. */
const STEPS_EARNED = 6;
const THOROUGH_TIMES = 4;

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

function stepsEarned(placed: number, asked: number, effort: Effort): number {
  if (isBrief(effort)) return effort === 'quick' ? QUICK_STEPS : 0;
  const earned = Math.max(LEAST_STEPS, (STEPS_EARNED * placed) / (asked - placed));
  return Math.min(MOST_STEPS, earned) * (effort === 'thorough' ? THOROUGH_TIMES : 1);
}

/** As many of the demands as fit around `held` and the other crews. It returns only the new placements. */
export function* solveFor(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  effort: Effort,
  { wholeOnly, enough = Infinity }: Aim = {},
): Steps<Placement[]> {
  if (wholeOnly && demands.some(({ room }) => room.length === 0)) return [];
  const presets = yield* placePresets(scene, held, demands);
  const free = demands.filter(({ group }) => group.dial.kind === 'steps');
  if (free.length === 0) return presets;
  // Setting up the first search loads the solver, which is a step's work in itself.
  yield 0;
  const asked = countAsked(free);
  const { placed } = yield* solveInSteps({
    groups: free.flatMap(solverGroupOf),
    fixed: [...[...held, ...presets].map(carrierOf), ...scene.others],
    apart: zonesApart(scene),
    seed: scene.show.seed,
    budgetMs: 0,
    steps: (count) => (presets.length + count < enough ? stepsEarned(count, asked, effort) : 0),
    wholeOnly,
    // A whole new plan spreads out where there is room to.
    widen: held.length === 0 && !isBrief(effort),
  });
  const frequenciesOf = (index: number): number[] => placed[index].map(({ frequencyKhz }) => frequencyKhz);
  return [...presets, ...free.flatMap((demand, index) => dealt(scene, demand, frequenciesOf(index)))];
}

/** All of the demands, or else null, which is far quicker to find out than how many fit. */
export function* solveWhole(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  effort: Effort,
): Steps<Placement[] | null> {
  const placed = yield* solveFor(scene, held, demands, effort, { wholeOnly: true });
  return placed.length === countAsked(demands) ? placed : null;
}
