// Who goes without when not everything fits. Each unit has a claim: a class, plus its worth within that class.
import type { Group } from './problem';

/** More than any unit's worth. */
const CLASS = 10_000;
const [FURTHER_OF_MAX, FIRST_OF_MAX] = [0, CLASS];
export const NUMBERED = 2 * CLASS;
const FIRST_OF_NUMBERED = 3 * CLASS;
export const STARRED = 4 * CLASS;
/** So little that `max` groups never give up a unit for the sake of even shares. */
const MAX_GROUP_WEIGHT = 0.01;
const ROUNDING = 1e-9;

type Claimant = Pick<Group, 'count' | 'firstCount'>;

/** How many units each group has. */
export type Counts = readonly number[];

/**
 * The claim of a group's nth unit, counted from 1. Worths are Sainte-Laguë's quotients, so groups of like gear
 * get room in proportion to what they ask for, and gear that needs more room gets fewer units for its share.
 */
export function claimOf({ count, firstCount = 0 }: Claimant, nth: number): number {
  if (nth <= firstCount) return STARRED + Math.min(firstCount, CLASS / 4) / (nth - 0.5);
  if (nth === 1) return (count === 'max' ? FIRST_OF_MAX : FIRST_OF_NUMBERED) + 1;
  return count === 'max'
    ? FURTHER_OF_MAX + 1 + MAX_GROUP_WEIGHT / (nth - 0.5)
    : NUMBERED + count / (nth - 0.5);
}

export const classOf = (claim: number): number => Math.floor(claim / CLASS);

/** Whether `ours` has more worth than `theirs` in the highest class where they differ. */
export function servesBetter(groups: readonly { group: Claimant }[], ours: Counts, theirs: Counts): boolean {
  const gains = [0, 0, 0, 0, 0];
  for (let i = 0; i < groups.length; i++) {
    if (ours[i] === theirs[i]) continue;
    for (let nth = Math.min(ours[i], theirs[i]) + 1; nth <= Math.max(ours[i], theirs[i]); nth++) {
      const claim = claimOf(groups[i].group, nth);
      gains[classOf(claim)] += Math.sign(ours[i] - theirs[i]) * (claim % CLASS);
    }
  }
  for (let i = gains.length - 1; i >= 0; i--) if (Math.abs(gains[i]) > ROUNDING) return gains[i] > 0;
  return false;
}
