import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import type { JobProps } from './JobRoute';
import { useSaveNow } from '@/state/useJob';

const PART_NAMES = { survey: 'site findings', plan: 'plan' };

/** Says when a result is not saved, or a part of it could not be read. */
export function SaveProblems({ job }: JobProps): ReactElement | null {
  const saveNow = useSaveNow();
  const { unsaved, damaged } = job;

  if (unsaved) {
    return (
      <Notice kind="warning" title="Not saved" message={unsaved.message}>
        <Row wrap>
          {unsaved.isFull && (
            <Button
              label="Choose what to delete"
              onPress={() => router.navigate(`/advisory/${job.advisory.id}/make-room`)}
            />
          )}
          <Button label="Save now" onPress={() => saveNow(job)} />
        </Row>
      </Notice>
    );
  }
  if (damaged.length === 0) return null;
  const parts = damaged.map((part) => PART_NAMES[part]).join(' and ');
  return (
    <Notice
      kind="warning"
      message={`The saved ${parts} of this advisory couldn’t be read. Restore a backup, or enter it again.`}
    />
  );
}
