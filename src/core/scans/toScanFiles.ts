import { InputError } from '../base/errors';
import { formatRanges, listOf } from '../base/format';
import { MIC_RANGES_KHZ, pointsOf, pointsWithin } from './bins';
import { dayOf, noonOf } from './days';
import { packLevels } from './packedLevels';
import { scanIdOf, type ScanFile } from './scanFile';
import type { Trace } from './trace';

/** A trace, with its file's modified time if the picker or the disk gave one. */
export type PickedTrace = Trace & { modifiedAt?: string };

/** A date still to come is a wrong clock's, and would overrule every later scan and mark. */
function scannedAtOf({ writtenDays, modifiedAt }: PickedTrace, now: string): string {
  const savedAt = modifiedAt && modifiedAt < now ? modifiedAt : now;
  if (writtenDays.includes(dayOf(savedAt))) return savedAt;
  const day = writtenDays.find((each) => each <= dayOf(now));
  return day ? noonOf(day) : savedAt;
}

/**
 * For files given in one command, which are meant to merge. Copying a file changes its saved time, so one that states
 * no day goes with the newest that does, and never overrules it.
 */
export function datedTogether(traces: readonly PickedTrace[], now: string): PickedTrace[] {
  const dated = traces.filter(({ writtenDays }) => writtenDays.length > 0);
  const moments = (dated.length > 0 ? dated : traces).map((trace) => scannedAtOf(trace, now));
  const modifiedAt = moments.sort().pop();
  return traces.map((trace) => (dated.includes(trace) ? trace : { ...trace, modifiedAt }));
}

export function toScanFile(trace: PickedTrace, now: string): ScanFile {
  const { name, format, note, calibrated } = trace;
  const levels = packLevels(pointsOf(trace.bins));
  const id = scanIdOf(levels, trace.writtenDays[0]);
  return { id, name, format, note, scannedAt: scannedAtOf(trace, now), calibrated, confirmed: false, levels };
}

function coversMicSpectrum({ bins }: Trace): boolean {
  const points = pointsOf(bins);
  return MIC_RANGES_KHZ.some((range) => pointsWithin(points, ...range).length > 1);
}

function describeRange({ name, lowHz, highHz }: Trace): string {
  return `${name} covers ${formatRanges([[Math.round(lowHz / 1000), Math.round(highHz / 1000)]])}`;
}

/** The files for a venue to keep. `leftOut` explains those of another band, and is thrown if all are. */
export function toScanFiles(
  traces: readonly PickedTrace[],
  now: string,
): { scans: ScanFile[]; leftOut: string | null } {
  const used = traces.filter(coversMicSpectrum);
  const scans = used.map((trace) => toScanFile(trace, now));
  if (used.length === traces.length) return { scans, leftOut: null };
  const ranges = listOf(traces.filter((trace) => !used.includes(trace)).map(describeRange));
  const leftOut = `${ranges}, which measures none of the channels that mics use here (${formatRanges(MIC_RANGES_KHZ)}).`;
  if (used.length === 0) throw new InputError(leftOut);
  return { scans, leftOut };
}
