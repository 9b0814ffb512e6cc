import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { readingMinutes, type FieldNote } from '@/core/notes/fieldNotes';
import { Button } from '@/ui/Button';
import { Column, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { NoteBlockView } from './NoteBlockView';
import { NotesPending } from './NotesPending';
import { useNotes } from '@/state/useNotes';

function Article({ note, next }: { note: FieldNote; next?: FieldNote }): ReactElement {
  return (
    <>
      <Column>
        <Text variant="overline" color="muted">{`${readingMinutes(note)} min read`}</Text>
        <Text variant="figure" level={2}>
          {note.title}
        </Text>
        <Text variant="strong" color="muted">
          {note.summary}
        </Text>
      </Column>
      <Column gap="lg">
        {note.blocks.map((block, index) => (
          <NoteBlockView key={index} block={block} />
        ))}
      </Column>
      {next && (
        <Section title="Read next" gap="none">
          <ListItem
            title={next.title}
            detail={next.summary}
            onPress={() => router.replace(`/note/${next.id}`)}
          />
        </Section>
      )}
    </>
  );
}

export function NoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotes();
  const note = query.data?.find((candidate) => candidate.id === id);
  return (
    <Screen key={id} title="Field Notes" back="/notes">
      {!query.data ? (
        <NotesPending query={query} />
      ) : note ? (
        <Article note={note} next={query.data[note.order + 1]} />
      ) : (
        <EmptyState icon="book" title="There is no such note">
          <Button label="See all notes" onPress={() => router.dismissTo('/notes')} />
        </EmptyState>
      )}
    </Screen>
  );
}
