import type { Point } from './bins';
import { judgeScan } from './judgeScan';
import { unpackLevels } from './packedLevels';
import { withoutPadding } from './padding';
import type { ScanReading } from './reading';
import type { ScanFile } from './scanFile';

export interface JudgedFile extends ScanReading {
  scan: ScanFile;
  points: Point[];
}

const judgedFiles = new WeakMap<ScanFile, JudgedFile>();

function withMergedFacts(reading: ScanReading, { mergedFrom }: ScanFile): ScanReading {
  if (!mergedFrom) return reading;
  const rows = new Map(reading.channels.map((row) => [row.channel, row]));
  for (const channel of mergedFrom.occupied) {
    const row = rows.get(channel) ?? { channel, median: reading.floorDbm, overFloorDb: 0, television: false };
    rows.set(channel, { ...row, state: 'occupied' });
  }
  return {
    ...reading,
    channels: [...rows.values()],
    carriers: [...mergedFrom.carriers, ...reading.carriers],
  };
}

/** A file judged alone, against its own floor. Each is judged once. */
export function judgeFile(scan: ScanFile): JudgedFile {
  let judged = judgedFiles.get(scan);
  if (!judged) {
    const points = withoutPadding(unpackLevels(scan.levels), scan.calibrated);
    judged = { ...withMergedFacts(judgeScan(points, scan.calibrated), scan), scan, points };
    judgedFiles.set(scan, judged);
  }
  return judged;
}
