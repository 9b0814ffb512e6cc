// Checks a list of carriers from the rules alone. It shares nothing with the solver's board.
import { InputError } from '../base/errors';
import { formatFrequency, listOf } from '../base/format';
import type { Carrier, ZonePair } from './problem';

const MAX_CHECKED_CARRIERS = 4000;
const MAX_CONFLICTS = 20_000;

export type ConflictKind = 'spacing' | 'im3Two' | 'im3Three' | 'im5Two' | 'im7Two' | 'im9Two';

export interface Conflict {
  kind: ConflictKind;
  victimKhz: number;
  /** The neighbour, or A, B and C in the order of the product's formula. */
  sourcesKhz: number[];
  /** Where the product lands, or for `spacing` the neighbour itself. */
  productKhz: number;
  /** The distance that the victim needs from it. */
  marginKhz: number;
  /** Positions in the checked list, since two carriers may share a frequency. */
  victimIndex: number;
  sourceIndexes: number[];
}

export interface CheckResult {
  /** Spacing first, then 2A−B, A+B−C and the higher orders, each by the victim's frequency. */
  conflicts: Conflict[];
  /** There are more conflicts than those listed. */
  truncated: boolean;
}

export interface CheckOptions {
  /** The most conflicts to list. */
  limit?: number;
  apart?: readonly ZonePair[];
}

interface Listed extends Pick<Carrier, 'frequencyKhz' | 'profile'> {
  index: number;
  zone: string;
  /** Null if it is always on. */
  slots: string[] | null;
}

/** Whether the conflicts of the carrier at this position in the list are still of interest. */
export type IsWanted = (index: number) => boolean;

/** The carriers whose products can hit each other, by frequency. */
interface Zone {
  carriers: Listed[];
  khz: number[];
  pairs?: Float64Array;
  /** Those with a carrier that was wanted when they were listed. */
  wantedPairs?: Float64Array;
}

const ORDERS = { im3Two: 2, im5Two: 3, im7Two: 4, im9Two: 5 };
const FORMULAS = { im3Two: '2A−B', im3Three: 'A+B−C', im5Two: '3A−2B', im7Two: '4A−3B', im9Two: '5A−4B' };

function conflict(kind: ConflictKind, victim: Listed, sources: Listed[], productKhz: number): Conflict {
  return {
    kind,
    victimKhz: victim.frequencyKhz,
    sourcesKhz: sources.map((source) => source.frequencyKhz),
    productKhz,
    marginKhz: victim.profile[`${kind}Khz`],
    victimIndex: victim.index,
    sourceIndexes: sources.map((source) => source.index),
  };
}

const isOn = ({ slots }: Listed, slot: string): boolean => !slots || slots.includes(slot);

/** Whether they are ever all on together. */
function overlap(a: Listed, b: Listed, c = b, d = c): boolean {
  const timed = a.slots ?? b.slots ?? c.slots ?? d.slots;
  return !timed || timed.some((slot) => isOn(b, slot) && isOn(c, slot) && isOn(d, slot));
}

/** Whether a carrier other than the victim is inside its filter. */
function hears(victim: Listed, source: Listed): boolean {
  const { filterKhz } = victim.profile;
  return (
    source !== victim && (!filterKhz || Math.abs(source.frequencyKhz - victim.frequencyKhz) <= filterKhz)
  );
}

/** One conflict for a pair: its victim needs the wider spacing, or else is the lower of the two. */
function* spacingConflicts(sorted: readonly Listed[], apart: readonly ZonePair[]): Generator<Conflict> {
  const widestKhz = Math.max(...sorted.map(({ profile }) => profile.spacingKhz));
  const pairKey = (zones: readonly string[]): string => JSON.stringify([...zones].sort());
  const farPairs = new Set(apart.map(pairKey));
  for (let i = 0; i < sorted.length; i++) {
    for (let j = i + 1; j < sorted.length; j++) {
      const gapKhz = sorted[j].frequencyKhz - sorted[i].frequencyKhz;
      if (gapKhz >= widestKhz) break;
      const lowerIsVictim = sorted[i].profile.spacingKhz >= sorted[j].profile.spacingKhz;
      const victim = sorted[lowerIsVictim ? i : j];
      const other = sorted[lowerIsVictim ? j : i];
      if (gapKhz >= victim.profile.spacingKhz || !overlap(victim, other)) continue;
      if (victim.zone !== other.zone && farPairs.has(pairKey([victim.zone, other.zone]))) continue;
      yield conflict('spacing', victim, [other], other.frequencyKhz);
    }
  }
}

/** Products `order`·A − (`order` − 1)·B. The B that hits a victim rises with A, so one sweep finds all. */
function* twoToneConflicts(
  victim: Listed,
  { carriers, khz }: Zone,
  kind: keyof typeof ORDERS,
): Generator<Conflict> {
  const order = ORDERS[kind];
  const marginKhz = victim.profile[`${kind}Khz`];
  for (let a = 0, first = 0; a < khz.length; a++) {
    const wantedKhz = order * khz[a] - victim.frequencyKhz;
    while (first < khz.length && (order - 1) * khz[first] <= wantedKhz - marginKhz) first++;
    for (let b = first; b < khz.length && (order - 1) * khz[b] < wantedKhz + marginKhz; b++) {
      if (b === first && !(hears(victim, carriers[a]) && overlap(victim, carriers[a]))) break;
      if (a === b || !hears(victim, carriers[b]) || !overlap(victim, carriers[a], carriers[b])) continue;
      yield conflict(kind, victim, [carriers[a], carriers[b]], order * khz[a] - (order - 1) * khz[b]);
    }
  }
}

/** Each pair that is on together as one number, which sorts by their sum and ends in their two positions. */
function listPairs({ carriers, khz }: Zone, isWanted: IsWanted = () => true): Float64Array {
  const pairs: number[] = [];
  for (let a = 0; a < khz.length; a++) {
    for (let b = a + 1; b < khz.length; b++) {
      if ((isWanted(carriers[a].index) || isWanted(carriers[b].index)) && overlap(carriers[a], carriers[b]))
        pairs.push(((khz[a] + khz[b]) * khz.length + a) * khz.length + b);
    }
  }
  return new Float64Array(pairs).sort();
}

function firstAtLeast(sorted: Float64Array, least: number): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < least) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** For each C, the pairs whose sum is near V + C. */
function* threeToneConflicts(victim: Listed, zone: Zone, isWanted: IsWanted): Generator<Conflict> {
  const { carriers } = zone;
  const count = carriers.length;
  const marginKhz = victim.profile.im3ThreeKhz;
  for (const c of carriers) {
    if (!hears(victim, c) || !overlap(victim, c)) continue;
    const pairs =
      isWanted(victim.index) || isWanted(c.index)
        ? (zone.pairs ??= listPairs(zone))
        : (zone.wantedPairs ??= listPairs(zone, isWanted));
    const sumKhz = victim.frequencyKhz + c.frequencyKhz;
    const end = (sumKhz + marginKhz) * count * count;
    for (let i = firstAtLeast(pairs, (sumKhz - marginKhz + 1) * count * count); pairs[i] < end; i++) {
      const a = carriers[Math.floor(pairs[i] / count) % count];
      const b = carriers[pairs[i] % count];
      if (a === c || b === c || !hears(victim, a) || !hears(victim, b) || !overlap(victim, a, b, c)) continue;
      yield conflict('im3Three', victim, [a, b, c], a.frequencyKhz + b.frequencyKhz - c.frequencyKhz);
    }
  }
}

/** Finds conflicts as they are asked for. It may pass over those in which no wanted carrier takes part. */
export function* conflictsAmong(
  carriers: readonly Carrier[],
  apart: readonly ZonePair[],
  isWanted: IsWanted = () => true,
): Generator<Conflict> {
  const sorted = listed(carriers);
  yield* spacingConflicts(sorted, apart);
  const zones = new Map<string, Zone>();
  for (const carrier of sorted) {
    const zone = zones.get(carrier.zone) ?? { carriers: [], khz: [] };
    zone.carriers.push(carrier);
    zone.khz.push(carrier.frequencyKhz);
    zones.set(carrier.zone, zone);
  }
  for (const kind of Object.keys(FORMULAS) as (keyof typeof FORMULAS)[]) {
    for (const victim of sorted.filter(({ profile }) => profile[`${kind}Khz`] > 0)) {
      const zone = zones.get(victim.zone) as Zone;
      if (!zone.carriers.some(({ index }) => isWanted(index))) continue;
      yield* kind === 'im3Three'
        ? threeToneConflicts(victim, zone, isWanted)
        : twoToneConflicts(victim, zone, kind);
    }
  }
}

function listed(carriers: readonly Carrier[]): Listed[] {
  if (carriers.length > MAX_CHECKED_CARRIERS) {
    throw new InputError(
      `The list has ${carriers.length} frequencies, and the limit is ${MAX_CHECKED_CARRIERS}.`,
    );
  }
  return carriers
    .map(({ frequencyKhz, profile, zone = '', slots }, index) => ({
      frequencyKhz,
      profile,
      index,
      zone,
      slots: slots?.length ? [...slots] : null,
    }))
    .sort((a, b) => a.frequencyKhz - b.frequencyKhz || a.index - b.index);
}

/** Frequencies are whole kHz. */
export function findConflicts(
  carriers: readonly Carrier[],
  { limit = MAX_CONFLICTS, apart = [] }: CheckOptions = {},
): CheckResult {
  const conflicts: Conflict[] = [];
  for (const found of conflictsAmong(carriers, apart)) {
    if (conflicts.length >= limit) return { conflicts, truncated: true };
    conflicts.push(found);
  }
  return { conflicts, truncated: false };
}

/** One sentence. `names` runs in the order of the checked list, and may have gaps. */
export function explainConflict(found: Conflict, names: readonly (string | undefined)[]): string {
  const label = (index: number, frequencyKhz: number): string =>
    names[index] ? `${names[index]} (${formatFrequency(frequencyKhz)})` : formatFrequency(frequencyKhz);
  const victim = label(found.victimIndex, found.victimKhz);
  const sources = listOf(found.sourceIndexes.map((index, i) => label(index, found.sourcesKhz[i])));
  const gapKhz = Math.abs(found.productKhz - found.victimKhz);
  if (found.kind === 'spacing') {
    const gap = gapKhz === 0 ? 'on the same frequency' : `${gapKhz} kHz apart`;
    return `${victim} and ${sources} are ${gap}, and need ${found.marginKhz} kHz between them.`;
  }
  const landing = gapKhz === 0 ? 'right on' : `${gapKhz} kHz from`;
  const product = `${formatFrequency(found.productKhz)} (${FORMULAS[found.kind]})`;
  return `${sources} mix to make ${product}, ${landing} ${victim}, which needs ${found.marginKhz} kHz clear.`;
}
