import { InputError } from '../../base/errors';
import { oneLine } from '../../base/text';
import { MAX_STOPS } from '../../plan/show';
import { readTable } from '../lists/readTable';
import { resolveDates, takeDate } from './dates';
import {
  freeRow,
  headingsOf,
  isTitle,
  rowUnder,
  startsWithWeekday,
  underDates,
  type ItineraryRow,
} from './rows';

const MAX_MEGABYTES = 5;
/** Room for two years of days off. */
const MAX_ROWS = 1000;
const MAX_ROW_LENGTH = 4000;

export interface ItineraryStop extends Pick<ItineraryRow, 'text' | 'venue' | 'queries' | 'namesRegion'> {
  date: string | null;
}

export interface Itinerary {
  stops: ItineraryStop[];
  /** The titles and days off, as written. */
  skipped: string[];
  /** The first line, if it is a title. */
  title: string | null;
}

export function checkItinerarySize(byteLength: number, name: string): void {
  if (byteLength > MAX_MEGABYTES * 2 ** 20)
    throw new InputError(`${name} is too large. The limit is ${MAX_MEGABYTES} MB.`);
}

/** A workbook may have a sheet for each leg, under the same headings, and others for contacts or hotels. */
function routingIn(sheets: string[][][]): { table: string[][]; unread: string[] } {
  const first = sheets.find((rows) => rows.some(headingsOf)) ?? sheets.find(({ length }) => length > 1);
  if (!first) return { table: sheets.flat(), unread: [] };
  const headings = first.find(headingsOf)?.join();
  const others = sheets.filter((rows) => rows !== first && rows.length > 0);
  const legs = others.filter((rows) => headings && rows.find(headingsOf)?.join() === headings);
  return {
    table: [...first, ...legs.flatMap((rows) => rows.slice(rows.findIndex(headingsOf) + 1))],
    unread: others.flatMap((rows) =>
      legs.includes(rows) ? [] : `The sheet that starts “${rows[0].find(Boolean)}”`,
    ),
  };
}

function rowsOf(table: string[][]): { above: string[]; rows: ItineraryRow[] } {
  const headed = table.findIndex(headingsOf);
  const headings = headed < 0 ? null : headingsOf(table[headed]);
  const hasWeekdays = table.filter(startsWithWeekday).length > Math.max(1, table.length / 2);
  const free = (headings ? table.slice(0, headed) : underDates(table)).map((cells) =>
    freeRow(cells, hasWeekdays),
  );
  const isMostlyDated = free.filter(({ date }) => date).length > free.length / 2;
  // What stands above a table, or above a list of dates, is its title unless it is plainly a stop.
  const first = free.findIndex((row) =>
    headings ? row.date && row.namesRegion : !isTitle(row) && (!isMostlyDated || row.date || row.namesRegion),
  );
  const above = free.splice(0, first < 0 ? free.length : first).map(({ line }) => line);
  const body = table.slice(headed + 1).filter((cells) => cells.join() !== table[headed]?.join());
  return { above, rows: [...free, ...(headings ? body.map((cells) => rowUnder(headings, cells)) : [])] };
}

/** Reads a place on each line, or a table. `today` is an ISO date, for dates with no year. Throws `InputError`. */
export async function readItinerary(
  input: Uint8Array | string,
  today: string,
  name = 'The itinerary',
): Promise<Itinerary> {
  checkItinerarySize(input.length, name);
  const tooMany = (count: string): InputError =>
    new InputError(`${name} has ${count}, and a show holds ${MAX_STOPS} stops. Split it into legs.`);
  const { table, unread } = routingIn(await readTable(input, name));
  if (table.length > MAX_ROWS) throw tooMany(`${table.length} rows`);
  if (table.some((cells) => cells.join('').length > MAX_ROW_LENGTH))
    throw new InputError(
      `${name} has a row of over ${MAX_ROW_LENGTH} characters. Put one place on each line.`,
    );
  const { above, rows } = rowsOf(table.map((cells) => cells.map(oneLine)));
  const isStop = (row: ItineraryRow): boolean => row.text !== '' && !isTitle(row);
  const stops = rows.filter(isStop);
  if (stops.length > MAX_STOPS) throw tooMany(`${stops.length} stops`);
  if (stops.length === 0)
    throw new InputError(`${name} has no stops. Put a place on each line, such as “3/12 Atlanta, GA”.`);
  const titleYear = Number(/\b20\d\d\b/.exec(takeDate(above[0] ?? '').rest)) || undefined;
  const dates = resolveDates(
    stops.map(({ date }) => date),
    today,
    titleYear,
  );
  return {
    stops: stops.map(({ text, venue, queries, namesRegion }, index) => ({
      text,
      venue,
      queries,
      namesRegion,
      date: dates[index],
    })),
    skipped: [...above, ...rows.flatMap((row) => (isStop(row) ? [] : row.line)), ...unread],
    title: above[0] ?? null,
  };
}
