// Files for Shure Wireless Workbench. They follow published descriptions and were not tried in the program.
import XmlBuilder from 'fast-xml-builder';
import { formatFrequency } from '../../base/format';
import { asciiText } from './asciiText';
import { LINE_END, type ExclusionRow, type FrequencyRow } from './rows';

/** The release that the one published `.fxl` file was written for. */
const WORKBENCH_VERSION = '6.15';

/** One MHz value a line. The format has no room for names or a header. */
export function workbenchFrequencyList(rows: readonly Pick<FrequencyRow, 'frequencyKhz'>[]): string {
  return rows.map(({ frequencyKhz }) => formatFrequency(frequencyKhz) + LINE_END).join('');
}

/** A `.fxl` exclusion list, stamped with the local time of `createdAt`. */
export function workbenchExclusions(rows: readonly ExclusionRow[], createdAt: Date): string {
  return new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    global_exclusions: {
      '@_version': '1.1',
      '@_appl_version': WORKBENCH_VERSION,
      '@_source': 'Wireless Mic Frequency Planner',
      // ECMAScript fixes both forms, whatever the locale.
      '@_date': createdAt.toDateString(),
      '@_time': createdAt.toTimeString().slice(0, 8),
      freq_range_exclusions: {
        range: rows.map(({ name, rangeKhz: [start, end] }) => ({
          frequency: { '@_units': 'kHz', start, end },
          source: 'User defined',
          notes: asciiText(name),
          exclude: 1,
        })),
      },
    },
  });
}
