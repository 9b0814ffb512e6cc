import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { NoteId } from '@/core/notes/noteIds';
import { Button } from '@/ui/Button';

export function NoteLink({ note, label }: { note: NoteId; label: string }): ReactElement {
  return (
    <Button
      kind="plain"
      role="link"
      icon="book"
      label={label}
      onPress={() => router.navigate(`/note/${note}`)}
    />
  );
}
