import { useEffect, useRef, useState } from 'react';
import type { Steps } from '@/core/base/steps';
import { pause } from '@/services/pause';

/** Work for about a frame, then let the screen draw and take taps. */
const SLICE_MS = 16;
/** Each report redraws the screen that asked for the work. */
const PROGRESS_EVERY_MS = 250;

/** The runners whose work the user is waiting for. */
const urgent = new Set<object>();

function runSlice<Result>(steps: Steps<Result>): IteratorResult<number, Result> {
  const pauseAt = Date.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done && Date.now() < pauseAt) step = steps.next();
  return step;
}

/** For work that shows no progress, and that no one screen owns. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await pause();
    const step = runSlice(steps);
    if (step.done) return step.value;
  }
}

export interface StepRunner {
  /** The share done, or null when nothing is running. */
  progress: number | null;
  /** Resolves to undefined when cancelled, which leaving the screen or starting other work also does. */
  run<Result>(steps: Steps<Result>): Promise<Result | undefined>;
  cancel(): void;
}

/** Runs long work in slices, with progress and cancelling. Work in the `background` waits while any other runs. */
export function useSteps(priority: 'urgent' | 'background' = 'urgent'): StepRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const current = useRef<object | null>(null);

  function cancel(): void {
    current.current = null;
    urgent.delete(current);
    setProgress(null);
  }

  async function run<Result>(steps: Steps<Result>): Promise<Result | undefined> {
    current.current = steps;
    if (priority === 'urgent') urgent.add(current);
    setProgress(0);
    let shownAt = Date.now();
    try {
      for (;;) {
        await pause();
        if (current.current !== steps) return undefined;
        if (priority === 'background' && urgent.size > 0) continue;
        const step = runSlice(steps);
        if (step.done) return step.value;
        if (Date.now() - shownAt < PROGRESS_EVERY_MS) continue;
        shownAt = Date.now();
        setProgress(step.value);
      }
    } finally {
      if (current.current === steps) cancel();
    }
  }

  useEffect(() => cancel, []);
  return { progress, run, cancel };
}
