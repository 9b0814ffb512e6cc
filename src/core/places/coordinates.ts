import { InputError } from '../base/errors';
import type { LatLon } from '../base/geo';

const LABELS = /["']?\b(?:latitude|longitude|lat|long|lon|lng)(?![a-z])["'.]?\s*[:=]?/gi;
const HEMISPHERE_WORDS = /\b(?:north|south|east|west)\b/gi;
/** "34,05 -118,24" has two decimal commas. In "34,-118" the one comma parts the two numbers. */
const DECIMAL_COMMAS = /(^|[^\d.])(\d{1,3}),(\d+)([ ,;°'"NSEW-]+(?:\d+[°'] ?)*\d{1,3}),(\d+)(?![\d.]*\.\d)/g;

const FRACTION = '(?:\\.\\d+)?';
const DEGREES = '[+-]?\\d{1,3}';
const SIXTIETHS = `\\d{1,2}${FRACTION}`;
/** With marks (34°03'08"), as three or two bare numbers, or as one. Both angles of a pair are written alike. */
const MARKED = `${DEGREES}${FRACTION} ?°(?: ?${SIXTIETHS}(?![\\d.°]) ?(?:'(?: ?${SIXTIETHS}(?![\\d.°]) ?"?)?)?)?`;
const SPACED = [`${DEGREES}[ :-]\\d{1,2}[ :-]${SIXTIETHS}`, `${DEGREES}[ :-]${SIXTIETHS}'?`];
const DECIMAL = `${DEGREES}${FRACTION}°?`;
const BETWEEN = '(?:[ ,;/|&()]|AND )';
const LETTERED = [MARKED, ...SPACED, DECIMAL].flatMap((angle) => [`${angle} ?[NSEW]`, `[NSEW]:? ?${angle}`]);
const PAIRS = [
  ...LETTERED.map((angle) => `(${angle})${BETWEEN}*(?:- )?(${angle})`),
  ...[MARKED, DECIMAL].map((angle) => `(${angle})(?:${BETWEEN}+|(?=-))((?:- )?${angle}(?: ?W)?)`),
].map((pair) => new RegExp(`(^|[^\\w.$])${pair}(?!\\w|\\.\\d)`, 'g'));

const OUT_OF_RANGE =
  'Latitude runs from −90 to 90, longitude from −180 to 180, and minutes and seconds up to 60';

export interface Position extends LatLon {
  note?: string;
  /** Nothing said which number is the latitude, so the two may be the other way round. */
  mayBeSwapped?: boolean;
}

interface Angle {
  degrees: number;
  axis?: 'lat' | 'lon';
}

/** Capitals, single spaces, no labels, and one spelling of each mark. */
function plainly(text: string): string {
  return text
    .replace(LABELS, ' ')
    .replace(HEMISPHERE_WORDS, (word) => word[0])
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]|DEG(?:REES)?\b/g, '°')
    .replace(/(\d)D ?(\d+)M ?([\d.]+)S/g, `$1°$2'$3"`)
    .replace(/[`´′‘’]/g, "'")
    .replace(/''|[″“”]/g, '"')
    .replace(/[\s\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .replace(DECIMAL_COMMAS, '$1$2.$3$4.$5');
}

function angleOf(text: string): Angle {
  const [whole, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  const size = minutes >= 60 || seconds > 60 ? Infinity : whole + minutes / 60 + seconds / 3600;
  const axis = /[NS]/.test(text) ? 'lat' : /[EW]/.test(text) ? 'lon' : undefined;
  return { degrees: /^\D*-|[SW]/.test(text) ? -size : size, axis };
}

function positionOf(first: Angle, second: Angle): Position | undefined {
  if (first.axis && first.axis === second.axis) return undefined;
  const [lat, lon] = (first.axis === 'lon' ? [second, first] : [first, second]).map(({ degrees }) => degrees);
  const mayBeSwapped = !second.axis && Math.abs(lon) <= 90;
  const isOnEarth = Math.abs(lat) <= (mayBeSwapped ? 180 : 90) && Math.abs(lon) <= 180;
  return isOnEarth ? { lat, lon, mayBeSwapped } : undefined;
}

/** Among other words, times ("7.30 - 19.30"), prices and street grids ("50 N 100 W") come in pairs too. */
function isUnmistakable(first: string, second: string): boolean {
  const both = (pattern: RegExp): boolean => pattern.test(first) && pattern.test(second);
  return both(/\.\d{4}/) || (both(/[NSEW°]/) && both(/\d\D+\d/));
}

/** Fewer decimals will do with a minus sign, unless a number follows that is the likelier partner. */
function isSignedPair(written: string, after: string): boolean {
  return !/^[ ,]+\d+\.\d{4}/.test(after) && /\.\d.*\.\d/.test(written) && /(?:^|[ ,;/])-\d/.test(written);
}

/** Every pair of coordinates in the text, in order: decimal degrees, or degrees with minutes and seconds. */
export function findCoordinates(text: string): Position[] {
  let rest = plainly(text);
  const found: { at: number; position: Position }[] = [];
  for (const pattern of /\d/.test(rest) ? PAIRS : []) {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(rest); match; match = pattern.exec(rest)) {
      const [whole, opening, first, second] = match;
      const at = match.index + opening.length;
      const written = whole.slice(opening.length);
      const [before, after] = [rest.slice(0, at), rest.slice(at + written.length)];
      const isAlone = found.length === 0 && !/\w/.test(before + after);
      const position = positionOf(angleOf(first), angleOf(second));
      if (isAlone && !position) throw new InputError(OUT_OF_RANGE);
      if (position && (isAlone || isUnmistakable(first, second) || isSignedPair(written, after))) {
        found.push({ at, position });
        rest = before + '#'.repeat(written.length) + after;
      }
      // The second number of a false pair may be the first of a true one.
      pattern.lastIndex = at + 1;
    }
  }
  return found.sort((a, b) => a.at - b.at).map(({ position }) => position);
}
