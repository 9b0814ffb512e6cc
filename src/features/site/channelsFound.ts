import type { Outlook } from '@/core/outlook/outlook';
import { channelRuns, isAboveTv } from '@/core/regions/channels';
import type { Finding } from '@/core/survey/findings';

type Found = Record<Finding['state'] | 'estimated', string | null>;

/** `TV 17, 19–21` for each state. Barred channels are left out, as no finding opens them. */
export function channelsFound({ rows, vhfRows, findings }: Outlook): Found {
  const open = [...vhfRows.filter(({ channel }) => findings.channels.has(channel)), ...rows]
    .filter(({ channel, permission }) => !isAboveTv(channel) && permission !== 'barred')
    .map(({ channel }) => channel);
  const listed = (state?: Finding['state']): string | null => {
    const channels = open.filter((channel) => findings.channels.get(channel)?.state === state);
    return channels.length > 0 ? `TV ${channelRuns(channels)}` : null;
  };
  return { clear: listed('clear'), busy: listed('busy'), estimated: listed() };
}
