// Works out what each column of somebody's table holds.
import { foldText } from '../../../base/text';
import type { Row } from '../containers/row';
import { checkCount } from '../limits';
import { findFigures, isInMicBand, type Figure } from '../text/figures';

export type Role =
  'frequency' | 'backup' | 'name' | 'zone' | 'maker' | 'model' | 'band' | 'use' | 'other' | 'unknown';

export interface Columns {
  headings: string[];
  roles: Role[];
}

/** More than this is a sentence, such as "here are our freqs". */
const MAX_HEADING_WORDS = 3;
const ROLES: [Role, RegExp][] = [
  ['band', /\b(band|block|range)\b/],
  [
    'other',
    /\b(min|max)(imum|freq\w*)?\b|\b(low(er|est)?|high(er|est)?|upper|start|stop|end)\b|^(from|to)\b|\b(from|to)( [km]hz)?$/,
  ],
  ['other', /\b(step|spacing|tolerance|(band)?width|offset|old|prev(ious)?|was|tv)\b/],
  ['other', /\b(serial|asset|price|cost|rate|phone|power|mw|level|dbm?)\b/],
  ['backup', /\b(back ?ups?|spares?|alt|alternate|alternative|reserve|secondary)\b/],
  ['zone', /\bzone\b/],
  ['maker', /\b(maker?|manufacturer|brand|mfr)\b/],
  ['model', /\b(model|series|gear|equipment|system)\b|^(stationary )?device( type)?$|^receiver$/],
  ['use', /^(use|status|type|kind)$/],
  ['frequency', /^(?!.*\bname\b).*(freq|frecuencia|frekven|\b[km]?hz\b)/],
];
/** The first of these that any heading fits marks the names. */
const NAME_HEADINGS = [
  /\b(channel|unit) name\b/,
  /name/,
  /\b(talent|who|actor|performer|artist|person|user|label|character|role)\b/,
  /\b(unit|source|description|assignment|position|input)\b/,
  /\b(mic|transmitter|tx|pack)\b/,
  /\b(channel|chan|ch)\b/,
];

const wordsOf = (heading: string): string =>
  foldText(heading)
    .replace(/[^a-z]+/g, ' ')
    .trim();

function roleOf(heading: string): Role {
  const words = wordsOf(heading);
  if (words.replace(/ (in )?[km]?hz\b/, '').split(' ').length > MAX_HEADING_WORDS) return 'unknown';
  return ROLES.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
}

export function isHeadingRow(cells: string[]): boolean {
  return (
    cells.length > 1 &&
    cells.some((cell) => /fr|hz/i.test(cell) && !/\d\d/.test(cell) && roleOf(cell) === 'frequency') &&
    cells.every((cell) => findFigures(cell).every(({ form }) => form === 'edge'))
  );
}

function soleFigure(cell: string): Figure | undefined {
  return findFigures(cell).find(({ start, end }) => start === 0 && end === cell.length);
}

/** As in a second block of columns with no headings, or under a heading such as `IEM`. */
function holdsFrequencies(rows: Row[], column: number): boolean {
  const figures = rows.flatMap(({ cells }) =>
    /\d/.test(cells[column] ?? '') ? [soleFigure(cells[column])] : [],
  );
  const tuned = figures.filter((figure) => figure && isInMicBand(figure.frequencyKhz));
  return tuned.length > figures.length / 2 && tuned.some((figure) => figure?.form === 'full');
}

export function readColumns(headings: string[], rows: Row[]): Columns {
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), headings.length);
  checkCount(width * rows.length, 'cells');
  const words = Array.from({ length: width }, (_, column) => wordsOf(headings[column] ?? ''));
  const roles = words.map((heading, column): Role => {
    const role = roleOf(heading);
    return role === 'unknown' && !/name/.test(heading) && holdsFrequencies(rows, column) ? 'frequency' : role;
  });
  const unknown = roles.flatMap((role, column) => (role === 'unknown' ? column : []));
  const hasWords = (column: number): boolean =>
    rows.some(({ cells }) => /[^\d\s.,]/.test(cells[column] ?? ''));
  const named = NAME_HEADINGS.map((pattern) => unknown.filter((column) => pattern.test(words[column])));
  const nameColumns =
    named.find((columns) => columns.length > 0) ??
    unknown.filter((column) => !/note|comment/.test(words[column]) && hasWords(column)).slice(0, 1);
  for (const column of nameColumns) roles[column] = 'name';
  return { headings, roles };
}

/** The column of `role` that goes with a column of frequencies, where blocks of columns stand side by side. */
export function columnBeside({ roles }: Columns, role: Role, column: number): number {
  const [left, right] = [roles.lastIndexOf(role, column), roles.indexOf(role, column)];
  const leads = roles.indexOf(role) < roles.indexOf('frequency');
  return right < 0 || (leads && left >= 0) ? left : right;
}
