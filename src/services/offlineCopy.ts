/** A sentence on whether the app works with no connection, or null where it always does. */
export function useOfflineStatus(): string | null {
  return null;
}

/** A phone app is already all on the device. */
export function keepOfflineCopy(): void {}
