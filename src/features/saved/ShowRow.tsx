import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useDeleteSaved } from '@/state/useDeleteSaved';
import { showQuery, useShowActions } from '@/state/useShow';
import { useStore } from '@/state/useStore';
import { Text } from '@/ui/Text';
import { useSendShow } from '../backup/useSend';
import { NameDialog } from '../shared/RenameDialog';
import type { ShowItem } from './savedItems';
import { SavedRow } from './SavedRow';

export const ShowRow = memo(function ShowRow({ item }: { item: ShowItem }): ReactElement {
  const { id, name, extent, stopNames } = item;
  const store = useStore();
  const client = useQueryClient();
  const { save } = useShowActions();
  const { deleteShow } = useDeleteSaved();
  const sendShow = useSendShow();
  const [renaming, setRenaming] = useState(false);
  const rename = async (newName: string): Promise<void> =>
    save({ ...(await client.fetchQuery(showQuery(store, id))), name: newName });
  return (
    <>
      <SavedRow
        name={name}
        onOpen={() => router.navigate(`/show/${id}`)}
        onRename={() => setRenaming(true)}
        onDelete={() => deleteShow(id, name)}
        actions={[{ label: 'Send to a colleague’s app', icon: 'share', onPress: () => sendShow(id) }]}
      >
        <Text variant="label">{`Show · ${extent}`}</Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {stopNames.join(' · ')}
        </Text>
      </SavedRow>
      {renaming && (
        <NameDialog title="Name this show" name={name} onSave={rename} onClose={() => setRenaming(false)} />
      )}
    </>
  );
});
