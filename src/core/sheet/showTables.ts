// A show at a glance: a line for each stop, and the grid of units by stops.
import { formatDate, formatFrequency } from '../base/format';
import type { Line } from '../plan/review/lines';
import type { StopReview } from '../plan/review/review';
import { isHard } from '../plan/tour/overview';
import { group, padded, paragraph, sideBySide, stack, type Box } from './boxes';
import { chunksOf, keyLines, type KeyEntry, type Section } from './flow';
import { warningBar } from './frame';
import { heading, INK, MARK_ROOM, rule, signBox, table, TYPE, type Column } from './parts';
import { signOfLine } from './planTable';

const STOPS_ACROSS = 10;
const STOP_WIDTH = { least: 44, most: 90 };
const NAME_WIDTH = 120;
const PLATE = { width: 29.5, height: 9.4, color: '#D8DCE1' };
const CHANGED = { ...TYPE.small, bold: true, color: INK.text };

export interface NumberedStop extends StopReview {
  number: number;
}

export const dateOf = ({ stop }: StopReview): string => (stop.date ? formatDate(stop.date) : '');

/** A hard stop stands out in bold, with its advice beside a bar. */
export function stopList(
  stops: NumberedStop[],
  advice: Record<string, string | undefined>,
  width: number,
): Section {
  function stateCell(plan: NumberedStop, room: number): Box {
    const { stop, state, tally } = plan;
    const standsOut = isHard(plan) || tally.unsafe > 0;
    return (standsOut && warningBar([state], room, advice[stop.id])) || paragraph(state, TYPE.body, room);
  }
  const columns: (Column<NumberedStop> | false)[] = [
    { title: 'Stop', width: 22, style: TYPE.small, cell: ({ number }) => String(number) },
    stops.some(dateOf) && { title: 'Date', width: 56, cell: dateOf },
    {
      title: 'Place',
      width: 150,
      style: TYPE.strong,
      cell: ({ title }, room) => paragraph(title, TYPE.strong, room, { maxLines: 3 }),
    },
    { title: 'Plan', style: TYPE.strong, cell: stateCell },
    { title: 'Retunes', width: 78, cell: ({ retunes }) => retunes ?? '' },
  ];
  const { head, row } = table(
    columns.filter((column) => column !== false),
    width,
    3,
  );
  return {
    head: stack([heading('Stops', width, 'A bar marks a hard or unsafe stop'), head]),
    rows: stops.map(row),
  };
}

function frequencyCell(line: Line | undefined, room: number): Box {
  if (!line?.tuning) return { ...group([[2, 0, paragraph('none', TYPE.small, room)]]), height: PLATE.height };
  const { tuning, fromKhz } = line;
  const frequency = formatFrequency(tuning.frequencyKhz);
  const sign = signOfLine(line);
  const drawn = group([
    [0, -0.5, fromKhz ? rule(PLATE.width, PLATE.height, PLATE.color) : stack([])],
    [2, 0, paragraph(frequency, fromKhz ? CHANGED : TYPE.small, room)],
    [PLATE.width + 1.5, 1.6, sign && sign !== 'good' ? signBox(sign) : stack([])],
  ]);
  const says = [frequency, fromKhz && 'retune', sign !== 'good' && (tuning.problem?.mark ?? tuning.verdict)];
  return { ...drawn, height: PLATE.height, says: says.filter(Boolean).join(', ') };
}

const GRID_KEY: KeyEntry[] = [
  [rule(MARK_ROOM - 1.5, MARK_ROOM, PLATE.color), 'Shaded and bold: retune'],
  [signBox('inside'), 'Inside a TV area'],
  [signBox('fair'), 'Half reach or low power'],
  [signBox('poor'), 'Short of reach, or not safe: see the stop’s sheet'],
];

function stopHead(stop: NumberedStop, room: number): Box {
  const day = dateOf(stop).replace(/ \d+$/, '');
  return stack([
    paragraph(day || `Stop ${stop.number}`, { ...TYPE.label, color: INK.text }, room),
    paragraph(stop.title, { ...TYPE.label, bold: false }, room, { maxLines: 2 }),
  ]);
}

function gridPart(stops: NumberedStop[], units: Line[], width: number): Section {
  const pitch = Math.max(STOP_WIDTH.least, Math.min(STOP_WIDTH.most, (width - NAME_WIDTH) / stops.length));
  const nameWidth = Math.min(NAME_WIDTH, width - pitch * stops.length);
  const columns = stops.map(({ title, groups }): Column<Line> => {
    const here = new Map(groups.flatMap(({ lines }) => lines.map((line) => [line.id, line])));
    return {
      title,
      width: pitch,
      style: TYPE.small,
      cell: ({ id }, room) => frequencyCell(here.get(id), room),
    };
  });
  const { row } = table<Line>(
    [{ title: 'Unit', width: nameWidth, cell: ({ name }) => name }, ...columns],
    width,
    1.5,
  );
  const heads = group([
    [
      nameWidth,
      0,
      sideBySide(
        stops.map((stop) => stopHead(stop, pitch - 3)),
        pitch,
      ),
    ],
  ]);
  return {
    head: stack([
      heading('Units by stop', width, 'MHz'),
      padded(keyLines(GRID_KEY, width), 3),
      { ...padded(heads, 2), says: '' },
      rule(width, 0.6, INK.text),
    ]),
    rows: units.map(row),
  };
}

/** A section for each run of stops that fits across a page. Each is built when asked for, as a large one takes time. */
export function unitGrid(all: NumberedStop[], width: number): (() => Section)[] {
  const stops = all.filter(({ groups }) => groups.length > 0);
  const lines = stops.flatMap(({ groups }) => groups.flatMap((each) => each.lines));
  const units = [...new Map(lines.map((line) => [line.id, line])).values()];
  const across = Math.ceil(stops.length / Math.ceil(stops.length / STOPS_ACROSS)) || 1;
  return chunksOf(stops, across).map((some) => () => gridPart(some, units, width));
}
