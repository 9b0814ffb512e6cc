import { useState, type ReactElement } from 'react';
import { recordNameSchema } from '@/core/advisory/venue';
import { useChangeVenue } from '@/state/useVenue';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { messageOf, notify } from '@/ui/toast';

interface Props {
  title: string;
  name: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Names a venue or a show. If saving fails, it says why and keeps the text. */
export function NameDialog({ title, name, onSave, onClose }: Props): ReactElement {
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();

  async function save(): Promise<void> {
    const parsed = recordNameSchema.safeParse(text);
    if (!parsed.success) return setError(parsed.error.issues[0].message);
    try {
      await onSave(parsed.data);
    } catch (failure) {
      return setError(messageOf(failure));
    }
    onClose();
    notify(`Saved as “${parsed.data}”`);
  }

  return (
    <Dialog title={title} onClose={onClose}>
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

/** Names the venue with this id. */
export function RenameDialog({
  id,
  ...rest
}: Pick<Props, 'name' | 'onClose'> & { id: string }): ReactElement {
  const changeVenue = useChangeVenue();
  return (
    <NameDialog title="Name this advisory" onSave={(name) => changeVenue(id, () => ({ name }))} {...rest} />
  );
}
