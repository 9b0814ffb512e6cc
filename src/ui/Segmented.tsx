import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** For many options, or names of any length: each takes the width that it needs. */
  wrap?: boolean;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function Segmented<Value>({ label, options, wrap, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, wrap && styles.wrapping, { backgroundColor: colors.panel }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              wrap ? styles.fitted : styles.even,
              chosen && { backgroundColor: colors.accentWash, borderColor: colors.accent },
            ]}
          >
            <Text variant="strong" color={chosen ? 'accent' : 'muted'} style={styles.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADIUS },
  wrapping: { flexWrap: 'wrap' },
  even: { flex: 1, paddingHorizontal: SPACE.xs },
  fitted: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.sm },
  option: {
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  text: { textAlign: 'center' },
});
