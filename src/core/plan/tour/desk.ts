// One stop's plan on the solver's board, where a unit can be lifted and shown every frequency that would meet the brief.
import { isWithin, mergeRanges, type RangeKhz } from '../../base/ranges';
import type { Steps } from '../../base/steps';
import { FIXED_TAG, LEAST_TAG, type Effort } from '../../solver/board';
import { groupGrid } from '../../solver/grid';
import { marginLattices } from '../../solver/lattices';
import { createLayout, freeCellAt, frequencyOf, openCells, place, unplace } from '../../solver/layout';
import type { Layout, Pool } from '../../solver/layout';
import type { Random } from '../../solver/random';
import { createSite } from '../../solver/terms';
import { isInside } from '../airwaves';
import { carrierOf } from '../clashes';
import { solverGroupOf } from '../placing/solveFor';
import { needGap, ROLE_GAP_KHZ } from '../roleGap';
import { zonesApart, type Placement } from '../scene';
import { insideLeft, isSpare, type Brief, type Kind, type Plan } from './brief';

/** The board names the carrier with the lowest tag in a rule, so settled units take tags this much higher. */
const SETTLED_TAGS = LEAST_TAG / 2;
const MOST_PROBES = 1000;
/** Taking another unit's seat inside only passes the trouble on, so it is weighed one time in so many. */
const SEAT_SWAP_ODDS = 4;
/** A prime, so that the probes visit every cell. */
const PROBE_STRIDE = 7919;

/** `tier` is an index into the room of the unit's kind. */
type Visitor = (frequencyKhz: number, tier: number, isCrowded: boolean) => void;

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
  source: Layout['placements'][number];
}

function* emptyLayout(
  { scene, kinds }: Brief,
  still: Plan,
  effort: Effort,
): Steps<{ layout: Layout; pools: Map<Kind, Pool>; latticeKhz: number }> {
  const site = createSite(zonesApart(scene));
  const fixed = [...still.map(carrierOf), ...scene.others].map((carrier) => ({
    frequencyKhz: carrier.frequencyKhz,
    terms: site.termsOf(carrier),
    tag: FIXED_TAG,
  }));
  const grids = kinds.flatMap((kind, index) =>
    [solverGroupOf(kind)].flat().flatMap((group) => groupGrid(group, index, site.termsOf(group)) ?? []),
  );
  const creating = createLayout(grids, { site, fixed, effort });
  let step = creating.next();
  for (; !step.done; step = creating.next()) yield 0;
  const layout = step.value;
  return {
    layout,
    pools: new Map(grids.map(({ groupIndex }, index) => [kinds[groupIndex], layout.pools[index]])),
    latticeKhz: Math.min(...marginLattices(grids).map(({ latticeKhz }) => latticeKhz)),
  };
}

/** Up to `count` scattered cells in the wanted tiers that no more than one rule blocks. */
function hopefulCells(pool: Pool, wanted: boolean[], count: number, random: Random): number[] {
  const { cells, ranks, lane } = pool;
  const hopeful: number[] = [];
  let index = random(cells.length);
  for (let left = Math.min(cells.length, MOST_PROBES); left > 0 && hopeful.length < count; left--) {
    index = (index + PROBE_STRIDE) % cells.length;
    const cell = cells[index];
    if (lane.blocks[cell] < FIXED_TAG && wanted[Math.abs(ranks[cell]) - 1]) hopeful.push(cell);
  }
  return hopeful;
}

/** Only gear that tunes in steps goes on a desk. Factory groups have rules of their own. */
export const isMovable = ({ group }: Pick<Placement, 'group'>): boolean => group.dial.kind === 'steps';

/** A desk with nothing on it but the brief's held units and `fixed`. */
export function* openDesk(brief: Brief, fixed: Plan, effort: Effort): Steps<Desk> {
  const { kinds, kindOf, gapKhz } = brief;
  const still = [...brief.held, ...fixed];
  const { layout, pools, latticeKhz } = yield* emptyLayout(brief, still, effort);
  const insideSeats = Object.fromEntries(kinds.map(({ quota }) => [quota, insideLeft(brief, quota, fixed)]));
  const seated: Seated[] = [];
  let nextTag = LEAST_TAG;

  function homeOf({ holder }: Placement): [Kind, Pool] {
    return [kindOf[holder.id], pools.get(kindOf[holder.id]) as Pool];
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
    latticeKhz,
    units,
    plan: () => [...fixed, ...units()],

    put({ group, holder }, frequencyKhz, settled = false) {
      const unit = { group, holder, frequencyKhz };
      const [kind, pool] = homeOf(unit);
      layout.nextTag = nextTag++ + (settled ? SETTLED_TAGS : 0);
      place(layout, pool, (frequencyKhz - pool.lane.lowKhz) / pool.lane.stepKhz);
      const source = layout.placements[layout.placements.length - 1];
      const inside = isInside(kind.room[source.tier]);
      insideSeats[kind.quota] -= Number(inside);
      seated.push({ unit, kind, inside, source });
    },

    lift({ holder }) {
      const index = seated.findIndex(({ unit }) => unit.holder === holder);
      if (index < 0) return;
      const [{ kind, inside, source }] = seated.splice(index, 1);
      insideSeats[kind.quota] += Number(inside);
      unplace(layout, source);
    },

    isOpen(unit, frequencyKhz) {
      const [{ room, quota }, pool] = homeOf(unit);
      const cell = freeCellAt(pool, frequencyKhz);
      return (
        cell !== undefined &&
        (insideSeats[quota] > 0 || !isInside(room[Math.abs(pool.ranks[cell]) - 1])) &&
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
      const cells = openCells(layout, pool);
      const others = cells.length > 0 ? [...still, ...units()] : [];
      const [gapsKhz, crowdedKhz] = [gapsAround(unit, others), gapsAround(unit, others, ROLE_GAP_KHZ)];
      const mayGoInside = insideSeats[quota] > 0;
      for (let i = 0; i < cells.length; i++) {
        const tier = pool.ranks[cells[i]] - 1;
        const frequencyKhz = frequencyOf(pool, cells[i]);
        if ((mayGoInside || !isInside(room[tier])) && !isWithin(gapsKhz, frequencyKhz))
          visit(frequencyKhz, tier, isWithin(crowdedKhz, frequencyKhz));
      }
      effort.work += 5 * cells.length + 20 * seated.length;
    },

    nearlyOpen(unit, count, random) {
      const [{ room, quota }, pool] = homeOf(unit);
      const { blocks } = pool.lane;
      const [gapsKhz, otherRole] = [gapsAround(unit, still), ofOtherRole(unit, units())];
      const couldGoOutside = seated.filter(
        ({ kind, inside }) => inside && kind.quota === quota && !kind.room.every(isInside),
      );
      const mayGoInside =
        insideSeats[quota] > 0 ||
        (couldGoOutside.length > 0 && (room.every(isInside) || random(SEAT_SWAP_ODDS) === 0));
      const wanted = room.map((stretch) => mayGoInside || !isInside(stretch));
      return hopefulCells(pool, wanted, count, random).flatMap((cell) => {
        const frequencyKhz = frequencyOf(pool, cell);
        const isNear = (other: Placement): boolean =>
          Math.abs(other.frequencyKhz - frequencyKhz) < gapKhz && otherRole.includes(other);
        const inTheWay = seated.filter((each) => each.source.tag === blocks[cell] || isNear(each.unit));
        const needsSeat =
          isInside(room[Math.abs(pool.ranks[cell]) - 1]) &&
          insideSeats[quota] <= 0 &&
          !inTheWay.some(({ kind, inside }) => inside && kind.quota === quota);
        if (isWithin(gapsKhz, frequencyKhz)) return [];
        if (needsSeat) inTheWay.push(couldGoOutside[random(couldGoOutside.length)]);
        return { frequencyKhz, inTheWay: inTheWay.map((each) => each.unit) };
      });
    },
  };
}
