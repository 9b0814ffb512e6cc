import { InputError } from '../base/errors';
import type { LatLon } from '../base/geo';

const LABELS = /\b(?:latitude|longitude|lat|long|lon|lng|gps)\b\.?\s*[:=]?/gi;
const ONLY_COORDINATES = /^[\dNSEW\s.,;:/()[\]+°º˚'"`´′″‘’“”-]+$/;
const DEGREE_MARK = /[°º˚NSEW]/;
const TOKEN = /[NSEW]|[+-]?\d+(?:\.\d+)?/g;
const DECIMAL_COMMA = /(\d),(?=\d)/g;
const OUT_OF_RANGE =
  'Latitude runs from −90 to 90, longitude from −180 to 180, and minutes and seconds up to 60';

export interface Coordinates extends LatLon {
  note?: string;
}

interface Angle {
  degrees: number;
  hemisphere?: string;
}

const isLetter = (token: string): boolean => token >= 'A';

/** "34,05 -118,24" has two decimal commas. In "34,118" the one comma parts the two numbers. */
function withDecimalPoints(text: string): string {
  const commas = text.match(DECIMAL_COMMA)?.length ?? 0;
  if (text.includes('.') || commas < 2) return text;
  return text.replace(/(\d+),(\d+)/g, '$1.$2');
}

/** Where the second angle begins: at a hemisphere letter, or else halfway. */
function secondAngleAt(tokens: string[]): number {
  const letterAt = tokens.findIndex((token, at) => at > 0 && at < tokens.length - 1 && isLetter(token));
  if (letterAt < 0) return tokens.length / 2;
  return isLetter(tokens[0]) ? letterAt : letterAt + 1;
}

function angleOf(tokens: string[]): Angle | undefined {
  const [hemisphere, ...extraLetters] = tokens.filter(isLetter);
  const numbers = tokens.filter((token) => !isLetter(token));
  const hasEarlyFraction = numbers.slice(0, -1).some((number) => number.includes('.'));
  if (extraLetters.length > 0 || numbers.length === 0 || numbers.length > 3 || hasEarlyFraction)
    return undefined;
  const [whole, minutes = 0, seconds = 0] = numbers.map((number) => Math.abs(Number(number)));
  if (whole >= 1000) return undefined;
  if (minutes >= 60 || seconds > 60) throw new InputError(OUT_OF_RANGE);
  const isNegative = numbers[0][0] === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: (whole + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1), hemisphere };
}

/** Reads decimal degrees, or degrees with minutes and seconds. Gives nothing for text that is neither. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const plain = text
    .replace(LABELS, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .toUpperCase();
  if (!ONLY_COORDINATES.test(plain)) return undefined;
  const tokens = withDecimalPoints(plain).match(TOKEN) ?? [];
  const split = secondAngleAt(tokens);
  if (!Number.isInteger(split) || (tokens.length > 2 && !DEGREE_MARK.test(plain))) return undefined;
  const first = angleOf(tokens.slice(0, split));
  const second = angleOf(tokens.slice(split));
  if (!first || !second) return undefined;

  const isLon = ({ hemisphere }: Angle): boolean => hemisphere === 'E' || hemisphere === 'W';
  const isLat = (angle: Angle): boolean => angle.hemisphere !== undefined && !isLon(angle);
  if ((isLon(first) && isLon(second)) || (isLat(first) && isLat(second))) return undefined;
  const isLabelledLonFirst = /^\W*(?:lon|lng)/i.test(text);
  const isGuessedLonFirst = !first.hemisphere && !isLabelledLonFirst && Math.abs(first.degrees) > 90;
  const [lat, lon] =
    isLon(first) || isLabelledLonFirst || isGuessedLonFirst ? [second, first] : [first, second];
  if (Math.abs(lat.degrees) > 90 || Math.abs(lon.degrees) > 180) throw new InputError(OUT_OF_RANGE);
  return {
    lat: lat.degrees,
    lon: lon.degrees,
    ...(isGuessedLonFirst && { note: 'Read as longitude, then latitude' }),
  };
}
