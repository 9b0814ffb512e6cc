// A seat is a promise that some unit of a group gets a frequency at least this good. Plans that keep every seat of
// another are as good as it, so seats are how a wish (old frequencies, a gap between roles) is granted at no cost.
import { groupsOf } from '../../base/lists';
import { remembered } from '../../base/remembered';
import { FIRST_INSIDE_RANK, RANK_COUNT, type Quality } from '../airwaves';
import type { Holder } from '../groups';
import type { Placement, Scene } from '../scene';
import { stageOf } from './byReach';
import type { Demand } from './demands';

export type Seat = (quality: Quality) => boolean;

export interface Seated {
  demand: Demand;
  holder: Holder;
  seat: Seat;
}

const SEATS_BY_RANK = Array.from(
  { length: RANK_COUNT },
  (_, worst): Seat =>
    ({ rank }) =>
      rank <= worst,
);

/** No worse in permission or class of reach than this frequency. */
export function seatAt({ airwaves }: Scene, frequencyKhz: number): Seat {
  return SEATS_BY_RANK[airwaves.spotAt(frequencyKhz).rank];
}

const SEATS_BY_STAGE = new Map<number, Seat>();

/** Stricter where there is no reach, a class that holds both the quietest channel in town and the loudest. */
function quietSeatAt(scene: Scene, frequencyKhz: number): Seat {
  const spot = scene.airwaves.spotAt(frequencyKhz);
  if (spot.reach !== 'none') return seatAt(scene, frequencyKhz);
  const worst = stageOf(spot);
  return remembered(SEATS_BY_STAGE, worst, (): Seat => (quality) => stageOf(quality) <= worst);
}

/** A seat for full reach becomes one for half. Any other stays. */
export function withHalfReach(seat: Seat): Seat {
  const rank = SEATS_BY_RANK.indexOf(seat);
  return rank === 0 || rank === FIRST_INSIDE_RANK ? SEATS_BY_RANK[rank + 1] : seat;
}

export function seatedAs(scene: Scene, demands: readonly Demand[], placed: readonly Placement[]): Seated[] {
  return demands.flatMap((demand) =>
    demand.holders.flatMap((holder) => {
      const own = placed.find((placement) => placement.holder.id === holder.id);
      return own ? { demand, holder, seat: quietSeatAt(scene, own.frequencyKhz) } : [];
    }),
  );
}

/** One demand for each kind of seat in each group. */
export function demandsFor(seated: readonly Seated[]): Demand[] {
  return groupsOf(seated, ({ demand }) => demand)
    .flatMap((ofGroup) => groupsOf(ofGroup, ({ seat }) => seat))
    .map((alike) => {
      const [{ demand, seat }] = alike;
      return {
        group: demand.group,
        holders: alike.map(({ holder }) => holder),
        room: demand.room.filter(seat),
      };
    });
}
