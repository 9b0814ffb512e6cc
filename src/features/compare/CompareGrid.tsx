import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rating } from '@/core/advisory/advisory';
import { RatingShape } from '@/ui/Chip';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors } from '@/ui/theme';

/** One line of the grid: a narrow label, then an equal column for each place. */
export function GridLine({
  label,
  cells,
  testID,
}: {
  label?: string;
  cells: ReactNode[];
  testID?: string;
}): ReactElement {
  return (
    <Row gap="xs" align="stretch" testID={testID}>
      <Text variant="strong" maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
      {cells.map((cell, index) => (
        <View key={index} style={styles.column}>
          {cell}
        </View>
      ))}
    </Row>
  );
}

interface CellProps {
  rating: Rating;
  text: string;
  /** What a screen reader says, since it cannot see the column's heading. */
  spoken: string;
}

export function RatedCell({ rating, text, spoken }: CellProps): ReactElement {
  const backgroundColor = useColors()[`${rating}Wash`];
  return (
    <Row accessible role="img" aria-label={spoken} gap="xs" style={[styles.cell, { backgroundColor }]}>
      <RatingShape rating={rating} />
      <Text variant="label" color={rating} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: 26, alignSelf: 'center' },
  column: { flex: 1, minWidth: 0, gap: 2 },
  cell: { minHeight: 30, paddingHorizontal: SPACE.xs + 1, borderRadius: RADIUS - 2 },
});
