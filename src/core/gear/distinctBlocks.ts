import { blockLabel } from './coverage';
import type { Block, GearItem } from './gearItem';

export interface NamedBlock {
  key: string;
  label: string;
  block: Block;
}

/** The different blocks among the user's gear. A range of their own goes by its nickname. */
export function distinctBlocks(items: GearItem[]): NamedBlock[] {
  const named = items.map(({ block, nickname }): [string, NamedBlock] => {
    const label = block.blockName === '' ? nickname : blockLabel(block);
    const key = `${label} ${block.rangesKhz.join()}`;
    return [key, { key, label, block }];
  });
  return [...new Map(named).values()];
}
