import { basisOf } from '../outlook/outlook';
import { estimatedLevel } from '../advisory/reasons';
import { blockColumns, MAX_BLOCKS } from './blockColumns';
import { padded, paragraph, stack, type Box } from './boxes';
import { fullReason, type ChannelLine } from './channelLines';
import type { Content } from './content';
import { heading, INSIDE_KEY, isWide, rated, ratingWidth, rule, table, TYPE, type Column } from './parts';

const CHANNEL_WIDTH = 28;
const RANGE_WIDTH = 37;
const LEVEL_WIDTH = 56;
const REASON_WIDTH = 230;

/** A wide table gives each channel's reason. A narrow one needs `footnotesOf` its lines as well. */
export function channelTable({ outlook, blocks, uhf, vhf }: Content, width: number, air: number): Box {
  const forRatings = ratingWidth([...uhf, ...vhf].map(({ rating }) => rating));
  const spare = width - CHANNEL_WIDTH - RANGE_WIDTH - forRatings;
  const gear = blockColumns(blocks.slice(0, MAX_BLOCKS), spare - (isWide(width) ? REASON_WIDTH : 0));
  const level = ({ offLimits, levelDbm }: ChannelLine): string =>
    offLimits ? 'Keep off' : levelDbm === null ? '' : estimatedLevel(levelDbm, outlook.estimate);
  const columns: Column<ChannelLine>[] = [
    {
      title: 'Ch',
      width: CHANNEL_WIDTH,
      style: TYPE.strong,
      cell: ({ name, insideContourOf }) => name + (insideContourOf ? ' †' : ''),
    },
    { title: 'MHz', width: RANGE_WIDTH, cell: (line) => `${line.freqLowMHz}–${line.freqHighMHz}` },
    { title: 'Rating', width: forRatings, cell: (line) => rated(line.rating) },
  ];
  if (isWide(width)) columns.push({ title: 'Why', style: TYPE.small, cell: fullReason });
  else if (spare - gear.width >= LEVEL_WIDTH)
    columns.push({ title: 'TV signal', style: TYPE.small, cell: level });

  const left = width - gear.width;
  const { head, row } = table(columns, left, air);
  const lineBox = (line: ChannelLine): Box => gear.afterRow(row(line), left, line.usableKhz);
  const rows = stack([
    heading('Channels', width, basisOf(outlook)),
    gear.afterHead(head, left),
    ...uhf.map(lineBox),
    vhf.length > 0 && stack([padded(paragraph('VHF', TYPE.label, width), 4, 1), rule(width)]),
    ...vhf.map(lineBox),
  ]);
  const anyInside = uhf.some((line) => line.insideContourOf);
  return stack([rows, gear.key(width), anyInside && paragraph(INSIDE_KEY, TYPE.small, width)], 3);
}
