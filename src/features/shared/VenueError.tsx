import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StorageError } from '@/storage/store';
import { Button } from '@/ui/Button';
import { EmptyState, ErrorState } from '@/ui/States';
import type { Action } from '@/ui/Touchable';

const TITLE = 'Couldn’t open the advisory';

/** One that is gone or damaged gains nothing from Retry. */
export function VenueError({ error, onRetry }: { error: unknown; onRetry: Action }): ReactElement {
  if (!(error instanceof StorageError)) return <ErrorState title={TITLE} error={error} onRetry={onRetry} />;
  return (
    <EmptyState icon="alert" title={TITLE} message={error.message}>
      <Button label="Go to Saved" icon="bookmark" onPress={() => router.dismissTo('/saved')} />
    </EmptyState>
  );
}
