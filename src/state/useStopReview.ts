import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { reviewOf, type StopReview } from '@/core/plan/review/review';
import { useGear } from './useGear';
import { useHeld } from './useHeld';
import { useSettings } from './useSettings';
import { showQuery } from './useShow';
import { useStore } from './useStore';
import { venueQuery } from './useVenue';

export interface StopIds {
  showId: string;
  stopId: string;
  venueId: string;
}

/**
 * One stop's state, for a row of a list. It reads no other venue of the show, and does no work until it is wanted.
 * Once it is no longer wanted it keeps its last value, and catches up when it is again.
 */
export function useStopReview(
  { showId, stopId, venueId }: StopIds,
  isWanted: boolean,
): { review: Pick<StopReview, 'state' | 'tally'> | undefined; error: Error | null } {
  const store = useStore();
  const { data: show, error } = useQuery({ ...showQuery(store, showId), enabled: isWanted });
  const { data: venue, error: venueError } = useQuery({ ...venueQuery(store, venueId), enabled: isWanted });
  const { items: gear } = useGear();
  const { licensed } = useSettings();
  const latest = useMemo(
    () => show && venue && { show, today: { venues: [venue], gear, licensed } },
    [show, venue, gear, licensed],
  );
  const shown = useHeld(isWanted ? latest : undefined, isWanted);
  const review = useMemo(
    () => shown && reviewOf(shown.show, shown.today).stops.find(({ stop }) => stop.id === stopId),
    [shown, stopId],
  );
  return { review, error: error ?? venueError };
}
