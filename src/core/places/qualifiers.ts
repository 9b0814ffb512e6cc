// What closes an address: a state, a ZIP and a country, each at most once, read from right to left.
import { regionsNamed, regionsOfCountryNamed, type Region } from './regions';
import { isZip, runsEndingAt, textsOf, type Word } from './words';

const MAX_REGION_WORDS = 4;
const EVERYDAY_WORDS = new Set(['as', 'can', 'hi', 'id', 'ill', 'in', 'me', 'oh', 'ok', 'on', 'or', 'us']);

export interface Qualifier {
  /** The index of its first word. */
  start: number;
  regions?: Region[];
  zip?: string;
}

function withRegion(words: Word[], qualifier: Qualifier): Qualifier | undefined {
  const last = words[qualifier.start - 1];
  const leadsOn = !last.endsPart && /^[a-z]/.test(words[qualifier.start].text);
  const isProse = EVERYDAY_WORDS.has(last.text) && !last.isCapitals && leadsOn;
  if ((isProse || last.inStreet) && !qualifier.zip && !qualifier.regions) return undefined;
  for (const run of runsEndingAt(words, qualifier.start, MAX_REGION_WORDS)) {
    const name = textsOf(run).join('');
    const regions = [...regionsNamed(name), ...regionsOfCountryNamed(name)].filter(
      (region) => qualifier.regions?.includes(region) ?? true,
    );
    // In "New York, NY" the first is the city.
    const isRepeat = regions.length === 1 && qualifier.regions?.length === 1;
    if (regions.length > 0 && !isRepeat)
      return { ...qualifier, start: qualifier.start - run.length, regions };
  }
  return undefined;
}

function extended(words: Word[], qualifier: Qualifier): Qualifier | undefined {
  if (qualifier.start === 0) return undefined;
  const { text } = words[qualifier.start - 1];
  return isZip(text) && !qualifier.zip
    ? { ...qualifier, start: qualifier.start - 1, zip: text }
    : withRegion(words, qualifier);
}

/**
 * Each way that the words just before `end` may close an address, longest first. The shorter ones matter since
 * "Port Washington, USA" holds no state, and "Seattle Washington, USA" does.
 */
export function qualifiersEndingAt(words: Word[], end: number): Qualifier[] {
  const qualifiers: Qualifier[] = [];
  for (let each = extended(words, { start: end }); each; each = extended(words, each))
    qualifiers.unshift(each);
  return qualifiers;
}
