import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFrequency } from '@/core/base/format';
import type { Move } from '@/core/plan/moves';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { TOUCH_SIZE, useColors } from '@/ui/theme';

interface Props extends Pick<Move, 'fromKhz' | 'toKhz' | 'display'> {
  /** Why it moves. */
  note?: string;
  /** Its name. */
  children: ReactNode;
}

/** A unit's old and new frequency. */
export function MoveRow({ fromKhz, toKhz, display, note, children }: Props): ReactElement {
  return (
    <Row wrap testID="move" style={[styles.row, { borderColor: useColors().rule }]}>
      <View style={styles.name}>{children}</View>
      <Column gap="none" align="flex-end">
        <Row align="baseline">
          {fromKhz && <Text color="muted">{`${formatFrequency(fromKhz)} →`}</Text>}
          <Text variant="heading">{toKhz ? formatFrequency(toKhz) : 'None'}</Text>
        </Row>
        {display && (
          <Text variant="label" color="muted">
            {display}
          </Text>
        )}
      </Column>
      {note ? (
        <Text variant="small" color="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, borderTopWidth: 1, rowGap: 0, paddingVertical: 2, alignContent: 'center' },
  note: { width: '100%', paddingBottom: 2 },
  name: { flexGrow: 1, flexBasis: 120 },
});
