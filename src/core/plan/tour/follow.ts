// Plans a stop from its neighbour's frequencies: keep all that suit, put the rest where they will last, and where a
// unit finds no room, move what is in its way.
import { sortedBy } from '../../base/lists';
import { isWithin } from '../../base/ranges';
import type { Steps } from '../../base/steps';
import type { Random } from '../../solver/random';
import { isInside } from '../airwaves';
import { keepWhatFits } from '../placing/keep';
import type { Placement } from '../scene';
import { keyOf, meets, withKinds, type Brief, type Plan } from './brief';
import { isMovable, openDesk, type Desk } from './desk';
import { lastingFirst } from './lookAhead';

/** How many moves may gain nothing: the fewer units are left waiting, the more. */
const patienceAt = (waiting: number): number => 10 + Math.ceil(120 / waiting);
const FREQUENCIES_WEIGHED = 24;
/** The units placed last stay put, so that a move isn't undone at once. */
const RESTING_UNITS = 3;
/** What it costs to move a unit out of the way, and how much chance may add. */
const COSTS = { moved: 4, kept: 8, resting: 40, offLattice: 3, chance: 6 };

export interface Manner {
  random: Random;
  /** New frequencies keep to every so many points of the desk's lattice where they can. */
  coarseness: number;
}

/** The neighbour's frequencies that suit this stop, each with a holder. Those that will last come first. */
function offersFrom(beside: Plan, { kinds }: Brief): Placement[] {
  return kinds.flatMap(({ group, holders, room, key }) => {
    const tierOf = ({ frequencyKhz }: Placement): number =>
      room.findIndex(({ rangesKhz }) => isWithin(rangesKhz, frequencyKhz));
    const usable = beside.filter((each) => keyOf(each) === key && tierOf(each) >= 0);
    return sortedBy(usable, (each) => [Number(isInside(room[tierOf(each)])), tierOf(each)]).map(
      ({ frequencyKhz }, index) => ({ group, holder: holders[index % holders.length], frequencyKhz }),
    );
  });
}

/** Fills an empty desk, beginning with as many of the offers as fit. False if some unit is left with no room. */
function* fillDesk(desk: Desk, brief: Brief, offers: Plan, { random, coarseness }: Manner): Steps<boolean> {
  const { alone, kindOf } = brief;
  const latticeKhz = coarseness * desk.latticeKhz;
  const kindAt = ({ holder }: Placement): unknown => kindOf[holder.id];
  const isKept = (unit: Placement): boolean =>
    offers.some((offer) => offer.frequencyKhz === unit.frequencyKhz && kindAt(offer) === kindAt(unit));
  const put = (unit: Placement, frequencyKhz: number): void =>
    desk.put(unit, frequencyKhz, isKept({ ...unit, frequencyKhz }));

  function bestOpen(unit: Placement): number | undefined {
    const offer = offers.find(
      (each) => kindAt(each) === kindAt(unit) && desk.isOpen(unit, each.frequencyKhz),
    );
    if (offer) return offer.frequencyKhz;
    let bestKhz: number | undefined;
    desk.forEachOpen(unit, (khz) => {
      const isOnLattice = khz % latticeKhz === 0;
      if (isOnLattice || !bestKhz) bestKhz = khz;
      return isOnLattice;
    });
    return bestKhz;
  }

  const fixed = desk.plan().map(({ holder }) => holder);
  // Kinds that have only the service areas go first, or the others would use up the seats there.
  const waiting = sortedBy(
    alone.filter(({ holder }) => !fixed.includes(holder)),
    ({ holder }) => [Number(!kindOf[holder.id].room.every(isInside))],
  );
  for (const wish of offers.filter(isMovable)) {
    const index = waiting.findIndex((unit) => kindAt(unit) === kindAt(wish));
    if (index >= 0 && desk.isOpen(wish, wish.frequencyKhz))
      put(waiting.splice(index, 1)[0], wish.frequencyKhz);
    yield 0;
  }
  const resting: Placement['holder'][] = [];
  const costOf = (unit: Placement): number =>
    COSTS.moved + (isKept(unit) ? COSTS.kept : 0) + (resting.includes(unit.holder) ? COSTS.resting : 0);
  for (let moves = 0, fewest = Infinity; waiting.length > 0; moves--) {
    if (waiting.length < fewest) [fewest, moves] = [waiting.length, patienceAt(waiting.length)];
    if (moves === 0) return false;
    yield 0;
    const [unit] = waiting.splice(0, 1);
    const openKhz = bestOpen(unit);
    const [move] = openKhz
      ? [{ frequencyKhz: openKhz, inTheWay: [] }]
      : sortedBy(desk.nearlyOpen(unit, FREQUENCIES_WEIGHED, random), ({ inTheWay, frequencyKhz }) => [
          inTheWay.reduce(
            (sum, other) => sum + costOf(other),
            random(COSTS.chance) + (frequencyKhz % latticeKhz ? COSTS.offLattice : 0),
          ),
        ]);
    const placed = move ? [] : desk.units();
    const lifted = move?.inTheWay ?? [unit, ...placed.splice(random(placed.length + 1), 1)];
    lifted.forEach(desk.lift);
    waiting.push(...lifted);
    if (move) put(unit, move.frequencyKhz);
    if (!openKhz) resting.splice(0, resting.push(unit.holder) - RESTING_UNITS);
  }
  // A frequency that was given up may be free again by now.
  for (const unit of desk.units().filter((each) => !isKept(each))) {
    desk.lift(unit);
    put(unit, bestOpen(unit) ?? unit.frequencyKhz);
    yield 1;
  }
  return true;
}

/** The stop's own plan, with its preset gear on as many of the offers as the factory groups allow. */
function* withPresetsKept({ scene, held, alone, kinds, kindOf }: Brief, offers: Plan): Steps<Plan> {
  if (offers.every(isMovable)) return alone;
  return yield* keepWhatFits(scene, {
    held,
    demands: kinds,
    fresh: alone,
    effort: 'quick',
    tunedKhz: Object.fromEntries(
      [...offers].reverse().map(({ holder, frequencyKhz }) => [holder.id, frequencyKhz]),
    ),
    seatOf: ({ holder, frequencyKhz }) =>
      kindOf[holder.id].seats[Number(isInside(scene.airwaves.spotAt(frequencyKhz)))],
  });
}

/** A plan that meets the brief and keeps what it can of `beside`. `coming` are the next stops, nearest first. */
export function* follow(own: Brief, beside: Plan, coming: readonly Brief[], manner: Manner): Steps<Plan> {
  const brief = withKinds(
    own,
    own.kinds.map((kind) => ({ ...kind, room: lastingFirst(kind, coming) })),
  );
  const isAllowed = ({ frequencyKhz }: Placement): boolean =>
    !isInside(brief.scene.airwaves.spotAt(frequencyKhz));
  const offers = sortedBy(offersFrom(beside, brief), (offer) => [Number(!isAllowed(offer))]);
  yield 0;
  const base = yield* withPresetsKept(brief, offers);
  // The stop's own plan may have packed its allowed spectrum more tightly than a short search can.
  for (const isFixed of [() => false, isAllowed]) {
    const desk = openDesk(
      brief,
      base.filter((unit) => !isMovable(unit) || isFixed(unit)),
      { work: 0 },
    );
    const isWhole = yield* fillDesk(desk, brief, offers, manner);
    if (isWhole && meets(brief, desk.plan())) return desk.plan();
  }
  return meets(brief, base) ? base : brief.alone;
}
