import { asPart, type Steps } from '@/core/base/steps';
import type { CatalogBlock } from '@/core/gear/catalogue';
import { reviewInSteps, type StopReview } from '@/core/plan/review/review';
import type { Show } from '@/core/plan/show';
import { whatToRent } from '@/core/plan/tour/overview';
import { planTour } from '@/core/plan/tour/planTour';
import { dayOf } from '@/core/scans/days';
import type { OpenShow } from '@/state/useShow';
import type { ShowEditor } from '@/state/useShowEditor';

/** A whole show, open for editing. */
export type Tour = OpenShow & ShowEditor;

export interface TourDialogProps {
  tour: Tour;
  onClose: () => void;
}

export function* replanned({ today }: OpenShow, changed: Show): Steps<Show> {
  const show = yield* planTour(changed, today, dayOf(new Date()));
  // Reviewed here in slices, it is remembered when the screen draws it.
  return (yield* asPart(reviewInSteps(show, today), 1, 1)).show;
}

const ADVICE = new WeakMap<StopReview, string>();

/** What to rent at a hard stop, worked out once for the list and the PDF. */
export function* adviceAt(
  { show, today }: OpenShow,
  plan: StopReview,
  catalogue: readonly CatalogBlock[],
): Steps<string> {
  const advice = ADVICE.get(plan) ?? (yield* whatToRent({ show, today, stopId: plan.stop.id }, catalogue));
  ADVICE.set(plan, advice);
  return advice;
}
