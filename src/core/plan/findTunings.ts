// Puts a plan's question to the solver, and reads its answer back as tunings.
import type { Carrier, Group, ShortfallCause } from '../solver/problem';
import { solveInSteps } from '../solver/solve';
import { profileOf } from '../gear/profiles';
import { subtractRanges } from '../base/ranges';
import type { Steps } from '../base/steps';
import { nearbyCarriers, OTHERS_PROFILE, spareCarriers, unitCarriers } from './clashes';
import type { Plan, Tuning } from './plan';
import type { Room } from './room';
import { keepOutKhz, tuningIn, type Spectrum } from './sites';

export interface Demand {
  room: Room;
  count: number;
}

export interface Answer {
  /** For each demand, by frequency. */
  tunings: Tuning[][];
  causes: (ShortfallCause | undefined)[];
  marginScale: number;
}

interface Effort {
  /** Counted in steps and not by the clock, so that a seed gives the same plan on every device. */
  steps: number;
  widen: boolean;
}

function groupOf({ room, count }: Demand, plan: Plan, spectrum: Spectrum): Group {
  const { profile } = profileOf(room.item);
  const holesKhz = [
    ...spectrum.carriers.map((carrier) => keepOutKhz(carrier, profile.spacingKhz)),
    ...plan.badKhz.map((frequencyKhz) => keepOutKhz({ frequencyKhz }, profile.spacingKhz)),
    ...plan.others.map((other) => keepOutKhz(other, Math.max(profile.spacingKhz, OTHERS_PROFILE.spacingKhz))),
  ];
  return {
    name: room.item.nickname,
    count,
    profile,
    ...(room.grid ?? { tuningKhz: [], stepKhz: 1 }),
    tiersKhz: room.stretches.map(({ rangeKhz }) => subtractRanges([rangeKhz], holesKhz)),
  };
}

/** Finds frequencies around everything that the plan already holds. */
export function* findTunings(
  demands: readonly Demand[],
  plan: Plan,
  spectrum: Spectrum,
  effort: Effort,
): Steps<Answer> {
  const fixed: Carrier[] = [...unitCarriers(plan), ...spareCarriers(plan), ...nearbyCarriers(plan)];
  const groups = demands.map((demand) => groupOf(demand, plan, spectrum));
  const solving = solveInSteps({ groups, fixed, seed: plan.seed, budgetMs: 0, ...effort });
  let step = solving.next();
  for (; !step.done; step = solving.next()) yield step.value.fraction;
  const { assignments, unplaced, marginScale } = step.value;
  return {
    tunings: demands.map(({ room }, index) =>
      assignments
        .filter(({ groupIndex }) => groupIndex === index)
        .map(({ frequencyKhz, tier }) => tuningIn(room.stretches[tier], frequencyKhz)),
    ),
    causes: demands.map((_, index) => unplaced.find(({ groupIndex }) => groupIndex === index)?.cause),
    marginScale,
  };
}

/** Runs one part of a longer job, whose progress it moves from `from` to `to`. */
export function* asPart<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) yield from + step.value * (to - from);
  return step.value;
}
