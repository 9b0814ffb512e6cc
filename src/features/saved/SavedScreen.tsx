import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useHeld } from '@/state/useHeld';
import { prefetchAdvisory, useSavedList } from '@/state/useVenue';
import { Prefetchable, useLater } from '@/ui/Later';
import { SavedList } from './SavedList';

export function SavedScreen(): ReactElement {
  const isFocused = useIsFocused();
  const { data, error, refetch } = useSavedList();
  const entries = useHeld(data, isFocused);

  const likeliestId = useLater(isFocused) && isFocused && entries?.at(0)?.id;
  useEffect(() => {
    if (likeliestId) prefetchAdvisory(likeliestId);
  }, [likeliestId]);

  return (
    <Prefetchable>
      <SavedList entries={entries} error={error} refetch={refetch} isFocused={isFocused} />
    </Prefetchable>
  );
}
