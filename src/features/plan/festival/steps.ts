import type { Part } from '@/core/plan/festival/parts';
import { withFreshSpares } from '@/core/plan/festival/posts';
import { reviewOf } from '@/core/plan/review/review';
import type { Show } from '@/core/plan/show';
import { countOf } from '@/core/base/format';
import type { DialogProps, Planner } from '../planner';

/** One of the festival's dialogs. They stack, as a phone shows one at a time. */
export type Step =
  | { name: 'acts' | 'zones' | 'whose' | 'options' }
  | { name: 'act' | 'answer'; actId?: string }
  | { name: 'card' | 'move'; part: Part };

export interface StepProps extends DialogProps {
  /** Closing the new step comes back to this one, unless it takes this one's place. */
  onStep: (step: Step, how?: 'instead') => void;
}

/** For `apply`: what was done, how many more units are then not safe, and the spares that it costs. */
export function withHarm({ at, plan, review }: Planner, done: string): (after: Show) => string {
  const unsafeIn = ({ stops }: typeof review): number =>
    stops.reduce((sum, { tally }) => sum + tally.unsafe, 0);
  return (after) => {
    const now = reviewOf(after, at.today);
    const more = unsafeIn(now) - unsafeIn(review);
    const lost = now.stops[review.stops.indexOf(plan)].groups.flatMap(({ id, spares }) => {
      const had = plan.groups.find((group) => group.id === id)?.spares ?? [];
      return had.filter((old) => spares.every((spare) => spare.id !== old.id));
    });
    return [
      done,
      more > 0 && `${countOf(more, 'unit now clashes', 'units now clash')}.`,
      lost.length > 0 && `${lost.length > 1 ? `${lost.length} spares are` : `${lost[0].name} is`} gone.`,
    ]
      .filter(Boolean)
      .join(' ');
  };
}

/** Stores an edit to zones or acts. */
export function rearrange(planner: Planner, show: Show, done: string): Promise<boolean> {
  return planner.apply(withFreshSpares({ ...planner.at, show }), withHarm(planner, done));
}
