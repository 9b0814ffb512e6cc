import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useChangeJob } from '@/state/useJob';

export function DeafScanNotice({ outlook }: { outlook: Outlook }): ReactElement | null {
  const changeJob = useChangeJob(outlook.advisory.id);
  if (!outlook.scanInDoubt) return null;
  const confirm = (): Promise<void> =>
    changeJob(({ survey }) => ({
      survey: { ...survey, scan: survey.scan && { ...survey.scan, confirmed: true } },
    }));
  return (
    <Notice
      kind="warning"
      title="Was the antenna connected?"
      message="A scan saw none of the strong stations expected in its range. It clears no channel until you confirm it."
    >
      <Button label="The scan is sound" onPress={confirm} />
    </Notice>
  );
}
