import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { distinctBlocks } from '@/core/gear/distinctBlocks';
import type { GearOutlook } from '@/core/outlook/gearOutlook';
import type { Outlook } from '@/core/outlook/outlook';
import { useLater } from '@/ui/Later';
import { SPACE, useColors } from '@/ui/theme';
import { NoGear } from '../shared/NoGear';
import { ChannelItem } from './ChannelItem';
import { GearLine } from './GearLine';

/** With more items than this, only the first group starts open. */
const MAX_OPEN_GROUPS = 3;
/** Those that show on the first screen paint at once. */
const FIRST_ROWS = 3;

function Group({
  gear,
  outlook,
  startsOpen,
}: {
  gear: GearOutlook;
  outlook: Outlook;
  startsOpen: boolean;
}): ReactElement {
  const { item, rows } = gear;
  const [open, setOpen] = useState(startsOpen);
  const blocks = useMemo(() => distinctBlocks([item]), [item]);
  const shownCount = useLater(Infinity) ?? FIRST_ROWS;
  const indent = { borderLeftWidth: 2, borderColor: useColors().accent, paddingLeft: SPACE.md };
  return (
    <View testID={`group-${item.nickname}`}>
      <GearLine gear={gear} expanded={open} onPress={() => setOpen(!open)} />
      {open && (
        <View style={indent}>
          {rows.slice(0, shownCount).map((row) => (
            <ChannelItem key={row.channel} row={row} outlook={outlook} blocks={blocks} />
          ))}
        </View>
      )}
    </View>
  );
}

/** "My gear only": each item's line opens into the channels that it tunes. */
export function GearGroups({ outlook }: { outlook: Outlook }): ReactElement {
  if (outlook.gear.length === 0) return <NoGear />;
  return (
    <View>
      {outlook.gear.map((gear, index) => (
        <Group
          key={gear.item.id}
          gear={gear}
          outlook={outlook}
          startsOpen={index === 0 || outlook.gear.length <= MAX_OPEN_GROUPS}
        />
      ))}
    </View>
  );
}
