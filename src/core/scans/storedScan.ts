import * as z from 'zod';
import { BIN_COUNT } from './bins';
import { scanReadingSchema } from './reading';

const PACKED_LENGTH = Math.ceil((BIN_COUNT * 2) / 3) * 4;
const PADDING = (3 - ((BIN_COUNT * 2) % 3)) % 3;

/** The scans of one site, merged, as plain JSON for the database and backups. */
export const storedScanSchema = z.object({
  /** `note` says which traces or sweeps of the file were used. */
  sources: z.array(z.object({ name: z.string(), format: z.string(), note: z.string() })).min(1),
  reading: scanReadingSchema,
  /** Packed levels: read them with `unpackTrace`. */
  trace: z
    .string()
    .length(PACKED_LENGTH)
    .regex(new RegExp(`^[A-Za-z0-9+/]*={${PADDING}}$`)),
});
export type StoredScan = z.infer<typeof storedScanSchema>;
