// A plan in the making: the board, the units placed on it, and each group's pool of frequencies.
import {
  addSource,
  copyBoard,
  createBoard,
  removeSource,
  type Board,
  type Effort,
  type Source,
} from './board';
import type { GroupGrid } from './grid';
import { createPools, isOpen, isShort, tierAt, type Pool } from './pool';
import type { Carrier } from './problem';
import type { Site } from './terms';

/** Work that yields after each small piece, so that its caller can pause or stop it. */
export type Task<Result = void> = Generator<void, Result, void>;

export interface Placement extends Source {
  poolIndex: number;
  tier: number;
}

export interface Layout {
  board: Board;
  pools: Pool[];
  /** Oldest first. */
  placements: Placement[];
}

/** In no pool. It has a placement's shape, as engines are quicker with one shape than with two. */
export function fixedSource(site: Site, carrier: Carrier): Placement {
  return {
    frequencyKhz: carrier.frequencyKhz,
    terms: site.termsOf(carrier),
    isOn: true,
    poolIndex: -1,
    tier: 0,
  };
}

/** The board that every layout of these groups starts from. */
export function* createGround(
  site: Site,
  grids: readonly GroupGrid[],
  fixed: readonly Source[],
  effort: Effort,
): Task<Board> {
  const joining = grids.map(({ terms }) => terms);
  const near = fixed.filter(({ terms }) => joining.some((own) => site.meet(own, terms)));
  const ground = createBoard(
    site,
    joining,
    near.map(({ terms }) => terms),
    effort,
  );
  for (const source of near) {
    addSource(ground, source);
    yield;
  }
  return ground;
}

export function createLayout(grids: readonly GroupGrid[], ground: Board): Layout {
  const board = copyBoard(
    ground,
    grids.map(({ terms }) => terms),
  );
  return { board, pools: createPools(grids, board), placements: [] };
}

/** For a unit that was just taken out. What the pools remember of its rules holds again. */
export function putBack({ board, pools, placements }: Layout, placement: Placement): void {
  addSource(board, placement);
  placements.push(placement);
  pools[placement.poolIndex].placed++;
}

export function place(layout: Layout, pool: Pool, frequencyKhz: number): Placement {
  const tier = tierAt(pool, frequencyKhz) as number;
  const placement = { frequencyKhz, terms: pool.terms, isOn: true, poolIndex: pool.index, tier };
  putBack(layout, placement);
  return placement;
}

export function unplace({ board, pools, placements }: Layout, placement: Placement): void {
  removeSource(board, placement);
  placements.splice(placements.indexOf(placement), 1);
  pools[placement.poolIndex].placed--;
  for (let i = 0; i < pools.length; i++) pools[i].firstPoint = 0;
}

/** Places the units of another layout, leaving out any that this one has no need or open frequency for. */
export function* restore(layout: Layout, placements: readonly Placement[]): Task {
  for (const { poolIndex, frequencyKhz } of placements) {
    const pool = layout.pools[poolIndex];
    if (isShort(pool) && isOpen(pool, frequencyKhz)) place(layout, pool, frequencyKhz);
    yield;
  }
}
