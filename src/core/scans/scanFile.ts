import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import * as z from 'zod';
import { packedLevelsSchema, type PackedLevels } from './packedLevels';

/** Version 1 kept one trace for all of a site's files. These are the facts that it can't give back. */
export const mergedFromSchema = z.object({
  occupied: z.array(z.int()),
  carriers: z.array(z.object({ frequencyKhz: z.int(), widthKhz: z.int(), levelDbm: z.number() })),
  /** Where each file saw television and where none, since a sound file can't vouch for a deaf one. */
  files: z.array(z.object({ television: z.array(z.int()), clear: z.array(z.int()) })),
});

/** What is kept of one scan file: what it measured, and no verdict. */
export const scanFileSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  format: z.string(),
  /** Which traces or sweeps of the file were used. */
  note: z.string(),
  scannedAt: z.iso.datetime(),
  /** The file gives its levels as dBm. */
  calibrated: z.boolean(),
  /** The user vouches for it, although it saw none of the strong stations. */
  confirmed: z.boolean(),
  levels: packedLevelsSchema,
  mergedFrom: mergedFromSchema.optional(),
});
export type ScanFile = z.infer<typeof scanFileSchema>;

/** The same for a file that was renamed, copied or saved again in another dialect. */
export function scanIdOf(levels: PackedLevels, writtenDay = ''): string {
  const content = [writtenDay, ...levels.flatMap(({ lowKhz, stepKhz, tenths }) => [lowKhz, stepKhz, tenths])];
  return crc32(utf8fromStringLoose(content.join())).toString(16).padStart(8, '0');
}
