import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { CatalogBlock } from '@/core/gear/catalogue';
import { withBand } from '@/core/gear/changeBand';
import { gearItemSchema, type GearItem } from '@/core/gear/gearItem';
import { profileOf } from '@/core/gear/profiles';
import {
  blockAsTyped,
  gearAsText,
  typedGearSchema,
  withValues,
  type GearValues,
  type TypedGear,
} from '@/core/gear/typedGear';
import { Button } from '@/ui/Button';
import { Column, Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { notify } from '@/ui/toast';
import { Toggle } from '@/ui/Toggle';
import { useGear, useGearActions } from '@/state/useGear';
import { BandSummary } from './BandSummary';
import { ChangeBandDialog } from './ChangeBandDialog';
import { FormField } from './FormField';
import { ProfileEditor } from './ProfileEditor';
import { RangeFields } from './RangeFields';
import { StandingNotice } from './StandingNotice';
import { useDeleteGear } from './useDeleteGear';
import { useDiscardGuard } from './useDiscardGuard';

const KINDS = [
  { value: 'mic', label: 'Mic' },
  { value: 'iem', label: 'IEM or IFB' },
] as const;
const AS_EDIT = { shouldDirty: true, shouldValidate: true };

function QuantityField({ form }: { form: UseFormReturn<TypedGear, unknown, GearValues> }): ReactElement {
  const typed = useWatch({ control: form.control, name: 'quantity' });
  const stepper = (label: string, icon: 'minus' | 'plus', change: number): ReactElement => {
    const next = gearItemSchema.shape.quantity.safeParse(Number(typed) + change);
    const step = (): void => form.setValue('quantity', String(next.data), AS_EDIT);
    // Level with the box, under its label.
    const style = { marginTop: SPACE.xl };
    return <Button icon={icon} label={label} disabled={!next.success} onPress={step} style={style} />;
  };
  return (
    <Row align="flex-start">
      <FormField
        grow
        control={form.control}
        name="quantity"
        label="Quantity"
        inputMode="numeric"
        selectTextOnFocus
      />
      {stepper('Fewer', 'minus', -1)}
      {stepper('More', 'plus', 1)}
    </Row>
  );
}

interface Props {
  item: GearItem;
  isNew?: boolean;
  /** Called once the item is saved or deleted. */
  onDone: () => void;
}

export function GearForm({ item, isNew, onDone }: Props): ReactElement {
  const { save } = useGearActions();
  const others = useGear().items.filter(({ id }) => id !== item.id);
  const deleteGear = useDeleteGear();
  const form = useForm({ resolver: zodResolver(typedGearSchema), defaultValues: gearAsText(item) });
  const { control, setValue } = form;
  const guard = useDiscardGuard(form);
  const [band, kind, usCompliant, profile, ranges, rangeChecked, modulation, stepKhz] = useWatch({
    control,
    name: ['band', 'kind', 'usCompliant', 'profile', 'ranges', 'rangeChecked', 'modulation', 'stepKhz'],
  });
  const isCustom = band.catalogBlockId === null;
  const [isBandOpen, setBandOpen] = useState(false);
  const [isRangeOpen, setRangeOpen] = useState(false);
  const [isProfileOpen, setProfileOpen] = useState(false);
  const block = { ...blockAsTyped(band.block, ranges), modulation };
  const spacing = profileOf({ block, kind, profile });

  function close(): void {
    guard.release();
    onDone();
  }

  function changeBand(next: CatalogBlock): void {
    const taken = others.map(({ nickname }) => nickname);
    form.reset(withBand(form.getValues(), next, taken), { keepDefaultValues: true });
    setBandOpen(false);
  }

  const changeBandButton = (
    <Button kind="plain" icon="search" label="Change band" onPress={() => setBandOpen(true)} />
  );

  const submit = form.handleSubmit(async (values) => {
    await save(withValues(item, values));
    notify(`${isNew ? 'Added' : 'Saved'} ${values.nickname}`);
    close();
  });

  const footer = (
    <>
      {!isNew && <Button icon="trash" label="Delete" onPress={() => deleteGear(item).then(close)} />}
      <Button grow kind="primary" label={isNew ? 'Add to my gear' : 'Save'} onPress={() => submit()} />
    </>
  );
  return (
    <Screen title={isNew ? 'Add gear' : 'Edit gear'} back="/gear" footer={footer}>
      {!isCustom && (
        <BandSummary block={block} catalogBlockId={band.catalogBlockId}>
          {block.unconfirmed && (
            <Toggle
              kind="checkbox"
              label="It matches my unit"
              value={rangeChecked}
              onChange={(value) => setValue('rangeChecked', value, AS_EDIT)}
            />
          )}
          <Row wrap style={{ columnGap: SPACE.xl, rowGap: 0 }}>
            {changeBandButton}
            {!isRangeOpen && (
              <Button kind="plain" icon="edit" label="Correct the range" onPress={() => setRangeOpen(true)} />
            )}
          </Row>
        </BandSummary>
      )}
      {(isCustom || isRangeOpen) && (
        <RangeFields
          control={control}
          stepKhz={stepKhz}
          modulation={isCustom ? modulation : undefined}
          onStep={(value) => setValue('stepKhz', value, AS_EDIT)}
          onModulation={(value) => setValue('modulation', value, AS_EDIT)}
        />
      )}
      {isCustom && !isNew && changeBandButton}
      <StandingNotice
        block={block}
        usCompliant={usCompliant}
        onChange={(value) => setValue('usCompliant', value, AS_EDIT)}
      />
      <Column gap="lg">
        <FormField control={control} name="nickname" label="Nickname" selectTextOnFocus={isNew} />
        <QuantityField form={form} />
        <Segmented
          label="Used as"
          options={KINDS}
          value={kind}
          onChange={(value) => setValue('kind', value, AS_EDIT)}
        />
      </Column>
      <Section title="For frequency plans" gap="none">
        <ListItem title="Spacing profile" onPress={() => setProfileOpen(true)}>
          <Text variant="small">{`Carriers ${spacing.profile.spacingKhz} kHz apart`}</Text>
          <Text variant="small" color="muted">
            {spacing.note}
          </Text>
        </ListItem>
      </Section>
      {isProfileOpen && (
        <ProfileEditor
          item={{ block, kind, profile }}
          onSave={(value) => setValue('profile', value, AS_EDIT)}
          onClose={() => setProfileOpen(false)}
        />
      )}
      {isBandOpen && (
        <ChangeBandDialog block={block} onPick={changeBand} onClose={() => setBandOpen(false)} />
      )}
      {guard.dialog}
    </Screen>
  );
}
