import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { filterNotes } from '@/core/notes/fieldNotes';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { NotesPending } from './NotesPending';
import { useNotes } from '@/state/useNotes';

export function NotesScreen(): ReactElement {
  const query = useNotes();
  const [text, setText] = useState('');
  const notes = query.data && filterNotes(query.data, text);
  return (
    <Screen title="Field Notes">
      <Field
        label="Filter notes"
        icon="search"
        placeholder="Licence, antenna, channel 37…"
        value={text}
        onChangeText={setText}
        enterKeyHint="search"
        autoCapitalize="none"
        clearButtonMode="while-editing"
      />
      <Column gap="none">
        {!notes && <NotesPending query={query} />}
        {notes?.length === 0 && (
          <EmptyState
            icon="book"
            title="No note has those words"
            message="Try fewer words, or another spelling."
          >
            <Button label="Show all notes" onPress={() => setText('')} />
          </EmptyState>
        )}
        {notes?.map(({ id, title, summary }) => (
          <ListItem key={id} title={title} detail={summary} onPress={() => router.navigate(`/note/${id}`)} />
        ))}
      </Column>
    </Screen>
  );
}
