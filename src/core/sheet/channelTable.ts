import { PERMISSION_NAMES, verdictOf } from '../outlook/prospects';
import { blockColumns, MAX_BLOCKS } from './blockColumns';
import { paragraph, stack, type Box } from './boxes';
import { footnotesOf, fullReason, type ChannelLine } from './channelLines';
import type { Content } from './content';
import { balanced, columnWidth, inColumns, keyLines } from './flow';
import { heading, INK, MARK_ROOM, RATING_TONES, roomFor, signed, table, TYPE, type Column } from './parts';

const REASON_WIDTH = 230;
const ALLOWED_STYLE = { ...TYPE.small, bold: true, color: INK.text };

/** In one column it gives each channel's reason. In two it is half as tall, and has footnotes instead. */
export function channelTable(
  { outlook, blocks, lines }: Content,
  fullWidth: number,
  count: number,
  air: number,
): Box {
  const width = columnWidth(fullWidth, count);
  const ratingWidth =
    MARK_ROOM +
    roomFor(
      lines.map(({ rating }) => rating),
      TYPE.small,
    );
  const columns: Column<ChannelLine>[] = [
    { title: 'TV', width: 25.5, style: { ...TYPE.body, bold: true }, cell: ({ name }) => name },
    { title: 'MHz', width: 33, style: TYPE.small, cell: ({ range }) => range },
    {
      title: 'Rating',
      width: ratingWidth,
      style: TYPE.small,
      cell: ({ rating }) => signed(RATING_TONES[rating], rating, TYPE.small),
    },
    {
      title: 'Reach',
      width: roomFor([PERMISSION_NAMES.inside, ...lines.map(verdictOf)], TYPE.small),
      style: TYPE.small,
      cell: (line, room) =>
        paragraph(verdictOf(line), line.permission === 'allowed' ? ALLOWED_STYLE : TYPE.small, room),
    },
  ];
  const spare = columns.reduce((left, column) => left - (column.width ?? 0), width);
  const hasReasons = count === 1;
  if (hasReasons) columns.push({ title: 'Why', style: TYPE.small, cell: fullReason });
  const gear = blockColumns(blocks.slice(0, MAX_BLOCKS), spare - (hasReasons ? REASON_WIDTH : 0));
  const left = width - gear.width;
  const { head, row } = table(columns, left, air);
  const rows = lines.map((line) => gear.afterRow(row(line), left, line.usableKhz));
  const drawn = stack([
    heading('Channels', fullWidth, `Rating: ${outlook.basis}`),
    inColumns(balanced([{ head: gear.afterHead(head, left), rows }], count), width),
  ]);
  const footnotes = !hasReasons && paragraph(footnotesOf(lines).join(' '), TYPE.small, fullWidth);
  return stack([drawn, keyLines(gear.key, fullWidth), footnotes], 2.5);
}
