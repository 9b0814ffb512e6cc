// The board tallies, for every frequency that a group could take, the rules that a carrier there would break.
import { laneSize, laneWith, mark, type Lane, type LaneShape, type Source } from './lane';
import { NEVER, type Site } from './terms';
import { markThreeTone } from './threeTone';
import { highOrderKhz, markHighOrders, markThirdOrder } from './twoTone';

/** Work done so far, in rough loop turns. It stands in for the clock, so that runs can be repeated. */
export interface Effort {
  work: number;
}

/** Tags run from this to just under twice this, so that the sum of two is never itself a tag. */
export const LEAST_TAG = 2 ** 29;
export const FIXED_TAG = 2 * LEAST_TAG - 1;

interface Zone {
  /** In the order of their tags. */
  sources: Source[];
  /** Whether any carrier here has had such a margin. */
  hasThreeTone: boolean;
  hasHighOrders: boolean;
}

export interface Board {
  site: Site;
  lanes: Lane[];
  zones: Zone[];
  effort: Effort;
}

/** Lanes come before any carrier. */
export function addLane(board: Board, shape: LaneShape): void {
  board.lanes.push(laneWith(shape, new Array<number>(laneSize(shape)).fill(0)));
  board.effort.work += laneSize(shape);
}

export function copyBoard(board: Board): Board {
  for (const { blocks } of board.lanes) board.effort.work += blocks.length / 4;
  return {
    ...board,
    lanes: board.lanes.map((lane) => laneWith(lane, lane.blocks.slice())),
    zones: board.zones.map((zone) => ({ ...zone, sources: zone.sources.slice() })),
  };
}

/** The carriers that are on in any of the slots. */
function onDuring({ site, effort }: Board, sources: Source[], slots: number): Source[] {
  if (!site.hasSlots()) return sources;
  effort.work += 6 * sources.length;
  return sources.filter(({ terms }) => site.sharedSlots(slots, terms.slots) !== NEVER);
}

/** Counts in or out every rule that involves `source`, which must not be in `board.zones`. */
function markRules(board: Board, source: Source, sign: number): void {
  const { site, lanes, effort } = board;
  const { terms } = source;
  const zone = board.zones[terms.zone];
  let partners: Source[] = [];
  let partnersSlots = NEVER;
  effort.work += 8 * lanes.length;
  for (let i = 0; i < lanes.length; i++) {
    const lane = lanes[i];
    if (!site.meet(lane.terms, terms)) continue;
    // Even with no spacing rule, two units that meet never share a frequency.
    const spacingKhz = Math.max(1, lane.terms.spacingKhz, terms.spacingKhz);
    mark(lane, source.frequencyKhz, spacingKhz, sign * source.tag);
    effort.work += 15 + (2 * spacingKhz) / lane.stepKhz;
    if (lane.terms.zone !== terms.zone) continue;
    const slots = site.sharedSlots(lane.terms.slots, terms.slots);
    if (slots !== partnersSlots) partners = onDuring(board, zone.sources, slots);
    partnersSlots = slots;
    effort.work += markThirdOrder(lane, source, partners, sign);
    if (zone.hasThreeTone || lane.terms.im3ThreeKhz > 0) {
      effort.work += markThreeTone(lane, source, partners, sign, site);
    }
    if (zone.hasHighOrders || highOrderKhz(lane.terms) > 0) {
      effort.work += markHighOrders(lane, source, partners, sign);
    }
  }
}

export function addSource(board: Board, source: Source): void {
  const zone = (board.zones[source.terms.zone] ??= {
    sources: [],
    hasThreeTone: false,
    hasHighOrders: false,
  });
  zone.hasThreeTone ||= source.terms.im3ThreeKhz > 0;
  zone.hasHighOrders ||= highOrderKhz(source.terms) > 0;
  markRules(board, source, 1);
  const { sources } = zone;
  let index = sources.length;
  while (index > 0 && sources[index - 1].tag > source.tag) index--;
  sources.splice(index, 0, source);
}

export function removeSource(board: Board, source: Source): void {
  const { sources } = board.zones[source.terms.zone];
  sources.splice(sources.indexOf(source), 1);
  for (const lane of board.lanes) if (lane.freed.length > 0) lane.freed = [];
  markRules(board, source, -1);
}
