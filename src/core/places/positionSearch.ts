// Links, coordinates and plus codes say exactly where, so they win over any words around them.
import type { DataSource } from '../base/dataSource';
import { InputError } from '../base/errors';
import { formatCoordinates } from '../base/format';
import { distanceKm } from '../base/geo';
import { countryAt } from '../outlines/borders';
import { findCoordinates, type Position } from './coordinates';
import { findLinks, type MapLink } from './mapLinks';
import { bestOfEachFirst, MAX_SUGGESTIONS, type Match, type Search } from './nameSearch';
import type { Place } from './place';
import { findPlusCodes, PLUS_CODE, pointOfPlusCode } from './plusCodes';
import { OutsideCoverageError } from './searchErrors';
import { matchFullAddresses, matchText } from './textSearch';
import { wordsOf } from './words';

/** From this zoom on, a map shows a few streets, and its middle is as good as a pin. */
const STREET_ZOOM = 14;
/** How far a map's edge is from its middle at zoom 0. Each step halves it. */
const VIEW_REACH_KM = 80_000;
const SAME_TOWN_KM = 25;

const VIEW_NOTE = 'The link has no pin, so this is the middle of its map';
const NO_POSITION =
  'That link holds no coordinates, and a short link can’t be opened offline — paste the full link or the address';
const NO_TOWN = 'A short plus code needs its town, as in “MXQ4+M5 New York, NY”';

export type Found = Place | Match;

async function placeAt(data: DataSource, { lat, lon, note }: Position): Promise<Place | undefined> {
  const country = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (await countryAt(data, { lat, lon }));
  if (!country) return undefined;
  const id = `coordinates:${lat.toFixed(5)},${lon.toFixed(5)}`;
  const label = formatCoordinates({ lat, lon });
  return { id, label, lat, lon, country, source: 'geocoder', kind: 'coordinates', ...(note && { note }) };
}

/** No point in the four countries is still in one of them when its numbers are swapped. */
async function placeEitherWay(data: DataSource, position: Position): Promise<Place | undefined> {
  const swapped = { lat: position.lon, lon: position.lat, note: 'Read as longitude, then latitude' };
  return (await placeAt(data, position)) ?? (position.mayBeSwapped ? placeAt(data, swapped) : undefined);
}

async function refuse(data: DataSource, { lat, lon }: Position): Promise<never> {
  const lacksSign = lon > 0 && (await placeAt(data, { lat, lon: -lon }));
  throw new OutsideCoverageError(lacksSign ? 'A western longitude needs a minus sign or a W' : undefined);
}

async function positionsIn(search: Search, text: string): Promise<Position[]> {
  const positions = findCoordinates(text);
  for (const { code, isShort, textAfter } of findPlusCodes(text).slice(0, MAX_SUGGESTIONS)) {
    const townIn = async (words: string): Promise<Match | undefined> => (await matchText(search, words))[0];
    const town = isShort
      ? ((await townIn(textAfter)) ?? (await townIn(text.replace(PLUS_CODE, ','))))
      : undefined;
    if (isShort && !town) {
      if (positions.length > 0) continue;
      throw new InputError(NO_TOWN);
    }
    const point = pointOfPlusCode(code, town?.entry);
    const near = town ? `, near ${town.entry.name}, ${town.entry.region}` : '';
    if (point) positions.push({ ...point, note: `Plus code ${code}${near}` });
  }
  return positions;
}

/** The place that a link names, or its map's middle when that says more. */
async function nameOrView(
  data: DataSource,
  named: Match[],
  { target = '', view }: MapLink,
): Promise<Found[]> {
  if (!view) return named;
  const { zoom = STREET_ZOOM, ...middle } = view;
  const within = (km: number): Match[] => named.filter(({ entry }) => distanceKm(entry, middle) <= km);
  const isAddressElsewhere = target.includes(',') && within(SAME_TOWN_KM).length === 0;
  const meant = isAddressElsewhere ? named : zoom < STREET_ZOOM ? within(VIEW_REACH_KM / 2 ** zoom) : [];
  if (meant.length > 0) return meant;
  return [(await placeAt(data, { ...middle, note: VIEW_NOTE })) ?? (await refuse(data, middle))];
}

/** The words beside a link may give the town that its name lacks. */
async function matchLink(search: Search, link: MapLink, rest: string): Promise<Found[]> {
  if (!link.target) return nameOrView(search.data, [], link);
  const withRest = rest ? await matchText(search, `${link.target}\n${rest}`) : [];
  return nameOrView(search.data, withRest.length > 0 ? withRest : await matchText(search, link.target), link);
}

/** Everything that the text points at, best first. */
export async function findIn(search: Search, text: string): Promise<Found[]> {
  const { links, rest } = findLinks(text);
  const texts = [...links.flatMap(({ target }) => target ?? []), rest];
  const positions = (await Promise.all(texts.map((each) => positionsIn(search, each)))).flat();
  const places = await Promise.all(positions.map((position) => placeEitherWay(search.data, position)));
  if (places.some(Boolean)) return places.flatMap((place) => place ?? []);
  if (positions.length > 0) {
    // Beside a full address, a pair that lies nowhere has lost its sign, or is two frequencies.
    const addresses = await matchFullAddresses(search, wordsOf(rest));
    return addresses.length > 0 ? addresses : refuse(search.data, positions[0]);
  }

  const telling = links.filter(({ target, view }) => target ?? view).slice(0, MAX_SUGGESTIONS);
  const found = bestOfEachFirst(await Promise.all(telling.map((link) => matchLink(search, link, rest))));
  if (found.length > 0) return found;
  // A shared place is often its name and address, followed by a short link.
  const matches = await matchText(search, rest);
  if (matches.length === 0 && links.length > 0 && links.every(({ target }) => !target))
    throw new InputError(NO_POSITION);
  return matches;
}
