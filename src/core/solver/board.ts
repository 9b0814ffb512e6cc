// The board tallies, for every frequency that a group could take, the rules that a carrier there would break.
import { DISTANCES, type SpacingProfile } from './spacingProfile';
import type { GroupGrid, Run } from './grid';
import type { Carrier } from './problem';

/** Work done so far, in rough loop turns. It stands in for the clock, so that runs can be repeated. */
export interface Effort {
  work: number;
}

const WORK_PER_RULE = 3;
const HIGH_ORDERS = ['im5TwoKhz', 'im7TwoKhz', 'im9TwoKhz'] as const;
/** Tags run from this to just under twice this, so that the sum of two is never itself a tag. */
const LEAST_TAG = 2 ** 12;
const FIXED_TAG = 2 * LEAST_TAG - 1;

/** A stretch of the board's cells, shared by the groups that have one grid and one profile. */
export interface Lane {
  profile: SpacingProfile;
  lowKhz: number;
  highKhz: number;
  stepKhz: number;
  firstCell: number;
}

export interface Board {
  lanes: Lane[];
  /** For each cell, the sum over the rules that block it of the lowest tag among each rule's carriers. */
  blocks: number[];
  /** In the order of their tags. */
  carriers: Carrier[];
  /** Older carriers have lower tags until the numbers wrap round, and fixed ones have the highest. */
  tags: number[];
  added: number;
  /** Cells that the last removal unblocked. */
  freed: number[];
  effort: Effort;
}

export function laneSize(lane: Lane): number {
  return (lane.highKhz - lane.lowKhz) / lane.stepKhz + 1;
}

/** The lanes that the groups need, and the lane of each run. */
export function planLanes(grids: readonly GroupGrid[]): { lanes: Lane[]; laneOf: Map<Run, Lane> } {
  const byKey = new Map<string, Lane>();
  const laneOf = new Map<Run, Lane>();
  for (const { group, runs } of grids) {
    const { profile } = group;
    const margins = DISTANCES.map((name) => profile[name]).join();
    for (const run of runs) {
      const { lowKhz, highKhz, cellKhz: stepKhz } = run;
      const key = `${margins},${stepKhz},${lowKhz % stepKhz}`;
      const lane = byKey.get(key) ?? { profile, lowKhz, highKhz, stepKhz, firstCell: 0 };
      lane.lowKhz = Math.min(lane.lowKhz, lowKhz);
      lane.highKhz = Math.max(lane.highKhz, highKhz);
      byKey.set(key, lane);
      laneOf.set(run, lane);
    }
  }
  const lanes = [...byKey.values()];
  for (let i = 1; i < lanes.length; i++) lanes[i].firstCell = lanes[i - 1].firstCell + laneSize(lanes[i - 1]);
  return { lanes, laneOf };
}

export function createBoard(lanes: Lane[], effort: Effort): Board {
  const cellCount = lanes.reduce((sum, lane) => sum + laneSize(lane), 0);
  return {
    lanes,
    blocks: new Array<number>(cellCount).fill(0),
    carriers: [],
    tags: [],
    added: 0,
    freed: [],
    effort,
  };
}

/** Adds `change` to the lane's cells that lie closer than `reachKhz` to `centreKhz`. */
function mark(board: Board, lane: Lane, centreKhz: number, reachKhz: number, change: number): void {
  const { lowKhz, highKhz, stepKhz, firstCell } = lane;
  const fromKhz = centreKhz - reachKhz - lowKhz;
  const toKhz = centreKhz + reachKhz > highKhz ? highKhz - lowKhz + 1 : centreKhz + reachKhz - lowKhz;
  const { blocks } = board;
  for (let i = fromKhz < 0 ? 0 : ((fromKhz / stepKhz) | 0) + 1; i * stepKhz < toKhz; i++) {
    if ((blocks[firstCell + i] += change) === 0) board.freed.push(firstCell + i);
  }
}

/** In 2A−B against V, B and V can trade places, so the wider of their two margins holds. */
function markThirdOrder(board: Board, lane: Lane, carrier: Carrier, changes: readonly number[]): void {
  const y = carrier.frequencyKhz;
  const laneKhz = lane.profile.im3TwoKhz;
  const ownKhz = carrier.profile.im3TwoKhz;
  const sharedKhz = Math.max(laneKhz, ownKhz);
  const { carriers } = board;
  for (let i = 0; i < carriers.length; i++) {
    const a = carriers[i].frequencyKhz;
    const otherKhz = carriers[i].profile.im3TwoKhz;
    const change = changes[i];
    if (laneKhz || otherKhz) mark(board, lane, 2 * y - a, laneKhz > otherKhz ? laneKhz : otherKhz, change);
    if (sharedKhz) mark(board, lane, 2 * a - y, sharedKhz, change);
    if (ownKhz || otherKhz)
      mark(board, lane, (y + a) / 2, (ownKhz > otherKhz ? ownKhz : otherKhz) / 2, change);
  }
}

const highOrderKhz = (profile: SpacingProfile): number =>
  profile.im5TwoKhz + profile.im7TwoKhz + profile.im9TwoKhz;

/** A new carrier can be the victim of nA − (n−1)B, its A or its B. */
function markHighOrders(board: Board, lane: Lane, source: Carrier, other: Carrier, change: number): void {
  const a = source.frequencyKhz;
  const b = other.frequencyKhz;
  HIGH_ORDERS.forEach((name, index) => {
    const n = index + 3;
    if (lane.profile[name]) mark(board, lane, n * a - (n - 1) * b, lane.profile[name], change);
    if (!other.profile[name]) return;
    // Fractions are inexact, so the reach stops just short of the margin: whole kHz can't fall in the gap.
    const reachKhz = other.profile[name] - 0.5;
    mark(board, lane, ((n - 1) * a + b) / n, reachKhz / n, change);
    mark(board, lane, (n * a - b) / (n - 1), reachKhz / (n - 1), change);
  });
}

/**
 * A+B−C against V means A+B = C+V, where any of the four is a victim, so the widest margin holds.
 * This loop is most of the solver's time, so it counts in cells and does the work of `mark` itself.
 */
function markThreeTone(board: Board, lane: Lane, carrier: Carrier, changes: readonly number[]): void {
  const { carriers, blocks, freed } = board;
  const { stepKhz, firstCell } = lane;
  const count = carriers.length;
  const y = carrier.frequencyKhz - lane.lowKhz;
  const endKhz = lane.highKhz - lane.lowKhz + 1;
  const leastKhz = Math.max(lane.profile.im3ThreeKhz, carrier.profile.im3ThreeKhz);
  const offsets = carriers.map((other) => other.frequencyKhz - lane.lowKhz);
  const margins = carriers.map((other) => Math.max(leastKhz, other.profile.im3ThreeKhz));
  // Carriers on the lane's grid, with a margin of a step at most, block one cell with each product.
  const cells = offsets.map((offset, i) =>
    y % stepKhz === 0 && offset % stepKhz === 0 && margins[i] <= stepKhz ? offset / stepKhz : null,
  );
  const endCell = firstCell + laneSize(lane);
  const [below, above] = [firstCell - Math.floor(y / stepKhz), firstCell + Math.floor(y / stepKhz)];
  const onGrid = cells.filter((cell) => cell !== null).length;
  const slowPairs = count * count - onGrid * onGrid;
  board.effort.work +=
    10 * count + 2 * onGrid * onGrid + slowPairs * 1.5 * (WORK_PER_RULE + leastKhz / stepKhz);
  for (let i = 0; i < count; i++) {
    const a = offsets[i];
    const aCell = cells[i];
    const firstKhz = margins[i];
    const change = changes[i];
    for (let j = i + 1; j < count; j++) {
      const reachKhz = firstKhz >= margins[j] ? firstKhz : margins[j];
      if (reachKhz === 0) continue;
      const bCell = cells[j];
      if (aCell !== null && bCell !== null) {
        let cell = below + aCell + bCell;
        if (cell >= firstCell && cell < endCell && (blocks[cell] += change) === 0) freed.push(cell);
        cell = above + aCell - bCell;
        if (cell >= firstCell && cell < endCell && (blocks[cell] += change) === 0) freed.push(cell);
        cell = above + bCell - aCell;
        if (cell >= firstCell && cell < endCell && (blocks[cell] += change) === 0) freed.push(cell);
        continue;
      }
      const b = offsets[j];
      for (let form = 0; form < 3; form++) {
        const centreKhz = form === 0 ? a + b - y : form === 1 ? y + a - b : y + b - a;
        const fromKhz = centreKhz - reachKhz;
        const toKhz = centreKhz + reachKhz < endKhz ? centreKhz + reachKhz : endKhz;
        for (let k = fromKhz < 0 ? 0 : ((fromKhz / stepKhz) | 0) + 1; k * stepKhz < toKhz; k++) {
          if ((blocks[firstCell + k] += change) === 0) freed.push(firstCell + k);
        }
      }
    }
  }
}

/** Counts in or out every rule that involves `carrier`, which must not be in `board.carriers`. */
function markRules(board: Board, carrier: Carrier, tag: number, sign: number): void {
  const { carriers, tags } = board;
  // By carrier: what a rule adds to a cell, if it involves that one, the given one and none with a lower tag.
  const changes: number[] = [];
  let hasThreeTone = carrier.profile.im3ThreeKhz > 0;
  let hasHighOrders = highOrderKhz(carrier.profile) > 0;
  for (let i = 0; i < carriers.length; i++) {
    changes.push(sign * (tags[i] < tag ? tags[i] : tag));
    if (carriers[i].profile.im3ThreeKhz > 0) hasThreeTone = true;
    if (highOrderKhz(carriers[i].profile) > 0) hasHighOrders = true;
  }
  for (const lane of board.lanes) {
    const { profile, stepKhz } = lane;
    // Even with no spacing rule, two units never share a frequency.
    const spacingKhz = Math.max(1, profile.spacingKhz, carrier.profile.spacingKhz);
    mark(board, lane, carrier.frequencyKhz, spacingKhz, sign * tag);
    markThirdOrder(board, lane, carrier, changes);
    if (hasThreeTone || profile.im3ThreeKhz > 0) markThreeTone(board, lane, carrier, changes);
    if (hasHighOrders || highOrderKhz(profile) > 0) {
      for (let i = 0; i < carriers.length; i++) {
        markHighOrders(board, lane, carrier, carriers[i], changes[i]);
        markHighOrders(board, lane, carriers[i], carrier, changes[i]);
      }
    }
    const cellsPerRule = (profile.im3TwoKhz + 2 * highOrderKhz(profile)) / stepKhz;
    board.effort.work += spacingKhz / stepKhz + (carriers.length + 1) * 5 * (WORK_PER_RULE + cellsPerRule);
  }
}

export function addCarrier(board: Board, carrier: Carrier, isFixed = false): void {
  const tag = isFixed ? FIXED_TAG : LEAST_TAG + (board.added++ % (LEAST_TAG - 1));
  markRules(board, carrier, tag, 1);
  let index = board.tags.length;
  while (index > 0 && board.tags[index - 1] > tag) index--;
  board.tags.splice(index, 0, tag);
  board.carriers.splice(index, 0, carrier);
}

export function removeCarrier(board: Board, carrier: Carrier): void {
  const index = board.carriers.indexOf(carrier);
  board.carriers.splice(index, 1);
  board.freed = [];
  markRules(board, carrier, board.tags.splice(index, 1)[0], -1);
}

/** If one rule alone blocks the cell, its oldest movable carrier, or rarely another with the same tag. */
export function soleBlocker(board: Board, cell: number): Carrier | undefined {
  const sum = board.blocks[cell];
  return sum < FIXED_TAG ? board.carriers[board.tags.indexOf(sum)] : undefined;
}
