import * as z from 'zod';
import { readData, type DataSource } from '../base/dataSource';
import { InputError } from '../base/errors';
import { blockLabel } from './coverage';
import { blockSchema, GEAR_DEFAULTS, gearItemSchema, type GearItem } from './gearItem';
import { MAX_SEARCH_LENGTH, searchCatalogue, type BandMatch } from './search';

const NEAR_MATCH_COUNT = 3;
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
    ...GEAR_DEFAULTS,
    createdAt: fields.createdAt,
    editedAt: fields.createdAt,
  };
}

/** The label, or `label (2)` and so on when that is taken. */
export function unusedNickname(label: string, taken: readonly string[]): string {
  let nickname = label;
  for (let repeat = 2; taken.includes(nickname); repeat++) nickname = `${label} (${repeat})`;
  return nickname;
}

function unknownIdError(catalogue: readonly CatalogBlock[], id: string): InputError {
  // An id's last words are the likeliest to be wrong, so they are dropped until something matches.
  const words = id.slice(0, MAX_SEARCH_LENGTH).split('-');
  let near: BandMatch[] = [];
  for (; words.some(Boolean) && near.length === 0; words.pop()) {
    near = searchCatalogue(catalogue, words.join(' ')).slice(0, NEAR_MATCH_COUNT);
  }
  const hint = near.length > 0 ? ` Did you mean ${near.map(({ band }) => band.id).join(', ')}?` : '';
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
