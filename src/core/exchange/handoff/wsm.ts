// Lists for Sennheiser Wireless Systems Manager. They follow published files and were not tried in the program.
import { asciiText } from './asciiText';
import type { ExclusionRow, FrequencyRow } from './rows';

const HEADER = [
  'name',
  'type',
  'frequency',
  'tolerance',
  'minfrequency',
  'maxfrequency',
  'priority',
  'squelchlevel',
];
const FREQUENCY = { type: 0, priority: 2 };
const EXCLUSION = { type: 3, priority: 4 };
const SQUELCH_LEVEL = 5;

/** WSM isn't known to read quoted fields, so a name loses whatever would need quoting or escaping. */
function plainName(name: string): string {
  return asciiText(asciiText(name).replace(/;/g, ' ').replace(/"/g, "'")).replace(/^[=+@ -]+/, '');
}

/** WSM ends the lines of its own lists with LF. */
function wsmList(rows: (string | number)[][]): string {
  return [HEADER, ...rows.map((row) => [...row, SQUELCH_LEVEL])].map((row) => `${row.join(';')}\n`).join('');
}

export function wsmFrequencyList(rows: readonly FrequencyRow[]): string {
  return wsmList(
    rows.map(({ name, frequencyKhz: khz }) => [
      plainName(name),
      FREQUENCY.type,
      khz,
      0,
      khz,
      khz,
      FREQUENCY.priority,
    ]),
  );
}

export function wsmExclusionList(rows: readonly ExclusionRow[]): string {
  return wsmList(
    rows.map(({ name, rangeKhz }) => [
      plainName(name),
      EXCLUSION.type,
      0,
      0,
      ...rangeKhz,
      EXCLUSION.priority,
    ]),
  );
}
