import { compareFigures } from '../../base/lists';
import { FIRST_INSIDE_RANK, RANK_COUNT, type Stretch } from '../airwaves';
import type { Holder } from '../groups';
import type { Group, Placement, Scene } from '../scene';

/** Holders of one group that want a frequency. */
export interface Demand {
  group: Group;
  /** In the order in which they are served. */
  holders: Holder[];
  /** Best first. */
  room: Stretch[];
}

/** The units that are not among `held`, stars first. Gear that gets channels asks for nothing. */
export function demandsBeside({ groups }: Scene, held: readonly Placement[]): Demand[] {
  const demands = groups
    .filter(({ dial }) => dial.kind !== 'channels')
    .map((group) => {
      const holders = [
        ...group.units.filter(({ starred }) => starred),
        ...group.units.filter(({ starred }) => !starred),
      ];
      return { group, holders, room: group.room };
    });
  return unmet(demands, held);
}

/** Only those of the holders, and only that part of the room. Demands left with none of either are dropped. */
export function narrowed(
  demands: readonly Demand[],
  narrow: { holder?: (holder: Holder) => boolean; stretch?: (stretch: Stretch) => boolean },
): Demand[] {
  const { holder = () => true, stretch = () => true } = narrow;
  return demands
    .map(({ group, holders, room }) => ({
      group,
      holders: holders.filter(holder),
      room: room.filter(stretch),
    }))
    .filter(({ holders, room }) => holders.length > 0 && room.length > 0);
}

export function unmet(demands: readonly Demand[], placed: readonly Placement[]): Demand[] {
  const placedIds = new Set(placed.map(({ holder }) => holder.id));
  return narrowed(demands, { holder: ({ id }) => !placedIds.has(id) });
}

export function countAsked(demands: readonly Demand[]): number {
  return demands.reduce((sum, { holders }) => sum + holders.length, 0);
}

/** Hands frequencies to the first of the holders: the best to the stars, and the rest in ascending order. */
export function dealt(
  { airwaves }: Scene,
  { group, holders }: Demand,
  frequenciesKhz: readonly number[],
): Placement[] {
  const figuresOf = (khz: number): number[] => [
    airwaves.spotAt(khz).rank,
    -airwaves.spotAt(khz).reachShare,
    khz,
  ];
  const bestFirst = [...frequenciesKhz].sort((a, b) => compareFigures(figuresOf(a), figuresOf(b)));
  const rest = bestFirst.splice(holders.filter(({ starred }) => starred).length).sort((a, b) => a - b);
  return [...bestFirst, ...rest].map((frequencyKhz, index) => ({
    group,
    holder: holders[index],
    frequencyKhz,
  }));
}

function meritOf({ airwaves }: Scene, placed: readonly Placement[]): number[] {
  const spots = placed.map(({ frequencyKhz }) => airwaves.spotAt(frequencyKhz));
  const countBefore = (limit: number): number => spots.filter(({ rank }) => rank < limit).length;
  return [
    placed.filter(({ holder }) => holder.starred).length,
    new Set(placed.map(({ group }) => group.id)).size,
    placed.length,
    countBefore(FIRST_INSIDE_RANK),
    ...Array.from({ length: RANK_COUNT }, (_, rank) => countBefore(rank + 1)),
    -spots.reduce((sum, { grade }) => sum + grade, 0),
  ];
}

/** The plan that serves more stars, then more groups, more units, fewer inside, and better reach. The first wins a tie. */
export function better<Plan extends readonly Placement[]>(scene: Scene, first: Plan, second: Plan): Plan {
  return compareFigures(meritOf(scene, second), meritOf(scene, first)) > 0 ? second : first;
}
