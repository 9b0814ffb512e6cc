import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/States';

export function NoGear(): ReactElement {
  return (
    <EmptyState icon="gear" title="Add your transmitters to see results in your blocks.">
      <Button label="Add gear" icon="plus" onPress={() => router.navigate('/gear/new')} />
    </EmptyState>
  );
}
