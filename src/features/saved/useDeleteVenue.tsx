import { useState, type ReactElement } from 'react';
import { useDeleteSaved } from '@/state/useDeleteSaved';
import { useStore } from '@/state/useStore';
import { useSavedList } from '@/state/useVenue';
import { showsAtStake, type ShowAtStake } from '@/storage/deletion';
import type { SavedEntry } from '@/storage/summaries';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { showItemOf, standsAlone } from './savedItems';

function Consequence({ show, goesToo }: ShowAtStake): ReactElement {
  const { name } = showItemOf(show, useSavedList().data ?? []);
  return (
    <Text>
      {goesToo
        ? `“${name}” has no other saved venue, so it is deleted too.`
        : `“${name}” stops here. The stop stays, but nothing will be checked there.`}
    </Text>
  );
}

interface Deletion {
  start(entry: SavedEntry): Promise<void>;
  dialog: ReactElement | undefined;
}

/** Deletes a venue at once, unless a show of its own stops there, which is named first. */
export function useDeleteVenue(): Deletion {
  const store = useStore();
  const { deleteVenue } = useDeleteSaved();
  const [asking, setAsking] = useState<{ entry: SavedEntry; shows: ShowAtStake[] }>();

  function remove({ id, name }: SavedEntry): Promise<void> {
    setAsking(undefined);
    return deleteVenue(id, name);
  }

  async function start(entry: SavedEntry): Promise<void> {
    const shows = (await store.read((db) => showsAtStake(db, entry.id))).filter(({ show }) =>
      standsAlone(show),
    );
    if (shows.length > 0) setAsking({ entry, shows });
    else await remove(entry);
  }

  const dialog = asking && (
    <Dialog title={`Delete “${asking.entry.name}”?`} onClose={() => setAsking(undefined)}>
      {asking.shows.map((each) => (
        <Consequence key={each.show.id} {...each} />
      ))}
      <Button kind="primary" icon="trash" label="Delete the venue" onPress={() => remove(asking.entry)} />
    </Dialog>
  );
  return { start, dialog };
}
