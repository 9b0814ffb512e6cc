import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { plainWords } from '@/core/base/text';
import { problemWith } from '@/core/exchange/itinerary/matchStops';
import { useSuggestions } from '@/state/useSuggestions';
import type { SavedEntry } from '@/storage/summaries';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { ListItem } from '@/ui/ListItem';
import { PlaceList } from '../../shared/PlaceList';
import { describeEntry } from '../../shared/savedWords';
import { DateField } from '../DateField';
import { stopAtSaved, type DraftStop } from './draft';

const MOST_SAVED = 3;

interface Props {
  stop: DraftStop;
  entries: SavedEntry[];
  /** Null takes the stop out. */
  onChange: (stop: DraftStop | null) => void;
  onClose: () => void;
}

export function CorrectDialog({ stop, entries, onChange, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState(stop.text);
  const { places, problem, searchNow } = useSuggestions(typed, true);
  const country = stop.place?.country ?? 'US';
  const saved = entries.filter(({ name, summary }) => {
    const words = plainWords(`${name} ${summary?.place.label}`).join(' ');
    return summary && plainWords(typed).every((word) => words.includes(word));
  });

  return (
    <Dialog
      title="Correct this stop"
      onClose={onClose}
      footer={
        <>
          <Button grow icon="trash" label="Take it out" onPress={() => onChange(null)} />
          {country !== 'US' && (
            <Button
              grow
              icon="book"
              label="Region Rules"
              onPress={() => {
                onClose();
                router.navigate(`/rules/${country}`);
              }}
            />
          )}
        </>
      }
    >
      <DateField date={stop.date} onSet={(date) => onChange({ ...stop, date })} />
      <Field
        label="Place"
        icon="search"
        hint="A venue, town, ZIP, map link or coordinates"
        error={problem}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={searchNow}
        selectTextOnFocus
      />
      <View>
        {saved.slice(0, MOST_SAVED).map((entry) => (
          <ListItem
            key={entry.id}
            icon="bookmark"
            title={entry.name}
            detail={`Saved · ${describeEntry(entry)}`}
            onPress={() => onChange({ ...stopAtSaved(entry), text: stop.text, date: stop.date })}
          />
        ))}
        <PlaceList
          icon="pin"
          places={places ?? []}
          onPick={(place) => onChange({ ...stop, place, problem: problemWith(place), savedId: undefined })}
        />
      </View>
    </Dialog>
  );
}
