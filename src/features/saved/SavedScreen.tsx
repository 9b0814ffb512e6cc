import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { ESTIMATE_NAMES } from '@/core/advisory/advisory';
import { plainWords } from '@/core/base/text';
import { MAX_SAVED } from '@/storage/venues';
import type { SavedEntry } from '@/storage/summaries';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { CONTENT_STYLE, Screen } from '@/ui/Screen';
import { EmptyState, ErrorState, LoadingState, ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { useBackup } from '../backup/useBackup';
import { MAX_COMPARED, MIN_COMPARED } from '../compare/limits';
import { EvictionNotice } from '../shared/EvictionNotice';
import { RenameDialog } from '../shared/RenameDialog';
import { useSavedList } from '@/state/useVenue';
import { useRunAdvisory } from '@/state/useRunAdvisory';
import { useSettings } from '@/state/useSettings';
import { useSnapshotDate } from '@/state/useSnapshotDate';
import { describeEntry, SavedItem } from './SavedItem';

export function SavedScreen(): ReactElement {
  const { data: entries, error, refetch } = useSavedList();
  const estimate = useSettings().model;
  const snapshot = useSnapshotDate();
  const run = useRunAdvisory();
  const { progress, backUp, importFile, dialog } = useBackup();
  const [filter, setFilter] = useState('');
  const [renaming, setRenaming] = useState<SavedEntry | null>(null);
  /** The ids ticked for Compare, or null when not choosing. */
  const [chosen, setChosen] = useState<string[] | null>(null);
  const words = plainWords(useDeferredValue(filter));
  const shown = entries?.filter(({ name, summary }) => {
    const searched = plainWords(`${name} ${summary?.place.label ?? ''}`).join(' ');
    return words.every((word) => searched.includes(word));
  });

  function renderEntry({ item: entry }: { item: SavedEntry }): ReactElement {
    const { id, name, summary } = entry;
    if (chosen) {
      const ticked = chosen.includes(id);
      return (
        <Toggle
          kind="checkbox"
          label={name}
          detail={describeEntry(entry)}
          value={ticked}
          disabled={!summary || (!ticked && chosen.length === MAX_COMPARED)}
          onChange={() => setChosen(ticked ? chosen.filter((other) => other !== id) : [...chosen, id])}
        />
      );
    }
    const isOutdated = summary && snapshot && summary.dataSnapshot < snapshot;
    return (
      <SavedItem
        entry={entry}
        estimate={estimate}
        onRename={setRenaming}
        onRunAgain={isOutdated ? run.start : undefined}
      />
    );
  }

  function compare(ids: string[]): void {
    setChosen(null);
    router.navigate(`/compare?ids=${ids.join(',')}`);
  }

  function whenEmpty(): ReactElement {
    if (error) return <ErrorState title="Couldn’t read your advisories" error={error} onRetry={refetch} />;
    if (!entries) return <LoadingState label="Reading your advisories…" />;
    if (entries.length > 0)
      return <EmptyState icon="search" title="No saved advisory matches" message="Try fewer words." />;
    return (
      <EmptyState
        icon="bookmark"
        title="Run your first location from Scout."
        message="Every run is kept here, and opens with no signal."
      >
        <Button label="Go to Scout" icon="search" onPress={() => router.navigate('/')} />
      </EmptyState>
    );
  }

  const count = entries?.length ?? 0;
  const header = (
    <Column style={{ paddingVertical: SPACE.md }}>
      {progress !== null && <ProgressBar label="Checking the file" done={progress} />}
      {run.isError && <Notice kind="warning" message={run.error.message} />}
      {count > 0 && (
        <>
          <EvictionNotice onBackUp={backUp} />
          <Field
            label="Filter"
            icon="search"
            placeholder="Name or place"
            value={filter}
            onChangeText={setFilter}
          />
          <Text variant="small" color="muted">
            {chosen
              ? `Tick ${MIN_COMPARED} to ${MAX_COMPARED} places to compare.`
              : `${count} of ${MAX_SAVED} saved. Counts are of channels 14–36, by ${ESTIMATE_NAMES[estimate]}.`}
          </Text>
        </>
      )}
    </Column>
  );

  return (
    <Screen
      title="Saved"
      scroll={false}
      action={
        !chosen && (
          <>
            <Button kind="plain" label="Import" onPress={importFile} />
            {count >= MIN_COMPARED && <Button kind="plain" label="Compare" onPress={() => setChosen([])} />}
          </>
        )
      }
      footer={
        chosen && (
          <>
            <Button grow label="Cancel" onPress={() => setChosen(null)} />
            <Button
              grow
              kind="primary"
              icon="columns"
              label={`Compare ${chosen.length}`}
              disabled={chosen.length < MIN_COMPARED}
              onPress={() => compare(chosen)}
            />
          </>
        )
      }
    >
      <FlatList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListEmptyComponent={whenEmpty()}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        windowSize={5}
      />
      {dialog}
      {renaming && <RenameDialog id={renaming.id} name={renaming.name} onClose={() => setRenaming(null)} />}
    </Screen>
  );
}
