import type { MemoryDatabase } from './storageTypes';

/**
 * Resolves once this copy of the app may open the database, or with one in memory where no file can be kept.
 * A phone runs only one copy, and always has files.
 */
export async function claimDatabase(_onWait: () => void): Promise<MemoryDatabase | undefined> {
  return undefined;
}

/** Tries again after the database failed to open. */
export function retryOpening(open: () => unknown): unknown {
  return open();
}
