import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { cardOf, postsOf } from '@/core/plan/festival/parts';
import { setDialled } from '@/core/plan/shows';
import { useShowActions } from '@/state/useShow';
import { Button } from '@/ui/Button';
import { goBack, Screen } from '@/ui/Screen';
import { hrefOf, type PlannerProps } from '../planner';
import { AllOnTest } from './AllOnTest';
import { UnitCard } from './UnitCard';

/** Walks through the plan, or one act or zone of it, a unit to a screen, from the first that has no tick. */
export function TuneView({ planner }: PlannerProps): ReactElement {
  const { at } = planner;
  const asked = useLocalSearchParams<{ part?: string }>().part;
  const plan = useMemo(() => {
    const part = postsOf(at.show).find(({ key }) => key === asked);
    return part ? cardOf(at, part) : planner.plan;
  }, [at, asked, planner.plan]);
  const { save } = useShowActions();
  const members = plan.groups.flatMap((group) =>
    group.lines.flatMap((line) => (line.tuning || !group.shortfall?.needsChoice ? { line, group } : [])),
  );
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      members.findIndex(({ line }) => !line.dialled),
    ),
  );
  const member = members.at(index);
  const back = hrefOf(planner, 'plan');

  async function tick(unitId: string): Promise<void> {
    await save(setDialled(at, unitId, true));
    setIndex(index + 1);
  }

  return (
    <Screen
      title={member ? `Tune ${index + 1} of ${members.length}` : 'Tune'}
      back={back}
      action={member && <Button kind="plain" label="Skip" onPress={() => setIndex(index + 1)} />}
      footer={
        <>
          <Button label="Previous" disabled={index === 0} onPress={() => setIndex(index - 1)} />
          {member ? (
            <Button
              key="next"
              grow
              kind="primary"
              icon="check"
              label="Next"
              onPress={() => tick(member.line.id)}
            />
          ) : (
            <Button key="done" grow kind="primary" label="Done" onPress={() => goBack(back)} />
          )}
        </>
      }
    >
      {member ? <UnitCard {...member} /> : <AllOnTest plan={plan} />}
    </Screen>
  );
}
