// Finds each group of a file's inventory a gear item: one that the user has, or else a new one.
import { sortedBy } from '../../base/lists';
import { isWithin } from '../../base/ranges';
import { gearItemFrom, unusedNickname } from '../../gear/catalogue';
import { nominalRangesKhz } from '../../gear/coverage';
import { gearItemSchema, type GearItem } from '../../gear/gearItem';
import { profileOf } from '../../gear/profiles';
import { customGearDraft } from '../../gear/typedGear';
import { unitName, unitsOf } from '../../gear/units';
import { DISTANCES, type SpacingProfile } from '../../solver/spacingProfile';
import type { InventoryGroup } from '../lists/inventory';

/** Leaves room for a number such as ` (2)`. */
const MAX_NAME_LENGTH = 42;

export type Identity = Pick<GearItem, 'id' | 'createdAt'>;

export interface GearFound {
  group: InventoryGroup;
  /** As it is to be stored. It is `before` itself when nothing changes. */
  item: GearItem;
  /** The user's item, if it is one of theirs. */
  before?: GearItem;
  /** Which of the item's units each of the group's is. */
  numbers: number[];
}

function hasProfile(item: GearItem, profile: SpacingProfile | undefined): boolean {
  const own = profileOf(item).profile;
  return !profile || [...DISTANCES, 'filterKhz' as const].every((name) => profile[name] === own[name]);
}

/** A channel that still has its maker's name, as it left the factory, has none. */
function namesOf({ units, block, customBlock }: InventoryGroup): (string | null)[] {
  const taken: string[] = [];
  return units.map(({ name }) => {
    if (!name || name === (block ?? customBlock)?.maker) return null;
    taken.push(unusedNickname(name.slice(0, MAX_NAME_LENGTH).trim(), taken));
    return taken[taken.length - 1];
  });
}

/** A name finds the unit that has it, or else one with none. No name of the user's is replaced: the item grows instead. */
function seatIn(item: GearItem, group: InventoryGroup): Omit<GearFound, 'before'> {
  const names = namesOf(group);
  let units = unitsOf(item);
  const numbers = names.map((name) => units.find((unit) => unitName(item, unit) === name)?.number ?? 0);
  const unseated = [...numbers.keys()].filter((index) => numbers[index] === 0);
  for (const index of sortedBy(unseated, (each) => [Number(names[each] === null)])) {
    const name = names[index];
    const free = units.find(
      (unit) => !numbers.includes(unit.number) && (name === null || unit.name === null),
    );
    const seat = free ?? { number: units[units.length - 1].number + 1, name: null, starred: false };
    units = (free ? units : [...units, seat]).map((unit) =>
      unit === seat && name ? { ...unit, name } : unit,
    );
    numbers[index] = seat.number;
  }
  const isSame = JSON.stringify(units) === JSON.stringify(unitsOf(item));
  return { group, numbers, item: isSame ? item : { ...item, units, quantity: units.length } };
}

function isSameGear(item: GearItem, { block, customBlock, kind, profile, units }: InventoryGroup): boolean {
  const isSameBand = customBlock
    ? (['maker', 'series', 'blockName'] as const).every((part) => item.block[part] === customBlock[part])
    : item.catalogBlockId === block?.id;
  const tunesAll = units.every(({ frequencyKhz }) => isWithin(nominalRangesKhz(item.block), frequencyKhz));
  return (
    isSameBand &&
    item.kind === kind &&
    hasProfile(item, profile) &&
    (tunesAll || String(item.block.rangesKhz) === String(customBlock?.rangesKhz))
  );
}

function newItem(group: InventoryGroup, fields: Identity & { nickname: string }): GearItem {
  const { block, customBlock, kind, profile } = group;
  const draft = block ? gearItemFrom(block, fields) : customGearDraft(fields);
  const item = { ...draft, kind, block: customBlock ?? draft.block };
  return profile && !hasProfile(item, profile) ? { ...item, profile } : item;
}

export function asGear(
  inventory: readonly InventoryGroup[],
  gear: readonly GearItem[],
  newIdentity: () => Identity,
): GearFound[] {
  const found: GearFound[] = [];
  for (const group of inventory) {
    const names = namesOf(group);
    const candidates = gear
      .filter((item) => found.every(({ before }) => before !== item) && isSameGear(item, group))
      .map((before) => ({ ...seatIn(before, group), before }))
      .filter(({ item }) => gearItemSchema.shape.quantity.safeParse(item.quantity).success);
    const reused = sortedBy(candidates, ({ before }) => [
      -unitsOf(before).filter((unit) => names.includes(unitName(before, unit))).length,
      Math.abs(before.quantity - names.length),
    ]).at(0);
    const taken = [...gear, ...found.map(({ item }) => item)].map(({ nickname }) => nickname);
    const nickname = unusedNickname(group.label, taken);
    found.push(reused ?? seatIn(newItem(group, { ...newIdentity(), nickname }), group));
  }
  return found;
}
