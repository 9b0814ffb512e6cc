import { dayOf } from '../scans/days';
import { deafScanIds } from '../scans/deafScans';
import type { FileReading } from '../scans/mergeDay';
import { endsClear, mergeScans, type MergedScans } from '../scans/mergeScans';
import { isDecided, type Carrier } from '../scans/reading';
import type { ScanFile } from '../scans/scanFile';
import { describeReading, SCAN_PROBLEMS } from '../scans/wording';
import type { Mark, Survey } from './survey';

export interface Finding {
  state: 'busy' | 'clear';
  source: 'scan' | 'mark';
  foundAt: string;
}

/** What a survey says now. */
export interface Findings {
  channels: Map<number, Finding>;
  carriers: Carrier[];
  /** The scans' figure for a channel, in a few words. */
  measurements: Map<number, string>;
  /** Files that seem deaf and are unconfirmed. They clear nothing and replace nothing. */
  doubtedScanIds: string[];
  /** By id, why a file that is not doubted still clears no channel. */
  scanProblems: Map<string, string>;
}

type Scanned = Omit<MergedScans, 'stands'> & Pick<Findings, 'doubtedScanIds'>;

const NOT_SCANNED: Scanned = { channels: new Map(), carriers: [], problems: new Map(), doubtedScanIds: [] };
const latest = new WeakMap<ScanFile[], { strong: string; scanned: Scanned }>();

function scannedIn(scans: ScanFile[], strongChannels: readonly number[]): Scanned {
  if (scans.length === 0) return NOT_SCANNED;
  const strong = strongChannels.join();
  const known = latest.get(scans);
  if (known?.strong === strong) return known.scanned;
  const doubtedScanIds = deafScanIds(scans, strongChannels);
  const scanned = { ...mergeScans(scans, doubtedScanIds), doubtedScanIds };
  latest.set(scans, { strong, scanned });
  return scanned;
}

/** The later day wins. On one day busy outweighs clear, and a mark settles what the scan left unsure. */
function markStands({ state, markedAt }: Mark, row: FileReading): boolean {
  const [marked, scanned] = [dayOf(markedAt), dayOf(row.file.scan.scannedAt)];
  if (!isDecided(row)) return state === 'busy' || marked >= scanned || !endsClear(row);
  return marked === scanned ? state === 'busy' && row.state === 'clear' : marked > scanned;
}

/** `strongChannels` are those on which the estimate expects strong television. */
export function findingsOf({ scans, marks }: Survey, strongChannels: readonly number[]): Findings {
  const { channels: rows, carriers, problems, doubtedScanIds } = scannedIn(scans, strongChannels);
  const channels = new Map<number, Finding>();
  const measurements = new Map<number, string>();
  for (const [channel, row] of rows) {
    if (isDecided(row) || endsClear(row)) measurements.set(channel, describeReading(row));
    if (!isDecided(row)) continue;
    const state = row.state === 'clear' ? 'clear' : 'busy';
    channels.set(channel, { state, source: 'scan', foundAt: row.file.scan.scannedAt });
  }
  for (const mark of marks) {
    const row = rows.get(mark.channel);
    if (row && !markStands(mark, row)) continue;
    channels.set(mark.channel, { state: mark.state, source: 'mark', foundAt: mark.markedAt });
  }
  const scanProblems = new Map([...problems].map(([id, doubt]) => [id, SCAN_PROBLEMS[doubt]]));
  return {
    channels: new Map([...channels].sort(([a], [b]) => a - b)),
    carriers,
    measurements,
    doubtedScanIds,
    scanProblems,
  };
}
