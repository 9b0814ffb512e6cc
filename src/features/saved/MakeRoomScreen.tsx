import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { MAX_SAVED } from '@/storage/venues';
import { Button } from '@/ui/Button';
import { ListItem } from '@/ui/ListItem';
import { CONTENT_STYLE, goBack, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { useSavedList, useSaveNow } from '@/state/useVenue';
import { describeEntry } from '../shared/savedWords';
import { useDeleteVenue } from './useDeleteVenue';

function MakeRoom({ venue }: VenueProps): ReactElement {
  const entries = useSavedList().data ?? [];
  const deletion = useDeleteVenue();
  const saveNow = useSaveNow();
  const back = `/advisory/${venue.id}`;
  const save = (): Promise<void> => saveNow(venue).then(() => goBack(back));
  return (
    <Screen
      title="Make room"
      back={back}
      scroll={false}
      footer={
        <Button
          grow
          kind="primary"
          label="Save the new advisory"
          disabled={entries.length >= MAX_SAVED}
          onPress={save}
        />
      }
    >
      <FlatList
        data={[...entries].reverse()}
        keyExtractor={({ id }) => id}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <Text style={{ paddingVertical: SPACE.md }}>
            {`${entries.length} of ${MAX_SAVED} are saved, oldest first. Delete at least one to keep “${venue.name}”.`}
          </Text>
        }
        renderItem={({ item }) => (
          <ListItem
            title={item.name}
            detail={describeEntry(item)}
            trailing={
              <Button
                label="Delete"
                aria-label={`Delete ${item.name}`}
                onPress={() => deletion.start(item)}
              />
            }
          />
        )}
      />
      {deletion.dialog}
    </Screen>
  );
}

export const MakeRoomScreen = venueRoute('Make room', MakeRoom);
