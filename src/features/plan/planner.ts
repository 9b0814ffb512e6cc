import type { Venue } from '@/core/advisory/venue';
import { describeMoves, movesBetween } from '@/core/plan/moves';
import type { GroupReview, Line } from '@/core/plan/review/lines';
import type { Review, StopReview } from '@/core/plan/review/review';
import type { Show } from '@/core/plan/show';
import type { At } from '@/core/plan/today';
import type { ShowEditor } from '@/state/useShowEditor';
import type { Question } from './Question';

/** One stop's plan, open for editing: what every part of these screens is given. */
export interface Planner extends ShowEditor {
  at: At;
  plan: StopReview;
  review: Review;
  venue: Venue;
  /** Set while an edit waits for the user's word. A phone shows one dialog at a time, so others give way to it. */
  question: Question | undefined;
  ask(question: Question): void;
}

export interface PlannerProps {
  planner: Planner;
}

export interface DialogProps extends PlannerProps {
  onClose: () => void;
}

export function hrefOf({ at, venue }: Planner, screen: 'plan' | 'tune' | 'cutting-out' | 'sheet'): string {
  return `/advisory/${venue.id}/${screen}?show=${encodeURIComponent(at.show.id)}&stop=${encodeURIComponent(at.stopId)}`;
}

/** For `apply`: what was done, and then which units it moved. */
export function withMoves({ at }: Planner, done: string): (after: Show) => string {
  return (after) => `${done} ${describeMoves(movesBetween(at, after))}`.trim();
}

export interface Member {
  line: Line;
  group: GroupReview;
}

/** A unit or a spare, by its id. */
export function memberOf({ groups }: StopReview, id: string | undefined): Member | undefined {
  return groups
    .flatMap((group) => [...group.lines, ...group.spares].map((line) => ({ line, group })))
    .find(({ line }) => line.id === id);
}
