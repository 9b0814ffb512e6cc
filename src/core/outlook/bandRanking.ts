import { listOf } from '../base/format';
import { ascending, compareFigures, groupsOf, unique } from '../base/lists';
import { intersectRanges, totalWidthKhz } from '../base/ranges';
import { gearItemFrom, type CatalogBlock } from '../gear/catalogue';
import { channelRangeKhz, isAboveTv, isVhf } from '../regions/channels';
import { cautionsOf, VHF_CAVEAT } from './cautions';
import { gearOutlookOf, type GearOutlook } from './gearOutlook';
import { BEST_COUNT, tvPhrase, usableBy } from './lead';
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

/** In whole MHz, so that a few kHz at a band's edge decide nothing. */
function allowedMHz({ blocks, allowed }: RankedBand, reach: Reach): number {
  const rangesKhz = allowed
    .filter((row) => row.reach === reach)
    .map(({ channel }) => channelRangeKhz(channel));
  return Math.round(totalWidthKhz(intersectRanges(blocks[0].rangesKhz, rangesKhz)) / 1000);
}

/** In the order in which a plan takes spectrum: workable UHF, then VHF and the low-power pieces, then the rest. */
function figuresOf(band: RankedBand): number[] {
  const uhf = { ...band, allowed: band.allowed.filter(({ channel }) => !isVhf(channel)) };
  return [
    ...[uhf, band].flatMap((part) => [allowedMHz(part, 'full'), allowedMHz(part, 'half')]),
    totalWidthKhz(band.outlook.pieces?.rangesKhz ?? []),
    allowedMHz(band, 'short'),
    allowedMHz(band, 'none'),
    band.outlook.best.at(0)?.reachShare ?? 0,
    Number(!band.isIem),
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

/** `12 MHz with full reach · 6 MHz with half reach`: the best two classes of what is allowed. Empty if nothing is. */
export function describeRoom(band: RankedBand): string {
  return REACHES.flatMap((reach) => {
    const widthMHz = allowedMHz(band, reach);
    return widthMHz > 0 ? `${widthMHz} MHz with ${reachWords({ reach })}` : [];
  })
    .slice(0, 2)
    .join(' · ');
}

/** `G50 and G57: full reach`: one maker's best mic band, or else its best IEM band, and those as good. */
export function bandAnswer(bands: readonly RankedBand[]): string {
  const best = bands.find(({ isIem, outlook }) => !isIem && outlook.line.verdict) ?? bands[0];
  const { verdict } = best.outlook.line;
  if (!verdict) return `No ${best.blocks[0].maker} band has room here`;
  const room = describeRoom(best);
  const asGood = bands.filter((band) => band.outlook.line.verdict === verdict && describeRoom(band) === room);
  const names = groupsOf(asGood, ({ blocks }) => blocks[0].blockName).map(
    (alike) => alike[0].blocks[0].blockName + (alike.every(({ isIem }) => isIem) ? ' (IEM)' : ''),
  );
  return `${listOf(names.slice(0, BEST_COUNT))}: ${verdict.toLowerCase()}`;
}

/** What the advisory would warn of, were these bands the user's gear. */
export function cautionsFor(bands: readonly RankedBand[], outlook: Outlook, now: Date): string[] {
  const allowed = unique(bands.flatMap((band) => band.allowed));
  const named = allowed.filter((row) => bands.some((band) => band.outlook.best.includes(row)));
  const permits = named.flatMap(({ channel, cause }) =>
    cause.kind === 'coChannel' && cause.permit ? channel : [],
  );
  return [
    ...cautionsOf({ ...outlook, best: allowed }, now),
    permits.length > 0 &&
      `${permits.length === 1 ? 'A station holds a permit' : 'Stations hold permits'} to build on ${tvPhrase(ascending(permits))}.`,
    named.some(({ channel }) => isVhf(channel)) && VHF_CAVEAT,
  ].filter((caution) => caution !== false);
}
