import type { ReactElement } from 'react';
import { SURROUNDINGS_NAMES } from '@/core/advisory/venue';
import { useChangeVenue } from '@/state/useVenue';
import { SurroundingsControl } from '../../shared/SurroundingsControl';
import type { PlannerProps } from '../planner';

/** The venue's surroundings, as an edit that the plan's Undo takes back. No unit moves. */
export function Surroundings({ planner: { at, venue, apply } }: PlannerProps): ReactElement {
  const changeVenue = useChangeVenue();
  return (
    <SurroundingsControl
      venue={venue}
      onChange={(surroundings) =>
        apply(at.show, `Surroundings set to ${SURROUNDINGS_NAMES[surroundings]}.`, {
          make: () => changeVenue(venue.id, () => ({ surroundings })),
          undo: () => changeVenue(venue.id, () => ({ surroundings: venue.surroundings })),
        })
      }
    />
  );
}
