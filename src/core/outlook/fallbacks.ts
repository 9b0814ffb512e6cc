import { subtractRanges, type RangeKhz } from '../base/ranges';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { overlapByBand } from '../regions/overlap';
import type { GearOutlook } from './gearOutlook';
import { usableParts } from './lead';
import type { Outlook } from './outlook';

/** Allowed spectrum outside the UHF TV band. */
interface Fallback {
  rangesKhz: RangeKhz[];
  power: string;
  needsLicence: boolean;
  needsCoordination: boolean;
}

export function fallbacksOf(
  { item, barred }: GearOutlook,
  { vhfRows, rows, viewpoint: { licensed } }: Outlook,
): Fallback[] {
  if (barred) return [];
  const closedKhz = [...vhfRows, ...rows].flatMap(({ busy, permission, usableKhz }) =>
    busy || permission !== 'allowed' ? usableKhz : [],
  );
  const outsideKhz = subtractRanges(item.block.rangesKhz, [US_BAND_PLAN.tvKhz, ...closedKhz]);
  return overlapByBand(outsideKhz, 'US').flatMap(({ rule, ...band }) => {
    const rangesKhz = usableParts(item, band.rangesKhz);
    if (!rule?.power || rangesKhz.length === 0 || (rule.status === 'licensed' && !licensed)) return [];
    return {
      rangesKhz,
      power: rule.power,
      needsLicence: rule.status === 'licensed',
      needsCoordination: rule.needsCoordination,
    };
  });
}
