import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatFrequency } from '@/core/base/format';
import { ascending } from '@/core/base/lists';
import { removeBadMark } from '@/core/plan/shows';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { ListItem } from '@/ui/ListItem';
import type { DialogProps } from '../planner';

export function BadMarksDialog({ planner: { at, plan, apply }, onClose }: DialogProps): ReactElement {
  const { badKhz } = plan.stop;

  function remove(frequencyKhz: number): Promise<boolean> {
    if (badKhz.length === 1) onClose();
    return apply(removeBadMark(at, frequencyKhz), `Removed the mark on ${formatFrequency(frequencyKhz)}.`);
  }

  return (
    <Dialog title="Marked bad" closeLabel="Close" onClose={onClose}>
      <View>
        {ascending(badKhz).map((khz) => (
          <ListItem
            key={khz}
            title={`${formatFrequency(khz)} MHz`}
            trailing={
              <Button
                kind="plain"
                label="Remove"
                aria-label={`Remove ${formatFrequency(khz)}`}
                onPress={() => remove(khz)}
              />
            }
          />
        ))}
      </View>
    </Dialog>
  );
}
