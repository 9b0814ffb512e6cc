import { emptyBins, holdInBin } from '../bins';
import { median, quantile } from '../statistics';
import type { Trace } from '../trace';
import { badValue, notAScan } from './problems';
import type { RawScan } from './rawScan';
import { DBM, hzPerUnit, RELATIVE } from './units';

const POINTS_PER_STEP = 20_000;
const SAMPLE_POINTS = 500;
/** Unlabelled levels are taken as dBm, unless most of them are higher than any antenna delivers. */
const HIGHEST_TYPICAL_DBM = -35;
/** Positive levels that reach this are as likely to be dBm with no minus sign, which would read upside down. */
const LOWEST_UNSIGNED_FLOOR = 70;
/** A frequency this many times the typical one is in another unit. */
const STRAY_RATIO = 200;
/** With fewer points than this, even spacing shows nothing. */
const MIN_POINTS_FOR_PATTERN = 10;

function spread(values: Float64Array): number[] {
  const count = Math.min(values.length, SAMPLE_POINTS);
  return Array.from({ length: count }, (_, index) => values[Math.floor((index * values.length) / count)]);
}

/** A sweep takes even steps, or two sweeps interleaved do. Lists of frequencies and other tables don't. */
function isSwept(frequencies: Float64Array): boolean {
  const first = Array.from(frequencies.subarray(0, SAMPLE_POINTS));
  const steps = first.slice(1).map((frequency, index) => frequency - first[index]);
  const even = steps.filter((step, index) =>
    [steps[index + 1], steps[index + 2]].some((other) => Math.abs(other - step) <= step / 10),
  );
  return even.length >= steps.length * 0.4;
}

function mayLackMinusSigns(levels: Float64Array): boolean {
  const sample = spread(levels).sort((a, b) => a - b);
  return sample[0] >= 0 && quantile(sample, 0.9) >= LOWEST_UNSIGNED_FLOOR;
}

/** Sorts a reader's points, settles their units, and checks that they make a scan. */
export function* toTrace(raw: RawScan, name: string, writtenDays: string[]): Generator<void, Trace> {
  const { frequencies, levels } = yield* raw.points.sorted();
  const last = levels.length - 1;
  if (last < 1) throw notAScan(last < 0 ? 'it has no measured levels' : 'it has only one measured point');
  const typicalFrequency = frequencies[last >> 1] || frequencies[last];
  const levelUnit = raw.levelUnit ?? (median(spread(levels)) > HIGHEST_TYPICAL_DBM ? RELATIVE : DBM);
  const fewPoints = levels.length < MIN_POINTS_FOR_PATTERN;
  if (raw.unlabelled && !raw.levelUnit && (fewPoints ? !levelUnit.calibrated : !isSwept(frequencies))) {
    throw notAScan('its numbers are not a sweep of frequencies with their levels');
  }
  if ((raw.levelUnit ?? DBM) === DBM && mayLackMinusSigns(levels)) {
    throw notAScan(
      'its levels look like dBm with no minus signs. Add the signs, or if a higher number is a stronger signal, ' +
        'head the column dB or dBuV',
    );
  }
  if (raw.highest && frequencies[last] > typicalFrequency * STRAY_RATIO) {
    throw badValue(raw.highest.line, raw.highest.cell, 'is not in the same unit as the other frequencies');
  }

  const hertz = raw.spanHz ? 1 : hzPerUnit(raw.frequencyLabel, typicalFrequency);
  const bins = emptyBins();
  let peakIndex = 0;
  for (let index = 0; index <= last; index++) {
    frequencies[index] *= hertz;
    levels[index] += levelUnit.offsetDb;
    holdInBin(bins, frequencies[index] / 1000, levels[index]);
    if (levels[index] > levels[peakIndex]) peakIndex = index;
    if (index % POINTS_PER_STEP === 0) yield;
  }
  const [lowHz, highHz] = raw.spanHz ?? [frequencies[0], frequencies[last]];
  const { format, note } = raw;
  const { calibrated } = levelUnit;
  return {
    name,
    format,
    note,
    writtenDays,
    calibrated,
    frequenciesHz: frequencies,
    levels,
    lowHz,
    highHz,
    peakIndex,
    bins,
  };
}
