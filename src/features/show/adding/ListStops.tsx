import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { InputError } from '@/core/base/errors';
import { matchStops } from '@/core/exchange/itinerary/matchStops';
import { checkItinerarySize, readItinerary, type Itinerary } from '@/core/exchange/itinerary/readItinerary';
import { checkStopCount } from '@/core/plan/tour/stops';
import { dayOf } from '@/core/scans/days';
import { CAN_DROP_FILES, useFileDrop } from '@/services/fileDrop';
import { pickFiles } from '@/services/files';
import type { PickedFile } from '@/services/fileTypes';
import { geocoder } from '@/services/geocoder';
import type { OpenShow } from '@/state/useShow';
import { pause } from '@/services/pause';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Toggle } from '@/ui/Toggle';
import { PasteField } from '../../shared/PasteField';
import { describeEntry } from '../../shared/savedWords';
import { stopAtSaved, toggled, withSaved, type DraftProps } from './draft';

const FIRST_SAVED = 8;

interface Props extends DraftProps {
  title: string;
  open: OpenShow | undefined;
}

export function ListStops({ title, open, draft, change, entries }: Props): ReactElement {
  const { text, tickedIds } = draft;
  const [listsAll, setListsAll] = useState(false);
  const offered = entries.filter(
    ({ id, summary }) => summary && !open?.show.stops.some(({ venueId }) => venueId === id),
  );
  const ticked = tickedIds.flatMap((id) => offered.find((entry) => entry.id === id) ?? []);

  async function read(file: PickedFile | null): Promise<Itinerary> {
    const today = dayOf(new Date());
    if (file) {
      checkItinerarySize(file.size, file.name);
      return readItinerary(await file.bytes(), today, file.name);
    }
    if (text.trim()) return readItinerary(text, today);
    if (ticked.length === 0) throw new InputError('Type or paste a place on each line.');
    return { stops: [], skipped: [], title: null };
  }

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(file: PickedFile | null) {
      const itinerary = await read(file);
      checkStopCount(itinerary.stops.length + ticked.length + (open?.show.stops.length ?? 0));
      const matches = await matchStops(
        { search: (...query) => pause().then(() => geocoder.search(...query)) },
        itinerary.stops,
      );
      const stops = [...matches.map((match) => withSaved(match, entries)), ...ticked.map(stopAtSaved)];
      change({ found: { ...itinerary, stops } });
    },
  });
  const take = ([file]: PickedFile[]): void => file && mutate(file);
  const isDragging = useFileDrop(take);

  return (
    <Screen
      title={title}
      back="/saved"
      footer={
        <Button
          grow
          kind="primary"
          icon="search"
          label={isPending ? 'Finding the stops…' : 'Find the stops'}
          disabled={isPending}
          onPress={() => mutate(null)}
        />
      }
    >
      {isDragging && <Notice message="Drop the itinerary to read it." />}
      <PasteField
        label="Itinerary"
        placeholder={'Fri 3/12 Ryman Auditorium, Nashville, TN\nSat 3/13 OFF\nSun 3/14 Marietta, GA'}
        hint={`A place on each line, with or without dates, or a table.${CAN_DROP_FILES ? ' You can drop a file here.' : ''}`}
        style={{ minHeight: 200 }}
        error={error?.message}
        value={text}
        onChangeText={(typed) => {
          reset();
          change({ text: typed });
        }}
      >
        <Button
          kind="plain"
          icon="import"
          label="Choose a file"
          onPress={async () => take(await pickFiles(false))}
        />
      </PasteField>
      {offered.length > 0 && (
        <Section title="Or tick saved venues, in order" gap="none">
          {offered.slice(0, listsAll ? undefined : FIRST_SAVED).map((entry) => (
            <Toggle
              key={entry.id}
              kind="checkbox"
              label={entry.name}
              detail={describeEntry(entry)}
              value={tickedIds.includes(entry.id)}
              onChange={() => change({ tickedIds: toggled(tickedIds, entry.id) })}
            />
          ))}
          {!listsAll && offered.length > FIRST_SAVED && (
            <Button
              kind="plain"
              icon="down"
              label={`Show all ${offered.length}`}
              onPress={() => setListsAll(true)}
            />
          )}
        </Section>
      )}
    </Screen>
  );
}
