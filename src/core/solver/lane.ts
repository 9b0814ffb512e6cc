import type { GroupGrid } from './grid';
import type { Terms } from './terms';

/** Evenly spaced cells, shared by the groups that have one grid and the same terms. */
export interface LaneShape {
  terms: Terms;
  lowKhz: number;
  highKhz: number;
  stepKhz: number;
}

export interface Lane extends LaneShape {
  /** For each cell, the sum over the rules that block it of the lowest tag among each rule's carriers. */
  blocks: number[];
  /** Cells that the last removal unblocked. */
  freed: number[];
}

/** A carrier on the board. */
export interface Source {
  frequencyKhz: number;
  terms: Terms;
  /** Older carriers have lower tags, and fixed ones the highest. */
  tag: number;
}

export function laneSize(lane: LaneShape): number {
  return (lane.highKhz - lane.lowKhz) / lane.stepKhz + 1;
}

export function laneWith({ terms, lowKhz, highKhz, stepKhz }: LaneShape, blocks: number[]): Lane {
  return { terms, lowKhz, highKhz, stepKhz, blocks, freed: [] };
}

/** The lanes that the groups need, and the index of each group's lane. */
export function planLanes(grids: readonly GroupGrid[]): { shapes: LaneShape[]; laneIndexes: number[] } {
  const keys: string[] = [];
  const shapes: LaneShape[] = [];
  const laneIndexes = grids.map(({ terms, lowKhz, highKhz, cellKhz: stepKhz }) => {
    const key = [...Object.values(terms), stepKhz, lowKhz % stepKhz].join();
    if (!keys.includes(key)) keys.push(key);
    const index = keys.indexOf(key);
    const shape = (shapes[index] ??= { terms, lowKhz, highKhz, stepKhz });
    shape.lowKhz = Math.min(shape.lowKhz, lowKhz);
    shape.highKhz = Math.max(shape.highKhz, highKhz);
    return index;
  });
  return { shapes, laneIndexes };
}

/** Adds `change` to the cells that lie closer than `reachKhz` to `centreKhz`. */
export function mark(lane: Lane, centreKhz: number, reachKhz: number, change: number): void {
  const { lowKhz, highKhz, stepKhz, blocks } = lane;
  const fromKhz = centreKhz - reachKhz - lowKhz;
  const toKhz = centreKhz + reachKhz > highKhz ? highKhz - lowKhz + 1 : centreKhz + reachKhz - lowKhz;
  for (let i = fromKhz < 0 ? 0 : ((fromKhz / stepKhz) | 0) + 1; i * stepKhz < toKhz; i++) {
    if ((blocks[i] += change) === 0) lane.freed.push(i);
  }
}
