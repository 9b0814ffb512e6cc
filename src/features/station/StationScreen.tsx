import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { stationsOf } from '@/core/advisory/advisory';
import { estimateOf } from '@/core/outlook/rows';
import { stationTitle } from '@/core/advisory/stationText';
import { formatCoordinates } from '@/core/base/format';
import { describeChannel, describeContour, describeStation } from '@/core/map/explainStation';
import { Button } from '@/ui/Button';
import { Column, Section } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { NoteLink } from '../shared/NoteLink';
import { useViewpoint } from '@/state/useOutlook';
import { ContourGauge } from './ContourGauge';
import { EstimateFigures } from './EstimateFigures';
import { openStationOnMap } from './links';
import { StationPath } from './StationPath';

const TITLE = 'Station';

function StationDetail({ venue }: VenueProps): ReactElement {
  const { advisory } = venue;
  const { stationId } = useLocalSearchParams<{ stationId: string }>();
  const viewpoint = useViewpoint();
  const { units } = viewpoint;
  const estimate = estimateOf(viewpoint, venue);
  const station = stationsOf(advisory).find(({ id }) => id === stationId);
  const back = `/advisory/${venue.id}`;
  if (!station) {
    return (
      <Screen title={TITLE} back={back}>
        <EmptyState
          icon="search"
          title="This advisory has no such station"
          message="Go back, and pick one from a channel or from the map."
        />
      </Screen>
    );
  }
  const contour = describeContour(station, units);
  return (
    <Screen
      title={stationTitle(station)}
      back={back}
      footer={
        <Button
          grow
          kind="primary"
          icon="map"
          label="Show on map"
          onPress={() => openStationOnMap(venue.id, station.id)}
        />
      }
    >
      <Column gap="xs">
        <Text variant="title">{describeChannel(station.channel)}</Text>
        <Text>{describeStation(station, units)}</Text>
        <Text variant="small" color="muted">
          {formatCoordinates(station)}
        </Text>
        {station.unconfirmed && (
          <Notice message="This station is not taken from a record, and may be wrong." />
        )}
      </Column>
      <Column>
        <Text variant="heading" level={2}>
          {contour.title}
        </Text>
        {station.contourKm !== null && (
          <ContourGauge contourKm={station.contourKm} distanceKm={station.distanceKm} units={units} />
        )}
        <Column gap="none">
          <Text variant="small">{contour.detail}</Text>
          <NoteLink note="contours" label="What the rule says" />
        </Column>
      </Column>
      <Section title="Path">
        <StationPath advisory={advisory} station={station} units={units} />
      </Section>
      <Section title={`Signal at ${advisory.place.label}`}>
        <EstimateFigures station={station} inUse={estimate} />
        <NoteLink note="estimates" label="How this app estimates" />
      </Section>
    </Screen>
  );
}

export const StationScreen = venueRoute(TITLE, StationDetail);
