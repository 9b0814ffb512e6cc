// A column for each of the user's blocks, with a bar down the channels that it tunes.
import { coverage, type Coverage } from '../gear/coverage';
import type { NamedBlock } from '../gear/distinctBlocks';
import type { RangeKhz } from '../base/ranges';
import { group, padded, paragraph, shape, stack, type Box, type Child } from './boxes';
import { INK, rule, TYPE } from './parts';

/** More columns than this would not fit beside the ratings. */
export const MAX_BLOCKS = 11;
const LETTERED_PITCH = 8;
const NAMED_PITCH = 46;
const BAR_WIDTH = 3.6;
const KEY_PITCH = 108;

export interface BlockColumns {
  width: number;
  /** These put the columns beside the table's head, and beside one of its rows. */
  afterHead: (head: Box, x: number) => Box;
  afterRow: (row: Box, x: number, usableKhz: RangeKhz[]) => Box;
  key: (width: number) => Box;
}

/** Solid where a block tunes the whole channel, and broken where it tunes a part. */
function bar(covers: Coverage, height: number): Box {
  if (covers === 'full') return shape('rectangle', BAR_WIDTH, height, INK.muted);
  const dash = shape('rectangle', BAR_WIDTH, height / 8, INK.muted);
  return group(covers === 'partial' ? [1.5, 3.5, 5.5].map((at) => [0, (at * height) / 8, dash]) : []);
}

const letterOf = (index: number): string => String.fromCharCode(65 + index);

function letterKey(blocks: NamedBlock[], width: number): Box {
  const perLine = Math.floor(width / KEY_PITCH);
  const lines: Child[][] = [];
  blocks.forEach(({ label }, index) => {
    const x = (index % perLine) * KEY_PITCH;
    (lines[Math.floor(index / perLine)] ??= []).push(
      [x, 0, paragraph(letterOf(index), { ...TYPE.body, bold: true }, LETTERED_PITCH)],
      [x + LETTERED_PITCH, 0, paragraph(label, TYPE.body, KEY_PITCH - LETTERED_PITCH - 2)],
    );
  });
  return stack(lines.map(group));
}

function barKey(): Box {
  const sample = (covers: Coverage, x: number, words: string): Child[] => [
    [x + 0.5, 0, bar(covers, 8)],
    [x + LETTERED_PITCH, 0, paragraph(words, TYPE.small, KEY_PITCH)],
  ];
  return group([
    ...sample('full', 0, 'Tunes the whole channel'),
    ...sample('partial', KEY_PITCH, 'Partial: tunes some of it'),
  ]);
}

/** Columns carry their block's name if that fits in `room`, and otherwise a letter. */
export function blockColumns(blocks: NamedBlock[], room: number): BlockColumns {
  const named = blocks.length * NAMED_PITCH <= room;
  const pitch = named ? NAMED_PITCH : LETTERED_PITCH;
  const width = blocks.length * pitch;

  function after(box: Box, x: number, cells: Box[]): Box {
    if (blocks.length === 0) return box;
    const height = Math.max(box.height, ...cells.map((cell) => cell.height));
    const line = rule(width);
    const placed = cells.map((cell, index): Child => [x + index * pitch, height - cell.height, cell]);
    return group([[0, height - box.height, box], [x, height - line.height, line], ...placed]);
  }

  return {
    width,
    afterHead(head, x) {
      const titles = blocks.map(({ label }, index) =>
        paragraph(named ? label : letterOf(index), TYPE.label, pitch - 2),
      );
      return {
        ...after(
          head,
          x,
          titles.map((title) => padded(title, 2, 2.4)),
        ),
        says: '',
      };
    },
    afterRow(row, x, usableKhz) {
      const covers = blocks.map(({ block }) => coverage(block, usableKhz));
      const cells = covers.map((each) => ({
        height: row.height,
        children: [[0.5, 0, bar(each, row.height)] satisfies Child],
      }));
      const said = blocks.flatMap(({ label }, index) =>
        covers[index] === 'none' ? [] : label + (covers[index] === 'partial' ? ' (partial)' : ''),
      );
      return { ...after(row, x, cells), says: [row.says, ...said].join(' · ') };
    },
    key: (across) => ({
      ...stack([!named && letterKey(blocks, across), blocks.length > 0 && barKey()], 2),
      says: '',
    }),
  };
}
