import { soleBlocker } from './board';
import { clipRun, type GroupGrid } from './grid';
import {
  freeCellAt,
  frequencyOf,
  isShort,
  openCells,
  place,
  unplace,
  type Layout,
  type Placement,
  type Slot,
  type Task,
} from './layout';
import type { Random } from './random';

/** Puts groups that ask for `max` behind all that ask for a number. */
const MAX_GROUP_DELAY = 1e12;
/** The search for a cell to move to looks at so many, a prime number apart so that they are scattered. */
const MAX_PROBES = 300;
const PROBE_STRIDE = 7919;
/** The units placed last stay put, so that a move isn't undone at once. */
const RESTING_UNITS = 4;

/** Lower goes first. It is given a group and the number of cells open to it. */
export type Urgency = (slot: Slot, openCount: number) => number;

/** The group with the fewest frequencies left for each missing unit goes first. */
export const scarcestFirst: Urgency = (slot, openCount) => openCount / (slot.target - slot.placed);

/** The group with the smallest share of its units placed goes first. */
export const inTurn: Urgency = (slot) => slot.placed / slot.target;

function nextSlot(layout: Layout, urgency: Urgency): Slot | undefined {
  let next: Slot | undefined;
  let lowest = Infinity;
  for (const slot of layout.slots) {
    const openCount = isShort(slot) ? openCells(layout, slot).length : 0;
    if (openCount === 0) continue;
    const rank = urgency(slot, openCount) + (slot.group.count === 'max' ? MAX_GROUP_DELAY : 0);
    if (rank < lowest) [next, lowest] = [slot, rank];
  }
  return next;
}

/** Gives units the first cell open to them, until no more fit. */
export function* fill(layout: Layout, urgency: Urgency): Task {
  for (let slot = nextSlot(layout, urgency); slot; slot = nextSlot(layout, urgency)) {
    place(layout, slot, slot.open[0]);
    yield;
  }
}

/** Gives a frequency to the group with the least spectrum that lacks a unit and is free to take it. */
export function offer(layout: Layout, frequencyKhz: number): void {
  const takers = layout.slots.filter(
    (slot) => isShort(slot) && freeCellAt(layout, slot, frequencyKhz) !== undefined,
  );
  if (takers.length === 0) return;
  const need = (slot: Slot): number => scarcestFirst(slot, slot.open.length);
  const slot = takers.reduce((a, b) => (need(b) < need(a) ? b : a));
  place(layout, slot, freeCellAt(layout, slot, frequencyKhz) as number);
}

/** A short group may take the place of another's unit, unless that one ranks higher or is its group's last. */
function mayDisplace(slot: Slot, owner: Slot): boolean {
  if (owner === slot) return true;
  return isShort(slot) && owner.placed > 1 && (slot.group.count !== 'max' || owner.group.count === 'max');
}

/** Gives a random group a frequency that a single rule blocks, by taking out a unit that the rule involves. */
export function displace(layout: Layout, random: Random): void {
  const { board, slots, placements } = layout;
  const slot = slots[random(slots.length)];
  const { cells } = slot;
  const probes = Math.min(cells.length, MAX_PROBES);
  for (let probe = 0, index = random(cells.length || 1); probe < probes; probe++) {
    index = (index + PROBE_STRIDE) % cells.length;
    const cell = cells[index];
    const blocker = soleBlocker(board, cell);
    board.effort.work += 2;
    if (!blocker) continue;
    const position = placements.indexOf(blocker as Placement);
    const unit = placements[position];
    if (position >= placements.length - RESTING_UNITS && position >= placements.length / 2) continue;
    if (!mayDisplace(slot, slots[unit.groupIndex])) continue;
    if (unit.groupIndex === slot.groupIndex && unit.frequencyKhz === frequencyOf(layout, cell)) continue;
    unplace(layout, unit);
    if (board.blocks[cell] === 0) place(layout, slot, cell);
    return;
  }
  if (placements.length > 0) unplace(layout, placements[random(placements.length)]);
}

/** Moves a unit to the best tier that has room for it, and says whether that was a better one. */
function promote(layout: Layout, placement: Placement): boolean {
  const slot = layout.slots[placement.groupIndex];
  unplace(layout, placement);
  let best = freeCellAt(layout, slot, placement.frequencyKhz) as number;
  for (const cell of openCells(layout, slot)) if (slot.ranks[cell] < slot.ranks[best]) best = cell;
  place(layout, slot, best);
  return slot.ranks[best] - 1 < placement.tier;
}

export function isBelowBestTier(grids: readonly GroupGrid[], { groupIndex, tier }: Placement): boolean {
  return tier > grids[groupIndex].runs[0].tier;
}

/** Leaves no missing unit that could be added, and no unit that could move to an earlier tier. */
export function* settle(layout: Layout): Task {
  for (let moved = true; moved;) {
    moved = false;
    yield* fill(layout, scarcestFirst);
    for (const placement of layout.placements.filter((unit) => isBelowBestTier(layout.slots, unit))) {
      moved = promote(layout, placement) || moved;
      yield;
    }
  }
}

/** Orders each group's runs so that, within a tier, it starts where the other groups need the room least. */
export function leastContestedFirst(grids: readonly GroupGrid[]): GroupGrid[] {
  const demands = grids.map(({ group, runs, target }) => {
    const lowKhz = runs.reduce((low, run) => Math.min(low, run.lowKhz), Infinity);
    const endKhz = runs.reduce((end, run) => Math.max(end, run.highKhz + 1), 0);
    const widthKhz = runs.reduce((sum, run) => sum + run.highKhz - run.lowKhz + run.stepKhz, 1);
    return { lowKhz, endKhz, density: group.count === 'max' ? 0 : target / widthKhz };
  });
  const edges = [...new Set(demands.flatMap(({ lowKhz, endKhz }) => [lowKhz, endKhz]))].sort((a, b) => a - b);
  const zones = edges.slice(1).map((endKhz, i) => {
    const rivals = demands.filter((demand) => demand.lowKhz <= edges[i] && demand.endKhz >= endKhz);
    return { lowKhz: edges[i], endKhz, density: rivals.reduce((sum, rival) => sum + rival.density, 0) };
  });
  zones.sort((a, b) => a.density - b.density || a.lowKhz - b.lowKhz);
  return grids.map((grid) => {
    const pieces = zones.flatMap((zone) =>
      grid.runs.flatMap((run) => clipRun(run, zone.lowKhz, zone.endKhz - 1)),
    );
    // Not a sort by tier, since some engines' sorts are unstable.
    const runs = grid.group.tiersKhz.flatMap((_, tier) => pieces.filter((run) => run.tier === tier));
    return { ...grid, runs };
  });
}
