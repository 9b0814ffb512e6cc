// The carriers on air, kept so that any frequency can be tested against them in a few look-ups.
import { NO_PRODUCTS } from './spacingProfile';
import { NEVER, type Site, type Terms } from './terms';

/** Work done so far, in rough loop turns. It stands in for the clock, so that runs can be repeated. */
export interface Effort {
  work: number;
  /** Past this, testing a frequency throws `OutOfWork`, since a hunt for an open one has no pause to stop it at. */
  mostWork?: number;
}

export class OutOfWork extends Error {}

export interface Source {
  frequencyKhz: number;
  terms: Terms;
  /** While it is off, it blocks nothing. */
  isOn: boolean;
}

/** Two carriers of a mix that are on together, in a chain of those with nearly the same sum. */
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

/** The carriers that can make products with one on these terms: those of its zone that are ever on with it. */
export interface Mix extends Row {
  terms: Terms;
  /** The widest filter, and the widest of each margin, that a carrier here has had. */
  widest: typeof NO_WIDTHS;
  /** Empty where nobody has an A+B−C margin. */
  chains: (Pair | null)[];
}

export interface Board extends Row {
  site: Site;
  widestSpacingKhz: number;
  /** By presence, and only those that new carriers may have. */
  mixes: (Mix | undefined)[];
  effort: Effort;
}

const NO_WIDTHS = { ...NO_PRODUCTS, filterKhz: 0 };
const WIDTHS = Object.keys(NO_WIDTHS) as (keyof typeof NO_WIDTHS)[];

/** An empty board, for carriers on the `joining` terms to be tested on beside those on the `fixed` terms. */
export function createBoard(
  site: Site,
  joining: readonly Terms[],
  fixed: readonly Terms[],
  effort: Effort,
): Board {
  const mixes: Board['mixes'] = [];
  const guarded = [...joining, ...fixed].filter(({ im3ThreeKhz }) => im3ThreeKhz > 0);
  for (const terms of joining) {
    if (mixes[terms.presence]) continue;
    const mix: Mix = { sources: [], khz: [], terms, widest: { ...NO_WIDTHS }, chains: [] };
    if (guarded.some((each) => site.mix(terms, each))) mix.chains = Array(LAST_CHAIN + 1).fill(null);
    mixes[terms.presence] = mix;
  }
  return { sources: [], khz: [], site, widestSpacingKhz: 0, mixes, effort };
}

/** For the `joining` terms only. The two share their pairs so far, so neither may remove a carrier that is already on. */
export function copyBoard(board: Board, joining: readonly Terms[]): Board {
  const { site, widestSpacingKhz, effort } = board;
  const mixes: Board['mixes'] = [];
  for (const { presence } of joining) {
    if (mixes[presence]) continue;
    const { sources, khz, terms, widest, chains } = board.mixes[presence] as Mix;
    mixes[presence] = {
      sources: sources.slice(),
      khz: khz.slice(),
      terms,
      widest: { ...widest },
      chains: chains.slice(),
    };
    effort.work += 200;
  }
  return { sources: board.sources.slice(), khz: board.khz.slice(), site, widestSpacingKhz, mixes, effort };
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

function addTo(mix: Mix, source: Source, { site, effort }: Board): void {
  const { frequencyKhz, terms } = source;
  const { sources, widest, chains } = mix;
  const slots = site.sharedSlots(terms.slots, mix.terms.slots);
  for (let i = 0; chains.length > 0 && i < sources.length; i++) {
    const other = sources[i];
    if (site.sharedSlots(slots, other.terms.slots) === NEVER) continue;
    const sumKhz = frequencyKhz + other.frequencyKhz;
    const chain = (sumKhz >> SUM_SHIFT) & LAST_CHAIN;
    const a = other.terms.im3ThreeKhz > terms.im3ThreeKhz ? other : source;
    const b = a === source ? other : source;
    chains[chain] = { sumKhz, marginKhz: a.terms.im3ThreeKhz, a, b, next: chains[chain] };
    effort.work += 8;
  }
  for (const name of WIDTHS) widest[name] = Math.max(widest[name], terms[name]);
  insert(mix, source);
}

export function addSource(board: Board, source: Source): void {
  source.isOn = true;
  insert(board, source);
  board.widestSpacingKhz = Math.max(board.widestSpacingKhz, source.terms.spacingKhz);
  board.effort.work += 100;
  for (const mix of board.mixes)
    if (mix && board.site.mix(mix.terms, source.terms)) addTo(mix, source, board);
}

function removeFrom(mix: Mix, source: Source, { effort }: Board): void {
  extract(mix, source);
  const { khz, chains } = mix;
  for (let i = 0; chains.length > 0 && i < khz.length; i++) {
    const chain = ((source.frequencyKhz + khz[i]) >> SUM_SHIFT) & LAST_CHAIN;
    for (let pair = chains[chain], last: Pair | null = null; pair; pair = pair.next) {
      if (pair.a !== source && pair.b !== source) last = pair;
      else if (last) last.next = pair.next;
      else chains[chain] = pair.next;
      effort.work += 2;
    }
  }
}

export function removeSource(board: Board, source: Source): void {
  source.isOn = false;
  extract(board, source);
  board.effort.work += 60;
  for (const mix of board.mixes)
    if (mix && board.site.mix(mix.terms, source.terms)) removeFrom(mix, source, board);
}
