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
});
export type SpacingProfile = z.infer<typeof spacingProfileSchema>;
