import type { Block } from './gearItem';

const BLOCK_WIDTH_KHZ = 25_600;
const CODE_STEP_KHZ = 100;
const FINE_STEP_KHZ = 25;
const NUMBERED_BLOCKS = { first: 19, last: 33 };

/** Blocks named after their first frequency. The codes of 941 and 944 are unconfirmed, so they get none. */
const NAMED_BLOCK_BASES_KHZ: Record<number, number | undefined> = { 470: 470_100, 606: 606_000 };

const BLOCKS_OF_WIDEBAND: Record<string, number[] | undefined> = {
  A1: [470, 19, 20],
  B1: [21, 22, 23],
  B2: [22, 23, 24],
  C1: [24, 25, 26],
  C2: [25, 26, 27],
};

function blocksOf({ maker, series, blockName }: Block): number[] {
  const words = blockName.split(' ');
  if (maker !== 'Lectrosonics') return [];
  if (series === 'Single block') return [Number(words[1])];
  return (series === 'Wideband hybrid' && BLOCKS_OF_WIDEBAND[words[0]]) || [];
}

function baseKhzOf(blockNumber: number): number | undefined {
  const isNumbered = blockNumber >= NUMBERED_BLOCKS.first && blockNumber <= NUMBERED_BLOCKS.last;
  return isNumbered ? blockNumber * BLOCK_WIDTH_KHZ : NAMED_BLOCK_BASES_KHZ[blockNumber];
}

/**
 * The Lectrosonics hex switch setting, such as `Block 22 3A.25`, or null where there is none.
 * Blocks overlap, so a code means nothing without its block.
 */
export function switchCode(block: Block, frequencyKhz: number): string | null {
  const tunes = block.rangesKhz.some(([low, high]) => frequencyKhz >= low && frequencyKhz <= high);
  if (!tunes || frequencyKhz % FINE_STEP_KHZ !== 0) return null;
  for (const blockNumber of blocksOf(block)) {
    const offsetKhz = frequencyKhz - (baseKhzOf(blockNumber) ?? Infinity);
    if (offsetKhz < 0 || offsetKhz >= BLOCK_WIDTH_KHZ) continue;
    const fineKhz = offsetKhz % CODE_STEP_KHZ;
    const hex = ((offsetKhz - fineKhz) / CODE_STEP_KHZ).toString(16).toUpperCase().padStart(2, '0');
    return `Block ${blockNumber} ${hex}${fineKhz > 0 ? `.${fineKhz}` : ''}`;
  }
  return null;
}
