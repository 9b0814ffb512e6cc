// Some tools fill the frequencies that they did not sweep with one low level. Real noise is never constant.
import type { Point } from './bins';
import { measureChannels } from './measureChannels';
import { OCCUPIED_DB, USUAL_NOISE_DBM } from './thresholds';

/** Rounded noise repeats a level by chance, but not for this long. */
const MIN_RUN_POINTS = 12;
const MIN_RUN_KHZ = 2000;

function constantRuns(points: readonly Point[]): Point[][] {
  const runs: Point[][] = [];
  let start = 0;
  for (let end = 1; end <= points.length; end++) {
    if (points[end]?.level === points[start].level) continue;
    if (end - start >= MIN_RUN_POINTS && points[end - 1].khz - points[start].khz >= MIN_RUN_KHZ) {
      runs.push(points.slice(start, end));
    }
    start = end;
  }
  return runs;
}

export function withoutPadding(points: Point[], calibrated: boolean): Point[] {
  const runs = constantRuns(points);
  if (runs.length === 0) return points;
  const varying = measureChannels(points).filter((measure) => measure.scatterDb > 0);
  if (varying.length === 0) return points;
  // A constant level above the noise is a signal, clipped or idealised.
  const quietest = Math.min(...varying.map((measure) => measure.median));
  const low = runs.filter(([{ level }]) => level < quietest + OCCUPIED_DB);
  // One that comes back between signals is the bottom of the receiver's range, unless real noise shows too.
  const showsNoise =
    calibrated && varying.some((measure) => measure.notch === undefined && measure.median <= USUAL_NOISE_DBM);
  const isInside = (run: Point[]): boolean =>
    run[0] !== points[0] && run[run.length - 1] !== points[points.length - 1];
  if (low.length > 1 && low.some(isInside) && !showsNoise) return points;
  const padding = new Set(low.flat());
  return points.filter((point) => !padding.has(point));
}
