import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RankedChannel } from '@/core/advisory/ranking';
import { formatRanges, listOf } from '@/core/base/format';
import { channelRangeKhz } from '@/core/regions/channels';
import { RatingChip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';

/** A suggested channel with its verdict, and both estimates side by side. */
export function BestChannel({ best }: { best: RankedChannel }): ReactElement {
  const { channel, verdict, terrainRating, worstCaseRating } = best;
  return (
    <Column gap="xs" testID={`best-${channel}`}>
      <Row gap="md">
        <Text variant="figure" style={styles.number}>
          {channel}
        </Text>
        <Column grow gap="none">
          <Text variant="label" color="muted">
            {formatRanges([channelRangeKhz(channel)])}
          </Text>
          <Text variant="strong">{verdict}</Text>
        </Column>
      </Row>
      <Row wrap gap="xs">
        <RatingChip rating={terrainRating} label={`Terrain: ${terrainRating}`} />
        <RatingChip rating={worstCaseRating} label={`Worst case: ${worstCaseRating}`} />
      </Row>
    </Column>
  );
}

function worstCaseOf(ranked: RankedChannel[]): string {
  const ratings = new Set(ranked.map(({ worstCaseRating }) => worstCaseRating));
  return ratings.size === 1
    ? ranked[0].worstCaseRating
    : ranked.map((best) => `${best.channel} ${best.worstCaseRating}`).join(', ');
}

/** The same channels in brief. */
export function BestChips({ ranked }: { ranked: RankedChannel[] }): ReactElement {
  const inside = ranked.filter(({ grade }) => grade === 'inside').map(({ channel }) => channel);
  return (
    <Column gap="xs">
      <Row wrap gap="xs">
        {ranked.map(({ channel, rating }) => (
          <RatingChip key={channel} rating={rating} label={`TV ${channel} ${rating}`} />
        ))}
      </Row>
      <Text variant="small" color="muted">
        {`By ${ranked.some(({ foundClear }) => foundClear) ? 'site findings and ' : ''}Terrain. Worst case: ${worstCaseOf(ranked)}.`}
        {inside.length > 0 && ` Probably inside a service area: ${listOf(inside)}.`}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 34, flexShrink: 0 } });
