import { useQueries } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { outlookOf } from '@/core/outlook/outlook';
import { Screen } from '@/ui/Screen';
import { EmptyState, LoadingState } from '@/ui/States';
import { VenueError } from '../shared/VenueError';
import { jobQuery } from '@/state/useVenue';
import { useViewpoint } from '@/state/useOutlook';
import { useStore } from '@/state/useStore';
import { Comparison } from './Comparison';
import { MAX_COMPARED, MIN_COMPARED } from './limits';

export function CompareScreen(): ReactElement {
  const store = useStore();
  const viewpoint = useViewpoint();
  const ids = [...new Set(String(useLocalSearchParams().ids ?? '').split(','))]
    .filter(Boolean)
    .slice(0, MAX_COMPARED);
  const queries = useQueries({ queries: ids.map((id) => jobQuery(store, id)) });
  const failed = queries.find(({ error }) => error);
  const jobs = queries.flatMap(({ data }) => data ?? []);

  function content(): ReactElement {
    if (ids.length < MIN_COMPARED)
      return <EmptyState icon="columns" title="Choose places to compare in Saved" />;
    if (failed) return <VenueError error={failed.error} onRetry={failed.refetch} />;
    if (jobs.length < ids.length) return <LoadingState label="Opening the advisories…" />;
    return (
      <Comparison outlooks={jobs.map(({ advisory, survey }) => outlookOf(advisory, survey, viewpoint))} />
    );
  }

  return (
    <Screen title="Compare" back="/saved" scroll={false}>
      {content()}
    </Screen>
  );
}
