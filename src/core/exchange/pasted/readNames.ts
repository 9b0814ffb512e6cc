import Papa from 'papaparse';
import { InputError } from '../../base/errors';
import { oneLine } from '../../base/text';
import { unusedNickname } from '../../gear/catalogue';
import { gearItemSchema, unitNameSchema } from '../../gear/gearItem';

const MAX_LENGTH = 20_000;
const MAX_NAMES = Number(gearItemSchema.shape.quantity.maxValue);
const MARKER = /^(\(?#?\d{1,2}\s*([.):](?!\d)|[-–—]\s)|#\d{1,2}\s|[-–—*]\s|[•·])\s*/;
const HEADING = /^((unit )?names?|units?|cast|talent|characters?|actors?|.*:)$/i;

const rowsOf = (text: string, delimiter: string): string[][] =>
  Papa.parse<string[]>(text, { delimiter, skipEmptyLines: 'greedy' }).data;

function alongLine(line: string): string[] {
  const delimiter = ['\t', ';', ','].find((each) => line.includes(each));
  return delimiter ? rowsOf(line, delimiter).flat() : line.split(/\s(?=\d{1,2}[.)]\s)/);
}

/** Of a spreadsheet's row, the first cell that is more than a row number. */
function nameCell(line: string): string {
  const cells = line.split('\t').filter((cell) => cell.trim());
  return cells.find((cell) => !/^(#|no\.?|[\d.\s]+)$/i.test(cell)) ?? cells[0];
}

/** A bare number is a name's own, as in 50 Cent, unless the whole list counts up from 1. */
function withoutCount(names: string[]): string[] {
  const counts = names.every((name, index) => new RegExp(`^0?${index + 1}[\\s,;]+\\S`).test(name));
  return counts && names.length > 1 ? names.map((name) => name.replace(/^\d+[\s,;]+/, '')) : names;
}

/** Distinct unit names, from one to a line, or from one line of them. */
export function readNames(text: string): string[] {
  if (text.length > MAX_LENGTH) throw new InputError(`That is too long. Paste up to ${MAX_NAMES} names.`);
  const lines = text.split(/[\r\n\u2028]+/).filter((line) => line.trim());
  const cells = (lines.length === 1 ? alongLine(lines[0]) : lines.map(nameCell))
    .map((cell) =>
      oneLine(cell)
        .replace(MARKER, '')
        .replace(/\s*[,;]$/, ''),
    )
    .filter(Boolean);
  const listed = withoutCount(cells.length > 1 && HEADING.test(cells[0]) ? cells.slice(1) : cells);
  if (listed.length > MAX_NAMES) {
    throw new InputError(`That is ${listed.length} names, and an item holds ${MAX_NAMES} units.`);
  }
  const names: string[] = [];
  for (const each of listed) {
    const { data, error } = unitNameSchema.safeParse(unusedNickname(each, names));
    if (error) throw new InputError(`Name ${names.length + 1} is too long. ${error.issues[0].message}.`);
    names.push(data);
  }
  return names;
}
