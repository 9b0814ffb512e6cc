import { startTransition, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ESTIMATE_NAMES, publicSafetyUsersOf, stationsOf, type Station } from '@/core/advisory/advisory';
import type { Outlook } from '@/core/outlook/outlook';
import { countOf, formatDistance } from '@/core/base/format';
import { findCallsign } from '@/core/map/findCallsign';
import { useIsOffline } from '@/services/network';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { SPACE, TOUCH_SIZE, useColors } from '@/ui/theme';
import { ChannelFilter } from './ChannelFilter';
import { MapLoader } from './MapLoader';
import { TransmitterList } from './TransmitterList';

const MAX_CALLSIGN_LENGTH = 20;

interface Props {
  outlook: Outlook;
  /** The id of a station to open on, with its contour drawn. */
  focusId?: string;
}

/** The transmitters around a place, as a map or as a list. It fills its parent. */
export function MapPane({ outlook, focusId }: Props): ReactElement {
  const { estimate, viewpoint } = outlook;
  const { advisory } = outlook.venue;
  const { rule } = useColors();
  const isOffline = useIsOffline();
  const [chosenView, setChosenView] = useState<'map' | 'list' | undefined>(focusId ? 'map' : undefined);
  const [channel, setChannel] = useState<number>();
  const [typed, setTyped] = useState('');
  const [foundId, setFoundId] = useState<string>();
  const callsign = typed.trim();
  const showsMap = chosenView ? chosenView === 'map' : !isOffline;
  const { stations, users } = useMemo(() => {
    if (callsign) return { stations: findCallsign(stationsOf(advisory), callsign), users: [] };
    const transmitters = advisory.transmitters.filter((each) => !channel || each.channel === channel);
    return { stations: stationsOf({ transmitters }), users: publicSafetyUsersOf({ transmitters }) };
  }, [advisory, channel, callsign]);
  const shown = { outlook, stations, users };
  const reach = `${stations.length > 0 ? countOf(stations.length, 'station') : 'No station listed'} within ${formatDistance(advisory.radiusKm, viewpoint.units)}`;

  // Once the map is in use, losing the connection must not take it away.
  function keepMap(): boolean {
    if (!chosenView) startTransition(() => setChosenView('map'));
    return false;
  }

  function showOnMap(station: Station): void {
    Keyboard.dismiss();
    setTyped('');
    setFoundId(station.id);
    if (station.channel !== channel) setChannel(undefined);
  }

  return (
    <View style={styles.fill}>
      <Row wrap align="flex-end" style={[styles.bar, { borderColor: rule }]}>
        <Row align="flex-end" style={styles.half}>
          <Field
            grow
            label="Find a call sign"
            icon="search"
            autoCapitalize="characters"
            maxLength={MAX_CALLSIGN_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
          {callsign ? (
            <Button label="Clear" style={styles.besideField} onPress={() => setTyped('')} />
          ) : (
            <Button
              icon={showsMap ? 'sheet' : 'map'}
              label={showsMap ? 'Show list' : 'Show map'}
              style={styles.besideField}
              onPress={() => setChosenView(showsMap ? 'list' : 'map')}
            />
          )}
        </Row>
        {!callsign && (
          <Row wrap gap="md" style={styles.half}>
            <ChannelFilter
              transmitters={advisory.transmitters}
              value={channel}
              onChange={setChannel}
              style={styles.besideField}
            />
            <Text
              grow
              variant="small"
              color="muted"
              style={styles.count}
            >{`${reach}\nEstimate: ${ESTIMATE_NAMES[estimate]}`}</Text>
          </Row>
        )}
      </Row>
      {showsMap ? (
        <View style={styles.fill} onStartShouldSetResponderCapture={keepMap}>
          <MapLoader {...shown} focusId={foundId ?? focusId} callsign={callsign} onFound={showOnMap} />
        </View>
      ) : (
        <TransmitterList
          {...shown}
          callsign={callsign}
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
  // Side by side where there is room, and otherwise one over the other.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  count: { minWidth: 150 },
  besideField: { minHeight: TOUCH_SIZE + SPACE.xs },
});
