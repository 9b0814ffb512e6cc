import type { Venue } from '../advisory/venue';
import type { Steps } from '../base/steps';
import type { GearItem } from '../gear/gearItem';
import type { Tone } from '../outlook/prospects';
import { REACHES, reachWords } from '../outlook/reach';
import { isAboveTv } from '../regions/channels';
import { frequenciesOf, freshPlan } from './planStop';
import { reviewOf } from './review/review';
import { sceneOf } from './scene';
import { newShow, newStop, placeOfStop } from './shows';
import { withStop } from './today';

export interface Fit {
  /** `12 of 14 units fit`. */
  text: string;
  /** `8 with full reach · 4 at low power`. */
  detail: string;
  tone: Tone | null;
}

/** How many of the gear's units a first plan at the venue would tune. That plan is made, and thrown away. */
export function* fitAt(venue: Venue, gear: readonly GearItem[], licensed: boolean): Steps<Fit> {
  const stop = newStop(venue.id, placeOfStop(venue));
  const today = { venues: [venue], gear, licensed };
  const show = newShow({ id: venue.id, createdAt: venue.advisory.createdAt, stops: [stop], gear });
  const scene = sceneOf({ show, today, stopId: stop.id });
  const frequenciesKhz = frequenciesOf(yield* freshPlan(scene, []));
  const [{ tally, groups }] = reviewOf(withStop(scene, { frequenciesKhz }), today).stops;
  const { tuned, needChoice, byHand, weak } = tally;
  const asked = tuned + needChoice;
  const tunings = groups.flatMap(({ lines }) => lines).flatMap(({ tuning }) => tuning ?? []);
  const onTv = tunings.filter(({ channel }) => !isAboveTv(channel ?? 0));
  const counts: [count: number, words: string][] = [
    ...REACHES.map((reach): [number, string] => [
      onTv.filter((tuning) => tuning.reach === reach).length,
      `with ${reachWords({ reach })}`,
    ]),
    [tuned - onTv.length, 'at low power'],
    [byHand, 'to tune by hand'],
  ];
  const detail = counts.flatMap(([count, words]) => (count > 0 ? `${count} ${words}` : [])).join(' · ');
  if (asked === 0) return { text: 'No units to plan', detail, tone: null };
  const [[fullCount]] = counts;
  return {
    text: `${tuned} of ${asked} ${asked === 1 ? 'unit fits' : 'units fit'}`,
    detail,
    tone: fullCount === asked ? 'good' : tuned > weak ? 'fair' : 'poor',
  };
}
