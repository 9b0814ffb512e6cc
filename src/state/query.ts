import { QueryClient } from '@tanstack/react-query';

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
