import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { groupsOf } from '@/core/base/lists';
import type { GearItem } from '@/core/gear/gearItem';
import { tightProfileOf } from '@/core/gear/profiles';
import { changeChoices } from '@/core/plan/choices';
import type { SpacingProfile } from '@/core/solver/spacingProfile';
import { Dialog } from '@/ui/Dialog';
import { Column } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { ProfileEditor } from '../../gear/ProfileEditor';
import { NoteLink } from '../../shared/NoteLink';
import { withMoves, type DialogProps } from '../planner';
import { useItemEdit } from '../useItemEdit';
import { Working } from '../Working';

const SPACINGS = [
  { value: false, label: 'Standard' },
  { value: true, label: 'Tight' },
];

const figuresOf = ({ spacingKhz, im3TwoKhz, im3ThreeKhz }: SpacingProfile): string =>
  `Spacing ${spacingKhz} · 2A−B ${im3TwoKhz} · A+B−C ${im3ThreeKhz} kHz`;

export function SpacingDialog({ planner, onClose }: DialogProps): ReactElement {
  const { at, plan, apply } = planner;
  const { choices } = plan.stop;
  const editItem = useItemEdit(at);
  const [isAdvanced, setAdvanced] = useState(false);
  const [editing, setEditing] = useState<GearItem>();
  const groups = groupsOf(plan.groups, ({ item }) => item.id).map(([first]) => first);
  const costs = groups.map(({ item }) => tightProfileOf(item)?.cost);

  function setTight({ id, nickname }: GearItem, isTight: boolean): Promise<boolean> {
    const others = choices.tightGearIds.filter((each) => each !== id);
    return apply(
      changeChoices(at, { choices: { ...choices, tightGearIds: isTight ? [...others, id] : others } }),
      withMoves(planner, `${isTight ? 'Tight' : 'Standard'} spacing for ${nickname}.`),
    );
  }

  function setFigures(item: GearItem, profile: SpacingProfile | null): Promise<boolean> {
    const edit = editItem(
      item,
      (each) => ({ ...each, profile }),
      (each) => ({ ...each, profile: item.profile }),
    );
    return apply(edit.at.show, `New figures for ${item.nickname}, wherever it is used.`, edit.aside);
  }

  if (editing) {
    return (
      <ProfileEditor
        item={editing}
        onSave={(profile) => setFigures(editing, profile)}
        onClose={() => setEditing(undefined)}
      />
    );
  }
  return (
    <Dialog title="Spacing" closeLabel="Close" onClose={onClose}>
      <Working runner={planner} />
      {groups.map(({ item, title, tight }, index) => {
        const cost = costs[index];
        return (
          <Column key={item.id} gap="xs">
            <Text variant="strong">{title}</Text>
            {cost && (
              <Segmented
                label={`Spacing of ${item.nickname}`}
                options={SPACINGS}
                value={tight !== null}
                onChange={(isTight) => isTight !== (tight !== null) && setTight(item, isTight)}
              />
            )}
            {(!cost || costs[index + 1] !== cost) && (
              <Text variant="small" color="muted">
                {cost ? `Tight: ${cost}` : 'It has no tighter spacing.'}
              </Text>
            )}
          </Column>
        );
      })}
      <View>
        <ListItem title="Advanced" expanded={isAdvanced} onPress={() => setAdvanced(!isAdvanced)} />
        {isAdvanced &&
          groups.map(({ item, profile }) => (
            <ListItem
              key={item.id}
              icon="edit"
              title={item.nickname}
              detail={figuresOf(profile)}
              onPress={() => setEditing(item)}
            />
          ))}
        <NoteLink note="intermodulation" label="About spacing" onLeave={onClose} />
      </View>
    </Dialog>
  );
}
