import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useFileDrop } from '@/services/fileDrop';
import { pickFiles } from '@/services/files';
import type { PickedFile } from '@/services/fileTypes';
import { Text } from '@/ui/Text';
import { notifyError } from '@/ui/toast';
import { ListSource } from '../lists/ListSource';
import { useListReader } from '../lists/useListReader';

interface Importer {
  pick(): Promise<void>;
  paste(): void;
  /** What to say while a file is held over the screen, or is being read. */
  status: string | null;
  /** For the calling screen to render. */
  dialog: ReactElement | null;
}

/** One way in for every file: a backup goes to `restore`, and a list of frequencies opens as the user's own show. */
export function useImport(restore: (file: PickedFile) => Promise<void>): Importer {
  const [isPasting, setPasting] = useState(false);
  const reader = useListReader((file) => {
    setPasting(false);
    restore(file).catch(notifyError);
  });
  const { preview, isReading } = reader;
  const isDragging = useFileDrop(reader.read);
  const { data: code, error: codeError } = useQuery({
    queryKey: ['own show'],
    queryFn: () => import('../lists/OwnShowPreview'),
    enabled: preview !== undefined,
  });
  const error = reader.error ?? (preview ? codeError : null);
  if (error && !isPasting) setPasting(true);

  function closing(putAway: () => void): () => void {
    return () => {
      setPasting(false);
      putAway();
    };
  }

  const dialog =
    preview && code ? (
      <code.OwnShowPreview {...preview} onDone={closing(reader.finish)}>
        <Text variant="small">If this is another crew’s list, add it under Others in your plan.</Text>
      </code.OwnShowPreview>
    ) : isPasting ? (
      <ListSource title="Open my own show" reader={{ ...reader, error }} onClose={closing(reader.reset)} />
    ) : null;

  return {
    dialog,
    status: isDragging
      ? 'Drop the file to import it.'
      : !dialog && (isReading || preview)
        ? 'Reading the file…'
        : null,
    pick: async () => reader.read(await pickFiles(false)),
    paste: () => setPasting(true),
  };
}
