import { useState, type ReactElement } from 'react';
import { recordNameSchema } from '@/core/advisory/venue';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { messageOf, notify } from '@/ui/toast';
import { useChangeVenue } from '@/state/useVenue';

interface Props {
  id: string;
  name: string;
  onClose: () => void;
}

export function RenameDialog({ id, name, onClose }: Props): ReactElement {
  const changeVenue = useChangeVenue();
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();

  async function save(): Promise<void> {
    const parsed = recordNameSchema.safeParse(text);
    if (!parsed.success) return setError(parsed.error.issues[0].message);
    try {
      await changeVenue(id, () => ({ name: parsed.data }));
    } catch (failure) {
      return setError(messageOf(failure));
    }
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
