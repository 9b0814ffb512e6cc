// The ways to begin a plan: greedy passes, patterns and sweeps, on the gear's grids or on a lattice.
import type { Board } from './board';
import { clusterPatterns } from './clusters';
import { COMMON_STEP_KHZ, leastContestedFirst, onLattice, type GroupGrid } from './grid';
import { dividingSpacing, marginLattices, type ZoneLattice } from './lattices';
import { createLayout, place, type Layout, type Task } from './layout';
import { fill, inTurn, scarcestFirst, type Urgency } from './moves';
import { startFromPattern } from './patterns';
import { frequencyAt, isShort, nextOpen, roomLeft, type Pool } from './pool';
import type { Random } from './random';
import { rulerPatterns } from './rulers';
import { startFromSweep } from './sweep';

/** A greedy start first takes fewer than this many frequencies at random, from among its first hundred. */
const RANDOM_PICKS = 5;
/** Each sweep is wider than the one before, up to the last. */
const SWEEP_WIDTHS = [10, 30, 90];
/** With one kind of gear patterns often win, but only after several tries. */
const UNIFORM_PATTERN_SHARE = 5;
const WORK_PER_RUN = 150;

/** Makes an empty layout. */
export type Blank = () => Task<Layout>;

export interface Blanks {
  grids: readonly GroupGrid[];
  ground: Board;
  /** On the lattice of each zone's margin. */
  coarse: Blank;
  /** On the common step. */
  fine: Blank;
}

export interface Start {
  blank: Blank;
  begin: (layout: Layout) => Task;
  /** Its share of the work, where others have 1. */
  share?: number;
}

/** A zone with no lattice keeps to the common step. */
function* onLattices(
  lattices: readonly ZoneLattice[],
  grids: readonly GroupGrid[],
  { effort }: Board,
): Task<GroupGrid[]> {
  const inOrder = leastContestedFirst(grids);
  const kept: GroupGrid[] = [];
  for (const grid of grids) {
    const lattice = lattices.find(({ zone }) => zone === grid.terms.zone);
    kept.push(grid.target > 0 ? inOrder(onLattice(grid, lattice?.latticeKhz ?? COMMON_STEP_KHZ)) : grid);
    effort.work += WORK_PER_RUN * grid.runs.length;
    yield;
  }
  return kept;
}

function blankOn(lattices: readonly ZoneLattice[], grids: readonly GroupGrid[], ground: Board): Blank {
  let kept: GroupGrid[] | undefined;
  return function* () {
    kept ??= yield* onLattices(lattices, grids, ground);
    return createLayout(kept, ground);
  };
}

export function blanksOf(grids: readonly GroupGrid[], ground: Board): Blanks {
  return {
    grids,
    ground,
    coarse: blankOn(marginLattices(grids), grids, ground),
    fine: blankOn([], grids, ground),
  };
}

/** Scarcest first with a random bias, or whole groups in a random order, or in turn. */
function randomUrgency(groupCount: number, random: Random): Urgency {
  const weights = Array.from({ length: groupCount }, () => 10 + random(40));
  const choices: Urgency[] = [
    (pool, room) => scarcestFirst(pool, room) * weights[pool.index],
    (pool) => weights[pool.index],
    (pool) => (pool.placed === 0 ? 0 : weights[pool.index]),
    inTurn,
  ];
  return choices[random(choices.length)];
}

function greedyStart(blank: Blank, random: Random): Start {
  const begin = function* (layout: Layout): Task {
    // Starting a little way in makes each pass differ from the last.
    const pool = layout.pools[random(layout.pools.length)];
    for (let left = random(RANDOM_PICKS); left > 0 && isShort(pool) && roomLeft(pool) > 0; left--) {
      const point = nextOpen(pool, pool.firstPoint + random(100));
      if (point < pool.size) place(layout, pool, frequencyAt(pool, point));
    }
    yield* fill(layout, randomUrgency(layout.pools.length, random));
  };
  return { blank, begin };
}

const hasProducts = ({ profile }: ZoneLattice): boolean => profile.im3TwoKhz + profile.im3ThreeKhz > 0;

const poolsIn = ({ pools }: Layout, zone: number): Pool[] =>
  pools.filter(({ terms, target }) => terms.zone === zone && target > 0);

function patternStart(
  { coarse: blank, grids }: Blanks,
  lattices: readonly ZoneLattice[],
  random: Random,
): Start | null {
  let turn = 0;
  const begin = function* (layout: Layout): Task {
    for (const { zone, profile, latticeKhz } of lattices.filter(hasProducts)) {
      const patterns = profile.im3ThreeKhz > 0 ? rulerPatterns : clusterPatterns;
      turn = yield* startFromPattern(
        layout,
        poolsIn(layout, zone),
        patterns,
        latticeKhz,
        profile,
        turn,
        random,
      );
    }
  };
  const isUniform = new Set(grids.map(({ terms }) => Object.values(terms).join())).size === 1;
  const share = isUniform ? UNIFORM_PATTERN_SHARE : 1;
  return lattices.some(hasProducts) ? { blank, begin, share } : null;
}

function sweepStart(blank: Blank, lattices: readonly ZoneLattice[], random: Random): Start | null {
  const swept = lattices.filter(hasProducts);
  if (swept.length === 0 || swept.some(({ profile }) => profile.im3ThreeKhz > 0)) return null;
  const { latticeKhz } = swept[0];
  let turn = 0;
  const begin = (layout: Layout): Task => {
    const zones = swept.map(({ zone }) => poolsIn(layout, zone));
    const width = SWEEP_WIDTHS[Math.min(turn++, SWEEP_WIDTHS.length - 1)];
    return startFromSweep(layout, zones, latticeKhz, width, random);
  };
  return swept.every((lattice) => lattice.latticeKhz === latticeKhz) ? { blank, begin } : null;
}

/** In the order to try them. The very first is the way of the first pass. */
export function listStarts(
  { grids, ground, coarse, fine }: Blanks,
  random: Random,
): Record<'onLattice' | 'offLattice', Start[]> {
  const lattices = marginLattices(grids);
  const dividing = lattices.map(dividingSpacing);
  const sweeps = [sweepStart(coarse, lattices, random)];
  if (dividing.some(({ latticeKhz }, index) => latticeKhz !== lattices[index].latticeKhz)) {
    const packed = blankOn(dividing, grids, ground);
    sweeps.push(sweepStart(packed, dividing, random) ?? greedyStart(packed, random));
  }
  const pattern = patternStart({ grids, ground, coarse, fine }, lattices, random);
  // One zone's pattern breaks up the next one's.
  const built = lattices.length > 1 ? [...sweeps, pattern] : [pattern, ...sweeps];
  const hasOddSteps = grids.some(({ runs }) =>
    runs.some(
      ({ lowKhz, highKhz, stepKhz }) =>
        lowKhz % COMMON_STEP_KHZ || (highKhz > lowKhz && stepKhz % COMMON_STEP_KHZ),
    ),
  );
  const onOwnGrids: Blank = function* () {
    return createLayout(grids, ground);
  };
  return {
    onLattice: [greedyStart(coarse, random), ...built.filter((start) => start !== null)],
    offLattice: (hasOddSteps ? [fine, onOwnGrids] : [fine]).map((blank) => greedyStart(blank, random)),
  };
}
