import type { ReactElement } from 'react';
import type { ScanFile } from '@/core/scans/scanFile';
import { withScanConfirmed } from '@/core/survey/survey';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useChangeVenue } from '@/state/useVenue';

export function DeafScanNotice({ venueId, scans }: { venueId: string; scans: ScanFile[] }): ReactElement {
  const changeVenue = useChangeVenue();
  const confirm = (): Promise<void> =>
    changeVenue(venueId, ({ survey }) => ({
      survey: scans.map(({ id }) => id).reduce(withScanConfirmed, survey),
    }));
  return (
    <Notice
      kind="warning"
      title="Was the antenna connected?"
      message="The scan saw none of the strong stations here. It clears nothing until you confirm it."
    >
      <Button label="The scan is sound" onPress={confirm} />
    </Notice>
  );
}
