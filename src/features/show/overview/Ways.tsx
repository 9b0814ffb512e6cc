import type { ReactElement } from 'react';
import type { Steps } from '@/core/base/steps';
import { reviewInSteps } from '@/core/plan/review/review';
import type { Show } from '@/core/plan/show';
import { costOfOneSet, retunedAt } from '@/core/plan/tour/overview';
import { Column } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { replanned, type Tour } from './tour';
import { useWorkedOut } from './useWorkedOut';

const WAYS = [
  { value: false, label: 'Fewest retunes' },
  { value: true, label: 'One set for all stops' },
];

/** The two ways to plan, and what one set costs. There is no choice to make where the fewest retunes are none. */
export function Ways({ tour }: { tour: Tour }): ReactElement | null {
  const { show, today, review, apply } = tour;
  const oneSet = show.oneSet ?? false;
  const isChoice = oneSet || review.stops.slice(1).flatMap(retunedAt).length > 0;
  const planOther = (): Steps<Show> => replanned(tour, { ...show, oneSet: !oneSet });
  const other = useWorkedOut(review, isChoice && tour.progress === null, function* () {
    return yield* reviewInSteps(yield* planOther(), today);
  });
  if (!isChoice) return null;
  return (
    <Column gap="xs">
      <Segmented
        label="How to plan"
        options={WAYS}
        value={oneSet}
        onChange={(value) => value !== oneSet && apply(other?.show ?? planOther(), WAYS[Number(value)].label)}
      />
      <Text variant="small" color="muted">
        {!other
          ? 'Working out what one set costs…'
          : oneSet
            ? costOfOneSet(other, review)
            : costOfOneSet(review, other)}
      </Text>
    </Column>
  );
}
