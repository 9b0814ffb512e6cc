import { groupsOf, sortedBy } from '../../base/lists';
import {
  intersectRanges,
  mergeRanges,
  subtractRanges,
  totalWidthKhz,
  type RangeKhz,
} from '../../base/ranges';
import { US_BAND_PLAN } from '../../regions/bandPlans';
import type { Stretch } from '../airwaves';
import type { Demand } from '../placing/demands';
import type { Brief, Kind } from './brief';

/** A frequency that lasts this many stops is as good as any. */
const HORIZON = 8;

/** Stretches include both edges and lie on the US grid, so half a step more on each side makes neighbours touch. */
const HALF_STEP_KHZ = US_BAND_PLAN.carrierGridKhz / 2;

const grown = (rangesKhz: readonly RangeKhz[], byKhz: number): RangeKhz[] =>
  rangesKhz.map(([low, high]) => [low - byKhz, high + byKhz]);

/** The parts of a stretch that lie within the other stretches, and outside them. Each is one stretch or none. */
export function splitBy(others: readonly Stretch[]): (stretch: Stretch) => Stretch[][] {
  const othersKhz = mergeRanges(others.flatMap(({ rangesKhz }) => grown(rangesKhz, HALF_STEP_KHZ)));
  return (stretch) =>
    [intersectRanges, subtractRanges].map((cut) => {
      const parts = cut(grown(stretch.rangesKhz, HALF_STEP_KHZ), othersKhz);
      const rangesKhz = grown(parts, -HALF_STEP_KHZ).filter(([low, high]) => low <= high);
      return rangesKhz.length > 0 ? [{ ...stretch, rangesKhz }] : [];
    });
}

/** The kind's room, with what lasts through the most of the coming stops first, and among equals the best. */
export function lastingFirst(kind: Kind, coming: readonly Brief[]): Stretch[] {
  const later = coming.flatMap(({ kinds }) => kinds.find(({ key }) => key === kind.key) ?? []);
  const ending: Stretch[] = [];
  let lasting = kind.room;
  for (const { room } of kind.isSpare ? [] : later.slice(0, HORIZON)) {
    const parts = lasting.map(splitBy(room));
    lasting = parts.flatMap(([within]) => within);
    ending.unshift(...parts.flatMap(([, outside]) => outside));
  }
  return [...lasting, ...ending];
}

/** Where the kind's `place`th holder may go, if the first ones take its seats outside the service areas. */
function roomOfSeat({ scene, alone, kindOf }: Brief, kind: Kind, place: number): Stretch[] {
  const allowed = alone.filter(
    ({ holder, frequencyKhz }) =>
      kindOf[holder.id] === kind && kind.seats[0](scene.airwaves.spotAt(frequencyKhz)),
  );
  return kind.room.filter(kind.seats[Number(place >= allowed.length)]);
}

/** The stop's holders, each asking for what would also fill its seat at the coming stops, as far as anything does. */
export function lastingDemands(brief: Brief, coming: readonly Brief[]): Demand[] {
  return brief.kinds.flatMap((kind) => {
    const seats = kind.holders.map((holder, place) => {
      let room = roomOfSeat(brief, kind, place);
      for (const later of coming.slice(0, HORIZON)) {
        const same = later.kinds.find(({ key, holders }) => key === kind.key && place < holders.length);
        const shared = same
          ? room.map(splitBy(roomOfSeat(later, same, place))).flatMap(([within]) => within)
          : [];
        if (shared.length > 0) room = shared;
      }
      return { holder, room };
    });
    return groupsOf(seats, ({ room }) => String(room.map(({ rangesKhz }) => rangesKhz))).map((alike) => ({
      group: kind.group,
      holders: alike.map(({ holder }) => holder),
      room: alike[0].room,
    }));
  });
}

/** The stops' indexes, from the one with the least room for each unit that must stay outside the service areas. */
export function hardestFirst(briefs: readonly Brief[]): number[] {
  return sortedBy([...briefs.keys()], (index) => {
    const { scene, alone, kinds } = briefs[index];
    const allowed = alone.filter(
      ({ frequencyKhz }) => scene.airwaves.spotAt(frequencyKhz).permission === 'allowed',
    );
    const roomKhz = mergeRanges(
      kinds.flatMap(({ room, seats }) => room.filter(seats[0]).flatMap(({ rangesKhz }) => rangesKhz)),
    );
    // The room that a set free of products needs grows with the square of its size.
    return [-(allowed.length ** 2) / (1 + totalWidthKhz(roomKhz))];
  });
}
