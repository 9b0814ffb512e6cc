import { useMemo } from 'react';
import type { Venue } from '@/core/advisory/venue';
import { outlookOf, type Outlook } from '@/core/outlook/outlook';
import type { Viewpoint } from '@/core/outlook/settings';
import { useGear } from './useGear';
import { useSettings } from './useSettings';

export function useViewpoint(): Viewpoint {
  const { model, licensed, units } = useSettings();
  return useMemo(() => ({ model, licensed, units }), [model, licensed, units]);
}

/** Always for the current gear, never for the gear at the time of the run. */
export function useOutlook(venue: Venue): Outlook {
  const viewpoint = useViewpoint();
  const { items } = useGear();
  return useMemo(() => outlookOf(venue, viewpoint, items), [venue, viewpoint, items]);
}
