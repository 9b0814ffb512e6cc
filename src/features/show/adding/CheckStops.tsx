import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SURROUNDINGS_NAMES } from '@/core/advisory/venue';
import { countOf, formatDate } from '@/core/base/format';
import { plainWords } from '@/core/base/text';
import { isCentre, stopName } from '@/core/exchange/itinerary/matchStops';
import { DOUBT_OPENING } from '@/core/places/place';
import { useGear } from '@/state/useGear';
import type { OpenShow } from '@/state/useShow';
import type { SavedEntry } from '@/storage/summaries';
import { MAX_SAVED } from '@/storage/venues';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Column, Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { SURROUNDINGS_OPTIONS } from '../../shared/SurroundingsControl';
import { Progress } from '../Progress';
import { CorrectDialog } from './CorrectDialog';
import {
  byNewVenue,
  EMPTY_DRAFT,
  savedOf,
  toggled,
  type DraftProps,
  type DraftStop,
  type Found,
} from './draft';
import { usePlanStops } from './usePlanStops';

function describeMatch({ place }: DraftStop, saved: SavedEntry | undefined): string {
  if (saved) return `Saved · ${SURROUNDINGS_NAMES[saved.surroundings]}`;
  if (!place || !isCentre(place)) return 'Exact place';
  return place.kind === 'zip' ? 'ZIP centre only' : 'Town centre only';
}

interface MatchesProps {
  stops: DraftStop[];
  entries: SavedEntry[];
  onPick: (stop: DraftStop) => void;
}

const Matches = memo(function Matches({ stops, entries, onPick }: MatchesProps): ReactElement[] {
  return stops.map((stop, index) => {
    const { text, date, place, problem } = stop;
    const saved = savedOf(stop, entries);
    const name = saved?.name ?? stopName(stop);
    const isAsWritten = plainWords(text).every((word) => plainWords(name).includes(word));
    const doubt = !saved && place?.note?.startsWith(DOUBT_OPENING) ? place.note : undefined;
    return (
      <ListItem
        key={index}
        icon={problem || doubt ? 'alert' : saved ? 'bookmark' : 'pin'}
        title={name}
        detail={problem ?? doubt ?? (isAsWritten ? undefined : `For “${text}”`)}
        onPress={() => onPick(stop)}
      >
        <Row wrap>
          {date && <Text variant="label">{formatDate(date)}</Text>}
          {place && !problem && (
            <Chip
              label={describeMatch(stop, saved)}
              kind={saved ? 'accent' : isCentre(place) ? 'dashed' : 'neutral'}
            />
          )}
        </Row>
      </ListItem>
    );
  });
});

interface Props extends DraftProps {
  found: Found;
  open: OpenShow | undefined;
}

export function CheckStops({ draft, found, change, entries, open }: Props): ReactElement {
  const { stops, skipped } = found;
  const { items } = useGear();
  const { plan, progress, cancel } = usePlanStops(open, entries);
  const [picked, setPicked] = useState<DraftStop>();

  async function planAndOpen(): Promise<void> {
    const id = await plan(draft, found);
    if (!id) return;
    router.dismissTo(`/show/${id}`);
    change(EMPTY_DRAFT);
  }

  // What is being planned is the list as it stood, so a change to it stops the work.
  const edit: DraftProps['change'] = (changes) => {
    cancel();
    change(changes);
  };
  const plannable = stops.filter(({ problem }) => !problem).length;
  const [newCount, room] = [byNewVenue(stops, entries).length, Math.max(0, MAX_SAVED - entries.length)];
  const lacksRoom = newCount > room && progress === null;
  const lacksGear = !open && items.every(({ id }) => draft.leftGearIds.includes(id));

  return (
    <Screen
      title="Check the stops"
      back="/saved"
      footer={
        progress === null ? (
          <>
            <Button label="Edit the list" onPress={() => change({ found: null })} />
            <Button
              grow
              kind="primary"
              icon="faders"
              label={`${open ? 'Add' : 'Plan'} ${countOf(stops.length, 'stop')}`}
              disabled={(open ? stops.length : plannable) === 0 || lacksRoom || lacksGear}
              onPress={planAndOpen}
            />
          </>
        ) : (
          <Progress label="Planning" done={progress} onCancel={cancel} />
        )
      }
    >
      {lacksRoom && (
        <Notice
          kind="warning"
          title="Saved lacks the room"
          message={`These stops need ${countOf(newCount, 'new venue')}, and Saved has room for ${room} of its ${MAX_SAVED}. Delete ${newCount - room} there, or take out stops. This list will wait.`}
        >
          <Button
            kind="plain"
            icon="bookmark"
            label="Go to Saved"
            onPress={() => router.dismissTo('/saved')}
          />
        </Notice>
      )}
      <Column>
        <Text variant="title" level={2}>
          {plannable === stops.length
            ? `${countOf(plannable, 'stop')} found`
            : `${plannable} of ${stops.length} stops can be planned`}
        </Text>
        <Text variant="small" color="muted">
          Tap one to correct it. What is allowed can change within a few miles, so an exact place is safer
          than a centre.
        </Text>
        <View>
          <Matches stops={stops} entries={entries} onPick={setPicked} />
        </View>
        {skipped.length > 0 && (
          <Text
            variant="small"
            color="muted"
          >{`Left out as titles or days off: ${skipped.join(' · ')}`}</Text>
        )}
      </Column>
      {newCount > 0 && (
        <Section title={`Surroundings at the ${newCount === 1 ? 'new venue' : `${newCount} new venues`}`}>
          <Segmented
            label="Surroundings"
            options={SURROUNDINGS_OPTIONS}
            value={draft.surroundings}
            onChange={(surroundings) => edit({ surroundings })}
          />
        </Section>
      )}
      {!open && (items.length > 1 || lacksGear) && (
        <Section title="Gear to take" gap="none">
          {items.map(({ id, nickname, quantity }) => (
            <Toggle
              key={id}
              kind="checkbox"
              label={`${nickname} × ${quantity}`}
              value={!draft.leftGearIds.includes(id)}
              onChange={() => edit({ leftGearIds: toggled(draft.leftGearIds, id) })}
            />
          ))}
        </Section>
      )}
      {picked && (
        <CorrectDialog
          stop={picked}
          entries={entries}
          onClose={() => setPicked(undefined)}
          onChange={(corrected) => {
            setPicked(undefined);
            edit({
              found: {
                ...found,
                stops: stops.flatMap((stop) => (stop === picked ? (corrected ?? []) : stop)),
              },
            });
          }}
        />
      )}
    </Screen>
  );
}
