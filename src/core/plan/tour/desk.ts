// One stop's plan on the solver's board, where a unit can be lifted and shown every frequency that would meet the brief.
import { isWithin, mergeRanges, type RangeKhz } from '../../base/ranges';
import type { Effort, Source } from '../../solver/board';
import { marginLattices } from '../../solver/lattices';
import { place, putBack, unplace, type Layout } from '../../solver/layout';
import { forEachOpen, frequencyAt, isOpen, soleBlockers, tierAt, type Pool } from '../../solver/pool';
import type { Random } from '../../solver/random';
import { isInside } from '../airwaves';
import { layoutFor } from '../placing/layoutFor';
import { needGap, ROLE_GAP_KHZ } from '../roleGap';
import type { Placement } from '../scene';
import { insideLeft, isSpare, type Brief, type Kind, type Plan } from './brief';

const MOST_PROBES = 120;
/** Taking another unit's seat inside only passes the trouble on, so it is weighed one time in so many. */
const SEAT_SWAP_ODDS = 4;
/** A prime, so that the probes visit every frequency. */
const PROBE_STRIDE = 7919;

/** `tier` is an index into the room of the unit's kind. They come best first, until it returns true. */
type Visitor = (frequencyKhz: number, tier: number, isCrowded: boolean) => unknown;

export interface Desk {
  brief: Brief;
  /** Carriers on multiples of this make products that fall on each other, and so leave the most room. */
  latticeKhz: number;
  plan(): Placement[];
  /** Those of the plan that can be lifted. */
  units(): Placement[];
  lift(unit: Placement): void;
  /** Of the units in a clash, a `settled` one is the last to be found in the way. */
  put(unit: Placement, frequencyKhz: number, settled?: boolean): void;
  isOpen(unit: Placement, frequencyKhz: number): boolean;
  /** Whether a unit of the other role is nearer than the whole gap. */
  isCrowded(unit: Placement, frequencyKhz: number): boolean;
  forEachOpen(unit: Placement, visit: Visitor): void;
  /** Some frequencies that few units keep this one from, with those units. */
  nearlyOpen(
    unit: Placement,
    count: number,
    random: Random,
  ): { frequencyKhz: number; inTheWay: Placement[] }[];
}

interface Seated {
  unit: Placement;
  kind: Kind;
  inside: boolean;
  settled: boolean;
  source: Layout['placements'][number];
}

/** Up to `count` scattered frequencies in the wanted tiers, each with the units that could free it single-handed. */
function hopeful(pool: Pool, wanted: boolean[], count: number, random: Random): [number, Source[]][] {
  const found: [number, Source[]][] = [];
  let point = random(pool.size);
  for (let left = Math.min(pool.size, MOST_PROBES); left > 0 && found.length < count; left--) {
    point = (point + PROBE_STRIDE) % pool.size;
    const frequencyKhz = frequencyAt(pool, point);
    const blockers = wanted[tierAt(pool, frequencyKhz) as number] ? soleBlockers(pool, frequencyKhz) : [];
    if (blockers.length > 0) found.push([frequencyKhz, blockers]);
  }
  return found;
}

/** Only gear that tunes in steps goes on a desk. Factory groups have rules of their own. */
export const isMovable = ({ group }: Pick<Placement, 'group'>): boolean => group.dial.kind === 'steps';

/** A desk with nothing on it but the brief's held units and `fixed`. */
export function openDesk(brief: Brief, fixed: Plan, effort: Effort): Desk {
  const { kinds, kindOf, gapKhz } = brief;
  const still = [...brief.held, ...fixed];
  const { layout, pools, grids } = layoutFor(brief.scene, still, kinds, effort);
  const insideSeats = Object.fromEntries(kinds.map(({ quota }) => [quota, insideLeft(brief, quota, fixed)]));
  const seated: Seated[] = [];
  const lifted = new Map<Placement['holder'], Seated['source']>();

  function homeOf({ holder }: Placement): [Kind, Pool] {
    return [kindOf[holder.id], pools.get(holder.id) as Pool];
  }

  function ofOtherRole(unit: Placement, others: Plan): Placement[] {
    if (isSpare(unit)) return [];
    return others.filter((other) => needGap(unit.group, other.group) && !isSpare(other));
  }

  function gapsAround(unit: Placement, others: Plan, widthKhz = gapKhz): RangeKhz[] {
    if (widthKhz === 0) return [];
    return mergeRanges(
      ofOtherRole(unit, others).map(({ frequencyKhz }) => [
        frequencyKhz - widthKhz + 1,
        frequencyKhz + widthKhz - 1,
      ]),
    );
  }

  const units = (): Placement[] => seated.map(({ unit }) => unit);

  return {
    brief,
    latticeKhz: Math.min(...marginLattices(grids).map(({ latticeKhz }) => latticeKhz)),
    units,
    plan: () => [...fixed, ...units()],

    put({ group, holder }, frequencyKhz, settled = false) {
      const unit = { group, holder, frequencyKhz };
      const [kind, pool] = homeOf(unit);
      let source = lifted.get(holder);
      if (source?.frequencyKhz === frequencyKhz) putBack(layout, source);
      else source = place(layout, pool, frequencyKhz);
      const inside = isInside(kind.room[source.tier]);
      insideSeats[kind.quota] -= Number(inside);
      seated.push({ unit, kind, inside, settled, source });
    },

    lift({ holder }) {
      const index = seated.findIndex(({ unit }) => unit.holder === holder);
      if (index < 0) return;
      const [{ kind, inside, source }] = seated.splice(index, 1);
      insideSeats[kind.quota] += Number(inside);
      unplace(layout, source);
      lifted.set(holder, source);
    },

    isOpen(unit, frequencyKhz) {
      const [{ room, quota }, pool] = homeOf(unit);
      return (
        isOpen(pool, frequencyKhz) &&
        (insideSeats[quota] > 0 || !isInside(room[tierAt(pool, frequencyKhz) as number])) &&
        !isWithin(gapsAround(unit, [...still, ...units()]), frequencyKhz)
      );
    },

    isCrowded(unit, frequencyKhz) {
      const isNear = (other: Placement): boolean =>
        Math.abs(other.frequencyKhz - frequencyKhz) < ROLE_GAP_KHZ;
      return ofOtherRole(unit, [...still, ...units()].filter(isNear)).length > 0;
    },

    forEachOpen(unit, visit) {
      const [{ room, quota }, pool] = homeOf(unit);
      const others = [...still, ...units()];
      const [gapsKhz, crowdedKhz] = [gapsAround(unit, others), gapsAround(unit, others, ROLE_GAP_KHZ)];
      const mayGoInside = insideSeats[quota] > 0;
      forEachOpen(
        pool,
        (frequencyKhz, tier) =>
          !isWithin(gapsKhz, frequencyKhz) && visit(frequencyKhz, tier, isWithin(crowdedKhz, frequencyKhz)),
        (tier) => mayGoInside || !isInside(room[tier]),
      );
      effort.work += 20 * seated.length;
    },

    nearlyOpen(unit, count, random) {
      const [{ room, quota }, pool] = homeOf(unit);
      const [gapsKhz, otherRole] = [gapsAround(unit, still), ofOtherRole(unit, units())];
      const couldGoOutside = seated.filter(
        ({ kind, inside }) => inside && kind.quota === quota && !kind.room.every(isInside),
      );
      const mayGoInside =
        insideSeats[quota] > 0 ||
        (couldGoOutside.length > 0 && (room.every(isInside) || random(SEAT_SWAP_ODDS) === 0));
      const wanted = room.map((stretch) => mayGoInside || !isInside(stretch));
      return hopeful(pool, wanted, count, random).flatMap(([frequencyKhz, blockers]) => {
        const able = seated.filter(({ source }) => blockers.includes(source));
        const blocker = able.find(({ settled }) => !settled) ?? able.at(0);
        if (!blocker || isWithin(gapsKhz, frequencyKhz)) return [];
        const isNear = (other: Placement): boolean =>
          Math.abs(other.frequencyKhz - frequencyKhz) < gapKhz && otherRole.includes(other);
        const inTheWay = seated.filter((each) => each === blocker || isNear(each.unit));
        const needsSeat =
          isInside(room[tierAt(pool, frequencyKhz) as number]) &&
          insideSeats[quota] <= 0 &&
          !inTheWay.some(({ kind, inside }) => inside && kind.quota === quota);
        if (needsSeat) inTheWay.push(couldGoOutside[random(couldGoOutside.length)]);
        return { frequencyKhz, inTheWay: inTheWay.map((each) => each.unit) };
      });
    },
  };
}
