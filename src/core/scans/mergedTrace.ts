import { channelRangeKhz } from '../regions/channels';
import { highestPoints, pointsWithin, type Point } from './bins';
import { judgeFile, type JudgedFile } from './judgeFile';
import { SCANNED_CHANNELS } from './measureChannels';
import { mergeScans } from './mergeScans';
import { isDecided } from './reading';
import type { ScanFile } from './scanFile';
import { toTenths } from './statistics';
import { SIGNAL_DB, CLEAR_DB } from './thresholds';

export interface MergedTrace {
  points: Point[];
  calibrated: boolean;
  floorDbm: number;
  /** Of the latest file. */
  scannedAt: string;
  /** A file's level on this trace's scale: relative levels are moved onto its floor. */
  levelOf(file: JudgedFile, level: number): number;
}

/** One line for a picture or an export: the highest of the levels that still count, in one or more files. */
export function mergedTrace(scans: readonly ScanFile[], doubtedIds: readonly string[] = []): MergedTrace {
  const files = scans.map(judgeFile);
  const { channels, stands } = mergeScans(scans, doubtedIds);
  const inDbm = files.filter((file) => file.calibrated);
  const floorDbm = Math.min(...(inDbm.length > 0 ? inDbm : files).map((file) => file.floorDbm));
  const levelOf: MergedTrace['levelOf'] = (file, level) =>
    file.calibrated ? level : toTenths(level + floorDbm - file.floorDbm);
  const floorOf = (file: JudgedFile): number => levelOf(file, file.floorDbm);

  function pointsIn(channel: number, file: JudgedFile): Point[] {
    if (!stands(file, channel)) return [];
    const verdict = channels.get(channel);
    // Another instrument's higher noise would bury the levels that decided the channel, or pass for carriers.
    const otherNoise =
      verdict && isDecided(verdict) && Math.abs(floorOf(file) - floorOf(verdict.file)) > CLEAR_DB;
    return pointsWithin(file.points, ...channelRangeKhz(channel))
      .filter(({ level }) => !otherNoise || level >= file.floorDbm + SIGNAL_DB)
      .map(({ khz, level }) => ({ khz, level: levelOf(file, level) }));
  }

  const points = SCANNED_CHANNELS.flatMap((channel) => files.flatMap((file) => pointsIn(channel, file)));
  const scannedAt = scans.reduce((last, scan) => (scan.scannedAt > last ? scan.scannedAt : last), '');
  return {
    points: highestPoints(points),
    calibrated: inDbm.length === files.length,
    floorDbm,
    scannedAt,
    levelOf,
  };
}
