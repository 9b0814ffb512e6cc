import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatFrequency } from '@/core/base/format';
import type { FrequencyFile } from '@/core/exchange/lists/frequencyFile';
import { readFrequencyFile } from '@/core/exchange/lists/readFrequencyFile';
import { ROOT } from './data';

export const listPath = (name: string) => join(ROOT, 'tests/fixtures/lists', name);
export const listText = (name: string) => readFileSync(listPath(name), 'utf8');

/** Each entry as `Host 482.350 @Hall backup`. */
export const linesOf = ({ entries }: FrequencyFile) =>
  entries.map(({ name, frequencyKhz, zone, backup }) =>
    [name, formatFrequency(frequencyKhz), zone && `@${zone}`, backup && 'backup'].filter(Boolean).join(' '),
  );

export const readLines = async (input: Uint8Array | string) => linesOf(await readFrequencyFile(input));
