import { useState } from 'react';

/** Takes the first value, and follows it only while `isLive`, so that what is out of sight does no work. */
export function useHeld<Value>(value: Value, isLive: boolean): Value {
  const [held, setHeld] = useState(value);
  const follows = isLive || held === undefined;
  if (follows && held !== value) setHeld(value);
  return follows ? value : held;
}
