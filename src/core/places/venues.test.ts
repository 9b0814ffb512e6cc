import { join } from 'node:path';
import { readCsv, realData, ROOT } from '../../../tests/support/data';
import { distanceKm } from '../base/geo';
import { gazetteerGeocoder } from './gazetteerGeocoder';

const MAX_KM_FROM_CITY = 25;
const venues = readCsv(join(ROOT, 'data/venues.csv'));
const search = (text) => gazetteerGeocoder(realData).search(text, 'US');

test('there are at least 300 venues, each near its city', async () => {
  const strays = [];
  for (const { name, city, state, lat, lon } of venues) {
    const towns = (await search(`${city}, ${state}`).catch(() => [])).filter(
      ({ kind, note }) => kind === 'city' && !note,
    );
    if (!towns.some((town) => distanceKm(town, { lat: +lat, lon: +lon }) < MAX_KM_FROM_CITY))
      strays.push(name);
  }
  expect(venues.length).toBeGreaterThanOrEqual(300);
  expect(strays).toEqual([]);
});

test('each venue is suggested for its name, its other names and its label', async () => {
  const missed = [];
  for (const { name, city, state, other_names } of venues) {
    const label = `${name}, ${city}, ${state}`;
    for (const text of [name, label, ...other_names.split(';').filter(Boolean)]) {
      const places = await search(text).catch(() => []);
      if (!places.some((place) => place.label === label)) missed.push(text);
    }
  }
  expect(missed).toEqual([]);
});

test('public venues are found with their towns, and rank below our own', async () => {
  const sample = readCsv(join(ROOT, 'data/public-venues.csv')).filter((_, index) => index % 10 === 0);
  const missed = [];
  for (const { name, town, state, lat, lon } of sample) {
    const [place] = await search(`${name}, ${town}, ${state}`).catch(() => []);
    if (place?.kind !== 'venue' || distanceKm(place, { lat: +lat, lon: +lon }) > MAX_KM_FROM_CITY)
      missed.push(name);
  }
  expect(missed).toEqual([]);
  expect((await search('Paramount Theatre'))[0].label).toBe('Paramount Theatre, Seattle, WA');
});
