import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { NoteId } from '@/core/notes/noteIds';
import { Button } from '@/ui/Button';

interface Props {
  note: NoteId;
  label: string;
  /** Called first, so that a dialog can close. */
  onLeave?: () => void;
}

export function NoteLink({ note, label, onLeave }: Props): ReactElement {
  return (
    <Button
      kind="plain"
      role="link"
      icon="book"
      label={label}
      onPress={() => {
        onLeave?.();
        router.navigate(`/note/${note}`);
      }}
    />
  );
}
