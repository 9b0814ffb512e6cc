import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Steps } from '@/core/base/steps';
import { useSteps } from '@/state/useSteps';
import { notifyError } from '@/ui/toast';

/** Works something out in the background while the screen shows. Undefined until it has, for this very `subject`. */
export function useWorkedOut<Result>(
  subject: object,
  isWanted: boolean,
  work: () => Steps<Result>,
): Result | undefined {
  const { run, cancel } = useSteps('background');
  const [done, setDone] = useState<{ subject: object; result: Result }>();
  const isDone = done?.subject === subject;
  const due = useIsFocused() && isWanted && !isDone ? subject : null;
  const follow = useEffectEvent((next: object | null) => {
    if (!next) return cancel();
    run(work()).then((result) => result === undefined || setDone({ subject: next, result }), notifyError);
  });
  useEffect(() => follow(due), [due]);
  return isDone ? done.result : undefined;
}
