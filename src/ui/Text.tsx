import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { stylesBy } from './stylesBy';
import { FONTS, useColors, type ColorName } from './theme';

export const TYPE = StyleSheet.create({
  figure: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 34 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  small: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  /** Makes it a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
  /** Takes the rest of a row. */
  grow?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  level,
  grow,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[styles.text, TYPE[variant], ink(colors[color]), grow && styles.grow, style]}
      {...rest}
    />
  );
});

const ink = stylesBy((color: string) => ({ color }));

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  grow: { flex: 1 },
});
