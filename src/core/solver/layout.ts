// A plan in the making: the board, the units placed on it, and the cells still open to each group.
import {
  addCarrier,
  createBoard,
  planLanes,
  removeCarrier,
  type Board,
  type Effort,
  type Lane,
} from './board';
import { runHolds, type GroupGrid, type Run } from './grid';
import type { Carrier } from './problem';

/** Work that yields after each small piece, so that its caller can pause or stop it. */
export type Task<Result = void> = Generator<void, Result, void>;

export interface Placement extends Carrier {
  groupIndex: number;
  tier: number;
}

export interface Slot extends GroupGrid {
  groupIndex: number;
  placed: number;
  /** Every cell that the group could take on an empty board. */
  cells: readonly number[];
  /** Every free cell of the group, and some that were blocked after `openCells` last ran. */
  open: number[];
  /** By cell: 0 where the group can't go, and otherwise its tier plus 1, negated while it is not in `open`. */
  ranks: Int16Array;
}

export interface Layout {
  board: Board;
  laneOf: Map<Run, Lane>;
  slots: Slot[];
  placements: Placement[];
}

function cellIn(layout: Layout, run: Run, frequencyKhz: number): number {
  const lane = layout.laneOf.get(run) as Lane;
  return lane.firstCell + (frequencyKhz - lane.lowKhz) / lane.stepKhz;
}

export function frequencyOf({ board: { lanes } }: Layout, cell: number): number {
  let index = lanes.length - 1;
  while (lanes[index].firstCell > cell) index--;
  return lanes[index].lowKhz + (cell - lanes[index].firstCell) * lanes[index].stepKhz;
}

/** The group's cell at a frequency, if it has one and no rule blocks it. */
export function freeCellAt(layout: Layout, slot: Slot, frequencyKhz: number): number | undefined {
  const run = slot.runs.find((candidate) => runHolds(candidate, frequencyKhz));
  const cell = run && cellIn(layout, run, frequencyKhz);
  return cell !== undefined && layout.board.blocks[cell] === 0 ? cell : undefined;
}

export function* createLayout(
  grids: readonly GroupGrid[],
  fixed: readonly Carrier[],
  effort: Effort,
): Task<Layout> {
  const { lanes, laneOf } = planLanes(grids);
  const layout: Layout = { board: createBoard(lanes, effort), laneOf, slots: [], placements: [] };
  for (const grid of grids) {
    const ranks = new Int16Array(layout.board.blocks.length);
    const open: number[] = [];
    for (const run of grid.runs) {
      const last = cellIn(layout, run, run.highKhz);
      const stride = run.stepKhz / run.cellKhz;
      const rank = run.tier + 1;
      for (let cell = cellIn(layout, run, run.lowKhz); cell <= last; cell += stride) {
        if (ranks[cell] !== 0) continue;
        ranks[cell] = rank;
        open.push(cell);
      }
    }
    layout.slots.push({
      ...grid,
      groupIndex: layout.slots.length,
      placed: 0,
      cells: open.slice(),
      open,
      ranks,
    });
    effort.work += 2 * open.length;
    yield;
  }
  for (const carrier of fixed) {
    addCarrier(layout.board, carrier, true);
    yield;
  }
  return layout;
}

/** An independent copy, which is far cheaper than counting the fixed carriers' products again. */
export function copyLayout({ board, laneOf, slots, placements }: Layout): Layout {
  board.effort.work += (board.blocks.length * slots.length) / 8;
  return {
    board: {
      ...board,
      blocks: board.blocks.slice(),
      carriers: board.carriers.slice(),
      tags: board.tags.slice(),
    },
    laneOf,
    slots: slots.map((slot) => ({ ...slot, open: slot.open.slice(), ranks: slot.ranks.slice() })),
    placements: placements.slice(),
  };
}

/** The cells that the group can take now. Until a unit is removed, they are in the order of its runs. */
export function openCells({ board }: Layout, { open, ranks }: Slot): number[] {
  const { blocks } = board;
  const count = open.length;
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const cell = open[i];
    if (blocks[cell] === 0) open[kept++] = cell;
    else ranks[cell] = -ranks[cell];
  }
  board.effort.work += count + 10;
  open.length = kept;
  return open;
}

export function place(layout: Layout, slot: Slot, cell: number): void {
  const placement = {
    frequencyKhz: frequencyOf(layout, cell),
    profile: slot.group.profile,
    groupIndex: slot.groupIndex,
    tier: slot.ranks[cell] - 1,
  };
  addCarrier(layout.board, placement);
  layout.placements.push(placement);
  slot.placed++;
}

export function unplace(layout: Layout, placement: Placement): void {
  removeCarrier(layout.board, placement);
  layout.placements.splice(layout.placements.indexOf(placement), 1);
  layout.slots[placement.groupIndex].placed--;
  const { freed } = layout.board;
  for (const { open, ranks } of layout.slots) {
    for (let i = 0; i < freed.length; i++) {
      const cell = freed[i];
      if (ranks[cell] >= 0) continue;
      ranks[cell] = -ranks[cell];
      open.push(cell);
    }
  }
  layout.board.effort.work += freed.length * layout.slots.length;
}

/** Places the units of another layout, leaving out any that this one has no free cell for. */
export function* restore(layout: Layout, placements: readonly Placement[]): Task {
  for (const { groupIndex, frequencyKhz } of placements) {
    const slot = layout.slots[groupIndex];
    const cell = freeCellAt(layout, slot, frequencyKhz);
    if (cell !== undefined) place(layout, slot, cell);
    yield;
  }
}

export function isShort(slot: Slot): boolean {
  return slot.placed < slot.target;
}
