import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countOf, formatRanges } from '@/core/base/format';
import { blockLabel, fullName } from '@/core/gear/coverage';
import type { GearItem } from '@/core/gear/gearItem';
import { roleOf, ROLES, type Role } from '@/core/gear/roles';
import { describeUnits } from '@/core/gear/units';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TOUCH_SIZE } from '@/ui/theme';
import { NoGear } from '../shared/NoGear';
import { useGear, useGearActions } from '@/state/useGear';
import { BlockMarks } from './BlockMarks';

const GROUP_TITLES: Record<Role, string> = { mic: 'Mics', iem: 'IEMs and IFB', hop: 'Camera hops' };

function GearRow({ item }: { item: GearItem }): ReactElement {
  const name =
    item.nickname === blockLabel(item.block) && item.block.maker ? item.block.maker : fullName(item.block);
  const units = describeUnits(item);
  const quantity = (
    <Text variant="title" style={styles.quantity}>
      {item.quantity}
      <Text color="muted">×</Text>
    </Text>
  );
  return (
    <ListItem
      title={item.nickname}
      detail={`${name} · ${formatRanges(item.block.rangesKhz)}`}
      leading={quantity}
      onPress={() => router.navigate(`/gear/${item.id}`)}
    >
      {units ? (
        <Text variant="small" numberOfLines={2}>
          {units}
        </Text>
      ) : null}
      <BlockMarks block={item.block} usCompliant={item.usCompliant} />
    </ListItem>
  );
}

function GearGroup({ title, items }: { title: string; items: GearItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  const units = items.reduce((sum, item) => sum + item.quantity, 0);
  const total = (
    <Text variant="label" color="muted">
      {countOf(units, 'unit')}
    </Text>
  );
  return (
    <Section title={title} aside={total} gap="none">
      {items.map((item) => (
        <GearRow key={item.id} item={item} />
      ))}
    </Section>
  );
}

export function GearScreen(): ReactElement {
  const { items, damagedIds } = useGear();
  const { remove } = useGearActions();
  // In the header, because the notice that follows each save or delete would cover a bar at the bottom.
  const add = (
    <Button kind="primary" icon="plus" label="Add gear" onPress={() => router.navigate('/gear/new')} />
  );
  return (
    <Screen title="Gear" action={items.length > 0 && add}>
      {damagedIds.length > 0 && (
        <Notice
          kind="warning"
          title={`${countOf(damagedIds.length, 'item')} could not be read`}
          message="The rest of your gear is safe. Add what is missing again."
        >
          <Button
            kind="plain"
            icon="trash"
            label="Delete damaged gear"
            onPress={() => Promise.all(damagedIds.map(remove))}
          />
        </Notice>
      )}
      {items.length === 0 && <NoGear />}
      {ROLES.map((role) => (
        <GearGroup
          key={role}
          title={GROUP_TITLES[role]}
          items={items.filter((item) => roleOf(item) === role)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: TOUCH_SIZE, flexShrink: 0, alignSelf: 'flex-start' },
});
