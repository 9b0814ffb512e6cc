// The sheet's inks, type and recurring parts.
import type { Rating } from '../advisory/advisory';
import { insideText } from '../advisory/reasons';
import { baselineDrop, group, lineHeightOf, padded, paragraph, shape, stack, transcriptOf } from './boxes';
import type { Box, Child, Style } from './boxes';
import { widthOf } from './measure';

export const INK = { text: '#12161B', muted: '#454E58', rule: '#C3C9D0', wash: '#EEF0F3' };

export const TYPE = {
  title: { size: 21, bold: true, color: INK.text },
  headline: { size: 13, bold: true, color: INK.text },
  figure: { size: 10, bold: true, color: INK.text },
  heading: { size: 9, bold: true, color: INK.text },
  lead: { size: 8.5, color: INK.text },
  strong: { size: 8, bold: true, color: INK.text },
  body: { size: 7.5, color: INK.text },
  small: { size: 7, color: INK.muted },
  label: { size: 6.5, bold: true, color: INK.muted },
} satisfies Record<string, Style>;

const RATING_MARKS = {
  Recommended: ['disc', '#0A6B38'],
  Caution: ['triangle', '#8A5A00'],
  Avoid: ['rectangle', '#B3261E'],
} as const;
const MARK_SIZE = 5.2;
const MARK_ROOM = 7.5;
const CELL_GAP = 4;
/** A table across the whole page has room for more words than one in a column. */
const WIDE_FROM = 500;

export const INSIDE_KEY = `† Probably ${insideText('a TV station')}: FCC rules bar use.`;

export function isWide(width: number): boolean {
  return width >= WIDE_FROM;
}

/** Room for the longest of these ratings. */
export function ratingWidth(ratings: Rating[]): number {
  return ratings.includes('Recommended') ? 63 : 42;
}

export function rule(width: number, weight = 0.4, color = INK.rule): Box {
  return shape('rectangle', width, weight, color);
}

/** Text after a rating's shape, which tells the ratings apart in black and white. */
export function rated(rating: Rating, words: string = rating, style: Style = TYPE.body): Box {
  const [kind, color] = RATING_MARKS[rating];
  const top = (lineHeightOf(style) - MARK_SIZE) / 2 - 0.2;
  return group([
    [0, top, shape(kind, MARK_SIZE, MARK_SIZE, color)],
    [MARK_ROOM, 0, paragraph(words, { ...style, color }, Infinity)],
  ]);
}

/** A section's title over a firm rule. `aside` stands at the end of its line. */
export function heading(title: string, width: number, aside = ''): Box {
  const taken = widthOf(title, TYPE.heading) + CELL_GAP;
  const note = paragraph(aside, TYPE.small, width - taken, { alignRight: true });
  const line = group([
    [0, 0, paragraph(title, TYPE.heading, width)],
    [taken, baselineDrop(TYPE.heading, TYPE.small), note],
  ]);
  return stack([line, rule(width, 0.9, INK.text)], 1.5);
}

export function paragraphs(lines: string[], style: Style, width: number): Box {
  return stack(
    lines.map((line) => paragraph(line, style, width)),
    1.5,
  );
}

export interface Column<Row> {
  title: string;
  /** Left out, the column shares what the others leave. */
  width?: number;
  style?: Style;
  cell: (row: Row) => string | Box;
}

/** A column as wide as its widest cell, up to `most`. False when every cell is empty. */
export function snugColumn<Row>(
  title: string,
  style: Style,
  rows: Row[],
  cell: (row: Row) => string,
  most = Infinity,
): Column<Row> | false {
  const widest = rows.reduce((width, row) => Math.max(width, widthOf(cell(row), style)), 0);
  const width = Math.max(widthOf(title, TYPE.label), Math.min(widest, most)) + 1.75 * CELL_GAP;
  return widest > 0 && { title, style, cell, width };
}

export interface Table<Row> {
  head: Box;
  row: (row: Row) => Box;
}

/** Cells wrap, and their first lines share a baseline. `air` is the space above and below a row. */
export function table<Row>(columns: Column<Row>[], width: number, air: number): Table<Row> {
  const fixed = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  const share = (width - fixed) / columns.filter((column) => !column.width).length;
  const styleOf = (column: Column<Row>): Style => column.style ?? TYPE.body;
  const largest = { size: Math.max(...columns.map((column) => styleOf(column).size)) };

  function across(cellOf: (column: Column<Row>, room: number) => [drop: number, box: Box]): Child[] {
    let x = 0;
    return columns.map((column) => {
      const left = x;
      x += column.width ?? share;
      return [left, ...cellOf(column, x - left - CELL_GAP)];
    });
  }
  const ruled = (cells: Child[], space: number): Box => stack([padded(group(cells), space), rule(width)]);

  return {
    head: {
      ...ruled(
        across(({ title }, room) => [0, paragraph(title, TYPE.label, room)]),
        2,
      ),
      says: '',
    },
    row(row) {
      const said: string[] = [];
      const cells = across((column, room) => {
        const content = column.cell(row);
        const box = typeof content === 'string' ? paragraph(content, styleOf(column), room) : content;
        const words = transcriptOf(box).join(' ');
        if (words) said.push(`${column.title}: ${words}`);
        return [baselineDrop(largest, styleOf(column)), box];
      });
      return { ...ruled(cells, air), says: said.join(' · ') };
    },
  };
}
