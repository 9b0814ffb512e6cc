import type { Outlook } from '@/core/outlook/outlook';
import type { ChannelRow } from '@/core/outlook/rows';
import { channelRuns, isAboveTv } from '@/core/regions/channels';

/** `inside` was found clear, but lies inside a TV station's area. */
type State = 'clear' | 'inside' | 'busy' | 'estimated';

/** `TV 17, 19–21` for each state. Barred channels are left out, as no finding opens them. */
export function channelsFound({ rows, vhfRows, findings }: Outlook): Record<State, string | null> {
  const open = [...vhfRows.filter(({ channel }) => findings.channels.has(channel)), ...rows].filter(
    ({ channel, permission }) => !isAboveTv(channel) && permission !== 'barred',
  );
  const stateOf = ({ channel, permission }: ChannelRow): State => {
    const state = findings.channels.get(channel)?.state ?? 'estimated';
    return state === 'clear' && permission === 'inside' ? 'inside' : state;
  };
  const listed = (state: State): string | null => {
    const channels = open.filter((row) => stateOf(row) === state).map(({ channel }) => channel);
    return channels.length > 0 ? `TV ${channelRuns(channels)}` : null;
  };
  return {
    clear: listed('clear'),
    inside: listed('inside'),
    busy: listed('busy'),
    estimated: listed('estimated'),
  };
}
