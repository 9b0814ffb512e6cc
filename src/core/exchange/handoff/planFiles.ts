// A plan as text and files for other people and programs.
import { EDGE_GUARD_KHZ } from '../../outlook/gearOutlook';
import type { Outlook } from '../../outlook/outlook';
import { formatFrequency } from '../../base/format';
import { asciiText } from './asciiText';
import { messageText } from './messageText';
import type { ExclusionRow } from './rows';
import { spreadsheetCsv } from './spreadsheetCsv';
import { workbenchExclusions, workbenchFrequencyList } from './workbench';
import { wsmExclusionList, wsmFrequencyList } from './wsm';
import { channelRangeKhz, isAboveTv } from '../../regions/channels';
import { subtractRanges, type RangeKhz } from '../../base/ranges';
import type { Plan } from '../../plan/plan';
import { INSIDE_MARK, planNotes, planRows, type PlanRow } from '../../plan/planRows';
import { keepOutKhz, spectrumOf } from '../../plan/sites';
import { planWarnings } from '../../plan/planWarnings';

export type PlanFormat = 'csv' | 'workbench' | 'workbenchExclusions' | 'wsm' | 'wsmExclusions';

interface PlanFile {
  /** The end of the file's name. */
  ending: string;
  mimeType: string;
  content: string;
}

const CSV_HEADER = [
  'Name',
  'Frequency (MHz)',
  'Switch code',
  'Gear',
  'TV channel',
  'Power limit',
  'Verdict',
  'Note',
];

function notesOf(plan: Plan, outlook: Outlook): string[] {
  return [...planWarnings(plan, outlook), ...planNotes(plan)];
}

function markedName({ name, insideContour }: PlanRow): string {
  return insideContour ? `${name} (${INSIDE_MARK})` : name;
}

/** These name no MHz, which a program that reads the list would take for a frequency. */
function briefLeftovers({ units }: Plan): { name: string; text: string }[] {
  return units.flatMap(({ name, tuning, suggested }) => {
    const channels = suggested
      .filter(({ channel }) => !isAboveTv(channel))
      .map(({ channel, grade }) => `TV ${channel}${grade === 'inside' ? ` (${INSIDE_MARK})` : ''}`);
    return tuning
      ? []
      : { name, text: channels.length > 0 ? `use ${channels.join(' or ')}` : 'no frequency' };
  });
}

export function planMessage(plan: Plan, outlook: Outlook): string {
  const rows = planRows(plan).map((row) => {
    const parts = [
      row.channel ? `TV ${row.channel}` : row.power,
      row.switchCode,
      row.insideContour && INSIDE_MARK,
    ];
    return { ...row, note: parts.filter(Boolean).join(', ') };
  });
  const leftovers = briefLeftovers(plan).map(({ name, text }) => `${name}: ${text}`);
  const tail = [...leftovers, '', ...notesOf(plan, outlook)].map((line) => `${asciiText(line)}\n`);
  return messageText(`Frequency plan: ${outlook.advisory.name}`, rows) + tail.join('');
}

function planCsv(plan: Plan, outlook: Outlook): string {
  const noteRow = (name: string, text: string): string[] => [
    name,
    ...CSV_HEADER.slice(2).map(() => ''),
    text,
  ];
  return spreadsheetCsv([
    CSV_HEADER,
    ...planRows(plan).map((row) => [
      row.name,
      formatFrequency(row.frequencyKhz),
      row.switchCode ?? '',
      row.gear,
      row.channel ?? '',
      row.power,
      row.verdict,
      row.insideContour ? INSIDE_MARK : '',
    ]),
    ...briefLeftovers(plan).map(({ name, text }) => noteRow(name, text)),
    ...notesOf(plan, outlook).map((note) => noteRow('', note)),
  ]);
}

/** Closed and busy spectrum, the noisy and barred channels that the plan does not use, and every known signal. */
function exclusionsOf(plan: Plan, outlook: Outlook): ExclusionRow[] {
  const { stretches, carriers } = spectrumOf(outlook, plan.otherSites);
  const used = new Set([...plan.units, ...plan.spares].map(({ tuning }) => tuning?.channel));
  const openKhz = stretches
    .filter(({ grade, channel }) => used.has(channel) || (grade !== 'noisy' && grade !== 'inside'))
    .map(({ rangeKhz: [low, high] }): RangeKhz => [low - EDGE_GUARD_KHZ, high + EDGE_GUARD_KHZ]);
  const channels = [...outlook.vhfRows, ...outlook.rows].flatMap(
    ({ channel, reason, offLimits, evidence }) => {
      const isClosedHere = offLimits || evidence?.state === 'busy' || isAboveTv(channel);
      const verdict = stretches.find((stretch) => stretch.channel === channel)?.verdict;
      const name = `TV ${channel}: ${isClosedHere ? reason : (verdict ?? 'Closed at another location')}`;
      return subtractRanges([channelRangeKhz(channel)], openKhz).map((rangeKhz) => ({ name, rangeKhz }));
    },
  );
  const signals = [
    ...carriers.map((carrier) => ({ ...carrier, name: 'Signal in the scan' })),
    ...plan.badKhz.map((frequencyKhz) => ({ frequencyKhz, name: 'Marked bad' })),
    ...plan.others.map((other) => ({ ...other, name: other.name ?? 'Another user' })),
  ];
  // No wider than our own units are sure to keep, so that the list never shuts out the plan.
  return [...channels, ...signals.map((signal) => ({ name: signal.name, rangeKhz: keepOutKhz(signal, 0) }))];
}

export function planFile(format: PlanFormat, plan: Plan, outlook: Outlook, now: Date): PlanFile {
  const rows = planRows(plan);
  // These lists have no room for the warning, so their names carry it.
  const mark = rows.some(({ insideContour }) => insideContour) ? '-INSIDE-CONTOUR' : '';
  switch (format) {
    case 'csv':
      return { ending: 'plan.csv', mimeType: 'text/csv', content: planCsv(plan, outlook) };
    case 'workbench':
      return {
        ending: `workbench${mark}.txt`,
        mimeType: 'text/plain',
        content: workbenchFrequencyList(rows),
      };
    case 'workbenchExclusions': {
      const content = workbenchExclusions(exclusionsOf(plan, outlook), now);
      return { ending: `workbench-exclusions${mark}.fxl`, mimeType: 'application/xml', content };
    }
    case 'wsm': {
      const content = wsmFrequencyList(rows.map((row) => ({ ...row, name: markedName(row) })));
      return { ending: `wsm${mark}.csv`, mimeType: 'text/csv', content };
    }
    case 'wsmExclusions':
      return {
        ending: `wsm-exclusions${mark}.csv`,
        mimeType: 'text/csv',
        content: wsmExclusionList(exclusionsOf(plan, outlook)),
      };
  }
}
