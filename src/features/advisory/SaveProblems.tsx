import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { notify, notifyError } from '@/ui/toast';
import type { JobProps } from '../shared/JobRoute';
import { useAddJob } from '../shared/useJob';

const PART_NAMES = { survey: 'site findings', plan: 'plan' };

/** Says when a result is not saved, or a part of it could not be read. */
export function SaveProblems({ job }: JobProps): ReactElement | null {
  const addJob = useAddJob();
  const { unsaved, damaged } = job;

  async function saveNow(): Promise<void> {
    const { unsaved: still } = await addJob(job);
    if (still) notifyError(still.message);
    else notify('Saved');
  }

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
          <Button label="Save now" onPress={saveNow} />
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
