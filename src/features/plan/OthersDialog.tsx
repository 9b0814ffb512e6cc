import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countOf, formatFrequency } from '@/core/base/format';
import { addOthers } from '@/core/plan/edits';
import { placeUnits } from '@/core/plan/placeUnits';
import type { OtherFrequency, Plan } from '@/core/plan/plan';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { messageOf } from '@/ui/toast';
import { ListField, readTypedList, type ListDialogProps } from './ListField';

const FOLDED_ROWS = 20;
const DISTANCES = [
  { value: false, label: 'Nearby' },
  { value: true, label: 'Far away' },
];

/** Other people's transmitters. Adding one moves no unit: the plan then shows what clashes. */
export function OthersDialog({ planner, text, onChangeText, onClose }: ListDialogProps): ReactElement {
  const { plan, outlook } = planner;
  const [distant, setDistant] = useState(false);
  const [error, setError] = useState<string>();
  const [shownCount, setShownCount] = useState(FOLDED_ROWS);
  const save = (next: Plan, done: string): Promise<boolean> => planner.apply(placeUnits(next, outlook), done);

  async function add(): Promise<void> {
    let added: OtherFrequency[];
    let next: Plan;
    try {
      added = readTypedList(text).map((listed) => ({ ...listed, distant }));
      next = addOthers(plan, added);
    } catch (failure) {
      return setError(messageOf(failure));
    }
    onClose();
    if (await save(next, `${countOf(added.length, 'frequency', 'frequencies')} added.`)) onChangeText('');
  }

  const remove = (gone: OtherFrequency[]): Promise<boolean> =>
    save({ ...plan, others: plan.others.filter((other) => !gone.includes(other)) }, 'Removed.');

  return (
    <Dialog title="Other people’s frequencies" closeLabel="Close" onClose={onClose}>
      <ListField text={text} onChangeText={onChangeText} error={error} />
      <Segmented label="How near they are" options={DISTANCES} value={distant} onChange={setDistant} />
      <Text variant="small" color="muted">
        {distant
          ? 'Your units keep their spacing from these. Intermodulation with them is not checked.'
          : 'These count as analogue mics beside yours, for spacing and intermodulation.'}
      </Text>
      <Button kind="primary" icon="plus" label="Add to the plan" onPress={add} />
      {plan.others.length > 0 && (
        <Section
          title="In the plan"
          aside={<Button kind="plain" label="Remove all" onPress={() => remove(plan.others)} />}
        >
          <View>
            {plan.others.slice(0, shownCount).map((other) => {
              const frequency = formatFrequency(other.frequencyKhz);
              return (
                <ListItem
                  key={other.frequencyKhz}
                  title={`${frequency} MHz`}
                  detail={[other.name, other.distant ? 'Far away' : 'Nearby'].filter(Boolean).join(' · ')}
                  trailing={
                    <Button
                      kind="plain"
                      label="Remove"
                      aria-label={`Remove ${frequency}`}
                      onPress={() => remove([other])}
                    />
                  }
                />
              );
            })}
          </View>
          {plan.others.length > shownCount && (
            <Button
              kind="plain"
              icon="down"
              label="Show more"
              onPress={() => setShownCount(shownCount + FOLDED_ROWS)}
            />
          )}
        </Section>
      )}
    </Dialog>
  );
}
