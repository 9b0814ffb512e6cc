import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { tunesVhf, type GearAdvice } from '@/core/outlook/gearOutlook';
import { basisOf, type Outlook } from '@/core/outlook/outlook';
import type { ChannelRow } from '@/core/outlook/rows';
import { VHF_CAVEAT } from '@/core/outlook/cautions';
import { isAboveTv } from '@/core/regions/channels';
import { RatingChip } from '@/ui/Chip';
import { Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { ChannelItem } from './ChannelItem';
import type { NamedBlock } from '@/core/gear/distinctBlocks';
import type { Reveal } from './reveal';

interface Props {
  outlook: Outlook;
  advice: GearAdvice[];
  blocks: NamedBlock[];
  reveal?: Reveal;
}

/** Consecutive mobile-network channels make one run; every other row stands alone. */
function runsOf(rows: ChannelRow[]): ChannelRow[][] {
  const runs: ChannelRow[][] = [];
  for (const row of rows) {
    const last = runs[runs.length - 1];
    if (row.cause.kind === 'mobile' && last?.[0].cause.kind === 'mobile') last.push(row);
    else runs.push([row]);
  }
  return runs;
}

function FoldedRun({ run, children }: { run: ChannelRow[]; children: ReactElement[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const [first, last] = [run[0], run[run.length - 1]];
  if (open) return <View>{children}</View>;
  return (
    <ListItem expanded={false} onPress={() => setOpen(true)}>
      <Row wrap>
        <Text variant="heading">{`${first.channel}–${last.channel}`}</Text>
        <Text variant="small" color="muted" style={{ flexGrow: 1 }}>
          {`${first.freqLowMHz}–${last.freqHighMHz} MHz`}
        </Text>
        <RatingChip rating={first.rating} />
      </Row>
      <Text variant="small">{first.reason}</Text>
    </ListItem>
  );
}

export function ChannelList({ outlook, advice, blocks, reveal }: Props): ReactElement {
  const item = (row: ChannelRow): ReactElement => (
    <ChannelItem
      key={row.channel}
      row={row}
      outlook={outlook}
      blocks={blocks}
      reveal={reveal?.channel === row.channel ? reveal : undefined}
    />
  );
  return (
    <>
      <Section title={`UHF TV channels · ${basisOf(outlook)}`} gap="none">
        {outlook.rows.filter(({ channel }) => !isAboveTv(channel)).map(item)}
      </Section>
      <Section title="Above 608 MHz" gap="none">
        {runsOf(outlook.rows.filter(({ channel }) => isAboveTv(channel))).map((run) =>
          run.length === 1 ? (
            item(run[0])
          ) : (
            <FoldedRun key={run[0].channel} run={run}>
              {run.map(item)}
            </FoldedRun>
          ),
        )}
      </Section>
      {tunesVhf(advice) && (
        <Section title="VHF TV channels">
          <Text variant="small">{VHF_CAVEAT}</Text>
          <View>{outlook.vhfRows.map(item)}</View>
        </Section>
      )}
    </>
  );
}
