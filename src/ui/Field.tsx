import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text, TYPE } from './Text';
import { RADIUS, SPACE, TOUCH_SIZE, useColors } from './theme';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  icon,
  grow,
  style,
  onFocus,
  onBlur,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = focused ? colors.accent : error ? colors.text : colors.outline;
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={[styles.frame, { borderColor }, (focused || error) && styles.heavy]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          autoCorrect={false}
          style={[TYPE.body, styles.input, rest.multiline && styles.multiline, { color: colors.text }, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...rest}
        />
      </View>
      {error ? (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert" color="text" size={18} />
          <Text variant="label">{error}</Text>
        </Row>
      ) : hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingVertical: 1,
    paddingHorizontal: SPACE.md,
  },
  heavy: { borderWidth: 2, paddingVertical: 0, paddingHorizontal: SPACE.md - 1 },
  // The frame shows the focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingVertical: SPACE.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 240, textAlignVertical: 'top' },
});
