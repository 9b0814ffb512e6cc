import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Line, Path } from 'react-native-svg';
import type { Station } from '@/core/advisory/advisory';
import { formatDistance, type Units } from '@/core/base/format';
import { formatHeight } from '@/core/map/explainStation';
import { bulgeM } from '@/core/propagation/pathGeometry';
import type { PathProfile } from '@/core/propagation/terrainLevel';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

const HEIGHT = 190;
const INSET = 8;
/** Ground drawn under the lowest point, so that the sea has some body. */
const FOOTING = 14;

interface Props {
  profile: PathProfile;
  station: Station;
  units: Units;
}

/** The ground from the mast to the place, on the earth's curve, with what rises above the sight line in ink. */
export function PathChart({ profile, station: { callsign, antennaBasis }, units }: Props): ReactElement {
  const { groundM, antennaM, receiverM, lengthKm, lineOfSight } = profile;
  const colors = useColors();
  const clipId = `above-${useId().replace(/\W/g, '')}`;
  const [width, setWidth] = useState(320);
  const last = groundM.length - 1;
  const lowestM = Math.min(...groundM);
  const highestM = Math.max(antennaM, receiverM, ...groundM);
  const x = (point: number): number => INSET + ((width - 2 * INSET) * point) / last;
  const y = (heightM: number): number =>
    INSET + ((HEIGHT - INSET - FOOTING) * (highestM - heightM)) / (highestM - lowestM);
  const through = (heightsM: number[]): string =>
    `M${heightsM.map((heightM, point) => `${x(point).toFixed(1)} ${y(heightM).toFixed(1)}`).join('L')}`;
  const land = `${through(groundM)}V${HEIGHT}H${x(0)}Z`;
  const curve = through(groundM.map((_, point) => bulgeM((lengthKm * point) / last, lengthKm)));
  const showsSea = bulgeM(lengthKm / 2, lengthKm) >= lowestM;
  const sight = `M${x(0)} ${y(antennaM)}L${x(last)} ${y(receiverM)}`;
  const end = (name: string, height: string, align: 'flex-start' | 'flex-end'): ReactElement => (
    <Column grow gap="none" align={align}>
      <Text variant="label">{name}</Text>
      <Text variant="label" color="muted">
        {height}
      </Text>
    </Column>
  );

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={`The ground from ${callsign} to here. The sight line is ${lineOfSight ? 'clear' : 'blocked'}.`}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={styles.chart}
      >
        <Svg width={width} height={HEIGHT} aria-hidden>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={`${sight}V0H${x(0)}Z`} />
            </ClipPath>
          </Defs>
          <Path d={land} fill={colors.pressed} />
          <Path d={land} fill={colors.outline} clipPath={`url(#${clipId})`} />
          {showsSea && <Path d={curve} fill="none" stroke={colors.outline} strokeDasharray={[2, 4]} />}
          <Path
            d={through(groundM)}
            fill="none"
            stroke={colors.muted}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Line
            x1={x(0)}
            x2={x(0)}
            y1={y(groundM[0])}
            y2={y(antennaM)}
            stroke={colors.text}
            strokeWidth={2}
          />
          <Path d={sight} stroke={colors.accent} strokeWidth={2} />
          <Circle cx={x(0)} cy={y(antennaM)} r={4.5} fill={colors.accent} />
          <Circle cx={x(last)} cy={y(receiverM)} r={4.5} fill={colors.text} />
        </Svg>
      </View>
      <Row align="flex-start">
        {end(
          callsign,
          `${antennaBasis === 'filed' ? '' : 'est. '}${formatHeight(antennaM, units)}`,
          'flex-start',
        )}
        <Text variant="label" color="muted">
          {formatDistance(lengthKm, units)}
        </Text>
        {end('You', formatHeight(receiverM, units), 'flex-end')}
      </Row>
      <Text variant="small" color="muted">
        {`Heights above sea level${showsSea ? ' (dotted)' : ''}, drawn on the earth’s curve. No buildings or trees.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, overflow: 'hidden' } });
