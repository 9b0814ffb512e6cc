import type { DataSource } from '../base/dataSource';
import { InputError } from '../base/errors';
import { distanceKm } from '../base/geo';
import { ABROAD, placeOf, type Entry } from './entry';
import { FAR_BIGGER, MAX_SUGGESTIONS, type Match } from './nameSearch';
import type { Geocoder, Suggestion } from './place';
import { findIn, type Found } from './positionSearch';
import { NAMESAKE_ABROAD, OutsideCoverageError, PLACE_NOT_FOUND } from './searchErrors';

/** Room for a long map link. */
const MAX_TEXT_LENGTH = 2000;

/** A namesake that is over a third as big may well be the one meant. */
const CLEARLY_BIGGER = 3;
/** Nearer than this, two readings get much the same advisory. */
const SAME_AREA_KM = 30;

const isMatch = (found: Found): found is Match => 'entry' in found;

/** When a far bigger city abroad has the name, as for "Paris", its namesakes are offered with a warning. */
function namesakeWarning({ key }: Entry, matches: Match[]): string | undefined {
  const abroad = matches.find(
    ({ entry }, at) =>
      entry.region === ABROAD &&
      key.startsWith(entry.key) &&
      (at === 0 || entry.weight > FAR_BIGGER * matches[0].entry.weight),
  );
  return abroad && `Not ${abroad.entry.name}, ${NAMESAKE_ABROAD}`;
}

function otherMeaning([best, ...rest]: Match[]): string | undefined {
  if (typeof best.orElse === 'string') return best.orElse;
  const namesakes = rest.filter(
    ({ entry, score }) => entry.key === best.entry.key && score * CLEARLY_BIGGER > best.score,
  );
  return [best.orElse ?? best.entry, ...namesakes.map(({ entry }) => entry)]
    .filter((entry) => distanceKm(entry, best.entry) > SAME_AREA_KM)
    .map((entry) => placeOf(entry)?.label)
    .find(Boolean);
}

function suggestionsFrom(found: Found[]): Suggestion[] {
  if (found.length === 0) throw new InputError(PLACE_NOT_FOUND);
  const matches = found.filter(isMatch);
  const places = found.flatMap((each) => {
    if (!isMatch(each)) return each;
    const notes = [each.note, namesakeWarning(each.entry, matches)];
    return placeOf(each.entry, notes.filter(Boolean).join('. ')) ?? [];
  });
  if (places.length === 0) throw new OutsideCoverageError();
  const orElse = isMatch(found[0]) && otherMeaning(matches);
  return places
    .filter((place, at) => places.findIndex(({ id }) => id === place.id) === at)
    .slice(0, MAX_SUGGESTIONS)
    .map((place, at) => (at === 0 && orElse ? { ...place, orElse } : place));
}

/** Searches the bundled gazetteer. The chosen country ranks first, but places in the others are found too. */
export function gazetteerGeocoder(data: DataSource): Geocoder {
  return {
    async search(text, country) {
      if (text.length > MAX_TEXT_LENGTH) {
        throw new InputError(`That is over ${MAX_TEXT_LENGTH} characters long — paste only the address`);
      }
      return suggestionsFrom(await findIn({ data, home: country }, text));
    },
  };
}
