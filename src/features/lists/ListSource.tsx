import type { ReactElement } from 'react';
import { CAN_DROP_FILES } from '@/services/fileDrop';
import { pickFiles } from '@/services/files';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/Notice';
import { LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { PasteField } from '../shared/PasteField';
import type { ListReader } from './useListReader';

interface Props {
  title: string;
  reader: ListReader;
  onClose: () => void;
}

/** Where a list comes in, and where one that can't be read says why. */
export function ListSource({ title, reader, onClose }: Props): ReactElement {
  const { text, error, isReading, read } = reader;
  const footer = (
    <Button
      grow
      kind="primary"
      label="Preview"
      disabled={!text.trim() || isReading}
      onPress={() => read(text)}
    />
  );
  return (
    <Dialog title={title} closeLabel="Close" footer={footer} onClose={onClose}>
      {error && <Notice kind="warning" title="Nothing was added" message={error.message} />}
      {isReading ? (
        <LoadingState label="Reading…" />
      ) : (
        <PasteField
          label="Frequencies"
          placeholder={'Pastor 518.200\nBand IEM 542.125'}
          value={text}
          onChangeText={reader.setText}
        >
          <Button
            kind="plain"
            icon="import"
            label="Choose a file"
            onPress={async () => read(await pickFiles(false))}
          />
        </PasteField>
      )}
      <Text variant="small" color="muted">
        A message, a spreadsheet, or a file from Workbench, WSM, IAS or SoundBase.
        {CAN_DROP_FILES && ' You can also drop a file here.'}
      </Text>
    </Dialog>
  );
}
