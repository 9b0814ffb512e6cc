// In wide spectrum, a constructed pattern of carriers holds more than any search from nothing finds.
import type { SpacingProfile } from './spacingProfile';
import type { Effort } from './board';
import type { Layout, Task } from './layout';
import { offer } from './moves';
import { forEachOpen, type Pool } from './pool';
import type { Random } from './random';

/** The work spent on patterns for one start, for each position that a pattern could use, if none is a gap. */
const WORK_PER_POSITION = 800;
const MAX_WORK = 2_000_000;

/** All in lattice steps. */
export interface PatternRules {
  length: number;
  spacing: number;
  /** From 2A−B. */
  margin: number;
}

/** Gives another pattern each time, as positions from 0. The board still checks every one. */
export type PatternSource = (effort: Effort, turn: number) => number[];

/** The multiples of the lattice that are open to any of the pools, with the lowest and the highest. */
export function* openPositions(
  pools: readonly Pool[],
  latticeKhz: number,
): Task<{ usable: Set<number>; first: number; last: number }> {
  const usable = new Set<number>();
  let [first, last] = [Infinity, 0];
  for (const pool of pools) {
    forEachOpen(pool, (frequencyKhz) => {
      const position = frequencyKhz / latticeKhz;
      if (position % 1 !== 0) return;
      usable.add(position);
      if (position < first) first = position;
      if (position > last) last = position;
    });
    yield;
  }
  return { usable, first, last };
}

/** Starts one zone's pools from the pattern that puts most carriers on open frequencies, and returns the next turn. */
export function* startFromPattern(
  layout: Layout,
  pools: readonly Pool[],
  createSource: (rules: PatternRules, random: Random) => PatternSource,
  latticeKhz: number,
  { spacingKhz, im3TwoKhz }: SpacingProfile,
  firstTurn: number,
  random: Random,
): Task<number> {
  const { effort } = layout.board;
  const { usable, first, last } = yield* openPositions(pools, latticeKhz);
  if (usable.size === 0) return firstTurn;

  const spacing = Math.max(1, Math.ceil(spacingKhz / latticeKhz));
  const nextPattern = createSource(
    { length: last - first, spacing, margin: Math.ceil(im3TwoKhz / latticeKhz) },
    random,
  );
  let best: number[] = [];
  const usableShare = usable.size / (last - first + 1);
  const due = effort.work + Math.min(MAX_WORK, WORK_PER_POSITION * usable.size * usableShare);
  let turn = firstTurn;
  while (effort.work < due) {
    const pattern = nextPattern(effort, turn++);
    const kept = pattern.length >= best.length ? pattern.filter((offset) => usable.has(first + offset)) : [];
    // Of two equal patterns, the shorter leaves more room to fill.
    const isShorter = kept.length === best.length && kept[kept.length - 1] < best[best.length - 1];
    if (kept.length > best.length || isShorter) best = kept;
    yield;
  }
  for (const offset of best) {
    // Groups that are never on together can all take it.
    while (offer(layout, pools, (first + offset) * latticeKhz)) yield;
  }
  return turn;
}
