import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance, type Units } from '@/core/base/format';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';

interface Props {
  contourKm: number;
  distanceKm: number;
  units: Units;
}

/** The contour's reach and the place's distance from the mast, as two bars on one scale. */
export function ContourGauge({ contourKm, distanceKm, units }: Props): ReactElement {
  const { accent, text, panel } = useColors();
  const bar = (name: string, lengthKm: number, backgroundColor: string): ReactElement => (
    <Column gap="xs">
      <Row>
        <Text grow variant="label" color="muted">
          {name}
        </Text>
        <Text variant="label">{formatDistance(lengthKm, units)}</Text>
      </Row>
      <View style={{ backgroundColor: panel }}>
        <View
          style={[
            styles.bar,
            { backgroundColor, width: `${(100 * lengthKm) / Math.max(contourKm, distanceKm)}%` },
          ]}
        />
      </View>
    </Column>
  );
  return (
    <Column>
      {bar('From the mast to its edge', contourKm, accent)}
      {bar('From the mast to you', distanceKm, text)}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACE.sm, minWidth: 2 } });
