import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { goBack, Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { useGear } from '@/state/useGear';
import { GearForm } from './GearForm';

function EditItem({ id }: { id: string }): ReactElement {
  const { items } = useGear();
  // Held from the start, so that the form stays up while the screen closes after a delete.
  const [item] = useState(() => items.find((candidate) => candidate.id === id));
  if (item) return <GearForm item={item} onDone={() => goBack('/gear')} />;
  return (
    <Screen title="Edit gear" back="/gear">
      <EmptyState icon="gear" title="This item is no longer in your gear">
        <Button label="Go to Gear" onPress={() => router.dismissTo('/gear')} />
      </EmptyState>
    </Screen>
  );
}

export function EditGearScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditItem key={id} id={id} />;
}
