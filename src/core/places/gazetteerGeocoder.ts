import type { DataSource } from '../base/dataSource';
import { InputError } from '../base/errors';
import { formatCoordinates } from '../base/format';
import { countryAt } from '../outlines/borders';
import { parseCoordinates, type Coordinates } from './coordinates';
import { ABROAD, placeOf } from './entry';
import { withoutMapLink } from './mapLinks';
import { MAX_SUGGESTIONS, type Match } from './nameSearch';
import type { Geocoder, Place } from './place';
import { OutsideCoverageError, PLACE_NOT_FOUND } from './searchErrors';
import { matchText } from './textSearch';

/** Room for a long map link. */
const MAX_TEXT_LENGTH = 2000;
const FAR_BIGGER = 10;

async function placeAt(data: DataSource, point: Coordinates): Promise<Place> {
  const country = await countryAt(data, point);
  if (!country) {
    const mirrored = point.lon > 0 && (await countryAt(data, { lat: point.lat, lon: -point.lon }));
    throw new OutsideCoverageError(mirrored ? 'A western longitude needs a minus sign or a W' : undefined);
  }
  const id = `coordinates:${point.lat.toFixed(5)},${point.lon.toFixed(5)}`;
  return { id, label: formatCoordinates(point), ...point, country, source: 'geocoder', kind: 'coordinates' };
}

/** When a far bigger city abroad has the name, as for "Paris", its namesakes are offered with a warning. */
function suggestionsFrom(matches: Match[]): Place[] {
  if (matches.length === 0) throw new InputError(PLACE_NOT_FOUND);
  const [{ entry: best }] = matches;
  const abroad = matches.find(
    ({ entry }) => entry.region === ABROAD && (entry === best || entry.weight > FAR_BIGGER * best.weight),
  );
  const warning = abroad && `Not ${abroad.entry.name}, which isn’t covered`;
  const places = matches
    .filter(({ entry }) => entry.region !== ABROAD)
    .slice(0, MAX_SUGGESTIONS)
    .flatMap(({ entry, note }) => placeOf(entry, note ?? warning) ?? []);
  if (places.length === 0) throw new OutsideCoverageError();
  return places;
}

/** Searches the bundled gazetteer. The chosen country ranks first, but places in the others are found too. */
export function gazetteerGeocoder(data: DataSource): Geocoder {
  return {
    async search(text, country) {
      if (text.length > MAX_TEXT_LENGTH) {
        throw new InputError(`That is over ${MAX_TEXT_LENGTH} characters long — paste only the address`);
      }
      const query = withoutMapLink(text.trim());
      const point = parseCoordinates(query);
      if (point) return [await placeAt(data, point)];
      return suggestionsFrom(await matchText({ data, home: country }, query));
    },
  };
}
