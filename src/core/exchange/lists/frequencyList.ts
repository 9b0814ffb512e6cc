import Papa from 'papaparse';
import { InputError } from '../../base/errors';
import { readFrequencyLine, tidyName, type ListedFrequency } from './frequencyLine';

export type { ListedFrequency };

const MAX_LIST_CHARACTERS = 200_000;
const MAX_LINE_CHARACTERS = 20_000;
const DELIMITERS = ['\t', ';', ',', '|'];
const FREQUENCY_HEADING = /freq|[km]hz/i;
const OTHER_KHZ_HEADING = /min|max|low|high|start|stop|range|band|step|spacing|tolerance/i;
const NAME_HEADINGS = [/name/i, /unit|label|talent|user|mic|transmitter/i];
/** Wireless Systems Manager's rows for a band and for a range to avoid, which are not carriers. */
const WSM_RANGE_TYPES = ['2', '3'];
const SUMMARY_ROW = /^\W*(?:(?:grand |sub)?totals?|sum|average)\s*(?:[^\w\s]|\t)/i;
/** What a spreadsheet or script leaves where a frequency was lost. */
const LOST_VALUE = /^(?:#.+|nan|-?inf(?:inity)?|[\d.,]*[1-9][\d.,]*)$/i;

interface Table {
  delimiter: string;
  headings: string[];
  frequencyColumns: number[];
  nameColumn: number;
}

function splitCells(line: string, delimiter: string): string[] {
  return (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map((cell) => cell.trim());
}

/** The table that this line is the header of, if it is one. */
function readHeader(line: string): Table | undefined {
  if (!FREQUENCY_HEADING.test(line) || /\d{3}/.test(line)) return undefined;
  for (const delimiter of DELIMITERS) {
    const headings = splitCells(line, delimiter).map((heading) => heading.toLowerCase());
    const frequencyColumns = headings.flatMap((heading, column) =>
      FREQUENCY_HEADING.test(heading) && !OTHER_KHZ_HEADING.test(heading) ? [column] : [],
    );
    if (headings.length < 2 || frequencyColumns.length === 0) continue;
    const nameColumns = NAME_HEADINGS.map((pattern) =>
      headings.findIndex((heading, column) => pattern.test(heading) && !frequencyColumns.includes(column)),
    );
    const nameColumn = nameColumns.find((column) => column >= 0) ?? (frequencyColumns[0] === 0 ? 1 : 0);
    return { delimiter, headings, frequencyColumns, nameColumn };
  }
  return undefined;
}

/** A row that doesn't fit its table is read as an ordinary line. */
function readRow(
  line: string,
  { delimiter, headings, frequencyColumns, nameColumn }: Table,
): ListedFrequency[] {
  if (SUMMARY_ROW.test(line)) return [];
  const cells = splitCells(line, delimiter);
  if (cells.slice(headings.length).some(Boolean)) return readFrequencyLine(line);
  if (headings.includes('minfrequency') && WSM_RANGE_TYPES.includes(cells[headings.indexOf('type')]))
    return [];
  const name = frequencyColumns.includes(nameColumn) ? undefined : tidyName(cells[nameColumn] ?? '');
  const found = cells.flatMap((cell, column) => {
    // A column such as "Spare" holds frequencies too, though its heading doesn't say so.
    const looksTuned = /^\d{3}[.,]\d{3}$/.test(cell) && !OTHER_KHZ_HEADING.test(headings[column] ?? '');
    return frequencyColumns.includes(column) || looksTuned ? readFrequencyLine(cell) : [];
  });
  if (found.length === 0) {
    const elsewhere = readFrequencyLine(line);
    const lost = frequencyColumns.map((column) => cells[column] ?? '').find((cell) => LOST_VALUE.test(cell));
    if (lost && elsewhere.length === 0) throw new InputError(`"${lost}" is not a frequency.`);
    return elsewhere;
  }
  // A row may give its frequency in both MHz and kHz.
  const distinctKhz = [...new Set(found.map(({ frequencyKhz }) => frequencyKhz))];
  return distinctKhz.map((frequencyKhz) => (name ? { name, frequencyKhz } : { frequencyKhz }));
}

/** Reads a typed, pasted or saved list. Throws `InputError`, naming the line, sooner than guess. */
export function readFrequencyList(text: string): ListedFrequency[] {
  if (text.length > MAX_LIST_CHARACTERS) {
    throw new InputError(`The list is too long. The limit is ${MAX_LIST_CHARACTERS} characters.`);
  }
  if (text.includes('\0'))
    throw new InputError('This is not a text file. Save the list as CSV or text in UTF-8.');
  let table: Table | undefined;
  return text
    .replace(/[\ufeff\u200b\u200e\u200f]/g, '')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((line, index) => {
      try {
        if (line.length > MAX_LINE_CHARACTERS)
          throw new InputError(`it is over ${MAX_LINE_CHARACTERS} characters long.`);
        table = readHeader(line) ?? table;
        if (line.trim() === '') return [];
        return table ? readRow(line, table) : readFrequencyLine(line);
      } catch (error) {
        throw error instanceof InputError ? new InputError(`Line ${index + 1}: ${error.message}`) : error;
      }
    });
}
