import { formatRanges } from '../base/format';
import { mergeRanges, type RangeKhz } from '../base/ranges';
import { coverage } from '../gear/coverage';
import type { GearItem } from '../gear/gearItem';
import { US_STANDING_TEXT, usStandingOf, type UsStanding } from '../gear/usStanding';
import { isVhf } from '../regions/channels';
import { describeLegalStatus } from '../regions/overlap';
import type { UsablePiece } from '../regions/usableSpectrum';
import { BEST_COUNT, leadOf, tvList, tvPhrase, usableBy, usableParts, type Lead } from './lead';
import { toneOf, type Tone } from './prospects';
import { isWorkable, REACH_NAMES } from './reach';
import type { ChannelRow } from './rows';

/** An item's answer, on one line. */
export interface GearLine {
  /** `TV 17, 19`, or why there is nowhere. */
  where: string;
  /** `Full reach`, where something is allowed. */
  verdict: string | null;
  /** Null for gear that works outside the TV channels. */
  tone: Tone | null;
  /** What would be allowed instead, or a caveat. */
  note: string | null;
}

export interface GearOutlook {
  item: GearItem;
  standing: UsStanding;
  /** It may not be switched on, so it gets no suggestions and none of its rows is good. */
  barred: boolean;
  /** The VHF and UHF rows that it tunes, as they stand for this item. */
  rows: ChannelRow[];
  /** Up to three, by permission and then reach. */
  best: ChannelRow[];
  /** The low-power pieces above the TV band that it can use here. */
  pieces: Pieces | null;
  /** It could work here, were anything that it tunes allowed. */
  needsOptions: boolean;
  line: GearLine;
}

export interface Pieces {
  rangesKhz: RangeKhz[];
  power: string;
}

/** What every item at a venue is judged against. */
export interface Spectrum {
  /** Channels 7 to 51. */
  rows: ChannelRow[];
  ranked: ChannelRow[];
  licensed: boolean;
}

export function describePieces({ rangesKhz, power }: Pieces): string {
  return `${formatRanges(rangesKhz)} at ${power.replace(' EIRP', '')}`;
}

export function describePiece({ rangeKhz, power, needsLicence }: UsablePiece): string {
  return `${formatRanges([rangeKhz])}: ${power}, ${needsLicence ? '' : 'no '}licence needed`;
}

function openPieces({ rows, licensed }: Spectrum, item?: GearItem): Pieces | null {
  const pieces = rows
    .flatMap(({ pieces, busy }) => (busy ? [] : pieces))
    .filter((piece) => licensed || !piece.needsLicence);
  const openKhz = mergeRanges(pieces.map(({ rangeKhz }) => rangeKhz));
  const rangesKhz = item ? usableParts(item, item.block.extent === 'tuning' ? openKhz : []) : openKhz;
  return rangesKhz.length > 0 ? { rangesKhz, power: pieces[0].power } : null;
}

function whatWouldBeAllowed(spectrum: Spectrum): string | null {
  const lead = leadOf(spectrum.ranked);
  const pieces = openPieces(spectrum);
  if (lead?.permission === 'allowed') {
    return `${isVhf(lead.channels[0]) ? 'VHF gear' : 'Another band'} could use ${tvPhrase(lead.channels)}.`;
  }
  return pieces && `Another band could use ${describePieces(pieces)}.`;
}

function lineOf(lead: Lead | null, pieces: Pieces | null, spectrum: Spectrum): GearLine {
  if (lead?.permission === 'allowed') {
    const note = pieces && !isWorkable(lead.reach) ? `Or ${describePieces(pieces)}.` : null;
    return { where: tvList(lead.channels), verdict: REACH_NAMES[lead.reach], tone: toneOf(lead), note };
  }
  if (pieces)
    return {
      where: `Only ${formatRanges(pieces.rangesKhz)}`,
      verdict: 'Low power',
      tone: 'fair',
      note: null,
    };
  return { where: 'Nothing allowed here', verdict: null, tone: 'poor', note: whatWouldBeAllowed(spectrum) };
}

export function gearOutlookOf(item: GearItem, spectrum: Spectrum): GearOutlook {
  const standing = usStandingOf(item);
  const rows = spectrum.rows.filter(({ usableKhz }) => coverage(item.block, usableKhz) !== 'none');
  if (standing === 'barred' || standing === 'mayBeBarred') {
    const { mark, line } = US_STANDING_TEXT[standing];
    const reason = `This gear ${standing === 'barred' ? 'is' : 'may be'} barred`;
    return {
      item,
      standing,
      barred: true,
      best: [],
      pieces: null,
      needsOptions: false,
      rows: rows.map((row) => ({ ...row, permission: 'barred', rating: 'Avoid', reason })),
      line: { where: `${mark} in the US`, verdict: null, tone: 'poor', note: line },
    };
  }
  const ranked = usableBy(item, spectrum.ranked);
  const pieces = openPieces(spectrum, item);
  const line: GearLine =
    rows.length > 0
      ? lineOf(leadOf(ranked), pieces, spectrum)
      : {
          where: 'Outside the TV channels',
          verdict: null,
          tone: null,
          note: describeLegalStatus(item.block, 'US'),
        };
  const notes = [line.note, standing === 'outerLimit' && US_STANDING_TEXT.outerLimit.line];
  return {
    item,
    standing,
    barred: false,
    rows,
    pieces,
    best: ranked.slice(0, BEST_COUNT),
    needsOptions: rows.length > 0 && line.verdict === null,
    line: { ...line, note: notes.filter(Boolean).join(' ') || null },
  };
}
