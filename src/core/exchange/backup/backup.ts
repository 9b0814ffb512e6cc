import * as z from 'zod';
import { InputError } from '../../base/errors';
import { gearItemSchema, type GearItem } from '../../gear/gearItem';
import { venueSchema, type Venue } from '../../advisory/venue';
import { showSchema, type Show } from '../../plan/show';
import { settingsSchema, type Settings } from '../../outlook/settings';
import type { Steps } from '../../base/steps';

const FORMAT = 'micplan';
const VERSION = 2;
/** Two hundred of the densest places, each with a scan and a plan, come to under half of this. */
const MAX_BACKUP_MB = 150;

/** Everything on a device, or one advisory for a colleague, which has no gear or settings. */
export interface Backup {
  settings: Partial<Settings>;
  gear: GearItem[];
  venues: Venue[];
  shows: Show[];
}

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int() });
const contentsSchema = z.object({
  settings: z.record(z.string(), z.unknown()),
  gear: z.array(gearItemSchema),
  shows: z.array(showSchema),
  venues: z.array(z.unknown()),
});

/** The settings that are both known and given, each validated. */
export function knownSettings(given: Record<string, unknown>): Partial<Settings> {
  return Object.fromEntries(Object.entries(settingsSchema.parse(given)).filter(([key]) => key in given));
}

export function writeBackup(backup: Backup, createdAt: string): string {
  return JSON.stringify({ format: FORMAT, version: VERSION, createdAt, ...backup });
}

export function checkBackupSize(byteLength: number): void {
  if (byteLength > MAX_BACKUP_MB * 1024 * 1024) {
    throw new InputError(`This file is over ${MAX_BACKUP_MB} MB, the limit for a backup.`);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InputError('This file is not a Mic Planner backup, or it was cut short.');
  }
}

function checked<T>(schema: z.ZodType<T>, value: unknown, part: string): T {
  const { data, error } = schema.safeParse(value);
  if (error)
    throw new InputError(`This backup is damaged: ${part} has a bad “${error.issues[0].path.join('.')}”.`);
  return data;
}

/** Validates the whole file. It touches nothing, so a bad file loses nothing. */
export function* readBackup(text: string): Steps<Backup> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new InputError('This file is not a Mic Planner backup.');
  if (header.version > VERSION)
    throw new InputError('This backup is from a newer version. Update the app to open it.');
  const contents = checked(contentsSchema, json, 'the file');
  const venues: Venue[] = [];
  for (const venue of contents.venues) {
    yield venues.push(checked(venueSchema, venue, `venue ${venues.length + 1}`)) / contents.venues.length;
  }
  return { ...contents, settings: knownSettings(contents.settings), venues };
}
