// A new star is owed a frequency, the best reach and a spare of its own, but nobody retunes for it unasked.
import { listOf } from '../base/format';
import { sortedBy } from '../base/lists';
import { asPart, type Steps } from '../base/steps';
import { reachWords } from '../outlook/reach';
import { isInside, RANK_COUNT, type Spot } from './airwaves';
import { drawbackOf, movesBetween, type Move } from './moves';
import { demandsBeside, narrowed } from './placing/demands';
import { placeUnits } from './placing/placeUnits';
import { freshPlan, planAround, withPlan } from './planStop';
import { sceneOf, type Placement, type Scene } from './scene';
import type { Show } from './show';
import { lockedIn, soundUnits } from './sound';
import type { At } from './today';

export interface StarOffer {
  show: Show;
  moves: Move[];
  /** `Boom would get full reach and its own spare.` */
  gain: string;
  /** What another unit would lose by it. */
  drawback: string | null;
}

function standingOf({ airwaves, stop }: Scene, unitId: string): { spot: Spot | null; hasSpare: boolean } {
  const frequencyKhz = stop.frequenciesKhz[unitId];
  return {
    spot: frequencyKhz ? airwaves.spotAt(frequencyKhz) : null,
    hasSpare: stop.spares.some((spare) => spare.unitId === unitId),
  };
}

/** What the star still lacks. Lower is better. */
function wantOf(scene: Scene, unitId: string): number[] {
  const { spot, hasSpare } = standingOf(scene, unitId);
  return [spot?.rank ?? RANK_COUNT, Number(!hasSpare)];
}

function gainOf(before: Scene, after: Scene, unitId: string): string {
  const [was, { spot, hasSpare }] = [before, after].map((scene) => standingOf(scene, unitId));
  const gains = [
    spot && !was.spot && 'a frequency',
    spot && was.spot && isInside(was.spot) && !isInside(spot) && 'an allowed frequency',
    spot && was.spot && spot.reach !== was.spot.reach && reachWords(spot),
    hasSpare && !was.hasSpare && 'its own spare',
  ];
  return listOf(gains.filter((gain) => typeof gain === 'string')) || 'a better frequency';
}

/** The star moves alone, or changes places with the best placed of its group. */
function* smallMoves(scene: Scene, unitId: string): Steps<Placement[][]> {
  const { tuned, stop, airwaves } = scene;
  const others = tuned.filter(({ holder }) => holder.id !== unitId);
  const demands = narrowed(demandsBeside(scene, lockedIn(scene)), { holder: ({ id }) => id === unitId });
  if (demands.length === 0) return [];
  const [{ group, holders }] = demands;
  const alone = [...others, ...(yield* placeUnits(scene, others, demands, 'glance'))];
  const [mate] = sortedBy(
    others.filter(
      (unit) => unit.group === group && !unit.holder.starred && !stop.lockedIds.includes(unit.holder.id),
    ),
    ({ frequencyKhz }) => [airwaves.spotAt(frequencyKhz).rank, -airwaves.spotAt(frequencyKhz).reachShare],
  );
  if (!mate) return [alone];
  const swapped = tuned.map((unit) =>
    unit === mate
      ? { ...unit, holder: holders[0] }
      : others.includes(unit)
        ? unit
        : { ...unit, holder: mate.holder },
  );
  return [alone, swapped];
}

/** For a unit that has just been starred: the plan in which nobody moves, and the smallest retune that serves it better. */
export function* serveStar(at: At, unitId: string): Steps<{ show: Show; offer: StarOffer | null }> {
  const scene = sceneOf(at);
  const staying = sceneOf({ ...at, show: yield* asPart(withPlan(scene, scene.tuned), 0, 0.1) });
  if (!wantOf(staying, unitId).some(Boolean)) return { show: staying.show, offer: null };
  const locked = lockedIn(scene);
  const plans = [
    ...(yield* asPart(smallMoves(scene, unitId), 0.1, 0.2)),
    yield* asPart(planAround(scene, locked), 0.2, 0.6),
    [...locked, ...(yield* asPart(freshPlan(scene, locked), 0.6, 1))],
  ];
  const tried = [staying];
  for (const units of plans.filter(({ length }) => length >= scene.tuned.length)) {
    const trial = sceneOf({ ...at, show: yield* withPlan(scene, units) });
    if (soundUnits(trial).some(({ holder }) => holder.id === unitId)) tried.push(trial);
  }
  const [best] = sortedBy(tried, (each) => [...wantOf(each, unitId), movesBetween(at, each.show).length]);
  if (best === staying) return { show: staying.show, offer: null };
  const star = scene.groups.flatMap(({ units }) => units).find(({ id }) => id === unitId);
  const moves = sortedBy(movesBetween(at, best.show), (move) => [Number(move.unitId !== unitId)]);
  return {
    show: staying.show,
    offer: {
      show: best.show,
      moves,
      gain: `${star?.name} would get ${gainOf(staying, best, unitId)}.`,
      drawback: drawbackOf(at, moves),
    },
  };
}
