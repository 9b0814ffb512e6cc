import * as z from 'zod';
import { readData, type DataSource } from '../base/dataSource';
import { InputError } from '../base/errors';
import { toKhz } from '../base/ranges';
import { blockLabel, nominalRangesKhz } from './coverage';
import { blockSchema, gearItemSchema, type GearItem } from './gearItem';

const NEAR_MATCH_COUNT = 3;
const BARE_FREQUENCY = /\b(\d{3,4}(?:[.,]\d+)?)\b/g;
/** A number that MHz follows, at once or after the other end of a range. */
const MARKED_FREQUENCY = /\b(\d{2,4}(?:[.,]\d+)?)(?=(?:[-–][\d.,]+)?\s*mhz)/gi;
/** Fixed, so that the same command always prints the same thing. */
const SPEC_CREATED_AT = '1970-01-01T00:00:00.000Z';

export const catalogBlockSchema = blockSchema.extend({
  id: z.string(),
  lowMHz: z.number(),
  highMHz: z.number(),
  kind: z.enum(['mic', 'iem', 'both']),
  /** Sold for the US since the 600 MHz clearance. It is no statement of legality. */
  currentInUs: z.boolean(),
  note: z.string(),
});
export type CatalogBlock = z.infer<typeof catalogBlockSchema>;

export function loadCatalogue(data: DataSource): Promise<CatalogBlock[]> {
  return readData(data, 'gear/catalogue', z.array(catalogBlockSchema));
}

const searchKeys = new WeakMap<CatalogBlock, string>();

function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9.+]+/g) ?? [];
}

/** Every tail of the name with its words run together, so that `ulxd`, `ulx-d` and `block21` all match. */
function searchKeyOf(block: CatalogBlock): string {
  let key = searchKeys.get(block);
  if (key === undefined) {
    // A model number starts a word of its own, as in `PSM 900`.
    const name = `${block.maker} ${block.series} ${block.blockName}`.replace(/([A-Z]{3})(\d)/, '$1 $2');
    const words = wordsOf(name);
    key = `${words.map((_, start) => ` ${words.slice(start).join('')}`).join('')} `;
    searchKeys.set(block, key);
  }
  return key;
}

/** A whole number of MHz may be a nominal edge: a band from 470.1 is sold as starting at 470. */
function reaches(block: CatalogBlock, frequencyKhz: number): boolean {
  const rangesKhz = frequencyKhz % 1000 === 0 ? nominalRangesKhz(block) : block.rangesKhz;
  return rangesKhz.some(([low, high]) => frequencyKhz >= low && frequencyKhz <= high);
}

function matchesOf(blocks: readonly CatalogBlock[], text: string, frequenciesKhz: number[]): CatalogBlock[] {
  const terms = text
    .split(/\s+/)
    .map((term) => ` ${wordsOf(term).join('')}`)
    .filter((term) => term !== ' ');
  const matches = blocks.filter(
    (block) =>
      terms.every((term) => searchKeyOf(block).includes(term)) &&
      frequenciesKhz.every((khz) => reaches(block, khz)),
  );
  // A term that ends the name is the whole band code: `a1` prefers A1 to A1B1.
  const namesBand = (block: CatalogBlock): boolean =>
    terms.some((term) => searchKeyOf(block).includes(`${term} `));
  const ranked: CatalogBlock[][] = [[], [], [], []];
  for (const block of matches) ranked[(block.currentInUs ? 0 : 2) + (namesBand(block) ? 0 : 1)].push(block);
  return ranked.flat();
}

/**
 * Bands by maker, series, band code or a frequency that they tune, with current US bands first.
 * A number is a frequency when MHz follows it, or when no name holds it.
 */
export function searchCatalogue(blocks: readonly CatalogBlock[], text: string): CatalogBlock[] {
  if (text.trim() !== '' && wordsOf(text).length === 0) return [];
  const withId = blocks.filter((block) => block.id === text.trim());
  const byName = withId.length > 0 ? withId : matchesOf(blocks, text, []);
  if (byName.length > 0) return byName;
  const frequenciesKhz: number[] = [];
  const rest = text.replace(/mhz/i.test(text) ? MARKED_FREQUENCY : BARE_FREQUENCY, (_, megahertz: string) => {
    frequenciesKhz.push(toKhz(Number(megahertz.replace(',', '.'))));
    return ' ';
  });
  return matchesOf(blocks, rest.replace(/mhz/gi, ''), frequenciesKhz);
}

type ItemFields = Pick<GearItem, 'id' | 'createdAt'> &
  Partial<Pick<GearItem, 'nickname' | 'quantity' | 'kind'>>;

export function gearItemFrom(block: CatalogBlock, fields: ItemFields): GearItem {
  return {
    id: fields.id,
    catalogBlockId: block.id,
    block: blockSchema.parse(block),
    nickname: fields.nickname ?? blockLabel(block),
    quantity: fields.quantity ?? 1,
    kind: fields.kind ?? (block.kind === 'iem' ? 'iem' : 'mic'),
    usCompliant: false,
    profile: null,
    createdAt: fields.createdAt,
  };
}

/** The label, or `label (2)` and so on when that is taken. */
export function unusedNickname(label: string, taken: readonly string[]): string {
  let nickname = label;
  for (let repeat = 2; taken.includes(nickname); repeat++) nickname = `${label} (${repeat})`;
  return nickname;
}

function unknownIdError(catalogue: readonly CatalogBlock[], id: string): InputError {
  const words = wordsOf(id);
  const near = catalogue
    .map((block, order) => {
      const key = searchKeyOf(block);
      const shared = words.filter((word) => key.includes(` ${word}`)).join('').length;
      return { id: block.id, order, score: shared > 0 ? shared + (block.currentInUs ? 0.5 : 0) : 0 };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || a.order - b.order)
    .slice(0, NEAR_MATCH_COUNT);
  const hint = near.length > 0 ? ` Did you mean ${near.map((match) => match.id).join(', ')}?` : '';
  return new InputError(`No gear has the id "${id}".${hint} Run "micplan gear <text>" to find an id.`);
}

/** Reads the command line's `id[:quantity],…`. An id given twice makes two items, told apart by a number. */
export function gearFromSpec(catalogue: readonly CatalogBlock[], spec: string): GearItem[] {
  const entries = spec.split(',').filter((entry) => entry.trim() !== '');
  if (entries.length === 0) throw new InputError('Give gear as id[:quantity], separated by commas.');
  const nicknames: string[] = [];
  return entries.map((entry, index) => {
    const [id, ...rest] = entry.split(':').map((part) => part.trim());
    const block = catalogue.find((candidate) => candidate.id === id.toLowerCase());
    if (!block) throw unknownIdError(catalogue, id);
    const count = rest.length === 0 ? '1' : rest.join(':');
    const quantity = gearItemSchema.shape.quantity.safeParse(/^\d+$/.test(count) ? Number(count) : NaN).data;
    if (!quantity) throw new InputError(`The quantity in "${entry}" must be a whole number from 1 to 64.`);
    const nickname = unusedNickname(blockLabel(block), nicknames);
    nicknames.push(nickname);
    return gearItemFrom(block, { id: `gear-${index + 1}`, createdAt: SPEC_CREATED_AT, nickname, quantity });
  });
}
