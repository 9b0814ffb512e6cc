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

export const unitNameSchema = z.string().trim().min(1, 'Enter a name').max(48, 'Use 48 characters or fewer');

const gearUnitSchema = z.object({
  /** Its own for life, so that Lav 3 stays Lav 3 when Lav 2 goes. */
  number: z.int().positive(),
  /** Null goes by the item's nickname and the number. */
  name: unitNameSchema.nullable(),
  /** It is placed first, gets the best reach and has a spare of its own. */
  starred: z.boolean(),
});
export type GearUnit = z.infer<typeof gearUnitSchema>;

const presetLabel = z.string().trim().min(1).max(8);
const presetSchema = z.object({
  group: presetLabel,
  channel: presetLabel,
  frequencyKhz: z.int().positive(),
});
/** One of a unit's factory settings, named as its display shows it. */
export type Preset = z.infer<typeof presetSchema>;
export const MAX_PRESETS = 1000;
export const MAX_NICKNAME_LENGTH = 40;

export const gearItemSchema = z.object({
  id: z.string(),
  /** Null for a range of the user's own. */
  catalogBlockId: z.string().nullable(),
  /** The item's own copy, so a catalogue update never changes stored gear. */
  block: blockSchema,
  nickname: z
    .string()
    .trim()
    .min(1, 'Enter a nickname')
    .max(MAX_NICKNAME_LENGTH, `Use ${MAX_NICKNAME_LENGTH} characters or fewer`),
  quantity: z.int('Enter a whole number from 1 to 64').min(1, 'Enter 1 to 64').max(64, 'Enter 1 to 64'),
  kind: z.enum(['mic', 'iem']),
  /** Either kind of gear can feed a camera. See `roleOf`. */
  cameraHop: z.boolean(),
  /** It may list fewer than the quantity: read it with `unitsOf`. */
  units: z.array(gearUnitSchema).max(64),
  /** The table from the unit's manual, for gear that tunes only presets. Empty follows the catalogue. */
  presets: z.array(presetSchema).max(MAX_PRESETS),
  /** The user says that this unit cannot tune the US mobile bands, though its listed range reaches them. */
  usCompliant: z.boolean(),
  /** The user's own spacing; null follows the series. */
  profile: spacingProfileSchema.nullable(),
  createdAt: z.iso.datetime(),
  editedAt: z.iso.datetime(),
});
export type GearItem = z.infer<typeof gearItemSchema>;

/** What a new item has before the user says otherwise. */
export const GEAR_DEFAULTS: Pick<GearItem, 'cameraHop' | 'units' | 'presets' | 'usCompliant' | 'profile'> = {
  cameraHop: false,
  units: [],
  presets: [],
  usCompliant: false,
  profile: null,
};
