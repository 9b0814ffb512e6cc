import { countOf, formatFrequency, listOf } from '../format';
import { INSIDE_MARK, type Leftover, type PlanRow } from '../plan/planRows';
import { padded, paragraph, stack, type Box } from './boxes';
import { heading, paragraphs, rule, table, TYPE, type Column } from './parts';

/** A narrower table has no room for each unit's verdict, and lists them by channel. */
const VERDICTS_FROM = 450;
export const STALE_MARK = 'recheck';

export interface PlanContent {
  rows: PlanRow[];
  leftovers: Leftover[];
  /** The names of units whose channel has turned worse since the plan was made. */
  stale: string[];
}

export function planSummary({ rows, leftovers }: PlanContent): string {
  const spares = rows.filter(({ spare }) => spare).length;
  return listOf([
    `${countOf(rows.length - spares, 'unit')} tuned`,
    ...(spares > 0 ? [countOf(spares, 'spare')] : []),
    ...(leftovers.length > 0 ? [`${leftovers.length} with no frequency`] : []),
  ]);
}

function leftoverLines(leftovers: Leftover[], width: number, air: number): Box[] {
  const alike = new Map<string, Leftover[]>();
  for (const leftover of leftovers) {
    const key = `${leftover.group} ${leftover.text}`;
    alike.set(key, [...(alike.get(key) ?? []), leftover]);
  }
  return [...alike.values()].map((units) => {
    const names = paragraph(`No frequency: ${units.map(({ name }) => name).join(', ')}`, TYPE.strong, width);
    return stack([padded(stack([names, paragraph(units[0].text, TYPE.body, width)]), air), rule(width)]);
  });
}

/** The head, and the lines apart so that a long list can break between them. */
export function planTable(plan: PlanContent, width: number, air: number): { head: Box; lines: Box[] } {
  const { rows, leftovers, stale } = plan;
  const isWide = width >= VERDICTS_FROM;
  const marksOf = ({ name, insideContour, channel, power }: PlanRow): string =>
    [stale.includes(name) && STALE_MARK, insideContour && INSIDE_MARK, !isWide && channel === null && power]
      .filter(Boolean)
      .join(', ');
  const columns: (Column<PlanRow> | false)[] = [
    { title: 'Unit', width: isWide ? 84 : undefined, style: TYPE.strong, cell: ({ name }) => name },
    { title: 'MHz', width: 44, style: TYPE.figure, cell: (row) => formatFrequency(row.frequencyKhz) },
    rows.some(({ switchCode }) => switchCode) && {
      title: 'Switch',
      width: 28,
      style: TYPE.strong,
      cell: (row) => row.switchCode ?? '',
    },
    { title: 'Ch', width: 17, cell: ({ channel }) => String(channel ?? '') },
    { title: 'Gear', width: isWide ? 76 : undefined, style: TYPE.small, cell: ({ gear }) => gear },
    isWide && { title: 'Power', width: 52, style: TYPE.small, cell: ({ power }) => power },
    isWide && { title: 'Verdict', style: TYPE.small, cell: ({ verdict }) => verdict },
    rows.some(marksOf) && { title: 'Note', width: 54, style: { ...TYPE.strong, size: 7 }, cell: marksOf },
  ];
  const { head, row } = table(
    columns.filter((column) => column !== false),
    width,
    air,
  );
  const verdicts = [...rows]
    .sort((a, b) => a.frequencyKhz - b.frequencyKhz)
    .flatMap(({ channel, verdict }) => (isWide || channel === null ? [] : `Ch ${channel} · ${verdict}.`));
  return {
    head: stack([heading('Frequency plan', width, planSummary(plan)), rows.length > 0 && head]),
    lines: [
      ...rows.map(row),
      ...leftoverLines(leftovers, width, air),
      ...(verdicts.length > 0 ? [padded(paragraphs([...new Set(verdicts)], TYPE.small, width), 3, 0)] : []),
    ],
  };
}
