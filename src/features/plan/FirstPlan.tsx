import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { GearItem } from '@/core/gear/gearItem';
import { makePlan } from '@/core/plan/makePlan';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState, ProgressBar } from '@/ui/States';
import { messageOf } from '@/ui/toast';
import { SaveProblems } from '../shared/SaveProblems';
import type { VenueProps } from '../shared/VenueRoute';
import { NoGear } from '../shared/NoGear';
import { useGear } from '@/state/useGear';
import { useChangeJob } from '@/state/useVenue';
import { useOutlook } from '@/state/useOutlook';
import { useSteps } from '@/state/useSteps';
import { GearDialog } from './GearDialog';

/** Makes the plan for all the user's gear as soon as it can, and otherwise says what is in the way. */
export function FirstPlan({ job, startsAtOnce }: VenueProps & { startsAtOnce: boolean }): ReactElement {
  const { id } = job.advisory;
  const { items } = useGear();
  const outlook = useOutlook(venue);
  const changeJob = useChangeJob(id);
  const { progress, run, cancel } = useSteps();
  const isDamaged = job.damaged.includes('plan');
  const [failure, setFailure] = useState<string>();
  const [isStopped, setStopped] = useState(!startsAtOnce || isDamaged);
  const [choosing, setChoosing] = useState(false);

  function make(gear: GearItem[]): Promise<void> {
    const createdAt = new Date().toISOString();
    return run(makePlan({ outlooks: [outlook], gear, insideContours: false, createdAt }))
      .then((plan) => plan && changeJob(() => ({ plan })))
      .catch((error: unknown) => {
        setFailure(messageOf(error));
        setStopped(true);
      });
  }

  const isDue = items.length > 0 && !job.unsaved && !isStopped;
  const makeForAll = useEffectEvent(() => make(items));
  useEffect(() => {
    if (isDue) void makeForAll();
  }, [isDue]);

  function stop(): void {
    cancel();
    setStopped(true);
  }

  function content(): ReactElement {
    if (job.unsaved) {
      return (
        <>
          <SaveProblems job={job} />
          <EmptyState icon="faders" title="A plan needs a saved advisory" />
        </>
      );
    }
    if (items.length === 0) return <NoGear />;
    if (isDue || progress !== null) {
      return (
        <>
          <ProgressBar label="Finding frequencies…" done={progress ?? 0} />
          <Button label="Cancel" onPress={stop} />
        </>
      );
    }
    const damage = isDamaged ? 'The stored plan can’t be read. A new one will replace it.' : undefined;
    return (
      <EmptyState
        icon={failure ? 'alert' : 'faders'}
        title={failure ? 'Couldn’t make the plan' : 'No plan for this place'}
        message={failure ?? damage}
      >
        <Button kind="primary" label="Make a plan" onPress={() => make(items)} />
        <Button label="Choose gear" icon="gear" onPress={() => setChoosing(true)} />
      </EmptyState>
    );
  }

  return (
    <Screen title="Plan" back={`/advisory/${id}`}>
      {content()}
      {choosing && <GearDialog planned={[]} onSave={make} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
