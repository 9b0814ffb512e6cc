// In a Golomb ruler no two pairs of marks are the same distance apart, which is the A+B−C rule.
import { gcd } from './grid';
import type { PatternRules, PatternSource } from './patterns';
import type { Random } from './random';

/** A ruler somewhat longer than the spectrum has more stretches to choose from. */
const PRIME_SPREAD = 6;
/** Dropping one mark often mends several clashes. */
const MARKS_LOST_PER_CLASH = 0.3;
/** Longer rulers have more marks than any plan with this rule needs. */
const MAX_LENGTH = 20_000;

function isPrime(value: number): boolean {
  for (let divisor = 2; divisor * divisor <= value; divisor++) if (value % divisor === 0) return false;
  return true;
}

/**
 * Singer's construction: p + 1 marks whose distances all differ modulo p² + p + 1. They are the zeros of
 * any three-term recurrence modulo p that takes that long to come back to two zeros in a row.
 */
function modularRuler(prime: number, modulus: number, random: Random): number[] {
  for (;;) {
    const [first, second, third] = [1 + random(prime - 1), random(prime), random(prime)];
    const marks = [0];
    let position = 1;
    for (let a = 0, b = 1, c = third; a !== 0 || b !== 0; position++) {
      if (a === 0) marks.push(position);
      const next = (first * a + second * b + third * c) % prime;
      a = b;
      b = c;
      c = next;
    }
    if (position === modulus) return marks;
  }
}

/** Within `length` of each other: pairs that are too close, and triples too evenly spaced for 2A−B. */
function findClashes(marks: readonly number[], length: number, spacing: number, margin: number): number[][] {
  const clashes: number[][] = [];
  const count = marks.length;
  for (let i = 0; i < count; i++) {
    const low = marks[i];
    for (let j = i + 1; j < count && marks[j] - low < spacing; j++) clashes.push([i, j]);
    for (let j = i + 1, k = j + 1; k < count && marks[k] - low <= length;) {
      const miss = marks[k] + low - 2 * marks[j];
      if (miss < margin && miss > -margin && j < k) clashes.push([i, j, k]);
      if (miss < 0) k++;
      else j++;
    }
  }
  return clashes;
}

/** The first and last index of the stretch of `length` that has many marks and few clashes. */
function bestStretch(
  marks: readonly number[],
  length: number,
  clashes: readonly number[][],
): [number, number] {
  const changes = new Int16Array(marks.length + 1);
  for (const clash of clashes) {
    let first = clash[0];
    while (first > 0 && marks[clash[clash.length - 1]] - marks[first - 1] <= length) first--;
    changes[first]++;
    changes[clash[0] + 1]--;
  }
  let best: [number, number] = [0, 0];
  for (let first = 0, last = 0, inside = 0, bestWorth = -Infinity; first < marks.length / 2; first++) {
    while (last + 1 < marks.length && marks[last + 1] - marks[first] <= length) last++;
    inside += changes[first];
    const worth = last - first - inside * MARKS_LOST_PER_CLASH;
    if (worth > bestWorth) [best, bestWorth] = [[first, last], worth];
  }
  return best;
}

/** Few marks whose removal mends every clash. */
function clashingMarks(markCount: number, allClashes: number[][]): Set<number> {
  const dropped = new Set<number>();
  for (let clashes = allClashes; clashes.length > 0;) {
    const tally = new Int16Array(markCount);
    let worst = 0;
    for (let i = 0; i < clashes.length; i++) {
      const clash = clashes[i];
      for (let j = 0; j < clash.length; j++) if (++tally[clash[j]] > tally[worst]) worst = clash[j];
    }
    dropped.add(worst);
    clashes = clashes.filter((clash) => !clash.includes(worst));
  }
  return dropped;
}

/** Random multiples of one constructed ruler, each cut to its best stretch and rid of clashes. */
export function rulerPatterns(
  { length: fullLength, spacing, margin }: PatternRules,
  random: Random,
): PatternSource {
  const length = Math.min(fullLength, MAX_LENGTH);
  let prime = Math.max(3, Math.floor(Math.sqrt(length)) + random(PRIME_SPREAD));
  while (!isPrime(prime)) prime++;
  const modulus = prime * prime + prime + 1;
  const ruler = modularRuler(prime, modulus, random);
  return (effort) => {
    let factor = 1 + random(modulus);
    while (gcd(factor, modulus) > 1) factor++;
    const lap = Array.from(new Int32Array(ruler.map((mark) => (mark * factor) % modulus)).sort());
    // Two laps hold every rotation.
    const marks = lap.concat(lap.map((mark) => mark + modulus));
    const clashes = findClashes(marks, length, spacing, margin);
    const [from, to] = bestStretch(marks, length, clashes);
    const inside = clashes.filter((clash) => clash[0] >= from && clash[clash.length - 1] <= to);
    const dropped = clashingMarks(marks.length, inside);
    effort.work += 4 * prime * prime + 100 * prime;
    return marks.filter((_, i) => i >= from && i <= to && !dropped.has(i)).map((mark) => mark - marks[from]);
  };
}
