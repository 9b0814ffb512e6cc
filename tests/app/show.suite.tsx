import { screen, waitFor, within } from '@testing-library/react-native';
import { openApp, savedNames, seedGear, seedVenue, tap, type, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const seedLavs = () => seedGear('lectrosonics-wideband-hybrid-a1', { nickname: 'Lav', quantity: 2 });
const shows = () => disk.rows('SELECT show FROM shows').map(({ show }) => JSON.parse(show));
const stopLabels = () => shows()[0].stops.map(({ label }) => label);

test('an itinerary is checked, corrected, planned both ways and shared', async () => {
  await seedLavs();
  await seedVenue('Burbank, CA', { name: 'Stage 9', surroundings: 'indoors' });
  const content =
    'Spring Tour\nDate,Venue,City\n3/12/37,Stage 9,Burbank\n3/13/37,OFF,\n3/14/37,,Zzyzzqx\n3/15/37,,Toronto';
  device.toPick = [{ name: 'spring.csv', content }];
  await openApp('/show/new');
  await tap('Choose a file');
  expect(await screen.findByText('1 of 3 stops can be planned')).toBeTruthy();
  expect(screen.getByText('Saved · Indoors')).toBeTruthy();
  await tap(/^Zzyzzqx/);
  await type('Place', 'Atlanta, GA');
  await tap(/^Atlanta, GA/);
  expect(await screen.findByText('Town centre only')).toBeTruthy();
  await tap('Street', 'radio');

  await tap('Plan 3 stops');
  await tap('Cancel');
  await wait(500);
  expect([shows(), savedNames()]).toEqual([[], ['Stage 9']]);

  await tap('Plan 3 stops');
  expect(await screen.findByText('3 stops, 2 retunes')).toBeTruthy();
  expect(disk.rows('SELECT name, surroundings FROM venues ORDER BY name')).toEqual([
    { name: 'Atlanta, GA', surroundings: 'street' },
    { name: 'Stage 9', surroundings: 'indoors' },
  ]);
  await tap('Frequencies');
  expect(await screen.findAllByLabelText(/^Atlanta, GA, retune to/)).toHaveLength(2);
  await tap('Stops');

  await tap('Share');
  await tap(/^CSV/);
  await tap(/^PDF/);
  await waitFor(() =>
    expect(device.shared.map(({ name }) => name)).toEqual(['spring-tour-show.csv', 'spring-tour-show.pdf']),
  );
  await tap('Close');

  expect(await screen.findByText(/^One set saves 2 retunes, but leaves out 2 more units/)).toBeTruthy();
  await tap('One set for all stops', 'radio');
  expect(await screen.findByText('3 stops, no retunes')).toBeTruthy();
  await tap(/Toronto/, 'link');
  await waitFor(() => expect(screen).toHavePathname('/rules/CA'));
});

test('a plan grows into a show, and adding and removing stops can be undone', async () => {
  await seedLavs();
  const { id } = await seedVenue('Boise');
  await seedVenue('Nampa, ID');
  await openApp(`/advisory/${id}/plan`);
  await tap('Settings');
  await tap(/^Add more stops/);
  await type('Itinerary', 'Eagle, ID\nBoise, ID');
  await tap(/^Nampa, ID/, 'checkbox');
  await tap('Find the stops');
  await tap('Add 3 stops');
  expect(within(await screen.findByTestId('stop-Nampa, ID')).getByText(/^2 of 2 tuned/)).toBeTruthy();
  expect([shows().length, stopLabels()]).toEqual([1, ['Eagle, ID', 'Boise, ID', 'Nampa, ID']]);

  await tap('Edit Eagle, ID');
  await tap('Remove this stop');
  await screen.findByText('Removed Eagle, ID');
  expect(stopLabels()).toEqual(['Boise, ID', 'Nampa, ID']);
  await tap('Undo');
  await screen.findByText('Undone: Removed Eagle, ID');
  await tap('More');
  await tap('Undo the last change');
  await screen.findByText('Undone: Added 2 stops');
  expect([stopLabels(), savedNames()]).toEqual([['Boise, ID'], ['Boise, ID', 'Nampa, ID']]);
});

test('nothing is written when Saved lacks the room, or when the show can’t be stored', async () => {
  await seedLavs();
  await seedVenue('Boise');
  disk.rows(`WITH RECURSIVE copies (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM copies WHERE n < 198)
    INSERT INTO venues (id, name, surroundings, run_at, edited_at, summary, survey)
    SELECT n, 'Old job', surroundings, run_at, edited_at, '', survey FROM copies, venues`);
  disk.rows("CREATE TRIGGER refuse BEFORE INSERT ON shows BEGIN SELECT RAISE(ABORT, 'disk is full'); END");
  await openApp('/show/new');
  await type('Itinerary', 'Nampa, ID\nEagle, ID\nNampa, ID');
  await tap('Find the stops');
  expect(await screen.findByText(/need 2 new venues, and Saved has room for 1/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Plan 3 stops' })).toBeDisabled();
  await tap(/^Eagle, ID/);
  await tap('Take it out');
  await tap('Plan 2 stops');
  expect(await screen.findByText(/out of storage/)).toBeTruthy();
  expect([shows(), savedNames().length]).toEqual([[], 199]);
});
