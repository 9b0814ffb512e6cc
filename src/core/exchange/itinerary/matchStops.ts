import { MAX_NAME_LENGTH, type Venue } from '../../advisory/venue';
import { InputError } from '../../base/errors';
import { distanceKm } from '../../base/geo';
import { sortedBy, unique } from '../../base/lists';
import { withDoubtNoted, type Geocoder, type Place, type Suggestion } from '../../places/place';
import { NAMESAKE_ABROAD, OutsideCoverageError, PLACE_NOT_FOUND } from '../../places/searchErrors';
import type { Stop } from '../../plan/show';
import { newStop, placeOfStop } from '../../plan/shows';
import { COUNTRY_NAMES } from '../../regions/countries';
import type { ItineraryStop } from './readItinerary';

/** Two stops this close are around one city. */
const NEARBY_KM = 120;
/** Two names are neighbours by chance: Illinois has an Atlanta near its Decatur. */
const FEWEST_AROUND_HUB = 3;

/** A day's drive, within which Athens is the one in Georgia. */
const ON_THE_WAY_KM = 500;

const ELSEWHERE = 'Outside the US, so it gets no plan. For a US town, add its state';

export interface StopMatch extends Pick<ItineraryStop, 'text' | 'venue' | 'date'> {
  place: Place | null;
  /** Why it can't be planned. */
  problem: string | null;
}

export const isCentre = ({ kind }: Place): boolean => kind === 'city' || kind === 'zip';

export function problemWith({ country }: Place): string | null {
  return country === 'US' ? null : `Outside the US (${COUNTRY_NAMES[country]}), so it gets no plan`;
}

const mayBeAbroad = ({ note }: Place): boolean => Boolean(note?.includes(NAMESAKE_ABROAD));

const nameOf = ({ label }: Place): string => label.split(',')[0];

interface Found {
  /** Best first. */
  namesakes: Suggestion[];
  problem: string | null;
}

async function find(geocoder: Geocoder, { queries, namesRegion }: ItineraryStop): Promise<Found> {
  for (const query of unique(queries).filter(Boolean)) {
    try {
      const [best, ...rest] = await geocoder.search(query, 'US');
      return {
        namesakes: [best, ...rest.filter((place) => !namesRegion && nameOf(place) === nameOf(best))],
        problem: null,
      };
    } catch (error) {
      if (error instanceof OutsideCoverageError) return { namesakes: [], problem: ELSEWHERE };
      if (!(error instanceof InputError)) throw error;
    }
  }
  return { namesakes: [], problem: PLACE_NOT_FOUND };
}

export const isNear = (a: Place, b: Place): boolean => distanceKm(a, b) < NEARBY_KM;

/** The place around which most of the stops could be, given the namesakes that each could mean. */
function hubOf(namesakes: Place[][]): Place | undefined {
  const namesAround = (hub: Place): number =>
    unique(
      namesakes
        .flat()
        .filter((place) => isNear(place, hub))
        .map(nameOf),
    ).length;
  const [hub] = sortedBy(
    namesakes.flatMap((places) => places.slice(0, 1)),
    (place) => [-namesAround(place)],
  );
  const nameCount = unique(namesakes.flat().map(nameOf)).length;
  return hub && namesAround(hub) >= Math.max(FEWEST_AROUND_HUB, nameCount / 2) ? hub : undefined;
}

/** Finds each stop. In a list around one city, a name with no state, such as Decatur, is the one near the others. */
export async function matchStops(geocoder: Geocoder, stops: readonly ItineraryStop[]): Promise<StopMatch[]> {
  const found: Found[] = [];
  for (const stop of stops) found.push(await find(geocoder, stop));
  const hub = hubOf(found.map(({ namesakes }) => namesakes));
  const likeliest = found.map(
    ({ namesakes }) => (hub && namesakes.find((each) => isNear(each, hub))) ?? namesakes.at(0),
  );
  return stops.map(({ text, venue, date }, index) => {
    const best = likeliest[index];
    if (!best) return { text, venue, date, place: null, problem: found[index].problem };
    const isOnTheWay = (place: Place): boolean =>
      [hub, likeliest[index - 1], likeliest[index + 1]].some(
        (other) => other && !mayBeAbroad(other) && distanceKm(place, other) < ON_THE_WAY_KM,
      );
    // The stops around it settle a doubt, where they can.
    const settled = best.orElse ? found[index].namesakes.find(isOnTheWay) : undefined;
    const place = withDoubtNoted(settled ? { ...settled, orElse: undefined } : best);
    return mayBeAbroad(place) && !isOnTheWay(place)
      ? { text, venue, date, place: null, problem: ELSEWHERE }
      : { text, venue, date, place, problem: problemWith(place) };
  });
}

/** What to call the stop. A site that isn't listed keeps its own name, beside its town's. */
export function stopName({ text, venue, place }: StopMatch): string {
  const isUnlisted = place && venue && isCentre(place) && !place.label.includes(venue);
  return (isUnlisted ? `${venue}, ${place.label}` : (place?.label ?? text)).slice(0, MAX_NAME_LENGTH).trim();
}

/** A stop at the venue, or with none where the place is abroad or wasn't found. */
export function stopFor(id: string, match: StopMatch, venue: Venue | undefined): Stop {
  const country = match.place?.country ?? (match.problem === ELSEWHERE ? 'elsewhere' : null);
  return newStop(
    id,
    venue ? placeOfStop(venue) : { venueId: null, label: stopName(match), country },
    match.date,
  );
}
