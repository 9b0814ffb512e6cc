// An act's gear while it is in the form, where frequencies are text.
import { formatFrequency } from '../../base/format';
import { isWithin } from '../../base/ranges';
import { unusedNickname } from '../../gear/catalogue';
import { blockLabel, nominalRangesKhz } from '../../gear/coverage';
import type { Block, GearItem } from '../../gear/gearItem';
import { unitsOf, withQuantity } from '../../gear/units';
import { readFrequency } from '../typedFrequency';
import { isBandUnknown, type Kit } from './kits';

export const MAX_KIT_UNITS = 64;
export const KIND_NAMES: Record<GearItem['kind'], string> = { mic: 'Mic', iem: 'IEM' };

export interface TypedKit {
  item: GearItem;
  /** By the unit's number. */
  arrivals: Record<number, string | undefined>;
}

export const isMistyped = (text = ''): boolean => text.trim() !== '' && !readFrequency(text);

export function kitAsText({ item, arrivesKhz }: Kit): TypedKit {
  const typed = Object.entries(arrivesKhz).map(([number, khz]) => [number, khz ? formatFrequency(khz) : '']);
  return { item, arrivals: Object.fromEntries(typed) };
}

/** Null if a frequency is mistyped. */
export function kitFromText({ item, arrivals }: TypedKit): Kit | null {
  const units = unitsOf(item);
  if (units.some(({ number }) => isMistyped(arrivals[number]))) return null;
  const read = units.map(
    ({ number }) => [number, readFrequency(arrivals[number] ?? '') ?? undefined] as const,
  );
  const spanned = [...item.block.rangesKhz.flat(), ...read.flatMap(([, khz]) => khz ?? [])];
  const block: Block = {
    ...item.block,
    rangesKhz: [[Math.min(...spanned), Math.max(...spanned)]],
    stepKhz: 1,
  };
  return { item: isBandUnknown(item) ? { ...item, block } : item, arrivesKhz: Object.fromEntries(read) };
}

/** A crew says Mic 1 and IEM 1. Where it brings two bands of a kind, the second goes by its band. */
export function withPlainNames(kits: readonly TypedKit[]): TypedKit[] {
  const taken: string[] = [];
  return kits.map((kit) => {
    const { nickname: given, block, kind } = kit.item;
    const plain =
      taken.includes(KIND_NAMES[kind]) && !isBandUnknown(kit.item) ? blockLabel(block) : KIND_NAMES[kind];
    const isUsersOwn = ![blockLabel(block), ...Object.values(KIND_NAMES)].includes(
      given.replace(/ \(\d+\)$/, ''),
    );
    const nickname = isUsersOwn ? given : unusedNickname(plain, taken);
    taken.push(nickname);
    return { ...kit, item: { ...kit.item, nickname } };
  });
}

/** Several frequencies pasted into one unit's field go on into the next units, and add any that are lacking. */
export function withTyped({ item, arrivals }: TypedKit, number: number, text: string): TypedKit {
  const figures = text
    .replace(/\s*[mk]hz/gi, '')
    .split(/[\s;/]+|,(?=\s|\d+\.)/)
    .filter(Boolean);
  const start = unitsOf(item).findIndex((unit) => unit.number === number);
  // Typing adds one character, and must not carry half a figure off to the next field.
  const isPasted = text.length > (arrivals[number] ?? '').length + 1;
  if (!isPasted || figures.length < 2 || figures.some(isMistyped) || start + figures.length > MAX_KIT_UNITS)
    return { item, arrivals: { ...arrivals, [number]: text } };
  const grown = withQuantity(item, Math.max(item.quantity, start + figures.length));
  const units = unitsOf(grown).slice(start);
  const spread = figures.map((figure, index) => [units[index].number, figure]);
  return { item: grown, arrivals: { ...arrivals, ...Object.fromEntries(spread) } };
}

/** `kit` takes those of the stray's units that it tunes, into its empty places first. The rest stay strays. */
export function adopt(kit: TypedKit, stray: TypedKit): { kit: TypedKit; stray: TypedKit | null } {
  let { item, arrivals } = kit;
  const left = [];
  for (const unit of unitsOf(stray.item)) {
    const text = stray.arrivals[unit.number] ?? '';
    const isFull = unitsOf(item).every(({ number }) => arrivals[number]);
    const roomy = withQuantity(item, item.quantity + Number(isFull));
    const units = unitsOf(roomy);
    const seat = units.find(({ number }) => !arrivals[number]) ?? units[units.length - 1];
    if (roomy.quantity > MAX_KIT_UNITS || !isWithin(nominalRangesKhz(item.block), readFrequency(text) ?? 0)) {
      left.push(unit);
      continue;
    }
    item = {
      ...roomy,
      units: units.map((each) => (each === seat ? { ...seat, name: unit.name ?? seat.name } : each)),
    };
    arrivals = { ...arrivals, [seat.number]: text };
  }
  const rest = { ...stray, item: { ...stray.item, units: left, quantity: left.length } };
  return { kit: { item, arrivals }, stray: left.length > 0 ? rest : null };
}
