import {
  BEST_COUNT,
  bestFor,
  groupAlike,
  tunesUhf,
  whyNoBest,
  type GearAdvice,
} from '../outlook/gearOutlook';
import type { Outlook } from '../outlook/outlook';
import type { RankedChannel } from '../advisory/ranking';
import { alternativesOf, headlineOf } from '../outlook/cautions';
import { gearTitle } from '../gear/coverage';

/** Where to tune the items that get the same advice. */
export interface Suggestion {
  /** Empty when it is for any gear. */
  names: string[];
  title: string;
  best: RankedChannel[];
  /** Why it has no channel, and what else it can tune. */
  notes: string[];
}

function notesOn(advice: GearAdvice): string[] {
  const status = bestFor(advice).length === 0 ? whyNoBest(advice) : advice.legalStatus;
  const others = headlineOf(advice.ranked).isFull ? alternativesOf(advice) : [];
  return [...(status ? [status] : []), ...(others.length > 0 ? [`Also tunes ${others.join(' · ')}.`] : [])];
}

export function suggestionsFor(advice: GearAdvice[], outlook: Outlook): Suggestion[] {
  const suggestions = groupAlike(advice).map((group): Suggestion => {
    const items = group.map(({ item }) => item);
    const names = items.map(({ nickname }) => nickname);
    return { names, title: gearTitle(...items), best: bestFor(group[0]), notes: notesOn(group[0]) };
  });
  if (tunesUhf(advice) || outlook.ranked.length === 0) return suggestions;
  const title = advice.length > 0 ? 'Any UHF gear' : '';
  return [{ names: [], title, best: outlook.ranked.slice(0, BEST_COUNT), notes: [] }, ...suggestions];
}
