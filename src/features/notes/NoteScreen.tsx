import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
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

interface Props {
  id: string;
  back: Href;
  /** What to do about it, in place of the next note. */
  ending?: ReactNode;
}

export function NoteView({ id, back, ending }: Props): ReactElement {
  const query = useNotes();
  const note = query.data?.find((candidate) => candidate.id === id);
  return (
    <Screen key={id} title="Field Notes" back={back}>
      {!query.data ? (
        <NotesPending query={query} />
      ) : note ? (
        <>
          <Article note={note} next={ending ? undefined : query.data[note.order + 1]} />
          {ending}
        </>
      ) : (
        <EmptyState icon="book" title="There is no such note">
          <Button label="See all notes" onPress={() => router.dismissTo('/notes')} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function NoteScreen(): ReactElement {
  return <NoteView id={useLocalSearchParams<{ id: string }>().id} back="/notes" />;
}
