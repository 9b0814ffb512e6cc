import { InputError } from '../base/errors';
import { laneSize, planLanes } from './board';
import { countPoints, type GroupGrid } from './grid';
import { MAX_FIXED_CARRIERS, MAX_GROUPS, type Problem } from './problem';

const MAX_UNITS = 2000;
/** Pairs of a tuning range and an allowed range, over all groups. */
const MAX_RANGE_PAIRS = 20_000;
const MAX_GRID_POINTS = 2_000_000;
/** Each group keeps a table as long as the whole board. */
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

export function checkWorkload(grids: readonly GroupGrid[], { fixed }: Problem): void {
  const { lanes } = planLanes(grids);
  const cells = lanes.reduce((sum, lane) => sum + laneSize(lane), 0);
  const points = grids.reduce((sum, grid) => sum + countPoints(grid.runs), 0);
  if (Math.max(cells, points) > MAX_GRID_POINTS || cells * grids.length > MAX_TABLE_CELLS) {
    throw new InputError(
      'The groups tune too many frequencies to search. Use narrower ranges, coarser steps or fewer groups.',
    );
  }
  const work = lanes.reduce((sum, lane) => {
    const profiles = [lane, ...fixed].map(({ profile }) => profile);
    const twoToneKhz = Math.max(
      ...profiles.map(
        (profile) => profile.im3TwoKhz + profile.im5TwoKhz + profile.im7TwoKhz + profile.im9TwoKhz,
      ),
    );
    const threeToneKhz = Math.max(...profiles.map((profile) => profile.im3ThreeKhz));
    const cost = (marginKhz: number): number => (marginKhz ? 2 + (2 * marginKhz) / lane.stepKhz : 0);
    return sum + 2 * fixed.length ** 2 * cost(twoToneKhz) + (fixed.length ** 3 / 2) * cost(threeToneKhz);
  }, 0);
  if (work > MAX_FIXED_WORK) {
    throw new InputError(
      `${fixed.length} fixed frequencies make too many products to plan around. Keep those that are on air nearby, or turn off the A+B-C margin.`,
    );
  }
}
