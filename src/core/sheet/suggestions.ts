import { BEST_COUNT, bestFor, tunesUhf, whyNoBest, type GearAdvice } from '../advisory/gearAdvice';
import type { Outlook } from '../advisory/outlook';
import type { RankedChannel } from '../advisory/ranking';
import { alternativesOf, headlineOf } from '../advisory/wording';
import { blockLabel } from '../gear/coverage';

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
  const alike = new Map<string, Suggestion>();
  for (const each of advice) {
    const label = blockLabel(each.item.block);
    const [best, notes] = [bestFor(each), notesOn(each)];
    const key = [label, ...best.map(({ channel }) => channel), ...notes].join();
    const names = [...(alike.get(key)?.names ?? []), each.item.nickname];
    alike.set(key, { names, title: [...new Set([names.join(', '), label])].join(' · '), best, notes });
  }
  if (tunesUhf(advice) || outlook.ranked.length === 0) return [...alike.values()];
  const title = advice.length > 0 ? 'Any UHF gear' : '';
  return [{ names: [], title, best: outlook.ranked.slice(0, BEST_COUNT), notes: [] }, ...alike.values()];
}
