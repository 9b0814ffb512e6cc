import { useState, type ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { mergedTrace } from '@/core/scans/mergedTrace';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { fileName, sendFile } from '@/state/sendFile';

export function ScanExports({ outlook: { venue, findings } }: { outlook: Outlook }): ReactElement {
  const [isOpen, setOpen] = useState(false);

  async function exportAs(program: 'workbench' | 'wsm'): Promise<void> {
    const { workbenchScanCsv, wsmScanCsv } = await import('./scanTools');
    const trace = mergedTrace(venue.survey.scans, findings.doubtedScanIds);
    const content = program === 'wsm' ? wsmScanCsv(trace) : workbenchScanCsv(trace);
    await sendFile({ name: fileName(venue.name, `scan-${program}.csv`), mimeType: 'text/csv', content });
  }

  return (
    <>
      <Button kind="plain" icon="share" label="Export" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title="Export as one scan" closeLabel="Done" onClose={() => setOpen(false)}>
          <Button icon="share" label="Workbench CSV" onPress={() => exportAs('workbench')} />
          <Button icon="share" label="WSM CSV" onPress={() => exportAs('wsm')} />
          <Text variant="small" color="muted">
            These exports were not tried in Wireless Workbench or WSM.
          </Text>
        </Dialog>
      )}
    </>
  );
}
