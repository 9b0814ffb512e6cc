import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { GearItem } from '@/core/gear/gearItem';
import type { SpacingProfile } from '@/core/solver/spacingProfile';
import { profileOf, tightProfileOf } from '@/core/gear/profiles';
import { profileAsText, typedProfileSchema, type TypedProfile } from '@/core/gear/typedGear';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { FormField } from './FormField';

const FIELD_ROWS: [keyof TypedProfile, string][][] = [
  [
    ['spacingKhz', 'Carrier spacing, kHz'],
    ['im3TwoKhz', '2A−B margin, kHz'],
  ],
  [
    ['im3ThreeKhz', 'A+B−C margin, kHz'],
    ['im5TwoKhz', '3A−2B margin, kHz'],
  ],
  [
    ['im7TwoKhz', '4A−3B margin, kHz'],
    ['im9TwoKhz', '5A−4B margin, kHz'],
  ],
];

interface Props {
  item: Pick<GearItem, 'block' | 'kind' | 'profile'>;
  /** Gets null for the series' own figures, so that the item keeps following them. The dialog then closes. */
  onSave: (profile: SpacingProfile | null) => unknown;
  onClose: () => void;
}

/** A dialog that edits an item's spacing profile, and says whose the figures are. */
export function ProfileEditor({ item, onSave, onClose }: Props): ReactElement {
  const standard = { mode: 'Default', ...profileOf({ ...item, profile: null }) };
  const tight = tightProfileOf({ ...item, profile: null });
  const presets = [standard, ...(tight?.mode ? [{ ...tight, note: tight.cost }] : [])];
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(typedProfileSchema),
    defaultValues: profileAsText(profileOf(item).profile),
  });
  const typed = useWatch({ control });
  const preset = presets.find(({ profile }) =>
    FIELD_ROWS.flat().every(([name]) => typed[name] === String(profile[name])),
  );
  const submit = handleSubmit(async (profile) => {
    await onSave(preset === standard ? null : profile);
    onClose();
  });
  return (
    <Dialog title="Spacing profile" onClose={onClose}>
      <Text variant="small">{preset?.note ?? 'These are your own figures.'}</Text>
      {FIELD_ROWS.map((fields) => (
        <Row key={fields[0][0]} align="flex-start">
          {fields.map(([name, label]) => (
            <FormField
              key={name}
              grow
              control={control}
              name={name}
              label={label}
              inputMode="numeric"
              selectTextOnFocus
            />
          ))}
        </Row>
      ))}
      <Text variant="small" color="muted">
        A margin keeps a carrier away from that intermodulation product. Wider is safer but fits fewer units,
        and 0 is not checked.
      </Text>
      {presets.some((other) => other !== preset) && (
        <Row wrap>
          {presets
            .filter((other) => other !== preset)
            .map(({ mode, profile }) => (
              <Button key={mode} label={`Load ${mode}`} onPress={() => reset(profileAsText(profile))} />
            ))}
        </Row>
      )}
      <Button kind="primary" label="Use these figures" onPress={() => submit()} />
    </Dialog>
  );
}
