// What one row of an itinerary says, under headings or without them.
import { foldText, oneLine } from '../../base/text';
import { qualifiersEndingAt } from '../../places/qualifiers';
import { wordsOf } from '../../places/words';
import { dateInCell, takeDate, WEEKDAY, type WrittenDate } from './dates';

const HEADINGS = {
  date: /^((show|shoot|event|start|gig) )?(dates?|day|when)$/,
  venue: /^(venue|location|place|site|stop|hall|theat(er|re)|building|facility)s?( name)?$/,
  address: /^((street|venue|full|location) )?address( \d)?$|^street$/,
  city: /^(city|town|market)( (and )?(state|st))?( zip| (and )?venue)?$|^venue (and )?city$/,
  state: /^(state|st|province|prov|region)( (province|prov|country))?$/,
  zip: /^(zip|postal|post) ?(code)?$/,
  country: /^country$/,
  position: /^(coordinates|gps|lat(itude)?|lon(g|gitude)?|lng)$/,
};
export type Heading = keyof typeof HEADINGS;

const DAY_OFF =
  /^(((\w+ )?days? off|off( day)?|(travel|drive|fly|rest|dark)( day)?|no show)( (in|to|at) .*| home| .*[>→].*| ?\/ ?\w+( \w+)?)?|weekend|cancell?ed|postponed)$/i;
const UNKNOWN = /^(tb[acd]|n\/a|[-–—?]*)$/i;
/** A row's number, a time, a capacity or a fee. */
const FIGURE = /^((day|show|stop) ?)?#?\d{1,4}$|^\$|^([a-z -]+ )?\d\d?(:\d\d ?([ap]m?)?| ?[ap]m)$/i;
const SEPARATOR = /\s*(?:[,;|](?:\s|$)|[()[\]*]|\s[-–—@]\s|[–—]|:\s|^[-•]+|-+$|^\d{1,3}[.)]\s)\s*/;
const LEADING_WEEKDAY = new RegExp(`^[\\s,]*${WEEKDAY}`, 'i');
const ONLY_WEEKDAY = new RegExp(`^${WEEKDAY}$`, 'i');

const TITLE_WORDS =
  /\b(tour|itinerary|schedule|routing|leg|week|dates|locations|shoot|updated|revised|exported|generated|as of|subject to|notes?|total)\b|^#/i;
/** A call sheet's other addresses. */
const ASIDE = /^((nearest )?hospital|hotel|(crew )?parking|production office)\s*:/i;

export interface ItineraryRow {
  /** As it was written. */
  line: string;
  date: WrittenDate | null;
  /** What names the place. Empty for a day off. */
  text: string;
  /** The site's own name, where a column holds it. */
  venue: string;
  /** What to search for, from the most exact. */
  queries: string[];
  namesRegion: boolean;
}

export function isTitle({ line, date, namesRegion }: ItineraryRow): boolean {
  return (
    ASIDE.test(line) || (TITLE_WORDS.test(line) && !namesRegion && !(date && line.startsWith(date.text)))
  );
}

/** What each column holds, if this is a row of headings. */
export function headingsOf(cells: string[]): (Heading | undefined)[] | null {
  const headings = cells.map((cell) => {
    const words = foldText(cell).replace(/\(.*\)|[^a-z0-9]/g, ' ');
    return (Object.keys(HEADINGS) as Heading[]).find((heading) => HEADINGS[heading].test(oneLine(words)));
  });
  const known = headings.filter(Boolean);
  return known.some((heading) => heading !== 'date') && !cells.some((cell) => takeDate(cell).date)
    ? headings
    : null;
}

const joined = (...parts: string[]): string => parts.filter(Boolean).join(', ');
const partsOf = (text: string): string[] =>
  text.split(SEPARATOR).map((part) => part.replace(/^([\s,:]|[-@]\s)+|[\s,:]+$/g, ''));
const isDayOff = (text: string): boolean => partsOf(text).some((part) => DAY_OFF.test(part));

/** The index of the word at which a closing state, ZIP or country starts. */
function regionStart(text: string): number | undefined {
  const words = wordsOf(text);
  return qualifiersEndingAt(words, words.length)[0]?.start;
}

export function rowUnder(headings: (Heading | undefined)[], cells: string[]): ItineraryRow {
  // An unquoted comma in "Atlanta, GA" shifts every cell after it.
  if (cells.slice(headings.length).some(Boolean)) return freeRow(cells, false);
  const [day, venue, address, city, state, zip, country, position] = (Object.keys(HEADINGS) as Heading[]).map(
    (heading) => joined(...cells.filter((cell, index) => headings[index] === heading && !UNKNOWN.test(cell))),
  );
  // A spreadsheet drops a ZIP's leading zeros.
  const town = joined(
    city,
    oneLine(`${state} ${zip.replace(/^\d{3,4}$/, (digits) => digits.padStart(5, '0'))}`),
    country,
  );
  const text = joined(venue, address, town) || position;
  const isOff = isDayOff(text) || cells.some((cell) => DAY_OFF.test(cell) && !/ (in|to|at) /i.test(cell));
  // Without its country, Dublin is in California.
  const looser = state || !country ? [zip, city && joined(city, state)] : [];
  return {
    line: joined(...cells),
    date: dateInCell(headings.includes('date') ? day : joined(...cells)),
    text: isOff ? '' : text,
    venue: city || address || position ? venue : '',
    queries: [position, text, joined(venue, town), city && town, ...looser],
    namesRegion: Boolean(city || position) || regionStart(text) !== undefined,
  };
}

export const startsWithWeekday = (cells: string[]): boolean =>
  LEADING_WEEKDAY.test(takeDate(joined(...cells)).rest);

/** "Sun Valley" and "Friday Harbor" keep their first word, unless the list `hasWeekdays` before its places. */
export function freeRow(cells: string[], hasWeekdays: boolean): ItineraryRow {
  // Commas inside a link were never separators.
  const line = cells.filter(Boolean).join(cells.some((cell) => /https?:|geo:/.test(cell)) ? ',' : ', ');
  const { date, rest } = takeDate(line);
  const place = (hasWeekdays ? rest.replace(LEADING_WEEKDAY, '') : rest).replace(/^day \d+( of \d+)? /i, '');
  const parts = partsOf(place).filter(
    (part) => ![UNKNOWN, FIGURE, ONLY_WEEKDAY].some((form) => form.test(part)),
  );
  const regions = parts.filter((part) => regionStart(part) === 0);
  const names = parts.filter((part) => !regions.includes(part));
  const towns = regions.length > 0 ? names : [];
  return {
    line,
    date,
    venue: '',
    text: isDayOff(place) ? '' : joined(...parts),
    // Columns come in any order, so each name is also tried as the town.
    queries: [
      joined(...parts),
      ...towns.map((town) => joined(...names.filter((name) => name !== town), town, ...regions)),
    ],
    namesRegion: parts.some((part) => regionStart(part) !== undefined),
  };
}

/** Where a date has a line to itself, the lines under it are that day's: one address, or else a place each. */
export function underDates(table: string[][]): string[][] {
  const days: { date?: string[]; lines: string[][] }[] = [];
  for (const cells of table) {
    const { date, rest } = takeDate(joined(...cells));
    const last = days.at(-1);
    if (date && !/\w/.test(rest.replace(LEADING_WEEKDAY, ''))) days.push({ date: cells, lines: [] });
    else if (!date && last?.date) last.lines.push(cells);
    else days.push({ lines: [cells] });
  }
  // A lone date is more likely the list's own.
  if (days.filter(({ date, lines }) => date && lines.length > 0).length < 2) return table;
  return days.flatMap(({ date, lines }) => {
    if (!date) return lines;
    const titles = lines.filter((cells) => isTitle(freeRow(cells, false)));
    const own = lines.filter((cells) => !titles.includes(cells));
    const isOneAddress = own.filter((cells) => freeRow(cells, false).namesRegion).length === 1;
    const places = isOneAddress || own.length === 0 ? [own.flat()] : own;
    return [...places.map((cells) => [...date, ...cells]), ...titles];
  });
}
