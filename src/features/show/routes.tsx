import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useOpenShow } from '@/state/useShow';
import { Screen } from '@/ui/Screen';
import { ErrorState, LoadingState } from '@/ui/States';

/** The solver and the file readers come with the screens. */
const SCREENS = { queryKey: ['showScreens'], queryFn: () => import('./screens') };

function Pending({ title, error }: { title: string; error: Error | null }): ReactElement {
  const client = useQueryClient();
  const retry = (): Promise<void> =>
    client.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
  return (
    <Screen title={title} back="/saved">
      {error ? (
        <ErrorState title="Couldn’t open the show" error={error} onRetry={retry} />
      ) : (
        <LoadingState label="Opening…" />
      )}
    </Screen>
  );
}

export function ShowScreen(): ReactElement {
  const { open, error } = useOpenShow(useLocalSearchParams<{ id: string }>().id);
  const screens = useQuery(SCREENS);
  // The first drawing is long, so it is done in slices.
  const isDue = useDeferredValue(Boolean(open && screens.data), false);
  if (!open || !screens.data || !isDue) return <Pending title="Show" error={error ?? screens.error} />;
  return <screens.data.Overview key={open.show.id} open={open} />;
}

/** Makes a show, or with `?show=` adds to that one. */
export function AddStopsScreen(): ReactElement {
  const { show: id } = useLocalSearchParams<{ show?: string }>();
  const { open, error } = useOpenShow(id);
  const screens = useQuery(SCREENS);
  if ((id && !open) || !screens.data) return <Pending title="Stops" error={error ?? screens.error} />;
  return <screens.data.AddStops key={id} open={open} />;
}
