import type { ReactElement } from 'react';
import { SURROUNDINGS, SURROUNDINGS_NAMES, type Venue } from '@/core/advisory/venue';
import { useChangeVenue } from '@/state/useVenue';
import { Segmented } from '@/ui/Segmented';
import { notifyError } from '@/ui/toast';

const OPTIONS = SURROUNDINGS.map((value) => ({ value, label: SURROUNDINGS_NAMES[value] }));

export function SurroundingsControl({ venue }: { venue: Venue }): ReactElement {
  const changeVenue = useChangeVenue();
  return (
    <Segmented
      label="Surroundings"
      options={OPTIONS}
      value={venue.surroundings}
      onChange={(surroundings) => void changeVenue(venue.id, () => ({ surroundings })).catch(notifyError)}
    />
  );
}
