// The words for a unit that gets no frequency.
import { BEST_COUNT, whyNoBest } from '../outlook/gearOutlook';
import type { ShortfallCause } from '../solver/problem';
import { formatRanges } from '../base/format';
import { needsWholeChannel, profileOf } from '../gear/profiles';
import { REGION_RULES, ruleRangeKhz } from '../regions/regionRules';
import { channelRangeKhz } from '../regions/channels';
import { US_BAND_PLAN } from '../regions/bandPlans';
import { intersectRanges } from '../base/ranges';
import type { Plan, PlanUnit } from './plan';
import { INSIDE_MARK } from './planRows';
import { outsideContours, wouldGainInside, type Room } from './room';
import type { Stretch } from './sites';

type Shortfall = Pick<PlanUnit, 'shortfall' | 'suggested'>;

/** The spectrum that a licence adds to a plan. */
const LICENSED_KHZ = REGION_RULES.US.ranges
  .filter(({ status, needsCoordination }) => status === 'licensed' && !needsCoordination)
  .map(ruleRangeKhz);

/** The bands besides UHF TV that anyone may use, from channel 7 up, each with its power limit. */
export const LEGAL_ALTERNATIVES = REGION_RULES.US.ranges
  .filter(({ status }) => status === 'permitted')
  .map((rule) => ({ rule, rangeKhz: ruleRangeKhz(rule) }))
  .filter(
    ({ rangeKhz: [low] }) =>
      low >= channelRangeKhz(US_BAND_PLAN.vhfChannels[0])[0] && low !== US_BAND_PLAN.tvKhz[0],
  )
  .map(
    ({ rule, rangeKhz }) =>
      `${formatRanges([rangeKhz])}, ${rule.name}: ${rule.power}${rule.unconfirmed ? ' (unconfirmed)' : ''}`,
  );

function whatWouldHelp(room: Room, plan: Plan, cause: ShortfallCause): string {
  const licensedKhz = intersectRanges(room.item.block.rangesKhz, LICENSED_KHZ);
  const isCrowded = cause !== 'noSpectrum';
  const remedies = [
    !plan.insideContours && wouldGainInside(room) && 'the quietest channels inside the service areas',
    !plan.licensed && licensedKhz.length > 0 && `a Part 74 licence, for ${formatRanges(licensedKhz)}`,
    isCrowded && 'planning again, with a longer search',
    isCrowded && 'fewer units',
    cause === 'spacing' && 'a mode with closer spacing',
    cause === 'intermodulation' && 'smaller margins in the profiles',
    isCrowded && plan.units.some(({ locked }) => locked) && 'fewer locks',
    cause === 'intermodulation' &&
      plan.others.some(({ distant }) => !distant) &&
      'fewer other people’s frequencies nearby',
    plan.otherSites.length > 0 && 'fewer locations',
    'gear in another band',
  ];
  return `What would help: ${remedies.filter(Boolean).join('; ')}.`;
}

function whyNoRoom(room: Room, plan: Plan, cause: ShortfallCause): string {
  if (cause === 'tooLarge') return 'The plan is too large to finish.';
  if (cause === 'intermodulation')
    return 'Every frequency left for it would suffer or cause intermodulation.';
  if (cause === 'spacing') {
    return `No frequency left for it is ${profileOf(room.item).profile.spacingKhz} kHz from every other carrier.`;
  }
  if (room.grid?.tuningKhz.length === 0)
    return 'It tunes nothing on the US 25 kHz grid, away from its band’s edges.';
  if (room.stretches.length === 0) return 'Every channel that it tunes is restricted, busy or too narrow.';
  if (plan.insideContours || outsideContours(room).stretches.length > 0) {
    return 'Other signals, or frequencies marked bad, cover all that it may use.';
  }
  return room.stretches.every(({ channel }) => US_BAND_PLAN.vhfChannels.includes(channel))
    ? 'Every VHF channel that it tunes probably carries strong TV, so it is treated as inside a service area.'
    : 'Every open channel that it tunes is probably inside a TV station’s service area.';
}

function describeChannel({ channel, grade, power, rangeKhz, rating }: Stretch): string {
  if (grade === 'lowPower') return `${formatRanges([rangeKhz])} (${power})`;
  return `TV ${channel} (${formatRanges([channelRangeKhz(channel)])}, ${grade === 'inside' ? INSIDE_MARK : rating})`;
}

function channelAdvice({ item: { block } }: Room, channels: string): string {
  if (needsWholeChannel(block)) return `It fills a whole TV channel. Use ${channels}.`;
  return `It tunes only presets. Choose one inside ${channels}, then check it against the plan.`;
}

/** The best channels for gear that gets no frequencies, and where it can, those that the plan leaves empty. */
function suggestedStretches(room: Room, { units, insideContours }: Plan): Stretch[] {
  const isEmpty = ({ channel }: Stretch): boolean => units.every(({ tuning }) => tuning?.channel !== channel);
  const choices = [outsideContours(room), ...(insideContours ? [room] : [])].flatMap(({ stretches }) =>
    needsWholeChannel(room.item.block) ? [stretches.filter(isEmpty)] : [stretches.filter(isEmpty), stretches],
  );
  return (choices.find(({ length }) => length > 0) ?? []).slice(0, BEST_COUNT);
}

export function shortfallOf(room: Room, plan: Plan, cause: ShortfallCause = 'noSpectrum'): Shortfall {
  const { advice, grid } = room;
  if (advice.barred) return { shortfall: whyNoBest(advice), suggested: [] };
  if (advice.rows.length === 0) {
    return {
      shortfall: `Plans cover TV 7 to 36 and the 600 MHz pieces. ${whyNoBest(advice)}`,
      suggested: [],
    };
  }
  const stretches = grid ? [] : suggestedStretches(room, plan);
  if (stretches.length > 0) {
    return {
      shortfall: channelAdvice(room, stretches.map(describeChannel).join(' or ')),
      suggested: stretches.map(({ channel, grade, rating, verdict }) => ({
        channel,
        grade,
        rating,
        verdict,
      })),
    };
  }
  return { shortfall: `${whyNoRoom(room, plan, cause)} ${whatWouldHelp(room, plan, cause)}`, suggested: [] };
}
