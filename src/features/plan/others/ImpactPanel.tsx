import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { countOf, listOf } from '@/core/base/format';
import type { Impact } from '@/core/plan/others';
import { Column, Panel } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ClashList } from '../Trouble';

const OPEN_SHARE_OF_SCREEN = 0.4;

function headlineOf({ moving, clashes }: Impact): string {
  if (moving.length > 0) return `${countOf(moving.length, 'unit')} would have to move`;
  return clashes.length > 0 ? 'It clashes with your plan' : 'No clash with your plan';
}

/** What adding a list would do. A tap shows whose doing it is, the worst first. */
export function ImpactPanel({ impact, isStale }: { impact: Impact; isStale: boolean }): ReactElement {
  const { moving, clashes, sparesLost } = impact;
  const [isOpen, setOpen] = useState(false);
  const maxHeight = useWindowDimensions().height * OPEN_SHARE_OF_SCREEN;
  const detail = [
    moving.length > 0 && `${listOf(moving)}.`,
    sparesLost.length > 0 && `${countOf(sparesLost.length, 'spare')} would go.`,
  ]
    .filter(Boolean)
    .join(' ');
  const summary = (
    <Column gap="none" aria-live="polite" style={styles.summary}>
      <Text variant="heading">{isStale ? 'Checking…' : headlineOf(impact)}</Text>
      {detail ? (
        <Text variant="small" numberOfLines={1}>
          {isStale ? ' ' : detail}
        </Text>
      ) : null}
    </Column>
  );
  return (
    <Panel testID="impact" style={styles.panel}>
      {clashes.length === 0 ? (
        summary
      ) : (
        <>
          <Touchable aria-expanded={isOpen} style={styles.row} onPress={() => setOpen(!isOpen)}>
            {summary}
            <Text variant="strong" color="accent" style={styles.link}>
              {isOpen ? 'Hide' : 'Why'}
            </Text>
          </Touchable>
          {isOpen && (
            <ScrollView style={{ maxHeight }}>
              <ClashList clashes={clashes} />
              {moving.length > 1 && <Text variant="small">{`To move: ${detail}`}</Text>}
            </ScrollView>
          )}
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.md },
  summary: { flexShrink: 1 },
  link: { flexShrink: 0 },
});
