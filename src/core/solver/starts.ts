// The ways to begin a plan: greedy passes and constructed patterns, on the gear's grids or on a lattice.
import { clusterPatterns } from './clusters';
import { COMMON_STEP_KHZ, leastContestedFirst, onLattice, type GroupGrid } from './grid';
import { createLayout, type Ground, type Layout, type Task } from './layout';
import { fill, inTurn, scarcestFirst, type Urgency } from './moves';
import { startFromPattern } from './patterns';
import type { Random } from './random';
import { rulerPatterns } from './rulers';
import { mapDistances, type SpacingProfile } from './spacingProfile';

/** A greedy start first takes fewer than this many frequencies at random, from among its first hundred. */
const RANDOM_PICKS = 5;
/** Moves off the lattice cost about this many times as much, so fewer are made. */
const OFF_LATTICE_COST = 3;
const WORK_PER_RUN = 150;

export interface Start {
  /** Makes the empty layout that the start works on a copy of. */
  blank: () => Task<Layout>;
  begin: (layout: Layout) => Task;
  moveCost: number;
}

/** By zone, the widest of each distance among its groups. */
function widestProfiles(grids: readonly GroupGrid[]): Map<number, SpacingProfile> {
  const profiles = new Map<number, SpacingProfile>();
  for (const { terms } of grids) {
    const widest = profiles.get(terms.zone) ?? terms;
    profiles.set(
      terms.zone,
      mapDistances((name) => Math.max(widest[name], terms[name])),
    );
  }
  return profiles;
}

/** As wide as the margin of the most numerous products. */
function latticeKhz({ im3ThreeKhz, im3TwoKhz }: SpacingProfile): number {
  return Math.max(1, Math.ceil((im3ThreeKhz || im3TwoKhz) / COMMON_STEP_KHZ)) * COMMON_STEP_KHZ;
}

/** An empty layout on the given lattice, or on each zone's own. */
export function* latticeLayout(grids: readonly GroupGrid[], ground: Ground, stepKhz?: number): Task<Layout> {
  const profiles = widestProfiles(grids);
  const inOrder = leastContestedFirst(grids);
  const coarse: GroupGrid[] = [];
  for (const grid of grids) {
    coarse.push(
      inOrder(onLattice(grid, stepKhz ?? latticeKhz(profiles.get(grid.terms.zone) as SpacingProfile))),
    );
    ground.effort.work += WORK_PER_RUN * grid.runs.length;
    yield;
  }
  return yield* createLayout(coarse, ground);
}

/** Runs a task the first time that its result is wanted. */
export function once<Result>(task: () => Task<Result>): () => Task<Result> {
  let result: Result | undefined;
  return function* () {
    return (result ??= yield* task());
  };
}

/** Scarcest first with a random bias, or whole groups in a random order, or in turn. */
function randomUrgency(groupCount: number, random: Random): Urgency {
  const weights = Array.from({ length: groupCount }, () => 10 + random(40));
  const choices: Urgency[] = [
    (pool, openCount) => scarcestFirst(pool, openCount) * weights[pool.index],
    (pool) => weights[pool.index],
    (pool) => (pool.placed === 0 ? 0 : weights[pool.index]),
    inTurn,
  ];
  return choices[random(choices.length)];
}

export function listStarts(
  grids: readonly GroupGrid[],
  ground: Ground,
  coarse: Start['blank'],
  random: Random,
): Start[] {
  const greedy = function* (layout: Layout): Task {
    // Starting a little way in makes each pass differ from the last.
    const { open } = layout.pools[random(grids.length)];
    for (let left = random(RANDOM_PICKS); left > 0; left--) {
      open.unshift(...open.splice(random(Math.min(open.length, 100) + 1), 1));
    }
    yield* fill(layout, randomUrgency(grids.length, random));
  };
  const zones = [...widestProfiles(grids)].filter(
    ([, { im3TwoKhz, im3ThreeKhz }]) => im3TwoKhz || im3ThreeKhz,
  );
  let turn = 0;
  const fromPatterns = function* (layout: Layout): Task {
    for (const [zone, profile] of zones) {
      const pools = layout.pools.filter(({ lane }) => lane.terms.zone === zone);
      const patterns = profile.im3ThreeKhz > 0 ? rulerPatterns : clusterPatterns;
      turn = yield* startFromPattern(layout, pools, patterns, latticeKhz(profile), profile, turn, random);
    }
  };
  return [
    ...(zones.length > 0 ? [{ blank: coarse, begin: fromPatterns, moveCost: 1 }] : []),
    { blank: once(() => createLayout(grids, ground)), begin: greedy, moveCost: OFF_LATTICE_COST },
    {
      blank: once(() => latticeLayout(grids, ground, COMMON_STEP_KHZ)),
      begin: greedy,
      moveCost: OFF_LATTICE_COST,
    },
    { blank: coarse, begin: greedy, moveCost: 1 },
  ];
}
