// Tells the frequencies on one line from the other numbers there, such as those of "Lav 1" or "Block 470".
import { InputError } from '../../base/errors';
import { MAX_FREQUENCY_KHZ, MIN_FREQUENCY_KHZ } from '../../solver/problem';

export interface ListedFrequency {
  name?: string;
  frequencyKhz: number;
}

const KHZ_PER_UNIT: Record<string, number> = { hz: 0.001, khz: 1, k: 1, mhz: 1000, m: 1000, ghz: 1e6 };
const NUMBER = /\d+(?:[.,]\d+)*(?:e\+\d+)?/gi;
const UNIT = /^(?:[\s_-]*([kmg]?hz)|([km]))(?![a-z])/i;
const OTHER_UNIT = /^\s*(?:°|%|(?:db[a-zµ]*|[mk]w|km|mi)(?![a-z]))/i;
const DATE_OR_TIME =
  /\b(?:\d{4}[-./]\d\d?[-./]\d\d?|\d\d?[-./]\d\d?[-./](?:\d{4}|\d\d)|\d\d?:\d\d:\d\d(?:\.\d+)?)(?![\d.])/g;
const WHOLE_RANGE = /(^|[^\d.,–-])(\d{3,4}(?:-|\s*–\s*| to )\d{3,4})(?![\d–-]|[.,]\d)/g;
/** Grouped kHz: a mark that can only group digits, or any mark when the unit follows. */
const THOUSANDS =
  /(^|[^\d.,])(\d{3})(?:[\u00a0\u2009\u202f'’](?=\d{3}(?![\d.,]))|[ ,](?=\d{3}(?:\.0+)?\s*khz))/gi;
const LABEL = /(?:\b(?:block|blk|band|room|studio|stage|suite|scene|ew|psm|sk|skm|no\.?)\s*|#)$/i;
const AFTER_WORD = /[a-z\u00c0-\u024f\u0370-\u1fff\u3040-\ud7ff][ _-]?$/i;
const EDGE_SEPARATORS = /^[\s,;:|/=@*•·"'[\]{})_–—-]+|[\s,;:|/=@*•·"'[\]{}(_–—-]+$/g;
/** Where a bare whole number is taken for MHz. */
const MIC_BANDS_MHZ = [
  [169, 216],
  [470, 960],
];

interface Figure {
  text: string;
  start: number;
  end: number;
  khz: number;
  /** `sure` is a frequency by its form; `bare` and `low` are frequencies only in the right company. */
  form: 'marked' | 'sure' | 'bare' | 'low';
}

function unclear(text: string, problem: string): InputError {
  return new InputError(`"${text.slice(0, 40)}" ${problem}`);
}

function ambiguous(text: string): InputError {
  return unclear(
    text,
    'can be read in more than one way. Write each frequency in MHz with a point, such as 500.250.',
  );
}

/** Splits digits joined by commas into numbers, unless the comma is a decimal one. */
function splitAtCommas(text: string): string[] {
  // Row 1 at 445.250 MHz, or the 1.4 GHz band with its thousands grouped.
  if (/^1,4[3-6]\d\./.test(text)) throw ambiguous(text);
  const parts = text.split(',');
  const couldBeDecimal = (part: string, index: number): boolean =>
    /^\d{2,4}$/.test(part) &&
    Number(part) * 1000 >= MIN_FREQUENCY_KHZ &&
    /^(\d{1,5}|\d{3}0{3,}|\d{3}\.\d+)$/.test(parts[index + 1] ?? '');
  if (!parts.some(couldBeDecimal)) return parts;
  if (parts.length === 2 && !text.includes('.')) return [text];
  // Small numbers beside a frequency that has its own point are just other columns.
  if (text.includes('.') && !parts.some((part, index) => part.length > 2 && couldBeDecimal(part, index)))
    return parts;
  throw ambiguous(text);
}

function readFigure(line: string, text: string, start: number): Figure[] {
  const end = start + text.length;
  const [before, after] = [line.slice(Math.max(0, start - 2), start), line.slice(end, end + 12)];
  if (OTHER_UNIT.test(after)) return [];
  const value = Number(text.replace(',', '.'));
  if (Number.isNaN(value)) {
    if (/\d{3}/.test(text)) throw ambiguous(text);
    return [];
  }
  const unit = UNIT.exec(after);
  const isWhole = /^\d+$/.test(text);
  const khzPerUnit = unit
    ? KHZ_PER_UNIT[(unit[1] ?? unit[2]).toLowerCase()]
    : value >= 1e8
      ? 0.001
      : value > 1e4
        ? 1
        : 1000;
  const khz = value * khzPerUnit;
  if (khz < MIN_FREQUENCY_KHZ || khz > MAX_FREQUENCY_KHZ) {
    // Small whole numbers number things, and "25 kHz" is a step. The rest look like slips.
    if (isWhole ? value < 1000 : !unit && !/[.,]\d{3}/.test(text)) return [];
    throw unclear(
      text + (unit?.[0] ?? ''),
      'is not a frequency from 25 to 10000 MHz. Check its unit and decimal point.',
    );
  }
  if (unit) return [{ text, start, end: end + unit[0].length, khz, form: 'marked' }];
  const isLevel = /(^|[^a-z\d])[-−]$/i.test(before) && value < 150;
  if (isLevel || (isWhole && value < 100)) return [];
  if (/^[a-z]/i.test(after) || /[a-z]\.$/i.test(before)) {
    if (isWhole && value < 1e4 && !/\.$/.test(before)) return [];
    if (/^[a-z]{2}/i.test(after) || (!/^[a-z]/i.test(after) && !isWhole))
      return [{ text, start, end, khz, form: 'sure' }];
    throw unclear(line.slice(Math.max(0, start - 4), end + 1).trim(), 'has a letter in its number.');
  }
  if (isWhole && value < 1e5) return /[a-z]$/i.test(before) ? [] : [{ text, start, end, khz, form: 'bare' }];
  return [{ text, start, end, khz, form: khz < 100_000 ? 'low' : 'sure' }];
}

function findFigures(line: string): Figure[] {
  const blank = (text: string): string => '~'.repeat(text.length);
  const masked = line
    .replace(DATE_OR_TIME, blank)
    .replace(WHOLE_RANGE, (_, lead, range) => lead + blank(range));
  const figures: Figure[] = [];
  NUMBER.lastIndex = 0;
  for (let match = NUMBER.exec(masked); match; match = NUMBER.exec(masked)) {
    let start = match.index;
    for (const text of splitAtCommas(match[0])) {
      figures.push(...readFigure(masked, text, start));
      start += text.length + 1;
    }
  }
  return figures;
}

/** Whether a whole number with no unit is a frequency in MHz, and not part of a name. */
function isBareFrequency(line: string, figure: Figure, figures: readonly Figure[]): boolean {
  const before = line.slice(Math.max(0, figure.start - 12), figure.start);
  if (LABEL.test(before)) return false;
  const megahertz = Number(figure.text);
  const inBand = MIC_BANDS_MHZ.some(([low, high]) => megahertz >= low && megahertz <= high);
  const followsWord = AFTER_WORD.test(before.replace(/hz[ _-]?$/i, ' '));
  const sure = figures.filter(({ form }) => form === 'sure' || form === 'marked');
  const hasSure = sure.length > 0;
  if (!inBand) {
    const isYear = megahertz >= 1990 && megahertz < 2100;
    if (isYear || (hasSure && /[a-z]/i.test(line)) || (followsWord && megahertz < 470)) return false;
    if (followsWord && megahertz < 1e4 && /[a-z]/i.test(line.slice(figure.end))) return false;
    throw unclear(figure.text, 'may be a frequency. If so, write it in MHz with a point, such as 500.250.');
  }
  const spaced = /^ \d\d[05](?![\d.,])/.exec(line.slice(figure.end, figure.end + 5));
  if (spaced && figures.length === 2) throw ambiguous(figure.text + spaced[0]);
  if (!hasSure || !followsWord) return true;
  // In "IEM 600: 500.250 MHz" the unit shows which is which.
  const namesIt = sure.length === 1 && sure[0].form === 'marked' && figure.end < sure[0].start;
  if (megahertz < 470 || (namesIt && !/[a-z]/i.test(line.slice(figure.end, sure[0].start)))) return false;
  throw unclear(
    figure.text,
    `may be a frequency or part of a name. Write ${figure.text}.000 or #${figure.text}.`,
  );
}

export function tidyName(text: string): string | undefined {
  return text.replace(/\s+/g, ' ').replace(EDGE_SEPARATORS, '') || undefined;
}

export function readFrequencyLine(typed: string): ListedFrequency[] {
  const line = typed
    .replace(/[\uff0c-\uff19]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(THOUSANDS, '$1$2');
  const figures = findFigures(line);
  const found = figures.filter((figure) => {
    if (figure.form === 'bare') return isBareFrequency(line, figure, figures);
    // 72.100 is a frequency, but 64.25 beside another is a switch code or a reading.
    return (
      figure.form !== 'low' || /[.,]\d{3}/.test(figure.text) || figures.every(({ form }) => form === 'low')
    );
  });
  if (found.length === 2 && /^(-|–| to )$/.test(line.slice(found[0].end, found[1].start))) {
    throw unclear(
      line.slice(found[0].start, found[1].end),
      'looks like a range. Remove it, or list single frequencies.',
    );
  }
  const gaps = [0, ...found.map(({ end }) => end)].map((from, index) =>
    tidyName(line.slice(from, found[index]?.start)),
  );
  const namesLead = gaps[0] !== undefined && !(/^\d+[.)]?$/.test(gaps[0]) && gaps[found.length]);
  return found.map(({ text, khz }, index) => {
    const frequencyKhz = Math.round(khz);
    if (Math.abs(khz - frequencyKhz) > 0.05)
      throw unclear(text, 'is finer than 1 kHz. Round it to three decimals of MHz.');
    const name = gaps[namesLead ? index : index + 1];
    return name ? { name, frequencyKhz } : { frequencyKhz };
  });
}
