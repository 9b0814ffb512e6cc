import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import type { Block } from '@/core/gear/gearItem';
import { MAX_RANGES, type GearValues, type TypedGear } from '@/core/gear/typedGear';
import { Button } from '@/ui/Button';
import { Column, Row, Section } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { FormField } from './FormField';

const STEPS = [5, 25, 100, 125, null].map((value) => ({ value, label: String(value ?? 'Preset') }));
const MODULATIONS = [
  { value: 'analogue', label: 'Analogue or hybrid' },
  { value: 'digital', label: 'Digital' },
] as const;

interface Props {
  control: Control<TypedGear, unknown, GearValues>;
  stepKhz: Block['stepKhz'];
  /** Left out where the catalogue knows it. */
  modulation?: Block['modulation'];
  onStep: (stepKhz: Block['stepKhz']) => void;
  onModulation: (modulation: Block['modulation']) => void;
}

export function RangeFields({ control, stepKhz, modulation, onStep, onModulation }: Props): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'ranges' });
  const isSplit = fields.length > 1;
  return (
    <Section title="What it tunes" gap="md">
      <Column gap="xs">
        {fields.map(({ id }, index) => {
          const suffix = isSplit ? `, range ${index + 1}` : '';
          return (
            <Column key={id} gap="none">
              <Row align="flex-start">
                <FormField
                  grow
                  control={control}
                  name={`ranges.${index}.low`}
                  label={`From MHz${suffix}`}
                  inputMode="decimal"
                />
                <FormField
                  grow
                  control={control}
                  name={`ranges.${index}.high`}
                  label={`To MHz${suffix}`}
                  inputMode="decimal"
                />
              </Row>
              {isSplit && (
                <Button
                  kind="plain"
                  icon="minus"
                  label={`Remove range ${index + 1}`}
                  onPress={() => remove(index)}
                />
              )}
            </Column>
          );
        })}
        {fields.length < MAX_RANGES && (
          <Button
            kind="plain"
            icon="plus"
            label="Add a range after a gap"
            onPress={() => append({ low: '', high: '' })}
          />
        )}
      </Column>
      <Column gap="xs">
        <Text variant="label" color="muted">
          Tuning step, kHz
        </Text>
        <Segmented label="Tuning step, kHz" options={STEPS} value={stepKhz} onChange={onStep} />
      </Column>
      {modulation && (
        <Segmented label="Modulation" options={MODULATIONS} value={modulation} onChange={onModulation} />
      )}
    </Section>
  );
}
