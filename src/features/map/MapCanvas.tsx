import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '@/core/advisory/advisory';
import { CONTOUR_MARGIN_KM } from '@/core/advisory/rating';
import type { Basemap } from '@/core/map/basemap';
import { boxAround, dragged, framing, ORIGIN, toScreen, type Camera, type Size } from '@/core/map/camera';
import { cameraThatSplits, MARKER_SIZE, type Marker } from '@/core/map/markers';
import { useColors } from '@/ui/theme';
import { CARD_COVER, MarkerCard } from './MarkerCard';
import { ScaleBar } from './ScaleBar';
import { Scene } from './Scene';
import type { Shown } from './shown';
import { SiteDialog } from './SiteDialog';
import { useCamera } from './useCamera';
import { Viewport } from './Viewport';
import { ZoomButtons } from './ZoomButtons';

/** Ground shown round a station that has no contour to frame. */
const SURROUNDINGS_KM = 10;

interface Props extends Shown {
  basemap: Basemap;
  size: Size;
  focusId?: string;
}

/** Shows the pin, the station and its contour together, above the card. */
function framingStation(station: Station, { projection }: Basemap, size: Size): Camera {
  const { x, y } = projection.point(station);
  const reachKm = station.contourKm ?? SURROUNDINGS_KM;
  const corners = [-reachKm, reachKm].map((step) => ({ x: x + step, y: y + step }));
  return framing(boxAround([ORIGIN, ...corners], CONTOUR_MARGIN_KM), size, CARD_COVER);
}

export function MapCanvas({ basemap, size, focusId, ...shown }: Props): ReactElement {
  const { outlook, stations } = shown;
  const { panel } = useColors();
  const [selectedId, setSelectedId] = useState(focusId);
  const [showsContour, setShowsContour] = useState(focusId !== undefined);
  const [site, setSite] = useState<Station[]>([]);
  const [listsSite, setListsSite] = useState(false);
  const selected = stations.find(({ id }) => id === selectedId);
  const atSite = site.filter((station) => stations.includes(station));
  const { radiusKm, place } = outlook.venue.advisory;
  const home = useMemo(() => framing(boxAround([ORIGIN], radiusKm), size), [radiusKm, size]);
  const [openedOn] = useState(selected);
  const opening = useMemo(
    () => (openedOn ? framingStation(openedOn, basemap, size) : home),
    [openedOn, basemap, size, home],
  );
  const { rig, camera } = useCamera(opening);

  const select = useCallback(
    (station: Station) => {
      setSelectedId(station.id);
      setListsSite(false);
      const { y } = toScreen(basemap.projection.point(station), rig.target(), size);
      const lowest = Math.max(size.height - CARD_COVER - MARKER_SIZE, MARKER_SIZE);
      if (y > lowest) rig.glideTo(dragged(rig.target(), { x: 0, y: lowest - y }));
    },
    [basemap, rig, size],
  );

  const press = useCallback(
    (marker: Marker) => {
      if (rig.wasJustDragged()) return;
      const closer = cameraThatSplits(marker, rig.target().scale, size);
      if (closer) return rig.glideTo(closer);
      if (marker.stations.length > 1) setListsSite(true);
      else select(marker.stations[0]);
      setSite(marker.stations);
    },
    [rig, select, size],
  );

  function showContour(station: Station, shows: boolean): void {
    setShowsContour(shows);
    if (shows) rig.glideTo(framingStation(station, basemap, size));
  }

  return (
    <View
      testID="map"
      role="group"
      aria-label={`Map of transmitters around ${place.label}`}
      style={[styles.fill, { backgroundColor: panel }]}
    >
      <Viewport rig={rig} drawn={camera} size={size}>
        <Scene
          {...shown}
          basemap={basemap}
          camera={camera}
          size={size}
          selected={selected}
          showsContour={showsContour}
          onPress={press}
        />
      </Viewport>
      <ScaleBar scale={camera.scale} units={outlook.viewpoint.units} searchKm={radiusKm} />
      <ZoomButtons rig={rig} scale={camera.scale} home={home} />
      {selected && (
        <MarkerCard
          station={selected}
          outlook={outlook}
          showsContour={showsContour}
          onContour={(shows) => showContour(selected, shows)}
          siteCount={atSite.includes(selected) ? atSite.length : 1}
          onSite={() => setListsSite(true)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
      {listsSite && (
        <SiteDialog stations={atSite} outlook={outlook} onPick={select} onClose={() => setListsSite(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
