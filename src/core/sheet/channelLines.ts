// The channel table's lines, in words.
import { publicSafetyUsersOf } from '../advisory/advisory';
import { describeCause } from '../advisory/reasons';
import { groupsOf } from '../base/lists';
import { mergeRanges } from '../base/ranges';
import { describePiece } from '../outlook/gearOutlook';
import type { Outlook } from '../outlook/outlook';
import { describeFinding, foldedRuns, type ChannelRow } from '../outlook/rows';
import { isAboveTv } from '../regions/channels';

/** One channel, or a run of those that went to the mobile networks. */
export interface ChannelLine extends ChannelRow {
  name: string;
  /** In MHz. Above the TV band, only what is usable. */
  range: string;
  /** What must be said even where there is no room for the reason: local bars and site findings. */
  musts: string[];
}

/** A strong station can keep a public-safety fringe out of the row's own reason. */
function restrictionOn(
  { channel, cause, reason }: ChannelRow,
  { venue, estimate, viewpoint }: Outlook,
): string {
  const user = publicSafetyUsersOf(venue.advisory).find((each) => each.channel === channel);
  if (!user || cause.kind === 'publicSafety') return reason;
  return describeCause({ kind: 'publicSafetyFringe', area: user.area }, estimate, viewpoint.units);
}

export function channelLines(rows: ChannelRow[], outlook: Outlook): ChannelLine[] {
  return foldedRuns(rows).map((run) => {
    const [row, last] = [run[0], run[run.length - 1]];
    const edgesMHz = row.pieces.flatMap(({ rangeKhz }) => rangeKhz.map((khz) => khz / 1000));
    return {
      ...row,
      name: row === last ? String(row.channel) : `${row.channel}–${last.channel}`,
      range: `${edgesMHz[0] ?? row.freqLowMHz}–${edgesMHz[edgesMHz.length - 1] ?? last.freqHighMHz}`,
      musts: [
        ...(row.permission === 'barred' && !isAboveTv(row.channel) ? [restrictionOn(row, outlook)] : []),
        ...(row.finding ? [describeFinding(row.finding)] : []),
      ],
    };
  });
}

export function fullReason({ reason, musts, measurement }: ChannelLine): string {
  const scan = measurement ? [`Scan: ${measurement}`] : [];
  return [reason, ...musts.filter((must) => !reason.includes(must)), ...scan].join('. ');
}

/** The terms of the usable pieces above the TV band, joined across channel edges. */
export function pieceNotes(lines: ChannelLine[]): string[] {
  const pieces = lines.flatMap((line) => line.pieces);
  return groupsOf(pieces, ({ power, needsLicence }) => `${power} ${needsLicence}`).flatMap((alike) =>
    mergeRanges(alike.map(({ rangeKhz }) => rangeKhz)).map(
      (rangeKhz) => `${describePiece({ ...alike[0], rangeKhz })}.`,
    ),
  );
}

/** Each of the lines' `musts` once, with the channels that it is about. */
export function footnotesOf(lines: ChannelLine[]): string[] {
  const said = lines.flatMap(({ name, musts }) => musts.map((must) => ({ name, must })));
  return groupsOf(said, ({ must }) => must).map(
    (alike) => `TV ${alike.map(({ name }) => name).join(', ')}: ${alike[0].must}.`,
  );
}
