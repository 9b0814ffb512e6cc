import * as z from 'zod';

export const transmitterSchema = z.object({
  id: z.string(),
  callsign: z.string(),
  service: z.enum(['TV', 'LPTV', 'Other']),
  channel: z.int().min(2).max(51),
  freqLowMHz: z.number(),
  freqHighMHz: z.number(),
  erpKw: z.number().nonnegative(),
  /** As filed; null for most low-power stations. */
  haatM: z.number().nullable(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  status: z.enum(['licensed', 'cp']),
  country: z.enum(['US', 'CA', 'MX']),
  /** Other call signs carried by this one transmitter. */
  sharedWith: z.array(z.string()),
  /** The station is recalled and not taken from a record. */
  unconfirmed: z.boolean(),
  /** Antenna height above sea level, and where that figure comes from. */
  antennaM: z.number(),
  antennaBasis: z.enum(['filed', 'haat', 'estimated']),
  /** Radius of the 41 dBu contour. Null for permits and for VHF. */
  contourKm: z.number().nullable(),
});
export type Transmitter = z.infer<typeof transmitterSchema>;
