import { useEffect, useState } from 'react';

/** A private window keeps no copy. */
let isWanted = false;

/** The service worker becomes active only once it holds every file. */
export function useOfflineStatus(): string | null {
  const [ready, setReady] = useState(false);
  useEffect(() => void navigator.serviceWorker?.ready.then(() => setReady(true)), []);
  if (!isWanted) return null;
  return ready
    ? 'Ready offline: this browser holds the whole app and its data.'
    : 'Not ready offline yet. Keep this page open and online while it stores the app and its data.';
}

/** Starts storing the app and its data in the background. Only an exported build has the worker. */
export function keepOfflineCopy(): void {
  isWanted = true;
  // A failure needs no message of its own: About goes on saying that the copy is not ready.
  const register = (): unknown => navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  // After the first screen, with which its downloads would compete.
  if (!__DEV__) setTimeout(register);
}
