import * as z from 'zod';
import { InputError } from '../base/errors';
import { mapDistances, spacingProfileSchema, type SpacingProfile } from './spacingProfile';
import { DEFAULT_PROFILES } from './defaultProfiles';
import { rangeKhzSchema } from '../base/ranges';
import { MAX_FREQUENCY_KHZ, MAX_GROUP_COUNT, MIN_FREQUENCY_KHZ, type Problem } from './problem';

const MAX_BUDGET_MS = 60_000;
const MAX_STEPS = 50_000;
const MAX_STEP_KHZ = 10_000;
const MAX_SLOTS = 200;
const MAX_ERRORS_SHOWN = 5;
const SLOTS_RULE = `Name 1 to ${MAX_SLOTS} slots, or leave them out for always`;
const COUNT_RULE = `Use a whole number from 0 to ${MAX_GROUP_COUNT}, or "max"`;
const FREQUENCY_RULE = `Use whole kHz from ${MIN_FREQUENCY_KHZ} to ${MAX_FREQUENCY_KHZ}, such as 476350`;

const frequencySchema = z
  .int(FREQUENCY_RULE)
  .min(MIN_FREQUENCY_KHZ, FREQUENCY_RULE)
  .max(MAX_FREQUENCY_KHZ, FREQUENCY_RULE);
const rangesSchema = z.array(
  rangeKhzSchema.refine(([, high]) => frequencySchema.safeParse(high).success, FREQUENCY_RULE),
);

const nameSchema = z.string().trim().min(1).max(100);
const presenceShape = {
  zone: nameSchema.optional(),
  slots: z.array(nameSchema).min(1, SLOTS_RULE).max(MAX_SLOTS, SLOTS_RULE).optional(),
};
// Without the profile's own defaults, which would hide the figures that flags give to locked carriers.
const profileShape = {
  ...mapDistances(() => spacingProfileSchema.shape.spacingKhz.optional()),
  filterKhz: spacingProfileSchema.shape.filterKhz,
};

// Strict, since a misspelt rule that was ignored would give a plan that only looks safe.
const groupSchema = z.strictObject({
  name: nameSchema,
  count: z.union([z.int().min(0, COUNT_RULE).max(MAX_GROUP_COUNT, COUNT_RULE), z.literal('max')], COUNT_RULE),
  tuningKhz: rangesSchema.default([[0, MAX_FREQUENCY_KHZ]]),
  stepKhz: z.int().min(1).max(MAX_STEP_KHZ).default(25),
  ...presenceShape,
  ...profileShape,
});
const lockedSchema = z.strictObject({ frequencyKhz: frequencySchema, ...presenceShape, ...profileShape });

const requestSchema = z.strictObject({
  rangesKhz: rangesSchema,
  lockedKhz: z.array(frequencySchema).default([]),
  locked: z.array(lockedSchema).default([]),
  apart: z
    .array(z.tuple([nameSchema, nameSchema], 'Use a pair of zones, such as ["Main", "Tent"]'))
    .default([]),
  seed: z.int().default(1),
  budgetMs: z.number().min(0).max(MAX_BUDGET_MS).default(1000),
  steps: z.int().min(0).max(MAX_STEPS).optional(),
  widen: z.boolean().optional(),
  groups: z.array(groupSchema).min(1, 'Give at least one group'),
});

function checkApart({ apart, groups, locked }: z.infer<typeof requestSchema>): void {
  const zones = new Set([...groups, ...locked].map(({ zone }) => zone));
  for (const pair of apart) {
    const unknown = pair.find((zone) => !zones.has(zone));
    if (unknown) throw new InputError(`"apart" names the zone "${unknown}", but nothing is in that zone.`);
    if (pair[0] === pair[1]) throw new InputError(`The zone "${pair[0]}" can't be apart from itself.`);
  }
}

/** Turns the public JSON request into a problem. `lockedProfile` gives the figures that a locked carrier lacks. */
export function readPlanRequest(
  text: string,
  lockedProfile: SpacingProfile = DEFAULT_PROFILES.analogueMic,
): Problem {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new InputError(`The request is not valid JSON: ${(error as Error).message}`);
  }
  const { data, error } = requestSchema.safeParse(json);
  if (error) {
    const issues = error.issues.slice(0, MAX_ERRORS_SHOWN);
    throw new InputError(`The request is not valid.\n${z.prettifyError({ issues })}`);
  }
  checkApart(data);
  const { rangesKhz, lockedKhz, locked, groups, ...settings } = data;
  return {
    ...settings,
    fixed: [
      ...lockedKhz.map((frequencyKhz) => ({ frequencyKhz, profile: lockedProfile })),
      ...locked.map(({ frequencyKhz, zone, slots, ...margins }) => ({
        frequencyKhz,
        zone,
        slots,
        profile: { ...lockedProfile, ...margins },
      })),
    ],
    groups: groups.map(({ name, count, tuningKhz, stepKhz, zone, slots, ...margins }) => ({
      name,
      count,
      tuningKhz,
      stepKhz,
      zone,
      slots,
      profile: { ...DEFAULT_PROFILES.analogueMic, ...margins },
      tiersKhz: [rangesKhz],
    })),
  };
}
