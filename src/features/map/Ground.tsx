import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import type { Station } from '@/core/advisory/advisory';
import { CONTOUR_MARGIN_KM } from '@/core/advisory/rating';
import type { Basemap } from '@/core/map/basemap';
import { MAP_RADIUS_KM, ORIGIN, toScreen, type Camera, type Size } from '@/core/map/camera';
import type { DistanceRing } from '@/core/map/rings';
import type { Zone } from '@/core/map/zones';
import { useColors } from '@/ui/theme';

/** A teardrop with its tip at the origin. */
const PIN = 'M0 0C-5 -7 -9.5 -11 -9.5 -17a9.5 9.5 0 0 1 19 0C9.5 -11 5 -7 0 0Z';

interface Layers {
  basemap: Basemap;
  rings: DistanceRing[];
  zones: Zone[];
  selected: Station | undefined;
  showsContour: boolean;
}

/** Shapes are in km, so a pan changes none of them, and a zoom only the widths of their strokes. */
const Shapes = memo(function Shapes(props: Layers & { scale: number }): ReactElement {
  const { basemap, rings, zones, selected, showsContour, scale } = props;
  const { projection } = basemap;
  const colors = useColors();
  const pen = (stroke: string, width: number, dashes?: number[]): object => ({
    stroke,
    strokeWidth: width / scale,
    strokeDasharray: dashes?.map((length) => length / scale),
  });
  const zoneEdges = useMemo(
    () => zones.map((zone) => projection.circle(zone, zone.radiusKm)),
    [zones, projection],
  );
  const mast = selected && projection.point(selected);
  return (
    <G fill="none" strokeLinejoin="round">
      <Circle r={MAP_RADIUS_KM} fill={colors.accentWash} />
      <Path d={basemap.land} fill={colors.ground} />
      <Path d={basemap.counties} {...pen(colors.rule, 1)} />
      <Path d={basemap.coasts} {...pen(colors.outline, 0.75)} />
      <Path d={basemap.states} {...pen(colors.outline, 1.25)} />
      <Path d={basemap.borders} {...pen(colors.muted, 2)} />
      {rings.map(({ label, radiusKm }) => (
        <Circle key={label} r={radiusKm} strokeOpacity={0.4} {...pen(colors.accent, 1)} />
      ))}
      {zoneEdges.map((edge) => (
        <Path key={edge} d={edge} fill={colors.text} fillOpacity={0.04} {...pen(colors.text, 1.5, [7, 5])} />
      ))}
      {showsContour && selected?.contourKm && (
        <G testID="contour">
          <Path
            d={projection.circle(selected, selected.contourKm)}
            fill={colors.accent}
            fillOpacity={0.13}
            {...pen(colors.accent, 2)}
          />
          <Path
            d={projection.circle(selected, selected.contourKm + CONTOUR_MARGIN_KM)}
            {...pen(colors.accent, 1.5, [2, 3])}
          />
        </G>
      )}
      {mast && (
        <>
          <Line x2={mast.x} y2={mast.y} {...pen(colors.accent, 2)} />
          <Circle cx={mast.x} cy={mast.y} r={4 / scale} fill={colors.accent} />
        </>
      )}
    </G>
  );
});

/** Everything on the map that is a shape: land, lines, rings, zones, the chosen station's contour and the pin. */
export function Ground({ camera, sheet, ...layers }: Layers & { camera: Camera; sheet: Size }): ReactElement {
  const { text, ground } = useColors();
  const { x, y } = toScreen(ORIGIN, camera, sheet);
  return (
    <Svg {...sheet} aria-hidden style={styles.drawing}>
      <G transform={`translate(${x} ${y}) scale(${camera.scale})`}>
        <Shapes {...layers} scale={camera.scale} />
      </G>
      <G testID="pin" transform={`translate(${x} ${y})`}>
        <Path d={PIN} fill={text} stroke={ground} strokeWidth={1.5} strokeLinejoin="round" />
        <Circle cy={-17} r={3.5} fill={ground} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
