import type { ReactElement } from 'react';
import { useGear } from '@/state/useGear';
import type { OpenShow } from '@/state/useShow';
import { useSavedList } from '@/state/useVenue';
import { Screen } from '@/ui/Screen';
import { ErrorState, LoadingState } from '@/ui/States';
import { NoGear } from '../../shared/NoGear';
import { CheckStops } from './CheckStops';
import { useDraft } from './draft';
import { ListStops } from './ListStops';

export function AddStops({ open }: { open: OpenShow | undefined }): ReactElement {
  const { draft, change } = useDraft(open?.show.id);
  const { data: entries, error, refetch } = useSavedList();
  const lacksGear = useGear().items.length === 0 && !open;
  const title = open ? 'Add more stops' : 'Plan several places';
  if (entries && !lacksGear) {
    const props = { draft, change, entries, open };
    return draft.found ? (
      <CheckStops {...props} found={draft.found} />
    ) : (
      <ListStops {...props} title={title} />
    );
  }
  return (
    <Screen title={title} back="/saved">
      {lacksGear ? (
        <NoGear />
      ) : error ? (
        <ErrorState title="Couldn’t read your advisories" error={error} onRetry={refetch} />
      ) : (
        <LoadingState label="Reading your advisories…" />
      )}
    </Screen>
  );
}
