import { formatFrequency, shortListOf } from '../base/format';
import type { GroupReview, Line } from '../plan/review/lines';
import type { StopReview } from '../plan/review/review';
import { baselineDrop, group, padded, paragraph, shape, sideBySide, stack, type Box } from './boxes';
import { columnWidth, type List } from './flow';
import {
  briefly,
  heading,
  INK,
  MARK_ROOM,
  roomFor,
  rule,
  signed,
  signOf,
  spread,
  table,
  TYPE,
} from './parts';
import type { Sign, SizedColumn } from './parts';

/** Longer ones wrap before they cost the list a column. */
const MAX_NAME_WIDTH = 64;
const MAX_DISPLAY_WIDTH = 60;
const ARROW = { width: 6, height: 4 };
const PROBLEM_STYLE = { ...TYPE.small, bold: true };
const HEAD_STYLE = { ...TYPE.body, bold: true };
const INSET = 2;

export const linesOf = ({ groups }: StopReview): Line[] =>
  groups.flatMap(({ lines, spares }) => [...lines, ...spares]);

/** A unit with a problem is marked as poor, whatever its permission. */
export function signOfLine({ tuning }: Line): Sign | null {
  return tuning && (tuning.problem ? 'poor' : signOf(tuning.permission, tuning.tone));
}

const markOf = ({ mark }: Line): string => briefly(mark?.text ?? '');
const fromOf = ({ fromKhz }: Line): string => (fromKhz ? formatFrequency(fromKhz) : '');
const frequencyOf = ({ tuning }: Line): string => (tuning ? formatFrequency(tuning.frequencyKhz) : '');
const displayOf = ({ tuning }: Line): string => tuning?.display ?? '';

function fromCell(line: Line, room: number): Box | string {
  if (!line.fromKhz) return '';
  return group([
    [0, 0, paragraph(fromOf(line), TYPE.small, room - ARROW.width - 0.5, { align: 'right' })],
    [room - ARROW.width + 1.5, 2, shape('arrow', ARROW.width, ARROW.height, INK.text)],
  ]);
}

/** Those after the name, each as wide as its widest cell. */
function figureColumns(lines: Line[]): SizedColumn<Line>[] {
  const plus = (extra: number, room: number): number => room && room + extra;
  const styleOf = ({ tuning }: Line): typeof TYPE.small => (tuning?.problem ? PROBLEM_STYLE : TYPE.small);
  const markRoom = Math.max(0, ...lines.map((line) => roomFor([markOf(line)], styleOf(line))));
  return [
    {
      title: 'From',
      style: TYPE.small,
      width: plus(ARROW.width, roomFor(lines.map(fromOf), TYPE.small)),
      cell: fromCell,
    },
    {
      title: 'MHz',
      style: TYPE.figure,
      width: roomFor(lines.map(frequencyOf), TYPE.figure),
      cell: frequencyOf,
    },
    { title: 'Display', width: roomFor(lines.map(displayOf), TYPE.body, MAX_DISPLAY_WIDTH), cell: displayOf },
    {
      title: 'Mark',
      style: TYPE.small,
      width: plus(MARK_ROOM, markRoom),
      cell: (line: Line) => (line.mark ? signed(signOfLine(line), markOf(line), styleOf(line)) : ''),
    },
  ].filter(({ width }) => width > 0);
}

/** What the whole group shares stands beside its title, or under it if both are long. */
function groupHead({ title, post, shared, lines }: GroupReview, width: number, air: number): Box {
  const [name, room] = [[post, title].filter(Boolean).join(' · '), width - 2 * INSET];
  const permission = lines.find(({ tuning }) => tuning)?.tuning?.permission ?? 'allowed';
  const verdict = shared ? signed(signOf(permission, shared.tone), shared.text, TYPE.small) : stack([]);
  const verdictWidth = shared ? MARK_ROOM + roomFor([shared.text], TYPE.small) - INSET : 0;
  const named = paragraph(name, HEAD_STYLE, room, { maxLines: 6 });
  const isBeside = roomFor([name], HEAD_STYLE) + verdictWidth <= room;
  const words = group([
    [INSET, 0, named],
    isBeside
      ? [width - verdictWidth, baselineDrop(HEAD_STYLE, TYPE.small), verdict]
      : [INSET, named.height, verdict],
  ]);
  const spaced = padded(words, air + 1);
  return sideBySide([rule(width, spaced.height, INK.wash), spaced], 0);
}

function shortfallRows({ lines, shortfall, reason }: GroupReview, width: number, air: number): Box[] {
  if (!shortfall) return [];
  const names = shortListOf(
    lines.flatMap(({ shortName, tuning }) => (tuning ? [] : shortName)),
    8,
  );
  const words = [
    paragraph(`No frequency: ${names}`, HEAD_STYLE, width),
    reason !== null && paragraph(reason, TYPE.small, width),
  ];
  return [stack([padded(stack(words), air + 1), rule(width)])];
}

/** A section for each group, in as many columns as its lines leave room for, up to `most`. */
export function planTable(plan: StopReview, fullWidth: number, most: number, air: number): List {
  const lines = linesOf(plan).filter(({ tuning }) => tuning);
  const figures = figureColumns(lines);
  const names = lines.map(({ shortName }) => shortName);
  const figuresWidth = figures.reduce((sum, column) => sum + column.width, 0);
  const needed = figuresWidth + roomFor(names, TYPE.body, MAX_NAME_WIDTH);
  let count = most;
  while (count > 1 && columnWidth(fullWidth, count) < needed) count--;
  const width = columnWidth(fullWidth, count);
  const nameCell = ({ shortName, unit }: Line, room: number): Box =>
    paragraph(shortName, { ...TYPE.body, color: unit ? INK.text : INK.muted }, room);
  // A name stays near its frequency, however wide the page.
  const nameWidth = Math.min(roomFor(names, TYPE.body), width - figuresWidth);
  const columns = spread<Line>([{ title: 'Unit', width: nameWidth, cell: nameCell }, ...figures], width);
  const { row } = table(columns, width, air);
  const sections = plan.groups.map((each) => ({
    head: groupHead(each, width, air),
    rows: [
      ...[...each.lines, ...each.spares].filter(({ tuning }) => tuning).map(row),
      ...shortfallRows(each, width, air),
    ],
  }));
  return { sections, count, width };
}

export function planHeading({ state, retunes, revision }: StopReview, width: number): Box {
  return heading(
    'Frequency plan',
    width,
    [state, retunes, revision].filter(Boolean).join(' · '),
    TYPE.strong,
  );
}
