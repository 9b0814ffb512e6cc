import type { Steps } from '@/core/base/steps';

/** Rewrites one line on a terminal, and writes nothing to a pipe or a file. Empty text clears it. */
export function showProgress(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.write(text);
  process.stderr.clearLine(1);
}

export function finishWithProgress<Result>(label: string, steps: Steps<Result>): Result {
  let step = steps.next();
  for (let shown = -1; !step.done; step = steps.next()) {
    const percent = Math.floor(step.value * 100);
    if (percent > shown) showProgress(`${label} ${(shown = percent)} %`);
  }
  return step.value;
}
