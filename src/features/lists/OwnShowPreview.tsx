import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { countOf, formatRanges } from '@/core/base/format';
import { inventoryOf } from '@/core/exchange/lists/inventory';
import { asGear, type GearFound } from '@/core/exchange/takeIn/asGear';
import { busyChannelsOf } from '@/core/exchange/takeIn/busyChannels';
import { US_STANDING_TEXT, usStandingOf } from '@/core/gear/usStanding';
import { stopOf, venueAt, type At } from '@/core/plan/today';
import { newIdentity } from '@/state/identity';
import { useGear } from '@/state/useGear';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Column, Row, Section } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { TOUCH_SIZE } from '@/ui/theme';
import { BusyChannelsToggle } from './BusyChannelsToggle';
import type { ListEntry, ListProps, Switched } from './list';
import { ListPreview } from './ListPreview';
import { useMakeShow } from './useMakeShow';
import { useVenueChoice } from './useVenueChoice';

/** A backup is no unit, and the plan finds spares of its own. */
const isUnit = (entry: ListEntry, switched: Switched): boolean =>
  switched.get(entry) ?? !(entry.backup || entry.passedOver);

function describe({ item, before }: GearFound): string {
  const { block, catalogBlockId, profile, quantity } = item;
  if (before === item) return 'Already in your Gear';
  if (before) {
    const added = quantity - before.quantity;
    return `In your Gear, and gains ${added > 0 ? countOf(added, 'unit') : 'the file’s names'}`;
  }
  if (block.unconfirmed && !catalogBlockId)
    return `Custom item. Its range is a guess, so correct it in Gear: ${formatRanges(block.rangesKhz)}`;
  const what = catalogBlockId
    ? `New in Gear · ${block.maker}`
    : `Custom item · ${formatRanges(block.rangesKhz)}`;
  return what + (profile ? ' · the file’s spacing' : '');
}

function GearLine({ found }: { found: GearFound }): ReactElement {
  const standing = usStandingOf(found.item);
  return (
    <Row align="flex-start" gap="none">
      <Text variant="strong" style={{ minWidth: TOUCH_SIZE }}>{`${found.numbers.length}×`}</Text>
      <Column grow gap="none">
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="strong">{found.item.nickname}</Text>
          {(standing === 'barred' || standing === 'mayBeBarred') && (
            <Chip label={US_STANDING_TEXT[standing].mark} />
          )}
        </Row>
        <Text variant="small" color="muted">
          {describe(found)}
        </Text>
      </Column>
    </Row>
  );
}

interface Props extends ListProps {
  /** The plan that is open, if any. */
  over?: At;
  onDone: () => void;
  /** Stands above the rest. */
  children: ReactNode;
}

export function OwnShowPreview({ over, onDone, children, switched, ...preview }: Props): ReactElement {
  const { file, entries, catalogue } = preview.list;
  const { items } = useGear();
  const { choice, field } = useVenueChoice(file.place, over && venueAt(stopOf(over), over.today));
  const [marksBusy, setMarksBusy] = useState(false);
  const makeShow = useMakeShow(onDone, over);
  const gear = useMemo(() => {
    const units = entries.flatMap((entry) => (isUnit(entry, switched) ? { ...entry, backup: false } : []));
    return asGear(inventoryOf(units, catalogue), items, newIdentity);
  }, [entries, switched, catalogue, items]);

  const footer = (
    <Button
      grow
      kind="primary"
      label="Open as my show"
      disabled={!choice || gear.length === 0}
      onPress={() => choice && makeShow({ file, gear, choice, marksBusy })}
    />
  );
  return (
    <ListPreview {...preview} isOn={(entry) => isUnit(entry, switched)} footer={footer}>
      {children}
      {field}
      {gear.length > 0 && (
        <Section title="Gear">
          {gear.map((found) => (
            <GearLine key={found.group.label} found={found} />
          ))}
        </Section>
      )}
      <BusyChannelsToggle channels={busyChannelsOf(file)} value={marksBusy} onChange={setMarksBusy} />
    </ListPreview>
  );
}
