// One transmitter's cheapest frequencies over a run of stops, by dynamic programming.
import { US_BAND_PLAN } from '../../regions/bandPlans';
import type { Quality } from '../airwaves';
import type { Placement } from '../scene';
import type { Desk } from './desk';

/** Outweighs any gain in reach. */
const RETUNE_COST = 1_000_000;
/** More than all the grades of one rank. */
const RANK_COST = 12;
/** The gap between the roles is worth one step down in reach. */
const CROWDED_COST = 2 * RANK_COST;
/** No plan goes this high. */
const TOP_KHZ = 700_000;

/** One transmitter at one stop. Its arrival counts as stop −1. */
export interface Visit {
  stop: number;
  unit: Placement;
  frequencyKhz: number;
  /** Null where it may not move. */
  desk: Desk | null;
}

/** A transmitter's visits that are to change, and those with the visit before and after. */
export interface Leg {
  lifted: Visit[];
  visits: Visit[];
}

export function legOf(track: Visit[], from: number, to: number): Leg {
  const lifted = track.filter(({ stop, desk }) => desk && stop >= from && stop <= to);
  const [first, last] = [lifted[0], lifted[lifted.length - 1]].map((visit) => track.indexOf(visit));
  return { lifted, visits: lifted.length > 0 ? track.slice(Math.max(0, first - 1), last + 2) : [] };
}

const qualityCost = ({ rank, grade }: Quality): number => rank * RANK_COST + grade;

export function costOf(legs: readonly Leg[]): number {
  let cost = 0;
  for (const { visits } of legs) {
    for (const [index, { unit, frequencyKhz, desk }] of visits.entries()) {
      if (index > 0 && visits[index - 1].frequencyKhz !== frequencyKhz) cost += RETUNE_COST;
      if (desk) cost += qualityCost(desk.brief.scene.airwaves.spotAt(frequencyKhz));
      if (desk?.isCrowded(unit, frequencyKhz)) cost += CROWDED_COST;
    }
  }
  return cost;
}

/** The cheapest way to reach a visit, and the visit at which its last frequency was tuned. */
interface Way {
  total: number;
  frequencyKhz: number;
  start: number;
}

/** Gives a function that puts a lifted leg on its cheapest frequencies, or returns false if some stop has none open. */
export function createRouter(): (leg: Leg) => boolean {
  const { carrierGridKhz } = US_BAND_PLAN;
  // By frequency. An entry holds only if it was written at the visit before, so the tables are never cleared.
  const [totals, starts, writtenAt] = [0, 1, 2].map(() => new Float64Array(TOP_KHZ / carrierGridKhz));
  let clock = 0;

  function cheapestTo(visit: Visit, index: number, isLifted: boolean, retuned: number): Way {
    let best: Way = { total: Infinity, frequencyKhz: 0, start: 0 };
    clock++;
    function consider(frequencyKhz: number, cost: number): void {
      const cell = frequencyKhz / carrierGridKhz;
      const stays = index > 0 && writtenAt[cell] === clock - 1 && totals[cell] <= retuned;
      const total = (stays ? totals[cell] : retuned) + cost;
      const start = stays ? starts[cell] : index;
      totals[cell] = total;
      starts[cell] = start;
      writtenAt[cell] = clock;
      if (total < best.total || (total === best.total && frequencyKhz < best.frequencyKhz))
        best = { total, frequencyKhz, start };
    }
    if (isLifted && visit.desk) {
      const costs = visit.desk.brief.kindOf[visit.unit.holder.id].room.map(qualityCost);
      visit.desk.forEachOpen(visit.unit, (frequencyKhz, tier, isCrowded) =>
        consider(frequencyKhz, costs[tier] + (isCrowded ? CROWDED_COST : 0)),
      );
    } else consider(visit.frequencyKhz, 0);
    return best;
  }

  return ({ visits, lifted }) => {
    const ways: Way[] = [];
    for (const [index, visit] of visits.entries()) {
      ways.push(
        cheapestTo(visit, index, lifted.includes(visit), index > 0 ? ways[index - 1].total + RETUNE_COST : 0),
      );
      if (ways[index].total === Infinity) return false;
    }
    for (let end = visits.length; end > 0; end = ways[end - 1].start) {
      for (const visit of visits.slice(ways[end - 1].start, end))
        visit.frequencyKhz = ways[end - 1].frequencyKhz;
    }
    for (const { desk, unit, frequencyKhz } of lifted) desk?.put(unit, frequencyKhz);
    return true;
  };
}
