import { useLocalSearchParams } from 'expo-router';
import type { StopReview } from '@/core/plan/review/review';
import { showsAt, useOpenShow, useShowList } from '@/state/useShow';

const NO_STOP = new Error('That show no longer stops here. Open the cheat sheet from the advisory.');

/** The plan that the address names, or else the one that Plan opens. Null when there is none; undefined until that is known. */
export function useSheetPlan(venueId: string): { plan: StopReview | null | undefined; error: Error | null } {
  const asked = useLocalSearchParams<{ show?: string; stop?: string }>();
  const list = useShowList();
  const showId = asked.show ?? showsAt(list.data ?? [], venueId).at(0)?.entry.id;
  const { open, error } = useOpenShow(showId);
  if (asked.show === undefined && (list.isFetching || !list.isSuccess))
    return { plan: undefined, error: list.error };
  if (showId === undefined) return { plan: null, error: null };
  if (!open || error) return { plan: undefined, error };
  const plan = open.review.stops.find(
    ({ stop }) => stop.venueId === venueId && stop.id === (asked.stop ?? stop.id),
  );
  return { plan, error: plan ? null : NO_STOP };
}
