import { formatFrequency } from '../../base/format';
import type { Line } from '../../plan/review/lines';
import type { Review, StopReview } from '../../plan/review/review';
import { gridOf } from '../../plan/tour/overview';
import { spreadsheetCsv } from './spreadsheetCsv';

function cellsOf(line: Line | undefined): string[] {
  if (!line?.tuning) return ['', line ? 'No frequency' : ''];
  const { frequencyKhz, display, problem, tone, verdict } = line.tuning;
  const notes = [line.fromKhz && 'Retune', display, problem?.text ?? (tone !== 'good' && verdict)];
  return [formatFrequency(frequencyKhz), notes.filter(Boolean).join('; ')];
}

/** Units by stops. Each stop has two columns, so that its frequencies stay plain numbers. */
export function showCsv({ title, revision, stops }: Review): string {
  const across = (heading: string, cellsAt: (stop: StopReview) => [string, string]): string[] => [
    heading,
    ...stops.flatMap(cellsAt),
  ];
  return spreadsheetCsv([
    across('Unit', (stop) => [stop.title, 'Notes']),
    across('Date', ({ stop }) => [stop.date ?? '', '']),
    ...gridOf(stops).map(({ name, lines }) => [name, ...lines.flatMap(cellsOf)]),
    across('Plan', ({ state, retunes }) => [state, retunes ?? '']),
    across('Notes', ({ notes }) => ['', notes.join(' ')]),
    [title, revision],
  ]);
}
