import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { distanceKm } from '../base/geo';
import { gazetteerGeocoder } from './gazetteerGeocoder';
import { findLinks } from './mapLinks';
import { PLACE_NOT_FOUND } from './searchErrors';

const search = (text) => gazetteerGeocoder(realData).search(text, 'US');
const GOOGLE = 'https://www.google.com/maps';

async function expectPoint(text, point) {
  const [place] = await search(text);
  expect(place.kind).toBe('coordinates');
  expect(distanceKm(place, point)).toBeLessThan(0.05);
}

test.each([
  'Lat: 39.6654 Long: -105.2057 basecamp',
  'Longitude: -105.2057\nLatitude: 39.6654',
  '{"lat": 39.6654, "lng": -105.2057}',
  'Basecamp: 39.6654 (lat) and -105.2057 (lon)',
  '39d 39m 55.4s N 105d 12m 20.5s W',
  'https://www.waze.com/live-map/directions?to=place.ChIJ&latlng=39.6654%2C-105.2057',
  'https://wego.here.com/directions/drive/A:39.7392,-104.9903/B:39.6654,-105.2057?map=39.7,-105.1,12',
  'POINT(-105.2057 39.6654)',
  'Basecamp-39.6654,-105.2057.',
  'Basecamp 39,6654 -105,2057',
  'Stage 4 39.6654N 105.2057W',
  `Basecamp 39°39'55.4"N 105°12'20.5"W, Atlanta, GA 30317`,
  `Basecamp N 39° 39.924' W 105° 12.342'`,
  'Basecamp 39 39 55.4 N 105 12 20.5 W',
  'geo:39.6654,-105.2057,1900;u=35',
  'Boise, ID (https://maps.google.com/?q=39.6654,-105.2057).',
  `${GOOGLE}/search/39.6654,+-105.2057?entry=tts`,
  `${GOOGLE}/place/39%C2%B039'55.4%22N+105%C2%B012'20.5%22W/@39.7,-105.1,12z`,
  `${GOOGLE}/place/Fox+Theatre/@39.6654,-105.2057,17z`,
  `${GOOGLE}/search/coffee/@39.6654,-105.2057,12z`,
  `${GOOGLE}/dir/?api=1&origin=39.7392,-104.9903&destination=39.6654,-105.2057`,
  `${GOOGLE}/dir/Denver/39.6654,-105.2057/@39.7,-105.1,12z/data=!4m8!1m5!2m2!1d-104.9903!2d39.7392!1m0!3e0`,
  `${GOOGLE}/dir//Xq/@39.7,-105.1,12z/data=!4m7!1m0!1m5!2m2!1d-105.2057!2d39.6654?entry=ttu`,
  'https://maps.apple.com/?saddr=39.7392,-104.9903&daddr=39.6654,-105.2057',
  'https://maps.apple.com/place?address=1%20Main%20St,%20Morrison,%20CO&coordinate=39.6654,-105.2057',
  'https://waze.com/ul?ll=39.6654,-105.2057&navigate=yes',
  'https://www.bing.com/maps?cp=39.7~-105.1&rtp=pos.39.7392_-104.9903_Denver~pos.39.6654_-105.2057_Set',
  'https://www.bing.com/maps?cp=39.6654%7E-105.2057&lvl=16.0',
  'https://www.openstreetmap.org/directions?route=39.7392%2C-104.9903%3B39.6654%2C-105.2057#map=12/39.7/-105.1',
  'https://www.openstreetmap.org/?mlat=39.6654&mlon=-105.2057#map=5/41/-100',
  'https://mail.example.org/?url=https%3A%2F%2Fmaps.google.com%2F%3Fq%3D39.6654%2C-105.2057&data=05',
])('%j is at Red Rocks', (text) => expectPoint(text, { lat: 39.6654, lon: -105.2057 }));

test.each([
  'Base 87G7MXQ4+M5 7am, Boise, ID',
  'MXQ4+M5 Jersey City, NJ',
  'Statue: mxq4+m52, New York, NY, USA',
  'New York MXQ4+M5',
  'https://plus.codes/87G7MXQ4+M5',
  `${GOOGLE}/place/MXQ4%2BM5+New+York`,
])('%j is at the Statue of Liberty', (text) => expectPoint(text, { lat: 40.6892, lon: -74.0446 }));

test('a Waze link holds a geohash', () => {
  const [{ target }] = findLinks('https://waze.com/ul/hu4pruydqqvj').links;
  expect(target.split(',').map(Number)).toEqual([expect.closeTo(57.64911, 4), expect.closeTo(10.40744, 4)]);
});

test.each([
  [`${GOOGLE}/dir/39.7392,-104.9903/Boulder,+CO/@39.70,-105.10,12z`, 'Boulder, CO'],
  [`${GOOGLE}/dir/?api=1&origin=39.7392,-104.9903&destination=Boise%2C+ID`, 'Boise, ID'],
  [`${GOOGLE}/place/Ryman+Auditorium/@36.3,-86.5,9z`, 'Ryman Auditorium, Nashville, TN'],
  ['Detroit, MI https://maps.google.com/?q=Fox+Theatre', 'Fox Theatre, Detroit, MI'],
  ['geo:0,0?q=100+Main+St%2C+Boise%2C+ID', 'Boise, ID'],
])('%s means %s, and not its start or its view', async (text, label) => {
  expect((await search(text))[0].label).toBe(label);
});

test.each([
  [`${GOOGLE}/dir/39.7392,-104.9903/Xqz+Zzz/@39.70,-105.10,12z`, PLACE_NOT_FOUND],
  ['https://www.waze.com/live-map/directions?to=place.ChIJabc&from=ll.39.7392%2C-104.9903', /no coordinates/],
  [`${GOOGLE}/dir/39.7392,-104.9903//@39.7,-105.1,12z`, /no coordinates/],
  ['MXQ4+M5', /needs its town/],
  ['Basecamp 33.75104, 84.32901', /minus sign/],
])('%s is refused', async (text, message) => {
  await expect(search(text)).rejects.toThrow(message);
});

test('two points give two suggestions', async () => {
  expect(await search('A: 33.75104, -84.32901 B: 34.05, -118.24')).toMatchObject([
    { lat: 33.75104 },
    { lat: 34.05 },
  ]);
});

test('coordinates win over any words around them, in either order', () => {
  const words = fc.array(
    fc.constantFrom('Basecamp:', 'Stage 4', '7.30', 'Atlanta, GA 30317', '404-555-0100', '\n'),
  );
  const degrees = (min, max) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((steps) => (steps / 1e5).toFixed(5));
  return fc.assert(
    fc.asyncProperty(
      words,
      degrees(33, 41),
      degrees(-115, -85),
      fc.boolean(),
      words,
      (before, lat, lon, isSwapped, after) => {
        const pair = isSwapped ? `${lon}, ${lat}` : `${lat}, ${lon}`;
        return expectPoint([...before, pair, ...after].join(' '), { lat: +lat, lon: +lon });
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
