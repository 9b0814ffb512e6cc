import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ComponentType, type ReactElement } from 'react';
import { useHeld } from '@/state/useHeld';
import { useVenue, type OpenVenue } from '@/state/useVenue';
import { Prefetchable } from '@/ui/Later';
import { Screen } from '@/ui/Screen';
import { Opening } from './Opening';
import { VenueError } from './VenueError';

export interface VenueProps {
  venue: OpenVenue;
}

/** Makes a route under `/advisory/[id]` from a screen that needs the venue, with its loading and error states. */
export function venueRoute(title: string, Content: ComponentType<VenueProps>): () => ReactElement {
  const StillContent = memo(Content);
  return function VenueRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { data, error, refetch } = useVenue(id);
    const isFocused = useIsFocused();
    // A screen under another one catches up when it shows again, so that changes on top stay quick.
    const venue = useHeld(data, isFocused);
    // A screen built ahead serves whichever venue it opens on. After that, another venue starts afresh.
    const [firstShownId, setFirstShownId] = useState<string>();
    if (isFocused && venue && !firstShownId) setFirstShownId(venue.id);
    if (venue) {
      return (
        <Prefetchable key={venue.id === (firstShownId ?? venue.id) ? 'first' : venue.id}>
          <StillContent venue={venue} />
        </Prefetchable>
      );
    }
    if (!error) return <Opening title={title} back="/saved" label="Opening the advisory…" />;
    return (
      <Screen title={title} back="/saved">
        <VenueError error={error} onRetry={refetch} />
      </Screen>
    );
  };
}
