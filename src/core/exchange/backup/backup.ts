import type { Advisory } from '../../advisory/advisory';
import type { Venue } from '../../advisory/venue';
import type { GearItem } from '../../gear/gearItem';
import { settingsSchema, type Settings } from '../../outlook/settings';
import type { Show } from '../../plan/show';
import type { Lineage } from './versions';

export const FORMAT = 'micplan';
export const VERSION = 2;

/** Everything on a device, or what is sent to a colleague, which has no gear or settings. */
export interface Backup {
  settings: Partial<Settings>;
  gear: GearItem[];
  venues: Venue[];
  shows: Show[];
  /** A record that has none never replaces another unasked. */
  lineage?: Lineage[];
}

/** Advisories are nearly all of a file, so they may come as the JSON that was stored. */
export interface OutgoingBackup extends Omit<Backup, 'venues'> {
  venues: (Omit<Venue, 'advisory'> & { advisory: Advisory | string })[];
}

/** The settings that are both known and given, each validated. */
export function knownSettings(given: Record<string, unknown>): Partial<Settings> {
  return Object.fromEntries(Object.entries(settingsSchema.parse(given)).filter(([key]) => key in given));
}

const withField = (object: object, key: string, json: string): string =>
  `${JSON.stringify(object).slice(0, -1)},"${key}":${json}}`;

export function writeBackup({ venues, ...rest }: OutgoingBackup, createdAt: string): string {
  const lines = venues.map(({ id, name, surroundings, editedAt, survey, advisory }) =>
    withField(
      { id, name, surroundings, editedAt, survey },
      'advisory',
      typeof advisory === 'string' ? advisory : JSON.stringify(advisory),
    ),
  );
  const head = { format: FORMAT, version: VERSION, createdAt, ...rest };
  return `${withField(head, 'venues', `[\n${lines.join(',\n')}\n]`)}\n`;
}
