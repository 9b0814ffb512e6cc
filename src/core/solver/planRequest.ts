import * as z from 'zod';
import { InputError } from '../base/errors';
import { spacingProfileSchema, type SpacingProfile } from './spacingProfile';
import { DEFAULT_PROFILES } from './defaultProfiles';
import { rangeKhzSchema } from '../base/ranges';
import { MAX_FREQUENCY_KHZ, MAX_GROUP_COUNT, MIN_FREQUENCY_KHZ, type Problem } from './problem';

const MAX_BUDGET_MS = 60_000;
const MAX_STEPS = 50_000;
const MAX_STEP_KHZ = 10_000;
const MAX_ERRORS_SHOWN = 5;
const COUNT_RULE = `Use a whole number from 0 to ${MAX_GROUP_COUNT}, or "max"`;
const FREQUENCY_RULE = `Use whole kHz from ${MIN_FREQUENCY_KHZ} to ${MAX_FREQUENCY_KHZ}, such as 476350`;

const frequencySchema = z
  .int(FREQUENCY_RULE)
  .min(MIN_FREQUENCY_KHZ, FREQUENCY_RULE)
  .max(MAX_FREQUENCY_KHZ, FREQUENCY_RULE);
const rangesSchema = z.array(
  rangeKhzSchema.refine(([, high]) => frequencySchema.safeParse(high).success, FREQUENCY_RULE),
);

// Strict, since a misspelt rule that was ignored would give a plan that only looks safe.
const groupSchema = z.strictObject({
  name: z.string().trim().min(1).max(100),
  count: z.union([z.int().min(0, COUNT_RULE).max(MAX_GROUP_COUNT, COUNT_RULE), z.literal('max')], COUNT_RULE),
  tuningKhz: rangesSchema.default([[0, MAX_FREQUENCY_KHZ]]),
  stepKhz: z.int().min(1).max(MAX_STEP_KHZ).default(25),
  ...spacingProfileSchema.partial().shape,
});

const requestSchema = z.strictObject({
  rangesKhz: rangesSchema,
  lockedKhz: z.array(frequencySchema).default([]),
  seed: z.int().default(1),
  budgetMs: z.number().min(0).max(MAX_BUDGET_MS).default(1000),
  steps: z.int().min(0).max(MAX_STEPS).optional(),
  widen: z.boolean().optional(),
  groups: z.array(groupSchema).min(1, 'Give at least one group'),
});

/** Turns the public JSON request into a problem. Locked carriers get `lockedProfile`. */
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
  const { rangesKhz, lockedKhz, groups, ...settings } = data;
  return {
    ...settings,
    fixed: lockedKhz.map((frequencyKhz) => ({ frequencyKhz, profile: lockedProfile })),
    groups: groups.map(({ name, count, tuningKhz, stepKhz, ...margins }) => ({
      name,
      count,
      tuningKhz,
      stepKhz,
      profile: { ...DEFAULT_PROFILES.analogueMic, ...margins },
      tiersKhz: [rangesKhz],
    })),
  };
}
