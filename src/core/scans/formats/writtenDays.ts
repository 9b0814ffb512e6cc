// The date that an instrument wrote at the top of its file.

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** A clock that was never set says 1970, 1980 or 2000. */
const YEAR = '(20(?!00)\\d\\d)';
const MONTH = `(${MONTHS.join('|')})[a-z]*\\.?`;
const dateOf = (pattern: string): RegExp => new RegExp(`(?:^|[^\\d.])${pattern}(?!\\d)`, 'i');
const YEAR_FIRST = dateOf(`${YEAR}([-/.])(\\d\\d?)\\2(\\d\\d?)`);
const YEAR_LAST = dateOf(`(\\d\\d?)([-/.])(\\d\\d?)\\2${YEAR}`);
const NAME_FIRST = dateOf(`${MONTH} +(\\d\\d?),? ${YEAR}`);
const NAME_SECOND = dateOf(`(\\d\\d?)[-. ]${MONTH}[-. ]${YEAR}`);
const ABOUT_THE_INSTRUMENT = /calib|\bcal[\s._]|firmware|\bbuil[dt]/i;

type Parts = [year: string, month: string, day: string];

function readingsIn(line: string): Parts[] {
  const numberOf = (month: string): string => String(MONTHS.indexOf(month.toLowerCase()) + 1);
  let match;
  if ((match = YEAR_FIRST.exec(line))) return [[match[1], match[3], match[4]]];
  if ((match = NAME_FIRST.exec(line))) return [[match[3], numberOf(match[1]), match[2]]];
  if ((match = NAME_SECOND.exec(line))) return [[match[3], numberOf(match[2]), match[1]]];
  if (!(match = YEAR_LAST.exec(line))) return [];
  const [, first, mark, second, year] = match;
  const monthFirst: Parts = [year, first, second];
  const dayFirst: Parts = [year, second, first];
  return mark === '/' ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
}

function daysIn(line: string): string[] {
  return readingsIn(line).flatMap((parts) => {
    const [year, month, day] = parts.map(Number);
    const date = new Date(Date.UTC(year, month - 1, day));
    return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : [];
  });
}

/**
 * The days that the file's date may mean, likeliest first: `3/9/2026` has two readings. A line that names
 * itself a date comes before a title, which may hold the date of the show.
 */
export function writtenDaysIn(head: string): string[] {
  const lines = head.split(/[\r\n]+/).filter((line) => !ABOUT_THE_INSTRUMENT.test(line));
  const labelled = lines.flatMap((line) => /(\b|start)date.*/i.exec(line)?.[0] ?? []);
  return [...labelled, lines.join('\n')].map(daysIn).find((days) => days.length > 0) ?? [];
}
