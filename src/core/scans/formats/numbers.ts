// Numbers as instruments, spreadsheets and locales write them.
import { badValue } from './problems';

/** Shure's "no data". Other tools use values far below any real level. */
export const NO_DATA_LEVEL = -140;
const LOWEST_LEVEL = -200;
const HIGHEST_LEVEL = 150;

const PLAIN = /^\s*[-+]?\d+(\.\d*)?\s*$/;
const NUMBER = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;
const NUMBER_LIKE = /^[-+]?[.,]?\d([\d.,]*[\d.])?(e[-+]?\d+)?$/i;
/** C's infinities and NaNs (`-1.#J` on Windows), and a spreadsheet's errors and blanks. */
const MISSING = /^[-+=]*(|inf(inity)?|∞|nan(\(\w*\))?|1[.,]#\w*|n\/?a|null|none|#[a-z/][^\s]{1,11})$/i;
const UNIT_SUFFIX = /([kmg]?hz|db[a-zµμ\ufffd]{0,3}|%)$/i;
const GROUPED = { '.': /^\d{1,3}(,\d{2,3})*,\d{3}(\.\d*)?$/, ',': /^\d{1,3}(\.\d{3})+(,\d*)?$/ };
const FULL_WIDTH = /[\uff0b-\uff19]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const MAX_NUMBER_LENGTH = 60;
const MAX_EXACT_DIGITS = 15;
const CODES = { space: 32, minus: 45, point: 46, zero: 48, nine: 57 };

export type DecimalMark = '.' | ',';

/** Strips what surrounds or pads a number. U+FFFD is what a Windows-1252 no-break space decodes to. */
function tidy(cell: string): string {
  return cell
    .slice(0, MAX_NUMBER_LENGTH)
    .replace(FULL_WIDTH, (letter) => String.fromCharCode(letter.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\s\u200b-\u200f'’"]/g, '')
    .replace(UNIT_SUFFIX, '')
    .replace(/(\d)\ufffd(?=\d|$)/g, '$1')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/^=(?=[-\d])/, '')
    .replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2');
}

/** `number` is anything meant as one, well formed or not. */
export function kindOf(cell: string): 'blank' | 'number' | 'missing' | 'text' {
  if (PLAIN.test(cell)) return 'number';
  if (cell.trim() === '') return 'blank';
  const text = tidy(cell);
  if (NUMBER_LIKE.test(text)) return 'number';
  return text !== '' && MISSING.test(text) ? 'missing' : 'text';
}

/**
 * A short cell such as `-98.5`, or else NaN. Nearly every cell is one, and this takes a third of the time of a
 * pattern and `Number`. The result is the same, as the digits and the power of ten are both exact.
 */
function parseShort(cell: string): number {
  const { length } = cell;
  if (length > MAX_EXACT_DIGITS) return NaN;
  let first = cell.charCodeAt(0) === CODES.space ? 1 : 0;
  const sign = cell.charCodeAt(first) === CODES.minus ? -1 : 1;
  if (sign < 0) first++;
  let digits = first < length ? 0 : NaN;
  let scale = 0;
  for (let at = first; at < length; at++) {
    const code = cell.charCodeAt(at);
    if (code >= CODES.zero && code <= CODES.nine) {
      digits = digits * 10 + (code - CODES.zero);
      scale *= 10;
    } else if (code === CODES.point && scale === 0 && at > first) scale = 1;
    else return NaN;
  }
  return (sign * digits) / (scale || 1);
}

/** NaN unless the cell is a number with this decimal mark. The other mark may only group thousands. */
export function parseNumber(cell: string, mark: DecimalMark): number {
  const short = mark === '.' && parseShort(cell);
  if (short) return short;
  if (mark === '.' && PLAIN.test(cell)) return Number(cell);
  let text = tidy(cell);
  if (GROUPED[mark].test(text)) text = text.replace(mark === '.' ? /,/g : /\./g, '');
  if (mark === ',') text = text.includes('.') ? '' : text.replace(',', '.');
  return NUMBER.test(text) && Number.isFinite(Number(text)) ? Number(text) : NaN;
}

/** For values that never reach a thousand, where either mark can only be decimal. */
export function parseSmallNumber(cell: string): number {
  return parseNumber(cell.replace(',', '.'), '.');
}

/** A level, or NaN where the file says that it has none. */
export function parseLevel(cell: string, line: number): number {
  const level = parseShort(cell) || parseSmallNumber(cell);
  if (level <= HIGHEST_LEVEL) return level === NO_DATA_LEVEL || level <= LOWEST_LEVEL ? NaN : level;
  if (MISSING.test(tidy(cell))) return NaN;
  throw badValue(line, cell, 'is not a signal level');
}

/** The logarithm of a level in watts or volts, or NaN where the file has none or gives zero. */
export function parseDecades(cell: string, mark: DecimalMark, line: number): number {
  const value = parseNumber(cell, mark) || parseSmallNumber(cell);
  if (value > 0) return Math.log10(value);
  if (value === 0 || MISSING.test(tidy(cell))) return NaN;
  throw badValue(line, cell, 'is not a signal level');
}

export function parseFrequency(cell: string, mark: DecimalMark, line: number): number {
  const frequency = parseNumber(cell, mark);
  if (frequency >= 0) return frequency;
  throw badValue(line, cell, 'is not a frequency');
}

function commonest(marks: readonly (string | undefined)[]): DecimalMark | undefined {
  const count = (mark: DecimalMark): number => marks.filter((other) => other === mark).length;
  if (count('.') + count(',') === 0) return undefined;
  return count(',') > count('.') ? ',' : '.';
}

/**
 * The decimal mark of a column of frequencies. `470,025` may be MHz or grouped kHz, which come to the same
 * thing, but the choice must hold for the whole file. Repeated points group only beside decimal commas.
 */
export function decimalMarkOf(frequencies: readonly string[], levels: readonly string[]): DecimalMark {
  const lastMark = (cell: string): string | undefined => /([.,])[^.,]*$/.exec(cell)?.[1];
  const cells = frequencies.map(tidy);
  const certain = cells.filter((cell) => !/^\d{1,3}((,\d{2,3})*,\d{3}|(\.\d{3})+)$/.test(cell));
  const repeatsCommas = cells.some((cell) => /,.*,/.test(cell));
  return (
    commonest(certain.map(lastMark)) ??
    commonest(levels.map(lastMark)) ??
    (repeatsCommas ? '.' : (commonest(cells.map(lastMark)) ?? '.'))
  );
}
