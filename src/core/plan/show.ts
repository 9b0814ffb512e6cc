// The stored form of a show. It holds facts only, and points at its venues and gear, so it can never go stale.
import * as z from 'zod';
import { recordNameSchema } from '../advisory/venue';
import { gearItemSchema } from '../gear/gearItem';
import { countrySchema } from '../regions/countries';
import { spacingProfileSchema } from '../solver/spacingProfile';

export const MAX_STOPS = 100;
export const MAIN_ZONE = 'Main';

const khz = z.int().positive();
const byUnitId = z.record(z.string(), khz);
export type Frequencies = z.infer<typeof byUnitId>;

/** The name of a zone or an act. */
export const partNameSchema = z.string().trim().min(1, 'Enter a name').max(60, 'Use 60 characters or fewer');

const postSchema = z.object({
  zone: partNameSchema,
  /** Null is on air all day. */
  actId: z.string().nullable(),
});
/** Where and when a transmitter is on air. */
export type Post = z.infer<typeof postSchema>;

const unitSchema = postSchema.extend({
  gearId: z.string(),
  /** Which of the item's units it is. The item has its name. */
  number: z.int().positive(),
  /** What it is tuned to before the first stop, if known. */
  arrivesKhz: khz.nullable(),
});
export type ShowUnit = z.infer<typeof unitSchema>;

export function unitIdOf({ gearId, number }: Pick<ShowUnit, 'gearId' | 'number'>): string {
  return `${gearId}:${number}`;
}

const spareSchema = postSchema.extend({
  gearId: z.string(),
  /** Never given to another frequency at this stop, as it may be on a printed sheet. */
  number: z.int().positive(),
  /** The starred unit whose own it is. */
  unitId: z.string().nullable(),
  frequencyKhz: khz,
});
export type Spare = z.infer<typeof spareSchema>;

const otherSchema = postSchema.extend({
  name: z.string().nullable(),
  frequencyKhz: khz,
  /** Null is taken for an analogue mic. */
  profile: spacingProfileSchema.nullable(),
  /** It is not on air, so it needs only its spacing. */
  backup: z.boolean(),
});
/** A transmitter of another crew's, which the plan works around. */
export type Other = z.infer<typeof otherSchema>;

const choicesSchema = z.object({
  /** What fits nowhere else may go inside the TV stations' service areas. */
  insideContours: z.boolean(),
  tightGearIds: z.array(z.string()),
  /** For each unit that is swapped to another band, the gear item that stands in. */
  standIns: z.record(z.string(), z.string()),
});
/** What the user has given up to fit more units. */
export type Choices = z.infer<typeof choicesSchema>;
export const NO_CHOICES: Choices = { insideContours: false, tightGearIds: [], standIns: {} };

const trialSchema = z.object({
  choices: choicesSchema,
  frequenciesKhz: byUnitId,
  spares: z.array(spareSchema),
});

const stopSchema = trialSchema.extend({
  id: z.string(),
  /** Null where there is no advisory: abroad, or at a place that was not found. */
  venueId: z.string().nullable(),
  /** Names the stop while it has no venue. */
  label: z.string(),
  /** Null where the place was not found. */
  country: countrySchema.or(z.literal('elsewhere')).nullable(),
  date: z.iso.date().nullable(),
  /** Its frequencies are a file's, and nobody has planned them for this venue. */
  asArrived: z.boolean().optional(),
  lockedIds: z.array(z.string()),
  /** What the user has ticked off as set on the unit. */
  dialledKhz: byUnitId,
  /** The last spare's number, for each gear item. */
  spareCounts: z.record(z.string(), z.int()),
  badKhz: z.array(khz),
  others: z.array(otherSchema),
  /** The plan under earlier choices, so that taking a choice back gives the earlier frequencies. */
  trials: z.array(trialSchema),
});
/** One venue of a show, with its plan. */
export type Stop = z.infer<typeof stopSchema>;

const actSchema = z.object({
  id: z.string(),
  name: partNameSchema,
  zone: partNameSchema,
  /** Minutes from the midnight before the first day. Null is on air all day. */
  set: z.object({ fromMinute: z.int().nonnegative(), toMinute: z.int().positive() }).nullable(),
});
export type Act = z.infer<typeof actSchema>;

export const showSchema = z.object({
  id: z.string(),
  /** Null goes by its first stop. */
  name: recordNameSchema.nullable(),
  createdAt: z.iso.datetime(),
  revision: z.int().positive(),
  revisedAt: z.iso.datetime(),
  seed: z.int(),
  /** Items that are not in the user's Gear: a guest's, a rental, or one deleted since. Gear wins where both have an id. */
  ownGear: z.array(gearItemSchema),
  units: z.array(unitSchema),
  stops: z.array(stopSchema).min(1),
  /** Every stop gets the same frequencies, whatever that costs. */
  oneSet: z.boolean().optional(),
  zones: z.array(partNameSchema).min(1),
  /** Pairs of zones so far apart that they may share frequencies. */
  apart: z.array(z.tuple([partNameSchema, partNameSchema])),
  acts: z.array(actSchema),
  /** An act's units are on air for this long before its set. */
  changeoverMinutes: z.int().nonnegative(),
});
export type Show = z.infer<typeof showSchema>;
