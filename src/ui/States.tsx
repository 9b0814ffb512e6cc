import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { SPACE, useColors } from './theme';
import { messageOf } from '@/core/base/errors';
import type { Action } from './Touchable';
import { useHasLasted } from './useHasLasted';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The way forward. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyProps): ReactElement {
  return (
    <Column gap="md" align="center" style={styles.state}>
      <Icon name={icon} size={40} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function ErrorState({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry: Action;
}): ReactElement {
  return (
    <EmptyState icon="alert" title={title} message={messageOf(error)}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

/** Most waits are over by then, and a turning spinner would only lengthen them. */
const SPIN_AFTER_MS = 400;

export function LoadingState({ label }: { label: string }): ReactElement {
  const { accent } = useColors();
  return (
    <Column gap="md" align="center" style={styles.state}>
      <View style={styles.spinner}>
        {useHasLasted(SPIN_AFTER_MS) && <ActivityIndicator aria-label={label} color={accent} />}
      </View>
      <Text color="muted" style={styles.centred}>
        {label}
      </Text>
    </Column>
  );
}

/** `done` runs from 0 to 1. */
export function ProgressBar({ label, done }: { label: string; done: number }): ReactElement {
  const { accent, rule } = useColors();
  const percent = Math.round(done * 100);
  return (
    <Column gap="xs">
      <Text variant="small">{`${label} ${percent} %`}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        style={{ backgroundColor: rule }}
      >
        <View style={{ width: `${percent}%`, height: 6, backgroundColor: accent }} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: SPACE.xl * 2, paddingHorizontal: SPACE.lg, maxWidth: 440, alignSelf: 'center' },
  spinner: { height: 20 },
  centred: { textAlign: 'center' },
});
