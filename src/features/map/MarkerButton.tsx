import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { stationTitle } from '@/core/advisory/stationText';
import { formatBearing, formatDistance, type Units } from '@/core/base/format';
import { MARKER_SIZE, type Marker } from '@/core/map/markers';
import { Text } from '@/ui/Text';
import { RADIUS, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface Props {
  marker: Marker;
  units: Units;
  isSelected: boolean;
  /** False in the overscan, where a keyboard or a screen reader should not land. */
  isInView: boolean;
  onPress: (marker: Marker) => void;
}

function nameOf({ stations }: Marker, units: Units): string {
  const [first] = stations;
  const where = `${formatDistance(first.distanceKm, units)} ${formatBearing(first.bearingDeg)}`;
  return stations.length > 1
    ? `${stations.length} stations, around ${where}`
    : `${stationTitle(first)}, channel ${first.channel}, ${where}`;
}

/** A cluster is a disc with its count. A station is a tag with its channel, dashed for a permit. */
export const MarkerButton = memo(function MarkerButton(props: Props): ReactElement {
  const { marker, units, isSelected, isInView, onPress } = props;
  const { accent, accentWash, ground } = useColors();
  const { stations } = marker;
  const isCluster = stations.length > 1;
  const backgroundColor = isSelected ? accent : isCluster ? accentWash : ground;
  const shape = isCluster ? styles.disc : [styles.tag, stations[0].status === 'cp' && styles.dashed];
  return (
    <Touchable
      aria-label={nameOf(marker, units)}
      aria-hidden={!isInView}
      tabIndex={isInView ? 0 : -1}
      onPress={() => onPress(marker)}
      style={[styles.centred, styles.target]}
    >
      <View style={[styles.centred, shape, { backgroundColor, borderColor: accent }]}>
        <Text variant="label" color={isSelected ? 'onAccent' : 'accent'} allowFontScaling={false}>
          {isCluster ? stations.length : `TV ${stations[0].channel}`}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  target: { width: MARKER_SIZE, height: MARKER_SIZE },
  disc: { width: 30, height: 30, borderRadius: 15, borderWidth: 1.5 },
  tag: { width: MARKER_SIZE - 2, height: 24, borderRadius: RADIUS - 2, borderWidth: 1.5 },
  dashed: { borderStyle: 'dashed' },
});
