import Papa from 'papaparse';
import { formatFrequency } from '../base/format';
import { BIN_KHZ, type Point } from './bins';
import type { MergedTrace } from './mergedTrace';
import { toTenths } from './statistics';

/** Workbench takes only dBm, so relative levels are moved to put their floor where a receiver's would be. */
const NOMINAL_FLOOR_DBM = -105;
/** Workbench reads −140 as no data. */
const LOWEST_LEVEL_DBM = -139.9;

function exportedPoints(
  { points, calibrated, floorDbm }: MergedTrace,
  relativeFloor: number,
  lowest: number,
): Point[] {
  const shiftDb = calibrated ? 0 : relativeFloor - floorDbm;
  return points.map(({ khz, level }) => ({
    khz,
    level: Math.max(lowest, toTenths(level + shiftDb)),
  }));
}

function toCsv(rows: (string | number)[][], delimiter: string, newline: string): string {
  return `${Papa.unparse(rows, { delimiter, newline })}${newline}`;
}

/** `2027-01-06 09:00:00`, in local time. */
function timestamp(date: Date): string {
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
  return local.toISOString().slice(0, 19).replace('T', ' ');
}

/** Shure Wireless Workbench's scan import: MHz and dBm, with no header. */
export function workbenchScanCsv(trace: MergedTrace): string {
  const points = exportedPoints(trace, NOMINAL_FLOOR_DBM, LOWEST_LEVEL_DBM);
  return toCsv(
    points.map(({ khz, level }) => [formatFrequency(khz), level.toFixed(1)]),
    ',',
    '\n',
  );
}

/** Sennheiser WSM's scan import. Relative levels go out as WSM's own `dB` unit, counted up from the floor. */
export function wsmScanCsv(trace: MergedTrace): string {
  const { calibrated } = trace;
  const points = exportedPoints(trace, 0, calibrated ? LOWEST_LEVEL_DBM : 0);
  const stepKhz = points
    .slice(1)
    .reduce((least, { khz }, index) => Math.min(least, khz - points[index].khz), Infinity);
  const range = [points[0].khz, points[points.length - 1].khz, points.length > 1 ? stepKhz : BIN_KHZ];
  return toCsv(
    [
      ['Receiver', 'micplan'],
      ['Date/Time', timestamp(new Date(trace.scannedAt))],
      ['RFUnit', calibrated ? 'dBm' : 'dB'],
      // WSM's own files have a blank line here, and their column line is the seventh, where other programs seek it.
      [],
      [],
      ['Frequency Range [kHz]', ...range],
      ['Frequency', 'RF level (%)', 'RF level'],
      ...points.map(({ khz, level }) => [khz, '', level]),
    ],
    ';',
    '\r\n',
  );
}
