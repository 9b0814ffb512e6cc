import { useQueryClient } from '@tanstack/react-query';
import type { Venue } from '@/core/advisory/venue';
import type { GearItem } from '@/core/gear/gearItem';
import type { Fit } from '@/core/plan/fit';
import { useGear } from '@/state/useGear';
import { useSettings } from '@/state/useSettings';
import { inSlices } from '@/state/useSteps';
import { useStore } from '@/state/useStore';
import { venueQuery } from '@/state/useVenue';

/** An edited venue is a new object. */
const FITS = new WeakMap<Venue, { gear: readonly GearItem[]; licensed: boolean; fit: Promise<Fit> }>();

interface Fits {
  /** Plans the user's gear there, in slices. Nothing is saved. */
  fitOf(venue: Venue): Promise<Fit>;
  /** Starts on a venue while the user is still choosing the others. Compare shows any failure. */
  prepare(venueId: string): void;
}

export function useFits(): Fits {
  const store = useStore();
  const client = useQueryClient();
  const { items: gear } = useGear();
  const { licensed } = useSettings();

  function fitOf(venue: Venue): Promise<Fit> {
    const known = FITS.get(venue);
    if (known?.gear === gear && known.licensed === licensed) return known.fit;
    const fit = import('@/core/plan/fit').then(({ fitAt }) => inSlices(fitAt(venue, gear, licensed)));
    FITS.set(venue, { gear, licensed, fit });
    fit.catch(() => FITS.delete(venue));
    return fit;
  }

  function prepare(venueId: string): void {
    if (gear.length > 0)
      client
        .fetchQuery(venueQuery(store, venueId))
        .then(fitOf)
        .catch(() => null);
  }

  return { fitOf, prepare };
}
