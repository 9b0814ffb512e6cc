import * as z from 'zod';
import { BIN_COUNT } from './bins';
import { scanReadingSchema } from './reading';

const PACKED_LENGTH = Math.ceil((BIN_COUNT * 2) / 3) * 4;
const PADDING = (3 - ((BIN_COUNT * 2) % 3)) % 3;

const sourceSchema = z.object({
  name: z.string(),
  format: z.string(),
  /** Which traces or sweeps of the file were used. */
  note: z.string(),
  /** What this file alone found to be surely television, and clear: a sound file cannot vouch for a deaf one. */
  television: z.array(z.int()),
  clear: z.array(z.int()),
});

/** The scans of one site, merged, as plain JSON for the database and backups. */
export const storedScanSchema = z.object({
  sources: z.array(sourceSchema).min(1),
  reading: scanReadingSchema,
  /** Packed levels: read them with `unpackTrace`. */
  trace: z
    .string()
    .length(PACKED_LENGTH)
    .regex(new RegExp(`^[A-Za-z0-9+/]*={${PADDING}}$`)),
});
export type StoredScan = z.infer<typeof storedScanSchema>;
