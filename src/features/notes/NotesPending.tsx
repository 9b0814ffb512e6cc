import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '@/ui/States';

/** Stands in for the notes until they have been read. */
export function NotesPending({ query }: { query: UseQueryResult }): ReactElement {
  return query.error ? (
    <ErrorState title="Couldn’t open the Field Notes" error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState label="Opening the Field Notes…" />
  );
}
