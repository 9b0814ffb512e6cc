import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RankedChannel } from '@/core/advisory/ranking';
import { formatRanges } from '@/core/format';
import { channelRangeKhz } from '@/core/spectrum/channels';
import { RatingChip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

/** A suggested channel with its verdict, and both estimates side by side. */
export function BestChannel({ best }: { best: RankedChannel }): ReactElement {
  const { channel, verdict, terrainRating, worstCaseRating } = best;
  return (
    <Row gap="md" align="flex-start" testID={`best-${channel}`}>
      <Column gap="none" style={styles.number}>
        <Text variant="figure">{channel}</Text>
        <Text variant="label" color="muted" style={styles.range}>
          {formatRanges([channelRangeKhz(channel)])}
        </Text>
      </Column>
      <Column grow gap="xs">
        <Text variant="strong">{verdict}</Text>
        <Row wrap gap="xs">
          <RatingChip rating={terrainRating} label={`Terrain: ${terrainRating}`} />
          <RatingChip rating={worstCaseRating} label={`Worst case: ${worstCaseRating}`} />
        </Row>
      </Column>
    </Row>
  );
}

/** The same channels in one line. */
export function BestChips({ ranked }: { ranked: RankedChannel[] }): ReactElement {
  return (
    <Row wrap gap="xs">
      {ranked.map(({ channel, rating, grade }) => (
        <RatingChip
          key={channel}
          rating={rating}
          label={`${channel} ${grade === 'inside' ? 'in service area' : rating}`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  number: { maxWidth: '40%' },
  range: { maxWidth: 64 },
});
