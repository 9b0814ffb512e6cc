// The one sentence that says where to tune. It never names a channel that none of the gear tunes.
import { SURROUNDINGS, type Surroundings } from '../advisory/venue';
import { listOf } from '../base/format';
import { isWithin } from '../base/ranges';
import { isBarredInUs } from '../gear/usStanding';
import { isUhfTv } from '../regions/channels';
import { describePieces, type GearOutlook } from './gearOutlook';
import { leadOf, tvList, tvPhrase, usableByAny, type Lead, type Tuner } from './lead';
import {
  bestShareOf,
  prospectOf,
  rankProspects,
  toneOf,
  type Condition,
  type Prospect,
  type Tone,
} from './prospects';
import { isWorkable, LEAST_SHARE, reachOf, reachWords } from './reach';

export interface Answer {
  sentence: string;
  /** What about the rest, or what to do next. */
  detail: string;
  /** What a more sheltered setting would change, if anything. It follows the detail. */
  shelter: string | null;
  tone: Tone | null;
  /** The allowed channels that the sentence names. */
  channels: number[];
}

const WHERE: Record<Surroundings, string> = {
  open: 'in the open',
  street: 'in the street',
  indoors: 'indoors',
};

function shelterLine(lead: Lead, conditions: Condition[], gear: Tuner[], own: Surroundings): string | null {
  let { reach } = lead;
  const usable = usableByAny(gear, conditions);
  const gains = SURROUNDINGS.slice(SURROUNDINGS.indexOf(own) + 1).flatMap((surroundings) => {
    const there = leadOf(rankProspects(usable.map((condition) => prospectOf(condition, surroundings))));
    if (!there || there.reach === reach) return [];
    reach = there.reach;
    return `${reachWords(there)} ${WHERE[surroundings]}`;
  });
  if (gains.length === 0) return null;
  return `${lead.permission === 'allowed' ? 'Expect' : lead.reach === 'none' ? 'It would have' : 'That rises to'} ${listOf(gains)}.`;
}

function hasAllowedUhf(prospects: readonly Prospect[]): boolean {
  return prospects.some(
    ({ channel, permission, busy }) => isUhfTv(channel) && permission === 'allowed' && !busy,
  );
}

function aboutTheRest({ channels, moreCount }: Lead, usable: Prospect[], all: Prospect[]): string {
  if (moreCount > 0)
    return `${moreCount} more ${moreCount === 1 ? 'is' : 'are'} allowed, with the same reach.`;
  const rest = usable.filter(({ channel }) => !channels.includes(channel));
  const weaker = rest.filter(({ permission, busy }) => permission === 'allowed' && !busy).length;
  if (weaker > 0) return `${weaker} more ${weaker === 1 ? 'is' : 'are'} allowed, with less reach.`;
  const untunable = all.filter(({ channel }) => !usable.some((each) => each.channel === channel));
  return `${hasAllowedUhf(untunable) ? 'All else in your bands' : 'Everything else'} is ${whyClosed(rest)}.`;
}

function whyClosed(prospects: Prospect[]): string {
  const someBusy = prospects.some(({ permission, busy }) => permission === 'allowed' && busy);
  return `${someBusy ? 'busy, ' : ''}inside a TV station’s area, or barred`;
}

function withNoTvGear(gear: GearOutlook[]): Pick<Answer, 'sentence' | 'detail' | 'tone'> {
  const barred = gear.filter((each) => each.barred);
  if (barred.length === 0) {
    return {
      sentence: 'Your gear works outside the TV channels',
      detail: 'TV stations don’t affect it.',
      tone: null,
    };
  }
  const whose = barred.length === gear.length ? 'Your gear' : 'Some of your gear';
  return barred.every(({ standing }) => standing === 'barred')
    ? { sentence: `${whose} is barred in the US`, detail: 'Bring another band.', tone: 'poor' }
    : {
        sentence: `${whose} may be barred in the US`,
        detail: 'If it is a compliant version, say so in Gear.',
        tone: 'poor',
      };
}

function withNothingAllowed(
  lead: Lead | null,
  prospects: Prospect[],
  gear: GearOutlook[],
): Pick<Answer, 'sentence' | 'detail' | 'tone'> {
  const [elsewhere] = rankProspects(prospects);
  const pieces = gear.find((each) => each.pieces)?.pieces;
  const otherBandHasRoom = hasAllowedUhf(prospects);
  const nothing = otherBandHasRoom ? 'Nothing allowed in your bands' : 'No TV channel is allowed here';
  const usable = usableByAny(
    gear.map(({ item }) => item),
    prospects,
  );
  const details = [
    `${pieces || otherBandHasRoom ? 'Your TV channels are all' : 'Each is'} ${whyClosed(usable)}.`,
    gear.length === 0 && elsewhere?.permission === 'allowed' && `VHF gear could use TV ${elsewhere.channel}.`,
    lead &&
      (lead.reach === 'none'
        ? `TV ${rankProspects(usable)[0].channel} is the least noisy.`
        : `${tvPhrase(lead.channels)} would have ${reachWords(lead)}.`),
  ];
  return {
    sentence: pieces ? `Only ${describePieces(pieces)} is allowed` : nothing,
    detail: details.filter(Boolean).join(' '),
    tone: pieces ? 'fair' : 'poor',
  };
}

function betterPart(
  lead: Lead,
  conditions: Condition[],
  gear: Tuner[],
  surroundings: Surroundings,
): string | false {
  // Gear with only presets can't be steered to a channel's best part.
  const tunes = (khz: number): boolean =>
    gear.length === 0 || gear.some(({ block }) => block.stepKhz !== null && isWithin(block.rangesKhz, khz));
  const shares = conditions.flatMap((each) =>
    lead.channels.includes(each.channel) ? bestShareOf(each, surroundings, tunes) : [],
  );
  const reach = reachOf(Math.max(...shares));
  return (
    LEAST_SHARE[reach] > LEAST_SHARE[lead.reach] &&
    `A plan can get ${reachWords({ reach })} from the quieter parts.`
  );
}

function mayBeUnbuilt({ channels, reach }: Lead, conditions: Condition[]): string | false {
  const hopeful = conditions.flatMap(({ channel, onlyPermit }) =>
    onlyPermit && channels.includes(channel) ? channel : [],
  );
  return (
    !isWorkable(reach) &&
    hopeful.length > 0 &&
    `The station expected on ${tvPhrase(hopeful)} may not be built yet. A scan will tell.`
  );
}

/** `conditions` are those of channels 7 to 36. */
export function answerOf(conditions: Condition[], gear: GearOutlook[], surroundings: Surroundings): Answer {
  const prospects = conditions.map((condition) => prospectOf(condition, surroundings));
  if (gear.length > 0 && gear.every(({ barred, rows }) => barred || rows.length === 0)) {
    return { ...withNoTvGear(gear), shelter: null, channels: [] };
  }
  const items = gear.map(({ item }) => item);
  const usable = usableByAny(items, prospects);
  const lead = leadOf(rankProspects(usable));
  const shelter = lead && shelterLine(lead, conditions, items, surroundings);
  if (lead?.permission !== 'allowed')
    return { ...withNothingAllowed(lead, prospects, gear), shelter, channels: [] };
  return {
    sentence: `${tvPhrase(lead.channels)}: ${lead.reach === 'none' ? 'allowed, but ' : ''}${reachWords(lead)}`,
    detail:
      betterPart(lead, conditions, items, surroundings) ||
      mayBeUnbuilt(lead, conditions) ||
      aboutTheRest(lead, usable, prospects),
    shelter,
    tone: toneOf(lead),
    channels: lead.channels,
  };
}

/** The sentence in a few words, for a row of a list: `TV 17, 19 full reach`. */
export function briefAnswer(
  prospects: readonly Prospect[],
  gear: readonly Tuner[],
): { text: string; tone: Tone } {
  if (gear.length > 0 && gear.every(isBarredInUs)) return { text: 'Gear barred', tone: 'poor' };
  const usable = usableByAny(gear, prospects);
  if (usable.length === 0) return { text: 'No gear on TV channels', tone: 'fair' };
  const lead = leadOf(rankProspects(usable));
  if (lead?.permission !== 'allowed')
    return {
      text: hasAllowedUhf(prospects) ? 'Nothing allowed in your bands' : 'No TV channel allowed',
      tone: 'poor',
    };
  return { text: `${tvList(lead.channels)} ${reachWords(lead)}`, tone: toneOf(lead) };
}
