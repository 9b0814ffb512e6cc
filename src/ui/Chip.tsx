import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rating } from '@/core/advisory/advisory';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';

interface ChipProps {
  label: string;
  /** `accent` is for the user's own gear; `dashed` for what is partial or unconfirmed. */
  kind?: 'neutral' | 'accent' | 'dashed';
}

export function Chip({ label, kind = 'neutral' }: ChipProps): ReactElement {
  const colors = useColors();
  const fill = kind === 'accent' ? colors.accentWash : colors.pressed;
  return (
    <View
      style={[
        styles.chip,
        kind === 'dashed' ? [styles.dashed, { borderColor: colors.outline }] : { backgroundColor: fill },
      ]}
    >
      <Text variant="label" color={kind === 'accent' ? 'accent' : 'muted'}>
        {label}
      </Text>
    </View>
  );
}

/** The rating's shape, so that colour is never its only sign: a disc, a triangle or a square. */
export function RatingShape({ rating }: { rating: Rating }): ReactElement {
  const color = useColors()[rating];
  return (
    <View
      style={[
        styles[rating],
        rating === 'Caution' ? { borderBottomColor: color } : { backgroundColor: color },
      ]}
    />
  );
}

/** `label` replaces the rating's own word, for a count or a longer phrase. */
export function RatingChip({ rating, label = rating }: { rating: Rating; label?: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${rating}Wash`] }]}>
      <RatingShape rating={rating} />
      <Text variant="label" color={rating}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm - 1,
    paddingVertical: 3,
    borderRadius: RADIUS - 2,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed', paddingVertical: 2 },
  Recommended: { width: 10, height: 10, borderRadius: 5 },
  Caution: {
    borderLeftWidth: 5.5,
    borderRightWidth: 5.5,
    borderBottomWidth: 10,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  Avoid: { width: 9, height: 9 },
});
