// Finds a file's gear in the catalogue. Unlike the search box it never guesses: names must stand whole in the text,
// and exactly one band must fit, since a wrong band would be given frequencies that the unit can't tune.
import { foldText } from '../../base/text';
import type { CatalogBlock } from '../../gear/catalogue';
import { blockLabel } from '../../gear/coverage';
import { namesOf } from '../../gear/names';
import type { ListedGear } from './frequencyFile';

/** Programs round a band's edges, such as 470.125 to 470. */
const EDGE_TOLERANCE_KHZ = 500;
const MAX_WORDS = 30;
const MAX_WORDS_IN_NAME = 8;

export interface GearMatch {
  /** Null unless the band is certain. */
  block: CatalogBlock | null;
  /** Any band of the series, where at least that is certain. */
  sibling: CatalogBlock | null;
  kind: 'mic' | 'iem';
}

const wordsOf = (text: string): string[] => foldText(text).match(/[a-z\d]+\+?/g) ?? [];
const keyOf = (name: string): string => wordsOf(name).join('');

/** Gives the length of the longest of some names that stands in `text` as whole words, however it is spaced. */
function nameFinder(text: string): (names: string[]) => number {
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const phrases = new Set(
    words.flatMap((_, start) =>
      Array.from({ length: MAX_WORDS_IN_NAME }, (__, extra) =>
        words.slice(start, start + extra + 1).join(''),
      ),
    ),
  );
  return (names) => Math.max(0, ...names.map(keyOf).map((key) => (phrases.has(key) ? key.length : 0)));
}

/** The longest name wins, so that `ULX-D` is not taken for `ULX`. */
function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item[] {
  const scores = items.map(scoreOf);
  const top = Math.max(1, ...scores);
  return items.filter((_, index) => scores[index] === top);
}

function bySeries(catalogue: readonly CatalogBlock[]): CatalogBlock[][] {
  const series = new Map<string, CatalogBlock[]>();
  for (const block of catalogue) {
    const key = `${block.maker} ${block.series}`;
    series.set(key, [...(series.get(key) ?? []), block]);
  }
  return [...series.values()];
}

/** `Lectro A1` is also `Lectrosonics A1`. */
function labelsOf(block: CatalogBlock): string[] {
  const byMaker = namesOf(block).maker.map((maker) => `${maker} ${block.blockName}`);
  return byMaker.includes(blockLabel(block)) ? byMaker : [blockLabel(block)];
}

function findSeries(gear: ListedGear, allSeries: CatalogBlock[][]): CatalogBlock[][] {
  const find = nameFinder([gear.maker, gear.series, gear.model, gear.band].join(' '));
  const ofMaker = best(allSeries, ([block]) => find(namesOf(block).maker));
  const candidates = ofMaker.length > 0 || gear.maker ? ofMaker : allSeries;
  const named = best(candidates, ([block]) => {
    const { series, models } = namesOf(block);
    return find([...series, ...models.map(({ name }) => name)]);
  });
  // `Block 21` and `Lectro A1` name no series, but are what mixers call those bands.
  const found = named.length > 0 ? named : best(candidates, (blocks) => find(blocks.flatMap(labelsOf)));
  return found.filter(([{ kind }]) => !gear.kind || kind === 'both' || kind === gear.kind);
}

function findBands({ series, model, band, rangesKhz }: ListedGear, blocks: CatalogBlock[]): CatalogBlock[] {
  if (band)
    return blocks.filter(({ blockName }) => [keyOf(band), `block${keyOf(band)}`].includes(keyOf(blockName)));
  if (rangesKhz) {
    const edges = rangesKhz.flat();
    const isNear = (megahertz: number, khz: number): boolean =>
      Math.abs(megahertz * 1000 - khz) <= EDGE_TOLERANCE_KHZ;
    return blocks.filter(
      ({ lowMHz, highMHz }) => isNear(lowMHz, Math.min(...edges)) && isNear(highMHz, Math.max(...edges)),
    );
  }
  const find = nameFinder([series, model].join(' '));
  return blocks.length === 1 && blocks[0].extent === 'envelope'
    ? blocks
    : best(blocks, (block) => find([block.blockName, blockLabel(block)]));
}

function matchGear(gear: ListedGear, allSeries: CatalogBlock[][]): GearMatch {
  const series = findSeries(gear, allSeries);
  const bands = findBands(gear, series.flat());
  const block = bands.length === 1 ? bands[0] : null;
  const sibling = block ?? (series.length === 1 ? series[0][0] : null);
  const find = nameFinder([gear.series, gear.model].join(' '));
  const [model] = best(sibling ? namesOf(sibling).models : [], ({ name }) => find([name]));
  return { block, sibling, kind: gear.kind ?? model?.kind ?? (sibling?.kind === 'iem' ? 'iem' : 'mic') };
}

/** A matcher that works out each kind of gear once. */
export function gearMatcher(catalogue: readonly CatalogBlock[]): (gear?: ListedGear) => GearMatch {
  const allSeries = bySeries(catalogue);
  const matches = new Map<string, GearMatch>();
  return (gear = {}) => {
    const key = JSON.stringify(gear);
    const match = matches.get(key) ?? matchGear(gear, allSeries);
    matches.set(key, match);
    return match;
  };
}
