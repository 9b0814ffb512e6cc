// The stored form of a frequency plan. It holds all that it shows, so nothing outside it can change it.
import * as z from 'zod';
import { RATINGS } from '../advisory/advisory';
import { gearItemSchema } from '../gear/gearItem';

/** From best to worst. `lowPower` is a piece above 614 MHz, and `inside` is probably barred by the contour rule. */
export const PLAN_GRADES = ['clear', 'usable', 'lowPower', 'noisy', 'inside'] as const;
export type PlanGrade = (typeof PLAN_GRADES)[number];

export const unitNameSchema = z.string().trim().min(1, 'Enter a name').max(48, 'Use 48 characters or fewer');

const frequencyKhz = z.int().positive();

const channelVerdictSchema = z.object({
  channel: z.int(),
  grade: z.enum(PLAN_GRADES),
  rating: z.enum(RATINGS),
  verdict: z.string(),
});
export type ChannelVerdict = z.infer<typeof channelVerdictSchema>;

const tuningSchema = channelVerdictSchema.extend({ frequencyKhz, power: z.string() });
/** A frequency, with its channel's verdict and power limit as they were when it was planned. */
export type Tuning = z.infer<typeof tuningSchema>;

const siteSchema = z.object({
  name: z.string(),
  /** The channels that may be used, best first. */
  channels: z.array(channelVerdictSchema),
  /** Narrow signals that a scan found. */
  carriers: z.array(z.object({ frequencyKhz, widthKhz: z.int() })),
});
/** What a plan needs to know of one location. */
export type Site = z.infer<typeof siteSchema>;

const otherSiteSchema = siteSchema.extend({ advisoryId: z.string() });
/** Another location. The copy keeps the plan whole if that advisory is deleted. */
export type OtherSite = z.infer<typeof otherSiteSchema>;

const unitSchema = z.object({
  id: z.string(),
  gearId: z.string(),
  name: unitNameSchema,
  tuning: tuningSchema.nullable(),
  locked: z.boolean(),
  /** Why it has no frequency, and what would help. */
  shortfall: z.string().nullable(),
  /** For gear that gets channels and no frequency, those that `shortfall` names. */
  suggested: z.array(channelVerdictSchema),
});
export type PlanUnit = z.infer<typeof unitSchema>;

const spareSchema = z.object({ gearId: z.string(), tuning: tuningSchema });
export type Spare = z.infer<typeof spareSchema>;

const otherFrequencySchema = z.object({
  name: z.string().optional(),
  frequencyKhz,
  /** Too far off to mix with ours, so only the spacing is kept. */
  distant: z.boolean(),
});
export type OtherFrequency = z.infer<typeof otherFrequencySchema>;

export const planSchema = z
  .object({
    createdAt: z.iso.datetime(),
    seed: z.int(),
    licensed: z.boolean(),
    /** The user chose to put what doesn't fit elsewhere inside the stations' service areas. */
    insideContours: z.boolean(),
    /** Every unit keeps at least this multiple of its profile's margins from the other units. */
    marginScale: z.number().min(1),
    gear: z.array(gearItemSchema),
    units: z.array(unitSchema),
    spares: z.array(spareSchema),
    /** Other people's transmitters, which the plan works around. */
    others: z.array(otherFrequencySchema),
    badKhz: z.array(frequencyKhz),
    otherSites: z.array(otherSiteSchema),
  })
  .refine(
    ({ gear, units, spares }) =>
      [...units, ...spares].every(({ gearId }) => gear.some(({ id }) => id === gearId)),
    'A unit belongs to no gear in the plan',
  );
export type Plan = z.infer<typeof planSchema>;
