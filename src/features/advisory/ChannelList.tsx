import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { NamedBlock } from '@/core/gear/distinctBlocks';
import { VHF_CAVEAT } from '@/core/outlook/cautions';
import { tunesVhf, type Outlook } from '@/core/outlook/outlook';
import { foldedRuns, type ChannelRow } from '@/core/outlook/rows';
import { isAboveTv } from '@/core/regions/channels';
import { RatingChip } from '@/ui/Chip';
import { Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { ChannelItem } from './ChannelItem';

function FoldedRun({ run, children }: { run: ChannelRow[]; children: ReactElement[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const [first, last] = [run[0], run[run.length - 1]];
  if (open) return <View>{children}</View>;
  return (
    <ListItem expanded={false} onPress={() => setOpen(true)}>
      <Row wrap>
        <Text variant="heading">{`TV ${first.channel}–${last.channel}`}</Text>
        <Text variant="small" color="muted" style={{ flexGrow: 1 }}>
          {`${first.freqLowMHz}–${last.freqHighMHz} MHz`}
        </Text>
        <RatingChip rating={first.rating} />
      </Row>
      <Text variant="small" color="muted">
        {first.reason}
      </Text>
    </ListItem>
  );
}

export const ChannelList = memo(function ChannelList({
  outlook,
  blocks,
}: {
  outlook: Outlook;
  blocks: NamedBlock[];
}): ReactElement {
  const item = (row: ChannelRow): ReactElement => (
    <ChannelItem key={row.channel} row={row} outlook={outlook} blocks={blocks} />
  );
  return (
    <>
      <View>{outlook.rows.filter(({ channel }) => !isAboveTv(channel)).map(item)}</View>
      <Section title="Above 608 MHz" gap="none">
        {foldedRuns(outlook.rows.filter(({ channel }) => isAboveTv(channel))).map((run) =>
          run.length === 1 ? (
            item(run[0])
          ) : (
            <FoldedRun key={run[0].channel} run={run}>
              {run.map(item)}
            </FoldedRun>
          ),
        )}
      </Section>
      {tunesVhf(outlook) && (
        <Section title="VHF TV channels">
          <Text variant="small">{VHF_CAVEAT}</Text>
          <View>{outlook.vhfRows.map(item)}</View>
        </Section>
      )}
    </>
  );
});
