import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { formatFrequency } from '@/core/base/format';
import { channelRuns, isAboveTv } from '@/core/regions/channels';
import type { Carrier } from '@/core/scans/reading';
import type { Finding } from '@/core/survey/findings';
import { Panel } from '@/ui/Layout';
import { Text } from '@/ui/Text';

const MAX_LISTED_CARRIERS = 6;

function describeCarriers(carriers: readonly Carrier[]): string {
  const listed = carriers.slice(0, MAX_LISTED_CARRIERS).map((each) => formatFrequency(each.frequencyKhz));
  const more = carriers.length > listed.length ? ` and ${carriers.length - listed.length} more` : '';
  return `Plans avoid ${listed.join(', ')} MHz${more}`;
}

/** What the scans and marks say together. Channels kept for other users are left out, as no finding opens them. */
export function ScanResult({ outlook: { rows, vhfRows, findings } }: { outlook: Outlook }): ReactElement {
  const open = [...vhfRows.filter(({ channel }) => findings.channels.has(channel)), ...rows]
    .filter(({ channel, permission }) => !isAboveTv(channel) && permission !== 'barred')
    .map(({ channel }) => channel);
  const line = (label: string, state?: Finding['state']): string | null => {
    const channels = open.filter((channel) => findings.channels.get(channel)?.state === state);
    return channels.length > 0 ? `${label}: TV ${channelRuns(channels)}` : null;
  };
  const details = [
    line('Occupied', 'busy'),
    line('Still estimated'),
    findings.carriers.length > 0 ? describeCarriers(findings.carriers) : null,
  ];
  return (
    <Panel gap="xs">
      <Text variant="heading">{line('Found clear', 'clear') ?? 'No channel found clear'}</Text>
      {details.map((detail) => detail && <Text key={detail}>{detail}</Text>)}
    </Panel>
  );
}
