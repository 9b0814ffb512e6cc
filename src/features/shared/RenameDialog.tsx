import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { advisoryNameSchema } from '@/core/advisory/advisory';
import { renameJob } from '@/storage/jobs';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { messageOf, notify } from '@/ui/toast';
import { jobQuery, SAVED_KEY, type OpenJob } from '@/state/useJob';
import { useStore } from '@/state/useStore';

interface Props {
  id: string;
  name: string;
  onClose: () => void;
}

export function RenameDialog({ id, name, onClose }: Props): ReactElement {
  const store = useStore();
  const client = useQueryClient();
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();

  async function save(): Promise<void> {
    const parsed = advisoryNameSchema.safeParse(text);
    if (!parsed.success) return setError(parsed.error.issues[0].message);
    try {
      await store.write((db) => renameJob(db, id, parsed.data));
    } catch (failure) {
      return setError(messageOf(failure));
    }
    client.setQueryData<OpenJob>(
      jobQuery(store, id).queryKey,
      (job) => job && { ...job, advisory: { ...job.advisory, name: parsed.data } },
    );
    await client.invalidateQueries({ queryKey: SAVED_KEY });
    onClose();
    notify(`Saved as “${parsed.data}”`);
  }

  return (
    <Dialog title="Name this advisory" onClose={onClose}>
      <Field
        label="Name"
        value={text}
        onChangeText={setText}
        error={error}
        onSubmitEditing={save}
        autoFocus
        selectTextOnFocus
      />
      <Button kind="primary" label="Save name" onPress={save} />
    </Dialog>
  );
}
