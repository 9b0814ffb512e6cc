// The spectrum that a plan may use at one location, and at several together.
import { RATINGS } from '../advisory/advisory';
import { EDGE_GUARD_KHZ } from '../advisory/gearAdvice';
import type { Outlook } from '../advisory/outlook';
import type { RankedChannel } from '../advisory/ranking';
import { usablePieces } from '../advisory/usableSpectrum';
import { isAboveTv } from '../regions/channels';
import type { RangeKhz } from '../base/ranges';
import {
  PLAN_GRADES,
  type ChannelVerdict,
  type OtherSite,
  type PlanGrade,
  type Site,
  type Tuning,
} from './plan';

/** Where carriers may sit in one channel, edges included. */
export interface Stretch extends ChannelVerdict {
  rangeKhz: RangeKhz;
  power: string;
}

/** What holds at every location of a plan. */
export interface Spectrum {
  /** Best first. */
  stretches: Stretch[];
  carriers: Site['carriers'];
}

interface Signal {
  frequencyKhz: number;
  widthKhz?: number;
}

export function gradeRank(grade: PlanGrade): number {
  return PLAN_GRADES.indexOf(grade);
}

/** Clear and usable channels keep the advisory's order among themselves. */
export function tierRank({ grade }: Pick<ChannelVerdict, 'grade'>): number {
  return Math.max(gradeRank(grade), gradeRank('usable'));
}

function verdictOf({ channel, grade, rating, verdict }: RankedChannel): ChannelVerdict {
  return { channel, grade, rating, verdict };
}

export function siteOf({ advisory, ranked, rankedVhf, rows, findings }: Outlook): Site {
  // VHF contours are not computed, so a strong station there counts as one.
  const vhf = rankedVhf
    .map(verdictOf)
    .map((each): ChannelVerdict => (each.rating === 'Avoid' ? { ...each, grade: 'inside' } : each));
  const aboveTv = rows
    .filter((row) => isAboveTv(row.channel) && !row.offLimits && row.evidence?.state !== 'busy')
    .map(({ channel, rating, reason }): ChannelVerdict => ({
      channel,
      grade: 'lowPower',
      rating,
      verdict: reason,
    }));
  return {
    name: advisory.name,
    channels: [...ranked.map(verdictOf), ...vhf, ...aboveTv],
    carriers: findings.carriers.map(({ frequencyKhz, widthKhz }) => ({
      frequencyKhz,
      widthKhz,
    })),
  };
}

export function otherSiteOf(outlook: Outlook): OtherSite {
  return { ...siteOf(outlook), advisoryId: outlook.advisory.id };
}

function severity({ grade, rating }: ChannelVerdict): number {
  return gradeRank(grade) * RATINGS.length + RATINGS.indexOf(rating);
}

/** The channels open at every site, each with its worst verdict, in the order of their worst place in the rankings. */
function sharedChannels(sites: Site[]): ChannelVerdict[] {
  const shared = sites[0].channels.flatMap(({ channel }, ownPlace) => {
    const places = sites.map((site) => site.channels.findIndex((each) => each.channel === channel));
    if (places.includes(-1)) return [];
    const worst = sites
      .map(({ name, channels }, index) => {
        const found = channels[places[index]];
        return index === 0 ? found : { ...found, verdict: `At ${name}: ${found.verdict}` };
      })
      .reduce((a, b) => (severity(b) > severity(a) ? b : a));
    return { worst, place: Math.max(...places), ownPlace };
  });
  return shared
    .sort((a, b) => tierRank(a.worst) - tierRank(b.worst) || a.place - b.place || a.ownPlace - b.ownPlace)
    .map(({ worst }) => worst);
}

export function spectrumOf(outlook: Outlook, otherSites: readonly Site[]): Spectrum {
  const { licensed } = outlook.viewpoint;
  const sites = [siteOf(outlook), ...otherSites];
  const stretches = sharedChannels(sites).flatMap((verdict) =>
    usablePieces(verdict.channel, licensed)
      .filter(({ needsLicence }) => licensed || !needsLicence)
      .map(({ rangeKhz: [low, high], power }): Stretch => ({
        ...verdict,
        power,
        rangeKhz: [low + EDGE_GUARD_KHZ, high - EDGE_GUARD_KHZ],
      })),
  );
  return { stretches, carriers: sites.flatMap(({ carriers }) => carriers) };
}

export function stretchAt(
  { stretches }: Pick<Spectrum, 'stretches'>,
  frequencyKhz: number,
): Stretch | undefined {
  return stretches.find(({ rangeKhz: [low, high] }) => frequencyKhz >= low && frequencyKhz <= high);
}

export function tuningIn({ channel, grade, rating, verdict, power }: Stretch, frequencyKhz: number): Tuning {
  return { frequencyKhz, channel, grade, rating, verdict, power };
}

/** The frequencies too near a narrow signal for a unit with this spacing. The edges are far enough. */
export function keepOutKhz({ frequencyKhz, widthKhz = 0 }: Signal, spacingKhz: number): RangeKhz {
  const reachKhz = Math.max(spacingKhz, Math.ceil(widthKhz / 2) + EDGE_GUARD_KHZ);
  return [frequencyKhz - reachKhz, frequencyKhz + reachKhz];
}

export function isTooNear(frequencyKhz: number, signal: Signal, spacingKhz: number): boolean {
  const [low, high] = keepOutKhz(signal, spacingKhz);
  return frequencyKhz > low && frequencyKhz < high;
}
