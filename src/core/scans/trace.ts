/** One scan file, read. Missing values are left out, and a repeated frequency keeps its highest level. */
export interface Trace {
  name: string;
  format: string;
  /** Which traces or sweeps were used. */
  note: string;
  /** The days that a date written in the file may mean, likeliest first. */
  writtenDays: string[];
  /** False when levels are only relative to each other. Otherwise they are in dBm. */
  calibrated: boolean;
  /** Ascending, with no repeats. */
  frequenciesHz: Float64Array;
  levels: Float64Array;
  /** The range swept. An FFT's outer bins reach half a step past their points. */
  lowHz: number;
  highHz: number;
  /** Where the highest level is first reached. */
  peakIndex: number;
  /** The same levels, thinned to the bins of `bins.ts`. */
  bins: Float64Array;
}
