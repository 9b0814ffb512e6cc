import type { ReactElement } from 'react';
import { channelRuns } from '@/core/regions/channels';
import { Toggle } from '@/ui/Toggle';

interface Props {
  channels: readonly number[];
  value: boolean;
  onChange: (value: boolean) => void;
}

export function BusyChannelsToggle({ channels, ...toggle }: Props): ReactElement | null {
  if (channels.length === 0) return null;
  return (
    <Toggle label="Mark its excluded channels busy" detail={`TV ${channelRuns(channels)}`} {...toggle} />
  );
}
