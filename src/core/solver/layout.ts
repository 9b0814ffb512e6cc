// A plan in the making: the board, the units placed on it, and the cells still open to each group.
import { addLane, addSource, copyBoard, LEAST_TAG, removeSource, type Board, type Effort } from './board';
import type { GroupGrid } from './grid';
import { planLanes, type Lane, type Source } from './lane';
import type { Group } from './problem';
import type { Site } from './terms';

/** Work that yields after each small piece, so that its caller can pause or stop it. */
export type Task<Result = void> = Generator<void, Result, void>;

/** What every layout of one problem stands on. */
export interface Ground {
  site: Site;
  fixed: readonly Source[];
  effort: Effort;
}

export interface Placement extends Source {
  poolIndex: number;
  tier: number;
}

/** A group's units, and the cells of its lane that they can take. */
export interface Pool {
  index: number;
  group: Group;
  lane: Lane;
  target: number;
  placed: number;
  /** Every cell that the group could take on an empty board, in the order of its runs. */
  cells: readonly number[];
  /** Every free cell of the group, and some that were blocked after `openCells` last ran. */
  open: number[];
  /** By cell: 0 where the group can't go, and otherwise its tier plus 1, negated while it is not in `open`. */
  ranks: Int32Array;
}

export interface Layout {
  board: Board;
  pools: Pool[];
  /** Oldest first. */
  placements: Placement[];
  nextTag: number;
}

export const frequencyOf = ({ lane }: Pool, cell: number): number => lane.lowKhz + cell * lane.stepKhz;

export const isShort = (pool: Pool): boolean => pool.placed < pool.target;

/** The group's cell at a frequency, if it has one and no rule blocks it. */
export function freeCellAt({ lane, ranks }: Pool, frequencyKhz: number): number | undefined {
  const cell = (frequencyKhz - lane.lowKhz) / lane.stepKhz;
  return Number.isInteger(cell) && ranks[cell] && lane.blocks[cell] === 0 ? cell : undefined;
}

function createPool({ group, runs, target }: GroupGrid, index: number, lane: Lane): Pool {
  const ranks = new Int32Array(lane.blocks.length);
  const cells: number[] = [];
  for (const { lowKhz, highKhz, stepKhz, tier } of runs) {
    const last = (highKhz - lane.lowKhz) / lane.stepKhz;
    const stride = Math.ceil(stepKhz / lane.stepKhz);
    for (let cell = (lowKhz - lane.lowKhz) / lane.stepKhz; cell <= last; cell += stride) {
      if (ranks[cell] !== 0) continue;
      ranks[cell] = tier + 1;
      cells.push(cell);
    }
  }
  return { index, group, lane, target, placed: 0, cells, open: cells.slice(), ranks };
}

export function* createLayout(grids: readonly GroupGrid[], { site, fixed, effort }: Ground): Task<Layout> {
  const { shapes, laneIndexes } = planLanes(grids);
  const board: Board = { site, lanes: [], zones: [], effort };
  for (const shape of shapes) {
    addLane(board, shape);
    yield;
  }
  const pools: Pool[] = [];
  for (const [index, grid] of grids.entries()) {
    pools.push(createPool(grid, index, board.lanes[laneIndexes[index]]));
    effort.work += 3 * pools[index].cells.length;
    yield;
  }
  for (const source of fixed) {
    addSource(board, source);
    yield;
  }
  return { board, pools, placements: [], nextTag: LEAST_TAG };
}

/** An independent copy, which is far cheaper than counting the fixed carriers' products again. */
export function copyLayout(layout: Layout): Layout {
  const board = copyBoard(layout.board);
  const pools = layout.pools.map((pool) => ({
    ...pool,
    lane: board.lanes[layout.board.lanes.indexOf(pool.lane)],
    open: pool.open.slice(),
    ranks: pool.ranks.slice(),
  }));
  return { ...layout, board, pools, placements: layout.placements.slice() };
}

/** The cells that the group can take now. Until a unit is removed, they are in the order of its runs. */
export function openCells({ board }: Layout, { lane: { blocks }, open, ranks }: Pool): number[] {
  const count = open.length;
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const cell = open[i];
    if (blocks[cell] === 0) open[kept++] = cell;
    else ranks[cell] = -ranks[cell];
  }
  board.effort.work += count + 10;
  if (kept < count) open.length = kept;
  return open;
}

export function place(layout: Layout, pool: Pool, cell: number): void {
  const placement = {
    frequencyKhz: frequencyOf(pool, cell),
    terms: pool.lane.terms,
    tag: layout.nextTag++,
    poolIndex: pool.index,
    tier: pool.ranks[cell] - 1,
  };
  addSource(layout.board, placement);
  layout.placements.push(placement);
  pool.placed++;
}

export function unplace({ board, pools, placements }: Layout, placement: Placement): void {
  removeSource(board, placement);
  placements.splice(placements.indexOf(placement), 1);
  pools[placement.poolIndex].placed--;
  for (const { lane, open, ranks } of pools) {
    const { freed } = lane;
    for (let i = 0; i < freed.length; i++) {
      const cell = freed[i];
      if (ranks[cell] >= 0) continue;
      ranks[cell] = -ranks[cell];
      open.push(cell);
    }
    board.effort.work += 2 + freed.length;
  }
}

/** Places the units of another layout, leaving out any that this one has no need or free cell for. */
export function* restore(layout: Layout, placements: readonly Placement[]): Task {
  for (const { poolIndex, frequencyKhz } of placements) {
    const pool = layout.pools[poolIndex];
    const cell = freeCellAt(pool, frequencyKhz);
    if (cell !== undefined && isShort(pool)) place(layout, pool, cell);
    yield;
  }
}
