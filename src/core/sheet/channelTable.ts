import { toneOf, verdictOf } from '../outlook/prospects';
import { blockColumns, MAX_BLOCKS } from './blockColumns';
import { paragraph, stack, type Box } from './boxes';
import { footnotesOf, fullReason, pieceNotes, type ChannelLine } from './channelLines';
import type { Content } from './content';
import { balanced, columnWidth, inColumns, keyLines } from './flow';
import { afterSign, briefly, heading, MARK_ROOM, RATING_TONES, roomFor, signed } from './parts';
import { signOf, spread, table, TYPE, type Column, type SizedColumn } from './parts';

const REASON_WIDTH = 230;
const ALLOWED_STYLE = { ...TYPE.small, bold: true };

function reachCell(line: ChannelLine): Box {
  const style = line.permission === 'allowed' ? ALLOWED_STYLE : TYPE.small;
  const verdict = verdictOf(line);
  return { ...signed(signOf(line.permission, toneOf(line)), briefly(verdict), style), says: verdict };
}

function figureColumns(lines: ChannelLine[]): SizedColumn<ChannelLine>[] {
  const style = TYPE.small;
  const verdicts = lines.map((line) => briefly(verdictOf(line)));
  const ratings = lines.map(({ rating }) => rating);
  return [
    { title: 'TV', width: 25.5, style: { ...TYPE.body, bold: true }, cell: ({ name }) => name },
    { title: 'MHz', width: 33, style, cell: ({ range }) => range },
    { title: 'Reach', width: MARK_ROOM + roomFor(verdicts, ALLOWED_STYLE), style, cell: reachCell },
    {
      title: 'Rating',
      width: MARK_ROOM + roomFor(ratings, style),
      style,
      cell: ({ rating }) => afterSign(RATING_TONES[rating], rating, style),
    },
  ];
}

/** In one column it gives each channel's reason. In two it is half as tall, and has footnotes instead. */
export function channelTable(content: Content, fullWidth: number, count: number, air: number): Box {
  const { outlook, blocks, lines } = content;
  const width = columnWidth(fullWidth, count);
  const hasReasons = count === 1;
  const room = width - (hasReasons ? REASON_WIDTH : 0);
  const figures = figureColumns(lines);
  const spare = figures.reduce((left, column) => left - column.width, room);
  const gear = blockColumns(blocks.slice(0, MAX_BLOCKS), spare);
  const columns: Column<ChannelLine>[] = spread(figures, room - gear.width);
  if (hasReasons) columns.push({ title: 'Reason for the rating', style: TYPE.small, cell: fullReason });
  const left = width - gear.width;
  const { head, row } = table(columns, left, air);
  const rows = lines.map((line) => gear.afterRow(row(line), left, line.usableKhz));
  const drawn = stack([
    heading('Channels', fullWidth, `Reach allows for terrain and surroundings · Rating: ${outlook.basis}`),
    inColumns(balanced([{ head: gear.afterHead(head, left), rows }], count), width),
  ]);
  const footnotes = [...(hasReasons ? [] : footnotesOf(lines)), ...pieceNotes(lines)].join(' ');
  return stack([drawn, keyLines(gear.key, fullWidth), paragraph(footnotes, TYPE.small, fullWidth)], 2.5);
}
