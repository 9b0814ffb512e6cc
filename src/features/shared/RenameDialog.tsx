import type { ReactElement } from 'react';
import { recordNameSchema } from '@/core/advisory/venue';
import { InputError } from '@/core/base/errors';
import { useChangeVenue } from '@/state/useVenue';
import { notify } from '@/ui/toast';
import { NamePrompt, type NamePromptProps } from './NamePrompt';

/** Names a venue or a show. */
export function NameDialog({ onSave, ...rest }: NamePromptProps): ReactElement {
  async function save(text: string): Promise<void> {
    const { data: name, error } = recordNameSchema.safeParse(text);
    if (error) throw new InputError(error.issues[0].message);
    await onSave(name);
    notify(`Saved as “${name}”`);
  }
  return <NamePrompt onSave={save} {...rest} />;
}

/** Names the venue with this id. */
export function RenameDialog({
  id,
  ...rest
}: Pick<NamePromptProps, 'name' | 'onClose'> & { id: string }): ReactElement {
  const changeVenue = useChangeVenue();
  return (
    <NameDialog title="Name this advisory" onSave={(name) => changeVenue(id, () => ({ name }))} {...rest} />
  );
}
