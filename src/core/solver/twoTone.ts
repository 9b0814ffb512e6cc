// Counts in or out, by `sign`, the products of two carriers that `source` is part of. Each returns its work.
import { reachAsSource, reachAsVictim, type Rule } from './filters';
import { mark, type Lane, type Source } from './lane';
import type { Terms } from './terms';

const HIGH_ORDERS = ['im5TwoKhz', 'im7TwoKhz', 'im9TwoKhz'] as const;

export const highOrderKhz = (terms: Terms): number => terms.im5TwoKhz + terms.im7TwoKhz + terms.im9TwoKhz;

function ruleOf(lane: Lane, centreKhz: number, a: number, b: number, change: number): Rule {
  return { lane, centreKhz, lowKhz: a < b ? a : b, highKhz: a < b ? b : a, change };
}

/** Three evenly spaced carriers, of which the new one is at an end. */
function markFilteredEnd(lane: Lane, middle: Source, end: Source, change: number): void {
  const centreKhz = 2 * middle.frequencyKhz - end.frequencyKhz;
  const rule = ruleOf(lane, centreKhz, middle.frequencyKhz, end.frequencyKhz, change);
  const laneKhz = reachAsVictim(rule, lane.terms.im3TwoKhz);
  mark(lane, centreKhz, Math.max(laneKhz, reachAsSource(rule, end.terms.im3TwoKhz, end)), change);
}

function markFilteredMiddle(lane: Lane, first: Source, second: Source, change: number): void {
  const centreKhz = (first.frequencyKhz + second.frequencyKhz) / 2;
  const rule = ruleOf(lane, centreKhz, first.frequencyKhz, second.frequencyKhz, change);
  const firstKhz = reachAsSource(rule, first.terms.im3TwoKhz / 2, first);
  mark(lane, centreKhz, Math.max(firstKhz, reachAsSource(rule, second.terms.im3TwoKhz / 2, second)), change);
}

/** In 2A−B against V, B and V can trade places, so the wider of their two margins holds. */
export function markThirdOrder(
  lane: Lane,
  source: Source,
  partners: readonly Source[],
  sign: number,
): number {
  const { stepKhz, blocks, freed } = lane;
  const { im3TwoKhz: laneKhz, filterKhz } = lane.terms;
  const { frequencyKhz: y, tag } = source;
  const ownKhz = source.terms.im3TwoKhz;
  const sharedKhz = Math.max(laneKhz, ownKhz);
  const leastFilterKhz = Math.min(filterKhz, source.terms.filterKhz);
  const size = blocks.length;
  const yCell = ((y - lane.lowKhz) / stepKhz) | 0;
  // Carriers on the lane's grid, with one filter and a margin of a step at most, block one cell with each product.
  const isOnGrid =
    lane.lowKhz + yCell * stepKhz === y &&
    laneKhz * ownKhz > 0 &&
    sharedKhz <= stepKhz &&
    source.terms.filterKhz === filterKhz;
  const offGridWork = 14 + (5 * sharedKhz) / stepKhz;
  let work = 6 * partners.length;
  for (let i = 0, count = partners.length; i < count; i++) {
    const other = partners[i];
    const { frequencyKhz: a, terms } = other;
    const otherKhz = terms.im3TwoKhz;
    const change = sign * (other.tag < tag ? other.tag : tag);
    const gapKhz = a > y ? a - y : y - a;
    const gap = ((a - y) / stepKhz) | 0;
    if (
      isOnGrid &&
      y + gap * stepKhz === a &&
      otherKhz > 0 &&
      otherKhz <= stepKhz &&
      terms.filterKhz === filterKhz
    ) {
      if (gapKhz > filterKhz) continue;
      let cell = yCell + (gap >> 1);
      if ((gap & 1) === 0 && cell >= 0 && cell < size && (blocks[cell] += change) === 0) freed.push(cell);
      if (2 * gapKhz > filterKhz) continue;
      cell = yCell - gap;
      if (cell >= 0 && cell < size && (blocks[cell] += change) === 0) freed.push(cell);
      cell = yCell + 2 * gap;
      if (cell >= 0 && cell < size && (blocks[cell] += change) === 0) freed.push(cell);
      continue;
    }
    const spanKhz = 2 * gapKhz + sharedKhz + otherKhz;
    if (spanKhz <= leastFilterKhz && spanKhz <= terms.filterKhz) {
      if (laneKhz || otherKhz) mark(lane, 2 * y - a, laneKhz > otherKhz ? laneKhz : otherKhz, change);
      if (sharedKhz) mark(lane, 2 * a - y, sharedKhz, change);
      if (ownKhz || otherKhz) mark(lane, (y + a) / 2, (ownKhz > otherKhz ? ownKhz : otherKhz) / 2, change);
      work += offGridWork;
    } else {
      markFilteredEnd(lane, source, other, change);
      markFilteredEnd(lane, other, source, change);
      markFilteredMiddle(lane, source, other, change);
      work += offGridWork + 40;
    }
  }
  return work;
}

/** A new carrier can be the victim of nA − (n−1)B, its A or its B. */
function markHighOrder(lane: Lane, first: Source, second: Source, index: number, change: number): void {
  const n = index + 3;
  const a = first.frequencyKhz;
  const b = second.frequencyKhz;
  const laneKhz = lane.terms[HIGH_ORDERS[index]];
  const secondKhz = second.terms[HIGH_ORDERS[index]];
  if (laneKhz) {
    const asVictim = ruleOf(lane, n * a - (n - 1) * b, a, b, change);
    mark(lane, asVictim.centreKhz, reachAsVictim(asVictim, laneKhz), change);
  }
  if (secondKhz) {
    // Fractions are inexact, so the reach stops just short of the margin: whole kHz can't fall in the gap.
    const reachKhz = secondKhz - 0.5;
    const asA = ruleOf(lane, ((n - 1) * a + b) / n, a, b, change);
    mark(lane, asA.centreKhz, reachAsSource(asA, reachKhz / n, second), change);
    const asB = ruleOf(lane, (n * a - b) / (n - 1), a, b, change);
    mark(lane, asB.centreKhz, reachAsSource(asB, reachKhz / (n - 1), second), change);
  }
}

export function markHighOrders(
  lane: Lane,
  source: Source,
  partners: readonly Source[],
  sign: number,
): number {
  const sharedKhz = 2 * highOrderKhz(lane.terms) + highOrderKhz(source.terms);
  let work = 2 * partners.length;
  for (const other of partners) {
    const marginsKhz = sharedKhz + highOrderKhz(other.terms);
    if (marginsKhz === 0) continue;
    const change = sign * Math.min(other.tag, source.tag);
    for (let index = 0; index < HIGH_ORDERS.length; index++) {
      markHighOrder(lane, source, other, index, change);
      markHighOrder(lane, other, source, index, change);
    }
    work += 120 + marginsKhz / lane.stepKhz;
  }
  return work;
}
