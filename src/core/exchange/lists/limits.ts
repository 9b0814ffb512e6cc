import { InputError } from '../../base/errors';

const BYTES_PER_MB = 1024 * 1024;

// Real shows reach 2 MB and 300 carriers.
export const MAX_FREQUENCY_FILE_BYTES = 32 * BYTES_PER_MB;
const LIMITS = {
  frequencies: 10_000,
  rows: 100_000,
  cells: 2_000_000,
  'characters of text': 2_000_000,
  'characters on one line': 100_000,
  elements: 1_000_000,
  'levels of nesting': 200,
};

/** What is wrong with a file, as the rest of a sentence that starts with its name. */
export class FileFault extends InputError {}

export function damaged(cause: string): FileFault {
  return new FileFault(`is damaged: ${cause}. Ask for it again.`);
}

export async function namingFaults<Result>(name: string, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof FileFault ? new InputError(`${name} ${error.message}`) : error;
  }
}

const SIZE_LIMIT = `The limit is ${MAX_FREQUENCY_FILE_BYTES / BYTES_PER_MB} MB.`;

/** Call this before loading a file, so that one too large is refused at once. */
export function checkFrequencyFileSize(byteLength: number, name: string): void {
  if (byteLength > MAX_FREQUENCY_FILE_BYTES) throw new InputError(`${name} is too large. ${SIZE_LIMIT}`);
}

export function checkUnpackedSize(byteLength: number): void {
  if (byteLength > MAX_FREQUENCY_FILE_BYTES) throw new FileFault(`is too large once unpacked. ${SIZE_LIMIT}`);
}

export function checkCount(count: number, what: keyof typeof LIMITS): void {
  if (count <= LIMITS[what]) return;
  const limit = String(LIMITS[what]).replace(/\B(?=(\d{3})+$)/g, ',');
  throw new FileFault(`has too many ${what}. The limit is ${limit}.`);
}
