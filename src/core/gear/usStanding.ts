import { intersectRanges } from '../base/ranges';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { otherServiceOf } from '../regions/overlap';
import { REGION_RULES, ruleRangeKhz } from '../regions/regionRules';
import { coverage } from './coverage';
import type { GearItem } from './gearItem';

/**
 * Whether a unit may be switched on in the US at all.
 * - `barred`: nothing that it tunes is open, so no version of it can comply.
 * - `mayBeBarred`: it can tune the mobile bands, which may bar it on every frequency (FCC 17-95).
 * - `outerLimit`: its listed envelope reaches them, which says nothing of what one unit tunes.
 */
export type UsStanding = 'ordinary' | 'outerLimit' | 'mayBeBarred' | 'barred';

export const US_STANDING_TEXT: Record<Exclude<UsStanding, 'ordinary'>, { mark: string; line: string }> = {
  outerLimit: {
    mark: 'Check version',
    line: 'A transmitter that can tune the US mobile bands may be barred, so check yours.',
  },
  mayBeBarred: {
    mark: 'May be barred',
    line: 'It can tune the US mobile bands, which may bar it on every frequency.',
  },
  barred: { mark: 'Barred', line: 'Nothing that it tunes is open to wireless mics in the US.' },
};

type Unit = Pick<GearItem, 'block' | 'usCompliant'>;

const OPEN_KHZ = REGION_RULES.US.ranges.filter(({ status }) => status !== 'restricted').map(ruleRangeKhz);

export function usStandingOf({ block, usCompliant }: Unit): UsStanding {
  const isAnyOpen = intersectRanges(block.rangesKhz, OPEN_KHZ).length > 0;
  if (!isAnyOpen && !otherServiceOf(block.rangesKhz, 'US')) return 'barred';
  if (usCompliant || coverage(block, US_BAND_PLAN.mobileKhz) === 'none') return 'ordinary';
  return block.extent === 'envelope' ? 'outerLimit' : 'mayBeBarred';
}

/** Such gear gets no suggestions and no frequencies anywhere. */
export function isBarredInUs(item: Unit): boolean {
  const standing = usStandingOf(item);
  return standing === 'barred' || standing === 'mayBeBarred';
}
