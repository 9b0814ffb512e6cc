import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outlook } from '@/core/outlook/outlook';
import { estimatedLevel } from '@/core/advisory/reasons';
import type { ChannelRow } from '@/core/outlook/rows';
import { usablePieces } from '@/core/regions/usableSpectrum';
import { describePiece } from '@/core/outlook/cautions';
import { coverage } from '@/core/gear/coverage';
import { isAboveTv } from '@/core/regions/channels';
import { Chip, RatingChip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { ChannelDetail } from './ChannelDetail';
import type { NamedBlock } from '@/core/gear/distinctBlocks';
import { useRevealable, type Reveal } from './reveal';

const MAX_CHIPS = 4;

interface Props {
  row: ChannelRow;
  outlook: Outlook;
  blocks: NamedBlock[];
  reveal?: Reveal;
}

function BlockChips({
  row,
  blocks,
  showAll,
}: Pick<Props, 'row' | 'blocks'> & { showAll: boolean }): ReactElement | null {
  const covering = blocks
    .map((named) => ({ ...named, covers: coverage(named.block, row.usableKhz) }))
    .filter(({ covers }) => covers !== 'none');
  if (covering.length === 0) return null;
  const shown = showAll || covering.length <= MAX_CHIPS + 1 ? covering : covering.slice(0, MAX_CHIPS);
  return (
    <Row wrap gap="xs">
      {shown.map(({ key, label, covers }) => (
        <Chip
          key={key}
          label={covers === 'full' ? label : `${label} · partial`}
          kind={covers === 'full' ? 'accent' : 'dashed'}
        />
      ))}
      {shown.length < covering.length && <Chip label={`+${covering.length - shown.length} more`} />}
    </Row>
  );
}

function besideEstimate(
  { measurement, evidence, levelDbm, estimatedRating }: ChannelRow,
  { estimate }: Outlook,
): string {
  if (!measurement && !evidence) return '';
  const level = levelDbm === null ? '' : `, ${estimatedLevel(levelDbm, estimate)}`;
  return `${measurement ? `Scan: ${measurement}. ` : ''}Estimate: ${estimatedRating}${level}`;
}

export const ChannelItem = memo(function ChannelItem({ row, outlook, blocks, reveal }: Props): ReactElement {
  const view = useRef<View>(null);
  const [open, toggle] = useRevealable(false, reveal);
  useEffect(() => {
    if (view.current) reveal?.scrollTo(view.current);
  }, [reveal]);

  const pieces = isAboveTv(row.channel) ? usablePieces(row.channel) : [];
  const notes = [...pieces.map(describePiece), besideEstimate(row, outlook)].filter(Boolean);
  return (
    <View ref={view} collapsable={false} testID={`channel-${row.channel}`}>
      <ListItem expanded={open} onPress={toggle}>
        <Row wrap>
          <Text variant="heading" style={styles.number}>
            {row.channel}
          </Text>
          <Text variant="small" color="muted" style={styles.range}>
            {`${row.freqLowMHz}–${row.freqHighMHz} MHz`}
          </Text>
          <RatingChip rating={row.rating} />
        </Row>
        <Text variant="small">{row.reason}</Text>
        {notes.length > 0 && (
          <Text variant="small" color="muted">
            {notes.join('\n')}
          </Text>
        )}
        <BlockChips row={row} blocks={blocks} showAll={open} />
      </ListItem>
      {open && <ChannelDetail row={row} outlook={outlook} />}
    </View>
  );
});

const styles = StyleSheet.create({
  number: { minWidth: 26 },
  range: { flexGrow: 1 },
});
