// Which carriers can disturb which. Zones and sets of slots become numbers, for the board's inner loops.
import type { Carrier, ZonePair } from './problem';
import type { Distance } from './spacingProfile';

/** The set with no slot in it. */
export const NEVER = 0;
export const ALWAYS = 1;
/** Wider than any two frequencies are apart. */
export const NO_FILTER_KHZ = 100_000_000;

/** All that decides a carrier's rules, but for its frequency. */
export interface Terms extends Record<Distance, number> {
  filterKhz: number;
  zone: number;
  slots: number;
  /** The same for carriers with the same zone and slots. */
  presence: number;
}

export interface Site {
  termsOf: (carrier: Omit<Carrier, 'frequencyKhz'>) => Terms;
  /** The slots that two sets have in common, as another set. */
  sharedSlots: (first: number, second: number) => number;
  /** Whether two carriers must keep their spacing: they are on together, in zones that are not apart. */
  meet: (first: Terms, second: Terms) => boolean;
  /** Whether they can make products: they are on together, in one zone. */
  mix: (first: Terms, second: Terms) => boolean;
  hasSlots: () => boolean;
}

function numberIn(numbers: Map<string, number>, key: string): number {
  if (!numbers.has(key)) numbers.set(key, numbers.size);
  return numbers.get(key) as number;
}

export function createSite(apart: readonly ZonePair[] = []): Site {
  const zones = new Map<string, number>();
  const farZones: (Set<number> | undefined)[] = [];
  for (const pair of apart) {
    const [first, second] = pair.map((name) => numberIn(zones, name));
    (farZones[first] ??= new Set()).add(second);
    (farZones[second] ??= new Set()).add(first);
  }

  const setNumbers = new Map([
    ['[]', NEVER],
    ['always', ALWAYS],
  ]);
  const sets: { names: Set<string>; shared: (number | undefined)[] }[] = [];
  function setOf(slots: readonly string[]): number {
    const names = new Set(slots);
    const number = numberIn(setNumbers, JSON.stringify([...names].sort()));
    sets[number] ??= { names, shared: [] };
    return number;
  }

  function sharedSlots(first: number, second: number): number {
    if (first === second || second === ALWAYS) return first;
    if (first === ALWAYS) return second;
    return (sets[first].shared[second] ??= intersect(first, second));
  }
  const intersect = (first: number, second: number): number =>
    setOf([...sets[first].names].filter((name) => sets[second].names.has(name)));

  const presences = new Map<string, number>();
  function termsOf({ profile, zone = '', slots = [] }: Omit<Carrier, 'frequencyKhz'>): Terms {
    const { spacingKhz, im3TwoKhz, im3ThreeKhz, im5TwoKhz, im7TwoKhz, im9TwoKhz } = profile;
    const [zoneNumber, set] = [numberIn(zones, zone), slots.length > 0 ? setOf(slots) : ALWAYS];
    return {
      spacingKhz,
      im3TwoKhz,
      im3ThreeKhz,
      im5TwoKhz,
      im7TwoKhz,
      im9TwoKhz,
      filterKhz: profile.filterKhz ?? NO_FILTER_KHZ,
      zone: zoneNumber,
      slots: set,
      presence: numberIn(presences, `${zoneNumber} ${set}`),
    };
  }

  return {
    termsOf,
    sharedSlots,
    meet: (first, second) =>
      sharedSlots(first.slots, second.slots) !== NEVER &&
      (first.zone === second.zone || !farZones[first.zone]?.has(second.zone)),
    mix: (first, second) => first.zone === second.zone && sharedSlots(first.slots, second.slots) !== NEVER,
    hasSlots: () => sets.length > 0,
  };
}
