import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { messageOf } from '@/core/base/errors';

export interface NamePromptProps {
  title: string;
  action?: string;
  field?: Partial<ComponentProps<typeof Field>>;
  name: string;
  /** Rejects with the reason if the name won't do. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a name. If saving fails, it says why and keeps the text. */
export function NamePrompt({
  title,
  action = 'Save name',
  field,
  name,
  onSave,
  onClose,
}: NamePromptProps): ReactElement {
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();
  const save = (): Promise<void> =>
    onSave(text).then(onClose, (failure: unknown) => setError(messageOf(failure)));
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
        {...field}
      />
      <Button kind="primary" label={action} onPress={save} />
    </Dialog>
  );
}
