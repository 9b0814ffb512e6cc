// The transmitters of one gear item. Their names and stars go with the item to every venue.
import { InputError } from '../base/errors';
import { unitNameSchema, type GearItem, type GearUnit } from './gearItem';

type Item = Pick<GearItem, 'nickname' | 'quantity' | 'units'>;

/** As many as the quantity, by number. */
export function unitsOf({ quantity, units }: Pick<Item, 'quantity' | 'units'>): GearUnit[] {
  const all = units.slice(0, quantity);
  for (let number = 1; all.length < quantity; number++) {
    if (units.every((unit) => unit.number !== number)) all.push({ number, name: null, starred: false });
  }
  return all.sort((a, b) => a.number - b.number);
}

export function unitName(
  { nickname }: Pick<Item, 'nickname'>,
  { name, number }: Pick<GearUnit, 'name' | 'number'>,
): string {
  // After a nickname such as Block 21, a bare number would read as part of it.
  return name ?? `${nickname} ${/\d$/.test(nickname) ? '#' : ''}${number}`;
}

/** `Ana (starred), Ben`: the units that have a name or a star. */
export function describeUnits(item: Item): string {
  return unitsOf(item)
    .filter(({ name, starred }) => name !== null || starred)
    .map((unit) => unitName(item, unit) + (unit.starred ? ' (starred)' : ''))
    .join(', ');
}

/** Who goes at a lower quantity: the last of those that have no name, star or lock, and only then the others. */
export function unitsDropped(
  item: Item,
  quantity: number,
  lockedNumbers: readonly number[] = [],
): GearUnit[] {
  const worth = ({ name, starred, number }: GearUnit): number =>
    Number(name !== null) + 2 * Number(lockedNumbers.includes(number)) + 4 * Number(starred);
  return unitsOf(item)
    .sort((a, b) => worth(b) - worth(a) || a.number - b.number)
    .slice(quantity);
}

export function withQuantity<Gear extends Item>(
  item: Gear,
  quantity: number,
  lockedNumbers: readonly number[] = [],
): Gear {
  const dropped = unitsDropped(item, quantity, lockedNumbers).map(({ number }) => number);
  return { ...item, quantity, units: unitsOf(item).filter(({ number }) => !dropped.includes(number)) };
}

function withUnit<Gear extends Item>(item: Gear, number: number, changes: Partial<GearUnit>): Gear {
  return {
    ...item,
    units: unitsOf(item).map((unit) => (unit.number === number ? { ...unit, ...changes } : unit)),
  };
}

export function withStar<Gear extends Item>(item: Gear, number: number, starred: boolean): Gear {
  return withUnit(item, number, { starred });
}

/** Empty text gives the unit its plain name back. */
export function withUnitName<Gear extends Item>(item: Gear, number: number, text: string): Gear {
  const plainName = unitName(item, { number, name: null });
  const { data: name, error } = unitNameSchema.safeParse(text.trim() || plainName);
  if (error) throw new InputError(error.issues[0].message);
  if (unitsOf(item).some((unit) => unit.number !== number && unitName(item, unit) === name)) {
    throw new InputError(`Another unit is called ${name}`);
  }
  return withUnit(item, number, { name: name === plainName ? null : name });
}
