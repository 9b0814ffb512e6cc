import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { CatalogBlock } from '@/core/gear/catalogue';
import { withBand } from '@/core/gear/changeBand';
import type { GearItem } from '@/core/gear/gearItem';
import { ROLE_NAMES, roleOf, ROLES, withRole, type Role } from '@/core/gear/roles';
import { blockAsTyped, gearAsText, typedGearSchema, withValues } from '@/core/gear/typedGear';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { SPACE } from '@/ui/theme';
import { notifyWithUndo } from '@/ui/toast';
import { Toggle } from '@/ui/Toggle';
import { useGear, useGearActions } from '@/state/useGear';
import { BandSummary } from './BandSummary';
import { ChangeBandDialog } from './ChangeBandDialog';
import { FormField } from './FormField';
import { AS_EDIT } from './formTypes';
import { PresetsRow } from './PresetsRow';
import { ProfileEditor } from './ProfileEditor';
import { QuantityField } from './QuantityField';
import { RangeFields } from './RangeFields';
import { StandingNotice } from './StandingNotice';
import { UnitFields } from './UnitFields';
import { useDeleteGear } from './useDeleteGear';
import { useDiscardGuard } from './useDiscardGuard';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));

interface Props {
  item: GearItem;
  isNew?: boolean;
  /** Called once the item is saved or deleted. */
  onDone: () => void;
}

export function GearForm({ item, isNew, onDone }: Props): ReactElement {
  const { save, remove } = useGearActions();
  const others = useGear().items.filter(({ id }) => id !== item.id);
  const deleteGear = useDeleteGear();
  const form = useForm({ resolver: zodResolver(typedGearSchema), defaultValues: gearAsText(item) });
  const { control, setValue } = form;
  const guard = useDiscardGuard(form);
  const [band, kind, usCompliant, profile, ranges, rangeChecked, modulation, stepKhz] = useWatch({
    control,
    name: ['band', 'kind', 'usCompliant', 'profile', 'ranges', 'rangeChecked', 'modulation', 'stepKhz'],
  });
  const cameraHop = useWatch({ control, name: 'cameraHop' });
  const isCustom = band.catalogBlockId === null;
  const [isBandOpen, setBandOpen] = useState(false);
  const [isRangeOpen, setRangeOpen] = useState(false);
  const [isProfileOpen, setProfileOpen] = useState(false);
  const block = { ...blockAsTyped(band.block, ranges), modulation, stepKhz };

  function close(): void {
    guard.release();
    onDone();
  }

  function changeBand(next: CatalogBlock): void {
    const taken = others.map(({ nickname }) => nickname);
    form.reset(withBand(form.getValues(), next, taken), { keepDefaultValues: true });
    setBandOpen(false);
  }

  function setRole(role: Role): void {
    const use = withRole({ kind, cameraHop }, role);
    setValue('kind', use.kind, AS_EDIT);
    setValue('cameraHop', use.cameraHop, AS_EDIT);
  }

  const changeBandButton = (
    <Button kind="plain" icon="search" label="Change band" onPress={() => setBandOpen(true)} />
  );

  const submit = form.handleSubmit(async (values) => {
    await save(withValues(item, values));
    if (isNew) notifyWithUndo(`Added ${values.nickname}`, () => remove(item.id));
    else notifyWithUndo(`Saved ${values.nickname}`, () => save(item));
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
        <QuantityField form={form} saved={isNew ? undefined : item} />
        <Segmented
          label="Used as"
          options={ROLE_OPTIONS}
          value={roleOf({ kind, cameraHop })}
          onChange={setRole}
        />
      </Column>
      <Column gap="none">
        <UnitFields form={form} saved={isNew ? undefined : item} />
        <PresetsRow form={form} block={block} />
        <ListItem
          title="Advanced"
          detail={profile ? 'Your own spacing' : 'Standard spacing'}
          onPress={() => setProfileOpen(true)}
        />
      </Column>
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
