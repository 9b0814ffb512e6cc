import { compareFigures, groupsOf } from '../base/lists';
import { intersectRanges, totalWidthKhz } from '../base/ranges';
import { gearItemFrom, type CatalogBlock } from '../gear/catalogue';
import { channelRangeKhz } from '../regions/channels';
import { gearOutlookOf, type GearOutlook } from './gearOutlook';
import { usableBy } from './lead';
import type { Outlook } from './outlook';
import { rankProspects } from './prospects';
import { REACHES, type Reach } from './reach';

export interface RankedBand {
  /** The series that share this band's name, range and kind. */
  blocks: CatalogBlock[];
  isIem: boolean;
  /** The allowed spectrum that it tunes here. */
  allowedKhz: Record<Reach, number>;
  /** What the advisory would say of an item in this band. */
  outlook: GearOutlook;
}

function sameBands(catalogue: readonly CatalogBlock[]): CatalogBlock[][] {
  const current = catalogue.filter(({ currentInUs }) => currentInUs);
  return groupsOf(current, ({ maker, blockName, rangesKhz, kind }) =>
    [maker, blockName, rangesKhz, kind === 'iem'].join(),
  );
}

/** Current US bands that tune TV channels, by their allowed reach here. Where none is allowed, by their quietest channel. */
export function rankBands(
  catalogue: readonly CatalogBlock[],
  { rows, vhfRows, viewpoint, venue }: Outlook,
): RankedBand[] {
  const all = [...vhfRows, ...rows];
  const spectrum = { rows: all, ranked: rankProspects(all), licensed: viewpoint.licensed };
  const bands = sameBands(catalogue).flatMap((blocks): RankedBand[] => {
    const item = gearItemFrom(blocks[0], { id: blocks[0].id, createdAt: venue.advisory.createdAt });
    const usable = usableBy(item, spectrum.ranked);
    const allowedKhz = { full: 0, half: 0, short: 0, none: 0 };
    for (const { channel, reach } of usable.filter(({ permission }) => permission === 'allowed')) {
      allowedKhz[reach] += totalWidthKhz(intersectRanges(item.block.rangesKhz, [channelRangeKhz(channel)]));
    }
    if (usable.length === 0) return [];
    return [{ blocks, isIem: item.kind === 'iem', allowedKhz, outlook: gearOutlookOf(item, spectrum) }];
  });
  const figuresOf = ({ allowedKhz, outlook }: RankedBand): number[] => [
    ...REACHES.map((reach) => allowedKhz[reach]),
    totalWidthKhz(outlook.pieces?.rangesKhz ?? []),
    outlook.best[0].reachShare,
  ];
  return bands.sort((a, b) => compareFigures(figuresOf(b), figuresOf(a)));
}
