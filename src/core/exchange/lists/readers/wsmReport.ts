// WSM's coordination report: the bands that it could choose from, then a table of devices for each kind.
import type { Row } from '../containers/row';
import type { Findings } from '../frequencyFile';
import { passOverLine } from '../text/passOver';
import { kindNamedBy } from '../text/words';
import { readTypedRows } from './typedRows';

export function readWsmReport(rows: Row[]): Findings {
  const field = (label: string): string =>
    rows
      .find(({ line }) => line.startsWith(label))
      ?.line.replace(/^[^:]*:/, '')
      .trim() ?? '';
  const devicesStart = Math.max(
    0,
    rows.findIndex(({ line }) => line === 'Devices:'),
  );
  const starts = rows.flatMap(({ cells, line }, index) =>
    index === devicesStart || (index > devicesStart && cells.length === 1 && line.endsWith(':')) ? index : [],
  );
  const sections = starts.map((start, index) => ({
    heading: rows[start].line,
    ...readTypedRows([rows.slice(start, starts[index + 1])]),
  }));
  return {
    format: 'WSM report',
    entries: sections.flatMap(({ heading, entries }) =>
      entries.map((entry) => ({
        ...entry,
        backup: entry.backup || /spare/i.test(heading),
        gear: { ...entry.gear, kind: entry.gear?.kind ?? kindNamedBy(heading) },
      })),
    ),
    passedOver: [
      ...rows.slice(0, devicesStart).flatMap(({ line }) => passOverLine(line, 'Not given to a device')),
      ...sections.flatMap(({ passedOver }) => passedOver),
    ],
    title: field('Project name'),
  };
}
