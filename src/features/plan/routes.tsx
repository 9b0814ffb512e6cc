import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import { ErrorState } from '@/ui/States';
import { Opening } from '../shared/Opening';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import type { ViewName } from './Planning';

/** The solver comes with the screen. `React.lazy` would hold its fallback for 300 ms, and never retry. */
function planRoute(view: ViewName): () => ReactElement {
  return venueRoute('Plan', function LazyPlanning({ venue }: VenueProps): ReactElement {
    const { data, error, refetch } = useQuery({
      queryKey: ['planning'],
      queryFn: () => import('./Planning'),
    });
    if (data) return <data.Planning venue={venue} view={view} />;
    if (!error) return <Opening title="Plan" back={`/advisory/${venue.id}`} label="Opening the plan…" />;
    return (
      <Screen title="Plan" back={`/advisory/${venue.id}`}>
        <ErrorState title="Couldn’t open the plan" error={error} onRetry={refetch} />
      </Screen>
    );
  });
}

export const PlanScreen = planRoute('plan');
export const TuneScreen = planRoute('tune');
export const CuttingOutScreen = planRoute('cuttingOut');
