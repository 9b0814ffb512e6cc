import { formatDate, listOf } from '@/core/base/format';
import { isCentre, type StopMatch } from '@/core/exchange/itinerary/matchStops';
import { DISCLAIMER } from '@/core/outlook/cautions';
import type { Review, StopReview } from '@/core/plan/review/review';
import { isHard, retunedAt, retunesIn, summaryOf } from '@/core/plan/tour/overview';
import { table } from '../output';
import { planJson, planText } from '../planning/planOutput';

type Match = StopMatch & { cautions: string[] };

export interface TourResult {
  review: Review;
  /** By the stop's id. */
  matches: Map<string, Match>;
  skipped: string[];
  /** Of one set, if that was asked for. */
  cost?: string;
}

const retunedNames = (stop: StopReview): string[] => retunedAt(stop).map(({ name }) => name);

function stopsOf({ review, matches }: TourResult): [StopReview, Match][] {
  return review.stops.map((each) => [each, matches.get(each.stop.id) as Match]);
}

export function tourJson(result: TourResult): object {
  const { review, skipped, cost } = result;
  const stops = stopsOf(result).map(([stop, { text, date, place, problem, cautions }]) => ({
    text,
    date,
    place,
    cautions,
    plan: problem ? null : planJson(stop),
    retuned: retunedNames(stop),
    ...(problem && { problem }),
  }));
  return { stops, retunes: retunesIn(review), skipped, cost };
}

export function tourText(result: TourResult): string {
  const { review, skipped, cost } = result;
  const { sentence, detail } = summaryOf(review);
  const planned = review.stops.filter(({ venue }) => venue);
  const sharedNotes =
    planned[0]?.notes.filter((note) => planned.every(({ notes }) => notes.includes(note))) ?? [];
  const rows = stopsOf(result).map(([stop, { date, place, problem }], index) => [
    index + 1,
    date ? formatDate(date) : '',
    `${stop.title}${place && !problem && isCentre(place) ? ' (center)' : ''}`,
    problem ? '' : retunedAt(stop).length,
    problem ?? stop.state,
  ]);
  const plans = planned.map((stop) =>
    [
      `${review.stops.indexOf(stop) + 1}. ${stop.title}`,
      ...(result.matches.get(stop.stop.id)?.cautions ?? []),
      ...(retunedAt(stop).length > 0 ? [`Retune ${listOf(retunedNames(stop))}.`] : []),
      planText({ ...stop, notes: stop.notes.filter((note) => !sharedNotes.includes(note)) }),
    ].join('\n'),
  );
  return [
    [sentence, detail, cost],
    [table(['Stop', 'Date', 'Place', 'Retunes', 'Plan'], rows)],
    [
      skipped.length > 0 && `Not stops: ${skipped.join(' · ')}`,
      review.stops.some(isHard) &&
        'For what to rent at the hard stops, add --pdf, or run "micplan scout --plan" at one.',
    ],
    ...plans.map((plan) => [plan]),
    [...sharedNotes, DISCLAIMER],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
