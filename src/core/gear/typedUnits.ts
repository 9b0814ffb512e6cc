// The units of a form. It keeps those past its quantity too, so that a slip of the quantity loses no name.
import * as z from 'zod';
import { unitNameSchema, type GearItem, type GearUnit } from './gearItem';
import { unitName, unitsDropped, unitsOf } from './units';

export const typedUnitSchema = z.object({ number: z.int(), name: z.string(), starred: z.boolean() });
export type TypedUnit = z.infer<typeof typedUnitSchema>;

/** The numbers of the units that the stored item has, and of those that some plan has locked. */
export interface UnitsInUse {
  saved: readonly number[];
  locked: readonly number[];
}

const asText = (unit: GearUnit): TypedUnit => ({ ...unit, name: unit.name ?? '' });

export function unitsAsText(item: Pick<GearItem, 'quantity' | 'units'>): TypedUnit[] {
  return unitsOf(item).map(asText);
}

export function unitsFromText(nickname: string, typed: readonly TypedUnit[]): GearUnit[] {
  return typed.map((unit) => {
    const plain = { ...unit, name: null };
    const name = unit.name.trim();
    return name === '' || name === unitName({ nickname }, plain) ? plain : { ...unit, name };
  });
}

/** Of two units with one name, the fault is that of the later one that was typed. */
export function unitFaults(
  nickname: string,
  units: readonly GearUnit[],
): { index: number; message: string }[] {
  return units.flatMap(({ name }, index) => {
    if (name === null) return [];
    const isTaken = units.some(
      (other, at) => (at < index || other.name === null) && unitName({ nickname }, other) === name,
    );
    const message = isTaken
      ? `Another unit is called ${name}`
      : unitNameSchema.safeParse(name).error?.issues[0].message;
    return message ? { index, message } : [];
  });
}

/** First the units that stay at this quantity, and then those that would go. */
export function arrangedFor(
  typed: readonly TypedUnit[],
  quantity: number,
  { saved, locked }: UnitsInUse,
): TypedUnit[] {
  const known = unitsFromText('', typed).filter(
    ({ number, name, starred }) => saved.includes(number) || name !== null || starred,
  );
  const all = { nickname: '', quantity: Math.max(quantity, known.length), units: known };
  const going = unitsDropped(all, quantity, locked);
  return [...unitsOf(all).filter((unit) => !going.includes(unit)), ...going].map(asText);
}
