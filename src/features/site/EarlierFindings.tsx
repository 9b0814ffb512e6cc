import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { countOf, formatDate } from '@/core/base/format';
import { distanceKm } from '@/core/base/geo';
import { EMPTY_SURVEY, isEmptySurvey, mergeSurveys, missingFrom, type Survey } from '@/core/survey/survey';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { venueQuery, useChangeVenue, useSavedList } from '@/state/useVenue';
import { useStore } from '@/state/useStore';

const SAME_VENUE_KM = 1;
const MAX_VISITS = 5;

function describe({ scans, marks, note }: Survey): string {
  const markDates = [...new Set(marks.map(({ markedAt }) => formatDate(markedAt)))].join(', ');
  return [
    ...new Set(scans.map(({ scannedAt }) => `A scan of ${formatDate(scannedAt)}`)),
    marks.length > 0 && `${countOf(marks.length, 'channel mark')}, made ${markDates}`,
    note && `A note of ${formatDate(note.writtenAt)}: “${note.text}”`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Offers what the user found on earlier visits to this venue. Nothing old counts until they accept it. */
export function EarlierFindings({
  outlook: {
    venue: { id: venueId, advisory, survey },
  },
}: {
  outlook: Outlook;
}): ReactElement | null {
  const store = useStore();
  const changeVenue = useChangeVenue();
  const visits = (useSavedList().data ?? []).filter(
    ({ id, summary }) =>
      id !== venueId && summary?.hasSurvey && distanceKm(summary.place, advisory.place) <= SAME_VENUE_KM,
  );
  const earlier = useQueries({ queries: visits.slice(0, MAX_VISITS).map(({ id }) => venueQuery(store, id)) })
    .map(({ data }) => data?.survey ?? EMPTY_SURVEY)
    .reduce(mergeSurveys, EMPTY_SURVEY);
  const offered = missingFrom(survey, earlier);
  if (isEmptySurvey(offered)) return null;
  return (
    <Notice title="You have been here before" message={describe(offered)}>
      <Button
        label="Use these findings"
        onPress={() => changeVenue(venueId, (venue) => ({ survey: mergeSurveys(venue.survey, offered) }))}
      />
    </Notice>
  );
}
