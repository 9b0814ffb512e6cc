import { countOf, listOf } from '../../base/format';
import type { Findings, FrequencyEntry, FrequencyFile, PassedOver } from './frequencyFile';
import { checkCount } from './limits';
import { isFrequency } from './text/figures';

const MAX_NAMES_IN_WARNING = 5;

/** Control characters would let a name move a terminal's cursor, or break a line of an export. */
function plain(text: string): string {
  return text.replace(/[\0-\x1f\x7f-\x9f]+/g, ' ').trim();
}

/** Makes text plain, and leaves out the fields that say nothing. */
function tidy<Fields extends object>(fields: Fields): Fields {
  const kept = Object.entries(fields)
    .map(([key, value]) => [key, typeof value === 'string' ? plain(value) : value])
    .filter(([, value]) => value !== undefined && value !== '');
  return Object.fromEntries(kept) as Fields;
}

function tidyEntry(entry: FrequencyEntry): FrequencyEntry {
  const gear = tidy(entry.gear ?? {});
  return tidy({ ...entry, gear: Object.keys(gear).length > 0 ? gear : undefined });
}

function distinct(passedOver: PassedOver[]): PassedOver[] {
  const seen = new Set<string>();
  return passedOver.filter(({ frequencyKhz, reason }) => {
    const key = `${frequencyKhz} ${reason}`;
    return isFrequency(frequencyKhz) && !seen.has(key) && seen.add(key);
  });
}

function untunedWarning(untuned: FrequencyEntry[]): string[] {
  if (untuned.length === 0) return [];
  const names = untuned.flatMap(({ name }) => name ?? []).slice(0, MAX_NAMES_IN_WARNING);
  const rest = untuned.length - names.length;
  const which = names.length > 0 ? `: ${listOf(rest > 0 ? [...names, `${rest} more`] : names)}` : '';
  return [`No frequency could be read for ${countOf(untuned.length, 'unit')}${which}.`];
}

/** An entry whose figure is no frequency, such as 0 or NaN, becomes a warning. */
export function tidyFindings(found: Findings): FrequencyFile {
  checkCount(found.entries.length, 'frequencies');
  const passedOver = distinct(found.passedOver ?? []);
  checkCount(passedOver.length, 'frequencies');
  const units = found.entries.map(tidyEntry);
  const entries = units.filter(({ frequencyKhz }) => isFrequency(frequencyKhz));
  const untuned = units.filter(({ frequencyKhz }) => !isFrequency(frequencyKhz));
  const zones = new Set(entries.map(({ zone }) => zone));
  return tidy({
    ...found,
    entries,
    passedOver: passedOver.map(tidy),
    warnings: [...(found.warnings ?? []).map(plain), ...untunedWarning(untuned)],
    apart: (found.apart ?? []).filter((pair) => pair.every((zone) => zones.has(zone))),
    excludedChannels: [...new Set(found.excludedChannels)].sort((a, b) => a - b),
  });
}

/** For a file that says how many frequencies it holds. */
export function shortfallWarning(statedCount: number, foundCount: number): string[] {
  if (!(foundCount < statedCount)) return [];
  const stated = countOf(statedCount, 'frequency', 'frequencies');
  return [`It says that it holds ${stated}, but lists ${foundCount}. Part of it may be missing.`];
}
