// Checks a list of carriers from the rules alone. It shares nothing with the solver's counts.
import { InputError } from '../base/errors';
import { formatFrequency, listOf } from '../base/format';
import type { Carrier } from './problem';

const MAX_CHECKED_CARRIERS = 1000;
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

interface Listed extends Carrier {
  index: number;
}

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

/** One conflict for a pair: its victim needs the wider spacing, or else is the lower of the two. */
function* spacingConflicts(sorted: readonly Listed[]): Generator<Conflict> {
  for (let i = 0; i < sorted.length; i++) {
    for (let j = i + 1; j < sorted.length; j++) {
      const lowerIsVictim = sorted[i].profile.spacingKhz >= sorted[j].profile.spacingKhz;
      const victim = sorted[lowerIsVictim ? i : j];
      const other = sorted[lowerIsVictim ? j : i];
      if (sorted[j].frequencyKhz - sorted[i].frequencyKhz >= victim.profile.spacingKhz) continue;
      yield conflict('spacing', victim, [other], other.frequencyKhz);
    }
  }
}

/** Products `order`·A − (`order` − 1)·B. The B that hits a victim rises with A, so one sweep finds all. */
function* twoToneConflicts(
  sorted: readonly Listed[],
  kind: Exclude<ConflictKind, 'spacing' | 'im3Three'>,
  order: number,
): Generator<Conflict> {
  const khz = sorted.map((carrier) => carrier.frequencyKhz);
  for (let v = 0; v < khz.length; v++) {
    const marginKhz = sorted[v].profile[`${kind}Khz`];
    for (let a = 0, first = 0; marginKhz > 0 && a < khz.length; a++) {
      const wantedKhz = order * khz[a] - khz[v];
      while (first < khz.length && (order - 1) * khz[first] <= wantedKhz - marginKhz) first++;
      for (let b = first; b < khz.length && (order - 1) * khz[b] < wantedKhz + marginKhz; b++) {
        if (a === v || b === v || a === b) continue;
        yield conflict(kind, sorted[v], [sorted[a], sorted[b]], order * khz[a] - (order - 1) * khz[b]);
      }
    }
  }
}

/** For each victim and C, the pairs whose sum is near V + C, found from both ends of the list. */
function* threeToneConflicts(sorted: readonly Listed[]): Generator<Conflict> {
  const khz = sorted.map((carrier) => carrier.frequencyKhz);
  for (let v = 0; v < khz.length; v++) {
    const marginKhz = sorted[v].profile.im3ThreeKhz;
    for (let c = 0; marginKhz > 0 && c < khz.length; c++) {
      const sumKhz = khz[v] + khz[c];
      for (let a = 0, last = khz.length - 1; c !== v && a < last; a++) {
        const wantedKhz = sumKhz - khz[a];
        while (last > a && khz[last] >= wantedKhz + marginKhz) last--;
        for (let b = last; b > a && khz[b] > wantedKhz - marginKhz; b--) {
          if (a === v || a === c || b === v || b === c) continue;
          yield conflict('im3Three', sorted[v], [sorted[a], sorted[b], sorted[c]], khz[a] + khz[b] - khz[c]);
        }
      }
    }
  }
}

export function findConflicts(carriers: readonly Carrier[], limit = MAX_CONFLICTS): CheckResult {
  if (carriers.length > MAX_CHECKED_CARRIERS) {
    throw new InputError(
      `The list has ${carriers.length} frequencies, and the limit is ${MAX_CHECKED_CARRIERS}.`,
    );
  }
  const sorted = carriers
    .map(({ frequencyKhz, profile }, index) => ({ frequencyKhz, profile, index }))
    .sort((a, b) => a.frequencyKhz - b.frequencyKhz || a.index - b.index);
  const conflicts: Conflict[] = [];
  for (const finder of [
    spacingConflicts(sorted),
    twoToneConflicts(sorted, 'im3Two', 2),
    threeToneConflicts(sorted),
    twoToneConflicts(sorted, 'im5Two', 3),
    twoToneConflicts(sorted, 'im7Two', 4),
    twoToneConflicts(sorted, 'im9Two', 5),
  ]) {
    for (const found of finder) {
      if (conflicts.length >= limit) return { conflicts, truncated: true };
      conflicts.push(found);
    }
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
