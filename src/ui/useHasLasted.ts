import { useEffect, useState } from 'react';

/** Whether the component has been on screen that long. */
export function useHasLasted(durationMs: number): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasLasted;
}
