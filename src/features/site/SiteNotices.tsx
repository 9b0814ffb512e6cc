import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { formatDate } from '@/core/base/format';
import { isEmptySurvey } from '@/core/survey/survey';
import { Notice } from '@/ui/Notice';
import { DeafScanNotice } from './DeafScanNotice';
import { EarlierFindings } from './EarlierFindings';

/** What the top of an advisory says about the site. */
export function SiteNotices({ outlook }: { outlook: Outlook }): ReactElement {
  const { advisory, survey, findings } = outlook;
  const doubted = survey.scans.filter(({ id }) => findings.doubtedScanIds.includes(id));
  return (
    <>
      {isEmptySurvey(survey) && <EarlierFindings outlook={outlook} />}
      {doubted.length > 0 && <DeafScanNotice venueId={advisory.id} scans={doubted} />}
      {survey.note && (
        <Notice message={`Your note of ${formatDate(survey.note.writtenAt)}: ${survey.note.text}`} />
      )}
    </>
  );
}
