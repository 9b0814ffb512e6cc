import { formatRanges } from '../base/format';
import { intersectRanges, subtractRanges, type RangeKhz } from '../base/ranges';
import type { Block, GearItem } from './gearItem';

/** Makers list carrier centres, so a band that fills a channel can stop just short of its edge. */
const EDGE_TOLERANCE_KHZ = 250;

/** What mixers say before the band, where the series is a family and not a product. */
const LABEL_PREFIXES: Record<string, string | undefined> = {
  'Lectrosonics Single block': '',
  'Lectrosonics Wideband hybrid': 'Lectro',
  'Lectrosonics Digital': 'Lectro',
  'Zaxcom Legacy block': 'Zaxcom',
  'Comtek 216 series': 'Comtek',
  'Comtek 72 series': 'Comtek',
};

/** Band names that say nothing which the series does not. */
const GENERIC_BAND_NAMES = ['Any option', 'Custom', 'Global', 'SpectraBand', 'Wideband'];

export type Coverage = 'none' | 'partial' | 'full';

/** The block's ranges, widened by what a nominal edge may leave out. */
export function nominalRangesKhz(block: Pick<Block, 'rangesKhz'>): RangeKhz[] {
  return block.rangesKhz.map(([low, high]) => [low - EDGE_TOLERANCE_KHZ, high + EDGE_TOLERANCE_KHZ]);
}

/** How much of `rangesKhz` the block tunes. */
export function coverage(block: Pick<Block, 'rangesKhz'>, rangesKhz: readonly RangeKhz[]): Coverage {
  if (intersectRanges(block.rangesKhz, rangesKhz).length === 0) return 'none';
  // The usual case, which is far quicker to see.
  const holds = ([from, to]: RangeKhz): boolean =>
    block.rangesKhz.some((own) => own[0] <= from && to <= own[1]);
  if (rangesKhz.every(holds)) return 'full';
  return subtractRanges(rangesKhz, nominalRangesKhz(block)).length === 0 ? 'full' : 'partial';
}

/** `ULX-D G50`, `Block 21`, or the ranges of a block that has no name. */
export function blockLabel({ maker, series, blockName, rangesKhz }: Block): string {
  if (blockName === '') return formatRanges(rangesKhz);
  if (GENERIC_BAND_NAMES.includes(blockName)) return series;
  return `${LABEL_PREFIXES[`${maker} ${series}`] ?? series} ${blockName}`.trim();
}

/** `Lav, Boom · Block 21`, for items of one block. A nickname that is the block's label is not said twice. */
export function gearTitle(...items: Pick<GearItem, 'nickname' | 'block'>[]): string {
  const names = items.map(({ nickname }) => nickname).join(', ');
  return [...new Set([names, blockLabel(items[0].block)])].join(' · ');
}

export function fullName({ maker, series, blockName }: Block): string {
  return `${maker} ${series} ${blockName}`.trim() || 'Custom range';
}
