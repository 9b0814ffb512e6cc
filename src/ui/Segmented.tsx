import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Each option takes the width that it needs, so large text wraps the row and never breaks a word. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.panel }]}>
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
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  text: { textAlign: 'center' },
});
