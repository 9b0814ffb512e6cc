import { join } from 'node:path';
import fc from 'fast-check';
import { readCsv, realData, ROOT } from '../../../tests/support/data';
import { distanceKm } from '../base/geo';
import { gazetteerGeocoder } from './gazetteerGeocoder';
import { OutsideCoverageError, PLACE_NOT_FOUND } from './searchErrors';

const search = (text) => gazetteerGeocoder(realData).search(text, 'US');
const labels = async (text) => (await search(text)).map(({ label }) => label);

test.each(readCsv(join(ROOT, 'tests/fixtures/places.csv')))(
  '$text is within $withinKm km',
  async ({ text, lat, lon, withinKm }) => {
    const [place] = await search(text);
    expect(distanceKm(place, { lat: +lat, lon: +lon })).toBeLessThan(+withinKm);
  },
);

test.each([
  ['99740', 'Fort Yukon, and not the middle of its area', 66.56, -145.27],
  ['16333', 'Ludlow, and not its namesake in Philadelphia', 41.73, -78.94],
])('%s has no population centre, and is at %s', async (zip, _, lat, lon) => {
  expect(distanceKm((await search(zip))[0], { lat, lon })).toBeLessThan(10);
});

const FIRST = {
  'city Boise, ID': [
    '10001 Main St, Boise',
    '100 Main St Suite 10001, Boise, ID',
    'PO Box 10001, Boise ID',
    '100 Main St, Boise, ID call 2085550100 gate code 90210',
    '100 Main St North, Boise',
    '100 Main St, Gate 3, Boise',
    '100 Main St, Boise, ask for Jordan',
    '100 Main St, Boise, call me',
    '100 Main St, Boise, ID ask for Austin',
    '123 Old Madison Ct, Boise, ID',
    '123 Lincoln NE, Boise, ID',
    'Hotel Warsaw in Boise, ID',
    'Stage 4 Boise ID on Memorial Dr',
    'Call 7.30 -19.30, 100 Main St, Boise, ID',
    'Comtek 72.1000, 75.9000 Boise, ID',
    'Hi 75° / 55° Boise, ID',
    'Boise, ID https://example.org/90210?to=bob&q=paris',
  ],
  'zip 90038, Los Angeles, CA': [
    "Hey! we're at 5555 Melrose Ave LA CA 90038, see you at 7 ok?",
    '5555 Melrose Ave., Los Angeles CA90038',
    '5555 Melrose Ave\r\nLos Angeles, CA 90038-3112\r\n(323)555-0100',
    'Los Angeles, CA 90038 7am load-in on Gower St',
    'Madison Ct, Los Angeles, CA 90038',
    'Madison Square Garden 90038',
  ],
  'zip 84601, Provo, UT': ['50 N 100 W, Provo, UT 84601'],
  'city Lebanon, TN': ['100 Main St, Lebanon', '100 Main St Lebanon', '100 Main St, Lebanon, Stage 4'],
  'city Athens, GA': ['100 Main St, Athens'],
  'city Portland, ME': ['100 main st, portland, me 7am call'],
  'city Los Angeles, CA': ['100 Main St, Highland Park, Los Angeles', 'Union Station, Los Angeles, CA'],
  'city Las Vegas, NV': ['New York-New York Hotel, Las Vegas, NV', 'Paris Las Vegas'],
  'city Detroit, MI': ['The Fillmore, Detroit', 'The Fillmore Detroit', 'Detroit, The Fillmore'],
  'city Oakland, CA': ['The Fillmore, Oakland, CA'],
  'city San Jose, CA': ['Fox Theatre, San Jose, CA'],
  'city Newark, NJ': ['Madison Square Garden, Newark, NJ'],
  'city Toronto, ON, Canada': ['Massey Hall, Toronto, ON'],
  'city Tulsa, OK': ['Some Unknown Club, Tulsa OK', 'some unknown club tulsa ok'],
  "venue Cain's Ballroom, Tulsa, OK": [
    "Cain's Ballroom, Tulsa OK",
    'Tulsa, OK - Cain’s Ballroom',
    '3/12 Tulsa OK @ Cains',
  ],
  'venue Fillmore Auditorium, Denver, CO': ['The Fillmore, Denver'],
  'venue Lexington SC Stadium, Lexington, KY': ['Lexington SC Stadium, Lexington, KY'],
  'venue Talladega Superspeedway, Lincoln, AL': ['Talladega Superspeedway, Talladega, AL'],
  'venue SoFi Stadium, Inglewood, CA': ['SoFi Stadium, Los Angeles'],
  'venue Ryman Auditorium, Nashville, TN': [
    'Load-in at Ryman Auditorium, 7am',
    'Meet at the Ryman in Nashville, TN at 7',
  ],
};

test.each(Object.entries(FIRST).flatMap(([first, texts]) => texts.map((text) => [text, first])))(
  '%j gives the %s',
  async (text, first) => {
    const [{ kind, label }] = await search(text);
    expect(`${kind} ${label}`).toBe(first);
  },
);

test.each([
  [
    'Set: 1 Oak St, Macon, GA 31201\nHospital: 2 Elm St, Atlanta, GA 30303',
    '31201, Macon, GA',
    '30303, Atlanta, GA',
  ],
  ['100 Main St, Macon, GA 200 Oak St, Atlanta, GA', 'Macon, GA', 'Atlanta, GA'],
  ['100 Main St, Portland and 200 Oak St, Nampa', 'Portland, OR', 'Nampa, ID'],
  ['100 Main St, Atlanta. Hospital: 200 Oak St, Decatur, GA 30030', 'Atlanta, GA', '30030, Decatur, GA'],
  ['100 Main St, Springfield, IL 60601', 'Springfield, IL', '60601, Chicago, IL'],
])('%j gives both places', async (text, ...both) => {
  expect((await labels(text)).slice(0, 2)).toEqual(both);
});

test.each([
  'Madison Square Park',
  'Union Station',
  'Jackson Square',
  'Columbus Circle',
  'Buffalo Bayou Park',
  'St. Louis Cathedral',
  'Miami University',
  'Denver Union Station, TX',
  'Franklin Park Zoo',
  'Hotel Madison',
  'Xqz Center, TX',
  'Stage 4',
  'Basecamp 33.75104',
  '10202 W Washington Blvd',
  '100 Main St, Gate 3',
  '100 Main St, Houston, OK',
  '100 Main St, Xqzville, TX 10001',
  'Chelsea Piers, CT',
  'Reno, NE',
])('%j passes for no other place', async (text) => {
  await expect(search(text)).rejects.toThrow(PLACE_NOT_FOUND);
});

test.each(['12 Hamra St, Beirut, Lebanon', '1 George St, Sydney NSW'])('%j is abroad', async (text) => {
  await expect(search(text)).rejects.toThrow(OutsideCoverageError);
});

test('only the namesake of a city abroad is warned about', async () => {
  const [set, hospital] = await search('5555 Melrose Ave Los Angeles, CA 90038 Hospital: 100 Main St, Paris');
  expect(set.note).not.toMatch(/France/);
  expect(hospital).toMatchObject({ label: 'Paris, TX', note: expect.stringMatching(/Not Paris, France/) });
});

test('no label, house number or remark moves an address', () => {
  const label = fc.constantFrom('', 'Set: ', 'Location 2 - ', 'Fox Theatre, ', 'Union Station\n');
  const street = fc.constantFrom('Denali St', 'Washington Ct', 'N Lincoln Ave NE', 'Houston', 'Highway 1');
  const remark = fc.constantFrom(
    '7am',
    'load-in',
    '(Stage B2)',
    'ask for Georgia',
    '907-555-0100',
    'or call me',
    ',',
    '\n',
  );
  return fc.assert(
    fc.asyncProperty(
      label,
      fc.integer({ min: 1, max: 99999 }),
      street,
      fc.array(remark),
      async (opening, number, name, remarks) => {
        const text = `${opening}${number} ${name}, Anchorage, AK 99503 ${remarks.join(' ')}`;
        expect((await labels(text))[0]).toBe('99503, Anchorage, AK');
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test.each([
  ['Ryman Auditorium, 7am load-in', 'Ryman Auditorium, Nashville, TN'],
  ['RYMAN AUDITORIUM - 3:30 PM CHECK IN', 'Ryman Auditorium, Nashville, TN'],
  ['Red Rocks Amphitheatre 5pm MT', 'Red Rocks Amphitheatre, Morrison, CO'],
  ['Denver Union Station 7am load-in', 'Denver, CO'],
  ['Nashville load-in', 'Nashville, TN'],
  ['7am Mt Vernon, WA', 'Mount Vernon, WA'],
  ['Meet in 46201 Pacific Coast Hwy, Malibu', 'Malibu, CA'],
])('the schedule in %j is not read as a state', async (text, label) => {
  expect((await search(text))[0].label).toBe(label);
});

test.each([
  ['Baton Rouge Marriott, LA', 'Baton Rouge, LA'],
  ['Buffalo Riverside Hotel, New York', 'Buffalo, NY'],
  ['Spokane Grand Hotel, Washington', 'Spokane, WA'],
  ['Madison Square Park, New York', 'New York City, NY'],
  ['Rochester Ave, NY', 'New York City, NY'],
  ['San Diego Grand Hotel, CA', 'San Diego, CA'],
  ['100 Main St, West Jordan', 'West Jordan, UT'],
  ['Empire Theatre, New York', 'Empire Theatre, New York, NY'],
])('%j closes with what may be a town, a state or a country, and means %s', async (text, label) => {
  expect((await search(text))[0].label).toBe(label);
});
