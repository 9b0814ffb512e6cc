// Finds the table in a file with a row for each frequency: where it starts, and what its columns hold.
import { decimalMarkOf, kindOf, parseNumber, parseSmallNumber, type DecimalMark } from './numbers';
import { notAScan } from './problems';
import {
  DBM,
  hzPerUnit,
  levelUnitIn,
  linearUnitIn,
  RELATIVE,
  type LevelUnit,
  type LinearUnit,
} from './units';

const PLAIN_FORMAT = 'Frequency and level CSV';
const ROWS_TO_CONFIRM = 3;
/** QtTinySA saves a column for each sweep that it remembers. */
const MAX_COLUMNS = 1024;
/** Seconds since 1970 look like hertz, but take far smaller steps than any sweep. Milliseconds are too large. */
const MIN_STEP_HZ = 100;
const MAX_FREQUENCY = 1e11;
const MIN_FREQUENCIES_IN_ROW = 20;
const UNIT_ONLY = /^\W*([kmg]?hz|db.{0,3})\W*$/i;
/** The option line of an `.s1p` or `.s2p` file. */
const S_PARAMETERS = /^#\s*[kmg]?hz\s+S\s+(RI|MA|DB)\b/im;
const FREQUENCY_HEADING = /fr[eé]q|frecuencia|(^|[^a-z/])[kmg]?hz|^\s*x\d+\s*$/i;
const LEVEL_HEADING = /db|level|ampl|power|rssi|trace|pegel|niveau|^\s*y\d+\s*$/i;
const OTHER_HEADING = /%|memory|squelch|threshold|limit|phase|time|date|index|rbw|^\s*l(at|on)/i;

interface TraceColumns {
  frequency: number;
  level: number;
}

export interface TableLayout {
  format: string;
  firstLine: number;
  /** WSM follows its points with other tables of numbers. */
  endsAtText: boolean;
  traces: TraceColumns[];
  headings: string[];
  mark: DecimalMark;
  frequencyLabel: string;
  levelUnit?: LevelUnit;
  /** Set when the levels are in watts or volts. */
  dbPerDecade?: number;
  unlabelled: boolean;
}

interface Column {
  index: number;
  heading: string;
  cells: string[];
  values: number[];
}

function isBlank(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** A column left unread could hold the one sweep that saw a signal. */
export function checkColumnCount(cells: readonly string[]): void {
  if (cells.length <= MAX_COLUMNS || isBlank(cells.slice(MAX_COLUMNS))) return;
  throw notAScan('it has over 1,024 columns. Export fewer sweeps, or one peak-hold trace');
}

function isDataRow(cells: readonly string[]): boolean {
  const kinds = cells.slice(0, MAX_COLUMNS).map(kindOf);
  return (
    kinds.includes('number') && kinds.filter((kind) => kind === 'number' || kind === 'missing').length > 1
  );
}

/** Preambles hold numbers too, so the table starts where several such rows follow one another. */
function findStart(rows: readonly string[][]): number {
  const data = rows.map(isDataRow);
  let start = data.findIndex((_, row) => data.slice(row, row + ROWS_TO_CONFIRM).every(Boolean));
  if (start < 0) start = data.lastIndexOf(true);
  if (start < 0) throw notAScan('it has no rows with a frequency and a level');
  const column = rows[start].findIndex((cell) => kindOf(cell) === 'number');
  const continues = (cells: string[]): boolean =>
    kindOf(cells[column] ?? '') === 'number' &&
    cells.slice(0, column).every((cell) => !/[a-z]{3}/i.test(cell));
  while (start > 0 && continues(rows[start - 1])) start--;
  return start;
}

function numericColumns(rows: readonly string[][], headings: readonly string[]): Column[] {
  const width = Math.min(MAX_COLUMNS, Math.max(...rows.map((cells) => cells.length)));
  return Array.from({ length: width }, (_, index) => {
    const cells = rows.map((row) => row[index] ?? '').filter((cell) => /number|missing/.test(kindOf(cell)));
    const mark = decimalMarkOf(cells, []);
    const values = cells.map((cell) => parseNumber(cell, mark)).filter((value) => !Number.isNaN(value));
    const next = rows[0][index + 1] ?? '';
    const heading = (headings[index] ?? '') + (UNIT_ONLY.test(next) ? ` ${next}` : '');
    return { index, heading, cells, values };
  }).filter(({ cells }) => cells.length > 0 && cells.length >= rows.length / 4);
}

function isRowNumber({ values }: Column): boolean {
  return values[0] <= 1 && values.every((value, row) => value === values[0] + row);
}

/** Unlike a clock, a counter from zero or a level. */
function sweepsFrequencies({ values }: Column): boolean {
  const hertz = hzPerUnit('', values[0]);
  const rises = values.filter((value, row) => (value - values[row - 1]) * hertz >= MIN_STEP_HZ);
  return values[0] > 1 && values[0] < MAX_FREQUENCY && rises.length > values.length * 0.75;
}

function frequencyColumns(columns: readonly Column[]): Column[] {
  const headed = columns.filter(({ heading }) => FREQUENCY_HEADING.test(heading) && !/rbw|db/i.test(heading));
  if (headed.length > 0) return headed;
  const swept = columns.slice(0, -1).find(sweepsFrequencies);
  if (swept) return [swept];
  const positive = columns.filter(
    ({ heading, values }) =>
      !/level/i.test(heading) && values.filter((value) => value < 0).length <= values.length / 2,
  );
  return (
    columns.length > 2 && positive.length > 1 && isRowNumber(positive[0]) ? positive.slice(1) : positive
  ).slice(0, 1);
}

/** The first of these that leaves any: named as levels, mostly negative, not named as something else, all. */
function levelColumns(columns: readonly Column[]): Column[] {
  const likely = columns.filter(({ heading }) => !OTHER_HEADING.test(heading));
  const negative = likely.filter(({ cells }) => cells.some((cell) => !(parseSmallNumber(cell) >= 0)));
  const named = likely.filter(({ heading }) => LEVEL_HEADING.test(heading));
  const percent = columns.filter(({ heading }) => /level.*%/i.test(heading));
  const namedNegative = named.filter((column) => negative.includes(column));
  return [namedNegative, named, negative, percent, likely.slice(0, 1)].find((some) => some.length > 0) ?? [];
}

function formatOf(preamble: string, headings: readonly string[]): string {
  if (/^RFUnit/im.test(preamble) || headings.some((heading) => /RF level \(%\)/i.test(heading))) {
    return 'Sennheiser WSM CSV';
  }
  if (/^y\d{4}\b.*x\d{4}|^x\d{4}\b.*y\d{4}/im.test(preamble)) return 'QSpectrumAnalyzer CSV';
  return /Model Type.{0,4}PSA/i.test(preamble) ? 'Aim-TTi CSV' : PLAIN_FORMAT;
}

function unitLinesOf(preamble: string): string[] {
  return preamble.split('\n').filter((line) => /unit/i.test(line));
}

/** Negative values are decibels whatever the heading, in which V may mean vertical. */
function linearUnitOf(preamble: string, { heading, values }: Column): LinearUnit | undefined {
  if (levelUnitIn(heading) || values.some((value) => value < 0)) return undefined;
  return [heading, ...unitLinesOf(preamble)].map(linearUnitIn).find(Boolean);
}

function levelUnitOf(format: string, preamble: string, level: Column): LevelUnit | undefined {
  if (format.startsWith('QSpectrum') || level.heading.includes('%')) return RELATIVE;
  const wsmUnit = /^RFUnit\s*([^\t\n]*)/im.exec(preamble)?.[1];
  if (wsmUnit !== undefined)
    return wsmUnit.trim().toLowerCase() === 'dbm' && !(level.values[0] >= 0) ? DBM : RELATIVE;
  return [level.heading, level.cells[0], ...unitLinesOf(preamble)].map(levelUnitIn).find(Boolean);
}

function findHeadings(before: readonly string[][], width: number): string[] {
  // Under a row of names there may be a row of units.
  const nearest = before
    .slice(-2)
    .filter((cells) => cells.filter((cell) => kindOf(cell) !== 'number' && cell.trim()).length > 1);
  const onlyUnits =
    nearest.length === 2 && nearest[1].every((cell) => UNIT_ONLY.test(cell) || !/\w/.test(cell));
  const above = nearest[nearest.length - 1] ?? [];
  const joined = onlyUnits ? above.map((unit, index) => `${nearest[0][index] ?? ''} ${unit}`) : above;
  if (joined.some((cell) => /:\s*\S/.test(cell) && /\d/.test(cell))) return [];
  // In a comment split at its spaces, the mark heads no column and the last name may be several words.
  const isComment = joined[0] === '#' && joined.length > width;
  return isComment ? [...joined.slice(1, width), joined.slice(width).join(' ')] : joined;
}

/** In a table with a row for each sweep, the sweeps' numbers would pass for megahertz. */
function listsFrequencies(cells: readonly string[]): boolean {
  const last = cells
    .filter((cell) => cell.trim())
    .slice(-MIN_FREQUENCIES_IN_ROW)
    .map(parseSmallNumber);
  return last.length === MIN_FREQUENCIES_IN_ROW && last.every((value, at) => value > (last[at - 1] ?? 0));
}

/** A word, and not a date and time. */
function isName(cell: string): boolean {
  return kindOf(cell) === 'text' && /[a-z]{3}/i.test(cell) && !/\d:\d\d:\d\d/.test(cell);
}

export function findTableLayout(sample: readonly string[][]): TableLayout {
  const rows = sample.filter((cells) => !isBlank(cells));
  rows.forEach(checkColumnCount);
  const start = findStart(rows);
  if (listsFrequencies(rows[start]))
    throw notAScan('its frequencies run along a row. Export one trace instead');
  const before = rows.slice(0, start);
  const headings = findHeadings(before, rows[start].length);
  const preamble = before.map((cells) => cells.join('\t')).join('\n');
  if (S_PARAMETERS.test(preamble)) throw notAScan("it holds a network analyser's S-parameters");
  const format = formatOf(preamble, headings);
  const endsAtText = format.startsWith('Sennheiser');
  const after = rows.slice(start);
  const end = after.findIndex((cells) => endsAtText && kindOf(cells[0]) === 'text');
  const body = after.slice(0, end > 0 ? end : undefined).filter(isDataRow);
  const columns = numericColumns(body, headings);
  const frequencies = frequencyColumns(columns);
  const candidates = levelColumns(columns.filter((column) => !frequencies.includes(column)));
  if (frequencies.length === 0 || candidates.length === 0)
    throw notAScan('it has no columns of frequency and level');
  const linear = linearUnitOf(preamble, candidates[0]);
  const levels = candidates.filter((column) => linearUnitOf(preamble, column)?.offsetDb === linear?.offsetDb);

  const unlabelled =
    !FREQUENCY_HEADING.test(frequencies[0].heading) || !LEVEL_HEADING.test(levels[0].heading);
  const namedUnit = levelUnitOf(format, preamble, levels[0]);
  const namesThings = body.every((cells) => cells.some(isName));
  const headedOtherwise =
    !namedUnit?.calibrated &&
    [frequencies[0], levels[0]].every(({ heading }) => heading.trim() !== '') &&
    !FREQUENCY_HEADING.test(frequencies[0].heading) &&
    levels[0].values.some((value) => value > 0);
  if (unlabelled && format === PLAIN_FORMAT && (namesThings || headedOtherwise))
    throw notAScan('no columns are headed as frequency and level');
  return {
    format,
    firstLine: sample.indexOf(rows[start]) + 1,
    endsAtText,
    traces: levels.map(({ index }) => ({
      level: index,
      frequency: (frequencies.filter((column) => column.index < index).pop() ?? frequencies[0]).index,
    })),
    headings: levels.map(({ heading }) => heading.trim()),
    mark: decimalMarkOf(frequencies[0].cells, levels[0].cells),
    frequencyLabel: `${frequencies[0].heading} ${frequencies[0].cells[0]}`,
    levelUnit: linear ?? namedUnit,
    dbPerDecade: linear?.dbPerDecade,
    unlabelled,
  };
}
