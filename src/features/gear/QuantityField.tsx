import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { shortListOf } from '@/core/base/format';
import { gearItemSchema } from '@/core/gear/gearItem';
import { unitsFromText } from '@/core/gear/typedUnits';
import { unitName } from '@/core/gear/units';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { SPACE } from '@/ui/theme';
import { FormField } from './FormField';
import type { UnitsProps } from './formTypes';
import { useSetQuantity } from './useSetQuantity';

const MOST_NAMED = 8;

/** The number of units, and who goes if it is lowered. */
export function QuantityField(props: UnitsProps): ReactElement {
  const { control } = props.form;
  const setQuantity = useSetQuantity(props);
  const [typed, nickname, units] = useWatch({ control, name: ['quantity', 'nickname', 'units'] });
  const quantityAfter = (change: number): number | undefined =>
    gearItemSchema.shape.quantity.safeParse(Number(typed) + change).data;
  const going = unitsFromText(nickname, units.slice(quantityAfter(0) ?? Infinity)).map((unit) =>
    unitName({ nickname }, unit),
  );

  function stepper(label: string, icon: 'minus' | 'plus', change: number): ReactElement {
    const next = quantityAfter(change);
    // Level with the box, under its label.
    const style = { marginTop: SPACE.xl };
    return (
      <Button
        icon={icon}
        label={label}
        disabled={!next}
        onPress={() => setQuantity(String(next))}
        style={style}
      />
    );
  }

  return (
    <Column>
      <Row align="flex-start">
        <FormField
          grow
          control={control}
          name="quantity"
          label="Quantity"
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={setQuantity}
        />
        {stepper('Fewer', 'minus', -1)}
        {stepper('More', 'plus', 1)}
      </Row>
      {going.length > 0 && (
        <Notice kind="warning" message={`Saving removes ${shortListOf(going, MOST_NAMED)}.`} />
      )}
    </Column>
  );
}
