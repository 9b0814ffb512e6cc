// Moves IEMs and hops away from the mics.
import type { RangeKhz } from '../../base/ranges';
import type { Steps } from '../../base/steps';
import { transmitsBesideReceivers } from '../../gear/roles';
import { needGap, ROLE_GAP_KHZ, tooNear } from '../roleGap';
import { without, type Group, type Placement, type Scene } from '../scene';
import { countAsked, type Demand } from './demands';
import { demandsFor, seatedAs, withHalfReach } from './seats';
import { solveFor, solveWhole, type Effort } from './solveFor';

/** One role goes first, where it is (0) or packed against an end, and the other keeps clear of it. */
const ARRANGEMENTS = [
  { besideFirst: false, direction: 0 },
  { besideFirst: true, direction: 0 },
  { besideFirst: true, direction: 1 },
  { besideFirst: true, direction: -1 },
  { besideFirst: false, direction: 1 },
  { besideFirst: false, direction: -1 },
] as const;
/** In mics left out. Packing the mics first helps only after a near miss, and nothing helps after a wide one. */
const MISS = { near: 2, wide: 5 };

const isBeside = ({ group }: { group: Group }): boolean => transmitsBesideReceivers(group.item);

function clearOf(demands: readonly Demand[], held: readonly Placement[], gapKhz = ROLE_GAP_KHZ): Demand[] {
  return demands.map((demand) => {
    const holesKhz = held
      .filter(({ group }) => needGap(group, demand.group))
      .map(({ frequencyKhz }): RangeKhz => [frequencyKhz - gapKhz, frequencyKhz + gapKhz]);
    return { ...demand, room: without(demand.room, holesKhz) };
  });
}

/** Packs a role against one end of its room, which leaves the most for the other. */
function fromEnd(demand: Demand, direction: 1 | -1): Demand {
  const sliceKhz = 1000;
  const slices = demand.room.flatMap((stretch) =>
    stretch.rangesKhz.flatMap(([low, high]) =>
      Array.from({ length: Math.floor((high - low) / sliceKhz) + 1 }, (_, index) => {
        const toKhz = high - index * sliceKhz;
        return { ...stretch, rangesKhz: [[Math.max(low, toKhz - sliceKhz + 1), toKhz] as RangeKhz] };
      }),
    ),
  );
  return { ...demand, room: slices.sort((a, b) => direction * (a.rangesKhz[0][0] - b.rangesKhz[0][0])) };
}

/**
 * `placed` again with the roles apart, or else `placed` itself. The gap is worth going from full reach to half, but
 * never a unit, its permission, a star's reach or a link that would then be short. Failing that, half the gap is tried.
 */
export function* withRoleGap(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  placed: Placement[],
  effort: Effort,
): Steps<Placement[]> {
  if (tooNear(placed, held).length === 0) return placed;
  const seated = seatedAs(scene, demands, placed);
  const strict = { seats: demandsFor(seated), gapKhz: ROLE_GAP_KHZ, search: 'glance' as Effort };
  const eased = demandsFor(
    seated.map((each) => (each.holder.starred ? each : { ...each, seat: withHalfReach(each.seat) })),
  );
  for (const { seats, gapKhz, search } of [
    strict,
    { ...strict, seats: eased, search: effort === 'glance' ? effort : ('quick' as const) },
    { ...strict, gapKhz: ROLE_GAP_KHZ / 2 },
  ]) {
    if (tooNear(placed, held, gapKhz).length === 0) break;
    let cameNear = false;
    for (const { besideFirst, direction } of ARRANGEMENTS) {
      if (direction && !besideFirst && !cameNear) break;
      const isFirst = (each: { group: Group }): boolean => isBeside(each) === besideFirst;
      if (direction && !seats.some(isFirst)) continue;
      const packed =
        direction && clearOf(seats.filter(isFirst), held, gapKhz).map((each) => fromEnd(each, direction));
      const first = packed ? yield* solveWhole(scene, held, packed, 'glance') : placed.filter(isFirst);
      if (!first || tooNear(first, held, gapKhz).length > 0) continue;
      const fixed = [...held, ...first];
      const followers = clearOf(
        seats.filter((seat) => !isFirst(seat)),
        fixed,
        gapKhz,
      );
      const second = yield* solveFor(scene, fixed, followers, search, { wholeOnly: true });
      const missing = countAsked(followers) - second.length;
      if (missing === 0) return [...first, ...second];
      if (besideFirst && direction && second.length > 0 && missing >= MISS.wide) return placed;
      cameNear ||= besideFirst && missing <= MISS.near;
    }
  }
  return placed;
}
