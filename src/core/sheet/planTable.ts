import { countOf, formatFrequency, listOf } from '../base/format';
import { INSIDE_MARK, type Leftover, type PlanRow } from '../plan/planRows';
import { padded, paragraph, stack, type Box } from './boxes';
import { heading, isWide, paragraphs, rule, snugColumn, table, TYPE, type Column } from './parts';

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
    return stack([padded(stack([names, paragraph(units[0].text, TYPE.body, width)]), air + 1), rule(width)]);
  });
}

/** The head, and the lines apart so that a long list can break between them. */
export function planTable(plan: PlanContent, width: number, air: number): { head: Box; lines: Box[] } {
  const { rows, leftovers, stale } = plan;
  // A narrow table has no room for each unit's verdict, and lists them by channel.
  const wide = isWide(width);
  const nameOf = ({ name }: PlanRow): string => name;
  const marksOf = ({ name, insideContour, channel, power }: PlanRow): string =>
    [stale.includes(name) && STALE_MARK, insideContour && INSIDE_MARK, !wide && channel === null && power]
      .filter(Boolean)
      .join(', ');
  const columns: (Column<PlanRow> | false)[] = [
    wide
      ? snugColumn('Unit', TYPE.strong, rows, nameOf, 120)
      : { title: 'Unit', style: TYPE.strong, cell: nameOf },
    snugColumn('MHz', TYPE.figure, rows, ({ frequencyKhz }) => formatFrequency(frequencyKhz)),
    snugColumn('Switch', TYPE.body, rows, ({ switchCode }) => switchCode ?? ''),
    snugColumn('Ch', TYPE.body, rows, ({ channel }) => String(channel ?? '')),
    snugColumn('Gear', TYPE.small, rows, ({ gear }) => gear, 70),
    wide && snugColumn('Power', TYPE.small, rows, ({ power }) => power, 50),
    wide && { title: 'Verdict', style: TYPE.small, cell: ({ verdict }) => verdict },
    snugColumn('Note', { ...TYPE.strong, size: 7 }, rows, marksOf, 50),
  ];
  const { head, row } = table(
    columns.filter((column) => column !== false),
    width,
    air,
  );
  const verdicts = [...rows]
    .sort((a, b) => a.frequencyKhz - b.frequencyKhz)
    .flatMap(({ channel, verdict }) => (wide || channel === null ? [] : `Ch ${channel} · ${verdict}.`));
  return {
    head: stack([heading('Frequency plan', width, planSummary(plan)), rows.length > 0 && head]),
    lines: [
      ...rows.map(row),
      ...leftoverLines(leftovers, width, air),
      ...(verdicts.length > 0 ? [padded(paragraphs([...new Set(verdicts)], TYPE.small, width), 3, 0)] : []),
    ],
  };
}
