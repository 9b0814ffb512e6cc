import type { EvictionRisk } from './storageTypes';

/** Asks the system never to clear what is saved. A phone never does. */
export function askToKeepData(): void {}

/** Null unless that was asked and not granted. */
export function useEvictionRisk(): EvictionRisk | null {
  return null;
}
