import { compareFigures, groupsOf, unique } from '../base/lists';
import { intersectRanges, totalWidthKhz } from '../base/ranges';
import { gearItemFrom, type CatalogBlock } from '../gear/catalogue';
import { channelRangeKhz, isAboveTv, isVhf } from '../regions/channels';
import { cautionsOf, VHF_CAVEAT } from './cautions';
import { gearOutlookOf, type GearOutlook } from './gearOutlook';
import { usableBy } from './lead';
import type { Outlook } from './outlook';
import { rankProspects } from './prospects';
import { REACHES, reachWords, type Reach } from './reach';
import type { ChannelRow } from './rows';

export interface RankedBand {
  /** The series that share this band's name, range and kind. */
  blocks: CatalogBlock[];
  isIem: boolean;
  /** The allowed TV channels that it can use here, best first. */
  allowed: ChannelRow[];
  /** What the advisory would say of an item in this band. */
  outlook: GearOutlook;
}

function sameBands(catalogue: readonly CatalogBlock[]): CatalogBlock[][] {
  const current = catalogue.filter(({ currentInUs }) => currentInUs);
  return groupsOf(current, ({ maker, blockName, rangesKhz, kind }) =>
    [maker, blockName, rangesKhz, kind === 'iem'].join(),
  );
}

function allowedKhz({ blocks, allowed }: RankedBand, reach: Reach): number {
  const rangesKhz = allowed
    .filter((row) => row.reach === reach)
    .map(({ channel }) => channelRangeKhz(channel));
  return totalWidthKhz(intersectRanges(blocks[0].rangesKhz, rangesKhz));
}

/** In the order in which a plan takes spectrum: workable UHF, then VHF and the low-power pieces, then the rest. */
function figuresOf(band: RankedBand): number[] {
  const uhf = { ...band, allowed: band.allowed.filter(({ channel }) => !isVhf(channel)) };
  return [
    ...[uhf, band].flatMap((part) => [allowedKhz(part, 'full'), allowedKhz(part, 'half')]),
    totalWidthKhz(band.outlook.pieces?.rangesKhz ?? []),
    allowedKhz(band, 'short'),
    allowedKhz(band, 'none'),
    band.outlook.best.at(0)?.reachShare ?? 0,
  ];
}

/** Current US bands that tune TV channels, by their allowed reach here. Where none is allowed, by their quietest channel. */
export function rankBands(
  catalogue: readonly CatalogBlock[],
  { rows, vhfRows, viewpoint, venue }: Outlook,
): RankedBand[] {
  const all = [...vhfRows, ...rows];
  const tvRows = all.filter(({ channel }) => !isAboveTv(channel));
  const spectrum = { rows: all, ranked: rankProspects(all), licensed: viewpoint.licensed };
  return sameBands(catalogue)
    .flatMap((blocks) => {
      const item = gearItemFrom(blocks[0], { id: blocks[0].id, createdAt: venue.advisory.createdAt });
      if (usableBy(item, tvRows).length === 0) return [];
      const allowed = usableBy(item, spectrum.ranked).filter(({ permission }) => permission === 'allowed');
      const band = { blocks, isIem: item.kind === 'iem', allowed, outlook: gearOutlookOf(item, spectrum) };
      return { band, figures: figuresOf(band) };
    })
    .sort((a, b) => compareFigures(b.figures, a.figures))
    .map(({ band }) => band);
}

/** `12 MHz at full reach · 6 MHz at half reach`: the best two classes of what is allowed. Empty if nothing is. */
export function describeRoom(band: RankedBand): string {
  return REACHES.flatMap((reach) => {
    const widthMHz = Number((allowedKhz(band, reach) / 1000).toFixed(1));
    return widthMHz > 0 ? `${widthMHz} MHz at ${reachWords({ reach })}` : [];
  })
    .slice(0, 2)
    .join(' · ');
}

/** What the advisory would warn of, were these bands the user's gear. */
export function cautionsFor(bands: readonly RankedBand[], outlook: Outlook, now: Date): string[] {
  const allowed = unique(bands.flatMap((band) => band.allowed));
  const named = allowed.filter((row) => bands.some((band) => band.outlook.best.includes(row)));
  const permits = named
    .sort((a, b) => a.channel - b.channel)
    .flatMap(({ channel, cause }) =>
      cause.kind === 'coChannel' && cause.permit
        ? `${cause.callsign} holds a permit to build on TV ${channel}.`
        : [],
    );
  return [
    ...cautionsOf({ ...outlook, best: allowed }, now),
    ...permits,
    ...(named.some(({ channel }) => isVhf(channel)) ? [VHF_CAVEAT] : []),
  ];
}
