import { formatLevel } from '../base/format';
import type { FileReading } from './mergeDay';
import { isDecided, type Doubt } from './reading';

/** Why a file clears no channel, and what to do. */
export const SCAN_PROBLEMS: Record<Doubt, string> = {
  partial: 'It covers no TV channel from side to side, so it clears none. Scan a wider range.',
  coarse: 'It is too coarse or rough to clear a channel. Scan in smaller steps, or average several sweeps.',
  noFloor:
    'Its quietest stretch may be a station, so it clears no channel. Scan a wider range, up to 614 MHz if you can.',
  faint: 'No channel in it lies on the noise floor, so it clears none. Scan a wider range.',
};

/** `−105 dBm, clear`, or `12 dB over the floor, occupied` for relative levels. */
export function describeReading(row: FileReading): string {
  const level = row.file.calibrated
    ? formatLevel(row.median)
    : `${formatLevel(Math.max(0, row.overFloorDb), 'dB')} over the floor`;
  return `${level}, ${isDecided(row) ? row.state : 'unsure'}`;
}
