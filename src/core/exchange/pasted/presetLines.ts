// Takes each line of a preset table apart. What its labels mean is decided in readPresets.ts.
import { isWithin, toKhz, type RangeKhz } from '../../base/ranges';
import { splitRows } from '../lists/containers/delimited';

type Axis = 'group' | 'channel';

export interface Label {
  text: string;
  /** Set when Group, Bank or Channel stands right before it. */
  axis?: Axis;
}

export interface PresetLine {
  number: number;
  /** Those before the first frequency. */
  labels: Label[];
  /** The frequencies after the labels, with null for an empty place. */
  slotsKhz: (number | null)[];
  axes: Axis[];
  /** Words follow its labels, as in a sentence. */
  isProse: boolean;
  /** Something else stands among its frequencies, so their columns are in doubt. */
  isMixed: boolean;
  /** It has cells, so an empty place would show. */
  isDelimited: boolean;
}

const AXIS = /^(?:(group|grp|gr|bank)|channel|chan|ch)s?\.?(\d{1,2})?$/i;
const LABEL = /^([a-z]|\d{1,2})[.)]?$/i;
const GAP = /^([-–—]*|n\/?a)$/i;
const RANGE = /(\d{2,4}(?:\.\d{1,6})?) ?(?:MHz ?)?(?:[-–—]|to) ?(\d{2,4}(?:\.\d{1,6})?)/gi;
const EDGE_TOLERANCE_KHZ = 1000;
const LOWEST_WHOLE_MHZ = 100;
const LOWEST_KHZ = 25_000;

/** With decimal points, and without the band's own range, which titles give. */
function plainTable(text: string, rangesKhz: readonly RangeKhz[]): string {
  const pointed = /\d{3}\.\d/.test(text)
    ? text
    : text.replace(/(^|[^\d,.])(\d{2,3}),(\d{1,6})(?![\d.]|,\d)/g, '$1$2.$3');
  const isEdge = (megahertz: string): boolean =>
    rangesKhz.flat().some((khz) => Math.abs(toKhz(Number(megahertz)) - khz) <= EDGE_TOLERANCE_KHZ);
  return pointed.replace(/^.*$/gm, (line) => {
    const rest = line.replace(RANGE, (range, low, high) => (isEdge(low) && isEdge(high) ? '' : range));
    return rest !== line && /MHz|band|range/i.test(line) && !/\d\.\d/.test(rest) ? '' : line;
  });
}

function frequencyOf(word: string, rangesKhz: readonly RangeKhz[]): number | undefined {
  if (!/^\d{2,}(\.\d+)?$/.test(word)) return undefined;
  const figure = Number(word);
  const khz = figure >= LOWEST_KHZ ? Math.round(figure) : toKhz(figure);
  return word.includes('.') || figure >= LOWEST_WHOLE_MHZ || isWithin(rangesKhz, khz) ? khz : undefined;
}

function lineOf(cells: string[], number: number, rangesKhz: readonly RangeKhz[]): PresetLine {
  const words = cells.flatMap((cell) =>
    cell
      .replace(/\(?[Mk]Hz\)?|[*†:=\\]|\/(?!a\b)/gi, ' ')
      .trim()
      .split(/\s+/),
  );
  const isOther = (word: string): boolean =>
    ![AXIS, LABEL, GAP].some((kind) => kind.test(word)) && !frequencyOf(word, rangesKhz);
  // In a title such as PSM 300, a whole number is no frequency.
  const isTitle = words.some(isOther) && !words.some((word) => /^\d{2,}\.\d+$/.test(word));
  const line: PresetLine = {
    number,
    labels: [],
    slotsKhz: [],
    axes: [],
    isProse: false,
    isMixed: false,
    isDelimited: cells.length > 1,
  };
  let axis: Axis | undefined;
  let hasEnded = false;
  for (const word of words) {
    const named = AXIS.exec(word);
    const figureKhz = frequencyOf(word, rangesKhz);
    const khz = figureKhz && (!isTitle || isWithin(rangesKhz, figureKhz)) ? figureKhz : undefined;
    const text = named ? named[2] : LABEL.exec(word)?.[1];
    if (named) line.axes.push((axis = named[1] ? 'group' : 'channel'));
    if (khz) {
      line.isMixed ||= hasEnded || line.isProse;
      line.slotsKhz.push(khz);
    } else if (GAP.test(word)) {
      if (line.labels.length > 0) line.slotsKhz.push(null);
    } else if (line.slotsKhz.some(Boolean)) hasEnded = true;
    else if (text) {
      line.labels.push({ text, axis });
      line.slotsKhz = [];
    } else if (!named) line.isProse ||= line.labels.length > 0;
    if (!named || text) axis = undefined;
  }
  return line;
}

export function presetLinesOf(text: string, rangesKhz: readonly RangeKhz[]): PresetLine[] {
  const rows = splitRows(plainTable(text.normalize('NFKC'), rangesKhz));
  const filled = new Set(rows.flatMap(({ cells }) => cells.flatMap((cell, column) => (cell ? column : []))));
  return rows.map(({ cells }, index) =>
    lineOf(
      cells.filter((_, column) => filled.has(column)),
      index + 1,
      rangesKhz,
    ),
  );
}
