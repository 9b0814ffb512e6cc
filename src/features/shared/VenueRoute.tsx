import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { memo, useState, type ComponentType, type ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import { Opening } from './Opening';
import { VenueError } from './VenueError';
import { useVenue, type OpenVenue } from '@/state/useVenue';

export interface VenueProps {
  venue: OpenVenue;
}

/** Makes a route under `/advisory/[id]` from a screen that needs the venue, with its loading and error states. */
export function venueRoute(title: string, Content: ComponentType<VenueProps>): () => ReactElement {
  const StillContent = memo(Content);
  return function VenueRoute(): ReactElement {
    const { data: venue, error, refetch } = useVenue(useLocalSearchParams<{ id: string }>().id);
    // A screen under another one catches up when it shows again, so that changes on top stay quick.
    const [shown, setShown] = useState(venue);
    if ((useIsFocused() || !shown) && shown !== venue) setShown(venue);
    if (shown) return <StillContent key={shown.id} venue={shown} />;
    if (!error) return <Opening title={title} back="/saved" label="Opening the advisory…" />;
    return (
      <Screen title={title} back="/saved">
        <VenueError error={error} onRetry={refetch} />
      </Screen>
    );
  };
}
