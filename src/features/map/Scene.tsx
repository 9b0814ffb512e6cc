import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Station } from '@/core/advisory/advisory';
import type { Basemap } from '@/core/map/basemap';
import { toScreen, type Camera, type Point, type Size } from '@/core/map/camera';
import { LABEL_HEIGHT, placeLabels } from '@/core/map/labels';
import { clusterStations, MARKER_SIZE, type Marker } from '@/core/map/markers';
import { ringsAt } from '@/core/map/rings';
import { zonesOf } from '@/core/map/zones';
import { Ground } from './Ground';
import { LabelText } from './LabelText';
import { MarkerButton } from './MarkerButton';
import type { Shown } from './shown';
import { OVERSCAN } from './Viewport';

/** A label's slot is wider than its estimated width, so that a name of wide letters is not cut short. */
const LABEL_SLACK = 1.3;

interface Props extends Shown {
  basemap: Basemap;
  camera: Camera;
  size: Size;
  selected: Station | undefined;
  showsContour: boolean;
  onPress: (marker: Marker) => void;
}

/** The map as it looks from one camera. Markers and labels are laid out once for each scale. */
export const Scene = memo(function Scene(props: Props): ReactElement {
  const { outlook, stations, users, basemap, camera, size, selected, showsContour, onPress } = props;
  const { units } = outlook.viewpoint;
  const { radiusKm } = outlook.venue.advisory;
  const { scale } = camera;
  const markersAt = useMemo(() => clusterStations(stations, basemap.projection), [stations, basemap]);
  const markers = useMemo(() => markersAt(scale), [markersAt, scale]);
  const rings = useMemo(() => ringsAt(scale, units, radiusKm), [scale, units, radiusKm]);
  const zones = useMemo(() => zonesOf(users), [users]);
  const labels = useMemo(
    () => placeLabels({ basemap, markers, rings, zones }, scale),
    [basemap, markers, rings, zones, scale],
  );

  const sheet = { width: size.width + 2 * OVERSCAN, height: size.height + 2 * OVERSCAN };
  const isWithin = ({ x, y }: Point, { width, height }: Size): boolean =>
    Math.abs(x - camera.x) * scale <= width / 2 && Math.abs(y - camera.y) * scale <= height / 2;
  const isOnSheet = (point: Point): boolean => isWithin(point, sheet);
  const slotAt = (point: Point, width: number, height: number): ViewStyle[] => {
    const { x, y } = toScreen(point, camera, sheet);
    return [styles.slot, { left: Math.round(x - width / 2), top: Math.round(y - height / 2), width }];
  };

  return (
    <>
      <Ground
        basemap={basemap}
        rings={rings}
        zones={zones}
        selected={selected}
        showsContour={showsContour}
        camera={camera}
        sheet={sheet}
      />
      <View aria-hidden style={styles.labels}>
        {labels.filter(isOnSheet).map((label) => (
          <View key={label.key} style={slotAt(label, label.width * LABEL_SLACK, LABEL_HEIGHT)}>
            <LabelText label={label} />
          </View>
        ))}
      </View>
      {markers.filter(isOnSheet).map((marker) => (
        <View key={marker.key} style={slotAt(marker, MARKER_SIZE, MARKER_SIZE)}>
          <MarkerButton
            marker={marker}
            units={units}
            isSelected={marker.stations.some((station) => station === selected)}
            isInView={isWithin(marker, size)}
            onPress={onPress}
          />
        </View>
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  labels: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  slot: { position: 'absolute', alignItems: 'center' },
});
