import { InputError } from '../base/errors';
import { countPoints, type GroupGrid } from './grid';
import { laneSize, planLanes, type LaneShape } from './lane';
import type { Ground } from './layout';
import { MAX_FIXED_CARRIERS, MAX_GROUPS, type Problem } from './problem';
import { highOrderKhz } from './twoTone';

const MAX_UNITS = 2000;
/** Pairs of a tuning range and an allowed range, over all groups, and those of them that overlap. */
const MAX_RANGE_PAIRS = 1_000_000;
const MAX_RUNS = 50_000;
const MAX_GRID_POINTS = 2_000_000;
/** Each group keeps a table as long as its lane. */
const MAX_TABLE_CELLS = 20_000_000;
const MAX_FIXED_WORK = 100_000_000;

function refuseOver(size: number, limit: number, what: string): void {
  if (size > limit) throw new InputError(`The request has ${size} ${what}, and the limit is ${limit}.`);
}

/** The checks that must come before any grid is worked out. */
export function checkCounts({ groups, fixed }: Problem): void {
  refuseOver(groups.length, MAX_GROUPS, 'groups');
  refuseOver(fixed.length, MAX_FIXED_CARRIERS, 'fixed frequencies');
  const units = groups.reduce((sum, { count }) => sum + (count === 'max' ? 0 : count), 0);
  refuseOver(units, MAX_UNITS, 'units');
  const pairs = groups.reduce((sum, group) => sum + group.tuningKhz.length * group.tiersKhz.flat().length, 0);
  refuseOver(pairs, MAX_RANGE_PAIRS, 'pairs of a tuning range and an allowed range');
}

/** The work of counting, on one lane, the products of the fixed carriers that are on with it in its zone. */
function fixedWork({ terms, stepKhz }: LaneShape, { site, fixed }: Ground): number {
  let count = 0;
  let twoToneKhz = terms.im3TwoKhz + highOrderKhz(terms);
  let threeToneKhz = terms.im3ThreeKhz;
  for (const { terms: other } of fixed) {
    if (other.zone !== terms.zone || !site.meet(terms, other)) continue;
    count++;
    twoToneKhz = Math.max(twoToneKhz, other.im3TwoKhz + highOrderKhz(other));
    threeToneKhz = Math.max(threeToneKhz, other.im3ThreeKhz);
  }
  const cost = (marginKhz: number): number => (marginKhz ? 2 + (2 * marginKhz) / stepKhz : 0);
  return 2 * count ** 2 * cost(twoToneKhz) + (count ** 3 / 2) * cost(threeToneKhz);
}

export function checkWorkload(grids: readonly GroupGrid[], ground: Ground): void {
  const runs = grids.reduce((sum, grid) => sum + grid.runs.length, 0);
  refuseOver(runs, MAX_RUNS, 'overlaps of a tuning range and an allowed range');
  const { shapes, laneIndexes } = planLanes(grids);
  const cells = shapes.reduce((sum, shape) => sum + laneSize(shape), 0);
  const tableCells = laneIndexes.reduce((sum, index) => sum + laneSize(shapes[index]), 0);
  const points = grids.reduce((sum, grid) => sum + countPoints(grid.runs), 0);
  if (Math.max(cells, points) > MAX_GRID_POINTS || tableCells > MAX_TABLE_CELLS) {
    throw new InputError(
      'The groups tune too many frequencies to search. Use narrower ranges, coarser steps or fewer groups.',
    );
  }
  if (shapes.reduce((sum, shape) => sum + fixedWork(shape, ground), 0) > MAX_FIXED_WORK) {
    throw new InputError(
      `${ground.fixed.length} fixed frequencies make too many products to plan around. Keep those that are on air nearby, or turn off the A+B-C margin.`,
    );
  }
}
