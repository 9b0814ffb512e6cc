// Work done while the user reads Scout, so that the next tap is quick.
import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused, useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { venueOf } from '@/core/advisory/venue';
import type { Place } from '@/core/places/place';
import { pause } from '@/services/pause';
import type { Runner } from '@/state/useRunAdvisory';
import { useRecentSearches } from '@/state/useSettings';
import { useStore } from '@/state/useStore';
import { prefetchAdvisory, venueQuery, type OpenVenue } from '@/state/useVenue';
import { useLater } from '@/ui/Later';

/** Builds the Saved tab out of sight. */
export function usePrefetchSaved(hasSaved: boolean): void {
  const tabs = useNavigation<BottomTabNavigationProp<{ saved: undefined }>>();
  useEffect(() => {
    if (hasSaved) tabs.preload('saved');
  }, [hasSaved, tabs]);
}

interface Props {
  /** Likeliest first. With none, the latest search stands in. */
  suggested: readonly Place[] | undefined;
  rate: Runner['rateAhead'];
}

/** Rates the places on offer, and builds the advisory's screen for the first. It saves nothing. */
export function PrepareAdvisories({ suggested, rate }: Props): null {
  const store = useStore();
  const client = useQueryClient();
  const recent = useRecentSearches();
  const isFocused = useIsFocused();
  const isDue = useLater(isFocused) && isFocused;

  useEffect(() => {
    let isOffered = isDue;
    async function rateAll(rated: Place[]): Promise<void> {
      for (const place of rated) {
        await pause();
        const advisory = isOffered && (await rate(place));
        if (!advisory || !isOffered) return;
        if (place !== rated[0]) continue;
        const venue = venueOf(advisory);
        client.setQueryData<OpenVenue>(venueQuery(store, venue.id).queryKey, {
          ...venue,
          surveyDamaged: false,
        });
        prefetchAdvisory(venue.id);
      }
    }
    const places = (suggested ?? recent.slice(0, 1)).filter(({ country }) => country === 'US');
    // A failure matters only if the user picks that place, and is shown then.
    rateAll(places).catch(() => undefined);
    return () => {
      isOffered = false;
    };
  }, [isDue, suggested, recent, rate, store, client]);

  return null;
}
