import { useState } from 'react';

/** Follows the value while `isLive`, and otherwise keeps the last one, so that what is out of sight does no work. */
export function useHeld<Value>(value: Value, isLive: boolean): Value | undefined {
  const [held, setHeld] = useState(isLive ? value : undefined);
  if (isLive && held !== value) setHeld(value);
  return isLive ? value : held;
}
