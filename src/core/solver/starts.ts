// The ways to begin a plan: greedy passes and constructed patterns, on the gear's grids or on a lattice.
import { clusterPatterns } from './clusters';
import { COMMON_STEP_KHZ, leastContestedFirst, onLattice, type GroupGrid } from './grid';
import { createLayout, type Ground, type Layout, type Pool, type Task } from './layout';
import { fill, inTurn, scarcestFirst, type Urgency } from './moves';
import { startFromPattern } from './patterns';
import type { Random } from './random';
import { rulerPatterns } from './rulers';
import { mapDistances, type SpacingProfile } from './spacingProfile';
import { startFromSweep } from './sweep';

/** A greedy start first takes fewer than this many frequencies at random, from among its first hundred. */
const RANDOM_PICKS = 5;
const SWEEP_WIDTH = { first: 10, most: 90 };
const WORK_PER_RUN = 150;

export interface Start {
  blank: () => Task<Layout>;
  begin: (layout: Layout) => Task;
}

interface ZoneRules {
  /** The widest of each distance among the zone's groups. */
  profile: SpacingProfile;
  /** As wide as the margin of the most numerous products: any A+B−C margin, or else the units' median for 2A−B. */
  latticeKhz: number;
}

function rulesOf(grids: readonly GroupGrid[]): ZoneRules {
  const profile = mapDistances((name) => Math.max(...grids.map(({ terms }) => terms[name])));
  const guarded = grids.filter(({ terms }) => terms.im3TwoKhz > 0).sort((a, b) => b.terms.im3TwoKhz - a.terms.im3TwoKhz);
  let unitsToPass = guarded.reduce((sum, { target }) => sum + target, 0) / 2;
  const marginKhz = profile.im3ThreeKhz || guarded.find(({ target }) => (unitsToPass -= target) <= 0)?.terms.im3TwoKhz;
  return { profile, latticeKhz: Math.ceil((marginKhz ?? 1) / COMMON_STEP_KHZ) * COMMON_STEP_KHZ };
}

function rulesByZone(grids: readonly GroupGrid[]): Map<number, ZoneRules> {
  const wanted = grids.filter(({ target }) => target > 0);
  const zones = [...new Set(wanted.map(({ terms }) => terms.zone))];
  return new Map(zones.map((zone) => [zone, rulesOf(wanted.filter(({ terms }) => terms.zone === zone))]));
}

/** An empty layout on the given lattice, or on each zone's own. */
function* latticeLayout(grids: readonly GroupGrid[], ground: Ground, stepKhz?: number): Task<Layout> {
  const zones = rulesByZone(grids);
  const inOrder = leastContestedFirst(grids);
  const coarse: GroupGrid[] = [];
  for (const grid of grids) {
    coarse.push(
      inOrder(onLattice(grid, stepKhz ?? zones.get(grid.terms.zone)?.latticeKhz ?? COMMON_STEP_KHZ)),
    );
    ground.effort.work += WORK_PER_RUN * grid.runs.length;
    yield;
  }
  return yield* createLayout(coarse, ground);
}

/** Runs a task the first time that its result is wanted. */
function once<Result>(task: () => Task<Result>): () => Task<Result> {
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

/** Empty layouts, each made when first wanted, for starts to work on copies of. */
export interface Blanks {
  grids: readonly GroupGrid[];
  ground: Ground;
  /** On each zone's lattice. */
  coarse: Start['blank'];
  /** On the common step. */
  fine: Start['blank'];
}

export function blanksOf(grids: readonly GroupGrid[], ground: Ground): Blanks {
  const coarse = once(() => latticeLayout(grids, ground));
  return { grids, ground, coarse, fine: once(() => latticeLayout(grids, ground, COMMON_STEP_KHZ)) };
}

function constructions(grids: readonly GroupGrid[], random: Random): Start['begin'][] {
  const zones = [...rulesByZone(grids)].filter(([, { profile }]) => profile.im3TwoKhz || profile.im3ThreeKhz);
  if (zones.length === 0) return [];
  const poolsIn = ({ pools }: Layout, zone: number): Pool[] => pools.filter(({ lane, target }) => lane.terms.zone === zone && target > 0);
  let turn = 0;
  const fromPatterns = function* (layout: Layout): Task {
    for (const [zone, { profile, latticeKhz }] of zones) {
      const patterns = profile.im3ThreeKhz > 0 ? rulerPatterns : clusterPatterns;
      turn = yield* startFromPattern(layout, poolsIn(layout, zone), patterns, latticeKhz, profile, turn, random);
    }
  };
  const { latticeKhz } = zones[0][1];
  let width = SWEEP_WIDTH.first;
  const fromSweep = function* (layout: Layout): Task {
    yield* startFromSweep(layout, zones.map(([zone]) => poolsIn(layout, zone)), latticeKhz, width, random);
    width = Math.min(3 * width, SWEEP_WIDTH.most);
  };
  const canSweep = zones.every(([, rules]) => rules.profile.im3ThreeKhz === 0 && rules.latticeKhz === latticeKhz);
  if (!canSweep) return [fromPatterns];
  // One zone's pattern breaks up the next one's.
  return zones.length > 1 ? [fromSweep, fromPatterns] : [fromPatterns, fromSweep];
}

export function listStarts({ grids, ground, coarse, fine }: Blanks, random: Random): Record<'onLattice' | 'offLattice', Start[]> {
  const greedy = function* (layout: Layout): Task {
    // Starting a little way in makes each pass differ from the last.
    const { open } = layout.pools[random(grids.length)];
    for (let left = random(RANDOM_PICKS); left > 0; left--) {
      open.unshift(...open.splice(random(Math.min(open.length, 100) + 1), 1));
    }
    yield* fill(layout, randomUrgency(grids.length, random));
  };
  const hasOddSteps = grids.some(({ lowKhz, cellKhz }) => lowKhz % COMMON_STEP_KHZ || cellKhz % COMMON_STEP_KHZ);
  const ownGrids = hasOddSteps ? [once(() => createLayout(grids, ground))] : [];
  return {
    onLattice: [greedy, ...constructions(grids, random)].map((begin) => ({ blank: coarse, begin })),
    offLattice: [fine, ...ownGrids].map((blank) => ({ blank, begin: greedy })),
  };
}
