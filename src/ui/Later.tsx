import { useIsFocused } from 'expo-router';
import { createContext, use, useDeferredValue, useState, type ReactNode } from 'react';

const AheadContext = createContext(false);

/** Null at first. It then follows the value after the rest is drawn, in slices that never hold up a tap. */
export function useLater<Value>(value: Value): Value | null {
  // A screen built ahead may open on another record, beside which these parts would be stale.
  return useDeferredValue(use(AheadContext) ? null : value, null);
}

/** For what lies below the first screenful. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useLater(children);
}

/** For a screen that `router.prefetch` may build out of sight: it is built in slices, and only its first screenful. */
export function Prefetchable({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasShown, setShown] = useState(isFocused);
  if (isFocused && !hasShown) setShown(true);
  const isDue = useDeferredValue(true, false);
  return <AheadContext value={!hasShown}>{(hasShown || isDue) && children}</AheadContext>;
}
