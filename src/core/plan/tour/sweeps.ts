// Carries plans from stop to stop, both ways and from the hard stops outward, so that each stop collects several that
// meet its brief. The cheapest path through them is the tour. Here a kind's frequencies belong to no unit yet.
import { groupsOf, sortedBy } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import type { Random } from '../../solver/random';
import { isSpare, keyOf, type Brief, type Plan } from './brief';
import { follow, type Manner } from './follow';
import { hardestFirst } from './lookAhead';

/** Short tours can afford several sweeps. */
const STOPS_SWEPT = 24;
const MOST_SWEEPS = 4;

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

function* cheapestPath(briefs: readonly Brief[], pools: Plan[][], arrivals: Plan): Steps<Plan[]> {
  let paths = [{ plans: [] as Plan[], tuned: arrivals, retunes: 0 }];
  for (const [index, pool] of pools.entries()) {
    const before = paths;
    paths = pool.map((plan) => {
      const there = [...briefs[index].held, ...plan];
      const totals = before.map(({ tuned, retunes }) => retunes + retunesBetween(tuned, there));
      const retunes = Math.min(...totals);
      const { plans, tuned } = before[totals.indexOf(retunes)];
      return { plans: [...plans, plan], tuned: leaving(tuned, there), retunes };
    });
    yield 1;
  }
  return sortedBy(paths, ({ retunes }) => [retunes])[0].plans;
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

  function* outwardFrom(anchor: number, manner: Manner): Steps<void> {
    const [brief, ...around] = sortedBy(indexes, (index) => [Math.abs(index - anchor)]).map(
      (index) => briefs[index],
    );
    const plan = yield* asPart(follow(brief, [], around, manner), 0, 0);
    pools[anchor].push(plan);
    const [start, share] = [[...brief.held, ...plan], anchor / briefs.length];
    yield* asPart(carry(start, indexes.slice(0, anchor).reverse(), manner), 0, share);
    yield* asPart(carry(start, indexes.slice(anchor + 1), manner), share, 1);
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
    ...(isAnyTuned
      ? [carry(arrivals, indexes, mannerOf(0)), carry([], [...indexes].reverse(), mannerOf(0))]
      : []),
  ];
  for (const [index, each] of sweeps.entries())
    yield* asPart(each, index / sweeps.length, (index + 1) / sweeps.length);
  return yield* asPart(cheapestPath(briefs, pools, arrivals), 1, 1);
}
