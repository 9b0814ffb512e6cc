import { countOf, listOf } from '@/core/base/format';
import type { ImportPlan } from '@/core/exchange/backup/importPlan';
import type { Entry } from '@/core/exchange/backup/settle';
import type { Standing } from '@/core/exchange/backup/standing';
import type { Settings } from '@/core/outlook/settings';

const NAMES_SHOWN = 3;

export const KIND_NAMES: Record<Entry['kind'], string> = { venue: 'Venue', show: 'Plan', gear: 'Gear item' };

/** For each standing that leaves the user a choice. */
export const DIFFERENCES: Partial<Record<Standing, string>> = {
  newer: 'The file’s is newer, and yours has no edits of its own.',
  mends: 'Yours is damaged.',
  older: 'The file’s is older.',
  elsewhere: 'The file’s goes with its own version of the venue.',
  diverged: 'Each may have something that the other lacks.',
  copied: 'The file’s is older than a dated copy that you already keep.',
};

const SETTING_NAMES: Record<keyof Settings, string> = {
  licensed: 'the Part 74 licence',
  model: 'the estimate',
  units: 'units',
  paper: 'paper size',
  myGearOnly: 'My gear only',
  lastCountry: 'country',
  searchOnDevice: 'offline search',
  recentSearches: 'recent searches',
};

/** `2 venues, 1 plan and 3 gear items`. */
export function tally(entries: readonly Entry[]): string {
  return listOf(
    Object.entries(KIND_NAMES).flatMap(([kind, name]) => {
      const { length } = entries.filter((entry) => entry.kind === kind);
      return length > 0 ? countOf(length, name.toLowerCase()) : [];
    }),
  );
}

export function someNames(entries: readonly Entry[]): string {
  const names = [...new Set(entries.map(({ name }) => name))];
  return [...names.slice(0, NAMES_SHOWN), ...(names.length > NAMES_SHOWN ? ['…'] : [])].join(' · ');
}

export function describeSettings({ licensed, ...rest }: Partial<Settings>): string {
  const names = Object.entries(SETTING_NAMES).flatMap(([key, name]) => (key in rest ? name : []));
  return [
    licensed !== undefined && `Turns ${licensed ? 'on' : 'off'} ${SETTING_NAMES.licensed}.`,
    names.length > 0 && `Changes ${listOf(names)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeImport({ entries }: ImportPlan): string {
  return `Imported ${tally(entries.filter(({ choice }) => choice !== 'mine')) || 'the settings'}`;
}
