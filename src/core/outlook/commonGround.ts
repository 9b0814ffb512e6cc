import { leadOf, tvPhrase } from './lead';
import type { Outlook } from './outlook';
import { rankProspects } from './prospects';
import { reachWords } from './reach';

/** Where the gear could stay tuned at all of the venues. A channel is as good as it is at its worst. */
export function commonGround(outlooks: readonly Outlook[]): string {
  const allowed = outlooks.map(({ best }) => best.filter(({ permission }) => permission === 'allowed'));
  const atWorst = allowed[0].flatMap(({ channel }) => {
    const alike = allowed.flatMap((rows) => rows.filter((row) => row.channel === channel));
    return alike.length === outlooks.length ? rankProspects(alike).slice(-1) : [];
  });
  const lead = leadOf(rankProspects(atWorst));
  const everywhere = outlooks.length === 2 ? 'both' : `all ${outlooks.length}`;
  if (!lead) return `No one TV channel suits ${everywhere}`;
  return `Best at ${everywhere}: ${tvPhrase(lead.channels)}, ${reachWords(lead)}${lead.reach === 'full' ? '' : ' at worst'}`;
}
