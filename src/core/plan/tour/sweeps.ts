// Carries plans from stop to stop, both ways and from the hard stops outward, so that each stop collects several that
// meet its brief. The cheapest path through them is the tour. Here a kind's frequencies belong to no unit yet.
import { groupsOf, sortedBy } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import type { Random } from '../../solver/random';
import { solveFor } from '../placing/solveFor';
import { isSpare, keyOf, type Brief, type Plan } from './brief';
import { follow, type Manner } from './follow';
import { hardestFirst, lastingDemands } from './lookAhead';

/** Short tours can afford several sweeps. */
const STOPS_SWEPT = 24;
const MOST_SWEEPS = 4;
/** Following a plan takes luck, so the changes that cost most are tried again, for this many units times stops. */
const VISITS_RETRIED = 1500;
const MOST_RETRIES = 24;
const STOPS_RETRIED_EACH_WAY = 4;

interface Path {
  plans: Plan[];
  /** What the units are on after each stop, with their arrival first. */
  tuned: Plan[];
  /** At each stop. */
  retunes: number[];
  total: number;
}

/** What the units are on after a stop: those that sit it out stay as they came. */
function leaving(arriving: Plan, there: Plan): Plan {
  const sittingOut = groupsOf(arriving, keyOf).flatMap((alike) => {
    const key = keyOf(alike[0]);
    const ownKhz = there.flatMap((each) => (keyOf(each) === key ? each.frequencyKhz : []));
    const dropped = alike.filter(({ frequencyKhz }) => !ownKhz.includes(frequencyKhz));
    return dropped.slice(0, Math.max(0, alike.length - ownKhz.length));
  });
  return [...there, ...sittingOut];
}

function retunesBetween(arriving: Plan, there: Plan): number {
  const units = there.filter((each) => !isSpare(each));
  return units.filter(
    ({ group, frequencyKhz }) =>
      !arriving.some(
        (each) => each.frequencyKhz === frequencyKhz && each.group.id === group.id && !isSpare(each),
      ),
  ).length;
}

function* cheapestPath(briefs: readonly Brief[], pools: Plan[][], arrivals: Plan): Steps<Path> {
  let paths: Path[] = [{ plans: [], tuned: [arrivals], retunes: [], total: 0 }];
  for (const [index, pool] of pools.entries()) {
    const before = paths;
    paths = pool.map((plan) => {
      const there = [...briefs[index].held, ...plan];
      const totals = before.map(({ tuned, total }) => total + retunesBetween(tuned[index], there));
      const total = Math.min(...totals);
      const best = before[totals.indexOf(total)];
      return {
        plans: [...best.plans, plan],
        tuned: [...best.tuned, leaving(best.tuned[index], there)],
        retunes: [...best.retunes, total - best.total],
        total,
      };
    });
    yield 1;
  }
  return sortedBy(paths, ({ total }) => [total])[0];
}

/** A plan for each stop, with few changes of frequency between them. */
export function* sweep(briefs: readonly Brief[], arrivals: Plan, random: Random): Steps<Plan[]> {
  const pools = briefs.map(({ alone }): Plan[] => [alone]);
  const indexes = [...briefs.keys()];

  function* carry(start: Plan, order: number[], manner: Manner): Steps<void> {
    let tuned = start;
    for (const [done, index] of order.entries()) {
      const coming = order.slice(done + 1).map((later) => briefs[later]);
      const share = done / order.length;
      const plan = yield* asPart(follow(briefs[index], tuned, coming, manner), share, share);
      pools[index].push(plan);
      tuned = leaving(tuned, [...briefs[index].held, ...plan]);
    }
  }

  function* outwardFrom(anchor: number, manner: Manner, isPacked = false): Steps<void> {
    const [brief, ...around] = sortedBy(indexes, (index) => [Math.abs(index - anchor)]).map(
      (index) => briefs[index],
    );
    // Only the full solver packs tightly enough for several crowded stops at once.
    const packed = isPacked
      ? yield* asPart(solveFor(brief.scene, brief.held, lastingDemands(brief, around), 'usual'), 0, 0)
      : [];
    const plan = yield* asPart(follow(brief, packed, around, manner), 0, 0);
    pools[anchor].push(plan);
    const [start, share] = [[...brief.held, ...plan], anchor / briefs.length];
    yield* asPart(carry(start, indexes.slice(0, anchor).reverse(), manner), 0, share);
    yield* asPart(carry(start, indexes.slice(anchor + 1), manner), share, 1);
  }

  /** Carries the plans on both sides of a retune across it. */
  function* retry({ plans, tuned, retunes, total }: Path, manner: Manner): Steps<void> {
    const stop = retunes.flatMap((count, index) => Array<number>(count).fill(index))[random(total)];
    const behind = indexes.slice(Math.max(0, stop - STOPS_RETRIED_EACH_WAY), stop).reverse();
    yield* carry(tuned[stop], indexes.slice(stop, stop + STOPS_RETRIED_EACH_WAY), manner);
    yield* carry([...briefs[stop].held, ...plans[stop]], behind, manner);
  }

  // A coarser lattice leaves more room for later changes, and a finer one packs a hard stop tighter.
  const mannerOf = (turn: number): Manner => ({ random, coarseness: 1 + (turn % 2) });
  const anchors = hardestFirst(briefs).slice(
    0,
    Math.min(MOST_SWEEPS, Math.ceil(STOPS_SWEPT / briefs.length)),
  );
  const isAnyTuned = arrivals.length > 0 || briefs.some(({ held }) => held.length > 0);
  const sweeps = [
    ...anchors.map((anchor, turn) => outwardFrom(anchor, mannerOf(turn))),
    outwardFrom(anchors[0], mannerOf(0), true),
    ...(isAnyTuned
      ? [carry(arrivals, indexes, mannerOf(0)), carry([], [...indexes].reverse(), mannerOf(0))]
      : []),
  ];
  for (const [index, each] of sweeps.entries())
    yield* asPart(each, index / sweeps.length / 2, (index + 1) / sweeps.length / 2);
  const retries = Math.min(
    MOST_RETRIES,
    Math.floor(VISITS_RETRIED / briefs.flatMap(({ alone }) => alone).length),
  );
  for (let turn = 0; ; turn++) {
    const share = (1 + turn / (retries + 1)) / 2;
    const path = yield* asPart(cheapestPath(briefs, pools, arrivals), share, share);
    if (path.total === 0 || turn === retries) return path.plans;
    yield* asPart(retry(path, mannerOf(turn)), share, share);
  }
}
