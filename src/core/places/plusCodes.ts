import { decode, expand } from 'pluscodes';
import type { LatLon } from '../base/geo';

const DIGIT = '[2-9CFGHJMPQRVWX]';
/** Digits after the second past the plus place a point within 14 m. They are dropped, as `expand` misreads them. */
export const PLUS_CODE = new RegExp(
  `\\b(?!\\d+\\+\\d+\\b)((?:${DIGIT}{2}){2,4}\\+${DIGIT}{2})${DIGIT}{0,5}\\b`,
  'gi',
);
const FULL_LENGTH = 11;

export interface PlusCode {
  code: string;
  /** A short code repeats every degree, and needs the town that is written with it. */
  isShort: boolean;
  textAfter: string;
}

export function findPlusCodes(text: string): PlusCode[] {
  return [...text.matchAll(PLUS_CODE)].map(({ 0: written, 1: code, index }) => ({
    code: code.toUpperCase(),
    isShort: code.length < FULL_LENGTH,
    textAfter: text.slice(index + written.length).split(PLUS_CODE)[0],
  }));
}

export function pointOfPlusCode(code: string, town?: LatLon): LatLon | undefined {
  const full = town ? expand(code, { latitude: town.lat, longitude: town.lon }) : code;
  const area = full && decode(full);
  return area ? { lat: area.latitude, lon: area.longitude } : undefined;
}
