import { InputError } from '../base/errors';

const BYTES_PER_MB = 1024 * 1024;

export const MAX_SCAN_BYTES = 64 * BYTES_PER_MB;

/** Call this before loading a file, so that one too large is refused at once. */
export function checkScanSize(byteLength: number, name: string): void {
  if (byteLength <= MAX_SCAN_BYTES) return;
  throw new InputError(
    `${name} is ${Math.ceil(byteLength / BYTES_PER_MB)} MB, and a scan may be at most ` +
      `${MAX_SCAN_BYTES / BYTES_PER_MB} MB. Export fewer sweeps or a narrower range.`,
  );
}
