import { NO_PRODUCTS, type SpacingProfile } from './spacingProfile';

/** Our own figures, for whatever a maker has not published. Hybrid gear counts as analogue. */
export const DEFAULT_PROFILES: Record<'analogueMic' | 'analogueIem' | 'digital', SpacingProfile> = {
  analogueMic: { spacingKhz: 400, ...NO_PRODUCTS, im3TwoKhz: 100, im3ThreeKhz: 50 },
  analogueIem: { spacingKhz: 500, ...NO_PRODUCTS, im3TwoKhz: 150, im3ThreeKhz: 50 },
  digital: { spacingKhz: 400, ...NO_PRODUCTS, im3TwoKhz: 75 },
};
