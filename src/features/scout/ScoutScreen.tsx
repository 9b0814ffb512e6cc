import { router } from 'expo-router';
import { startTransition, useDeferredValue, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { messageOf } from '@/core/base/errors';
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
import { LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useRunAdvisory } from '@/state/useRunAdvisory';
import { useAddRecentSearch, useChangeSettings, useSettings } from '@/state/useSettings';
import { useOpenVenue, useSavedList } from '@/state/useVenue';
import type { SavedEntry } from '@/storage/summaries';
import { describeEntry } from '../shared/savedWords';
import { PlaceList } from '../shared/PlaceList';
import { isNamed, savedMatches } from '../shared/savedMatches';
import { PrepareAdvisories, usePrefetchSaved } from './prepare';
import { RecentSearches } from './RecentSearches';
import { useSuggestions } from '@/state/useSuggestions';

/** Until then the dimmed row says enough, and words that only flashed would delay the advisory. */
const SAY_RATING_AFTER_MS = 300;
const COUNTRY_OPTIONS = COUNTRIES.map((country) => ({ value: country, label: country }));

export function ScoutScreen(): ReactElement {
  const { lastCountry, searchOnDevice } = useSettings();
  const addRecentSearch = useAddRecentSearch();
  const changeSettings = useChangeSettings();
  const isOffline = useIsOffline();
  const canSearch = !isOffline || searchOnDevice;
  const [text, setText] = useState('');
  const [orElse, setOrElse] = useState<string>();
  const [foreign, setForeign] = useState<Place | null>(null);
  // Saved is read once the first screen shows.
  const entries = useSavedList(useDeferredValue(true, false)).data ?? [];
  usePrefetchSaved(entries.length > 0);
  const saved = savedMatches(entries, text);
  const suggestions = useSuggestions(text, canSearch);
  const openVenue = useOpenVenue();
  const { run, rateAhead } = useRunAdvisory();
  /** A run that is taking a while, or that failed. */
  const [rating, setRating] = useState<{ place: Place; problem?: string }>();

  function chooseCountry(country: Country): void {
    setForeign(null);
    changeSettings({ lastCountry: country });
    if (country !== 'US') router.navigate(`/rules/${country}`);
  }

  async function pick(place: Place): Promise<void> {
    Keyboard.dismiss();
    if (place.country !== 'US') return setForeign(place);
    const timer = setTimeout(() => setRating({ place }), SAY_RATING_AFTER_MS);
    try {
      if (!(await run({ place }))) return;
      addRecentSearch(place);
      // The advisory is drawn first.
      startTransition(() => {
        setText('');
        setRating(undefined);
      });
    } catch (error) {
      setRating({ place, problem: messageOf(error) });
    } finally {
      clearTimeout(timer);
    }
  }

  async function open({ id }: SavedEntry): Promise<void> {
    Keyboard.dismiss();
    await openVenue(id);
    startTransition(() => setText(''));
  }

  /** A saved venue wins when the text means it, and not when it merely shares a word, such as its city. */
  async function search(): Promise<void> {
    const named = saved.find((entry) => isNamed(entry, text));
    if (named) return open(named);
    const places = await suggestions.searchNow();
    if (!places) return;
    const best = places.at(0);
    const meant = saved.find(({ summary }) => !best || summary?.place.id === best.id);
    if (meant) await open(meant);
    else if (best?.orElse) setOrElse(best.orElse);
    else if (best) await pick(best);
  }

  function type(typed: string): void {
    if (rating?.problem) setRating(undefined);
    // Only US places are searched, so typing goes back to that country without a tap.
    if (lastCountry !== 'US') changeSettings({ lastCountry: 'US' });
    setOrElse(undefined);
    setText(typed);
  }

  function results(): ReactElement | null {
    if (rating?.problem) {
      return (
        <Notice kind="warning" title={`Couldn’t rate ${rating.place.label}`} message={rating.problem}>
          <Button label="Retry" icon="refresh" onPress={() => pick(rating.place)} />
        </Notice>
      );
    }
    if (rating) return <LoadingState label={`Rating channels at ${rating.place.label}…`} />;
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
    return <RecentSearches onPick={pick} />;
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
      {saved.length > 0 && (!rating || rating.problem !== undefined) && (
        <Section title="Saved venues" gap="none" testID="venue-suggestions">
          {saved.map((entry) => (
            <ListItem
              key={entry.id}
              covers
              icon="bookmark"
              title={entry.name}
              detail={describeEntry(entry)}
              onPress={() => open(entry)}
            />
          ))}
        </Section>
      )}
      {results()}
      {canSearch && !rating && (text === '' || (suggestions.isCurrent && suggestions.places)) && (
        <PrepareAdvisories suggested={suggestions.places} rate={rateAhead} />
      )}
      {foreign && (
        <Dialog title={`Switch to ${COUNTRY_NAMES[foreign.country]}?`} onClose={() => setForeign(null)}>
          <Text>{`${foreign.label} is outside the US, so it gets no channel ratings. You can check your gear against its band rules.`}</Text>
          <Button kind="primary" label="Switch country" onPress={() => chooseCountry(foreign.country)} />
        </Dialog>
      )}
    </Screen>
  );
}
