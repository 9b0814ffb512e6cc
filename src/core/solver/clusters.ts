// Without the A+B−C rule, copies of one cluster of carriers put their 2A−B products on the same few
// frequencies, and so leave far more room than as many scattered carriers do.
import type { PatternRules, PatternSource } from './patterns';
import type { Random } from './random';

const MAX_FIRST_CLUSTER = 14;
/** Keeps one pattern to a few milliseconds. It still spans the whole TV band. */
const MAX_LENGTH = 6000;

/** A few positions that keep the rules. The tightest cluster of each size comes first, then random ones. */
function firstCluster({ spacing, margin }: PatternRules, turn: number, random: Random): number[] {
  const cluster = [0];
  const spread = turn < MAX_FIRST_CLUSTER ? 1 : 2 + random(spacing);
  for (let left = turn % MAX_FIRST_CLUSTER; left > 0; left--) {
    let next = cluster[cluster.length - 1] + spacing + random(spread);
    while (cluster.some((a) => cluster.some((b) => b < a && Math.abs(2 * a - b - next) < margin))) next++;
    cluster.push(next);
  }
  return cluster;
}

/** Given the values of a formula over a cluster, its values once a copy is added, `shifts` later. */
function spreadOut(values: Uint8Array, shifts: readonly number[]): Uint8Array {
  const result = new Uint8Array(values.length + shifts[shifts.length - 1]);
  for (let value = values.indexOf(1); value >= 0; value = values.indexOf(1, value + 1)) {
    result[value] = 1;
    for (let i = 0; i < shifts.length; i++) {
      result[value + shifts[i]] = 1;
      result[Math.abs(value - shifts[i])] = 1;
    }
  }
  return result;
}

function hasNear(values: Uint8Array, centre: number, reach: number): boolean {
  for (let value = centre - reach + 1; value < centre + reach; value++) if (values[value] === 1) return true;
  return false;
}

/** Doubles a cluster again and again, each time by the least shift that breaks no rule. */
export function clusterPatterns(rules: PatternRules, random: Random): PatternSource {
  const { spacing, margin } = rules;
  const length = Math.min(rules.length, MAX_LENGTH);
  return (effort, turn) => {
    let pattern = firstCluster(rules, turn, random);
    let width = pattern[pattern.length - 1];
    // The values that |A − B| and |2A − B − V| take, the trivial ones included.
    let gaps: Uint8Array = new Uint8Array(width + 1);
    let misses: Uint8Array = new Uint8Array(2 * width + 1);
    for (const a of pattern) {
      for (const b of pattern) {
        gaps[Math.abs(a - b)] = 1;
        for (const victim of pattern) misses[Math.abs(2 * a - b - victim)] = 1;
      }
    }
    effort.work += 500 + 8 * pattern.length ** 3;
    for (;;) {
      let shift = spacing;
      while (
        hasNear(misses, shift, margin) ||
        hasNear(misses, 2 * shift, margin) ||
        hasNear(gaps, shift, spacing)
      )
        shift++;
      pattern = pattern.concat(pattern.map((position) => position + shift));
      effort.work += 4 * shift + 2 * pattern.length;
      if (width + shift >= length) return pattern.filter((position) => position <= length);
      gaps = spreadOut(gaps, [shift]);
      misses = spreadOut(misses, [shift, 2 * shift]);
      effort.work += 12 * width;
      width += shift;
    }
  };
}
