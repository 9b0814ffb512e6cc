// What released versions stored. These files never change: every later version must open them whole.
// The browser-v1 ones are from one Chromium profile under version 1: its database file, its backup, and each plan's
// units and spares as that version's code gave them.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** expo-sqlite starts each of its files in a browser with one sector that names it. */
const POOL_HEADER_BYTES = 4096;

export function fixture(name: string) {
  const bytes = readFileSync(`tests/fixtures/${name}`);
  return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
}

export const databaseIn = (name: string) =>
  Uint8Array.from(fixture(name).subarray(name.includes('opfs') ? POOL_HEADER_BYTES : 0));

export const asBrowserFile = (database: Uint8Array) =>
  Buffer.concat([fixture('browser-v1-opfs.gz').subarray(0, POOL_HEADER_BYTES), database]);
