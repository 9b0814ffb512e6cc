import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Label } from '@/core/map/labels';
import { Text } from '@/ui/Text';
import { useColors, type ColorName } from '@/ui/theme';

const INKS: Record<Label['kind'], ColorName> = {
  city: 'muted',
  callsign: 'accent',
  ring: 'accent',
  zone: 'ground',
};
const PLATES: Partial<Record<Label['kind'], ColorName>> = { ring: 'ground', zone: 'text' };

/** It keeps its size under large text, as the room for it was measured. The list has the same facts, and grows. */
export const LabelText = memo(function LabelText({ label: { kind, text } }: { label: Label }): ReactElement {
  const colors = useColors();
  const plate = PLATES[kind];
  return (
    <Text
      variant="label"
      color={INKS[kind]}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, plate && { backgroundColor: colors[plate] }]}
    >
      {text}
    </Text>
  );
});

const styles = StyleSheet.create({ label: { fontSize: 12, paddingHorizontal: 3, borderRadius: 2 } });
