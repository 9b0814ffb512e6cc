import { act, renderHook } from '@testing-library/react-native';
import { useSteps } from '@/state/useSteps';

test('background work waits for what the user is waiting for, even when that is cancelled', async () => {
  jest.useFakeTimers();
  const done = [];
  function* work(name, count) {
    for (let step = 0; step < count; step++) {
      done.push(name);
      // Each step uses up its slice.
      jest.setSystemTime(Date.now() + 50);
      if (name === 'stopped' && step === 1) urgent.cancel();
      yield step / count;
    }
  }
  const [background, urgent] = renderHook(() => [useSteps('background'), useSteps()]).result.current;
  for (const name of ['edit', 'stopped']) {
    await act(() =>
      Promise.all([background.run(work('options', 2)), urgent.run(work(name, 3)), jest.runAllTimersAsync()]),
    );
  }
  expect(done.join(' ')).toBe('edit edit edit options options stopped stopped options options');
});
