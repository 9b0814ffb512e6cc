import { mergeRanges } from '../base/ranges';
import { MAX_GROUP_COUNT, type Group } from './problem';

/** A group moves to a lattice only if that leaves each of its units this many frequencies. */
const LATTICE_POINTS_PER_UNIT = 3;

/** Evenly spaced frequencies that a group may use. Both ends are among them. */
export interface Run {
  lowKhz: number;
  highKhz: number;
  stepKhz: number;
  /** The step of the board's cells, which divides the run's own. */
  cellKhz: number;
  tier: number;
}

export interface GroupGrid {
  group: Group;
  /** In tier order. */
  runs: Run[];
  /** The count asked for, or fewer if spacing alone allows no more. */
  target: number;
}

export function gcd(a: number, b: number): number {
  return b === 0 ? a : gcd(b, a % b);
}

export function countPoints(runs: readonly Run[]): number {
  return runs.reduce((sum, run) => sum + (run.highKhz - run.lowKhz) / run.stepKhz + 1, 0);
}

export function runHolds(run: Run, frequencyKhz: number): boolean {
  return (
    frequencyKhz >= run.lowKhz &&
    frequencyKhz <= run.highKhz &&
    (frequencyKhz - run.lowKhz) % run.stepKhz === 0
  );
}

/** The run's points between two frequencies, as no run or one. */
export function clipRun(run: Run, fromKhz: number, toKhz: number): Run[] {
  const stepsTo = (frequencyKhz: number): number => (frequencyKhz - run.lowKhz) / run.stepKhz;
  const lowKhz = run.lowKhz + Math.ceil(stepsTo(Math.max(fromKhz, run.lowKhz))) * run.stepKhz;
  const highKhz = run.lowKhz + Math.floor(stepsTo(Math.min(toKhz, run.highKhz))) * run.stepKhz;
  return lowKhz <= highKhz ? [{ ...run, lowKhz, highKhz }] : [];
}

/** Packing from the low end is the best that spacing alone allows. */
function spacingCapacity(runs: readonly Run[], spacingKhz: number, limit: number): number {
  let fromKhz = 0;
  for (let count = 0; count < limit; count++) {
    let nextKhz = Infinity;
    for (const { lowKhz, highKhz, stepKhz } of runs) {
      if (highKhz < fromKhz) continue;
      nextKhz = Math.min(nextKhz, lowKhz + Math.max(0, Math.ceil((fromKhz - lowKhz) / stepKhz)) * stepKhz);
    }
    if (nextKhz === Infinity) return count;
    fromKhz = nextKhz + Math.max(1, spacingKhz);
  }
  return limit;
}

export function groupGrid(group: Group): GroupGrid {
  const { stepKhz, count, profile } = group;
  const runs = group.tiersKhz.flatMap((ranges, tier) =>
    mergeRanges(ranges).flatMap(([fromKhz, toKhz]) =>
      group.tuningKhz.flatMap(([lowKhz, highKhz]) =>
        clipRun({ lowKhz, highKhz, stepKhz, cellKhz: stepKhz, tier }, fromKhz, toKhz),
      ),
    ),
  );
  const target = spacingCapacity(runs, profile.spacingKhz, count === 'max' ? MAX_GROUP_COUNT : count);
  return { group, runs, target };
}

/**
 * Keeps only the multiples of `latticeKhz`. Products of such carriers land on the same lattice, so with a
 * lattice as wide as the margin each one rules out a single point and not also its neighbours.
 */
export function onLattice(grid: GroupGrid, latticeKhz: number): GroupGrid {
  const runs = grid.runs.flatMap((run) => {
    const stepKhz = (run.stepKhz * latticeKhz) / gcd(run.stepKhz, latticeKhz);
    for (let lowKhz = run.lowKhz; lowKhz < run.lowKhz + stepKhz; lowKhz += run.stepKhz) {
      if (lowKhz % latticeKhz === 0)
        return clipRun({ ...run, lowKhz, stepKhz, cellKhz: latticeKhz }, lowKhz, run.highKhz);
    }
    return [];
  });
  return countPoints(runs) >= LATTICE_POINTS_PER_UNIT * grid.target ? { ...grid, runs } : grid;
}
