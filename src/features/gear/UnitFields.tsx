import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { unitsFromText } from '@/core/gear/typedUnits';
import { describeUnits, unitName } from '@/core/gear/units';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { SPACE, TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { FormField } from './FormField';
import { AS_EDIT, type UnitsProps } from './formTypes';
import { NamesDialog } from './NamesDialog';
import { useSetQuantity } from './useSetQuantity';

function Star({ name, isOn, onPress }: { name: string; isOn: boolean; onPress: () => void }): ReactElement {
  const color = isOn ? 'accent' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={`Star ${name}`}
      style={styles.star}
      onPress={onPress}
    >
      <Icon name="star" color={color} filled={isOn} />
      <Text variant="label" color={color}>
        Star
      </Text>
    </Touchable>
  );
}

/** One row until it is opened, and then a name and a star for each unit. */
export function UnitFields(props: UnitsProps): ReactElement {
  const { control, setValue, getValues, setFocus } = props.form;
  const setQuantity = useSetQuantity(props);
  const [typedQuantity, nickname, all] = useWatch({ control, name: ['quantity', 'nickname', 'units'] });
  const { errors } = useFormState({ control });
  const [isOpen, setOpen] = useState(false);
  const [isPasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState('');
  if (errors.units && !isOpen) setOpen(true);
  const units = unitsFromText(nickname, all.slice(0, Number(typedQuantity) || all.length));
  const item = { nickname, quantity: units.length, units };

  function takeNames(names: string[]): void {
    if (names.length > units.length) setQuantity(String(names.length));
    setValue(
      'units',
      getValues('units').map((unit, index) => ({ ...unit, name: names[index] ?? unit.name })),
      AS_EDIT,
    );
    setPasting(false);
  }

  return (
    <>
      <ListItem title="Names and stars" expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Text variant="small" color="muted" numberOfLines={isOpen ? undefined : 1}>
          {isOpen
            ? 'A starred unit is placed first, with the best reach and a spare of its own.'
            : describeUnits(item) || 'Optional: who wears each unit'}
        </Text>
      </ListItem>
      {isOpen && (
        <Column style={styles.fields}>
          <Button kind="plain" icon="sheet" label="Paste a list of names" onPress={() => setPasting(true)} />
          {units.map((unit, index) => {
            const isLast = index === units.length - 1;
            return (
              <Row key={index} align="flex-start">
                <FormField
                  grow
                  control={control}
                  name={`units.${index}.name`}
                  label={`Unit ${unit.number}`}
                  placeholder={unitName(item, { ...unit, name: null })}
                  autoCapitalize="words"
                  enterKeyHint={isLast ? 'done' : 'next'}
                  onSubmitEditing={() => isLast || setFocus(`units.${index + 1}.name`)}
                />
                <Star
                  name={unitName(item, unit)}
                  isOn={unit.starred}
                  onPress={() => setValue(`units.${index}.starred`, !unit.starred, AS_EDIT)}
                />
              </Row>
            );
          })}
        </Column>
      )}
      {isPasting && (
        <NamesDialog
          text={pasted}
          quantity={units.length}
          onChangeText={setPasted}
          onUse={takeNames}
          onClose={() => setPasting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: SPACE.lg },
  // Level with the box, under its label.
  star: { minWidth: TOUCH_SIZE, marginTop: SPACE.xl, alignItems: 'center', justifyContent: 'center' },
});
