import * as z from 'zod';

/** What a scan says about the TV channels. The advisory needs nothing else from it. */
export const scanReadingSchema = z.object({
  /** False when levels are only relative to each other, as from an SDR. */
  calibrated: z.boolean(),
  floorDbm: z.number(),
  channels: z.array(
    z.object({
      channel: z.int(),
      medianDbm: z.number().nullable(),
      state: z.enum(['occupied', 'clear', 'unmeasured']),
    }),
  ),
  /** Narrow signals outside occupied channels, for a plan to keep away from. */
  carriers: z.array(z.object({ frequencyKhz: z.int(), widthKhz: z.int(), levelDbm: z.number() })),
});
export type ScanReading = z.infer<typeof scanReadingSchema>;
export type ChannelReading = ScanReading['channels'][number];
