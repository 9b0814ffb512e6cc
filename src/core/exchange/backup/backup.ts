import type { GearItem } from '../../gear/gearItem';
import { settingsSchema, type Settings } from '../../outlook/settings';
import type { Show } from '../../plan/show';
import { joinBytes, venueLines, type FileVenue } from './venueLines';
import type { Lineage } from './versions';

export const FORMAT = 'micplan';
export const VERSION = 2;

/** Everything on a device, or what is sent to a colleague, which has no gear or settings. */
export interface Backup {
  settings: Partial<Settings>;
  gear: GearItem[];
  venues: FileVenue[];
  shows: Show[];
  /** A record that has none never replaces another unasked. */
  lineage?: Lineage[];
}

/** The settings that are both known and given, each validated. */
export function knownSettings(given: Record<string, unknown>): Partial<Settings> {
  return Object.fromEntries(Object.entries(settingsSchema.parse(given)).filter(([key]) => key in given));
}

export function writeBackup({ venues, ...rest }: Backup, createdAt: string): Uint8Array {
  const head = JSON.stringify({ format: FORMAT, version: VERSION, createdAt, ...rest });
  const lines = venues.flatMap((venue, index) => [index === 0 ? '' : ',\n', ...venueLines(venue), '\n']);
  return joinBytes([`${head.slice(0, -1)},"venues":[\n`, ...lines, ']}\n']);
}
