import { notifyManager, QueryClient } from '@tanstack/react-query';

// By default screens hear of a change from a timer, which is a frame late.
notifyManager.setScheduler((tell) => queueMicrotask(tell));

export interface Query<Value> {
  queryKey: string[];
  queryFn: () => Promise<Value>;
  gcTime?: number;
}

/** Everything is read from the device: it needs no network, and goes stale only when the app itself writes. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** After an import. Records are dropped, not marked stale, as an edit would start from the stale one. */
export async function refreshAll(client: QueryClient): Promise<void> {
  await Promise.all([
    ...['venue', 'show'].map((key) => client.resetQueries({ queryKey: [key] })),
    client.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'start' }),
  ]);
}
