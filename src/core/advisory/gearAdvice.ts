import { blockLabel, coverage } from '../gear/coverage';
import type { GearItem } from '../gear/gearItem';
import { needsWholeChannel, profileOf } from '../gear/profiles';
import { isBarredInUs } from '../gear/usStanding';
import { describeLegalStatus, overlapByBand } from '../regions/overlap';
import { channelRangeKhz, isVhf } from '../regions/channels';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { intersectRanges, subtractRanges, type RangeKhz } from '../base/ranges';
import type { Outlook } from './outlook';
import type { RankedChannel } from './ranking';
import type { ChannelRow } from './rows';

/** Carriers keep this far from the edge of an occupied or restricted channel. */
export const EDGE_GUARD_KHZ = 250;
/** How many channels a screen or sheet suggests. */
export const BEST_COUNT = 3;

export const BARRED_TEXT =
  'It can tune the US mobile bands, which may bar it on every frequency. If yours is a compliant version, say so in Gear.';

/** Legal spectrum outside the UHF TV band. */
export interface Fallback {
  rangesKhz: RangeKhz[];
  power: string;
  needsLicence: boolean;
  needsCoordination: boolean;
}

export interface GearAdvice {
  item: GearItem;
  /** It gets no suggestions until the user says that it is a compliant version. */
  barred: boolean;
  /** The VHF and UHF rows that it tunes. */
  rows: ChannelRow[];
  /** Every UHF channel worth suggesting for it, best first. */
  ranked: RankedChannel[];
  rankedVhf: RankedChannel[];
  fallbacks: Fallback[];
  /** Set when it tunes nothing in the UHF TV band. */
  legalStatus: string | null;
}

type Unit = Pick<GearItem, 'block' | 'kind' | 'profile'>;

/** A sliver is a part of a channel too narrow for two of the unit's carriers. */
export function rankedFor(unit: Unit, ranked: RankedChannel[]): RankedChannel[] {
  const neededKhz = 2 * EDGE_GUARD_KHZ + profileOf(unit).profile.spacingKhz;
  return ranked.filter(({ channel }) => {
    const whole = [channelRangeKhz(channel)];
    if (coverage(unit.block, whole) === 'full') return true;
    if (needsWholeChannel(unit.block)) return false;
    return intersectRanges(unit.block.rangesKhz, whole).some(([low, high]) => high - low >= neededKhz);
  });
}

function fallbacksFor({ block }: GearItem, { rows, viewpoint: { licensed } }: Outlook): Fallback[] {
  const busyKhz = rows.flatMap((row) => (row.evidence?.state === 'busy' ? row.usableKhz : []));
  return overlapByBand(subtractRanges(block.rangesKhz, [US_BAND_PLAN.tvKhz, ...busyKhz]), 'US').flatMap(
    ({ rangesKhz, rule }) => {
      if (!rule?.power || (rule.status === 'licensed' && !licensed)) return [];
      const { power, needsCoordination } = rule;
      return { rangesKhz, power, needsLicence: rule.status === 'licensed', needsCoordination };
    },
  );
}

export function adviseOn(item: GearItem, outlook: Outlook): GearAdvice {
  const barred = isBarredInUs(item);
  return {
    item,
    barred,
    rows: [...outlook.vhfRows, ...outlook.rows].filter(
      (row) => coverage(item.block, row.usableKhz) !== 'none',
    ),
    ranked: barred ? [] : rankedFor(item, outlook.ranked),
    rankedVhf: barred ? [] : rankedFor(item, outlook.rankedVhf),
    fallbacks: barred ? [] : fallbacksFor(item, outlook),
    legalStatus:
      coverage(item.block, [US_BAND_PLAN.tvKhz]) === 'none' ? describeLegalStatus(item.block, 'US') : null,
  };
}

/** The channels to show for an item: its best in UHF, or in VHF when it has none there. */
export function bestFor({ ranked, rankedVhf }: GearAdvice): RankedChannel[] {
  return (ranked.length > 0 ? ranked : rankedVhf).slice(0, BEST_COUNT);
}

/** Why `bestFor` is empty. */
export function whyNoBest({ barred, legalStatus, rows }: GearAdvice): string {
  if (barred) return rows.length > 0 || !legalStatus ? BARRED_TEXT : legalStatus;
  return legalStatus ?? 'Every TV channel that it tunes here is restricted, busy or too narrow.';
}

/** The ranked UHF channels that any of the gear can use. With no gear, all of them. */
export function rankedForAny(advice: GearAdvice[], outlook: Outlook): RankedChannel[] {
  if (advice.length === 0) return outlook.ranked;
  return outlook.ranked.filter((channel) => advice.some(({ ranked }) => ranked.includes(channel)));
}

export function tunesUhf(advice: GearAdvice[]): boolean {
  return advice.some(({ barred, legalStatus }) => !barred && !legalStatus);
}

export function tunesVhf(advice: GearAdvice[]): boolean {
  return advice.some(({ rows }) => rows.some(({ channel }) => isVhf(channel)));
}

/** Items of one block that get the same advice, which a screen or sheet then gives once. */
export function groupAlike(advice: GearAdvice[]): GearAdvice[][] {
  const groups = new Map<string, GearAdvice[]>();
  for (const each of advice) {
    const { block } = each.item;
    const key = [
      blockLabel(block),
      block.rangesKhz,
      each.barred,
      bestFor(each).map(({ channel }) => channel),
    ].join(' ');
    groups.set(key, [...(groups.get(key) ?? []), each]);
  }
  return [...groups.values()];
}
