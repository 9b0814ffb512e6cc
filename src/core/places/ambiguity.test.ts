import { realData } from '../../../tests/support/data';
import { gazetteerGeocoder } from './gazetteerGeocoder';
import { withDoubtNoted } from './place';
import { OutsideCoverageError, PLACE_NOT_FOUND } from './searchErrors';

const first = async (text) => (await gazetteerGeocoder(realData).search(text, 'US'))[0];

test.each([
  ['New York New York Hotel Las Vegas', 'Las Vegas, NV', 'New York City, NY'],
  ['Washington DC Ballroom, Marriott Dallas', 'Washington, DC', 'Dallas, TX'],
  ["Tipitina's, LA", 'Los Angeles, CA', 'somewhere in the state of Louisiana'],
  ['Showbox, Washington', 'Washington, DC', 'somewhere in the state of Washington'],
  ['George Washington University', 'George, WA', 'something of that name in another town'],
  ['Set: Piedmont Park Atlanta / Basecamp: Macon', 'Macon, GA', 'Atlanta, GA'],
  ['100 Main St, Macon, GA 200 Oak St, Atlanta, GA', 'Macon, GA', 'Atlanta, GA'],
  ['100 Main St, Springfield, IL 60601', 'Springfield, IL', '60601, Chicago, IL'],
  ['Norfolk Hall, Richmond, AU', 'Richmond, VA', 'a place abroad'],
  ['Arlington', 'Arlington, TX', 'Arlington, VA'],
  ['Fox Theatre', 'Fox Theater, Oakland, CA', 'Fox Theatre, Atlanta, GA'],
])('%j gives %s, and says that it may be %s', async (text, label, orElse) => {
  const place = await first(text);
  expect(place).toMatchObject({ label, orElse });
  expect(withDoubtNoted(place).note).toContain(`This may also mean ${orElse}`);
});

test.each([
  'Echoplex, LA',
  'New York',
  'Kansas City',
  'Nashville',
  'Arlington, VA',
  "Joe's Pub, NYC",
  'New York-New York Hotel, Las Vegas, NV',
  'Marriott Marquis Houston, contact Eugene',
])('%j leaves no doubt', async (text) => {
  expect(await first(text)).not.toHaveProperty('orElse');
});

test.each(['Amsterdam, NL', 'Paradiso, Amsterdam, NL', 'Athens, GR', 'Delhi, IN', 'Berlin, DE'])(
  '%j ends with a country, and not a state',
  (text) => expect(first(text)).rejects.toThrow(OutsideCoverageError),
);

test('a person to ask for is no town', () =>
  expect(first('Unit base, ask for Madison')).rejects.toThrow(PLACE_NOT_FOUND));
