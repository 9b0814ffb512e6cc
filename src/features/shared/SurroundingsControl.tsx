import type { ReactElement } from 'react';
import { SURROUNDINGS, SURROUNDINGS_NAMES, type Surroundings, type Venue } from '@/core/advisory/venue';
import { useChangeVenue } from '@/state/useVenue';
import { Segmented } from '@/ui/Segmented';
import { notifyError } from '@/ui/toast';

export const SURROUNDINGS_OPTIONS = SURROUNDINGS.map((value) => ({
  value,
  label: SURROUNDINGS_NAMES[value],
}));

interface Props {
  venue: Venue;
  /** For a screen that stores the change itself. */
  onChange?: (surroundings: Surroundings) => Promise<unknown>;
}

export function SurroundingsControl({ venue, onChange }: Props): ReactElement {
  const changeVenue = useChangeVenue();
  const change = onChange ?? ((surroundings) => changeVenue(venue.id, () => ({ surroundings })));
  return (
    <Segmented
      label="Surroundings"
      options={SURROUNDINGS_OPTIONS}
      value={venue.surroundings}
      onChange={(surroundings) =>
        void (surroundings !== venue.surroundings && change(surroundings).catch(notifyError))
      }
    />
  );
}
