import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { ProgressBar } from '@/ui/States';

interface Props {
  label: string;
  done: number;
  onCancel: () => void;
}

/** Takes the place of a screen's buttons while it works. */
export function Progress({ label, done, onCancel }: Props): ReactElement {
  return (
    <Row grow gap="lg">
      <Column grow>
        <ProgressBar label={label} done={done} />
      </Column>
      <Button label="Cancel" onPress={onCancel} />
    </Row>
  );
}
