import { useState, type ReactElement } from 'react';
import { readClipboard } from '@/services/clipboard';
import { CAN_DROP_FILES, useFileDrop } from '@/services/fileDrop';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useScanImport } from './useScanImport';

export function ScanImporter({ venueId, hasScan }: { venueId: string; hasScan: boolean }): ReactElement {
  const { reading, problem, leftOut, start, pick, cancel } = useScanImport(venueId);
  const dragging = useFileDrop(start);
  /** The text in the paste box, or null while it is closed. */
  const [pasted, setPasted] = useState<string | null>(null);
  const importText = (text: string): Promise<boolean> =>
    start([{ name: 'Pasted scan', size: text.length, bytes: async () => text }]);

  // Straight from the clipboard, as a text box stalls on a long scan. The box is for when that is refused.
  async function paste(): Promise<void> {
    const text = await readClipboard().catch(() => '');
    if (text === '') setPasted('');
    else await importText(text);
  }

  async function importPasted(text: string): Promise<void> {
    if (await importText(text)) setPasted(null);
  }

  if (reading && pasted === null) {
    return (
      <Column>
        <ProgressBar label={`Reading ${reading.name}`} done={reading.done} />
        <Button label="Cancel" onPress={cancel} />
      </Column>
    );
  }
  return (
    <Column>
      {!hasScan && (
        <Text variant="small" color="muted">
          From Workbench, WSM, RF Explorer, tinySA and others.
          {CAN_DROP_FILES && ' You can drop files here too.'}
        </Text>
      )}
      <Row wrap>
        <Button
          grow
          kind={hasScan ? 'outline' : 'primary'}
          icon="import"
          label="Import scan"
          onPress={pick}
        />
        <Button grow label="Paste" onPress={paste} />
      </Row>
      {dragging && <Notice title="Drop to import" />}
      {problem && pasted === null && <Notice kind="warning" title="Nothing was imported" message={problem} />}
      {leftOut && <Notice title="Left out" message={leftOut} />}
      {pasted !== null && (
        <Dialog title="Paste a scan" onClose={() => setPasted(null)}>
          <Field
            label="Frequencies and levels"
            multiline
            autoFocus
            value={pasted}
            onChangeText={setPasted}
            error={problem ?? undefined}
          />
          <Button kind="primary" label="Import" onPress={() => importPasted(pasted)} />
        </Dialog>
      )}
    </Column>
  );
}
