import { router } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DOUBT_OPENING, type Place } from '@/core/places/place';
import { PLACE_NOT_FOUND } from '@/core/places/searchErrors';
import { COUNTRIES, COUNTRY_NAMES, type Country } from '@/core/regions/countries';
import { useIsOffline } from '@/services/network';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Column, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { EmptyState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useGear } from '@/state/useGear';
import { useRunAdvisory } from '@/state/useRunAdvisory';
import { useChangeSettings, useSettings } from '@/state/useSettings';
import { useSavedList } from '@/state/useVenue';
import type { SavedEntry } from '@/storage/summaries';
import { describeEntry } from '../shared/savedWords';
import { PlaceList } from '../shared/PlaceList';
import { isNamed, savedMatches } from '../shared/savedMatches';
import { useSuggestions } from '@/state/useSuggestions';

const MAX_RECENT = 8;
const COUNTRY_OPTIONS = COUNTRIES.map((country) => ({ value: country, label: country }));

export function ScoutScreen(): ReactElement {
  const { lastCountry, recentSearches, searchOnDevice } = useSettings();
  const changeSettings = useChangeSettings();
  const isOffline = useIsOffline();
  const canSearch = !isOffline || searchOnDevice;
  const [text, setText] = useState('');
  const [orElse, setOrElse] = useState<string>();
  const [foreign, setForeign] = useState<Place | null>(null);
  // Saved is read once the first screen shows.
  const entries = useSavedList(useDeferredValue(true, false)).data ?? [];
  const saved = savedMatches(entries, text);
  const suggestions = useSuggestions(text, canSearch);
  const run = useRunAdvisory(({ place }) => {
    const others = recentSearches.filter(({ id }) => id !== place.id);
    changeSettings({ recentSearches: [place, ...others].slice(0, MAX_RECENT) });
    setText('');
  });

  const { prepare } = run;
  const likeliest = suggestions.places?.[0];
  useEffect(() => {
    if (likeliest?.country === 'US') prepare(likeliest);
  }, [likeliest, prepare]);

  function chooseCountry(country: Country): void {
    setForeign(null);
    changeSettings({ lastCountry: country });
    if (country !== 'US') router.navigate(`/rules/${country}`);
  }

  function pick(place: Place): void {
    Keyboard.dismiss();
    if (place.country === 'US') run.start({ place });
    else setForeign(place);
  }

  function open({ id }: SavedEntry): void {
    Keyboard.dismiss();
    setText('');
    router.navigate(`/advisory/${id}`);
  }

  /** A saved venue wins when the text means it, and not when it merely shares a word, such as its city. */
  async function search(): Promise<void> {
    const named = saved.find((entry) => isNamed(entry, text));
    if (named) return open(named);
    const places = await suggestions.searchNow();
    if (!places) return;
    const best = places.at(0);
    const meant = saved.find(({ summary }) => !best || summary?.place.id === best.id);
    if (meant) open(meant);
    else if (best?.orElse) setOrElse(best.orElse);
    else if (best) pick(best);
  }

  function type(typed: string): void {
    if (run.isError) run.reset();
    // Only US places are searched, so typing goes back to that country without a tap.
    if (lastCountry !== 'US') changeSettings({ lastCountry: 'US' });
    setOrElse(undefined);
    setText(typed);
  }

  function results(): ReactElement | null {
    if (run.isPending) return <LoadingState label={`Rating channels at ${run.variables.place.label}…`} />;
    if (run.isError) {
      return (
        <Notice
          kind="warning"
          title={`Couldn’t rate ${run.variables.place.label}`}
          message={run.error.message}
        >
          <Button label="Retry" icon="refresh" onPress={() => run.start(run.variables)} />
        </Notice>
      );
    }
    if (suggestions.problem) {
      if (suggestions.problem === PLACE_NOT_FOUND && saved.length > 0) return null;
      return (
        <Notice kind="warning" message={suggestions.problem}>
          <Button kind="plain" label="Retry" icon="refresh" onPress={suggestions.searchNow} />
        </Notice>
      );
    }
    if (suggestions.places) {
      return (
        <Section title="Suggestions" gap="none">
          {orElse && <Notice message={`${DOUBT_OPENING} ${orElse}. Pick a place, or type more.`} />}
          <PlaceList places={suggestions.places} icon="pin" disabled={!suggestions.isCurrent} onPick={pick} />
        </Section>
      );
    }
    if (!canSearch || saved.length > 0) return null;
    if (recentSearches.length === 0) return <FirstSearch />;
    const clear = (
      <Button kind="plain" label="Clear" onPress={() => changeSettings({ recentSearches: [] })} />
    );
    return (
      <Section title="Recent searches" gap="none" aside={clear}>
        <PlaceList places={recentSearches} icon="clock" onPick={pick} />
      </Section>
    );
  }

  return (
    <Screen title="Scout">
      <Column gap="md">
        <Segmented label="Country" options={COUNTRY_OPTIONS} value={lastCountry} onChange={chooseCountry} />
        <Field
          label="Where is the job?"
          icon="search"
          placeholder={canSearch || entries.length === 0 ? 'US city, venue, ZIP or address' : 'A saved venue'}
          value={text}
          onChangeText={type}
          onSubmitEditing={() => void search()}
          blurOnSubmit={false}
          readOnly={!canSearch && entries.length === 0}
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          clearButtonMode="while-editing"
        />
        {isOffline && (
          <Notice message="No connection — saved advisories are in Saved">
            {!searchOnDevice && (
              <Button
                kind="primary"
                label="Search on this device"
                onPress={() => changeSettings({ searchOnDevice: true })}
              />
            )}
          </Notice>
        )}
        {lastCountry !== 'US' && (
          <Notice
            message={`${COUNTRY_NAMES[lastCountry]} has band rules only. Channel ratings cover the US.`}
          >
            <Button
              kind="plain"
              icon="book"
              label="Open Region Rules"
              onPress={() => chooseCountry(lastCountry)}
            />
          </Notice>
        )}
      </Column>
      {saved.length > 0 && !run.isPending && (
        <Section title="Saved venues" gap="none" testID="venue-suggestions">
          {saved.map((entry) => (
            <ListItem
              key={entry.id}
              icon="bookmark"
              title={entry.name}
              detail={describeEntry(entry)}
              onPress={() => open(entry)}
            />
          ))}
        </Section>
      )}
      {results()}
      {foreign && (
        <Dialog title={`Switch to ${COUNTRY_NAMES[foreign.country]}?`} onClose={() => setForeign(null)}>
          <Text>{`${foreign.label} is outside the US, so it gets no channel ratings. You can check your gear against its band rules.`}</Text>
          <Button kind="primary" label="Switch country" onPress={() => chooseCountry(foreign.country)} />
        </Dialog>
      )}
    </Screen>
  );
}

function FirstSearch(): ReactElement {
  const hasGear = useGear().items.length > 0;
  return (
    <EmptyState
      icon="scan"
      title="Where can I tune here?"
      message="Type a city, venue, ZIP or airport code, or paste coordinates, a map link or the address on your call sheet."
    >
      {!hasGear && <Button label="Add your gear" icon="plus" onPress={() => router.navigate('/gear/new')} />}
    </EmptyState>
  );
}
