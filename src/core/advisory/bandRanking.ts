import type { CatalogBlock } from '../gear/catalogue';
import { isBarredInUs } from '../gear/usStanding';
import { channelRangeKhz } from '../regions/channels';
import { intersectRanges, totalWidthKhz } from '../base/ranges';
import { rankedFor } from './gearAdvice';
import type { Grade, RankedChannel } from './ranking';

export interface RankedBand {
  /** The series that share this band's name and range. */
  blocks: CatalogBlock[];
  widthsKhz: Record<Grade, number>;
  /** Its channels, best first. */
  ranked: RankedChannel[];
}

/** Outside every service area, with no strong TV expected. */
export function goodKhz({ widthsKhz }: RankedBand): number {
  return widthsKhz.clear + widthsKhz.usable;
}

/** Current US bands by how much good spectrum each holds here. Where none holds any, by their quietest channel. */
export function rankBands(catalogue: CatalogBlock[], ranked: RankedChannel[]): RankedBand[] {
  const bands = new Map<string, RankedBand>();
  for (const block of catalogue) {
    if (!block.currentInUs || isBarredInUs({ block, usCompliant: false })) continue;
    const key = `${block.maker} ${block.blockName} ${block.rangesKhz.join()}`;
    const band = bands.get(key) ?? {
      blocks: [],
      widthsKhz: { clear: 0, usable: 0, noisy: 0, inside: 0 },
      ranked: rankedFor({ block, kind: 'mic', profile: null }, ranked),
    };
    if (band.blocks.push(block) > 1 || band.ranked.length === 0) continue;
    for (const { channel, grade } of band.ranked) {
      band.widthsKhz[grade] += totalWidthKhz(intersectRanges(block.rangesKhz, [channelRangeKhz(channel)]));
    }
    bands.set(key, band);
  }
  return [...bands.values()].sort(
    (a, b) =>
      goodKhz(b) - goodKhz(a) ||
      b.widthsKhz.clear - a.widthsKhz.clear ||
      b.widthsKhz.noisy - a.widthsKhz.noisy ||
      ranked.indexOf(a.ranked[0]) - ranked.indexOf(b.ranked[0]),
  );
}
