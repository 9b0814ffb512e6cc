// Quiet spectrum is filled before louder is opened. Given all at once, the solver would stop as soon as everything fits.
import { ascending, unique } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import { isInside, type Quality } from '../airwaves';
import type { Placement, Scene } from '../scene';
import { better, countAsked, narrowed, unmet, type Demand } from './demands';
import { placePresets } from './presets';
import { solveFor, type Effort } from './solveFor';

/** "No reach" spans some 50 dB, which a closer antenna may still win back, so there each grade is a stage of its own. */
export function stageOf({ rank, reach, grade }: Quality): number {
  return rank + (reach === 'none' ? grade / 100 : 0);
}

type Staging = (quality: Quality) => number;

/** Packing the best spectrum tight can spoil the rest, or take all that some gear has, so coarser stages are tried too. */
const STAGINGS: Staging[] = [stageOf, (quality) => Number(isInside(quality)), () => 0];

function stagesIn(demands: readonly Demand[], staging: Staging): number[] {
  return ascending(unique(demands.flatMap(({ room }) => room.map(staging))));
}

function* inStages(
  scene: Scene,
  held: readonly Placement[],
  demands: Demand[],
  staging: Staging,
  effort: Effort,
): Steps<Placement[]> {
  const stages = stagesIn(demands, staging);
  const placed: Placement[] = [];
  for (const [index, stage] of stages.entries()) {
    const waiting = narrowed(unmet(demands, placed), { stretch: (stretch) => staging(stretch) === stage });
    const solving = solveFor(scene, [...held, ...placed], waiting, effort);
    placed.push(...(yield* asPart(solving, index / stages.length, (index + 1) / stages.length)));
  }
  return placed;
}

/** As many of the demands as fit, with the best reach that can be had. */
export function* placeByReach(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  effort: Effort,
): Steps<Placement[]> {
  const presets = yield* placePresets(scene, held, demands);
  const free = demands.filter(({ group }) => group.dial.kind === 'steps');
  let best: Placement[] = [];
  let stageCount = Infinity;
  for (const [index, staging] of STAGINGS.entries()) {
    if (best.length === countAsked(free) || stagesIn(free, staging).length === stageCount) continue;
    stageCount = stagesIn(free, staging).length;
    const placing = inStages(scene, [...held, ...presets], free, staging, effort);
    best = better(
      scene,
      best,
      yield* asPart(placing, index / STAGINGS.length, (index + 1) / STAGINGS.length),
    );
  }
  return [...presets, ...best];
}
