import { useState, type ReactElement } from 'react';
import { setChangeover } from '@/core/plan/festival/acts';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { NamePrompt } from '../../shared/NamePrompt';
import { rearrange, type StepProps } from './steps';
import { Timetable } from './Timetable';

export function ActsDialog({ planner, onStep, onClose }: StepProps): ReactElement {
  const { show } = planner.at;
  const [isTiming, setTiming] = useState(false);

  async function saveChangeover(text: string): Promise<boolean> {
    const minutes = Number(text.trim() || NaN);
    return rearrange(planner, setChangeover(show, minutes), `Changeover set to ${minutes} min.`);
  }

  if (isTiming) {
    return (
      <NamePrompt
        title="Changeover"
        action="Save"
        field={{
          label: 'Minutes',
          inputMode: 'numeric',
          hint: 'An act’s units are on air for this long before its set.',
        }}
        name={String(show.changeoverMinutes)}
        onSave={saveChangeover}
        onClose={() => setTiming(false)}
      />
    );
  }
  const footer = (
    <>
      <Button label={`Changeover ${show.changeoverMinutes} min`} onPress={() => setTiming(true)} />
      <Button grow kind="primary" icon="plus" label="Add an act" onPress={() => onStep({ name: 'act' })} />
    </>
  );
  return (
    <Dialog title="Acts" closeLabel="Close" footer={footer} onClose={onClose}>
      <Timetable planner={planner} onOpen={({ id }) => onStep({ name: 'answer', actId: id })} />
      <Text variant="small" color="muted">
        Acts that are never on together, allowing for the changeover, can share frequencies.
      </Text>
    </Dialog>
  );
}
