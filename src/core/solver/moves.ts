import { claimOf, classOf, NUMBERED, STARRED } from './claims';
import { place, putBack, unplace, type Layout, type Task } from './layout';
import { frequencyAt, isOpen, isShort, nextOpen, roomLeft, type Pool } from './pool';
import type { Random } from './random';
import { ALWAYS } from './terms';

/** Outweighs any urgency. */
const HEAD_START = 1e9;
/** Outweighs any count of frequencies. */
const TIMED_DELAY = 2e6;
/** A move takes one of the units that have stayed put longest, so that none is undone at once. */
const OLDEST_UNITS = 3;
const SHAKEN_UNITS = 3;

/** Lower goes first. It is given a group and how many frequencies it has from its first open one on. */
export type Urgency = (pool: Pool, room: number) => number;

export const nextClaim = (pool: Pool): number => claimOf(pool.group, pool.placed + 1);

/**
 * The group with the fewest frequencies left for each missing unit goes first. Those that are always on go
 * before all others, since afterwards they would have to suit every slot at once.
 */
export const scarcestFirst: Urgency = (pool, room) =>
  room / (pool.target - pool.placed) + (pool.terms.slots === ALWAYS ? 0 : TIMED_DELAY);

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
    const room = isShort(pool) ? roomLeft(pool) : 0;
    if (room === 0) continue;
    const rank = urgency(pool, room) - headStart(pool);
    if (rank >= lowest) continue;
    next = pool;
    lowest = rank;
  }
  return next;
}

/** Gives units the first frequency open to them, until no more fit. */
export function* fill(layout: Layout, urgency: Urgency): Task {
  for (let pool = nextPool(layout, urgency); pool; pool = nextPool(layout, urgency)) {
    place(layout, pool, frequencyAt(pool, pool.firstPoint));
    yield;
  }
}

/** Gives a frequency to the group with the least spectrum that lacks a unit, if any is free to take it. */
export function offer(layout: Layout, pools: readonly Pool[], frequencyKhz: number): boolean {
  const takers = pools.filter((pool) => isShort(pool) && isOpen(pool, frequencyKhz));
  layout.board.effort.work += 5 * pools.length;
  if (takers.length === 0) return false;
  const need = (pool: Pool): number => scarcestFirst(pool, pool.size) - headStart(pool);
  const pool = takers.reduce((a, b) => (need(b) < need(a) ? b : a));
  place(layout, pool, frequencyKhz);
  return true;
}

/** A short group may take the place of another's unit, if that leaves the shares within a unit of fair. */
function mayDisplace(pool: Pool, owner: Pool): boolean {
  const claim = nextClaim(pool);
  return (
    pool !== owner &&
    isShort(pool) &&
    claim >= nextClaim(owner) &&
    classOf(claim) >= classOf(claimOf(owner.group, owner.placed))
  );
}

/** An open frequency other than `exceptKhz`, sought from a random one on. */
function anyOpen(pool: Pool, random: Random, exceptKhz = 0): number | null {
  // Acts that all take the first gather on the same frequencies, which leaves the most for later ones.
  for (const from of pool.terms.slots === ALWAYS ? [random(pool.size), 0] : [0]) {
    let point = nextOpen(pool, from);
    if (point < pool.size && frequencyAt(pool, point) === exceptKhz) point = nextOpen(pool, point + 1);
    if (point < pool.size) return frequencyAt(pool, point);
  }
  return null;
}

/** Takes out a unit, and gives a frequency that only it blocked to a short group, or else to its own. */
export function displace(layout: Layout, random: Random): boolean {
  const { board, pools, placements } = layout;
  if (placements.length === 0) return false;
  const unit = placements[random(Math.min(OLDEST_UNITS, placements.length))];
  const owner = pools[unit.poolIndex];
  const rivals = pools.filter((pool) => mayDisplace(pool, owner) && board.site.meet(pool.terms, owner.terms));
  unplace(layout, unit);
  for (const pool of rivals.length > 0 ? [rivals[random(rivals.length)], owner] : [owner]) {
    const frequencyKhz = anyOpen(pool, random, pool === owner ? unit.frequencyKhz : 0);
    if (frequencyKhz === null) continue;
    place(layout, pool, frequencyKhz);
    return true;
  }
  putBack(layout, unit);
  return false;
}

/** Takes out a few units at random, since single moves alone soon go round in circles. */
export function shake(layout: Layout, random: Random): void {
  const { placements } = layout;
  for (let left = Math.min(SHAKEN_UNITS, placements.length); left > 0; left--)
    unplace(layout, placements[random(placements.length)]);
}
