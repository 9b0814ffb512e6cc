import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the first screenful. It is drawn, and redrawn, after the rest, in slices that never hold up a tap. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
