import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { useOutlook } from '@/state/useOutlook';
import { MapPane } from './MapPane';

const TITLE = 'Transmitter Map';

function TransmitterMap({ venue }: VenueProps): ReactElement {
  const { station, asked } = useLocalSearchParams<{ station?: string; asked?: string }>();
  return (
    <Screen title={TITLE} back={`/advisory/${venue.id}`} scroll={false} wide>
      <MapPane key={`${station} ${asked}`} outlook={useOutlook(venue)} focusId={station} />
    </Screen>
  );
}

export const MapScreen = venueRoute(TITLE, TransmitterMap);
