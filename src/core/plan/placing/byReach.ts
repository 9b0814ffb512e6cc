// Quiet spectrum is filled before louder is opened. Given all at once, the solver would stop as soon as everything fits.
import { ascending, groupsOf, sortedBy, unique } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import { isInside, RANK_COUNT, type Quality } from '../airwaves';
import type { Placement, Scene } from '../scene';
import { besidePresets } from './besidePresets';
import { better, countAsked, narrowed, unmet, type Demand } from './demands';
import { solveFor, solveWhole, type Effort } from './solveFor';

/** Of the units placed. A plan that lacks no more may yet fit whole. */
const NEARLY_WHOLE_MISSING = 0.15;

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
  const isNearlyWhole = asked - best.length <= Math.ceil(NEARLY_WHOLE_MISSING * best.length);
  const partly = isNearlyWhole ? [Math.ceil(rounds.length / 2), 1] : [];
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

/**
 * One kind of gear packs tighter than a mix. So where the quietest stage is shared, and the group that has most of it
 * could more than fill it, that group tries having it alone, beside any stars.
 */
function* unmixed(
  scene: Scene,
  held: readonly Placement[],
  demands: Demand[],
  placed: Placement[],
  effort: Effort,
): Steps<Placement[]> {
  if (placed.length < countAsked(demands)) return placed;
  const stageAt = ({ frequencyKhz }: Placement): number => stageOf(scene.airwaves.spotAt(frequencyKhz));
  const quietest = Math.min(...placed.map(stageAt));
  const there = placed.filter((unit) => stageAt(unit) === quietest);
  const sharers = sortedBy(
    groupsOf(there, ({ group }) => group),
    ({ length }) => [-length],
  );
  const densest = demands.find(({ group }) => sharers.length > 1 && group === sharers[0][0].group);
  if (!densest || densest.holders.length <= there.length) return placed;
  const contenders = narrowed(demands, {
    holder: (holder) =>
      densest.holders.includes(holder) || (holder.starred && there.some((unit) => unit.holder === holder)),
    stretch: (stretch) => stageOf(stretch) === quietest,
  });
  const alone = yield* asPart(solveFor(scene, held, contenders, 'quick'), 1, 1);
  // Packed to the full, it may leave the others no room at all.
  for (const chosen of [alone, alone.slice(0, -1)].filter(({ length }) => length > there.length)) {
    const split = [
      ...narrowed(contenders, { holder: (holder) => chosen.some((unit) => unit.holder === holder) }),
      ...unmet(demands, chosen),
    ];
    const whole = yield* asPart(solveWhole(scene, held, split, effort), 1, 1);
    if (whole) return better(scene, placed, whole);
  }
  return placed;
}

/** Gear that tunes in steps. Service areas get only what fits nowhere else. */
function* placeFree(
  scene: Scene,
  held: readonly Placement[],
  demands: Demand[],
  effort: Effort,
): Steps<Placement[]> {
  const allowed = narrowed(demands, { stretch: (stretch) => !isInside(stretch) });
  const rounds = yield* asPart(inStages(scene, held, allowed, effort), 0, 0.3);
  const lawful = yield* asPart(completed(scene, held, allowed, rounds, effort), 0.3, 0.6);
  const inside = narrowed(unmet(demands, lawful), { stretch: isInside });
  if (inside.length === 0) return yield* unmixed(scene, held, allowed, lawful, effort);
  const further = yield* asPart(inStages(scene, [...held, ...lawful], inside, effort), 0.6, 0.8);
  const allRounds = lawful.length > 0 ? [lawful, ...further] : further;
  const all = yield* asPart(completed(scene, held, demands, allRounds, effort), 0.8, 1);
  return yield* unmixed(scene, held, demands, all, effort);
}

function starsWorth({ airwaves }: Scene, placed: readonly Placement[]): number {
  return placed
    .filter(({ holder }) => holder.starred)
    .reduce((sum, { frequencyKhz }) => sum + RANK_COUNT - airwaves.spotAt(frequencyKhz).rank, 0);
}

/** As many of the demands as fit, with the best reach that can be had. */
export function* placeByReach(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  effort: Effort,
): Steps<Placement[]> {
  // Stages help only a search: a first pass, or a lone unit, takes the best frequency that is free anyway.
  if (effort === 'glance' || countAsked(demands) === 1)
    return yield* solveFor(scene, held, demands, 'glance');
  const together = yield* besidePresets(scene, held, demands, effort, placeFree);
  // A crowded search promises a star a frequency but not the best, so stars then try choosing before anyone else.
  const ofStars = narrowed(demands, { holder: ({ starred }) => starred });
  const stars = yield* asPart(solveFor(scene, held, ofStars, 'glance'), 1, 1);
  if (starsWorth(scene, stars) <= starsWorth(scene, together)) return together;
  const around = besidePresets(scene, [...held, ...stars], unmet(demands, stars), effort, placeFree);
  const starsFirst = [...stars, ...(yield* asPart(around, 1, 1))];
  return starsFirst.length < together.length ? together : starsFirst;
}
