import { useState, type ReactElement } from 'react';
import type { VenueProps } from '../shared/VenueRoute';
import { FirstPlan } from './FirstPlan';
import { PlanView } from './PlanView';

export function Planning({ venue }: VenueProps): ReactElement {
  // A plan that was just deleted must not be made again behind the user's back.
  const [openedEmpty, setOpenedEmpty] = useState(job.plan === null);
  if (job.plan && openedEmpty) setOpenedEmpty(false);
  return job.plan ? (
    <PlanView job={job} stored={job.plan} />
  ) : (
    <FirstPlan job={job} startsAtOnce={openedEmpty} />
  );
}
