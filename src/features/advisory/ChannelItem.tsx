import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { coverage } from '@/core/gear/coverage';
import type { NamedBlock } from '@/core/gear/distinctBlocks';
import { describePiece } from '@/core/outlook/gearOutlook';
import type { Outlook } from '@/core/outlook/outlook';
import { toneOf, verdictOf } from '@/core/outlook/prospects';
import type { ChannelRow } from '@/core/outlook/rows';
import { Chip, RatingChip } from '@/ui/Chip';
import { Column, drawnWhenNear, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { Verdict } from '@/ui/Verdict';
import { ChannelDetail } from './ChannelDetail';

const MAX_CHIPS = 4;
const USUAL_HEIGHT = 110;

interface Props {
  row: ChannelRow;
  outlook: Outlook;
  blocks: NamedBlock[];
}

function blockChips({ usableKhz }: ChannelRow, blocks: NamedBlock[], showAll: boolean): ReactElement[] {
  const covering = blocks
    .map((named) => ({ ...named, covers: coverage(named.block, usableKhz) }))
    .filter(({ covers }) => covers !== 'none');
  const shown = showAll || covering.length <= MAX_CHIPS + 1 ? covering : covering.slice(0, MAX_CHIPS);
  const chips = shown.map(({ key, label, covers, barred }) => {
    const marks = [covers === 'partial' && 'partial', barred && 'barred'].filter(Boolean);
    return (
      <Chip key={key} label={[label, ...marks].join(' · ')} kind={marks.length > 0 ? 'dashed' : 'accent'} />
    );
  });
  return shown.length < covering.length
    ? [...chips, <Chip key="more" label={`+${covering.length - shown.length} more`} />]
    : chips;
}

/** A channel's reach and permission, and under them the spec's rating with its reason and the user's blocks. */
export function ChannelFacts({
  row,
  blocks,
  showAll,
}: Omit<Props, 'outlook'> & { showAll: boolean }): ReactElement {
  const notes = [...row.pieces.map(describePiece), row.measurement && `Scan: ${row.measurement}`].filter(
    Boolean,
  );
  return (
    <Column gap="xs">
      <Row wrap style={styles.heading}>
        <Text variant="heading">{`TV ${row.channel}`}</Text>
        <Text variant="label" color="muted" style={styles.range}>
          {`${row.freqLowMHz}–${row.freqHighMHz} MHz`}
        </Text>
        <Verdict text={verdictOf(row)} tone={row.permission === 'allowed' ? toneOf(row) : null} />
      </Row>
      <Row wrap gap="xs">
        <RatingChip rating={row.rating} />
        {blockChips(row, blocks, showAll)}
      </Row>
      <Text variant="small" color="muted">
        {row.reason}
      </Text>
      {notes.length > 0 && <Text variant="small">{notes.join('\n')}</Text>}
    </Column>
  );
}

export const ChannelItem = memo(function ChannelItem({ row, outlook, blocks }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View testID={`channel-${row.channel}`} style={drawnWhenNear(USUAL_HEIGHT)}>
      <ListItem expanded={open} onPress={() => setOpen(!open)}>
        <ChannelFacts row={row} blocks={blocks} showAll={open} />
      </ListItem>
      {open && <ChannelDetail row={row} outlook={outlook} />}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  range: { flexGrow: 1 },
});
