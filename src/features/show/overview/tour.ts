import type { Steps } from '@/core/base/steps';
import type { CatalogBlock } from '@/core/gear/catalogue';
import type { StopReview } from '@/core/plan/review/review';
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

export const replanned = ({ today }: OpenShow, show: Show): Steps<Show> =>
  planTour(show, today, dayOf(new Date()));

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
