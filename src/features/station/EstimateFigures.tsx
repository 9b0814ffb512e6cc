import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ESTIMATE_NAMES, ESTIMATES, type Estimate, type Station } from '@/core/advisory/advisory';
import { estimatedLevel } from '@/core/advisory/reasons';
import { Panel, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';

/** The station's level by each estimate, side by side. `inUse` is the one that the advisory shows. */
export function EstimateFigures({ station, inUse }: { station: Station; inUse: Estimate }): ReactElement {
  const { accent, accentWash } = useColors();
  return (
    <Row wrap align="stretch" gap="xs">
      {ESTIMATES.map((estimate) => {
        const [hedge, level, unit] = estimatedLevel(station.levelsDbm[estimate], estimate).split(' ');
        return (
          <Panel
            key={estimate}
            accessible
            gap="xs"
            testID={`estimate-${estimate}`}
            style={[styles.cell, estimate === inUse && { borderColor: accent, backgroundColor: accentWash }]}
          >
            <Text variant="label">{ESTIMATE_NAMES[estimate]}</Text>
            <Text variant="label" color="muted">
              {`${hedge}\n`}
              <Text variant="title">{level}</Text>
              {` ${unit}`}
            </Text>
            {estimate === inUse && (
              <Text variant="overline" color="accent">
                In use
              </Text>
            )}
          </Panel>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: SPACE.sm, borderWidth: 1.5, borderColor: 'transparent' },
});
