import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortListOf } from '@/core/base/format';
import { gearTitle } from '@/core/gear/coverage';
import type { GearItem } from '@/core/gear/gearItem';
import { unitsNamed } from '@/core/plan/moves';
import { changeRoster, namesOnlyIn, rosterOf, withCount } from '@/core/plan/roster';
import { useShowActions } from '@/state/useShow';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, TOUCH_SIZE, useColors } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { Touchable } from '@/ui/Touchable';
import type { DialogProps } from '../planner';
import { Working } from '../Working';

const MOST_NAMED = 8;

interface RowProps {
  item: GearItem;
  count: number;
  onChange: (count: number) => void;
}

function ItemRow({ item, count, onChange }: RowProps): ReactElement {
  const { rule, outline } = useColors();
  const stepButton = (by: number): ReactElement => (
    <Touchable
      aria-label={`One ${by > 0 ? 'more' : 'fewer'} of ${item.nickname}`}
      disabled={count + by < 0 || count + by > item.quantity}
      style={[styles.step, { borderColor: outline }]}
      onPress={() => onChange(count + by)}
    >
      <Icon name={by > 0 ? 'plus' : 'minus'} color="accent" />
    </Touchable>
  );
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
      {stepButton(-1)}
      {stepButton(1)}
    </Row>
  );
}

/** Adds and drops units, and says who before it does. Gear itself stays as it is. */
export function GearDialog({ planner, onClose }: DialogProps): ReactElement {
  const { at, apply } = planner;
  const { lastFrequencies } = useShowActions();
  const [counts, setCounts] = useState<Record<string, number>>({});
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
        {after.map(({ item, numbers }) => (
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
  step: {
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  // Two lines' room, so that the sheet doesn't grow under a thumb that is stepping.
  preview: { minHeight: 40 },
});
