// Breaks long lists into columns or pages, and keys into lines.
import { group, paragraph, sideBySide, stack, type Box, type Child } from './boxes';
import { widthOf } from './measure';
import { MARK_ROOM, TYPE } from './parts';

const GUTTER = 12;
const BALANCE_STEP = 3;

/** Rows under a head, which is repeated wherever they break. */
export interface Section {
  head: Box;
  rows: Box[];
}

export interface List {
  sections: Section[];
  /** How many columns stand side by side, and the width of each. */
  count: number;
  width: number;
}

export function columnWidth(width: number, count: number): number {
  return (width - (count - 1) * GUTTER) / count;
}

export function inColumns(columns: Box[], eachWidth: number): Box {
  return sideBySide(columns, eachWidth + GUTTER);
}

export function chunksOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Columns no taller than `height`, unless a single row and its head are. */
export function flow(sections: Section[], height: number, keepWhole = false): Box[] {
  const columns: Box[][] = [];
  let left = -Infinity;
  for (const { head, rows } of sections) {
    const whole = rows.reduce((sum, row) => sum + row.height, head.height);
    if (keepWhole && whole > left && whole <= height) left = -Infinity;
    rows.forEach((row, index) => {
      const breaks = row.height + (index === 0 ? head.height : 0) > left;
      if (breaks) {
        columns.push([]);
        left = height;
      }
      for (const box of breaks || index === 0 ? [head, row] : [row]) {
        columns[columns.length - 1].push(box);
        left -= box.height;
      }
    });
  }
  return columns.map((boxes) => stack(boxes));
}

/** At most `count` columns, as short as they can be, or up to `slack` taller if that keeps sections whole. */
export function balanced(sections: Section[], count: number, slack = 0): Box[] {
  const total = stack(sections.flatMap(({ head, rows }) => [head, ...rows])).height;
  let least = total / count;
  while (flow(sections, least).length > count) least += BALANCE_STEP;
  for (let height = least; height < least + slack; height += BALANCE_STEP) {
    const columns = flow(sections, height, true);
    if (columns.length <= count) return columns;
  }
  return flow(sections, least);
}

export type KeyEntry = [sample: Box, words: string];

/** It explains drawings, so the transcript leaves it out. */
export function keyLines(entries: KeyEntry[], width: number): Box {
  const lines: Child[][] = [];
  let x = Infinity;
  for (const [sample, words] of entries) {
    const needed = MARK_ROOM + widthOf(words, TYPE.small);
    if (x + needed > width) {
      lines.push([]);
      x = 0;
    }
    const said = paragraph(words, TYPE.small, width - MARK_ROOM);
    lines[lines.length - 1].push([x, (said.height - sample.height) / 2, sample], [x + MARK_ROOM, 0, said]);
    x += needed + GUTTER;
  }
  return { ...stack(lines.map(group), 1), says: '' };
}
