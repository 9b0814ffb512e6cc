import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { InputError } from '@/core/base/errors';
import type { GearItem } from '@/core/gear/gearItem';
import { planStop } from '@/core/plan/planStop';
import { newShow, newStop, placeOfStop } from '@/core/plan/shows';
import { newIdentity } from '@/state/identity';
import { useGear } from '@/state/useGear';
import { useSettings } from '@/state/useSettings';
import { useShowActions } from '@/state/useShow';
import { useSteps } from '@/state/useSteps';
import { Button } from '@/ui/Button';
import { EmptyState, ErrorState, ProgressBar } from '@/ui/States';
import { NoGear } from '../shared/NoGear';
import { SaveProblems } from '../shared/SaveProblems';
import type { VenueProps } from '../shared/VenueRoute';

interface Props extends VenueProps {
  startsAtOnce: boolean;
}

/** Plans all the user's gear at a venue, starting from what it was last tuned to. */
export function FirstPlan({ venue, startsAtOnce }: Props): ReactElement {
  const { items } = useGear();
  const { licensed } = useSettings();
  const { put, lastFrequencies } = useShowActions();
  const { run, progress } = useSteps();
  const { mutate, isIdle, error } = useMutation({
    async mutationFn(gear: readonly GearItem[]) {
      const stop = newStop(newIdentity().id, placeOfStop(venue));
      const show = newShow({ ...newIdentity(), stops: [stop], gear, arrivals: await lastFrequencies(gear) });
      const planned = await run(
        planStop({ show, today: { venues: [venue], gear, licensed }, stopId: stop.id }),
      );
      if (planned) await put(planned);
    },
  });
  const starts = useIsFocused() && startsAtOnce && isIdle && items.length > 0 && !venue.unsaved;
  useEffect(() => {
    if (starts) mutate(items);
  }, [starts, mutate, items]);

  if (items.length === 0) return <NoGear />;
  if (venue.unsaved) {
    return (
      <>
        <SaveProblems venue={venue} />
        <EmptyState icon="faders" title="Save this venue to plan here" />
      </>
    );
  }
  if (isIdle && !startsAtOnce) {
    return (
      <EmptyState icon="faders" title="No plan here">
        <Button kind="primary" label="Make a plan" onPress={() => mutate(items)} />
      </EmptyState>
    );
  }
  if (!error) return <ProgressBar label="Finding frequencies" done={progress ?? 0} />;
  return (
    <>
      <ErrorState title="Couldn’t make a plan" error={error} onRetry={() => mutate(items)} />
      {error instanceof InputError && <Button label="Choose gear" onPress={() => mutate([])} />}
    </>
  );
}
