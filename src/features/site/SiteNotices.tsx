import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { formatDate } from '@/core/base/format';
import { isEmptySurvey } from '@/core/survey/survey';
import { Notice } from '@/ui/Notice';
import { DeafScanNotice } from './DeafScanNotice';
import { EarlierFindings } from './EarlierFindings';

/** What the top of an advisory says about the site. */
export function SiteNotices({ outlook }: { outlook: Outlook }): ReactElement {
  const { survey } = outlook;
  return (
    <>
      {isEmptySurvey(survey) && <EarlierFindings outlook={outlook} />}
      <DeafScanNotice outlook={outlook} />
      {survey.note && (
        <Notice message={`Your note of ${formatDate(survey.note.writtenAt)}: ${survey.note.text}`} />
      )}
    </>
  );
}
