import * as z from 'zod';
import { InputError } from '../../base/errors';
import type { Steps } from '../../base/steps';
import { gearItemSchema } from '../../gear/gearItem';
import { showSchema } from '../../plan/show';
import { FORMAT, knownSettings, VERSION, type Backup } from './backup';
import { checked, checkedEach, damaged } from './checks';
import { liftAdvisories, type FileVenue } from './venueLines';
import { lineageSchema } from './versions';

/** Two hundred of the densest places, each with a scan and a plan, come to under half of this. */
const MAX_BACKUP_MB = 150;

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });
const contentsSchema = z.object({
  settings: z.record(z.string(), z.unknown()),
  gear: z.array(z.unknown()),
  shows: z.array(z.unknown()),
  venues: z.array(z.unknown()),
  lineage: z.array(lineageSchema).optional(),
});

export function checkBackupSize(byteLength: number): void {
  if (byteLength > MAX_BACKUP_MB * 1024 * 1024) {
    throw new InputError(`This file is over ${MAX_BACKUP_MB} MB, the limit for a backup.`);
  }
}

/** True also of one that is damaged further on, so that it gets a backup's message. */
export function isBackup(text: string): boolean {
  return /^\s*\{/.test(text) && new RegExp(`"format"\\s*:\\s*"${FORMAT}"`).test(text);
}

/** Counts keys in the text, as parsing such a file takes seconds. A quote in a user's words is escaped, so never matches. */
function checkVenueCount(text: string, maxVenues: number): void {
  const count = text.match(/"advisory"\s*:/g)?.length ?? 0;
  if (count <= maxVenues) return;
  throw new InputError(
    `This file holds ${count} venues, and a device keeps at most ${maxVenues}. Use a file with only those that you need.`,
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InputError('This file is not a Mic Planner backup, or it was cut short.');
  }
}

function* readContents(json: unknown, schemaFor: (venue: unknown) => z.ZodType<FileVenue>): Steps<Backup> {
  const { settings, gear, shows, venues, lineage } = checked(contentsSchema, json, 'the file');
  const quickShowSchema = z.compile(showSchema);
  return {
    settings: knownSettings(settings),
    gear: gear.map((item, index) => checked(gearItemSchema, item, `gear item ${index + 1}`)),
    shows: shows.map((show, index) => checked(quickShowSchema, show, `plan ${index + 1}`)),
    venues: yield* checkedEach(schemaFor, venues, 'venue'),
    lineage,
  };
}

function* withDistinctIds(reading: Steps<Backup>): Steps<Backup> {
  const backup = yield* reading;
  const ids = new Set<string>();
  for (const { id } of [...backup.gear, ...backup.venues, ...backup.shows]) {
    if (ids.has(id)) throw damaged(`two records have the id ${id}`);
    ids.add(id);
  }
  return backup;
}

/** Gives the steps that validate a whole file, of either version. Nothing is touched, so a bad file loses nothing. */
export async function openBackup(file: Uint8Array, maxVenues: number): Promise<Steps<Backup>> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  const { rest, schemaFor } = liftAdvisories(file);
  const text = legacyHookDecode(rest);
  checkVenueCount(text, maxVenues);
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new InputError('This file is not a Mic Planner backup.');
  if (header.version > VERSION)
    throw new InputError('This backup is from a newer version. Update the app to open it.');
  const read = header.version === 1 ? (await import('./version1/upgrade')).upgradeBackup : readContents;
  return withDistinctIds(read(json, schemaFor));
}
