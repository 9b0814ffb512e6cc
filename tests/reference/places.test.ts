import { distanceKm } from '@/core/base/geo';
import { gazetteerGeocoder } from '@/core/places/gazetteerGeocoder';
import { readCsv, realData, referencePath } from '../support/data';

const cities = readCsv(referencePath('facts/cities-300.csv'));

test.each([
  ['with its state', ({ name, state }) => `${name}, ${state}`, 1],
  ['in an address', ({ name, state }) => `12345 Main St Suite 4 ${name} ${state} USA`, 1],
  ['on a call sheet', ({ name, state }) => `Set: 10001 Lincoln Ct, ${name}, ${state} (Stage 4) 7am`, 1],
  ['in an itinerary', ({ name, state }) => `Some Unknown Club, ${name} ${state}`, 1],
  ['by name alone', ({ name }) => name, 5],
  ['with a letter doubled', ({ name, state }) => `${name.slice(0, 3)}${name.slice(2)}, ${state}`, 5],
])('each of the 300 largest US places is found %s', async (_, textOf, rank) => {
  const missed = [];
  for (const city of cities) {
    const places = await gazetteerGeocoder(realData)
      .search(textOf(city), 'US')
      .catch(() => []);
    const isRight = (place) => distanceKm(place, { lat: +city.lat, lon: +city.lon }) < 5;
    if (!places.slice(0, rank).some(isRight)) missed.push(textOf(city));
  }
  expect(cities).toHaveLength(300);
  expect(missed).toEqual([]);
});
