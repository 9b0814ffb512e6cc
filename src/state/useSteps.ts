import { useEffect, useRef, useState } from 'react';
import type { Steps } from '@/core/base/steps';

/** Work for about a frame, then let the screen draw and take taps. */
const SLICE_MS = 16;
const PROGRESS_EVERY_MS = 100;

/** Lets the screen draw and take taps. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export interface StepRunner {
  /** The share done, or null when nothing is running. */
  progress: number | null;
  /** Resolves to undefined when cancelled, which leaving the screen or starting other work also does. */
  run<Result>(steps: Steps<Result>): Promise<Result | undefined>;
  cancel(): void;
}

/** Runs long work in slices, with progress and cancelling. */
export function useSteps(): StepRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const current = useRef<object | null>(null);

  function cancel(): void {
    current.current = null;
    setProgress(null);
  }

  async function run<Result>(steps: Steps<Result>): Promise<Result | undefined> {
    current.current = steps;
    setProgress(0);
    let shownAt = Date.now();
    try {
      for (;;) {
        await pause();
        if (current.current !== steps) return undefined;
        const pauseAt = Date.now() + SLICE_MS;
        let step = steps.next();
        while (!step.done && Date.now() < pauseAt) step = steps.next();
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
