// A column for each of the user's blocks, with a bar down the channels that it tunes.
import { coverage, type Coverage } from '../gear/coverage';
import type { NamedBlock } from '../gear/distinctBlocks';
import type { RangeKhz } from '../base/ranges';
import { group, padded, paragraph, shape, type Box, type Child } from './boxes';
import type { KeyEntry } from './flow';
import { INK, rule, signBox, TYPE } from './parts';

/** More columns than this would not fit beside the ratings. */
export const MAX_BLOCKS = 8;
const LETTERED_PITCH = 7.6;
const NAMED_PITCH = 46;
const BAR_WIDTH = 3;

export interface BlockColumns {
  width: number;
  /** These put the columns beside the table's head, and beside one of its rows. */
  afterHead: (head: Box, x: number) => Box;
  afterRow: (row: Box, x: number, usableKhz: RangeKhz[]) => Box;
  key: KeyEntry[];
}

/** Solid where a block tunes the whole channel, and broken where it tunes a part. */
function bar(covers: Coverage, height: number): Box {
  if (covers === 'full') return shape('rectangle', BAR_WIDTH, height, INK.outline);
  const dash = shape('rectangle', BAR_WIDTH, height / 8, INK.outline);
  return group(covers === 'partial' ? [1.5, 3.5, 5.5].map((at) => [0, (at * height) / 8, dash]) : []);
}

const letterOf = (index: number): string => String.fromCharCode(65 + index);

const nameOf = ({ label, barred }: NamedBlock): string => (barred ? `${label} (barred)` : label);

function keyOf(blocks: NamedBlock[], named: boolean): KeyEntry[] {
  const letters = blocks.map((block, index): KeyEntry => [
    paragraph(letterOf(index), { ...TYPE.small, bold: true, color: INK.text }, Infinity),
    nameOf(block),
  ]);
  const bars: KeyEntry[] = [
    [bar('full', 8), 'Tunes it all'],
    [bar('partial', 8), 'Partial'],
  ];
  return [...(named ? [] : letters), ...(blocks.some(({ barred }) => !barred) ? bars : [])];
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
      const titles = blocks.map((block, index) =>
        paragraph(named ? nameOf(block) : letterOf(index), TYPE.label, pitch - 2),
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
      const cells = covers.map((each, index) => {
        const isCrossed = blocks[index].barred && each !== 'none';
        const drawn = isCrossed ? signBox('barred') : bar(each, row.height);
        const placed: Child = isCrossed ? [0, (row.height - drawn.height) / 2, drawn] : [0.5, 0, drawn];
        return { height: row.height, children: [placed] };
      });
      const said = blocks.flatMap((block, index) =>
        covers[index] === 'none' ? [] : nameOf(block) + (covers[index] === 'partial' ? ' (partial)' : ''),
      );
      return { ...after(row, x, cells), says: [row.says, ...said].join(' · ') };
    },
    key: keyOf(blocks, named),
  };
}
