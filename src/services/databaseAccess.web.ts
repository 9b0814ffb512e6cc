const LOCK = 'micplan-database';
/** After a reload, the page before may hold the lock a moment longer. */
const PATIENCE_MS = 700;

let claim: Promise<void> | undefined;

/** Only one tab can have the database open, so each holds a lock for life and the next waits its turn. */
export async function claimDatabase(onWait: () => void): Promise<void> {
  if (!isSecureContext)
    throw new Error('Browsers give storage only to pages served over https or from localhost.');
  claim ??= new Promise((resolve, reject) => {
    navigator.locks.request(LOCK, () => new Promise(() => resolve())).catch(reject);
  });
  const timer = setTimeout(onWait, PATIENCE_MS);
  await claim.finally(() => clearTimeout(timer));
  // The device holds the only copy, so ask the browser not to evict it.
  void navigator.storage.persist?.();
}
