import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { stylesBy } from './stylesBy';
import { Text } from './Text';
import { RADIUS, SPACE, useColors, type SpaceName } from './theme';

interface BoxProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  grow?: boolean;
}

const spaced = stylesBy((gap: SpaceName) => ({ rowGap: SPACE[gap], columnGap: SPACE[gap] }));
const aligned = stylesBy((alignItems: BoxProps['align']) => ({ alignItems }));

/** For a row of a long list, given its usual height. A browser then lays out and paints only those near the screen. */
export const drawnWhenNear = stylesBy((height: number) =>
  Platform.select<object>({
    web: { contentVisibility: 'auto', containIntrinsicHeight: `auto ${height}px`, overflowClipMargin: '4px' },
    default: {},
  }),
);

export function Column({ gap = 'sm', align, grow, style, ...rest }: BoxProps): ReactElement {
  return <View style={[spaced(gap), align && aligned(align), grow && styles.grow, style]} {...rest} />;
}

export function Row({
  wrap,
  gap = 'sm',
  align = 'center',
  grow,
  style,
  ...rest
}: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[styles.row, wrap && styles.wrap, spaced(gap), aligned(align), grow && styles.grow, style]}
      {...rest}
    />
  );
}

/** A tinted block that marks an answer. */
export function Panel({ style, ...rest }: BoxProps): ReactElement {
  const { panel } = useColors();
  return (
    <Column style={[{ backgroundColor: panel, borderRadius: RADIUS, padding: SPACE.md }, style]} {...rest} />
  );
}

interface SectionProps extends BoxProps {
  title: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
}

export function Section({ title, aside, children, gap, ...rest }: SectionProps): ReactElement {
  return (
    <Column {...rest}>
      <Row wrap style={styles.titleLine}>
        <Text variant="overline" color="muted" level={2}>
          {title}
        </Text>
        {aside}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  titleLine: { justifyContent: 'space-between', rowGap: 0 },
});
