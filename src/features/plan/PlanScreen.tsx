import { lazy, Suspense, type ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import { LoadingState } from '@/ui/States';
import { jobRoute, type JobProps } from '../shared/JobRoute';

// The solver comes with it.
const Planning = lazy(() => import('./Planning'));

function LazyPlanning({ job }: JobProps): ReactElement {
  const fallback = (
    <Screen title="Plan" back={`/advisory/${job.advisory.id}`}>
      <LoadingState label="Opening the plan…" />
    </Screen>
  );
  return (
    <Suspense fallback={fallback}>
      <Planning job={job} />
    </Suspense>
  );
}

export const PlanScreen = jobRoute('Plan', LazyPlanning);
