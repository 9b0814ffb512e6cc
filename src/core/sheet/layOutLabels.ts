import { formatFrequency, shortListOf } from '../base/format';
import type { Line, Tuning } from '../plan/review/lines';
import type { StopReview } from '../plan/review/review';
import { baselineDrop, group, paragraph, sideBySide, stack, transcriptOf, type Box } from './boxes';
import { chunksOf } from './flow';
import { planMasthead } from './layOutPlanList';
import { listPages } from './listPages';
import { sizeToFit, widthOf } from './measure';
import type { Page, Paper } from './page';
import { INK, outline, TYPE } from './parts';

/** 1¾ × ¾ inches, or 44 × 19 mm. */
const LABEL = { width: 126, height: 54 };
const INSET = 4;
const CUT_WEIGHT = 0.3;
const NAME = { ...TYPE.strong, size: 10 };
const SMALLEST_TYPE = 6.5;
const FREQUENCY = { ...TYPE.figure, size: 14 };
const DISPLAY = TYPE.strong;
const FINE = { size: SMALLEST_TYPE, color: INK.text };

function label({ name }: Line, tuning: Tuning, { revision, title }: StopReview): Box {
  const room = LABEL.width - 2 * INSET;
  const oneLine = { maxLines: 1 };
  const [frequency, display] = [formatFrequency(tuning.frequencyKhz), tuning.display ?? ''];
  const displayRoom = room - widthOf(frequency, FREQUENCY) - 3;
  const nameStyle = { ...NAME, size: sizeToFit(name, NAME, room, SMALLEST_TYPE) };
  const displayStyle = { ...DISPLAY, size: sizeToFit(display, DISPLAY, displayRoom, SMALLEST_TYPE) };
  const shown = paragraph(display, displayStyle, displayRoom, { align: 'right' });
  const mark = tuning.problem?.mark ?? (tuning.tone === 'good' ? '' : tuning.verdict);
  const drawn = group([
    [0, 0, outline(LABEL.width + CUT_WEIGHT, LABEL.height + CUT_WEIGHT, CUT_WEIGHT)],
    [INSET, 3 + baselineDrop(NAME, nameStyle), paragraph(name, nameStyle, room, oneLine)],
    [INSET, 15.5, paragraph(frequency, FREQUENCY, room)],
    [INSET + room - displayRoom, 32.3 - shown.height, shown],
    [INSET, 33.5, paragraph(mark, { ...TYPE.label, color: INK.text }, room, oneLine)],
    [INSET, 43, paragraph(`${revision} · ${title}`, FINE, room, oneLine)],
  ]);
  return { ...drawn, height: LABEL.height, says: transcriptOf(drawn).join(' · ') };
}

/** A label to cut out for each tuned unit. Neighbours share their edges, so one cut serves both. */
export function layOutLabels(plan: StopReview, paper: Paper): Page[] {
  const lines = plan.groups.flatMap((each) => each.lines);
  const labels = lines.flatMap((line) => (line.tuning ? label(line, line.tuning, plan) : []));
  const untuned = lines.flatMap(({ name, tuning }) => (tuning ? [] : name));
  const frame = {
    head: planMasthead('Wireless mic labels', plan),
    warnings: plan.warnings,
    notes: untuned.length > 0 ? [`No frequency, so no label: ${shortListOf(untuned, 8)}.`] : [],
  };
  return listPages(frame, paper, (width) => {
    const rows = chunksOf(labels, Math.floor(width / LABEL.width)).map((some) =>
      sideBySide(some, LABEL.width),
    );
    return { top: stack([]), sections: [{ head: stack([]), rows }], count: 1, width };
  });
}
