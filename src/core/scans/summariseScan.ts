import { SCANNED_CHANNELS } from './measureChannels';
import { mergedTrace } from './mergedTrace';
import { mergeScans } from './mergeScans';
import type { Carrier, Doubt } from './reading';
import type { ScanFile } from './scanFile';
import { toScanFile, type PickedTrace } from './toScanFiles';
import type { Trace } from './trace';
import { SCAN_PROBLEMS } from './wording';

interface ChannelSummary {
  channel: number;
  medianDbm: number | null;
  state: 'occupied' | 'clear' | 'unmeasured';
  /** Why a channel that has a level is unmeasured. */
  doubt?: Doubt;
}

export interface ScanSummary {
  points: number;
  lowMHz: number;
  highMHz: number;
  peakDbm: number;
  peakMHz: number;
  calibrated: boolean;
  /** Null when no channel was measured. */
  floorDbm: number | null;
  channels: ChannelSummary[];
  carriers: Carrier[];
  sources: (Pick<ScanFile, 'name' | 'format' | 'note' | 'scannedAt'> & { problem?: string })[];
}

const toMHz = (hz: number): number => Math.round(hz) / 1e6;
const peakOf = (trace: Trace): number => trace.levels[trace.peakIndex];

/** The figures of one or more files. Unlike a venue, this takes a scan of any band. */
export function summariseScan(traces: readonly PickedTrace[], now: string): ScanSummary {
  const scans = traces.map((trace) => toScanFile(trace, now));
  const inBand = scans.filter(({ levels }) => levels.length > 0);
  const { channels, carriers, problems } = mergeScans(inBand);
  const { calibrated, floorDbm, levelOf } = mergedTrace(inBand.length > 0 ? inBand : scans);
  const loudest = traces.reduce((best, trace) => (peakOf(trace) > peakOf(best) ? trace : best));

  function summariseChannel(channel: number): ChannelSummary {
    const row = channels.get(channel);
    if (!row) return { channel, medianDbm: null, state: 'unmeasured' };
    const { state } = row;
    const medianDbm = levelOf(row.file, row.median);
    if (state === 'occupied' || state === 'clear') return { channel, medianDbm, state };
    return { channel, medianDbm, state: 'unmeasured', doubt: state };
  }

  function problemOf(scan: ScanFile): string | undefined {
    const doubt = problems.get(scan.id);
    return inBand.includes(scan) ? doubt && SCAN_PROBLEMS[doubt] : 'It measures no TV channel from 7 to 51.';
  }

  return {
    points: traces.reduce((sum, trace) => sum + trace.levels.length, 0),
    lowMHz: toMHz(Math.min(...traces.map((trace) => trace.lowHz))),
    highMHz: toMHz(Math.max(...traces.map((trace) => trace.highHz))),
    peakDbm: Number(peakOf(loudest).toFixed(2)),
    peakMHz: toMHz(loudest.frequenciesHz[loudest.peakIndex]),
    calibrated,
    floorDbm: inBand.length > 0 ? floorDbm : null,
    channels: SCANNED_CHANNELS.map(summariseChannel),
    carriers,
    sources: scans.map((scan) => {
      const { name, format, note, scannedAt } = scan;
      return { name, format, note, scannedAt, problem: problemOf(scan) };
    }),
  };
}
