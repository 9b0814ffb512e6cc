import Papa from 'papaparse';
import { checkCount } from '../limits';
import type { Row } from './row';

/** The earlier wins a tie, since commas also stand in names and figures. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINES = 200;

export function splitLines(text: string): string[] {
  checkCount(text.length, 'characters of text');
  const lines = text.split(/\r*\n|[\r\f\u2028\u2029]/);
  checkCount(lines.length, 'rows');
  for (const line of lines) checkCount(line.length, 'characters on one line');
  return lines;
}

/** A quote that is never closed is just a character. */
function splitLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return (errors.length > 0 ? line.split(delimiter) : (data[0] ?? [])).map((cell) => cell.trim());
}

/** Papa's own guess looks at ten lines, and titles above a table mislead it. */
function chooseDelimiter(lines: string[], isHeading?: (cells: string[]) => boolean): string {
  const sample = lines.filter(Boolean).slice(0, SAMPLE_LINES);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = sample.filter((line) => line.includes(delimiter)).map((line) => splitLine(line, delimiter));
    const rowsByWidth = new Map<number, number>();
    for (const { length } of rows)
      if (length > 1) rowsByWidth.set(length, (rowsByWidth.get(length) ?? 0) + 1);
    return Math.max(0, ...rowsByWidth.values()) + (isHeading && rows.some(isHeading) ? SAMPLE_LINES : 0);
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Splits at the delimiter that gives a row of headings, and the most rows of one width. */
export function splitRows(text: string, isHeading?: (cells: string[]) => boolean): Row[] {
  const lines = splitLines(text.replace(/^sep=.[\r\n]+/, ''));
  const delimiter = chooseDelimiter(lines, isHeading);
  const whole = lines.join('\n');
  const rows: Row[] = [];
  let start = 0;
  Papa.parse<string[]>(whole, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const record = whole.slice(start, meta.cursor).replace(/\n$/, '');
      start = meta.cursor;
      if (errors.length === 0) rows.push({ cells: data.map((cell) => cell.trim()), line: record });
      // A stray quote would swallow the lines after it.
      else for (const line of record.split('\n')) rows.push({ cells: splitLine(line, delimiter), line });
    },
  });
  return rows;
}
