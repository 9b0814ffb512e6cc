// The one sentence that says where to tune. It never names a channel that none of the gear tunes.
import type { Surroundings } from '../advisory/venue';
import { listOf } from '../base/format';
import { isBarredInUs } from '../gear/usStanding';
import { isVhf } from '../regions/channels';
import { describePieces, type GearOutlook } from './gearOutlook';
import { leadOf, tvList, tvPhrase, usableByAny, type Lead, type Tuner } from './lead';
import { rankProspects, toneOf, type Prospect, type Tone } from './prospects';
import { reachWords } from './reach';

export interface Answer {
  sentence: string;
  /** What about the rest, or what to do next. */
  detail: string;
  /** What a more sheltered setting would change, if anything. */
  shelter: string | null;
  tone: Tone | null;
  /** The allowed channels that the sentence names. */
  channels: number[];
}

const WHERE: Record<Surroundings, string> = { open: 'in the open', street: 'in the street', indoors: 'indoors' };

const capitalised = (text: string): string => text[0].toUpperCase() + text.slice(1);

/** Each channel's prospect in one kind of surroundings. */
export interface Shelter {
  surroundings: Surroundings;
  prospects: Prospect[];
}

function shelterLine(lead: Lead, gear: Tuner[], shelters: Shelter[]): string | null {
  let { reach } = lead;
  const gains = shelters.flatMap(({ surroundings, prospects }) => {
    const there = leadOf(usableByAny(gear, rankProspects(prospects)));
    if (!there || there.reach === reach) return [];
    reach = there.reach;
    return `${reachWords(there)} ${WHERE[surroundings]}`;
  });
  if (gains.length === 0) return null;
  return lead.permission === 'allowed' ? `Expect ${listOf(gains)}.` : `${capitalised(listOf(gains))}, but no more allowed.`;
}

function aboutTheRest({ channels, moreCount }: Lead, usable: Prospect[]): string {
  if (moreCount > 0) return `${moreCount} more ${moreCount === 1 ? 'is' : 'are'} allowed, with the same reach.`;
  const rest = usable.filter(({ channel }) => !channels.includes(channel));
  const weaker = rest.filter(({ permission, busy }) => permission === 'allowed' && !busy).length;
  if (weaker > 0) return `${weaker} more ${weaker === 1 ? 'is' : 'are'} allowed, with less reach.`;
  return `Everything else is ${whyClosed(rest)}.`;
}

function whyClosed(prospects: Prospect[]): string {
  const someBusy = prospects.some(({ permission, busy }) => permission === 'allowed' && busy);
  return `${someBusy ? 'busy, ' : ''}inside a TV station’s area, or barred`;
}

function withNoTvGear(gear: GearOutlook[]): Pick<Answer, 'sentence' | 'detail' | 'tone'> {
  const barred = gear.filter((each) => each.barred);
  if (barred.length === 0) {
    return { sentence: 'Your gear works outside the TV channels', detail: 'TV stations don’t affect it.', tone: null };
  }
  const whose = barred.length === gear.length ? 'Your gear' : 'Some of your gear';
  return barred.every(({ standing }) => standing === 'barred')
    ? { sentence: `${whose} is barred in the US`, detail: 'Bring another band.', tone: 'poor' }
    : { sentence: `${whose} may be barred in the US`, detail: 'If it is a compliant version, say so in Gear.', tone: 'poor' };
}

function withNothingAllowed(
  lead: Lead | null,
  prospects: Prospect[],
  gear: GearOutlook[],
): Pick<Answer, 'sentence' | 'detail' | 'tone'> {
  const [elsewhere] = rankProspects(prospects);
  const pieces = gear.find((each) => each.pieces)?.pieces;
  const otherBandHasRoom = elsewhere?.permission === 'allowed' && !isVhf(elsewhere.channel);
  const nothing = otherBandHasRoom ? 'Nothing allowed in your bands' : 'No TV channel is allowed here';
  const usable = usableByAny(gear.map(({ item }) => item), prospects);
  const details = [
    `${pieces || otherBandHasRoom ? 'Your TV channels are all' : 'Each is'} ${whyClosed(usable)}.`,
    lead && `The quietest, ${tvPhrase(lead.channels)}, would have ${reachWords(lead)}.`,
  ];
  return {
    sentence: pieces ? `Only ${describePieces(pieces)} is allowed` : nothing,
    detail: details.filter(Boolean).join(' '),
    tone: pieces ? 'fair' : 'poor',
  };
}

/** `shelters` are the surroundings more sheltered than the venue's own, least first. */
export function answerOf(prospects: Prospect[], gear: GearOutlook[], shelters: Shelter[]): Answer {
  if (gear.length > 0 && gear.every(({ barred, rows }) => barred || rows.length === 0)) {
    return { ...withNoTvGear(gear), shelter: null, channels: [] };
  }
  const items = gear.map(({ item }) => item);
  const usable = usableByAny(items, prospects);
  const lead = leadOf(rankProspects(usable));
  const shelter = lead && shelterLine(lead, items, shelters);
  if (lead?.permission !== 'allowed') return { ...withNothingAllowed(lead, prospects, gear), shelter, channels: [] };
  return {
    sentence: `${tvPhrase(lead.channels)}: ${lead.reach === 'none' ? 'allowed, but ' : ''}${reachWords(lead)}`,
    detail: aboutTheRest(lead, usable),
    shelter,
    tone: toneOf(lead),
    channels: lead.channels,
  };
}

/** The sentence in a few words, for a row of a list: `TV 17, 19 full reach`. */
export function briefAnswer(prospects: readonly Prospect[], gear: readonly Tuner[]): { text: string; tone: Tone } {
  if (gear.length > 0 && gear.every(isBarredInUs)) return { text: 'Gear barred', tone: 'poor' };
  const usable = usableByAny(gear, prospects);
  if (usable.length === 0) return { text: 'No gear on TV channels', tone: 'fair' };
  const lead = leadOf(rankProspects(usable));
  if (lead?.permission !== 'allowed') return { text: 'No TV channel allowed', tone: 'poor' };
  return { text: `${tvList(lead.channels)} ${reachWords(lead)}`, tone: toneOf(lead) };
}
