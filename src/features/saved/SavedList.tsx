import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, startTransition, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { ESTIMATE_NAMES } from '@/core/advisory/advisory';
import { useHeld } from '@/state/useHeld';
import { useRunAdvisory } from '@/state/useRunAdvisory';
import { useSettings } from '@/state/useSettings';
import { useShowList } from '@/state/useShow';
import { useSnapshotDate } from '@/state/useSnapshotDate';
import type { SavedEntry } from '@/storage/summaries';
import { MAX_SAVED } from '@/storage/venues';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { Menu } from '@/ui/Menu';
import { Notice } from '@/ui/Notice';
import { CONTENT_STYLE, Screen } from '@/ui/Screen';
import { EmptyState, ErrorState, LoadingState, ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { useBackup } from '../backup/useBackup';
import { MAX_COMPARED, MIN_COMPARED } from '../compare/limits';
import { useFits } from '../compare/useFits';
import { EvictionNotice } from '../shared/EvictionNotice';
import { describeEntry } from '../shared/savedWords';
import { matching, savedItemsOf, type SavedItem } from './savedItems';
import { ShowRow } from './ShowRow';
import { useImport } from './useImport';
import { useRowsInView } from './useRowsInView';
import { VenueRow } from './VenueRow';

const keyOf = ({ kind, id }: SavedItem): string => `${kind} ${id}`;

interface Props {
  entries: SavedEntry[] | undefined;
  error: Error | null;
  refetch: () => unknown;
  isFocused: boolean;
}

export const SavedList = memo(function SavedList({
  entries,
  error,
  refetch,
  isFocused,
}: Props): ReactElement {
  const shows = useShowList();
  const showEntries = useHeld(shows.data, isFocused);
  const { model } = useSettings();
  const snapshot = useSnapshotDate();
  const run = useMutation({ mutationFn: useRunAdvisory().run, scope: { id: 'run again' } });
  const { progress, backUp, openFile, dialog } = useBackup();
  const importer = useImport(openFile);
  const fits = useFits();
  const [filter, setFilter] = useState('');
  const [hasMenu, setHasMenu] = useState(false);
  /** The ids ticked for Compare, or null when not choosing. */
  const [chosen, setChosen] = useState<string[] | null>(null);
  /** A new list draws one screenful, where the old would turn each of its many ticks into a whole row. */
  const [listKey, setListKey] = useState(0);
  const items = useMemo(() => savedItemsOf(entries ?? [], showEntries ?? []), [entries, showEntries]);
  const shown = matching(items, useDeferredValue(filter)).filter(({ kind }) => !chosen || kind === 'venue');
  const inView = useRowsInView(shown.length);

  function renderItem({ item, index }: ListRenderItemInfo<SavedItem>): ReactElement {
    if (item.kind === 'show') return <ShowRow item={item} />;
    if (!chosen) {
      const { summary } = item.entry;
      return (
        <VenueRow
          item={item}
          reviewsPlan={Boolean(item.plan) && isFocused && inView.includes(index)}
          isOutdated={Boolean(summary && snapshot && summary.dataSnapshot < snapshot)}
          onRunAgain={run.mutate}
        />
      );
    }
    const ticked = chosen.includes(item.id);
    return (
      <Toggle
        kind="checkbox"
        label={item.name}
        detail={describeEntry(item.entry)}
        value={ticked}
        disabled={!item.entry.summary || (!ticked && chosen.length === MAX_COMPARED)}
        onChange={() => {
          setChosen(ticked ? chosen.filter((id) => id !== item.id) : [...chosen, item.id]);
          if (!ticked) fits.prepare(item.id);
        }}
      />
    );
  }

  function compare(ids: string[]): void {
    router.navigate(`/compare?ids=${ids.join(',')}`);
    startTransition(() => {
      setChosen(null);
      setListKey(listKey + 1);
    });
  }

  function whenEmpty(): ReactElement {
    if (error) return <ErrorState title="Couldn’t read your advisories" error={error} onRetry={refetch} />;
    if (!entries) return <LoadingState label="Reading your advisories…" />;
    if (items.length > 0)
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
          : `${count} of ${MAX_SAVED} saved. Counts: TV 14–36, by ${ESTIMATE_NAMES[model]}.`}
      </Text>
    </Column>
  );

  return (
    <Screen
      title="Saved"
      scroll={false}
      action={
        !chosen && (
          <>
            {count >= MIN_COMPARED && <Button kind="plain" label="Compare" onPress={() => setChosen([])} />}
            <Button kind="plain" label="Import" onPress={importer.pick} />
            <Button kind="plain" icon="plus" label="Add" onPress={() => setHasMenu(true)} />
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
      {/* Above the list, so that they show however far it is scrolled. */}
      <Column style={[CONTENT_STYLE, { paddingBottom: 0 }]}>
        {progress !== null && <ProgressBar label="Working through the venues" done={progress} />}
        {importer.status && <Notice message={importer.status} />}
        {run.isPending && <Notice message={`Rating channels at ${run.variables.place.label}…`} />}
        {run.isError && (
          <Notice kind="warning" message={run.error.message}>
            <Button kind="plain" label="Close" onPress={run.reset} />
          </Notice>
        )}
        {shows.isError && !error && (
          <Notice kind="warning" message="Couldn’t read your plans.">
            <Button kind="plain" icon="refresh" label="Retry" onPress={shows.refetch} />
          </Notice>
        )}
      </Column>
      <FlatList
        key={listKey}
        data={shown}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={items.length > 0 ? header : null}
        ListEmptyComponent={whenEmpty()}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        windowSize={5}
        {...inView.listProps}
      />
      {hasMenu && (
        <Menu
          title="Add to Saved"
          items={[
            {
              label: 'Paste a list',
              detail: 'Your own frequencies, as a show',
              icon: 'sheet',
              onPress: importer.paste,
            },
            {
              label: 'Plan several places',
              detail: 'A tour, or a day of moves',
              icon: 'map',
              onPress: () => router.navigate('/show/new'),
            },
          ]}
          onClose={() => setHasMenu(false)}
        />
      )}
      {dialog}
      {importer.dialog}
    </Screen>
  );
});
