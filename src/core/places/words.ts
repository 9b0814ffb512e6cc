// Typed or pasted text as folded words that remember their commas, and whether they spell a street.
import { foldWords } from './fold';

/** Numbers that are neither ZIP codes nor house numbers, though they may look like one. */
const PHONE = /(?:\+?\b1[ .-]?)?\(?\b\d{3}(?:\) ?|[ .-])\d{3}[ .-]\d{4}\b/g;
const NUMBERED_THING =
  /(?:\b(?:suite|ste|apt|unit|room|rm|bldg|building|floor|(?:p\.? ?o\.? )?box|ext|permit|job|(?:gate|door) code)\b[.:]?\s*#?|#)\s*[a-z]?-?\d+[a-z]?\b/gi;
/** The day's schedule names no place: "load-in" is not in Indiana, nor "5pm MT" in Montana. */
const SCHEDULE =
  /\b(?:load|check|get)[ -](?:in|out)\b|\b\d{1,2}(?:[:.]\d\d)? ?[ap]m\b(?: [ecmp][sd]?t\b(?!\.? [a-z]))?/gi;
/** Nor does "ask for Madison". */
const PERSON = /\b(?:ask for|contact|attn|c\/o)[.:]? +[a-z]+/gi;
const DATE_OR_FRACTION = /\b\d{1,2}\/\d{1,2}(?:\/\d{2,4})?\b|\b\d{1,3}\.\d{3,}/g;
const STATE_TOUCHING_ZIP = /\b([A-Z]{2})(\d{5})\b/g;
const ZIP_PLUS_FOUR = /\b(\d{5})[\u2010-\u2015-]?\d{4}\b|\b(\d{5}) \d{4}$/gm;
/** The gazetteer has no foreign postcodes, so each stands for its country. */
const CANADIAN_POSTCODE = /\b[abceghj-nprstvxy]\d[a-z] ?\d[a-z]\d\b/gi;
const UK_POSTCODE =
  /\b[a-z]{1,2}\d[a-z\d]? ?\d(?!st|nd|rd|th)[abd-hjlnp-uw-z]{2}\b|\b(?:[ew]c|[ns]w|se)\d{1,2}[a-z]?\s*$/gi;
const COUNTY = /^(?:[a-z]+ ){1,3}county$/;
const PART_BREAK = /[,;:|/@()[\]\n\r\t\u00b7\u2022\u2014]| [\u2013-] /;

export const STREET_ENDS = new Set(
  `st street ave av avenue rd road blvd boulevard dr drive ln lane ct court pl place way pkwy parkway hwy highway
  cir circle ter terrace trl trail loop pike tpke turnpike fwy freeway expy plaza plz broadway`.split(/\s+/),
);
const QUADRANTS = new Set('n s e w ne nw se sw north south east west'.split(' '));
/** In "Stage 4 Atlanta on Memorial Dr" the 4 is no house number. */
const PROSE = new Set(['and', 'at', 'in', 'near', 'off', 'on', 'the', 'to', 'via']);
const MAX_STREET_WORDS = 6;

export interface Word {
  text: string;
  /** A part is what stands between commas, brackets, line breaks and the like. */
  startsPart: boolean;
  endsPart: boolean;
  /** Tells the state in "Gary IN" from the word "in". */
  isCapitals: boolean;
  /** From a house number to the end of its street's name. */
  inStreet: boolean;
}

export const isNumber = (text: string): boolean => /^\d+[a-z]?$/.test(text);
export const isZip = (text: string): boolean => /^\d{5}$/.test(text);
/** Written as a state's or a country's code is. */
export const isCode = ({ text, isCapitals, startsPart }: Word): boolean =>
  isCapitals && startsPart && /^[a-z]{2}$/.test(text);
export const textsOf = (words: Word[]): string[] => words.map(({ text }) => text);

/** Where the street that follows a house number ends, or 0 when none does. */
function streetEnd(texts: string[], numberAt: number): number {
  const name = texts.slice(numberAt + 1, numberAt + 1 + MAX_STREET_WORDS);
  const last = name.findIndex((text, at) => STREET_ENDS.has(text) && (at > 0 || text === 'broadway'));
  // Albuquerque writes "123 Lincoln NE", which is not in Nebraska.
  if (last < 0) return numberAt === 0 && QUADRANTS.has(name[1]) ? 3 : 0;
  if (name.slice(1, last).some((text) => PROSE.has(text))) return 0;
  return numberAt + last + (QUADRANTS.has(name[last + 1]) ? 3 : 2);
}

function wordsOfPart(part: string): Word[] {
  const texts = foldWords(part);
  const capitals = foldWords(part.replace(/\S*[a-z]\S*/g, ''));
  let streetUntil = 0;
  return texts.map((text, at) => {
    if (isNumber(text)) streetUntil = Math.max(streetUntil, streetEnd(texts, at));
    const [startsPart, endsPart] = [at === 0, at === texts.length - 1];
    return { text, startsPart, endsPart, isCapitals: capitals.includes(text), inStreet: at < streetUntil };
  });
}

export function wordsOf(text: string): Word[] {
  return text
    .replace(DATE_OR_FRACTION, ' ')
    .replace(PHONE, ',')
    .replace(SCHEDULE, ',')
    .replace(PERSON, ',')
    .replace(NUMBERED_THING, ',')
    .replace(STATE_TOUCHING_ZIP, '$1 $2')
    .replace(ZIP_PLUS_FOUR, '$1$2')
    .replace(CANADIAN_POSTCODE, ',Canada,')
    .replace(UK_POSTCODE, ',UK,')
    .split(PART_BREAK)
    .map(wordsOfPart)
    .filter((part, index) => index === 0 || !COUNTY.test(textsOf(part).join(' ')))
    .flat();
}

/** The runs of words within one part that stop just before `end`, longest first. */
export function runsEndingAt(words: Word[], end: number, maxWords: number): Word[][] {
  const runs: Word[][] = [];
  for (let start = end - 1; start >= Math.max(0, end - maxWords); start--) {
    runs.unshift(words.slice(start, end));
    if (words[start].startsPart) break;
  }
  return runs;
}

/** All the words of one part that come before `end`. */
export function partBefore(words: Word[], end: number): Word[] {
  let start = end - 1;
  while (start > 0 && !words[start].startsPart) start--;
  return words.slice(start, end);
}

/** The words part by part, cut also at each word that `isGap` picks. */
export function runsOf(words: Word[], isGap: (word: Word) => boolean = () => false): Word[][] {
  const runs: Word[][] = [[]];
  for (const word of words) {
    if (word.startsPart || isGap(word)) runs.push([]);
    if (!isGap(word)) runs[runs.length - 1].push(word);
  }
  return runs.filter((run) => run.length > 0);
}
