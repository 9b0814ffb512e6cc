import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState, ErrorState } from '@/ui/States';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen title="Something went wrong" back="/">
      <ErrorState title="This screen stopped. Your saved data is safe." error={error} onRetry={retry} />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found" back="/">
      <EmptyState icon="search" title="There is nothing at this address">
        <Button label="Go to Scout" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
