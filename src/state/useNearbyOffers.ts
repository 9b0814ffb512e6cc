import { useQueries } from '@tanstack/react-query';
import type { Venue } from '@/core/advisory/venue';
import { distanceKm } from '@/core/base/geo';
import { NEARBY_KM, offersTo, type Offer } from '@/core/survey/offers';
import { useStore } from './useStore';
import { useSavedList, venueQuery } from './useVenue';

export interface Neighbour {
  venue: Venue;
  awayKm: number;
  offers: Offer[];
}

/** The other saved venues nearby that have findings which this one lacks, nearest first. */
export function useNearbyOffers({ id, advisory: { place }, survey }: Venue): Neighbour[] {
  const store = useStore();
  const entries = (useSavedList().data ?? []).filter(
    (entry) =>
      entry.id !== id && entry.summary?.hasSurvey && distanceKm(entry.summary.place, place) <= NEARBY_KM,
  );
  return useQueries({ queries: entries.map((entry) => venueQuery(store, entry.id)) })
    .flatMap(({ data }) => data ?? [])
    .map((venue) => ({
      venue,
      awayKm: distanceKm(venue.advisory.place, place),
      offers: offersTo(survey, venue),
    }))
    .filter(({ offers }) => offers.length > 0)
    .sort((a, b) => a.awayKm - b.awayKm);
}
