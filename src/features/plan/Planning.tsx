import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import type { StopReview } from '@/core/plan/review/review';
import { useDeleteSaved } from '@/state/useDeleteSaved';
import { showsAt, useOpenShow, useShowList, type OpenShow } from '@/state/useShow';
import { useShowEditor } from '@/state/useShowEditor';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { ErrorState, LoadingState } from '@/ui/States';
import type { VenueProps } from '../shared/VenueRoute';
import { FirstPlan } from './FirstPlan';
import { PlanView } from './PlanView';
import { QuestionDialog, type Question } from './Question';
import { TuneView } from './tune/TuneView';
import { CuttingOutView } from './unit/CuttingOutView';

const VIEWS = { plan: PlanView, tune: TuneView, cuttingOut: CuttingOutView };
export type ViewName = keyof typeof VIEWS;

interface Props extends VenueProps {
  view: ViewName;
}

function OpenPlan({ venue, view, open, plan }: Props & { open: OpenShow; plan: StopReview }): ReactElement {
  const { show, today, review } = open;
  const editor = useShowEditor(show);
  const at = useMemo(() => ({ show, today, stopId: plan.stop.id }), [show, today, plan]);
  const View = VIEWS[view];
  const [question, ask] = useState<Question>();
  return (
    <>
      <View planner={{ ...editor, at, plan, review, venue, question, ask }} />
      {question && <QuestionDialog question={question} onClose={() => ask(undefined)} />}
    </>
  );
}

/** Opens the show that the link names, or else the one that stops at this venue, or else makes one. */
export function Planning({ venue, view }: Props): ReactElement {
  const asked = useLocalSearchParams<{ show?: string; stop?: string }>();
  const client = useQueryClient();
  const { deleteShow } = useDeleteSaved();
  const list = useShowList();
  const here = showsAt(list.data ?? [], venue.id).map(({ entry }) => entry.id);
  const showId = here.find((id) => id === asked.show) ?? here.at(0);
  const { open, error } = useOpenShow(showId);
  // A plan that was just deleted must not be made again behind the user's back.
  const [hadPlan, setHadPlan] = useState(asked.show !== undefined);
  if (open && !hadPlan) setHadPlan(true);

  const stops = open?.review.stops.filter(({ stop }) => stop.venueId === venue.id) ?? [];
  const plan = stops.find(({ stop }) => stop.id === asked.stop) ?? stops.at(0);
  // The first drawing of a plan is long, so it is done in slices.
  const isDue = useDeferredValue(plan !== undefined, false);
  if (open && plan && isDue)
    return <OpenPlan key={`${showId} ${plan.stop.id}`} venue={venue} view={view} open={open} plan={plan} />;
  // A show that was just deleted fails to open until the list has caught up.
  const failure = list.isFetching ? null : (list.error ?? error);
  return (
    <Screen title="Plan" back={`/advisory/${venue.id}`}>
      {failure ? (
        <>
          <ErrorState
            title="Couldn’t open the plan"
            error={failure}
            onRetry={() => client.refetchQueries({ predicate: ({ state }) => state.status === 'error' })}
          />
          {showId && (
            <Button
              icon="trash"
              label="Delete plan"
              onPress={() => deleteShow(showId, `Plan at ${venue.name}`)}
            />
          )}
        </>
      ) : list.data && !list.isFetching && !showId ? (
        <FirstPlan venue={venue} startsAtOnce={!hadPlan} />
      ) : (
        <LoadingState label="Opening the plan…" />
      )}
    </Screen>
  );
}
