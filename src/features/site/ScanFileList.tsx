import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { formatDate } from '@/core/base/format';
import { channelRuns } from '@/core/regions/channels';
import { judgeFile } from '@/core/scans/judgeFile';
import type { ScanFile } from '@/core/scans/scanFile';
import { withoutScan, withScans } from '@/core/survey/survey';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { notifyWithUndo } from '@/ui/toast';
import { withDraft } from '@/state/unfinished';
import { useChangeVenue } from '@/state/useVenue';
import { DeafScanNotice } from './DeafScanNotice';

function describe(scan: ScanFile): string {
  const channels = channelRuns(judgeFile(scan).channels.map(({ channel }) => channel));
  return [formatDate(scan.scannedAt), channels && `TV ${channels}`, scan.note].filter(Boolean).join(' · ');
}

/** The venue's scan files, newest first. */
export function ScanFileList({
  outlook: {
    venue: { id: venueId, survey },
    findings,
  },
}: {
  outlook: Outlook;
}): ReactElement {
  const changeVenue = useChangeVenue();

  async function remove(scan: ScanFile): Promise<void> {
    await changeVenue(venueId, (venue) => ({ survey: withoutScan(venue.survey, scan.id) }));
    notifyWithUndo(`${scan.name} removed`, () =>
      withDraft({ kind: 'scan', venueId, scan }, () =>
        changeVenue(venueId, (venue) => ({ survey: withScans(venue.survey, [scan]) })),
      ),
    );
  }

  return (
    <Column>
      {[...survey.scans].reverse().map((scan) => (
        <Column key={scan.id} gap="none">
          <ListItem
            title={scan.name}
            detail={describe(scan)}
            trailing={
              <Button
                kind="plain"
                label="Remove"
                aria-label={`Remove ${scan.name}`}
                onPress={() => remove(scan)}
              />
            }
          />
          {findings.doubtedScanIds.includes(scan.id) && <DeafScanNotice venueId={venueId} scans={[scan]} />}
          {findings.scanProblems.has(scan.id) && <Notice message={findings.scanProblems.get(scan.id)} />}
        </Column>
      ))}
    </Column>
  );
}
