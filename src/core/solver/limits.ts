import { InputError } from '../base/errors';
import type { Source } from './board';
import { countPoints, type GroupGrid } from './grid';
import { MAX_FIXED_CARRIERS, MAX_GROUPS, type Problem } from './problem';
import type { Site } from './terms';

const MAX_UNITS = 2000;
/** Pairs of a tuning range and an allowed range, over all groups, and those of them that overlap. */
const MAX_RANGE_PAIRS = 1_000_000;
const MAX_RUNS = 50_000;
const MAX_GRID_POINTS = 2_000_000;
const MAX_FIXED_UNDER_THREE_TONE = 500;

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

export function checkWorkload(grids: readonly GroupGrid[], fixed: readonly Source[], site: Site): void {
  const runs = grids.reduce((sum, grid) => sum + grid.runs.length, 0);
  refuseOver(runs, MAX_RUNS, 'overlaps of a tuning range and an allowed range');
  const points = grids.reduce((sum, grid) => sum + countPoints(grid.runs), 0);
  if (points > MAX_GRID_POINTS) {
    throw new InputError(
      'The groups tune too many frequencies to search. Use narrower ranges, coarser steps or fewer groups.',
    );
  }
  if (fixed.length <= MAX_FIXED_UNDER_THREE_TONE) return;
  for (const grid of grids) {
    const mixing = fixed.filter(
      ({ terms }) => terms.zone === grid.terms.zone && site.meet(terms, grid.terms),
    );
    if (
      mixing.length > MAX_FIXED_UNDER_THREE_TONE &&
      [grid, ...mixing].some(({ terms }) => terms.im3ThreeKhz > 0)
    ) {
      throw new InputError(
        `${fixed.length} fixed frequencies make too many products to plan around. Keep those that are on air nearby, or turn off the A+B-C margin.`,
      );
    }
  }
}
