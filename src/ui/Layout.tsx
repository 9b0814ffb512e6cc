import type { ReactElement, ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, useColors, type SpaceName } from './theme';

interface BoxProps extends ViewProps {
  gap?: SpaceName;
  align?: FlexStyle['alignItems'];
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };

export function Column({ gap = 'sm', align, grow, style, ...rest }: BoxProps): ReactElement {
  return (
    <View
      style={[{ rowGap: SPACE[gap], columnGap: SPACE[gap], alignItems: align }, grow && GROW, style]}
      {...rest}
    />
  );
}

export function Row({ wrap, align = 'center', style, ...rest }: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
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
      <Row wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
        <Text variant="overline" color="muted" level={2}>
          {title}
        </Text>
        {aside}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}
