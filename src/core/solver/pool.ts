// A group's frequencies, and which of them are open. A closed one remembers why, and is tested again only once one of
// those carriers has gone.
import { findBlock, type Block } from './blocks';
import type { Board, Source } from './board';
import { pointsIn, type GroupGrid, type Run } from './grid';
import type { Group } from './problem';
import type { Terms } from './terms';

/** How far above an open frequency one test looks for the next block. */
const LOOK_AHEAD_KHZ = 1000;
/** A shared block is kept for each 64 kHz, in a table that goes round about once over the TV band. */
const SHARED_SHIFT = 6;
const LAST_SHARED = 2047;

interface Track extends Run {
  /** How many frequencies the group has before this run. */
  start: number;
  /** By step from `lowKhz`. */
  blocks: (Block | undefined)[] | null;
}

export interface Pool {
  index: number;
  group: Group;
  terms: Terms;
  board: Board;
  target: number;
  placed: number;
  tracks: Track[];
  /** How many frequencies it has. They are counted in the order of its runs. */
  size: number;
  /** None before this one is open. */
  firstPoint: number;
  /** What the groups of its zone and slots have found for each other. */
  shared: (Block | undefined)[];
}

function createPool(
  { group, terms, runs, target }: GroupGrid,
  index: number,
  board: Board,
  shared: Pool['shared'],
): Pool {
  let size = 0;
  const tracks = runs.map((run) => {
    const { lowKhz, highKhz, stepKhz, tier } = run;
    const track = { lowKhz, highKhz, stepKhz, tier, start: size, blocks: null };
    size += pointsIn(run);
    return track;
  });
  board.effort.work += 20 + 10 * runs.length;
  return { index, group, terms, board, target, placed: 0, tracks, size, firstPoint: 0, shared };
}

export function createPools(grids: readonly GroupGrid[], board: Board): Pool[] {
  const pools: Pool[] = [];
  for (const grid of grids) {
    const beside = pools.find(({ terms }) => terms.presence === grid.terms.presence);
    pools.push(createPool(grid, pools.length, board, beside?.shared ?? new Array(LAST_SHARED + 1)));
  }
  return pools;
}

export const isShort = (pool: Pool): boolean => pool.placed < pool.target;

function blockAt({ board, terms, shared }: Pool, khz: number): Block | null {
  const index = (khz >> SHARED_SHIFT) & LAST_SHARED;
  const known = shared[index];
  board.effort.work += 6;
  if (known && known.firstKhz <= khz && known.lastKhz >= khz && known.a.isOn && known.b.isOn && known.c.isOn)
    return known;
  const block = findBlock(board, terms, khz);
  if (block?.isForAnyGear) shared[index] = block;
  return block;
}

/** The first open step of a track from `step` on, or else one past its end. */
function nextOpenStep(pool: Pool, track: Track, step: number): number {
  const { lowKhz, stepKhz } = track;
  const count = pointsIn(track);
  const blocks = (track.blocks ??= new Array<Block | undefined>(count));
  let work = 4;
  for (; step < count; work += 3) {
    const khz = lowKhz + step * stepKhz;
    let block: Block | null | undefined = blocks[step];
    if (!(block && block.a.isOn && block.b.isOn && block.c.isOn)) {
      block = blockAt(pool, khz);
      if (!block) break;
      blocks[step] = block;
    }
    step = block.lastKhz < khz + stepKhz ? step + 1 : (((block.lastKhz - lowKhz) / stepKhz) | 0) + 1;
  }
  pool.board.effort.work += work;
  return step;
}

/** The first open point from `point` on, or else the pool's size. */
export function nextOpen(pool: Pool, point: number): number {
  const { tracks, size } = pool;
  for (let i = point < size ? trackIndexOf(pool, point) : tracks.length; i < tracks.length; i++) {
    const track = tracks[i];
    const step = nextOpenStep(pool, track, point > track.start ? point - track.start : 0);
    if (track.lowKhz + step * track.stepKhz <= track.highKhz) return track.start + step;
  }
  return size;
}

function trackIndexOf({ tracks }: Pool, point: number): number {
  let low = 0;
  for (let high = tracks.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (tracks[middle].start <= point) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function frequencyAt(pool: Pool, point: number): number {
  const { lowKhz, stepKhz, start } = pool.tracks[trackIndexOf(pool, point)];
  return lowKhz + (point - start) * stepKhz;
}

/** Moves `firstPoint` up to the group's best open frequency, and says how many it has from there on. */
export function roomLeft(pool: Pool): number {
  pool.firstPoint = nextOpen(pool, pool.firstPoint);
  return pool.size - pool.firstPoint;
}

/** Null where the group can't go. */
export function tierAt({ tracks }: Pool, frequencyKhz: number): number | null {
  for (let i = 0; i < tracks.length; i++) {
    const { lowKhz, highKhz, stepKhz, tier } = tracks[i];
    if (frequencyKhz >= lowKhz && frequencyKhz <= highKhz && (frequencyKhz - lowKhz) % stepKhz === 0)
      return tier;
  }
  return null;
}

export function isOpen(pool: Pool, frequencyKhz: number): boolean {
  return tierAt(pool, frequencyKhz) !== null && !blockAt(pool, frequencyKhz);
}

/** The carriers of which any one would open a closed frequency by leaving. */
export function soleBlockers(pool: Pool, frequencyKhz: number): Source[] {
  const first = blockAt(pool, frequencyKhz);
  let other = first;
  return (first ? [first.a, first.b, first.c] : []).filter((suspect, index, all) => {
    if (all.indexOf(suspect) < index) return false;
    if (other && suspect !== other.a && suspect !== other.b && suspect !== other.c) return false;
    suspect.isOn = false;
    const remaining = blockAt(pool, frequencyKhz);
    suspect.isOn = true;
    other = remaining ?? other;
    return !remaining;
  });
}

/** Best first, until a visit returns true. */
export function forEachOpen(
  pool: Pool,
  visit: (frequencyKhz: number, tier: number) => unknown,
  isWanted: (tier: number) => boolean = () => true,
): void {
  const { board, terms } = pool;
  for (const track of pool.tracks) {
    const { lowKhz, highKhz, stepKhz, tier } = track;
    if (!isWanted(tier)) continue;
    const openFrom = (khz: number): number =>
      lowKhz + stepKhz * nextOpenStep(pool, track, (khz - lowKhz) / stepKhz);
    for (let khz = openFrom(lowKhz); khz <= highKhz; khz = openFrom(khz)) {
      const toKhz = Math.min(highKhz, khz + LOOK_AHEAD_KHZ);
      const endKhz = findBlock(board, terms, khz, toKhz)?.firstKhz ?? toKhz + 1;
      for (; khz < endKhz; khz += stepKhz, board.effort.work += 8) if (visit(khz, tier) === true) return;
    }
  }
}
