// Finds the figures in a piece of text that look like frequencies, and says how each is written.
import type { RangeKhz } from '../../../base/ranges';
import { MAX_FREQUENCY_KHZ, MIN_FREQUENCY_KHZ } from '../../../solver/problem';
import { checkCount } from '../limits';

/**
 * - `full`: with decimals or a unit, or written out in kHz or Hz.
 * - `bare`: a whole number that would be a mic's frequency.
 * - `edge`: one end of a range.
 * - `remote`: written in full, but far from any band that crews use.
 * - `unclear`: one of the ways to read it.
 */
export type Form = 'full' | 'bare' | 'edge' | 'remote' | 'unclear';

export interface Figure {
  frequencyKhz: number;
  form: Form;
  start: number;
  /** After its unit. */
  end: number;
}

/** Any number. It has no form if nobody would take it for a frequency. */
interface Numeral extends Omit<Figure, 'form'> {
  form?: Form;
  isWholeMHz: boolean;
}

const MIC_BANDS_KHZ: RangeKhz[] = [
  [169_000, 217_000],
  [470_000, 960_000],
];
/** With those of listening systems, walkie-talkies and intercoms. */
const CREW_BANDS_KHZ: RangeKhz[] = [
  [72_000, 76_000],
  [136_000, 2_500_000],
];
/** TV 2 starts here. A lower figure with three decimals is more likely a latitude. */
const LOWEST_TV_KHZ = 54_000;
const FINEST_STEP_KHZ = 5;
/** `136-470` is a range, and `Ch 30-501` is not. */
const MAX_RANGE_RATIO = 4;

const anyOf = (...patterns: RegExp[]): string => patterns.map(({ source }) => source).join('|');

const NOT_A_FIGURE = new RegExp(
  anyOf(
    /https?:\/\/[^\s,;]+/,
    /\b(?:[12]?\d?\d\.){3}[12]?\d?\d\b/, // 192.168.1.20
    /\b\d{4}[-./]\d\d?[-./]\d\d?\b|\b\d\d?[-./]\d\d?[-./]\d{4}\b/, // Dates
    /(?:\(\d{3}\) ?|\b\d{3}[-. ])\d{3}-\d{4}\b|\b\d{3}\.\d{3}\.\d{4}\b/, // Phone numbers
    /[$€£]\d+(?:\.\d+)?/,
  ),
  'g',
);
const UNCLEAR = anyOf(
  /\d{3}(?:\.\d{3}){2,}|\d{3}(?:,\d{3}){2,}/, // 500,525,550
  /\d{3},\d{3}\.00?/, // 500,250.00
  /1,4[3-6]\d\.\d+/, // Row 1 at 445.250, or 1445.250
  /\d{3}(?:\. \d{3}| (?:[0-3]\d|4[0-6])[05])(?!,\d| ?mw)/, // 482 350
);
const GROUPED = anyOf(
  /\d{3}(?:[\u00a0\u2009\u202f'’]\d{3}){1,2}/,
  /\d{3}(?:[ ,.]\d{3}){1,2}(?:\.0+)?(?= ?k?hz)/,
);
const PLAIN = anyOf(/\d[.,]\d+e\+?\d+/, /\d+\.\d+/, /(?:\d{3,4}|7[2-5]),(?:\d{3}000|\d{1,5})/);
const NUMBER = new RegExp(`(?:(${GROUPED})|(${UNCLEAR})|${PLAIN})(?!\\.?\\d)|\\d+`, 'gi');
const UNIT = /^[\s_-]{0,3}([kmg]?)hz(?![a-z])/i;
const OTHER_UNIT = /^ ?(?:°|%|(?:db[a-zµ]*|[mk]w|km|ft|ms)(?![a-z]))/i;
/** U+FFFD is what is left of a dash that was saved in a Windows code page. */
const RANGE_JOINER = /^\s*(?:[-−‐‑–—~…\ufffd]|\.{2,3}|to|thru|through)\s*$/i;

const isWithin = (bands: RangeKhz[], khz: number): boolean =>
  bands.some(([low, high]) => khz >= low && khz <= high);

export function isFrequency(khz: number): boolean {
  return Number.isInteger(khz) && khz >= MIN_FREQUENCY_KHZ && khz <= MAX_FREQUENCY_KHZ;
}

export function isInMicBand(khz: number): boolean {
  return isWithin(MIC_BANDS_KHZ, khz);
}

/** Its size tells MHz from kHz and Hz more surely than its unit does. */
export function toKhzBySize(value: number): number {
  return Math.round(value <= 1e4 ? value * 1000 : value <= 1e7 ? value : value / 1000);
}

/** `prefix` is that of the unit: empty for Hz, and undefined with no unit. */
function formOf(value: number, decimals: number, prefix: string | undefined, khz: number): Form | undefined {
  const isInCrewBand = isWithin(CREW_BANDS_KHZ, khz);
  if (!isFrequency(khz)) return undefined;
  if (prefix === 'g') return decimals > 1 ? 'full' : 'edge';
  if (value > 1e4) {
    if (prefix !== undefined) return 'full';
    // Five digits are a ZIP code, and six that no gear tunes are more likely a serial number.
    if (value < 1e5 || !isInCrewBand) return undefined;
    return khz % FINEST_STEP_KHZ === 0 ? 'full' : 'bare';
  }
  if (prefix === 'm') return decimals > 0 || isInCrewBand ? 'full' : 'remote';
  if (prefix !== undefined) return undefined; // A step, such as 200 kHz
  if (decimals === 0) return isInMicBand(khz) ? 'bare' : undefined;
  if (isInCrewBand || (decimals === 3 && khz >= LOWEST_TV_KHZ)) return 'full';
  return decimals >= 3 || value >= 100 ? 'remote' : undefined;
}

function readNumeral(text: string, start: number, digitsEnd: number, digits: string): Numeral {
  const [before, after] = [text.slice(Math.max(0, start - 8), start), text.slice(digitsEnd, digitsEnd + 14)];
  const unit = UNIT.exec(after);
  const prefix = unit?.[1].toLowerCase();
  const value = Number(digits);
  const decimals = /\.(\d+)/.exec(digits)?.[1].length ?? 0;
  const frequencyKhz = toKhzBySize(prefix === 'g' && value < 10 ? value * 1000 : value);
  const isInWord =
    !unit && digits.length <= 4 && decimals === 0 && (/[a-z]$/i.test(before) || /^[a-z]/i.test(after));
  const isLevel = !unit && value < 150 && /(^|[^a-z\d])[-−]$/i.test(before);
  const form =
    isInWord || isLevel || OTHER_UNIT.test(after) ? undefined : formOf(value, decimals, prefix, frequencyKhz);
  const isBound = /\b(above|below|up to) $/i.test(before) || (decimals === 0 && /^ ?mhz band\b/i.test(after));
  const end = digitsEnd + (unit?.[0].length ?? 0);
  return {
    frequencyKhz,
    form: form && isBound ? 'edge' : form,
    start,
    end,
    isWholeMHz: decimals === 0 && value <= 1e4,
  };
}

function readUnclear(written: string, start: number): Numeral[] {
  const asPairs = written.match(/\d{3}\D+\d{3}/g)?.map((pair) => pair.replace(/\D+/, '.')) ?? [];
  const asList = written.split(',').filter((part) => isInMicBand(toKhzBySize(Number(part))));
  const readings = written.startsWith('1,')
    ? [written.replace(',', ''), written.slice(2)]
    : [...asPairs, ...asList];
  const place = { start, end: start + written.length };
  return readings.map((mhz) => ({
    frequencyKhz: toKhzBySize(Number(mhz)),
    form: 'unclear',
    isWholeMHz: false,
    ...place,
  }));
}

/** Two numbers that rise across a dash are a range. Three are a list, and `Block 470 - 482.350` is a name. */
function markRanges(text: string, numerals: Numeral[]): void {
  const joinsNext = numerals.map((low, index) => {
    const high = numerals[index + 1];
    if (!high || high.start < low.end) return false;
    const ratio = Math.max(high.frequencyKhz / low.frequencyKhz, low.frequencyKhz / high.frequencyKhz);
    if (ratio > MAX_RANGE_RATIO && !(low.form && high.form)) return false;
    const joiner = text.slice(low.end, high.start);
    if (joiner === ' and ') return /between $/i.test(text.slice(Math.max(0, low.start - 8), low.start));
    return RANGE_JOINER.test(joiner) && !(low.isWholeMHz && !high.isWholeMHz && /^ \W $/.test(joiner));
  });
  joinsNext.forEach((joins, index) => {
    if (!joins || joinsNext[index - 1] || joinsNext[index + 1]) return;
    const [low, high] = [numerals[index], numerals[index + 1]];
    if (low.frequencyKhz < high.frequencyKhz && (low.form || high.form)) low.form = high.form = 'edge';
  });
}

export function findFigures(written: string): Figure[] {
  if (!/[\d\uff10-\uff19]/.test(written)) return [];
  // Each step keeps the length, so that positions hold for the text as written.
  const text = written
    .replace(/[\uff0c-\uff5a]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/\b\d[\dO]{2}\.[\dO]{3}\b/g, (mistyped) => mistyped.replace(/O/g, '0'))
    .replace(NOT_A_FIGURE, (other) => '#'.repeat(other.length));
  const numerals: Numeral[] = [];
  for (const match of text.matchAll(NUMBER)) {
    const [number, grouped, unclear] = match;
    const digits = grouped ? number.replace(/\.0{1,2}$|\D/g, '') : number.replace(',', '.');
    if (unclear) numerals.push(...readUnclear(number, match.index));
    else numerals.push(readNumeral(text, match.index, match.index + number.length, digits));
  }
  markRanges(text, numerals);
  const figures = numerals.filter((numeral): numeral is Numeral & Figure => numeral.form !== undefined);
  checkCount(figures.length, 'frequencies');
  return figures;
}

/** In a cell that is known to hold frequencies, a whole number needs no unit to be one. */
export function findCellFigures(cell: string): Figure[] {
  return findFigures(/^\d+$/.test(cell) && !/^[1-689]\d{4}$/.test(cell) ? `${cell} MHz` : cell).map(
    (figure) => (figure.form === 'bare' && figure.start === 0 ? { ...figure, form: 'full' } : figure),
  );
}

/** The ranges in text such as `470.000 - 560.000 MHz`. */
export function findRanges(text: string): RangeKhz[] | undefined {
  const edges = findFigures(text).filter(({ form }) => form === 'edge');
  const ranges = edges.flatMap((high, index) =>
    index % 2 === 1 ? (rangeBetween(edges[index - 1].frequencyKhz, high.frequencyKhz) ?? []) : [],
  );
  return ranges.length > 0 ? ranges : undefined;
}

/** A list of one range, if these are the edges of one. */
export function rangeBetween(lowKhz: number, highKhz: number): RangeKhz[] | undefined {
  return isFrequency(lowKhz) && isFrequency(highKhz) && lowKhz < highKhz ? [[lowKhz, highKhz]] : undefined;
}
