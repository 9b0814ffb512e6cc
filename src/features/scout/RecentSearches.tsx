import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Place } from '@/core/places/place';
import { useGear } from '@/state/useGear';
import { useChangeSettings, useRecentSearches } from '@/state/useSettings';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Layout';
import { EmptyState } from '@/ui/States';
import { PlaceList } from '../shared/PlaceList';

function FirstSearch(): ReactElement {
  const hasGear = useGear().items.length > 0;
  return (
    <EmptyState
      icon="scan"
      title="Where can I tune here?"
      message="Type a city, venue, ZIP or airport code, or paste coordinates, a map link or the address on your call sheet."
    >
      {!hasGear && <Button label="Add your gear" icon="plus" onPress={() => router.navigate('/gear/new')} />}
    </EmptyState>
  );
}

export function RecentSearches({ onPick }: { onPick: (place: Place) => unknown }): ReactElement {
  const places = useRecentSearches();
  const changeSettings = useChangeSettings();
  if (places.length === 0) return <FirstSearch />;
  const clear = <Button kind="plain" label="Clear" onPress={() => changeSettings({ recentSearches: [] })} />;
  return (
    <Section title="Recent searches" gap="none" aside={clear}>
      <PlaceList places={places} icon="clock" onPick={onPick} />
    </Section>
  );
}
