import { askToKeepData } from './eviction';
import type { MemoryDatabase } from './storageTypes';

const LOCK = 'micplan-database';
/** After a reload, the page before may hold the lock a moment longer. */
const PATIENCE_MS = 700;
/** In localStorage once this browser has given us files. */
const HAD_FILES = 'micplan-had-files';
/** Where expo-sqlite keeps its pool of files, and how many it makes. */
const POOL = { folder: 'expo-sqlite', size: 6 };

const BLOCKED =
  'This browser is set to block site storage. In Safari, turn off Block All Cookies. In Chrome, allow On-device site data. In Firefox, allow Cookies and Site Data.';

let claim: Promise<void> | undefined;

/** Only one tab can have the database open, so each holds a lock for life and the next waits its turn. */
async function takeTurn(onWait: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    navigator.locks.request(LOCK, () => new Promise(() => resolve())).catch(reject);
  });
  const timer = setTimeout(onWait, PATIENCE_MS);
  await claim.finally(() => clearTimeout(timer));
}

/**
 * A private window, blocked storage and a passing fault all refuse files with the same errors. Blocking also
 * bars localStorage, and only a browser that once opened the database has our mark or our service worker.
 */
function mayHoldSavedWork(): boolean {
  try {
    return localStorage.getItem(HAD_FILES) !== null || Boolean(navigator.serviceWorker?.controller);
  } catch (cause) {
    throw new Error(BLOCKED, { cause });
  }
}

function markHadFiles(): void {
  try {
    localStorage.setItem(HAD_FILES, 'yes');
  } catch {
    // A full localStorage is no reason to keep the user from their work.
  }
}

/** The site's files, or undefined in a window that has none. */
async function siteFiles(): Promise<FileSystemDirectoryHandle | undefined> {
  try {
    return await navigator.storage.getDirectory();
  } catch (cause) {
    if (!mayHoldSavedWork()) return undefined;
    throw new Error(
      'The browser refused its storage. Nothing was changed. Restart the browser and try again.',
      { cause },
    );
  }
}

/**
 * expo-sqlite fills its pool only when it is empty, so a first load cut short leaves no file for the journal,
 * for good. It takes any empty file for a spare, so adding some mends that and touches none that are there.
 */
async function completePool(files: FileSystemDirectoryHandle): Promise<void> {
  const pool = await files.getDirectoryHandle(POOL.folder, { create: true });
  const names = new Set<string>();
  for await (const name of pool.keys()) names.add(name);
  while (names.size > 0 && names.size < POOL.size)
    names.add((await pool.getFileHandle(crypto.randomUUID(), { create: true })).name);
}

export async function claimDatabase(onWait: () => void): Promise<MemoryDatabase | undefined> {
  if (!isSecureContext)
    throw new Error('Browsers give storage only to pages served over https or from localhost.');
  const files = await siteFiles();
  if (!files) return (await import('./memoryDatabase')).openMemoryDatabase();
  markHadFiles();
  askToKeepData();
  await takeTurn(onWait);
  const mending = completePool(files);
  // The offline copy is made only after a whole first load, so with one the check need not hold up the start.
  if (navigator.serviceWorker?.controller) mending.catch(() => undefined);
  else await mending;
  return undefined;
}

/** expo-sqlite's worker never recovers from a failed start, and only a new page gets a new one. */
export function retryOpening(_open: () => unknown): unknown {
  return location.reload();
}
