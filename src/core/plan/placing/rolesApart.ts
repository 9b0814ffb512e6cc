// Moves IEMs and hops away from the mics.
import type { RangeKhz } from '../../base/ranges';
import type { Steps } from '../../base/steps';
import { transmitsBesideReceivers } from '../../gear/roles';
import { needGap, ROLE_GAP_KHZ, tooNear } from '../roleGap';
import { without, type Group, type Placement, type Scene } from '../scene';
import { countAsked, type Demand } from './demands';
import { demandsFor, seatedAs, withHalfReach } from './seats';
import { solveFor, type Effort } from './solveFor';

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

interface Attempt {
  held: readonly Placement[];
  placed: Placement[];
  seats: Demand[];
  gapKhz: number;
  effort: Effort;
}

/** One role goes first, where it is or else against an end, and the other keeps clear of it. */
function* apart(scene: Scene, { held, placed, seats, gapKhz, effort }: Attempt): Steps<Placement[] | null> {
  if (tooNear(placed, held, gapKhz).length === 0) return placed;
  for (const direction of [0, 1, -1] as const) {
    for (const besideFirst of direction === 0 ? [false, true] : [true, false]) {
      const isFirst = (each: { group: Group }): boolean => isBeside(each) === besideFirst;
      const leaders = clearOf(seats.filter(isFirst), held, gapKhz);
      if (direction !== 0 && leaders.length === 0) continue;
      const packed = direction === 0 ? null : leaders.map((demand) => fromEnd(demand, direction));
      const first = packed ? yield* solveFor(scene, held, packed, 'glance') : placed.filter(isFirst);
      const followers = clearOf(
        seats.filter((seat) => !isFirst(seat)),
        [...held, ...first],
        gapKhz,
      );
      const isHopeless =
        followers.some(({ room }) => room.length === 0) || tooNear(first, held, gapKhz).length > 0;
      if (isHopeless || first.length < countAsked(leaders)) continue;
      const second = yield* solveFor(scene, [...held, ...first], followers, effort);
      if (second.length === countAsked(followers)) return [...first, ...second];
    }
  }
  return null;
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
  const seated = seatedAs(scene, demands, placed);
  const strict = { held, placed, seats: demandsFor(seated), gapKhz: ROLE_GAP_KHZ, effort: 'glance' } as const;
  const eased = demandsFor(
    seated.map((each) => (each.holder.starred ? each : { ...each, seat: withHalfReach(each.seat) })),
  );
  return (
    (yield* apart(scene, strict)) ??
    (yield* apart(scene, { ...strict, seats: eased, effort: effort === 'glance' ? effort : 'quick' })) ??
    (yield* apart(scene, { ...strict, gapKhz: ROLE_GAP_KHZ / 2 })) ??
    placed
  );
}
