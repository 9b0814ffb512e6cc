import fc from 'fast-check';
import { realData } from '../../../../tests/support/data';
import { sheetXml, workbook } from '../../../../tests/support/workbook';
import { InputError } from '../../base/errors';
import { gazetteerGeocoder } from '../../places/gazetteerGeocoder';
import { readDate } from './dates';
import { isCentre, matchStops, stopFor, stopName } from './matchStops';
import { readItinerary } from './readItinerary';

const TODAY = '2027-01-09';
const read = (text) => readItinerary(text, TODAY);
const match = async (text) => matchStops(gazetteerGeocoder(realData), (await read(text)).stops);
const brief = async (text) => (await match(text)).map(({ date, place }) => `${date} ${place?.label}`);
const datesOf = async (...dates) =>
  (await read(dates.map((date) => `${date} Boise`).join('\n'))).stops.map(({ date }) => date);

test.each([
  'Spring Tour 2027\nFri 3/12 Ryman Auditorium, Nashville, TN\nSat 3/13 OFF\nSun 3/14 Marietta, GA',
  'March 12th - Nashville, TN - Ryman Auditorium\nMarch 13th - Travel to Atlanta\nMarch 14th - Marietta, GA - TBA',
  'The Rivets\nDate,Venue,City,State\n2027-03-12,Ryman Auditorium,Nashville,TN\n2027-03-13,Day off,Atlanta,GA\n2027-03-14,,Marietta,GA',
  'ST;Cap;City;Show Date;Venue;Notes\nTN;2362;Nashville;12-Mar-27;Ryman Auditorium;Drive to Atlanta\n;;;13-Mar-27;;Travel day\nGA;500;Marietta;14-Mar-27;Nan’s Barn;',
  'TN\tRyman Auditorium\t3/12/27\tNashville\n\tOFF\t3/13/27\t\nGA\tNan’s Barn\t3/14/27\tMarietta',
  'Nashville|Ryman Auditorium|TN|2362|12/03/2027\nMarietta|Nan’s Barn|GA|500|14/03/2027',
  'Friday, March 12, 2027, Ryman Auditorium, Nashville, TN\nLEG 2\nSunday, March 14, 2027, Marietta, GA',
  'Date,Location\n3/12,Ryman Auditorium, Nashville, TN\n3/13,** DAY OFF **\n3/14,"Marietta, GA"',
  'When,Place\n46458,Ryman Auditorium\nSun 3-14,Marietta GA',
  '1. Ryman Auditorium (Mar 12-13)\n2. Marietta, GA (Mar. 14)',
  '3/12 Fri Nashville, TN @ Ryman Auditorium, 8pm\n3/13 Sat Off in Atlanta\n3/14 Sun Marietta, GA',
  'Friday, March 12\nRyman Auditorium\nNashville, TN\n\nSaturday, March 13\nDay Off\nLEG 2\nSunday, March 14\nMarietta, GA',
  'Day 1 of 2 – 3/12 – Ryman Auditorium – Call 6:30A\n3/13 – Company day off\nDay 2 of 2 – 3/14 – Marietta, GA\nNearest hospital: Grady, Atlanta, GA 30303',
  '3/12 Ryman Auditorium\n3/13 Travel BNA > ATL\n3/14 Marietta, GA\n3/15 Fly home',
])('reads the same two stops from %j', async (text) => {
  expect(await brief(text)).toEqual([
    '2027-03-12 Ryman Auditorium, Nashville, TN',
    '2027-03-14 Marietta, GA',
  ]);
});

test('a place keeps what only looks like a date, a time or a day off', async () => {
  const places = [
    '9:30 Club, Washington, DC',
    '40 Watt Club, Athens, GA',
    'Sun Valley, ID',
    'Off Broadway, St. Louis, MO',
    'Travelers Rest, SC',
    '12 May St, Worcester, MA',
    '34.05, -118.24',
    '83702',
  ];
  for (const [prefix, date] of [
    ['', null],
    ['March 12 ', '2027-03-12'],
    ['3/12/27 ', '2027-03-12'],
  ]) {
    const { stops } = await read(places.map((place) => prefix + place).join('\n'));
    expect(stops).toMatchObject(places.map((text) => ({ text, date })));
  }
});

test('years run across New Year, and follow a written year, a weekday or the title', async () => {
  expect(await datesOf('12/30', '1/2', '2/1')).toEqual(['2026-12-30', '2027-01-02', '2027-02-01']);
  expect(await datesOf('Oct 30', 'Oct 28', 'Nov 2')).toEqual(['2027-10-30', '2027-10-28', '2027-11-02']);
  expect(await datesOf('Dec 30', 'Jan 2, 2029')).toEqual(['2028-12-30', '2029-01-02']);
  expect(await datesOf('Thu 12/30', 'Sun 1/2')).toEqual(['2027-12-30', '2028-01-02']);
  expect(await read('Fall Tour 2028\n10/1 Boise\n10/2 OFF')).toMatchObject({
    title: 'Fall Tour 2028',
    stops: [{ date: '2028-10-01' }],
    skipped: ['Fall Tour 2028', '10/2 OFF'],
  });
  expect([readDate(' 12 Mar 2027', TODAY), readDate('', TODAY)]).toEqual(['2027-03-12', null]);
  expect(() => readDate('soon', TODAY)).toThrow('Write the date like');
  await expect(read('2/30 Boise')).rejects.toThrow('“2/30” isn’t a date');
});

test('a stop that can’t be planned stays, a bare town is the one nearby, and an unlisted site keeps its name', async () => {
  const stops = await match(
    'Mon: Atlanta\nTue: Decatur\nWed: Toronto, ON\nThu: Paris, France\nFri: Zzyzzqx\nSat: Marietta',
  );
  expect(stops.map(({ place, problem }) => problem ?? place.label)).toEqual([
    'Atlanta, GA',
    'Decatur, GA',
    expect.stringContaining('Outside the US (Canada)'),
    expect.stringContaining('Outside the US'),
    expect.stringContaining('find that place'),
    'Marietta, GA',
  ]);
  const [barn] = await match('Venue,City,State\nNan’s Barn,Marietta,GA');
  expect([stopName(barn), isCentre(barn.place)]).toEqual(['Nan’s Barn, Marietta, GA', true]);
});

test('a name that fits two towns is the one on the way, or else says that it may be the other', async () => {
  const [, onTheWay] = await match('Baltimore\nArlington');
  expect([onTheWay.place.label, onTheWay.place.note]).toEqual(['Arlington, VA', undefined]);
  const [, alone] = await match('Denver\nArlington');
  expect(alone.place).toMatchObject({ label: 'Arlington, TX', note: 'This may also mean Arlington, VA' });
});

test('a city abroad is never planned as its US namesake, unless that is on the way', async () => {
  const countries = async (text) => (await match(text)).map((each) => stopFor('', each, undefined).country);
  expect(await countries('Chicago\nToronto\nParis\nParis, France\nZzyzzqx')).toEqual([
    'US',
    'CA',
    'elsewhere',
    'elsewhere',
    null,
  ]);
  expect(await brief('Atlanta, GA\nAthens')).toEqual(['null Atlanta, GA', 'null Athens, GA']);
  expect(await countries('City,Country\nDublin,IE\nHamburg,DE')).not.toContain('US');
});

test('a workbook gives the stops of every leg, and names the sheets that it leaves', async () => {
  const sheets = [
    'Contacts\nTM,Jo',
    'Date,City\n3/12,Boise',
    'Leg 2\nDate,City\n3/20,Tulsa',
    'City,Hotel\nBoise,Grove',
  ];
  const file = workbook(...sheets.map((sheet) => sheetXml(sheet.split('\n').map((row) => row.split(',')))));
  expect(await read(file)).toMatchObject({
    stops: [{ text: 'Boise' }, { text: 'Tulsa' }],
    skipped: ['The sheet that starts “Contacts”', 'The sheet that starts “City”'],
  });
});

test('it takes 100 stops, and refuses more or none in plain words', async () => {
  expect((await read('Boise\nOFF\n'.repeat(100))).stops).toHaveLength(100);
  await expect(read('Boise\n'.repeat(101))).rejects.toThrow('has 101 stops, and a show holds 100');
  await expect(read('Boise\n'.repeat(5000))).rejects.toThrow('has 5000 rows');
  await expect(read('Date,City\n3/12,OFF')).rejects.toThrow('has no stops');
});

test('any text gives stops with real dates, or a plain refusal', async () => {
  const word = fc.constantFrom(
    ...'3/12 13/13 0/0 May 31st 2027 Fri OFF City Date GA Boise , ; " ( - \n \n \t'.split(' '),
  );
  const property = fc.asyncProperty(fc.array(word, { maxLength: 30, size: 'max' }), async (words) => {
    const result = await read(words.join(' ')).catch((error) => error);
    if (result instanceof InputError) return;
    for (const { date } of result.stops) expect(date).toBe(date && new Date(date).toISOString().slice(0, 10));
  });
  await fc.assert(property, { seed: 14, numRuns: 300 });
});
