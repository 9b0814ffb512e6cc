import { REGION_RULES } from './regionRules';
import { US_BAND_PLAN } from './bandPlans';
import { channelRangeKhz } from './channels';
import { intersectRanges, toKhz, type RangeKhz } from '../base/ranges';

export interface UsablePiece {
  rangeKhz: RangeKhz;
  needsLicence: boolean;
  power: string;
}

/** The parts of a channel that the national rules open to microphones. Local users may still close it. */
export function usablePieces(channel: number, licensed = false): UsablePiece[] {
  const whole = channelRangeKhz(channel);
  return REGION_RULES.US.ranges
    .filter(
      (rule) =>
        rule.status !== 'restricted' && toKhz(rule.lowMHz) < whole[1] && toKhz(rule.highMHz) > whole[0],
    )
    .map((rule) => ({
      rangeKhz: intersectRanges([whole], [[toKhz(rule.lowMHz), toKhz(rule.highMHz)]])[0],
      needsLicence: rule.status === 'licensed',
      power: (licensed && rule.licensedPower) || (rule.power ?? ''),
    }));
}

/** The limit in the UHF TV band, as a sentence. */
export function powerLimitText(licensed: boolean): string {
  const [{ power }] = usablePieces(US_BAND_PLAN.tvChannels[0], licensed);
  return `Power limit: ${power}, ${licensed ? 'with your Part 74 licence' : 'unlicensed'}.`;
}
