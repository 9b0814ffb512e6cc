const POINTS_PER_STEP = 20_000;

export interface Points {
  frequencies: Float64Array;
  levels: Float64Array;
}

function grown(values: Float64Array): Float64Array {
  const larger = new Float64Array(values.length * 2);
  larger.set(values);
  return larger;
}

/** Merges each two neighbouring ascending runs into one, and returns where the new runs end. */
function* mergeRuns(from: Points, to: Points, ends: readonly number[]): Generator<void, number[]> {
  const { frequencies, levels } = from;
  const mergedEnds: number[] = [];
  let count = 0;
  let work = 0;
  for (let run = 0; run < ends.length; run += 2) {
    const [start, middle] = [count, ends[run]];
    const end = ends[run + 1] ?? middle;
    let left = ends[run - 1] ?? 0;
    let right = middle;
    while (left < middle || right < end) {
      const next =
        right === end || (left < middle && frequencies[left] <= frequencies[right]) ? left++ : right++;
      if (count > start && to.frequencies[count - 1] === frequencies[next]) {
        to.levels[count - 1] = Math.max(to.levels[count - 1], levels[next]);
      } else {
        to.frequencies[count] = frequencies[next];
        to.levels[count++] = levels[next];
      }
      if (++work % POINTS_PER_STEP === 0) yield;
    }
    mergedEnds.push(count);
  }
  return mergedEnds;
}

/** Gathers points in any order. Files are mostly a few ascending runs, so sorting them is nearly linear. */
export class PointList {
  private frequencies: Float64Array = new Float64Array(1024);
  private levels: Float64Array = new Float64Array(1024);
  private runEnds: number[] = [];
  private count = 0;

  /** A NaN level is no point. */
  add(frequency: number, level: number): void {
    if (Number.isNaN(level)) return;
    const { count } = this;
    if (count > 0 && frequency <= this.frequencies[count - 1]) {
      if (frequency === this.frequencies[count - 1]) {
        this.levels[count - 1] = Math.max(this.levels[count - 1], level);
        return;
      }
      this.runEnds.push(count);
    }
    if (count === this.levels.length) {
      this.frequencies = grown(this.frequencies);
      this.levels = grown(this.levels);
    }
    this.frequencies[count] = frequency;
    this.levels[count] = level;
    this.count++;
  }

  /** Ascending, with the highest level at each frequency. A merge sort, since a built-in one can't pause. */
  *sorted(): Generator<void, Points> {
    let points: Points = { frequencies: this.frequencies, levels: this.levels };
    let ends = this.runEnds.concat(this.count);
    const room = ends.length > 1 ? this.count : 0;
    let spare: Points = { frequencies: new Float64Array(room), levels: new Float64Array(room) };
    while (ends.length > 1) {
      ends = yield* mergeRuns(points, spare, ends);
      [points, spare] = [spare, points];
    }
    return {
      frequencies: points.frequencies.subarray(0, ends[0]),
      levels: points.levels.subarray(0, ends[0]),
    };
  }
}
