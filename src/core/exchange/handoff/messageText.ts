import { formatFrequency } from '../../base/format';
import { asciiText } from './asciiText';
import type { FrequencyRow } from './rows';

/** A list to paste into a message: `Lav 1: 476.350 MHz (TV 15)`. The list reader takes it back. */
export function messageText(title: string, rows: readonly (FrequencyRow & { note?: string })[]): string {
  const lines = rows.map(
    ({ name, frequencyKhz, note }) =>
      `${name}: ${formatFrequency(frequencyKhz)} MHz${note ? ` (${note})` : ''}`,
  );
  return [title, ...lines].map((line) => `${asciiText(line)}\n`).join('');
}
