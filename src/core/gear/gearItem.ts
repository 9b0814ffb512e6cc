import * as z from 'zod';
import { rangeKhzSchema } from '../base/ranges';
import { spacingProfileSchema } from '../solver/spacingProfile';

/** What a unit can tune: a catalogue band, or a range that the user entered. */
export const blockSchema = z.object({
  maker: z.string(),
  series: z.string(),
  blockName: z.string(),
  rangesKhz: z.array(rangeKhzSchema).min(1),
  /** An `envelope` is an outer limit, of which a given unit tunes only part. */
  extent: z.enum(['tuning', 'envelope']),
  /** Null for gear that tunes only presets or whole channels. */
  stepKhz: z.int().positive().nullable(),
  modulation: z.enum(['analogue', 'digital', 'hybrid']),
  /** The range is recalled, and neither a source nor the user has confirmed it. */
  unconfirmed: z.boolean(),
});
export type Block = z.infer<typeof blockSchema>;

export const gearItemSchema = z.object({
  id: z.string(),
  /** Null for a range of the user's own. */
  catalogBlockId: z.string().nullable(),
  /** The item's own copy, so a catalogue update never changes stored gear. */
  block: blockSchema,
  nickname: z.string().trim().min(1, 'Enter a nickname').max(40, 'Use 40 characters or fewer'),
  quantity: z.int('Enter a whole number from 1 to 64').min(1, 'Enter 1 to 64').max(64, 'Enter 1 to 64'),
  kind: z.enum(['mic', 'iem']),
  /** The user says that this unit cannot tune the US mobile bands, though its listed range reaches them. */
  usCompliant: z.boolean(),
  /** The user's own spacing; null follows the series. */
  profile: spacingProfileSchema.nullable(),
  createdAt: z.iso.datetime(),
});
export type GearItem = z.infer<typeof gearItemSchema>;
