// The channel table's lines, in words.
import { publicSafetyUsersOf } from '../advisory/advisory';
import type { Outlook } from '../outlook/outlook';
import { describeCause } from '../advisory/reasons';
import { describeEvidence, type ChannelRow } from '../outlook/rows';
import { usablePieces } from '../regions/usableSpectrum';
import { describePiece } from '../outlook/cautions';
import { listOf } from '../base/format';
import { isAboveTv } from '../regions/channels';

/** One channel, or a run of those that went to the mobile networks. */
export interface ChannelLine extends ChannelRow {
  name: string;
  /** What must be said even where there is no room for the reason: restrictions, site findings and usable pieces. */
  musts: string[];
}

/** A strong station can keep a public-safety fringe out of the row's own reason. */
function restrictionOn(
  { channel, cause, reason }: ChannelRow,
  { advisory, estimate, viewpoint }: Outlook,
): string {
  const user = publicSafetyUsersOf(advisory).find((each) => each.channel === channel);
  if (!user || cause.kind === 'publicSafety') return reason;
  return describeCause({ kind: 'publicSafetyFringe', area: user.area }, estimate, viewpoint.units);
}

function mustsOf(row: ChannelRow, outlook: Outlook): string[] {
  const pieces = isAboveTv(row.channel) ? usablePieces(row.channel, outlook.viewpoint.licensed) : [];
  return [
    ...(row.offLimits ? [restrictionOn(row, outlook)] : []),
    ...(row.evidence ? [describeEvidence(row.evidence)] : []),
    ...pieces.map(describePiece),
  ];
}

export function channelLines(rows: ChannelRow[], outlook: Outlook): ChannelLine[] {
  const lines: ChannelLine[] = [];
  for (const row of rows) {
    const last: ChannelLine | undefined = lines[lines.length - 1];
    if (last?.cause.kind === 'mobile' && row.cause.kind === 'mobile') {
      Object.assign(last, { name: `${last.channel}–${row.channel}`, freqHighMHz: row.freqHighMHz });
    } else lines.push({ ...row, name: String(row.channel), musts: mustsOf(row, outlook) });
  }
  return lines;
}

export function fullReason({ reason, musts, measurement }: ChannelLine): string {
  const scan = measurement ? [`Scan: ${measurement}`] : [];
  return [reason, ...musts.filter((must) => !reason.includes(must)), ...scan].join('. ');
}

/** Each of the lines' `musts` once, with the channels that it is about. */
export function footnotesOf(lines: ChannelLine[]): string[] {
  const channelsOf = new Map<string, string[]>();
  for (const { name, musts } of lines) {
    for (const must of musts) channelsOf.set(must, [...(channelsOf.get(must) ?? []), name]);
  }
  return [...channelsOf].map(([must, names]) => `Ch ${listOf(names)} · ${must}.`);
}
