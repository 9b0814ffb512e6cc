import type { ReactElement } from 'react';
import { ErrorState, LoadingState } from '@/ui/States';
import { useCatalogue } from '@/state/useCatalogue';

export function CataloguePending(): ReactElement {
  const { error, refetch } = useCatalogue();
  if (error) return <ErrorState title="Couldn’t open the catalogue" error={error} onRetry={refetch} />;
  return <LoadingState label="Opening the catalogue…" />;
}
