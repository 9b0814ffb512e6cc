import { InputError } from '../base/errors';
import { groupsOf } from '../base/lists';
import type { Source } from './board';
import { countPoints, type GroupGrid } from './grid';
import { MAX_FIXED_CARRIERS, MAX_GROUPS, type Problem } from './problem';
import { NEVER, type Site } from './terms';

const MAX_UNITS = 2000;
/** Pairs of a tuning range and an allowed range, over all groups, and those of them that overlap. */
const MAX_RANGE_PAIRS = 1_000_000;
const MAX_RUNS = 50_000;
const MAX_GRID_POINTS = 2_000_000;
const MAX_FIXED_UNDER_THREE_TONE = 500;
const MAX_FIXED_PAIRS = 2_000_000;

function refuseOver(size: number, limit: number, what: string): void {
  if (size > limit) throw new InputError(`The request has ${size} ${what}, and the limit is ${limit}.`);
}

export function refuseProducts(fixedCount: number): never {
  throw new InputError(
    `${fixedCount} fixed frequencies make too many products to plan around. Keep those that are on air nearby, or turn off the A+B-C margin.`,
  );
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
  checkPairs(grids, fixed, site);
}

const pairsOf = (count: number): number => (count * (count - 1)) / 2;

function pairsOnTogether(sources: readonly Source[], slots: number, { sharedSlots }: Site): number {
  const sets = groupsOf(sources, ({ terms }) => terms.slots);
  return sets.reduce((sum, own, index) => {
    const shared = sharedSlots(slots, own[0].terms.slots);
    const met = sets.slice(0, index).filter(([{ terms }]) => sharedSlots(shared, terms.slots) !== NEVER);
    return sum + pairsOf(own.length) + own.length * met.flat().length;
  }, 0);
}

/** Under an A+B−C margin, the board lists for each presence the pairs of fixed carriers that are on with it. */
function checkPairs(grids: readonly GroupGrid[], fixed: readonly Source[], site: Site): void {
  const isWithinLimits = (own: number, all: number): boolean =>
    own <= pairsOf(MAX_FIXED_UNDER_THREE_TONE) && all <= MAX_FIXED_PAIRS;
  if (isWithinLimits(pairsOf(fixed.length), grids.length * pairsOf(fixed.length))) return;
  let total = 0;
  for (const alike of groupsOf(grids, ({ terms }) => terms.presence)) {
    const own = alike[0].terms;
    const mixing = fixed.filter(({ terms }) => site.mix(terms, own));
    if ([...alike, ...mixing].every(({ terms }) => terms.im3ThreeKhz === 0)) continue;
    const pairs = pairsOnTogether(mixing, own.slots, site);
    total += pairs;
    if (!isWithinLimits(pairs, total)) refuseProducts(fixed.length);
  }
}
