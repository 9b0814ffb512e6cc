import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { formatFrequency } from '@/core/base/format';
import { Button } from '@/ui/Button';
import { Panel } from '@/ui/Layout';
import { goBack } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { NoteView } from '../../notes/NoteScreen';
import { hrefOf, memberOf, type PlannerProps } from '../planner';
import { Working } from '../Working';
import { useUnitEdits } from './useUnitEdits';

/** The Field Note "A mic is cutting out", ending in Mark bad for the unit that it was opened from. */
export function CuttingOutView({ planner }: PlannerProps): ReactElement {
  const line = memberOf(planner.plan, useLocalSearchParams<{ unit?: string }>().unit)?.line;
  const { markBad } = useUnitEdits(planner);
  const back = hrefOf(planner, 'plan');

  const ending = line?.tuning && (
    <Panel>
      <Text variant="strong">{`${line.name} is on ${formatFrequency(line.tuning.frequencyKhz)} MHz`}</Text>
      <Button kind="primary" label="Mark bad" onPress={() => markBad(line, () => goBack(back))} />
      <Working runner={planner} />
    </Panel>
  );
  return <NoteView id="cutting-out" back={back} ending={ending} />;
}
