// Where gaps or other zones break a pattern up, a beam search does better. It climbs the spectrum a carrier at a
// time, in all zones at once, and keeps the beginnings that leave most room above them. It knows only the spacing
// and 2A−B; the board still checks every frequency.
import type { Effort } from './board';
import type { Layout, Task } from './layout';
import { offer } from './moves';
import { openPositions } from './patterns';
import type { Pool } from './pool';
import type { Random } from './random';

/** Each beginning is continued to so many of the next open positions. */
const BRANCHES = 3;
/** To estimate the room above a position: the share of positions that products leave open. */
const OPEN_SHARE = 0.5;
/** What a newly blocked position costs, in carriers, and how that fades with each carrier added after it. */
const BLOCK_COST = 0.1;
const FADE = 0.95;
/** Bounds the cost of a branch. It still spans the whole TV band. */
const MAX_POSITIONS = 6000;

/** All in lattice steps. */
interface Rules {
  length: number;
  spacing: number;
  /** Two carriers further apart than this make a product that the filter keeps out. */
  maxGap: number;
  /** By zone. */
  targets: number[];
}

/** A zone's carriers, from the highest down. */
interface Chain {
  position: number;
  count: number;
  below: Chain | undefined;
}

interface Beginning {
  /** A bit for each position in each zone, set while it is open. */
  open: Int32Array;
  chains: (Chain | undefined)[];
  next: number;
  blocked: number;
}

interface Branch {
  from: Beginning;
  bit: number;
  blocked: number;
  worth: number;
}

const isSet = (bits: Int32Array, bit: number): boolean => ((bits[bit >> 5] >> (bit & 31)) & 1) === 1;

/** Counts the open positions that a carrier at `bit` would block, and clears them in `cleared` if given. */
function block(
  { open, chains }: Beginning,
  bit: number,
  { length, maxGap }: Rules,
  cleared?: Int32Array,
): number {
  const zones = chains.length;
  const position = (bit / zones) | 0;
  const lowest = position - Math.min(maxGap, length - 1 - position);
  let count = 0;
  for (let chain = chains[bit % zones]; chain && chain.position >= lowest; chain = chain.below) {
    const product = bit + (position - chain.position) * zones;
    count += (open[product >> 5] >> (product & 31)) & 1;
    if (cleared) cleared[product >> 5] &= ~(1 << (product & 31));
  }
  return count;
}

function follow({ from, bit, blocked }: Branch, rules: Rules): Beginning {
  const open = from.open.slice();
  block(from, bit, rules, open);
  const chains = from.chains.slice();
  const position = (bit / chains.length) | 0;
  const below = chains[bit % chains.length];
  chains[bit % chains.length] = { position, count: (below?.count ?? 0) + 1, below };
  return { open, chains, next: position + rules.spacing, blocked };
}

/** By position, the carriers to expect from there on. */
function roomAbove(open: Int32Array, { length, spacing, targets }: Rules): Float64Array {
  const room = new Float64Array(length + spacing);
  for (let position = length - 1; position >= 0; position--) {
    const share = targets.some((_, zone) => isSet(open, position * targets.length + zone)) ? OPEN_SHARE : 0;
    room[position] = share * (1 + room[position + spacing]) + (1 - share) * room[position + 1];
  }
  return room;
}

function* sweep(
  open: Int32Array,
  rules: Rules,
  width: number,
  effort: Effort,
  random: Random,
): Task<Beginning> {
  const { length, spacing, maxGap, targets } = rules;
  const zones = targets.length;
  const room = roomAbove(open, rules);
  effort.work += 10 * length;
  let beam: Beginning[] = [{ open, chains: targets.map(() => undefined), next: 0, blocked: 0 }];
  for (let placed = 0; ; placed++) {
    const branches: Branch[] = [];
    for (const from of beam) {
      let bit = from.next * zones;
      for (let left = BRANCHES; left > 0 && bit < length * zones; bit++) {
        if (!isSet(from.open, bit) || from.chains[bit % zones]?.count === targets[bit % zones]) continue;
        const blocked = FADE * from.blocked + block(from, bit, rules);
        const worth = room[((bit / zones) | 0) + spacing] - BLOCK_COST * (blocked + random(100) / 1000);
        branches.push({ from, bit, blocked, worth });
        left--;
      }
      effort.work += 250 + 2 * (bit - from.next * zones) + (6 * Math.min(placed, maxGap / spacing)) / zones;
    }
    if (branches.length === 0) return beam[0];
    // Ties go by order, since some engines' sorts are unstable.
    const order = branches
      .map((_, index) => index)
      .sort((a, b) => branches[b].worth - branches[a].worth || a - b);
    beam = order.slice(0, width).map((index) => follow(branches[index], rules));
    yield;
  }
}

function mostOnTogether(pools: readonly Pool[]): number {
  const bySlot = new Map<string, number>();
  let always = 0;
  for (const { group, target } of pools) {
    if (!group.slots?.length) always += target;
    for (const slot of group.slots ?? []) bySlot.set(slot, (bySlot.get(slot) ?? 0) + target);
  }
  return always + Math.max(0, ...bySlot.values());
}

/** Starts the pools, which are given by zone, from the best of `width` beginnings. */
export function* startFromSweep(
  layout: Layout,
  zones: readonly Pool[][],
  latticeKhz: number,
  width: number,
  random: Random,
): Task {
  const spectra = [];
  for (const pools of zones) spectra.push(yield* openPositions(pools, latticeKhz));
  const first = Math.min(...spectra.map((spectrum) => spectrum.first));
  const length = Math.min(MAX_POSITIONS, Math.max(...spectra.map(({ last }) => last)) - first + 1);
  if (length <= 0) return;
  const open = new Int32Array(Math.ceil((length * zones.length) / 32));
  spectra.forEach(({ usable }, zone) => {
    for (const position of usable) {
      const bit = (position - first) * zones.length + zone;
      if (position - first < length) open[bit >> 5] |= 1 << (bit & 31);
    }
  });
  const widest = (name: 'spacingKhz' | 'filterKhz'): number =>
    Math.max(...zones.flat().map(({ terms }) => terms[name])) / latticeKhz;
  const rules = {
    length,
    spacing: Math.max(1, Math.ceil(widest('spacingKhz'))),
    maxGap: Math.floor(widest('filterKhz') / 2),
    targets: zones.map(mostOnTogether),
  };
  const { chains } = yield* sweep(open, rules, width, layout.board.effort, random);
  for (const [zone, pools] of zones.entries()) {
    for (let chain = chains[zone]; chain; chain = chain.below) {
      while (offer(layout, pools, (first + chain.position) * latticeKhz)) yield;
    }
  }
}
