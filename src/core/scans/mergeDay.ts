// Instruments differ in floor and scale, so each file is judged alone, and only the verdicts are merged.
import { highestPoints } from './bins';
import { dayOf } from './days';
import type { JudgedFile } from './judgeFile';
import { judgeScan } from './judgeScan';
import { isDecided, type ChannelReading } from './reading';
import { LOUD_DB } from './thresholds';

/** Any sign of a signal outweighs clear. A file that merely could not tell does not. */
const STATES_BY_WEIGHT: ChannelReading['state'][] = [
  'occupied',
  'faint',
  'clear',
  'noFloor',
  'coarse',
  'partial',
];

export interface FileReading extends ChannelReading {
  file: JudgedFile;
}

/** The files of each day, earliest day first. */
export function byDay(files: readonly JudgedFile[]): JudgedFile[][] {
  const days = files.map(({ scan }) => dayOf(scan.scannedAt));
  return [...new Set(days)].sort().map((day) => files.filter((_, index) => days[index] === day));
}

export const readingsOf = (file: JudgedFile): FileReading[] => file.channels.map((row) => ({ ...row, file }));

/** A sweep saved in pieces is judged as one, where a piece lacks the rest of a channel or a floor of its own. */
function joinPieces(files: readonly JudgedFile[], calibrated: boolean): FileReading[] {
  const rows = files.flatMap(readingsOf);
  const needsOthers = ({ state }: ChannelReading): boolean => state === 'partial' || state === 'noFloor';
  if (files.length < 2 || !rows.some(needsOthers)) return rows;
  const whole = judgeScan(highestPoints(files.flatMap((file) => file.points)), calibrated);
  return rows.map((row) => {
    if (!needsOthers(row)) return row;
    const overFloorDb = row.median - whole.floorDbm;
    if (calibrated && row.state === 'noFloor' && overFloorDb >= LOUD_DB) {
      return { ...row, state: 'occupied', overFloorDb, television: true };
    }
    if (rows.some((other) => other.channel === row.channel && isDecided(other))) return row;
    return { ...row, ...whole.channels.find(({ channel }) => channel === row.channel) };
  });
}

/** Every reading in the files of one day. */
export function readingsOfDay(files: readonly JudgedFile[]): FileReading[] {
  return [true, false].flatMap((calibrated) =>
    joinPieces(
      files.filter(({ scan }) => scan.calibrated === calibrated),
      calibrated,
    ),
  );
}

/** For each channel its weightiest reading, and of those the one highest over its floor. */
export function weightiest(rows: readonly FileReading[]): FileReading[] {
  const rank = ({ state }: ChannelReading): number => STATES_BY_WEIGHT.indexOf(state);
  const lightestFirst = [...rows].sort((a, b) => rank(b) - rank(a) || a.overFloorDb - b.overFloorDb);
  return [...new Map(lightestFirst.map((row) => [row.channel, row])).values()];
}
