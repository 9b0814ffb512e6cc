import type { SpacingProfile } from './spacingProfile';

/** Our own figures, for whatever a maker has not published. Hybrid gear counts as analogue. */
export const DEFAULT_PROFILES: Record<'analogueMic' | 'analogueIem' | 'digital', SpacingProfile> = {
  analogueMic: { spacingKhz: 400, im3TwoKhz: 100, im3ThreeKhz: 50, im5TwoKhz: 0 },
  analogueIem: { spacingKhz: 500, im3TwoKhz: 150, im3ThreeKhz: 50, im5TwoKhz: 0 },
  digital: { spacingKhz: 400, im3TwoKhz: 75, im3ThreeKhz: 0, im5TwoKhz: 0 },
};
