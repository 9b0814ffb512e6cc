// A plan as files for other people and programs.
import { subtractRanges, type RangeKhz } from '../../base/ranges';
import type { Outlook } from '../../outlook/outlook';
import { verdictOf } from '../../outlook/prospects';
import type { StopReview } from '../../plan/review/review';
import { keepOutKhz } from '../../plan/scene';
import { channelAt, channelRangeKhz } from '../../regions/channels';
import { planCsv } from './planLists';
import type { ExclusionRow, FrequencyRow } from './rows';
import { workbenchExclusions, workbenchFrequencyList } from './workbench';
import { wsmExclusionList, wsmFrequencyList } from './wsm';

export type PlanFormat = 'csv' | 'workbench' | 'workbenchExclusions' | 'wsm' | 'wsmExclusions';

interface PlanFile {
  /** The end of the file's name. */
  ending: string;
  mimeType: string;
  content: string;
}

/** A name is all the room that these lists have for a warning. */
function frequencyRows({ groups }: StopReview): FrequencyRow[] {
  return groups
    .flatMap(({ lines, spares }) => [...lines, ...spares])
    .flatMap(({ name, tuning }) => {
      const warning = tuning?.problem?.mark ?? (tuning?.permission !== 'allowed' && tuning?.verdict);
      return tuning
        ? { name: warning ? `${name} (${warning})` : name, frequencyKhz: tuning.frequencyKhz }
        : [];
    });
}

/** What is barred or busy, what is inside a service area or has no reach unless the plan uses it, and every known signal. */
function exclusionsOf(plan: StopReview, { rows, vhfRows, findings, viewpoint }: Outlook): ExclusionRow[] {
  const used = frequencyRows(plan).map(({ frequencyKhz }) => channelAt(frequencyKhz));
  const channels = [...vhfRows, ...rows].flatMap((row) => {
    const { channel, permission, reach, busy, usableKhz, pieces } = row;
    const isOpen =
      !busy &&
      permission !== 'barred' &&
      (used.includes(channel) || (permission === 'allowed' && reach !== 'none'));
    const licensedKhz = pieces
      .filter(({ needsLicence }) => needsLicence && !viewpoint.licensed)
      .map(({ rangeKhz }) => rangeKhz);
    const openKhz: RangeKhz[] = isOpen ? subtractRanges(usableKhz, licensedKhz) : [];
    const name = `TV ${channel}: ${isOpen ? 'Barred' : verdictOf(row)}`;
    return subtractRanges([channelRangeKhz(channel)], openKhz).map((rangeKhz) => ({ name, rangeKhz }));
  });
  const signals = [
    ...findings.carriers.map((carrier) => ({ ...carrier, name: 'Signal in the scan' })),
    ...plan.stop.badKhz.map((frequencyKhz) => ({ frequencyKhz, name: 'Marked bad' })),
    ...plan.stop.others.map((other) => ({ ...other, name: other.name ?? 'Another user' })),
  ];
  // No wider than our own units are sure to keep, so that the list never shuts out the plan.
  return [...channels, ...signals.map((signal) => ({ name: signal.name, rangeKhz: keepOutKhz(signal, 0) }))];
}

/** `rev3-9jan2027-1405`, and any warning that a file of bare frequencies has no room for. */
export function revisionTag({ revision, tally }: StopReview): string {
  const [number, time] = revision.toLowerCase().split(', ');
  const marks = [tally.unsafe > 0 && 'NOT-SAFE', tally.inside > 0 && 'INSIDE-TV-AREA'];
  return [number, time.replace(/ (\d+):/, '-$1'), ...marks].filter(Boolean).join('-').replace(/ /g, '');
}

export function planFile(format: PlanFormat, plan: StopReview, outlook: Outlook, now: Date): PlanFile {
  const file = (kind: string, extension: string, mimeType: string, content: string): PlanFile => ({
    ending: `${kind}-${revisionTag(plan)}.${extension}`,
    mimeType,
    content,
  });
  switch (format) {
    case 'csv':
      return file('plan', 'csv', 'text/csv', planCsv(plan));
    case 'workbench':
      return file('workbench', 'txt', 'text/plain', workbenchFrequencyList(frequencyRows(plan)));
    case 'workbenchExclusions':
      return file(
        'workbench-exclusions',
        'fxl',
        'application/xml',
        workbenchExclusions(exclusionsOf(plan, outlook), now),
      );
    case 'wsm':
      return file('wsm', 'csv', 'text/csv', wsmFrequencyList(frequencyRows(plan)));
    case 'wsmExclusions':
      return file('wsm-exclusions', 'csv', 'text/csv', wsmExclusionList(exclusionsOf(plan, outlook)));
  }
}
