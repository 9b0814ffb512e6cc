import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { formatDate } from '@/core/base/format';
import { isEmptySurvey } from '@/core/survey/survey';
import { Notice } from '@/ui/Notice';
import { DeafScanNotice } from './DeafScanNotice';
import { EarlierFindings } from './EarlierFindings';

/** What the top of an advisory says about the site. */
export function SiteNotices({ outlook }: { outlook: Outlook }): ReactElement {
  const { venue, findings } = outlook;
  const { survey } = venue;
  const doubted = survey.scans.filter(({ id }) => findings.doubtedScanIds.includes(id));
  return (
    <>
      {isEmptySurvey(survey) && <EarlierFindings outlook={outlook} />}
      {doubted.length > 0 && <DeafScanNotice venueId={venue.id} scans={doubted} />}
      {survey.note && (
        <Notice message={`Note of ${formatDate(survey.note.writtenAt)}: ${survey.note.text}`} />
      )}
    </>
  );
}
