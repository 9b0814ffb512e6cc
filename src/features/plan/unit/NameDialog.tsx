import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { messageOf } from '@/ui/toast';

interface Props {
  name: string;
  /** Rejects with the reason if the name won't do. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({ name, onSave, onClose }: Props): ReactElement {
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();
  const save = async (): Promise<void> =>
    text === name
      ? onClose()
      : onSave(text).then(onClose, (failure: unknown) => setError(messageOf(failure)));
  return (
    <Dialog title="Rename" onClose={onClose}>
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
