import { InputError } from '../base/errors';
import { formatRanges, listOf } from '../base/format';
import { MIC_RANGES_KHZ, pointsOf, pointsWithin } from './bins';
import { judgeScan, type Judgement } from './judgeScan';
import { mergeScans, type JudgedScan } from './mergeScans';
import { packTrace, unpackTrace } from './packedTrace';
import { withoutPadding } from './padding';
import type { StoredScan } from './storedScan';
import type { Trace } from './trace';

export function judgeTrace(trace: Trace): JudgedScan & Judgement {
  const points = withoutPadding(pointsOf(trace.bins), trace.calibrated);
  return { points, ...judgeScan(points, trace.calibrated) };
}

function coversMicSpectrum({ points }: JudgedScan): boolean {
  return MIC_RANGES_KHZ.some((range) => pointsWithin(points, ...range).length > 1);
}

function clearChannels({ reading }: JudgedScan): number[] {
  return reading.channels.filter((each) => each.state === 'clear').map(({ channel }) => channel);
}

function describeRange({ name, lowHz, highHz }: Trace): string {
  return `${name} covers ${formatRanges([[Math.round(lowHz / 1000), Math.round(highHz / 1000)]])}`;
}

/** Merges the files of one site, and any scan that it already has. */
export function attachScan(traces: Trace[], existing?: StoredScan): StoredScan {
  const judged = traces.map(judgeTrace);
  const used = judged.filter(coversMicSpectrum);
  if (used.length === 0) {
    throw new InputError(
      `${listOf(traces.map(describeRange)) || 'No scan was given'}, which measures none of the channels ` +
        `that mics use here (${formatRanges(MIC_RANGES_KHZ)}).`,
    );
  }
  const before = existing ? [{ points: unpackTrace(existing.trace), reading: existing.reading }] : [];
  const { reading, bins } = mergeScans([...before, ...used]);
  const sources = traces.map(({ name, format, note }, index) => ({
    name,
    format,
    note: used.includes(judged[index]) ? note : 'Not used: it measures none of the channels that mics use',
    television: judged[index].television,
    clear: clearChannels(judged[index]),
  }));
  return { sources: [...(existing?.sources ?? []), ...sources], reading, trace: packTrace(bins) };
}
