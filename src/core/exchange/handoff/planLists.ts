// A plan as text and CSV for people. Both are UTF-8, and the list reader takes both back.
import { formatDate, formatFrequency, shortListOf } from '../../base/format';
import { oneLine } from '../../base/text';
import { blockLabel } from '../../gear/coverage';
import { PERMISSION_NAMES, verdictOf } from '../../outlook/prospects';
import type { GroupReview, Line } from '../../plan/review/lines';
import type { StopReview } from '../../plan/review/review';
import { spreadsheetCsv } from './spreadsheetCsv';

// prettier-ignore
const CSV_HEADER = [
  'Name', 'Frequency (MHz)', 'Display', 'Gear', 'Zone', 'Use', 'TV channel', 'Reach', 'Permission', 'Power limit', 'Note',
];

function messageLine(
  { shortName, unit, tuning, mark, kept, fromKhz }: Line,
  { namedZone, act }: GroupReview,
): string[] {
  if (!tuning) return [];
  const { frequencyKhz, channel, power, display } = tuning;
  const notes = [
    channel ? `TV ${channel}` : power,
    display,
    mark?.text,
    act && (kept ? 'keep' : fromKhz && 'changed'),
    !unit && 'spare',
    namedZone && `zone ${namedZone}`,
  ].filter(Boolean);
  return [
    `${shortName}: ${formatFrequency(frequencyKhz)} MHz${notes.length > 0 ? ` (${notes.join(', ')})` : ''}`,
  ];
}

function messageGroup(group: GroupReview): string[] {
  const { title, post, shared, lines, spares, reason } = group;
  const untuned = shortListOf(
    lines.flatMap(({ shortName, tuning }) => (tuning ? [] : shortName)),
    8,
  );
  return [
    '',
    `${[post, title, shared?.text].filter(Boolean).join(' · ')}:`,
    ...[...lines, ...spares].flatMap((line) => messageLine(line, group)),
    ...(untuned ? [`No frequency for ${untuned}. ${reason ?? ''}`.trimEnd()] : []),
  ];
}

/** A list to paste into a message: `Lav 1: 476.350 MHz (TV 15)`. */
export function planMessage({ title, stop, revision, state, warnings, groups, notes }: StopReview): string {
  const standing = [stop.date && formatDate(stop.date), revision, state].filter(Boolean).join(' · ');
  const lines = [
    `Frequency plan: ${title}`,
    standing,
    ...warnings,
    ...groups.flatMap(messageGroup),
    '',
    ...notes,
  ];
  return lines.map((line) => `${oneLine(line)}\n`).join('');
}

function csvRow(
  { name, unit, tuning }: Line,
  { item, namedZone, act, shortfall }: GroupReview,
): (string | number)[] {
  const [gear, zone, use] = [blockLabel(item.block), namedZone ?? '', unit ? 'Unit' : 'Spare'];
  if (!tuning) return [name, '', '', gear, zone, use, '', '', '', '', shortfall?.text ?? ''];
  const { frequencyKhz, display, channel, permission, power, problem } = tuning;
  const reach = verdictOf({ ...tuning, permission: 'allowed' });
  const note = [act?.name, problem?.text].filter(Boolean).join('. ');
  return [
    name,
    formatFrequency(frequencyKhz),
    display ?? '',
    gear,
    zone,
    use,
    channel ?? '',
    reach,
    PERMISSION_NAMES[permission],
    power,
    note,
  ];
}

export function planCsv({ title, revision, state, warnings, groups, notes }: StopReview): string {
  const blanks = CSV_HEADER.slice(1).map(() => '');
  return spreadsheetCsv([
    CSV_HEADER,
    ...groups.flatMap((group) => [...group.lines, ...group.spares].map((line) => csvRow(line, group))),
    ...[`${title} · ${revision} · ${state}`, ...warnings, ...notes].map((note) => [...blanks, note]),
  ]);
}
