import { useIsFocused, useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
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

/** The screen is built but not in the stack. The browser's Back can make it so again. */
function useIsPrefetched(): boolean {
  const { key } = useRoute();
  const stack = useNavigation().getState();
  return !useIsFocused() && !stack?.routes.some((route) => route.key === key);
}

/** Makes a route under `/advisory/[id]` from a screen that needs the venue, with its loading and error states. */
export function venueRoute(title: string, Content: ComponentType<VenueProps>): () => ReactElement {
  const StillContent = memo(Content);
  return function VenueRoute(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { data, error, refetch } = useVenue(id);
    const isPrefetched = useIsPrefetched();
    // A screen under another one catches up when it shows again, so that changes on top stay quick.
    const venue = useHeld(data, useIsFocused() || isPrefetched);
    // A prefetched screen serves whichever venue it opens on. Once it leaves that venue, it starts afresh.
    const openId = isPrefetched ? undefined : id;
    const [visit, setVisit] = useState({ openId, count: 0 });
    if (visit.openId !== openId) setVisit({ openId, count: visit.count + (visit.openId ? 1 : 0) });
    if (venue) {
      return (
        <Prefetchable key={visit.count}>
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
