// Which of the gear's units are in a show.
import { asPart, type Steps } from '../base/steps';
import type { GearItem } from '../gear/gearItem';
import { unitName, unitsDropped, unitsOf } from '../gear/units';
import { planAround, withPlan } from './planStop';
import { sceneOf } from './scene';
import { unitIdOf, type Frequencies, type Show } from './show';
import { unitsFor, withUnits } from './shows';
import { venueAt, type At } from './today';

type Whole = Pick<At, 'show' | 'today'>;

export interface RosterRow {
  item: GearItem;
  /** Those of its units that are in the show. */
  numbers: number[];
}

/** Every item in Gear, and the show's own that have units. */
export function rosterOf({ show, today }: Whole): RosterRow[] {
  const ids = new Set(show.units.map(unitIdOf));
  const rowOf = (item: GearItem): RosterRow => ({
    item,
    numbers: unitsOf(item).flatMap(({ number }) =>
      ids.has(unitIdOf({ gearId: item.id, number })) ? number : [],
    ),
  });
  const own = show.ownGear.filter((item) => today.gear.every(({ id }) => id !== item.id));
  return [...today.gear.map(rowOf), ...own.map(rowOf).filter(({ numbers }) => numbers.length > 0)];
}

/** The row with this many units. Those without a name, lock or star go first. */
export function withCount({ stops }: Show, { item, numbers }: RosterRow, count: number): RosterRow {
  const all = unitsOf(item);
  const locked = numbers.filter((number) =>
    stops.some(({ lockedIds }) => lockedIds.includes(unitIdOf({ gearId: item.id, number }))),
  );
  const units = all.filter(({ number }) => numbers.includes(number));
  const dropped = unitsDropped({ ...item, units, quantity: units.length }, count, locked);
  const staying = [
    ...units.filter((unit) => !dropped.includes(unit)),
    ...all.filter((unit) => !units.includes(unit)),
  ];
  return { item, numbers: staying.slice(0, count).map(({ number }) => number) };
}

/** The names of the units that `roster` has and `other` lacks. */
export function namesOnlyIn(roster: readonly RosterRow[], other: readonly RosterRow[]): string[] {
  return roster.flatMap(({ item, numbers }) => {
    const shared = other.find((row) => row.item.id === item.id)?.numbers ?? [];
    return unitsOf(item)
      .filter(({ number }) => numbers.includes(number) && !shared.includes(number))
      .map((unit) => unitName(item, unit));
  });
}

/** Sets the show's units, and at each stop places those that have no frequency. Nobody else moves. */
export function* changeRoster(
  { show: before, today }: Whole,
  roster: readonly RosterRow[],
  arrivals: Frequencies = {},
): Steps<Show> {
  const units = roster.flatMap(({ item, numbers }) => {
    const had = before.units.filter(({ gearId }) => gearId === item.id);
    // One unit on loan to an act doesn't make the next one theirs.
    const { zone, actId } = had.find((unit) => unit.actId === null) ??
      had.at(-1) ?? { zone: before.zones[0], actId: null };
    return unitsFor([item], { zone, actId }, arrivals)
      .filter(({ number }) => numbers.includes(number))
      .map((unit) => had.find(({ number }) => number === unit.number) ?? unit);
  });
  let show = withUnits(before, units);
  const stops = show.stops.filter((stop) => venueAt(stop, today));
  for (const [index, { id: stopId }] of stops.entries()) {
    const scene = sceneOf({ show, today, stopId });
    const [from, to] = [index / stops.length, (index + 1) / stops.length];
    show = yield* asPart(withPlan(scene, yield* asPart(planAround(scene, scene.tuned), from, to)), to, to);
  }
  return show;
}
