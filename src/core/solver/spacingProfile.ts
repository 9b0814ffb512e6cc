import * as z from 'zod';

const marginKhz = z.int().min(0).max(10_000);

/** How far a carrier keeps from other carriers and from each kind of product. A margin of 0 is not checked. */
export const spacingProfileSchema = z.object({
  spacingKhz: marginKhz,
  /** 2A−B */
  im3TwoKhz: marginKhz,
  /** A+B−C */
  im3ThreeKhz: marginKhz,
  /** 3A−2B */
  im5TwoKhz: marginKhz,
  /** 4A−3B */
  im7TwoKhz: marginKhz.default(0),
  /** 5A−4B */
  im9TwoKhz: marginKhz.default(0),
  /** A product counts against the carrier only if every source is within this of it. Left out, all count. */
  filterKhz: z.int().min(1).max(10_000_000).optional(),
});
export type SpacingProfile = z.infer<typeof spacingProfileSchema>;

/** Laid over a profile, it leaves only the spacing. */
export const NO_PRODUCTS = { im3TwoKhz: 0, im3ThreeKhz: 0, im5TwoKhz: 0, im7TwoKhz: 0, im9TwoKhz: 0 };

export type Distance = 'spacingKhz' | keyof typeof NO_PRODUCTS;
export const DISTANCES = ['spacingKhz', ...Object.keys(NO_PRODUCTS)] as Distance[];

/** A value for each of a profile's distances. */
export function mapDistances<Value>(valueOf: (distance: Distance) => Value): Record<Distance, Value> {
  return Object.fromEntries(DISTANCES.map((name) => [name, valueOf(name)])) as Record<Distance, Value>;
}

export function scaled(profile: SpacingProfile, scale: number): SpacingProfile {
  return { ...profile, ...mapDistances((name) => Math.ceil(profile[name] * scale)) };
}
