// Reads typed or pasted text from its end, where an address keeps its country, postcode and state.
import { foldWords } from './fold';
import { regionsNamed, regionsOfCountryNamed, type Region } from './regions';

const MAX_REGION_WORDS = 4;
const UNIT = /(?:\b(?:suite|ste|apt|unit|room|bldg|building|floor)\b\.?\s*#?|#)\s*[a-z]?-?\d+[a-z]?\b/gi;
const PHONE = /(?:\+?\b1[ .-]?)?\(?\b\d{3}\)?[ .-]\d{3}[ .-]\d{4}\b/g;
const ZIP_PLUS_FOUR = /\b(\d{5})[ \u2010-\u2015-]?\d{4}\b/g;
const FOREIGN_POSTCODES: [country: string, pattern: RegExp][] = [
  ['canada', /\b[a-z]\d[a-z] ?\d[a-z]\d\b/i],
  ['uk', /\b[a-z]{1,2}\d[a-z\d]? ?\d(?!st|nd|rd|th)[a-z]{2}\b|\b(?:[ew]c|[ns]w|se)\d{1,2}[a-z]?\s*$/i],
];

/** Folded words, grouped as commas and line breaks grouped them. No part is empty. */
export type Parts = string[][];

/** One way to read the text: a name or an address, and the regions that it must lie in, if any were given. */
export interface Reading {
  parts: Parts;
  regions?: Region[];
  zip?: string;
}

export function isZip(word: string): boolean {
  return /^\d{5}$/.test(word);
}

export function dropLastWords(parts: Parts, count: number): Parts {
  const kept = parts[parts.length - 1].slice(0, -count);
  return kept.length > 0 ? [...parts.slice(0, -1), kept] : parts.slice(0, -1);
}

/** The last one, two or more words of the last part, longest first. */
export function endingsOf(parts: Parts, maxWords: number): string[][] {
  const last = (parts[parts.length - 1] ?? []).slice(-maxWords);
  return last.map((_, index) => last.slice(index));
}

function regionsOrCountryNamed(text: string): Region[] {
  return [...regionsNamed(text), ...regionsOfCountryNamed(text)];
}

/** Moves a closing state or country out of the words, when it agrees with what was read after it. */
function takeRegion(reading: Reading): Reading | undefined {
  for (const ending of endingsOf(reading.parts, MAX_REGION_WORDS)) {
    const regions = regionsOrCountryNamed(ending.join('')).filter(
      (region) => reading.regions?.includes(region) ?? true,
    );
    if (regions.length > 0)
      return { ...reading, parts: dropLastWords(reading.parts, ending.length), regions };
  }
  return undefined;
}

function takeZip(reading: Reading): Reading | undefined {
  const [word] = endingsOf(reading.parts, 1)[0] ?? [''];
  return isZip(word) && !reading.zip
    ? { ...reading, parts: dropLastWords(reading.parts, 1), zip: word }
    : undefined;
}

/** A state and a ZIP close an address. What follows on a call sheet is a gate, a stage or a contact. */
function cutAfterStateAndZip(parts: Parts): Parts {
  for (let index = parts.length - 1; index >= 0; index--) {
    const zipAt = parts[index].findIndex((word, at) => at > 0 && isZip(word));
    if (zipAt < 0) continue;
    const before = [...parts.slice(0, index), parts[index].slice(0, zipAt)];
    const after = [...parts[index].slice(zipAt + 1), ...parts.slice(index + 1).flat()];
    const state = takeRegion({ parts: before });
    const isHouseNumber = takeRegion({ parts: [after] }) !== undefined || after.some(isZip);
    if (state && !isHouseNumber) return [...parts.slice(0, index), parts[index].slice(0, zipAt + 1)];
  }
  return parts;
}

/**
 * The text as it stands, then with each closing country, ZIP and state taken off in turn. All are kept, since
 * "Port Washington" is a name and "Seattle Washington" is not.
 */
export function readingsOf(text: string): Reading[] {
  const postcode = FOREIGN_POSTCODES.find(([, pattern]) => pattern.test(text));
  const parts = (postcode ? text.replace(postcode[1], ',') : text)
    .replace(PHONE, ',')
    .replace(UNIT, ',')
    .replace(ZIP_PLUS_FOUR, '$1')
    .split(/[,;|\n\r\t\u00b7\u2022]| [\u2013\u2014-] /)
    .map(foldWords)
    .filter((words, index) => words.length > 0 && (index === 0 || words[words.length - 1] !== 'county'));
  const readings: Reading[] = [];
  let reading: Reading | undefined = {
    parts: cutAfterStateAndZip(parts),
    regions: postcode && regionsOfCountryNamed(postcode[0]),
  };
  for (; reading; reading = takeZip(reading) ?? takeRegion(reading)) readings.push(reading);
  return readings;
}
