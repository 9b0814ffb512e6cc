import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { DataError } from '../base/dataSource';
import { InputError } from '../base/errors';
import { formatCoordinates } from '../base/format';
import { gazetteerGeocoder } from './gazetteerGeocoder';
import { placeSchema } from './place';
import { OutsideCoverageError, PLACE_NOT_FOUND } from './searchErrors';

const search = (text, country = 'US') => gazetteerGeocoder(realData).search(text, country);
const labels = async (text, country) => (await search(text, country)).map(({ label }) => label);
const eachText = (table) =>
  Object.entries(table).flatMap(([label, texts]) => texts.map((text) => [text, label]));

const RYMAN = 'Ryman Auditorium, Nashville, TN';

test.each(
  eachText({
    'Atlanta, GA': ['Atlanta', 'atlan', 'atlanta georgia', 'Atlanta, GA, USA', '75 Peachtree St NE Atlanta'],
    'St. Louis, MO': ['st louis', 'Saint Louis MO'],
    'New York City, NY': ['nyc', 'new york', 'New York, NY', '350 5th Ave, New York'],
    'Washington, DC': ['Washington DC', 'DC', 'washington, d.c.', 'washington'],
    'Portland, ME': ['portland, maine', 'portland me', 'Portland, Mai'],
    'Fort Worth, TX': ['ft worth', 'Ft. Worth Texas'],
    'Mount Vernon, NY': ['mt vernon'],
    'Los Angeles, CA': ['la', 'L.A.', 'los angelos'],
    'San Francisco, CA': ['sf', 'san fransisco'],
    'Las Vegas, NV': ['vegas'],
    'Philadelphia, PA': ['philly', 'hpiladelphia', 'philadelpia pa'],
    'New Orleans, LA': ['nola', 'new orleans la'],
    'Port Washington, NY': ['port washington'],
    'Santa Fe, NM': ['santa fe new mexico'],
    'Newark, NJ': ['1 Main St, Newark, New Jersey'],
    'Ontario, CA': ['Ontario, CA'],
    'Peru, IN': ['Peru, IN'],
    'Kapa‘a, HI': ['kapaa', 'Kapaʻa'],
    'Mayagüez, PR': ['mayaguez puerto rico'],
    'Hollywood, CA': ['hollywood', 'Hollywood, Los Angeles, CA'],
    'Birmingham, AL': ['birmingham'],
    'Norfolk, VA': ['100 Main St, Norfolk'],
    'London, KY': ['london, ky'],
    'Burbank, CA': ['4000 Warner Blvd, Burbank, CA', '4000 Warner Blvd, Burbnk, CA', 'Burbank, CA 10001'],
    '90028, Los Angeles, CA': ['90028', '90028-1234', 'CA 90028', '90028, Los Angeles, CA'],
    '91522, Burbank, CA': [
      '4000 Warner Blvd., Burbank, CA 91522',
      '4000 Warner Blvd Suite 200\nBurbank, California 91522-0001\nUnited States',
      '4000 Warner Blvd, Burbank CA 91522 Gate 4 (818) 555-0100',
      '4000 Warner Blvd 91522',
      'https://maps.apple.com/?address=4000%20Warner%20Blvd,%20Burbank,%20CA%2091522',
    ],
    'Culver City, CA': ['10202 W Washington Blvd, Culver City', '10202 W Washington Blvd Culver City CA'],
    'Los Angeles International Airport (LAX), Los Angeles, CA': ['LAX', 'lax airport'],
    [RYMAN]: [
      'Ryman',
      'the ryman nashville',
      'nashville ryman',
      'Nashville Ryman, TN',
      RYMAN,
      'Ryman Auditorium 116 5th Ave N, Nashville, TN 37219',
      'Ryman Auditorium\nhttps://maps.app.goo.gl/abc123',
    ],
    'Madison Square Garden, New York, NY': ['msg', 'square garden', 'Madison Square Garden, New York'],
    'Venice Beach, Los Angeles, CA': ['Venice Beach', 'Venice Beach, CA'],
    'Waikiki Beach, Honolulu, HI': ['Waikīkī Beach'],
    'Fox Theatre, Detroit, MI': ['fox theater detroit', 'Fox Theatre, MI'],
    'Crypto.com Arena, Los Angeles, CA': ['staples center', 'crypto.com arena'],
    'Toronto, ON, Canada': [
      'toronto',
      'Toronto, CA',
      '40 Bay St, Toronto, ON M5J 2X2',
      '1 King St W, Toronto',
    ],
    'Vancouver, BC, Canada': ['vancouver', '800 Griffiths Way, Vancouver, BC V6B 6G1, Canada'],
    'Montréal, QC, Canada': ['montreal'],
    'London, England, UK': ['london', '10 Downing St, London SW1A 2AA', '221B Baker Street, London'],
    'Tijuana, Baja California, Mexico': ['tijuana', 'Av. Revolución 123, 22000 Tijuana, B.C., México'],
  }),
)('%j finds %s first', async (text, label) => {
  expect((await labels(text))[0]).toBe(label);
});

test('a foreign city stands beside its US namesakes, and the chosen country ranks first', async () => {
  expect(await labels('vancouver')).toContain('Vancouver, WA');
  expect(await labels('london')).toContain('London, OH');
  expect((await search('birmingham', 'UK'))[0].country).toBe('UK');
});

test('a note says when the text was not taken as it stands', async () => {
  const noteOf = async (text) => (await search(text))[0].note;
  expect(await noteOf('4000 Warner Blvd., Burbank, CA 91522')).toMatch(/ZIP code/);
  expect(await noteOf('4000 Warner Blvd., Burbank, CA')).toMatch(/its city/);
  expect(await noteOf('nashvile')).toMatch(/Closest spelling/);
  expect(await noteOf('paris')).toMatch(/Not Paris, France/);
  expect(await noteOf('dublin')).toMatch(/Not Dublin, Ireland/);
  expect(await noteOf('california')).toMatch(/too big/);
  expect(await noteOf('12 High Street, Cambridge')).toMatch(/no state or country/);
  expect(await noteOf('new york')).toBeUndefined();
  expect(await noteOf('nashville')).toBeUndefined();
});

test.each([
  ['Malibu Beach', 'Malibu, CA'],
  ['Malibu Beach, CA', 'Malibu, CA'],
  ['Malibu Pier', 'Malibu, CA'],
  ['Downtown Dallas', 'Dallas, TX'],
  ['Denver Union Station', 'Denver, CO'],
  ['Kansas City Union Station', 'Kansas City, MO'],
  ['Atlanta Marriott Marquis', 'Atlanta, GA'],
  ['Portland Museum of Art, Maine', 'Portland, ME'],
  ['Xqz Hall, Nashville', 'Nashville, TN'],
  ['Central Park Zoo', 'Central Park, New York, NY'],
])('%j is not listed, so it offers %s with a note', async (text, label) => {
  expect((await search(text))[0]).toMatchObject({ label, note: expect.stringContaining('isn’t listed') });
});

test.each([
  '34.05, -118.24',
  '(34.05,−118.24)',
  '34,05 -118,24',
  '-118.24, 34.05',
  'lat: 34.05 lng: -118.24',
  `34°03'N 118°14'W`,
  '34°03’00”N, 118°14′24″W',
  'N34 03.0 W118 14.4',
  '118.24W 34.05N',
  'geo:34.05,-118.24?z=12',
  'geo:0,0?q=34.05,-118.24(Set)',
  'https://www.google.com/maps/@34.05,-118.24,15z',
  'https://www.google.com/maps/place/X/@40.1,-100.2,9z/data=!3m1!8m2!3d34.05!4d-118.24',
  'https://www.google.com/maps/search/?api=1&query=34.05%2C-118.24',
  'https://maps.apple.com/?ll=34.05,-118.24&q=Dropped%20Pin',
  'https://www.openstreetmap.org/#map=15/34.05/-118.24',
])('%s is downtown Los Angeles', async (text) => {
  expect(await search(text)).toMatchObject([
    { kind: 'coordinates', country: 'US', lat: expect.closeTo(34.05, 1), lon: expect.closeTo(-118.24, 1) },
  ]);
});

test('a ZIP whose source lost its minus sign is in New York', async () => {
  expect(await search('10200')).toMatchObject([{ lon: -73.95 }]);
});

test('coordinates keep their own country', async () => {
  expect(await search('43.65, -79.38')).toMatchObject([{ country: 'CA' }]);
});

test.each([
  'Paris, France',
  'Berlin Germany',
  'Lima, Peru',
  'tokyo',
  '10 Rue de Rivoli, 75001 Paris',
  'Rue de Rivoli, Paris 75001',
  'Unter den Linden 77, 10117 Berlin',
  'Road Town, British Virgin Islands',
  '48.85, 2.35',
  '34.05, 118.24',
])('%s is outside coverage', async (text) => {
  await expect(search(text)).rejects.toThrow(OutsideCoverageError);
});

test.each([
  '',
  ' , ',
  'zzqxv',
  '00000',
  '1 Infinite Loop',
  '100 Washington Ct',
  'Xqzville, Ontario',
  'Hoover Dam',
  'Madison Avenue',
  'constructor',
])('%j is not found', async (text) => {
  await expect(search(text)).rejects.toThrow(PLACE_NOT_FOUND);
});

test.each([
  ['https://maps.app.goo.gl/abc123', /short link/],
  ['95, 200', /Latitude runs/],
  ['a'.repeat(2001), /2000 characters/],
])('refusal %# names its cause', async (text, message) => {
  await expect(search(text)).rejects.toThrow(message);
});

test('missing data is not reported as a missing place', async () => {
  const geocoder = gazetteerGeocoder(() => Promise.reject(new Error('gone')));
  await expect(geocoder.search('atlanta', 'US')).rejects.toThrow(DataError);
});

test('formatted coordinates read back', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 33e4, max: 41e4 }),
      fc.integer({ min: -115e4, max: -85e4 }),
      async (y, x) => {
        const [place] = await search(formatCoordinates({ lat: y / 1e4, lon: x / 1e4 }));
        expect([place.lat, place.lon]).toEqual([y / 1e4, x / 1e4]);
      },
    ),
    { seed: 1, numRuns: 50 },
  ));

test('any text gives one to five distinct, valid places or a message for the user', () => {
  const word = fc.constantFrom(
    'the',
    'st',
    'new',
    'york',
    ',',
    'CA',
    'usa',
    '90028',
    '12',
    '#4',
    'M5J 2X2',
    '°',
    '\n',
  );
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string(),
    fc.array(word).map((words) => words.join(' ')),
  );
  return fc.assert(
    fc.asyncProperty(text, async (typed) => {
      const result = await search(typed).catch((error) => error);
      if (!Array.isArray(result)) return expect(result).toBeInstanceOf(InputError);
      const ids = placeSchema
        .array()
        .min(1)
        .max(5)
        .parse(result)
        .map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
