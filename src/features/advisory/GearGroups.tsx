import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { tunesVhf, whyNoBest, type GearAdvice } from '@/core/outlook/gearOutlook';
import { basisOf, countRatings, type Outlook } from '@/core/outlook/outlook';
import { VHF_CAVEAT } from '@/core/outlook/cautions';
import { formatRanges } from '@/core/base/format';
import { blockLabel } from '@/core/gear/coverage';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { CountChips } from '../shared/CountChips';
import { NoGear } from '../shared/NoGear';
import { ChannelItem } from './ChannelItem';
import { distinctBlocks } from '@/core/gear/distinctBlocks';
import { useRevealable, type Reveal } from './reveal';

/** With more items than this, the groups start closed. */
const MAX_OPEN_GROUPS = 3;

interface GroupProps {
  advice: GearAdvice;
  outlook: Outlook;
  startsOpen: boolean;
  reveal?: Reveal;
}

function Group({ advice, outlook, startsOpen, reveal }: GroupProps): ReactElement {
  const { item, rows, barred, legalStatus } = advice;
  const [open, toggle] = useRevealable(startsOpen, reveal);
  const blocks = useMemo(() => distinctBlocks([item]), [item]);
  const notes = [(barred || legalStatus) && whyNoBest(advice), tunesVhf([advice]) && VHF_CAVEAT];
  const hasRows = rows.length > 0;
  return (
    <View testID={`group-${item.nickname}`}>
      <ListItem expanded={hasRows ? open : undefined} onPress={hasRows ? toggle : undefined}>
        <Text variant="title" color="accent">{`${item.nickname} × ${item.quantity}`}</Text>
        <Text variant="small" color="muted">
          {[...new Set([blockLabel(item.block), formatRanges(item.block.rangesKhz)])].join(' · ')}
        </Text>
        {notes.some(Boolean) && <Text variant="small">{notes.filter(Boolean).join(' ')}</Text>}
        {!legalStatus && <CountChips counts={countRatings(rows)} />}
      </ListItem>
      {open &&
        rows.map((row) => (
          <ChannelItem
            key={row.channel}
            row={row}
            outlook={outlook}
            blocks={blocks}
            reveal={reveal?.channel === row.channel ? reveal : undefined}
          />
        ))}
    </View>
  );
}

/** "My gear only": one group for each item, with the channels that it tunes. */
export function GearGroups({
  outlook,
  advice,
  reveal,
}: {
  outlook: Outlook;
  advice: GearAdvice[];
  reveal?: Reveal;
}): ReactElement {
  if (advice.length === 0) return <NoGear />;
  const revealIn = advice.find(({ rows }) => rows.some(({ channel }) => channel === reveal?.channel));
  return (
    <Section title={`Your gear · ${basisOf(outlook)}`} gap="none">
      {advice.map((each) => (
        <Group
          key={each.item.id}
          advice={each}
          outlook={outlook}
          startsOpen={advice.length <= MAX_OPEN_GROUPS}
          reveal={each === revealIn ? reveal : undefined}
        />
      ))}
    </Section>
  );
}
