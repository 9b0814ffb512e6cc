import { startTransition, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ESTIMATE_NAMES, publicSafetyUsersOf, stationsOf } from '@/core/advisory/advisory';
import type { Outlook } from '@/core/outlook/outlook';
import { countOf, formatDistance } from '@/core/base/format';
import { useIsOffline } from '@/services/network';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { ChannelFilter } from './ChannelFilter';
import { MapLoader } from './MapLoader';
import { TransmitterList } from './TransmitterList';

interface Props {
  outlook: Outlook;
  /** The id of a station to open on, with its contour drawn. */
  focusId?: string;
}

/** The transmitters around a place, as a map or as a list. It fills its parent. */
export function MapPane({ outlook, focusId }: Props): ReactElement {
  const { advisory, estimate, viewpoint } = outlook;
  const { rule } = useColors();
  const isOffline = useIsOffline();
  const [chosenView, setChosenView] = useState<'map' | 'list' | undefined>(focusId ? 'map' : undefined);
  const [channel, setChannel] = useState<number>();
  const showsMap = chosenView ? chosenView === 'map' : !isOffline;
  const { stations, users } = useMemo(() => {
    const transmitters = advisory.transmitters.filter((each) => !channel || each.channel === channel);
    return { stations: stationsOf({ transmitters }), users: publicSafetyUsersOf({ transmitters }) };
  }, [advisory, channel]);
  const shown = { outlook, stations, users };
  const reach = `${stations.length > 0 ? countOf(stations.length, 'station') : 'No station listed'} within ${formatDistance(advisory.radiusKm, viewpoint.units)}`;

  // Once the map is in use, losing the connection must not take it away.
  function keepMap(): boolean {
    if (!chosenView) startTransition(() => setChosenView('map'));
    return false;
  }

  return (
    <View style={styles.fill}>
      <Column gap="xs" style={[styles.bar, { borderColor: rule }]}>
        <Row wrap style={styles.controls}>
          <ChannelFilter transmitters={advisory.transmitters} value={channel} onChange={setChannel} />
          <Button
            icon={showsMap ? 'sheet' : 'map'}
            label={showsMap ? 'Show list' : 'Show map'}
            onPress={() => setChosenView(showsMap ? 'list' : 'map')}
          />
        </Row>
        <Text variant="small" color="muted">{`${reach} · Estimate: ${ESTIMATE_NAMES[estimate]}`}</Text>
      </Column>
      {showsMap ? (
        <View style={styles.fill} onStartShouldSetResponderCapture={keepMap}>
          <MapLoader {...shown} focusId={focusId} />
        </View>
      ) : (
        <TransmitterList
          {...shown}
          notice={
            !chosenView && (
              <Notice message="You are offline, so the list opens first. The map works offline too." />
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, borderBottomWidth: 1 },
  controls: { justifyContent: 'space-between' },
});
