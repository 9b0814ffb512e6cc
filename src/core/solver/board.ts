// The carriers on air, kept so that any frequency can be tested against them in a few look-ups.
import { NO_PRODUCTS } from './spacingProfile';
import { NEVER, type Site, type Terms } from './terms';

/** Work done so far, in rough loop turns. It stands in for the clock, so that runs can be repeated. */
export interface Effort {
  work: number;
}

export interface Source {
  frequencyKhz: number;
  terms: Terms;
  /** While it is off, it blocks nothing. */
  isOn: boolean;
}

/** Two carriers of a zone that are on together, in a chain of those with nearly the same sum. */
export interface Pair {
  sumKhz: number;
  /** The wider of their A+B−C margins, which is that of `a`. */
  marginKhz: number;
  a: Source;
  b: Source;
  next: Pair | null;
}

/** A chain holds 256 kHz of sums, and the table goes round about once over the TV band. */
export const SUM_SHIFT = 8;
export const LAST_CHAIN = 1023;

/** Carriers by frequency. */
export interface Row {
  sources: Source[];
  khz: number[];
}

export interface Zone extends Row {
  /** The widest of each margin that a carrier here has had. */
  widest: typeof NO_PRODUCTS;
  /** Empty where nobody has an A+B−C margin. */
  chains: (Pair | null)[];
}

export interface Board extends Row {
  site: Site;
  widestSpacingKhz: number;
  /** Only those that new carriers may join. */
  zones: (Zone | undefined)[];
  effort: Effort;
}

const MARGINS = Object.keys(NO_PRODUCTS) as (keyof typeof NO_PRODUCTS)[];

/** An empty board, for carriers on the `joining` terms to be tested on beside those on the `fixed` terms. */
export function createBoard(
  site: Site,
  joining: readonly Terms[],
  fixed: readonly Terms[],
  effort: Effort,
): Board {
  const zones: Board['zones'] = [];
  for (const { zone } of joining)
    zones[zone] ??= { sources: [], khz: [], widest: { ...NO_PRODUCTS }, chains: [] };
  for (const terms of [...joining, ...fixed]) {
    const zone = zones[terms.zone];
    if (terms.im3ThreeKhz > 0 && zone?.chains.length === 0) zone.chains = Array(LAST_CHAIN + 1).fill(null);
  }
  return { sources: [], khz: [], site, widestSpacingKhz: 0, zones, effort };
}

/** The two share the pairs that there are now, so neither may remove a carrier that is already on. */
export function copyBoard({ sources, khz, site, widestSpacingKhz, zones, effort }: Board): Board {
  effort.work += 200 * zones.length;
  const copyZone = (zone: Zone): Zone => ({
    sources: zone.sources.slice(),
    khz: zone.khz.slice(),
    widest: { ...zone.widest },
    chains: zone.chains.slice(),
  });
  return {
    sources: sources.slice(),
    khz: khz.slice(),
    site,
    widestSpacingKhz,
    zones: zones.map((zone) => zone && copyZone(zone)),
    effort,
  };
}

/** How many of the ascending frequencies are at or below a limit. */
export function countUpTo(khz: readonly number[], limitKhz: number): number {
  let low = 0;
  for (let high = khz.length; low < high;) {
    const middle = (low + high) >> 1;
    if (khz[middle] <= limitKhz) low = middle + 1;
    else high = middle;
  }
  return low;
}

function insert({ sources, khz }: Row, source: Source): void {
  const index = countUpTo(khz, source.frequencyKhz);
  sources.splice(index, 0, source);
  khz.splice(index, 0, source.frequencyKhz);
}

function extract({ sources, khz }: Row, source: Source): void {
  const index = sources.indexOf(source);
  sources.splice(index, 1);
  khz.splice(index, 1);
}

export function addSource(board: Board, source: Source): void {
  const { frequencyKhz, terms } = source;
  source.isOn = true;
  insert(board, source);
  board.widestSpacingKhz = Math.max(board.widestSpacingKhz, terms.spacingKhz);
  board.effort.work += 100;
  const zone = board.zones[terms.zone];
  if (!zone) return;
  const { sources, widest, chains } = zone;
  for (let i = 0; chains.length > 0 && i < sources.length; i++) {
    const other = sources[i];
    if (board.site.sharedSlots(terms.slots, other.terms.slots) === NEVER) continue;
    const sumKhz = frequencyKhz + other.frequencyKhz;
    const chain = (sumKhz >> SUM_SHIFT) & LAST_CHAIN;
    const a = other.terms.im3ThreeKhz > terms.im3ThreeKhz ? other : source;
    const b = a === source ? other : source;
    chains[chain] = { sumKhz, marginKhz: a.terms.im3ThreeKhz, a, b, next: chains[chain] };
    board.effort.work += 8;
  }
  for (const name of MARGINS) widest[name] = Math.max(widest[name], terms[name]);
  insert(zone, source);
}

export function removeSource(board: Board, source: Source): void {
  source.isOn = false;
  extract(board, source);
  board.effort.work += 60;
  const zone = board.zones[source.terms.zone];
  if (!zone) return;
  extract(zone, source);
  const { khz, chains } = zone;
  for (let i = 0; chains.length > 0 && i < khz.length; i++) {
    const chain = ((source.frequencyKhz + khz[i]) >> SUM_SHIFT) & LAST_CHAIN;
    for (let pair = chains[chain], last: Pair | null = null; pair; pair = pair.next) {
      if (pair.a !== source && pair.b !== source) last = pair;
      else if (last) last.next = pair.next;
      else chains[chain] = pair.next;
      board.effort.work += 2;
    }
  }
}
