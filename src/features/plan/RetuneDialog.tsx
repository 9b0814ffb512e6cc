import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { listOf } from '@/core/base/format';
import { setDialled } from '@/core/plan/shows';
import { useShowActions } from '@/state/useShow';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { MoveRow } from './MoveRow';
import type { DialogProps } from './planner';

/** Old → new for each unit that must be retuned, with a tick. */
export function RetuneDialog({ planner: { at, plan }, onClose }: DialogProps): ReactElement {
  const { save } = useShowActions();
  // A tick changes what the unit was last on, and its row must not change under the thumb.
  const [{ retunes, groups }] = useState(plan);
  const lines = groups.flatMap((group) => group.lines);
  const kept = lines.filter((line) => line.kept).map(({ name }) => name);
  const ticked = plan.groups.flatMap((group) =>
    group.lines.filter(({ dialled }) => dialled).map(({ id }) => id),
  );
  return (
    <Dialog title={retunes ?? 'Retune'} closeLabel="Done" onClose={onClose}>
      <View>
        {lines.map(
          ({ id, name, fromKhz, tuning }) =>
            fromKhz &&
            tuning && (
              <MoveRow key={id} fromKhz={fromKhz} toKhz={tuning.frequencyKhz} display={tuning.display}>
                <Toggle
                  kind="checkbox"
                  label={name}
                  value={ticked.includes(id)}
                  onChange={(value) => save(setDialled(at, id, value))}
                />
              </MoveRow>
            ),
        )}
      </View>
      {kept.length > 0 && <Text variant="small" color="muted">{`No change for ${listOf(kept)}.`}</Text>}
    </Dialog>
  );
}
