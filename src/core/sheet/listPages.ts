// Lists that take as many pages as they need.
import { stack, type Box } from './boxes';
import { areaOf, pageOf, roomLeft, type Area, type Draft } from './fitPage';
import { balanced, chunksOf, flow, inColumns, type List } from './flow';
import { footer, masthead, titleOf, warningBar, type Masthead } from './frame';
import type { Page, Paper } from './page';
import { GAP } from './parts';

const SHRINK = 0.9;

/** What each page repeats, since pages get separated. */
export interface Frame {
  head: Masthead;
  warnings: string[];
  notes: string[];
}

function framed({ head, warnings, notes }: Frame, body: Box, { width }: Area): Draft {
  return {
    body: stack([masthead(head, width), warningBar(warnings, width), body], GAP),
    foot: footer(notes, width),
  };
}

export function roomIn(frame: Frame, area: Area): number {
  return roomLeft(framed(frame, stack([]), area), area) - GAP;
}

export function framedPage(frame: Frame, body: Box, paper: Paper, scale = 1): Page {
  return pageOf(titleOf(frame.head), framed(frame, body, areaOf(paper, scale)), paper, scale);
}

export function numbered(frame: Frame, index: number, count: number): Frame {
  return count > 1 ? { ...frame, head: { ...frame.head, part: `page ${index + 1} of ${count}` } } : frame;
}

/** `listAt` builds the list for a page's width. A row that is taller than the page shrinks the type. */
export function listPages(
  frame: Frame,
  paper: Paper,
  listAt: (width: number) => List & { top: Box },
  scale = 1,
): Page[] {
  const area = areaOf(paper, scale);
  const { top, sections, count, width } = listAt(area.width);
  const room = roomIn(frame, area) - top.height;
  const level = balanced(sections, count);
  const flowed = level.every(({ height }) => height <= room) ? level : flow(sections, room);
  const columns = flowed.length > 0 ? flowed : [stack([])];
  if (columns.some(({ height }) => height > room)) return listPages(frame, paper, listAt, scale * SHRINK);
  return chunksOf(columns, count).map((some, index, { length }) =>
    framedPage(numbered(frame, index, length), stack([top, inColumns(some, width)]), paper, scale),
  );
}
