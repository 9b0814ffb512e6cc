// A band matches when the text can be cut into fragments of its names: maker, series, models and band code.
// Each cut has a cost, and the bands that read most cheaply come first.
import { InputError } from '../base/errors';
import { US_BAND_PLAN } from '../regions/bandPlans';
import type { CatalogBlock } from './catalogue';
import { coverage, nominalRangesKhz } from './coverage';
import type { GearItem } from './gearItem';
import { fragmentsFor } from './nameFragments';
import { namesOf, namesSelfTuningGear, type Model } from './names';
import { readSearchText, type SearchText, type Trait } from './searchText';

/** Room for a product's title, pasted from a shop. */
export const MAX_SEARCH_LENGTH = 200;

/** Only the bands that need the fewest guesses are listed. */
const GUESS = 1000;
const COSTS = {
  unit: 2,
  whole: 3,
  words: 4,
  description: 4,
  start: 6,
  digits: GUESS + 1,
  frequency: GUESS,
  halfDescription: GUESS,
  plural: GUESS,
  ignored: 100 * GUESS,
};

export interface BandMatch {
  band: CatalogBlock;
  /** The model that the text named, where it named more than the series. */
  model: string | null;
  /** What an item of this band would be used as, by the model and the words. */
  kind: GearItem['kind'];
  /** Words that fit none of its names, such as the headset in `BLX14/P31`. */
  ignored: string[];
}

interface Reading {
  cost: number;
  /** A whole series or model name has been read. Only then may words be ignored. */
  hasUnit: boolean;
  model?: Model;
  ignored: string[];
}

/** Where a reading has got to in the text's letters. */
type Step = [end: number, reading: Reading];

/** A whole number of MHz may be a nominal edge: a band from 470.1 is sold as starting at 470. */
function reaches(band: CatalogBlock, frequencyKhz: number): boolean {
  const rangesKhz = frequencyKhz % 1000 === 0 ? nominalRangesKhz(band) : band.rangesKhz;
  return rangesKhz.some(([low, high]) => frequencyKhz >= low && frequencyKhz <= high);
}

function nameSteps(band: CatalogBlock, { letters, words }: SearchText, [start, from]: Step): Step[] {
  const steps: Step[] = [];
  for (const fragments of fragmentsFor(band)) {
    for (let end = start + 1; end <= letters.length; end++) {
      const fragment = fragments.get(letters.slice(start, end));
      if (!fragment) break;
      const { fit, model } = fragment;
      const endsWord = end === letters.length || words.has(end);
      const isUnfinished = fit === 'start' || fit === 'digits';
      // Names may run together, as in `ulxdg50`, but scraps of them may not make up a word.
      if (isUnfinished ? !(words.has(start) && endsWord) : !endsWord && end === start + 1) continue;
      const hasUnit = from.hasUnit || fit === 'unit';
      steps.push([end, { ...from, cost: from.cost + COSTS[fit], hasUnit, model: from.model ?? model }]);
    }
  }
  return steps;
}

/** The ways past a word, or the suffix of a model number, that do not take it for a name. */
function otherSteps(band: CatalogBlock, { letters, words }: SearchText, [start, from]: Step): Step[] {
  let end = start + 1;
  while (end < letters.length && !words.has(end)) end++;
  const past = (cost: number, ignored = from.ignored): Step[] => [
    [end, { ...from, cost: from.cost + cost, ignored }],
  ];
  const word = words.get(start);
  if (word?.rulesOut) return past(COSTS.description);
  if (word?.mayDescribe && start > 0) return past(COSTS.halfDescription);
  if (word?.frequencyKhz && reaches(band, word.frequencyKhz)) return past(COSTS.frequency);
  if (from.hasUnit && letters.slice(start, end) === 's') return past(COSTS.plural);
  const canIgnore = from.hasUnit && (word || /\d[a-z]/.test(letters.slice(start - 1, start + 1)));
  return canIgnore ? past(COSTS.ignored, [...from.ignored, letters.slice(start, end)]) : [];
}

function cheapestReading(band: CatalogBlock, text: SearchText): Reading | undefined {
  // At each position, the cheapest reading without a unit and the cheapest with one.
  const best: Reading[][] = [[{ cost: 0, hasUnit: false, ignored: [] }]];
  for (let start = 0; start < text.letters.length; start++) {
    best[start]?.forEach((from) => {
      const step: Step = [start, from];
      for (const [end, reading] of [...otherSteps(band, text, step), ...nameSteps(band, text, step)]) {
        const rivals = (best[end] ??= []);
        const slot = Number(reading.hasUnit);
        if (!rivals[slot] || reading.cost < rivals[slot].cost) rivals[slot] = reading;
      }
    });
  }
  return best[text.letters.length]?.sort((a, b) => a.cost - b.cost)[0];
}

const tunesTv = (band: CatalogBlock): boolean => coverage(band, [US_BAND_PLAN.tvKhz]) !== 'none';

/** Most units in the US are in a current band, but a series that has a UHF TV band always leads with one. */
function rarityOf(band: CatalogBlock, bands: readonly CatalogBlock[]): number {
  if (tunesTv(band)) return band.currentInUs ? 0 : 2;
  if (!band.currentInUs) return 3;
  const tvBands = bands.filter(
    (each) => each.maker === band.maker && each.series === band.series && tunesTv(each),
  );
  return tvBands.length === 0 || tvBands.some(({ currentInUs }) => currentInUs) ? 1 : 3;
}

/** A description narrows the matches, unless that would leave none. */
function narrowed(matches: BandMatch[], rulesOut: Trait[]): BandMatch[] {
  const kept = matches.filter(({ band }) =>
    rulesOut.every((trait) => trait !== band.kind && trait !== namesOf(band).form),
  );
  return kept.length > 0 ? kept : matches;
}

/**
 * Bands by maker, series, model, band code or a frequency that they tune. The closest names come first, and among
 * equals the current US bands. A number is a frequency when MHz follows it, or when no name holds it.
 */
export function searchCatalogue(bands: readonly CatalogBlock[], typed: string): BandMatch[] {
  if (typed.length > MAX_SEARCH_LENGTH) {
    throw new InputError(`Search for gear with ${MAX_SEARCH_LENGTH} characters or fewer.`);
  }
  const withId = bands.filter(({ id }) => id === typed.trim());
  if (withId.length > 0) return searchCatalogue(withId, '');
  if (namesSelfTuningGear(typed) || !/^\s*$|[a-z0-9]/i.test(typed)) return [];

  const text = readSearchText(typed);
  const descriptions = [...text.words.values()].map(({ rulesOut }) => rulesOut ?? []);
  const describedKind = descriptions.flat().includes('mic') ? 'iem' : 'mic';
  const readings = bands
    .filter((band) => text.frequenciesKhz.every((khz) => reaches(band, khz)))
    .flatMap((band) => {
      const reading = cheapestReading(band, text);
      return reading ? { band, rarity: rarityOf(band, bands), ...reading } : [];
    })
    .sort((a, b) => a.cost - b.cost || a.rarity - b.rarity);
  const matches = readings
    .filter(({ cost }) => Math.floor(cost / GUESS) === Math.floor(readings[0].cost / GUESS))
    .map(({ band, model, ignored }): BandMatch => {
      const kind = band.kind === 'both' ? (model?.kind ?? describedKind) : band.kind;
      return { band, model: model?.name ?? null, kind, ignored };
    });
  return descriptions.reduce(narrowed, matches);
}

/** Says which words the best match leaves out, or is empty. */
export function describeIgnored([best]: BandMatch[]): string {
  return best?.ignored.length ? `Ignoring “${best.ignored.join(' ').toUpperCase()}”` : '';
}
