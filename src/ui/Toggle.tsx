import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** A `checkbox` picks items from a list; a `switch` turns a setting on. */
  kind?: 'switch' | 'checkbox';
  disabled?: boolean;
}

export function Toggle({ label, detail, value, onChange, kind = 'switch', disabled }: Props): ReactElement {
  const { accent, onAccent, outline } = useColors();
  const paint = { borderColor: value ? accent : outline, backgroundColor: value ? accent : undefined };
  return (
    <Touchable
      role={kind}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {kind === 'checkbox' ? (
        <View style={[styles.box, paint]}>{value && <Icon name="check" color="onAccent" size={16} />}</View>
      ) : (
        <View style={[styles.track, paint, value && styles.on]}>
          <View style={[styles.thumb, { backgroundColor: value ? onAccent : outline }]} />
        </View>
      )}
      <Column gap="none" style={styles.words}>
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md - 2,
    paddingVertical: SPACE.xs,
    maxWidth: '100%',
  },
  words: { flexShrink: 1 },
  box: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: RADIUS - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 42, height: 24, borderWidth: 2, borderRadius: RADIUS, padding: 2 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 16, height: 16, borderRadius: RADIUS - 3 },
});
