import { useEffect, useState } from 'react';

/** The service worker becomes active only once it holds every file. */
export function useOfflineStatus(): string | null {
  const [ready, setReady] = useState(false);
  useEffect(() => void navigator.serviceWorker?.ready.then(() => setReady(true)), []);
  return ready
    ? 'Ready offline: this browser holds the whole app and its data.'
    : 'Not ready offline yet. Keep this page open and online while it stores the app and its data.';
}
