// Conflicts between a plan's frequencies and other carriers, and the fewest moves that end them.
import { explainConflict, findConflicts, type Conflict } from '../solver/conflicts';
import { NO_PRODUCTS } from '../solver/spacingProfile';
import type { Carrier } from '../solver/problem';
import { DEFAULT_PROFILES } from '../solver/defaultProfiles';
import { profileOf } from '../gear/profiles';
import type { OtherFrequency, Plan } from './plan';

/** Other people's gear is unknown, so it is taken to be an analogue mic. */
export const OTHERS_PROFILE = DEFAULT_PROFILES.analogueMic;

interface NamedCarrier extends Carrier {
  name?: string;
}

export interface Clash {
  /** The frequencies of ours that take part. */
  oursKhz: number[];
  explain(): string;
}

export function asOtherCarrier({ name, frequencyKhz }: Omit<OtherFrequency, 'distant'>): NamedCarrier {
  return { name, frequencyKhz, profile: OTHERS_PROFILE };
}

export function nearbyCarriers({ others }: Plan): NamedCarrier[] {
  return others.filter(({ distant }) => !distant).map(asOtherCarrier);
}

function carriersOf(
  { gear }: Plan,
  holders: (Plan['spares' | 'units'][number] & { name?: string })[],
): NamedCarrier[] {
  const profiles = new Map(gear.map((item) => [item.id, profileOf(item).profile]));
  return holders.flatMap(({ gearId, name, tuning }) => {
    const profile = profiles.get(gearId);
    return tuning && profile ? { name, frequencyKhz: tuning.frequencyKhz, profile } : [];
  });
}

export const unitCarriers = (plan: Plan): NamedCarrier[] => carriersOf(plan, plan.units);
export const spareCarriers = (plan: Plan): NamedCarrier[] => carriersOf(plan, plan.spares);

function clashesIn(
  ours: NamedCarrier[],
  theirs: NamedCarrier[],
  counts: (found: Conflict) => boolean,
): Clash[] {
  const carriers = [...ours, ...theirs];
  const names = carriers.map(({ name }) => name);
  return findConflicts(carriers, { limit: Infinity }).conflicts.flatMap((found) => {
    const own = [found.victimIndex, ...found.sourceIndexes].filter((index) => index < ours.length);
    if (own.length === 0 || !counts(found)) return [];
    return {
      oursKhz: own.map((index) => ours[index].frequencyKhz),
      explain: () => explainConflict(found, names),
    };
  });
}

function spacingOnly(carrier: NamedCarrier): NamedCarrier {
  return { ...carrier, profile: { ...carrier.profile, ...NO_PRODUCTS } };
}

/** Every conflict in which one of `ours` takes part, among themselves or with the plan's other people. */
export function clashesOf(plan: Plan, ours = unitCarriers(plan)): Clash[] {
  const distant = plan.others.filter((other) => other.distant).map(asOtherCarrier);
  const involvesTheirs = (found: Conflict): boolean =>
    Math.max(found.victimIndex, ...found.sourceIndexes) >= ours.length;
  return [
    ...(distant.length > 0 ? clashesIn(ours.map(spacingOnly), distant.map(spacingOnly), involvesTheirs) : []),
    ...clashesIn(ours, nearbyCarriers(plan), () => true),
  ];
}

/** Few of `movableKhz` whose moving ends every clash that can be ended: each time, the one in most of them. */
export function frequenciesToMove(clashes: readonly Clash[], movableKhz: readonly number[]): number[] {
  const moves: number[] = [];
  for (let left = clashes; ;) {
    const counts = new Map(movableKhz.map((khz) => [khz, 0]));
    let [worstKhz, most] = [0, 0];
    for (const khz of left.flatMap(({ oursKhz }) => oursKhz)) {
      const count = counts.get(khz);
      if (count === undefined) continue;
      counts.set(khz, count + 1);
      if (count >= most) [worstKhz, most] = [khz, count + 1];
    }
    if (most === 0) return moves;
    moves.push(worstKhz);
    left = left.filter(({ oursKhz }) => !oursKhz.includes(worstKhz));
  }
}
