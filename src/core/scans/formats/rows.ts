// Delimited text to rows of cells, a piece at a time, with one row for each line.
import Papa from 'papaparse';
import { kindOf } from './numbers';
import { lineBatches } from './textPieces';

const SAMPLE_LENGTH = 6000;
/** Where the comma is both the delimiter and the decimal mark: `470,025,-98,5`, less any zero fraction. */
const POINT_WITH_COMMAS = /^(\d{1,4},\d+, ?-\d+(,\d+)?|\d+, ?-\d+,\d+) *$/gm;
const SWEEP_WITH_COMMAS = /Milliseconds,\d{4},\d{3},\d{4},|^\d+(,-\d+(,\d)?){20}/m;
/** `1,470000,-98` has the same shape, but its rows count up. */
const NUMBERED_ROWS = /^1,\d+, ?-\d+ *\n2,\d+, ?-\d+ *\n3,/m;
/** A tinySA puts a comma after the frequency, but only spaces between its traces. A spreadsheet may quote them. */
const COMMA_THEN_SPACES = /^"?([^\s,;"]+)"?[,;]"?(?=( +|[-−])[^\s,;]+ +[-−\d])/gm;
/** What is left of a level such as −104 or −98 when the file ends inside it. */
const CUT_LEVEL = /^\s*-(\d|1[0-4])?$/;

interface Dialect {
  delimiter: string;
  rewrite?: (text: string) => string;
}

const DIALECTS: Dialect[] = [
  ...['\t', ';', '|', ','].map((delimiter) => ({ delimiter })),
  {
    delimiter: '\t',
    rewrite: (text) =>
      text.replace(COMMA_THEN_SPACES, '$1 ').replace(/[ \t]+(?![ \t]|[([]|[kMG]?Hz|dB)/g, '\t'),
  },
];
const COMMAS_FOR_BOTH: Dialect = {
  delimiter: ',',
  rewrite: (text) =>
    text
      .replace(/^(\d{1,4}),(\d+)(?=,)/gm, '$1.$2')
      .replace(/(,\d{4}),(\d{3})(?=,|$)/gm, '$1.$2')
      .replace(/(, ?-\d+),(\d+)(?=,| *$)/gm, '$1.$2'),
};

export interface RowBatch {
  rows: string[][];
  progress: number;
}

function parseLines(lines: string, { delimiter, rewrite }: Dialect): string[][] {
  const text = rewrite ? rewrite(lines) : lines;
  // Papa's fast mode is the slower one in V8, and barely quicker in Hermes.
  const parse = (part: string): string[][] =>
    Papa.parse<string[]>(part, { delimiter, newline: '\n', fastMode: false }).data;
  const rows = text === '' ? [['']] : parse(text);
  if (!text.includes('"')) return rows;
  // No scan quotes a line break, so a stray quote in a title must not swallow the lines after it.
  const each = text.split('\n');
  return rows.length === each.length ? rows : each.map((line) => parse(line)[0] ?? ['']);
}

function usesCommasForBoth(sample: string): boolean {
  if (SWEEP_WITH_COMMAS.test(sample)) return true;
  const points = sample.match(POINT_WITH_COMMAS)?.length ?? 0;
  return points > sample.split('\n').length / 2 && !NUMBERED_ROWS.test(sample);
}

/** The dialect that yields most numbers. Papa's own guess is misled by preambles and decimal commas. */
function* findDialect(text: string): Generator<void, Dialect> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (usesCommasForBoth(sample)) return COMMAS_FOR_BOTH;
  let best = { dialect: DIALECTS[0], score: 0 };
  for (const dialect of DIALECTS) {
    if (!dialect.rewrite && !sample.includes(dialect.delimiter)) continue;
    let score = 0;
    for (const cells of parseLines(sample, dialect)) {
      const kinds = cells.map(kindOf);
      const numbers = kinds.filter((kind) => kind === 'number' || kind === 'missing').length;
      if (numbers > 1) score += numbers - kinds.filter((kind) => kind === 'text').length / 2;
    }
    if (score > best.score) best = { dialect, score };
    yield;
  }
  return best.dialect;
}

/** A file that stops in the middle of a level would otherwise end on a false, very strong signal. */
function dropCutLevel(cells: string[], before: readonly string[]): void {
  const last = cells.length - 1;
  const neighbour = before[last] ?? '';
  if (CUT_LEVEL.test(cells[last]) && /^\s*-([2-9]\d|\d{3})/.test(neighbour)) cells[last] = '';
}

export function* rowBatches(input: Uint8Array | string): Generator<RowBatch, void> {
  let dialect: Dialect | undefined;
  let previous: string[] = [];
  for (const { text, ahead, progress } of lineBatches(input)) {
    for (const search = findDialect(`${text}\n${ahead}`.trimEnd()); !dialect;) {
      const step = search.next();
      if (step.done) dialect = step.value;
      else yield { rows: [], progress };
    }
    const rows = parseLines(text, dialect);
    if (progress === 1) dropCutLevel(rows[rows.length - 1], rows[rows.length - 2] ?? previous);
    previous = rows[rows.length - 1];
    yield { rows, progress };
  }
}
