import { publicSafetyUsersOf } from '../advisory/advisory';
import { basisOf, type Outlook } from '../advisory/outlook';
import { describeCause, estimatedLevel } from '../advisory/reasons';
import { describeEvidence, type ChannelRow } from '../advisory/rows';
import { usablePieces } from '../advisory/usableSpectrum';
import { describePiece } from '../advisory/wording';
import { listOf } from '../format';
import { coverage, type Coverage } from '../gear/coverage';
import type { NamedBlock } from '../gear/distinctBlocks';
import { LAST_TV_CHANNEL } from '../spectrum/channels';
import { group, padded, paragraph, shape, stack, type Box, type Child } from './boxes';
import {
  heading,
  INK,
  INSIDE_KEY,
  paragraphs,
  rated,
  RATING_WIDTH,
  rule,
  table,
  TYPE,
  type Column,
} from './parts';

/** More columns than this would not fit beside the ratings. */
export const MAX_BLOCKS = 11;
const LETTERED_PITCH = 8;
const NAMED_PITCH = 44;
const BAR_WIDTH = 3.6;
const LEVEL_WIDTH = 56;
/** A table with this much left over has room for each channel's reason. */
const REASON_WIDTH = 220;
const CHANNEL_WIDTH = 27;
const RANGE_WIDTH = 36;
const FIXED_WIDTH = CHANNEL_WIDTH + RANGE_WIDTH + RATING_WIDTH;

/** One channel, or a run of those that went to the mobile networks. */
interface Line extends ChannelRow {
  name: string;
}

function linesOf(rows: ChannelRow[]): Line[] {
  const lines: Line[] = [];
  for (const row of rows) {
    const last: Line | undefined = lines[lines.length - 1];
    if (last?.cause.kind === 'mobile' && row.cause.kind === 'mobile') {
      Object.assign(last, { name: `${last.channel}–${row.channel}`, freqHighMHz: row.freqHighMHz });
    } else lines.push({ ...row, name: String(row.channel) });
  }
  return lines;
}

function piecesOf({ channel }: Line, { viewpoint }: Outlook): string[] {
  return channel > LAST_TV_CHANNEL ? usablePieces(channel, viewpoint.licensed).map(describePiece) : [];
}

/** What a table with no room for reasons must still say, with the channels that each note is about. */
function notesOf(lines: Line[], outlook: Outlook): string[] {
  const channelsOf = new Map<string, string[]>();
  for (const line of lines) {
    const pieces = piecesOf(line, outlook).join('; ');
    const found = line.evidence && describeEvidence(line.evidence);
    for (const note of [line.offLimits ? offLimitsText(line, outlook) : found, pieces]) {
      if (note) channelsOf.set(note, [...(channelsOf.get(note) ?? []), line.name]);
    }
  }
  return [...channelsOf].map(([note, names]) => `Ch ${listOf(names)} · ${note}.`);
}

/** A strong station can hide a public-safety fringe from the row's own reason. */
function offLimitsText({ channel, cause, reason }: Line, { advisory, estimate, viewpoint }: Outlook): string {
  const user = publicSafetyUsersOf(advisory).find((each) => each.channel === channel);
  if (!user || cause.kind === 'publicSafety') return reason;
  return describeCause({ kind: 'publicSafetyFringe', area: user.area }, estimate, viewpoint.units);
}

/** Solid where a block tunes the whole channel, and broken where it tunes a part. */
function bar(covers: Coverage, height: number): Box {
  if (covers === 'full') return shape('rectangle', BAR_WIDTH, height, INK.muted);
  const dash = shape('rectangle', BAR_WIDTH, height / 8, INK.muted);
  return group(covers === 'partial' ? [1.5, 3.5, 5.5].map((at) => [0, (at * height) / 8, dash]) : []);
}

const letterOf = (index: number): string => String.fromCharCode(65 + index);

function blockKey(blocks: NamedBlock[], lettered: boolean, width: number): Box {
  const sample = (covers: Coverage, x: number, words: string): Child[] => [
    [x, 0, bar(covers, 8)],
    [x + BAR_WIDTH + 3, 0, paragraph(words, TYPE.small, width)],
  ];
  const names = blocks.map(({ label }, index) => `${letterOf(index)}: ${label}`).join(' · ');
  return stack(
    [
      {
        ...group([...sample('full', 0, 'Tunes the whole channel'), ...sample('partial', 96, 'Partial')]),
        says: '',
      },
      lettered && paragraph(names, TYPE.body, width),
    ],
    2,
  );
}

interface Content {
  outlook: Outlook;
  blocks: NamedBlock[];
  withVhf: boolean;
}

export function channelTable({ outlook, blocks, withVhf }: Content, width: number, air: number): Box {
  const spare = width - FIXED_WIDTH;
  const withReasons = spare - blocks.length * LETTERED_PITCH >= REASON_WIDTH;
  const lettered = blocks.length * NAMED_PITCH > spare - (withReasons ? REASON_WIDTH : 0);
  const pitch = lettered ? LETTERED_PITCH : NAMED_PITCH;
  const left = width - blocks.length * pitch;
  const withLevels = !withReasons && left - FIXED_WIDTH >= LEVEL_WIDTH;

  const why = (line: Line): string =>
    [
      ...new Set([
        line.reason,
        ...(line.offLimits ? [offLimitsText(line, outlook)] : []),
        ...piecesOf(line, outlook),
      ]),
    ].join('. ');
  const level = ({ levelDbm }: Line): string =>
    levelDbm === null ? '' : estimatedLevel(levelDbm, outlook.estimate);
  const columns: Column<Line>[] = [
    {
      title: 'Ch',
      width: CHANNEL_WIDTH,
      style: TYPE.strong,
      cell: (line) => line.name + (line.insideContourOf ? ' †' : ''),
    },
    { title: 'MHz', width: RANGE_WIDTH, cell: (line) => `${line.freqLowMHz}–${line.freqHighMHz}` },
    { title: 'Rating', width: RATING_WIDTH, cell: (line) => rated(line.rating) },
    ...(withReasons ? [{ title: 'Why', style: TYPE.small, cell: why }] : []),
    ...(withLevels ? [{ title: 'TV signal', style: TYPE.small, cell: level }] : []),
  ];
  const { head, row } = table(columns, left, air);

  function withBlocks(box: Box, cellOf: (block: NamedBlock, index: number) => Box): Box {
    const cells = blocks.map((block, index): Child => [left + index * pitch, 0, cellOf(block, index)]);
    const { height } = group([[0, 0, box], ...cells]);
    const line = rule(width - left);
    return group([[0, height - box.height, box], [left, height - line.height, line], ...cells]);
  }
  const titles = withBlocks(head, ({ label }, index) =>
    padded(paragraph(lettered ? letterOf(index) : label, TYPE.label, pitch - 2, { maxLines: 3 }), 2, 2.4),
  );
  function lineBox(line: Line): Box {
    const box = row(line);
    const covers = blocks.map(({ block }) => coverage(block, line.usableKhz));
    const chips = blocks.flatMap(({ label }, index) =>
      covers[index] === 'none' ? [] : label + (covers[index] === 'partial' ? ' (partial)' : ''),
    );
    const cell = (_: NamedBlock, index: number): Box => {
      const word = !lettered && covers[index] === 'partial' ? 'partial' : '';
      return group([
        [0.5, 0, bar(covers[index], box.height)],
        [BAR_WIDTH + 3, air + 1, paragraph(word, TYPE.small, pitch)],
      ]);
    };
    return { ...withBlocks(box, cell), says: [box.says, ...chips].join(' · ') };
  }

  const uhf = linesOf(outlook.rows);
  const vhf = withVhf ? linesOf(outlook.vhfRows) : [];
  const notes = [
    ...(uhf.some((line) => line.insideContourOf) ? [INSIDE_KEY] : []),
    ...(withReasons ? [] : notesOf([...vhf, ...uhf], outlook)),
  ];
  const rows = stack([
    heading('Channels', width, basisOf(outlook)),
    { ...titles, says: '' },
    ...uhf.map(lineBox),
    withVhf && stack([padded(paragraph('VHF', TYPE.label, width), 4, 1), rule(width)]),
    ...vhf.map(lineBox),
  ]);
  return stack(
    [rows, blocks.length > 0 && blockKey(blocks, lettered, width), paragraphs(notes, TYPE.small, width)],
    4,
  );
}
