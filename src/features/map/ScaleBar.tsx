import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Units } from '@/core/base/format';
import { ringsAt } from '@/core/map/rings';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors } from '@/ui/theme';

interface Props {
  scale: number;
  units: Units;
  searchKm: number;
}

/** As long as the gap between two rings, for when the rings are out of view. */
export function ScaleBar({ scale, units, searchKm }: Props): ReactElement {
  const { ground, text } = useColors();
  const [{ label, radiusKm }] = ringsAt(scale, units, searchKm);
  return (
    <View aria-hidden style={[styles.plate, { backgroundColor: ground }]}>
      <Text variant="label">{label}</Text>
      <View style={[styles.bar, { width: radiusKm * scale, borderColor: text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS - 2,
    pointerEvents: 'none',
  },
  bar: { height: SPACE.xs + 1, borderWidth: 1.5, borderTopWidth: 0 },
});
