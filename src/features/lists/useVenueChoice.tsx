import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { Venue } from '@/core/advisory/venue';
import type { Place } from '@/core/places/place';
import { useSuggestions } from '@/state/useSuggestions';
import { useSavedList } from '@/state/useVenue';
import type { SavedEntry } from '@/storage/summaries';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Column, Panel, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { PlaceList } from '../shared/PlaceList';
import { savedMatches } from '../shared/savedMatches';
import { describeEntry } from '../shared/savedWords';

const RECENT_COUNT = 3;

export type VenueChoice = { name: string; detail?: string } & ({ venueId: string } | { place: Place });

const savedChoice = (entry: SavedEntry): VenueChoice => ({
  venueId: entry.id,
  name: entry.name,
  detail: describeEntry(entry),
});

/** The venue of a show from a file: the one that is open, or else the file's place, until the user says otherwise. */
export function useVenueChoice(
  filePlace = '',
  here?: Venue,
): { choice: VenueChoice | undefined; field: ReactElement } {
  const { data: all = [], isPending } = useSavedList();
  const saved = all.filter(({ summary }) => summary);
  const [text, setText] = useState(filePlace);
  const [picked, setPicked] = useState<VenueChoice | undefined>(
    here && { venueId: here.id, name: here.name },
  );
  const [isAsking, setAsking] = useState(false);
  const { places: found = [], isCurrent, problem, searchNow } = useSuggestions(text, !picked);
  const places = found.filter(({ country }) => country === 'US');

  function fromFile(place: Place): VenueChoice {
    const entry = saved.find(({ summary }) => summary?.place.id === place.id);
    const detail = `The file says “${filePlace}”`;
    return entry ? { ...savedChoice(entry), detail } : { place, name: place.label, detail };
  }

  function pick(next: VenueChoice): void {
    Keyboard.dismiss();
    setPicked(next);
  }

  function ask(typed: string): void {
    setAsking(true);
    setPicked(undefined);
    setText(typed);
  }

  const choice =
    picked ?? (!isAsking && found[0]?.country === 'US' && !found[0].orElse ? fromFile(found[0]) : undefined);
  if (choice) {
    const field = (
      <Panel>
        <Row>
          <Icon name="pin" />
          <Column grow gap="none">
            <Text variant="strong">{choice.name}</Text>
            {choice.detail ? (
              <Text variant="small" color="muted">
                {choice.detail}
              </Text>
            ) : null}
          </Column>
          <Button kind="plain" label="Change" aria-label="Change the venue" onPress={() => ask(text)} />
        </Row>
      </Panel>
    );
    return { choice, field };
  }

  const matches = text.trim() ? savedMatches(saved, text) : saved.slice(0, RECENT_COUNT);
  const abroad = found.length > 0 && places.length === 0 ? 'Plans are made for US venues only.' : undefined;
  const field = (
    <Column>
      {!isPending && (
        <Field
          label="Where is the show?"
          icon="search"
          placeholder="Venue, town or ZIP code"
          autoFocus={isAsking || (saved.length === 0 && !filePlace)}
          selectTextOnFocus
          enterKeyHint="search"
          error={matches.length === 0 ? (problem ?? abroad) : undefined}
          value={text}
          onChangeText={ask}
          onSubmitEditing={searchNow}
        />
      )}
      <View>
        {matches.map((entry) => (
          <ListItem
            key={entry.id}
            icon="bookmark"
            title={entry.name}
            detail={describeEntry(entry)}
            onPress={() => pick(savedChoice(entry))}
          />
        ))}
        <PlaceList
          places={places}
          icon="pin"
          disabled={!isCurrent}
          onPick={(place) => pick({ place, name: place.label, detail: place.note })}
        />
      </View>
    </Column>
  );
  return { choice, field };
}
