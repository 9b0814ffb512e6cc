import { blockLabel } from './coverage';
import type { Block, GearItem } from './gearItem';
import { isBarredInUs } from './usStanding';

export interface NamedBlock {
  key: string;
  label: string;
  block: Block;
  barred: boolean;
}

/** The different blocks among the user's gear. A range of their own goes by its nickname. */
export function distinctBlocks(items: GearItem[]): NamedBlock[] {
  const named = items.map((item): [string, NamedBlock] => {
    const { block, nickname } = item;
    const barred = isBarredInUs(item);
    const label = block.blockName === '' ? nickname : blockLabel(block);
    const key = `${label} ${block.rangesKhz.join()} ${barred}`;
    return [key, { key, label, block, barred }];
  });
  return [...new Map(named).values()];
}
