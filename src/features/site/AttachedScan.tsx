import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { formatDate, formatFrequency, formatLevel, listOf } from '@/core/base/format';
import { isAboveTv } from '@/core/regions/channels';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import type { Survey } from '@/core/survey/survey';
import { Button } from '@/ui/Button';
import { Column, Panel, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { notifyWithUndo } from '@/ui/toast';
import { fileName, sendFile } from '@/state/sendFile';
import { useChangeJob } from '@/state/useJob';

const MAX_LISTED_CARRIERS = 12;

type Scan = NonNullable<Survey['scan']>;

function findingsOf(
  { reading: { channels, carriers, calibrated, floorDbm } }: Scan,
  { rows }: Outlook,
): [string, string][] {
  const open = rows.filter(({ channel, offLimits }) => !isAboveTv(channel) && !offLimits);
  const inState = (state: string): string => {
    const matching = channels.filter(
      (each) => each.state === state && open.some(({ channel }) => channel === each.channel),
    );
    return listOf(matching.map(({ channel }) => channel)) || 'None';
  };
  const closed = US_BAND_PLAN.tvChannels.filter((channel) => open.every((row) => row.channel !== channel));
  const listed = carriers
    .slice(0, MAX_LISTED_CARRIERS)
    .map(({ frequencyKhz }) => formatFrequency(frequencyKhz));
  const more = carriers.length > listed.length ? ` and ${carriers.length - listed.length} more` : '';
  return [
    ['Occupied', inState('occupied')],
    ['Clear', inState('clear')],
    ['Not measured', inState('unmeasured')],
    ['Kept for other users, whatever the scan shows', listOf(closed) || 'None'],
    ['Narrow carriers, which plans avoid', listed.length > 0 ? `${listed.join(', ')} MHz${more}` : 'None'],
    [
      'Noise floor',
      calibrated ? formatLevel(floorDbm) : 'Uncalibrated: levels are judged against the scan’s own floor',
    ],
  ];
}

export function AttachedScan({ outlook, scan }: { outlook: Outlook; scan: Scan }): ReactElement {
  const { advisory } = outlook;
  const changeJob = useChangeJob(advisory.id);
  const setScan = (next: Scan | null): Promise<void> =>
    changeJob(({ survey }) => ({ survey: { ...survey, scan: next } }));

  async function remove(): Promise<void> {
    await setScan(null);
    notifyWithUndo('Scan removed. The estimate is back.', () => setScan(scan));
  }

  async function exportAs(program: 'workbench' | 'wsm'): Promise<void> {
    const { workbenchScanCsv, wsmScanCsv } = await import('./scanTools');
    const content = program === 'wsm' ? wsmScanCsv(scan, new Date(scan.importedAt)) : workbenchScanCsv(scan);
    await sendFile({ name: fileName(advisory.name, `scan-${program}.csv`), mimeType: 'text/csv', content });
  }

  return (
    <Panel gap="md">
      <Text variant="heading">{`Imported ${formatDate(scan.importedAt)}`}</Text>
      {[
        ...findingsOf(scan, outlook),
        ...scan.sources.map(({ name, format, note }) => [name, [format, note].filter(Boolean).join('. ')]),
      ].map(([label, value], index) => (
        <Column key={index} gap="none">
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Text>{value}</Text>
        </Column>
      ))}
      <Row wrap>
        <Button grow icon="share" label="Workbench CSV" onPress={() => exportAs('workbench')} />
        <Button grow icon="share" label="WSM CSV" onPress={() => exportAs('wsm')} />
      </Row>
      <Text variant="small" color="muted">
        These exports were not tried in Wireless Workbench or WSM.
      </Text>
      <Button kind="plain" icon="trash" label="Remove scan" onPress={remove} />
    </Panel>
  );
}
