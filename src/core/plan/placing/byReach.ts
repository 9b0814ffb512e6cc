// Quiet spectrum is filled before louder is opened. Given all at once, the solver would stop as soon as everything fits.
import { ascending, unique } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import { isInside, type Quality } from '../airwaves';
import type { Placement, Scene } from '../scene';
import { better, countAsked, narrowed, unmet, type Demand } from './demands';
import { placePresets } from './presets';
import { isNearlyWhole, solveFor, type Effort } from './solveFor';

/** "No reach" spans some 50 dB, which a closer antenna may still win back, so it is filled in steps of about 15 dB. */
export function stageOf({ rank, reach, grade }: Quality): number {
  return rank + (reach === 'none' ? Math.floor(grade / 2) / 100 : 0);
}

/** What each stage added, for the stages that added any. */
function* inStages(
  scene: Scene,
  held: readonly Placement[],
  demands: Demand[],
  effort: Effort,
): Steps<Placement[][]> {
  const stages = ascending(unique(demands.flatMap(({ room }) => room.map(stageOf))));
  const rounds: Placement[][] = [];
  for (const [index, stage] of stages.entries()) {
    const waiting = narrowed(unmet(demands, rounds.flat()), {
      stretch: (stretch) => stageOf(stretch) === stage,
    });
    const solving = solveFor(scene, [...held, ...rounds.flat()], waiting, effort);
    rounds.push(yield* asPart(solving, index / stages.length, (index + 1) / stages.length));
  }
  return rounds.filter(({ length }) => length > 0);
}

/**
 * Packing each stage tight can spoil the next, or take all that some gear has. So while units are left out, later
 * stages are planned again as one: the second half, then all but the first, and at last everything.
 */
function* completed(
  scene: Scene,
  held: readonly Placement[],
  demands: Demand[],
  rounds: Placement[][],
  effort: Effort,
): Steps<Placement[]> {
  let best = rounds.flat();
  const asked = countAsked(demands);
  const partly = isNearlyWhole(best.length, asked) ? [Math.ceil(rounds.length / 2), 1] : [];
  const keptCounts = unique([...partly, 0]).filter((count) => count < rounds.length);
  const hasStages = unique(demands.flatMap(({ room }) => room.map(stageOf))).length > 1;
  for (const [index, count] of keptCounts.entries()) {
    if (best.length === asked || !hasStages) break;
    const kept = rounds.slice(0, count).flat();
    const solving = solveFor(scene, [...held, ...kept], unmet(demands, kept), count > 1 ? 'quick' : effort);
    best = better(scene, best, [
      ...kept,
      ...(yield* asPart(solving, index / keptCounts.length, (index + 1) / keptCounts.length)),
    ]);
  }
  return best;
}

/** As many of the demands as fit, with the best reach that can be had. Service areas get only what fits nowhere else. */
export function* placeByReach(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  effort: Effort,
): Steps<Placement[]> {
  // Stages help only a search: a first pass, or a lone unit, takes the best frequency that is free anyway.
  if (effort === 'glance' || countAsked(demands) === 1)
    return yield* solveFor(scene, held, demands, 'glance');
  const presets = yield* placePresets(scene, held, demands);
  const fixed = [...held, ...presets];
  const free = demands.filter(({ group }) => group.dial.kind === 'steps');
  const allowed = narrowed(free, { stretch: (stretch) => !isInside(stretch) });
  const rounds = yield* asPart(inStages(scene, fixed, allowed, effort), 0, 0.3);
  const lawful = yield* asPart(completed(scene, fixed, allowed, rounds, effort), 0.3, 0.6);
  const inside = narrowed(unmet(free, lawful), { stretch: isInside });
  if (inside.length === 0) return [...presets, ...lawful];
  const further = yield* asPart(inStages(scene, [...fixed, ...lawful], inside, effort), 0.6, 0.8);
  const allRounds = lawful.length > 0 ? [lawful, ...further] : further;
  return [...presets, ...(yield* asPart(completed(scene, fixed, free, allRounds, effort), 0.8, 1))];
}
