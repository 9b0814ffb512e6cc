import { mergeRanges } from '../base/ranges';
import { MAX_GROUP_COUNT, type Group } from './problem';
import type { Terms } from './terms';

/** The step that nearly all gear shares. Lattices are multiples of it. */
export const COMMON_STEP_KHZ = 25;
/** A group moves to a lattice only if that leaves each of its units this many frequencies. */
const LATTICE_POINTS_PER_UNIT = 3;

/** Evenly spaced frequencies that a group may use. Both ends are among them. */
export interface Run {
  lowKhz: number;
  highKhz: number;
  stepKhz: number;
  tier: number;
}

/** The frequencies of a group that has any. */
export interface GroupGrid {
  group: Group;
  groupIndex: number;
  terms: Terms;
  /** The count asked for, or fewer if spacing alone allows no more. */
  target: number;
  /** In tier order. */
  runs: Run[];
  lowKhz: number;
  highKhz: number;
}

export function gcd(a: number, b: number): number {
  return b === 0 ? a : gcd(b, a % b);
}

export const pointsIn = ({ lowKhz, highKhz, stepKhz }: Run): number => (highKhz - lowKhz) / stepKhz + 1;

export function countPoints(runs: readonly Run[]): number {
  return runs.reduce((sum, run) => sum + pointsIn(run), 0);
}

/** The run's points between two frequencies, as no run or one. */
function clipRun(run: Run, fromKhz: number, toKhz: number): Run[] {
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

export function withRuns(
  { group, groupIndex, terms, target }: Pick<GroupGrid, 'group' | 'groupIndex' | 'terms' | 'target'>,
  runs: Run[],
): GroupGrid {
  let { lowKhz, highKhz } = runs[0];
  for (const run of runs) {
    lowKhz = Math.min(lowKhz, run.lowKhz);
    highKhz = Math.max(highKhz, run.highKhz);
  }
  return { group, groupIndex, terms, target, runs, lowKhz, highKhz };
}

/** Null if the group wants nothing, or tunes nothing that it is allowed. */
export function groupGrid(group: Group, groupIndex: number, terms: Terms): GroupGrid | null {
  const { stepKhz, count, tuningKhz } = group;
  const runs: Run[] = [];
  group.tiersKhz.forEach((ranges, tier) => {
    for (const [fromKhz, toKhz] of mergeRanges(ranges)) {
      for (let i = 0; i < tuningKhz.length; i++) {
        const lowKhz = tuningKhz[i][0];
        const highKhz = tuningKhz[i][1];
        if (lowKhz > toKhz || highKhz < fromKhz) continue;
        runs.push(...clipRun({ lowKhz, highKhz, stepKhz, tier }, fromKhz, toKhz));
      }
    }
  });
  const target = spacingCapacity(runs, terms.spacingKhz, count === 'max' ? MAX_GROUP_COUNT : count);
  return target > 0 ? withRuns({ group, groupIndex, terms, target }, runs) : null;
}

/**
 * Keeps only the multiples of `latticeKhz`. Products of such carriers land on the same lattice, so with a
 * lattice as wide as the margin each one rules out a single point and not also its neighbours.
 * Presets are too few to give any up.
 */
export function onLattice(grid: GroupGrid, latticeKhz: number): GroupGrid {
  if (countPoints(grid.runs) === grid.runs.length) return grid;
  const runs = grid.runs.flatMap((run) => {
    const stepKhz = (run.stepKhz * latticeKhz) / gcd(run.stepKhz, latticeKhz);
    for (let lowKhz = run.lowKhz; lowKhz < run.lowKhz + stepKhz; lowKhz += run.stepKhz) {
      if (lowKhz % latticeKhz === 0) return clipRun({ ...run, lowKhz, stepKhz }, lowKhz, run.highKhz);
    }
    return [];
  });
  return countPoints(runs) >= LATTICE_POINTS_PER_UNIT * grid.target ? withRuns(grid, runs) : grid;
}

/** Gives a way to order a group's runs so that, within a tier, it starts where the groups need the room least. */
export function leastContestedFirst(grids: readonly GroupGrid[]): (grid: GroupGrid) => GroupGrid {
  const demands = grids.map(({ group, runs, target, lowKhz, highKhz }) => {
    const widthKhz = runs.reduce((sum, run) => sum + run.highKhz - run.lowKhz + run.stepKhz, 1);
    return { lowKhz, endKhz: highKhz + 1, density: group.count === 'max' ? 0 : target / widthKhz };
  });
  const edges = [...new Set(demands.flatMap(({ lowKhz, endKhz }) => [lowKhz, endKhz]))].sort((a, b) => a - b);
  const stretches = edges.slice(1).map((endKhz, i) => {
    const rivals = demands.filter((demand) => demand.lowKhz <= edges[i] && demand.endKhz >= endKhz);
    return { lowKhz: edges[i], endKhz, density: rivals.reduce((sum, rival) => sum + rival.density, 0) };
  });
  stretches.sort((a, b) => a.density - b.density || a.lowKhz - b.lowKhz);
  return (grid) => {
    const tiers = grid.group.tiersKhz.map((): Run[] => []);
    for (const { lowKhz, endKhz } of stretches) {
      for (const run of grid.runs) {
        if (run.lowKhz < endKhz && run.highKhz >= lowKhz)
          tiers[run.tier].push(...clipRun(run, lowKhz, endKhz - 1));
      }
    }
    return { ...grid, runs: tiers.flat() };
  };
}
