// Dates as people type them beside a place. General date parsers take "9:30 Club" for a time and "40 Watt Club" for a year.
import { InputError } from '../../base/errors';
import { sortedBy } from '../../base/lists';

const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
/** An itinerary that ended longer ago than this is taken for next year's. */
const RECENT_DAYS = 30;
/** A date further back than this from the one above it is in the next year, and a nearer one is just out of order. */
const OUT_OF_ORDER_DAYS = 120;

const MONTHS =
  'jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?'.split(
    ' ',
  );
const WEEKDAYS =
  'sun(?:day)? mon(?:day)? tue(?:s|sday)? wed(?:s|nesday)? thu(?:rs?|rsday)? fri(?:day)? sat(?:urday)?'.split(
    ' ',
  );
export const WEEKDAY = `(?:${WEEKDAYS.join('|')})\\b\\.?`;

const MONTH = `((?:${MONTHS.join('|')})(?![a-z]))\\.?`;
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
/** The rest of a run of nights, as in `March 12–14`. */
const MORE_DAYS = '(?:(?:[-–]| ?& ?)\\d\\d?(?:st|nd|rd|th)?(?![\\w/:]))?';
const YEAR = "(?:(?:,? |-|/)(20\\d\\d)|(?:[-/]|,? ['’])(\\d\\d))?";
const CLOCK = '(?:[T ]\\d\\d?:\\d\\d(?::[\\d.]+)?(?: ?[ap]m|Z|[+-][\\d:]{4,5})?(?=\\s*(?:[,;|]|$)))?';

/** Each form, and what its groups hold. `n` is a month, unless the list shows that it writes days first. */
const FORMS = (
  [
    ['(20\\d\\d)[-/.](\\d\\d?)[-/.](\\d\\d?)', 'ymd'],
    ['(\\d\\d?)[-.](\\d\\d?)[-.](20\\d\\d|\\d\\d)', 'ndy'],
    [`(\\d\\d?)/(\\d\\d?)${MORE_DAYS}(?:/(20\\d\\d|\\d\\d))?`, 'ndy'],
    [`${MONTH}-(\\d\\d?)-(20\\d\\d|\\d\\d)`, 'mdy'],
    [`${MONTH}[ -]?${DAY}${MORE_DAYS}${YEAR}`, 'mdyy'],
    [
      `${DAY}${MORE_DAYS}(?: of |[ /-]?)${MONTH}${YEAR}(?! (?:st|street|ave|avenue|rd|road)\\.?(?:,|$))`,
      'dmyy',
    ],
  ] as const
).map(([form, fields]) => ({
  fields,
  pattern: new RegExp(`(^|[^\\w/.@=])(?:(${WEEKDAY})[\\s,]*)?${form}${CLOCK}(?![\\w/]|[.:]\\d)`, 'i'),
}));

export interface WrittenDate {
  text: string;
  year?: number;
  month: number;
  day: number;
  /** From 0 for Sunday, or −1 if none is written. */
  weekday: number;
  isAllFigures: boolean;
}

const indexIn = (names: string[], word = '?'): number =>
  names.findIndex((name) => name.startsWith(word.slice(0, 3).toLowerCase()));

/** The first date in the text, and the text with a comma in the place of each date. */
export function takeDate(text: string): { date: WrittenDate | null; rest: string } {
  const matches = FORMS.flatMap(({ pattern, fields }) => {
    const match = pattern.exec(text);
    return match ? { match, fields } : [];
  });
  if (matches.length === 0) return { date: null, rest: text };
  const [{ match, fields }] = sortedBy(matches, (each) => [each.match.index]);
  const [whole, before, weekday, ...values] = match;
  const valueOf = (letters: string): string =>
    values.find((value, index) => value && letters.includes(fields[index])) ?? '';
  const date = {
    text: whole.slice(before.length),
    year: valueOf('y') ? 2000 + (Number(valueOf('y')) % 100) : undefined,
    month: Number(valueOf('mn')) || indexIn(MONTHS, valueOf('mn')) + 1,
    day: Number(valueOf('d')),
    weekday: indexIn(WEEKDAYS, weekday),
    isAllFigures: fields[0] === 'n',
  };
  return {
    date,
    rest: `${text.slice(0, match.index)}${before},${takeDate(text.slice(match.index + whole.length)).rest}`,
  };
}

/** A cell that is known to hold a date may also hold `3-12`, or a spreadsheet's count of days. */
export function dateInCell(cell: string): WrittenDate | null {
  const text = /^[45]\d{4}(\.\d+)?$/.test(cell)
    ? new Date(SPREADSHEET_EPOCH + Number(cell) * DAY_MS).toISOString()
    : cell.replace(/^(\D*\d\d?)[-.](\d\d?)$/, '$1/$2');
  return takeDate(text).date;
}

function timesFrom(firstYear: number, dates: WrittenDate[]): number[] {
  let earliest = Date.UTC(firstYear, 0, 1);
  return dates.map(({ year, month, day }) => {
    const from = new Date(earliest).getUTCFullYear();
    const time = Date.UTC(year ?? from + Number(Date.UTC(from, month - 1, day) < earliest), month - 1, day);
    earliest = time - OUT_OF_ORDER_DAYS * DAY_MS;
    return time;
  });
}

/**
 * The ISO dates of one list. Missing years run on from those that are written, or else suit the title's year, then the
 * weekdays, and lastly put the list's end after `today`. Throws `InputError` for a day that doesn't exist.
 */
export function resolveDates(
  written: (WrittenDate | null)[],
  today: string,
  titleYear?: number,
): (string | null)[] {
  const given = written.flatMap((date) => date ?? []);
  const figures = given.filter(({ isAllFigures }) => isAllFigures);
  const isDayFirst = figures.some(({ month }) => month > 12) && figures.every(({ day }) => day <= 12);
  const dates = given.map((date) =>
    isDayFirst && date.isAllFigures ? { ...date, month: date.day, day: date.month } : date,
  );
  const stated = dates.findIndex(({ year }) => year);
  const near = dates[stated]?.year ?? titleYear ?? Number(today.slice(0, 4));
  const [times] = sortedBy(
    [near - 1, near, near + 1].map((year) => timesFrom(year, dates)),
    (each) => [
      stated < 0 ? 0 : Math.abs(each[stated] - each[0] - OUT_OF_ORDER_DAYS * DAY_MS),
      each.filter((time) => titleYear && new Date(time).getUTCFullYear() !== titleYear).length,
      each.filter((time, index) => ![-1, new Date(time).getUTCDay()].includes(dates[index].weekday)).length,
      Number(Math.max(...each) < Date.parse(today) - RECENT_DAYS * DAY_MS),
    ],
  );
  return written.map((date) => {
    if (!date) return null;
    const index = given.indexOf(date);
    const resolved = new Date(times[index]);
    if (resolved.getUTCMonth() + 1 !== dates[index].month)
      throw new InputError(`“${date.text}” isn’t a date. Write it like 3/12/2027 or 2027-03-12.`);
    return resolved.toISOString().slice(0, 10);
  });
}

/** One typed date, or null for none. Throws `InputError`. */
export function readDate(text: string, today: string): string | null {
  const { date, rest } = takeDate(text.trim());
  if (/\w/.test(rest)) throw new InputError('Write the date like 3/12, March 12 or 2027-03-12.');
  return resolveDates([date], today)[0];
}
