import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortListOf } from '@/core/base/format';
import { gearTitle } from '@/core/gear/coverage';
import type { GearItem } from '@/core/gear/gearItem';
import { guestGearTest } from '@/core/plan/festival/kits';
import { unitsNamed } from '@/core/plan/moves';
import { changeRoster, namesOnlyIn, rosterOf, withCount } from '@/core/plan/roster';
import { useShowActions } from '@/state/useShow';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column, Row } from '@/ui/Layout';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import type { DialogProps } from '../planner';
import { Working } from '../Working';

const MOST_NAMED = 8;

interface RowProps {
  item: GearItem;
  count: number;
  onChange: (count: number) => void;
}

function ItemRow({ item, count, onChange }: RowProps): ReactElement {
  const { rule } = useColors();
  return (
    <Row style={[styles.row, { borderColor: rule }]}>
      <Column grow>
        <Toggle
          kind="checkbox"
          label={gearTitle(item)}
          detail={`${count} of ${item.quantity}`}
          value={count > 0}
          onChange={(isIn) => onChange(isIn ? item.quantity : 0)}
        />
      </Column>
      <Stepper name={item.nickname} count={count} most={item.quantity} onChange={onChange} />
    </Row>
  );
}

/** Adds and drops units, and says who before it does. Gear itself stays as it is. */
export function GearDialog({ planner, onClose }: DialogProps): ReactElement {
  const { at, apply } = planner;
  const { lastFrequencies } = useShowActions();
  const [counts, setCounts] = useState<Record<string, number>>({});
  const isGuests = guestGearTest(at);
  const before = rosterOf(at);
  const after = before.map((row) => withCount(at.show, row, counts[row.item.id] ?? row.numbers.length));
  const [added, dropped] = [namesOnlyIn(after, before), namesOnlyIn(before, after)];
  const describe = (add: string, drop: string, list: (names: string[]) => string): string =>
    [added.length > 0 && `${add} ${list(added)}.`, dropped.length > 0 && `${drop} ${list(dropped)}.`]
      .filter(Boolean)
      .join(' ');
  const preview = describe('Adds', 'Drops', (names) => shortListOf(names, MOST_NAMED));

  async function change(): Promise<void> {
    const edit = changeRoster(at, after, await lastFrequencies(at.today.gear));
    if (await apply(edit, describe('Added', 'Dropped', unitsNamed))) onClose();
  }

  function addGear(): void {
    onClose();
    router.navigate('/gear/new');
  }

  return (
    <Dialog
      title="Gear in this plan"
      onClose={onClose}
      footer={
        <Column grow>
          <Working runner={planner} />
          <Text variant="small" color={preview ? 'text' : 'muted'} aria-live="polite" style={styles.preview}>
            {preview || 'Units that stay keep their frequencies.'}
          </Text>
          {preview ? (
            <Button kind="primary" label="Change the plan" onPress={change} />
          ) : (
            <Button icon="plus" label="Add new gear" onPress={addGear} />
          )}
        </Column>
      }
    >
      <View>
        {after
          .filter(({ item }) => !isGuests(item))
          .map(({ item, numbers }) => (
            <ItemRow
              key={item.id}
              item={item}
              count={numbers.length}
              onChange={(count) => setCounts({ ...counts, [item.id]: count })}
            />
          ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingVertical: SPACE.xs },
  // Two lines' room, so that the sheet doesn't grow under a thumb that is stepping.
  preview: { minHeight: 40 },
});
