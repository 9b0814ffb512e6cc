// A receiver's filter lets a product count only if every source is near its victim.
//
// Several carriers can be victims of one rule, and the rule should count once. So each function here returns a
// victim's reach if its filter leaves all of it, and the caller marks the widest. Where the filter's edge cuts
// through the reach, which is rare, the function marks what is left itself and returns 0.
import { mark, type Lane, type Source } from './lane';

/** A rule among carriers on the board, which a new carrier near `centreKhz` would complete. */
export interface Rule {
  lane: Lane;
  centreKhz: number;
  /** The lowest and the highest of those carriers. */
  lowKhz: number;
  highKhz: number;
  change: number;
}

function reachWithin(
  { lane, centreKhz, change }: Rule,
  reachKhz: number,
  fromKhz: number,
  toKhz: number,
): number {
  if (centreKhz - reachKhz >= fromKhz && centreKhz + reachKhz <= toKhz) return reachKhz;
  if (centreKhz + reachKhz <= fromKhz || centreKhz - reachKhz >= toKhz) return 0;
  const firstKhz = Math.max(Math.floor(centreKhz - reachKhz) + 1, fromKhz);
  const lastKhz = Math.min(Math.ceil(centreKhz + reachKhz) - 1, toKhz);
  mark(lane, (firstKhz + lastKhz) / 2, (lastKhz - firstKhz + 1) / 2, change);
  return 0;
}

/** The product would hit the new carrier. */
export function reachAsVictim(rule: Rule, reachKhz: number): number {
  const { filterKhz } = rule.lane.terms;
  return reachWithin(rule, reachKhz, rule.highKhz - filterKhz, rule.lowKhz + filterKhz);
}

/** The new carrier would help to make a product that hits `victim`. */
export function reachAsSource(rule: Rule, reachKhz: number, victim: Source): number {
  const fromKhz = victim.frequencyKhz - victim.terms.filterKhz;
  const toKhz = victim.frequencyKhz + victim.terms.filterKhz;
  return rule.lowKhz >= fromKhz && rule.highKhz <= toKhz ? reachWithin(rule, reachKhz, fromKhz, toKhz) : 0;
}
