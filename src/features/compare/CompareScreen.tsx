import { useQueries } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Venue } from '@/core/advisory/venue';
import { unique } from '@/core/base/lists';
import { commonGround } from '@/core/outlook/commonGround';
import { outlookOf } from '@/core/outlook/outlook';
import { useGear } from '@/state/useGear';
import { useViewpoint } from '@/state/useOutlook';
import { useStore } from '@/state/useStore';
import { venueQuery } from '@/state/useVenue';
import { Button } from '@/ui/Button';
import { Column, Panel, Row } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { EmptyState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { SPACE, useIsWide } from '@/ui/theme';
import { VenueError } from '../shared/VenueError';
import { ComparedVenue } from './ComparedVenue';
import { MAX_COMPARED, MIN_COMPARED } from './limits';

function Comparison({ venues }: { venues: Venue[] }): ReactElement {
  const viewpoint = useViewpoint();
  const { items } = useGear();
  const width = useIsWide() ? '48%' : '100%';
  return (
    <Column gap="lg">
      <Panel gap="none">
        <Text variant="heading" level={2}>
          {commonGround(venues.map((venue) => outlookOf(venue, viewpoint, items)))}
        </Text>
        {items.length === 0 && (
          <Button
            kind="plain"
            icon="plus"
            label="Add your gear to see what fits"
            onPress={() => router.navigate('/gear/new')}
          />
        )}
      </Panel>
      <Row wrap align="flex-start" style={styles.venues}>
        {venues.map((venue) => (
          <View key={venue.id} style={{ width }}>
            <ComparedVenue venue={venue} />
          </View>
        ))}
      </Row>
    </Column>
  );
}

export function CompareScreen(): ReactElement {
  const store = useStore();
  const ids = unique(String(useLocalSearchParams().ids ?? '').split(','))
    .filter(Boolean)
    .slice(0, MAX_COMPARED);
  const queries = useQueries({ queries: ids.map((id) => venueQuery(store, id)) });
  const failed = queries.find(({ error }) => error);
  const venues = queries.flatMap(({ data }) => data ?? []);

  function content(): ReactElement {
    if (ids.length < MIN_COMPARED)
      return <EmptyState icon="columns" title="Choose places to compare in Saved" />;
    if (failed) return <VenueError error={failed.error} onRetry={failed.refetch} />;
    if (venues.length < ids.length) return <LoadingState label="Opening the advisories…" />;
    return <Comparison venues={venues} />;
  }

  return (
    <Screen title="Compare" back="/saved" wide={useIsWide()}>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({ venues: { justifyContent: 'space-between', rowGap: SPACE.lg } });
