// What a stop would get if it were planned alone, which is the least that a tour owes it.
import { groupsOf } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import { REACHES } from '../../outlook/reach';
import { isInside, type Quality } from '../airwaves';
import type { Demand } from '../placing/demands';
import type { Seat } from '../placing/seats';
import { sparesFor, wantedSpare } from '../placing/spares';
import { freshPlan } from '../planStop';
import { ROLE_GAP_KHZ, tooNear } from '../roleGap';
import type { Placement, Scene } from '../scene';
import { lockedIn, soundSpares, soundUnits } from '../sound';

export type Plan = readonly Placement[];

/** Holders that can swap frequencies: a group's stars, its stars' spares, or its other units. */
export interface Kind extends Demand {
  /** The same at every stop. */
  key: string;
  /** Spares are not tuned, so changing one costs nothing. */
  isSpare: boolean;
  /** Kinds with one quota may trade their places inside the service areas. */
  quota: string;
  /** By whether the seat may be inside a service area. */
  seats: [allowed: Seat, anywhere: Seat];
}

export interface Brief {
  scene: Scene;
  held: Placement[];
  /** The stop's own plan for the rest, with its stars' spares. A tour places the same holders. */
  alone: Placement[];
  kinds: Kind[];
  /** By holder id. */
  kindOf: Record<string, Kind>;
  /** The gap that must be kept between the roles. */
  gapKhz: number;
}

export const isSpare = ({ holder }: Pick<Placement, 'holder'>): boolean => 'unitId' in holder;

/** The key of its kind. */
export const keyOf = (each: Placement): string => `${each.group.id} ${each.holder.starred} ${isSpare(each)}`;

export function withKinds(brief: Omit<Brief, 'kinds' | 'kindOf'>, kinds: Kind[]): Brief {
  const kindOf = Object.fromEntries(kinds.flatMap((kind) => kind.holders.map(({ id }) => [id, kind])));
  return { ...brief, kinds, kindOf };
}

function noWorseThan({ airwaves }: Scene, placed: Plan): Seat {
  const spots = placed.map(({ frequencyKhz }) => airwaves.spotAt(frequencyKhz));
  const worstRank = Math.max(...spots.map(({ rank }) => rank));
  const worstReach = Math.max(...spots.map(({ reach }) => REACHES.indexOf(reach)));
  return ({ rank, reach }: Quality) => rank <= worstRank && REACHES.indexOf(reach) <= worstReach;
}

function kindsOf(scene: Scene, alone: Placement[]): Kind[] {
  const units = alone.filter((each) => !isSpare(each));
  return groupsOf(alone, keyOf).map((alike) => {
    const [first] = alike;
    const { group, holder } = first;
    // A star gives up nothing to save a retune.
    const fits = noWorseThan(scene, holder.starred ? alike : units);
    const holders = alike.map((each) => each.holder);
    return {
      group,
      holders: isSpare(first) ? holders : group.units.filter((unit) => holders.includes(unit)),
      room: group.room.filter(fits),
      key: keyOf(first),
      isSpare: isSpare(first),
      quota: group.units.some(({ starred }) => starred) ? keyOf(first) : '',
      seats: [(quality) => fits(quality) && !isInside(quality), fits],
    };
  });
}

function* starsSpares(scene: Scene, units: Placement[]): Steps<Placement[]> {
  const stars = units.filter(({ holder }) => holder.starred);
  if (stars.length === 0) return [];
  const { spares } = yield* sparesFor({ ...scene, spares: [] }, units);
  return stars.flatMap(({ group, holder }) => {
    const own = spares.find(({ unitId }) => unitId === holder.id);
    return own ? { group, holder: wantedSpare(group, holder.id), frequencyKhz: own.frequencyKhz } : [];
  });
}

export function briefFor(scene: Scene, held: Placement[], alone: Placement[]): Brief {
  const units = alone.filter((each) => !isSpare(each));
  const gapKhz = [ROLE_GAP_KHZ, ROLE_GAP_KHZ / 2].find((gap) => tooNear(units, held, gap).length === 0) ?? 0;
  return withKinds({ scene, held, alone, gapKhz }, kindsOf(scene, alone));
}

export function* briefOf(scene: Scene): Steps<Brief> {
  const held = lockedIn(scene);
  const units = yield* asPart(freshPlan(scene, held), 0, 0.9);
  const alone = [...units, ...(yield* asPart(starsSpares(scene, [...held, ...units]), 0.9, 1))];
  return briefFor(scene, held, alone);
}

/** For a stop whose plan is not to be touched. */
export function settledBrief(scene: Scene): Brief {
  return { scene, held: scene.tuned, alone: [], kinds: [], kindOf: {}, gapKhz: 0 };
}

/** How many more of a quota's holders may go inside the service areas. */
export function insideLeft({ scene, alone, kindOf }: Brief, quota: string, plan: Plan): number {
  const count = (placed: Plan): number =>
    placed.filter(
      ({ holder, frequencyKhz }) =>
        kindOf[holder.id].quota === quota && isInside(scene.airwaves.spotAt(frequencyKhz)),
    ).length;
  return count(alone) - count(plan);
}

/** Whether a plan that is free of clashes gives the stop all that it is owed. */
export function meets(brief: Brief, plan: Plan): boolean {
  const { scene, held, alone, kinds, kindOf, gapKhz } = brief;
  const units = plan.filter((each) => !isSpare(each));
  return (
    plan.length === alone.length &&
    plan.every(({ holder, frequencyKhz }) =>
      kindOf[holder.id]?.seats[1](scene.airwaves.spotAt(frequencyKhz)),
    ) &&
    kinds.every(({ quota }) => insideLeft(brief, quota, plan) >= 0) &&
    tooNear(units, held, gapKhz).length === 0
  );
}

/** Whether the plan that the stop has now meets its brief. */
export function isMet(brief: Brief): boolean {
  const { scene, held, kindOf } = brief;
  const spares = soundSpares(scene, scene.tuned).flatMap(({ group, frequencyKhz, spare }) => {
    const holder = wantedSpare(group, spare.unitId ?? 0);
    return holder.id in kindOf ? { group, holder, frequencyKhz } : [];
  });
  const units = scene.tuned.filter((unit) => !held.includes(unit));
  return meets(brief, [...units, ...spares]) && soundUnits(scene).length === scene.tuned.length;
}
