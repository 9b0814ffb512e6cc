// The sheet's inks, type and recurring parts.
import type { Rating } from '../advisory/advisory';
import { PERMISSION_NAMES, type Permission, type Tone } from '../outlook/prospects';
import {
  baselineDrop,
  group,
  lineHeightOf,
  padded,
  paragraph,
  shape,
  sideBySide,
  stack,
  transcriptOf,
} from './boxes';
import type { Box, Child, Style } from './boxes';
import { widthOf } from './measure';

export const INK = {
  text: '#12161B',
  muted: '#454E58',
  outline: '#7A848F',
  rule: '#C3C9D0',
  wash: '#EEF0F3',
  paper: '#FFFFFF',
};

export const TYPE = {
  title: { size: 21, bold: true, color: INK.text },
  headline: { size: 15, bold: true, color: INK.text },
  figure: { size: 9, bold: true, color: INK.text },
  heading: { size: 9, bold: true, color: INK.text },
  lead: { size: 8.5, color: INK.text },
  strong: { size: 8, bold: true, color: INK.text },
  body: { size: 7.5, color: INK.text },
  small: { size: 7, color: INK.muted },
  label: { size: 7, bold: true, color: INK.muted },
} satisfies Record<string, Style>;

export const TONE_INKS: Record<Tone, string> = { good: '#0A6B38', fair: '#8A5A00', poor: '#B3261E' };
const TONE_SHAPES = { good: 'disc', fair: 'triangle', poor: 'rectangle' } as const;
export const RATING_TONES: Record<Rating, Tone> = { Recommended: 'good', Caution: 'fair', Avoid: 'poor' };
const MARK_SIZE = 5.2;
export const MARK_ROOM = 7.5;
const CELL_GAP = 4;
const MAX_SPREAD = 16;
/** Between a page's sections. */
export const GAP = 8;

export function rule(width: number, weight = 0.4, color = INK.rule): Box {
  return shape('rectangle', width, weight, color);
}

export function outline(width: number, height: number, weight = 0.4, color = INK.outline): Box {
  const [level, upright] = [rule(width, weight, color), shape('rectangle', weight, height, color)];
  return group([
    [0, 0, level],
    [0, height - weight, level],
    [0, 0, upright],
    [width - weight, 0, upright],
  ]);
}

export function hatched(width: number, height: number): Box {
  return sideBySide([shape('hatch', width, height, INK.muted), outline(width, height)], 0);
}

/** What stands before a verdict, and tells it apart in black and white. They match the picture's. */
export type Sign = Tone | Exclude<Permission, 'allowed'>;

export function signOf(permission: Permission, tone: Tone): Sign {
  return permission === 'allowed' ? tone : permission;
}

export function signBox(sign: Sign): Box {
  if (sign === 'inside') return hatched(MARK_SIZE, MARK_SIZE);
  if (sign === 'barred') return shape('cross', MARK_SIZE, MARK_SIZE, INK.text);
  return shape(TONE_SHAPES[sign], MARK_SIZE, MARK_SIZE, TONE_INKS[sign]);
}

/** A verdict for a long column of them, where the hatched sign and its key say inside what. */
export function briefly(verdict: string): string {
  return verdict.replace(`${PERMISSION_NAMES.inside},`, 'Inside,');
}

export function afterSign(sign: Sign, words: string, style: Style, width = Infinity): Box {
  return group([
    [0, (lineHeightOf(style) - MARK_SIZE) / 2 - 0.2, signBox(sign)],
    [MARK_ROOM, 0, paragraph(words, style, width - MARK_ROOM)],
  ]);
}

/** The words take their sign's colour. */
export function signed(sign: Sign | null, words: string, style: Style, width = Infinity): Box {
  if (!sign) return paragraph(words, style, width);
  const color = sign === 'inside' || sign === 'barred' ? style.color : TONE_INKS[sign];
  return afterSign(sign, words, { ...style, color }, width);
}

/** A section's title over a firm rule. `aside` stands at the end of its line. */
export function heading(title: string, width: number, aside = '', style: Style = TYPE.small): Box {
  const taken = widthOf(title, TYPE.heading) + CELL_GAP;
  const note = paragraph(aside, style, width - taken, { align: 'right' });
  const line = group([
    [0, 0, paragraph(title, TYPE.heading, width)],
    [taken, baselineDrop(TYPE.heading, style), note],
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
  cell: (row: Row, room: number) => string | Box;
}

/** Room for a column of these texts, up to `most`. None when they are all empty. */
export function roomFor(texts: string[], style: Style, most = Infinity): number {
  const widest = texts.reduce((width, text) => Math.max(width, widthOf(text, style)), 0);
  return widest > 0 ? Math.min(widest, most) + CELL_GAP + 1 : 0;
}

export type SizedColumn<Row> = Column<Row> & { width: number };

/** Shares some of the room that the columns leave among them. */
export function spread<Row>(columns: SizedColumn<Row>[], width: number): SizedColumn<Row>[] {
  const spare = columns.reduce((left, column) => left - column.width, width);
  const extra = Math.max(0, Math.min(MAX_SPREAD, spare / columns.length));
  return columns.map((column) => ({ ...column, width: column.width + extra }));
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
  const line = rule(width);
  const ruled = (cells: Child[], space: number): Box => stack([padded(group(cells), space), line]);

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
        const content = column.cell(row, room);
        const box = typeof content === 'string' ? paragraph(content, styleOf(column), room) : content;
        const words = transcriptOf(box).join(' ');
        if (words) said.push(`${column.title}: ${words}`);
        return [baselineDrop(largest, styleOf(column)), box];
      });
      return { ...ruled(cells, air), says: said.join(' · ') };
    },
  };
}
