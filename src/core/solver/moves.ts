import { claimOf, classOf, NUMBERED, STARRED } from './claims';
import {
  freeCellAt,
  frequencyOf,
  isShort,
  openCells,
  place,
  unplace,
  type Layout,
  type Placement,
  type Pool,
  type Task,
} from './layout';
import type { Random } from './random';
import { ALWAYS } from './terms';

/** Outweighs any urgency. */
const HEAD_START = 1e9;
/** Outweighs any count of frequencies. */
const TIMED_DELAY = 2e6;
/** The search for a cell to move to looks at so many, a prime number apart so that they are scattered. */
const MAX_PROBES = 300;
const PROBE_STRIDE = 7919;
/** The units placed last stay put, so that a move isn't undone at once. */
const RESTING_UNITS = 4;
const SHAKEN_UNITS = 3;
/** A move draws so many groups, and takes the first that lacks a unit, or else the last. */
const GROUP_DRAWS = 3;

/** Lower goes first. It is given a group and the number of cells open to it. */
export type Urgency = (pool: Pool, openCount: number) => number;

export const nextClaim = (pool: Pool): number => claimOf(pool.group, pool.placed + 1);

/**
 * The group with the fewest frequencies left for each missing unit goes first. Those that are always on go
 * before all others, since afterwards they would have to suit every slot at once.
 */
export const scarcestFirst: Urgency = (pool, openCount) =>
  openCount / (pool.target - pool.placed) + (pool.lane.terms.slots === ALWAYS ? 0 : TIMED_DELAY);

/** The group that is furthest from its fair share goes first. */
export const inTurn: Urgency = (pool) => -nextClaim(pool);

/** Whatever the urgency, starred units go first and those of `max` groups last. */
function headStart(pool: Pool): number {
  const claim = nextClaim(pool);
  return claim >= STARRED ? 2 * HEAD_START : claim >= NUMBERED ? HEAD_START : 0;
}

/** The most urgent of the groups that lack a unit and have room for one. */
export function nextPool(
  layout: Layout,
  urgency: Urgency,
  pools: readonly Pool[] = layout.pools,
): Pool | undefined {
  let next: Pool | undefined;
  let lowest = Infinity;
  for (let i = 0; i < pools.length; i++) {
    const pool = pools[i];
    const openCount = isShort(pool) ? openCells(layout, pool).length : 0;
    if (openCount === 0) continue;
    const rank = urgency(pool, openCount) - headStart(pool);
    if (rank >= lowest) continue;
    next = pool;
    lowest = rank;
  }
  return next;
}

/** Gives units the first cell open to them, until no more fit. */
export function* fill(layout: Layout, urgency: Urgency): Task {
  for (let pool = nextPool(layout, urgency); pool; pool = nextPool(layout, urgency)) {
    place(layout, pool, pool.open[0]);
    yield;
  }
}

/** Gives a frequency to the group with the least spectrum that lacks a unit, if any is free to take it. */
export function offer(layout: Layout, pools: readonly Pool[], frequencyKhz: number): boolean {
  const takers = pools.filter((pool) => isShort(pool) && freeCellAt(pool, frequencyKhz) !== undefined);
  layout.board.effort.work += 5 * pools.length;
  if (takers.length === 0) return false;
  const need = (pool: Pool): number => scarcestFirst(pool, pool.open.length) - headStart(pool);
  const pool = takers.reduce((a, b) => (need(b) < need(a) ? b : a));
  place(layout, pool, freeCellAt(pool, frequencyKhz) as number);
  return true;
}

/** A short group may take the place of another's unit, if that leaves the shares within a unit of fair. */
function mayDisplace(pool: Pool, owner: Pool): boolean {
  if (owner === pool) return true;
  const claim = nextClaim(pool);
  return (
    isShort(pool) &&
    claim >= nextClaim(owner) &&
    classOf(claim) >= classOf(claimOf(owner.group, owner.placed))
  );
}

function unitWithTag(placements: readonly Placement[], tag: number): Placement {
  let low = 0;
  for (let high = placements.length - 1; low < high;) {
    const middle = (low + high) >> 1;
    if (placements[middle].tag < tag) low = middle + 1;
    else high = middle;
  }
  return placements[low];
}

/** Gives a random group a frequency that a single rule blocks, by taking out that rule's oldest unit. */
export function* displace(layout: Layout, random: Random): Task {
  const { board, pools, placements } = layout;
  let pool = pools[random(pools.length)];
  for (let draw = 1; draw < GROUP_DRAWS && !isShort(pool); draw++) pool = pools[random(pools.length)];
  const {
    cells,
    lane: { blocks },
  } = pool;
  const resting = placements[Math.max(placements.length - RESTING_UNITS, Math.ceil(placements.length / 2))];
  const restingTag = resting?.tag ?? layout.nextTag;
  const probes = Math.min(cells.length, MAX_PROBES);
  for (let probe = 0, index = random(cells.length); probe < probes; probe++) {
    index = (index + PROBE_STRIDE) % cells.length;
    const cell = cells[index];
    const tag = blocks[cell];
    board.effort.work++;
    if (tag === 0 || tag >= restingTag) continue;
    const unit = unitWithTag(placements, tag);
    board.effort.work += 15;
    if (!mayDisplace(pool, pools[unit.poolIndex])) continue;
    if (unit.poolIndex === pool.index && unit.frequencyKhz === frequencyOf(pool, cell)) continue;
    unplace(layout, unit);
    yield;
    place(layout, pool, cell);
    return yield;
  }
  if (placements.length > 0) yield* relocate(layout, placements[random(placements.length)], random);
}

/** Moves a unit to any frequency that only its own rules block. */
function* relocate(layout: Layout, unit: Placement, random: Random): Task {
  const pool = layout.pools[unit.poolIndex];
  unplace(layout, unit);
  yield;
  const open = openCells(layout, pool);
  const index = random(open.length);
  place(
    layout,
    pool,
    open[frequencyOf(pool, open[index]) === unit.frequencyKhz ? (index + 1) % open.length : index],
  );
  yield;
}

/** Takes out a few units at random, since single moves alone soon go round in circles. */
export function* shake(layout: Layout, random: Random): Task {
  const { placements } = layout;
  for (let left = Math.min(SHAKEN_UNITS, placements.length); left > 0; left--) {
    unplace(layout, placements[random(placements.length)]);
    yield;
  }
}
