import { judgeTrace } from './attachScan';
import { mergeScans } from './mergeScans';
import type { ScanReading } from './reading';
import type { Trace } from './trace';

export interface ScanSummary extends Omit<ScanReading, 'floorDbm'> {
  /** Null when no channel was measured. */
  floorDbm: number | null;
  points: number;
  lowMHz: number;
  highMHz: number;
  peakDbm: number;
  peakMHz: number;
  sources: Pick<Trace, 'name' | 'format' | 'note'>[];
}

const toMHz = (hz: number): number => Math.round(hz) / 1e6;
const peakOf = (trace: Trace): number => trace.levels[trace.peakIndex];

/** The figures of one or more files. Unlike `attachScan`, this takes a scan of any band. */
export function summariseScan(traces: readonly Trace[]): ScanSummary {
  const judged = traces.map(judgeTrace);
  const inBand = judged.filter((scan) => scan.points.length > 0);
  const loudest = traces.reduce((best, trace) => (peakOf(trace) > peakOf(best) ? trace : best));
  const { reading } = mergeScans(inBand.length > 0 ? inBand : judged);
  return {
    points: traces.reduce((sum, trace) => sum + trace.levels.length, 0),
    lowMHz: toMHz(Math.min(...traces.map((trace) => trace.lowHz))),
    highMHz: toMHz(Math.max(...traces.map((trace) => trace.highHz))),
    peakDbm: Number(peakOf(loudest).toFixed(2)),
    peakMHz: toMHz(loudest.frequenciesHz[loudest.peakIndex]),
    ...reading,
    floorDbm: inBand.length > 0 ? reading.floorDbm : null,
    sources: traces.map(({ name, format, note }) => ({ name, format, note })),
  };
}
