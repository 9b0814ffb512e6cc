import { formatFrequency, shortListOf } from '@/core/base/format';
import { blockLabel } from '@/core/gear/coverage';
import type { GroupReview, Line } from '@/core/plan/review/lines';
import type { StopReview } from '@/core/plan/review/review';
import { table } from '../output';

function assignments(lines: Line[], { item }: GroupReview): object[] {
  return lines.flatMap(({ name, unit, tuning }) => {
    if (!tuning) return [];
    const { frequencyKhz, switchCode, preset, channel, reach, reachShare, permission, verdict, power } =
      tuning;
    return {
      name,
      group: item.catalogBlockId,
      gear: blockLabel(item.block),
      frequencyKhz,
      switchCode,
      ...(preset && { preset }),
      channel,
      reach,
      reachShare,
      permission,
      verdict,
      power,
      insideContour: permission === 'inside',
      spare: !unit,
    };
  });
}

export function planJson({ state, groups, warnings, notes }: StopReview): object {
  return {
    state,
    assignments: groups.flatMap((group) => assignments(group.lines, group)),
    unplaced: groups.flatMap(({ item, lines, shortfall }) =>
      lines.flatMap(({ name, tuning }) =>
        tuning ? [] : { name, group: item.catalogBlockId, reason: shortfall?.text },
      ),
    ),
    spares: groups.flatMap((group) => assignments(group.spares, group)),
    notes: [...warnings, ...notes],
  };
}

function groupText({ title, shared, lines, spares, reason }: GroupReview): string {
  const rows = [...lines, ...spares].flatMap(({ name, tuning, mark }) =>
    tuning
      ? [
          [
            `  ${name}`,
            formatFrequency(tuning.frequencyKhz),
            tuning.channel ? `TV ${tuning.channel}` : '',
            [tuning.display, mark?.text].filter(Boolean).join('  '),
          ],
        ]
      : [],
  );
  const untuned = shortListOf(lines.flatMap(({ name, tuning }) => (tuning ? [] : name)));
  const lack = [rows.length > 0 && untuned && `No frequency for ${untuned}.`, reason]
    .filter(Boolean)
    .join(' ');
  return [
    [title, shared?.text].filter(Boolean).join(' · '),
    rows.length > 0 && table([], rows),
    lack && `  ${lack}`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function planText({ state, warnings, groups, notes }: StopReview): string {
  return [`Plan: ${state}`, ...warnings, ...groups.map(groupText), ...notes].join('\n');
}
