import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';

interface Props {
  title?: string;
  message?: string;
  /** A `warning` needs the user's attention, and is announced. */
  kind?: 'info' | 'warning';
  /** Buttons, or more detail. */
  children?: ReactNode;
}

export function Notice({ title, message, kind = 'info', children }: Props): ReactElement {
  const colors = useColors();
  const warns = kind === 'warning';
  return (
    <Row
      role={warns ? 'alert' : undefined}
      align="flex-start"
      style={[
        styles.notice,
        warns ? { borderColor: colors.text, borderWidth: 1.5 } : { borderColor: colors.rule },
      ]}
    >
      <Icon name={warns ? 'alert' : 'info'} color={warns ? 'text' : 'muted'} />
      <Column grow>
        {title ? <Text variant="strong">{title}</Text> : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { borderWidth: 1, borderRadius: RADIUS, padding: SPACE.md } });
