import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { formatFrequency } from '@/core/base/format';
import type { Carrier } from '@/core/scans/reading';
import { Panel } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { channelsFound } from './channelsFound';

const MAX_LISTED_CARRIERS = 6;

function describeCarriers(carriers: readonly Carrier[]): string {
  const listed = carriers.slice(0, MAX_LISTED_CARRIERS).map((each) => formatFrequency(each.frequencyKhz));
  const more = carriers.length > listed.length ? ` and ${carriers.length - listed.length} more` : '';
  return `Plans avoid ${listed.join(', ')} MHz${more}`;
}

/** What the scans and marks say together. */
export function ScanResult({ outlook }: { outlook: Outlook }): ReactElement {
  const { findings } = outlook;
  const { clear, inside, busy, estimated } = channelsFound(outlook);
  const details = [
    inside && `Clear, but inside a TV area: ${inside}`,
    busy && `Occupied: ${busy}`,
    estimated && `Still estimated: ${estimated}`,
    findings.carriers.length > 0 && describeCarriers(findings.carriers),
  ];
  return (
    <Panel gap="xs">
      <Text variant="heading">
        {clear ? `Clear and allowed: ${clear}` : 'No allowed channel found clear'}
      </Text>
      {details.map(
        (detail) =>
          detail && (
            <Text key={detail} variant="small">
              {detail}
            </Text>
          ),
      )}
    </Panel>
  );
}
