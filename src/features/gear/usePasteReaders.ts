import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** They bring a CSV library, which the first screen has no need of. */
export function usePasteReaders(): UseQueryResult<typeof import('./pasteReaders')> {
  return useQuery({ queryKey: ['paste readers'], queryFn: () => import('./pasteReaders') });
}
