import { randomUUID } from 'node:crypto';
import { screen, waitFor, within } from '@testing-library/react-native';
import { reviewOf } from '@/core/plan/review/review';
import { marked } from '../support/advisories';
import { showAt } from '../support/shows';
import {
  openApp,
  savedNames,
  scout,
  seedGear,
  seedSettings,
  seedShow,
  seedVenue,
  tap,
  type,
  wait,
} from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const listed = async () =>
  (await screen.findAllByTestId(/^saved-/)).map((item) => item.props.testID.slice(6));
const rowSays = (name, words) =>
  waitFor(() => expect(screen.getByTestId(`saved-${name}`)).toHaveTextContent(words, { exact: false }));
const everything = () =>
  ['venues', 'advisories', 'shows'].map((table) => disk.rows(`SELECT * FROM ${table} ORDER BY id`));
const storedShows = () => disk.rows('SELECT show FROM shows').map(({ show }) => JSON.parse(show));

async function choose(action, name) {
  await tap(`More for ${name}`);
  await tap(action);
}

test('lists newest first, each with its answer, date and counts, and loads no advisory but the newest', async () => {
  await seedVenue('Los Angeles', {
    surroundings: 'indoors',
    advisory: { createdAt: '2027-01-01T12:00:00.000Z' },
  });
  await seedVenue('Denver', { advisory: { createdAt: '2027-01-02T12:00:00.000Z' } });
  await seedSettings({ model: 'terrain' });
  disk.statements = [];
  await openApp('/saved');
  expect(await listed()).toEqual(['Denver, CO', 'Los Angeles, CA']);
  await rowSays('Los Angeles, CA', 'Indoors · TV 17, 19 full reach1 Jan 2027');
  await rowSays(
    'Denver, CO',
    'Open air · No TV channel allowed2 Jan 20270 Recommended · 0 Caution · 23 Avoid',
  );
  expect(screen.getByText(/by Terrain/)).toBeTruthy();
  expect(disk.statements.filter((sql) => /SELECT.*\badvisories\b/.test(sql))).toHaveLength(1);
});

test('a row gives its plan’s state as the review does, after a change at the venue too', async () => {
  const gear = [await seedGear('shure-ulx-d-g50', { quantity: 14 })];
  const venues = [await seedVenue('Boise'), await seedVenue('Los Angeles', { surroundings: 'indoors' })];
  const show = showAt(venues, gear);
  await seedShow(show);
  await openApp('/saved');
  await rowSays('Los Angeles, CA', 'Indoors · TV 17, 19 full reach · 14 of 14 tuned');

  const { channel } = reviewOf(show, { venues, gear, licensed: false }).stops[1].groups[0].lines[0].tuning;
  await tap(/^Los Angeles, CA/);
  await tap('On site');
  await tap(new RegExp(`^Mark TV ${channel}`));
  await tap('Busy', 'radio');
  for (const label of ['Done', 'Back', 'Back']) await tap(label);
  const busy = { ...venues[1], survey: { scans: [], marks: marked('busy', channel), note: null } };
  const { state } = reviewOf(show, { venues: [venues[0], busy], gear, licensed: false }).stops[1];
  expect(state).toContain('not safe');
  await rowSays('Los Angeles, CA', state);
});

test('renames, keeps any text as text, filters without regard to accents, and sends', async () => {
  await seedVenue('Boise');
  await seedVenue('Denver');
  await openApp('/saved');
  await choose('Rename', 'Boise, ID');
  await type('Name', '   ');
  await tap('Save name');
  expect(await screen.findByText('Enter a name')).toBeTruthy();
  const name = `José's <lav> & "boom"'); --`;
  await type('Name', name);
  await tap('Save name');
  await wait();
  await screen.findByTestId(`saved-${name}`);
  await type('Filter', 'JOSE boise');
  await wait();
  expect(await listed()).toEqual([name]);
  expect(savedNames()).toEqual(['Denver, CO', name]);
  await choose(/^Send/, name);
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(Buffer.from(device.shared[0].content).toString()).toContain(JSON.stringify(name));
});

test('a venue’s own plan is not listed, goes with it unasked, and comes back on Undo', async () => {
  await seedShow(showAt([await seedVenue('Boise')], [await seedGear('shure-ulx-d-g50')]));
  const before = everything();
  await openApp('/saved');
  await rowSays('Boise, ID', '1 of 1 tuned');
  expect(await listed()).toEqual(['Boise, ID']);
  await choose('Delete', 'Boise, ID');
  await screen.findByText('Run your first location from Scout.');
  expect(everything()).toEqual([[], [], []]);
  await tap('Undo');
  await rowSays('Boise, ID', '1 of 1 tuned');
  expect(everything()).toEqual(before);
});

test('deleting a venue first names its shows, which keep the stop until their last venue goes', async () => {
  const [boise, marfa] = [await seedVenue('Boise'), await seedVenue('Marfa', { name: 'Ranch' })];
  await seedShow(showAt([boise, { ...marfa, name: 'Its old name' }], [], { name: 'Spring' }));
  const [venuesBefore] = everything();
  await openApp('/saved');
  await choose('Delete', 'Ranch');
  await screen.findByText(/^“Spring” stops here/);
  expect(savedNames()).toHaveLength(2);
  await tap('Delete the venue');
  await screen.findByText(/^1 of 200/);
  const [show] = storedShows();
  expect(reviewOf(show, { venues: [boise], gear: [], licensed: false }).stops[0].warnings).toEqual([
    expect.stringMatching(/^Ranch was deleted/),
  ]);

  await choose('Delete', 'Boise, ID');
  await screen.findByText(/^“Spring” has no other saved venue/);
  await tap('Delete the venue');
  await screen.findByText('Deleted 2 advisories');
  expect(everything()).toEqual([[], [], []]);
  await tap('Undo');
  await screen.findByTestId('saved-Spring');
  expect([everything()[0], storedShows()]).toEqual([venuesBefore, [show]]);
});

test('a show of several stops is listed, renamed, and deleted without its venues', async () => {
  const venues = [await seedVenue('Boise'), await seedVenue('Marfa')];
  await seedShow(showAt(venues, [], { dates: ['2027-03-02', '2027-03-09'] }));
  await openApp('/saved');
  await rowSays('Boise, ID + 1 stop', '2 stops · 2 Mar 2027 to 9 Mar 2027');
  await choose('Rename', 'Boise, ID + 1 stop');
  await type('Name', 'Spring');
  await tap('Save name');
  await wait();
  await choose('Delete', 'Spring');
  await screen.findByText('Deleted “Spring”');
  expect([savedNames().length, storedShows()]).toEqual([2, []]);
  await tap('Undo');
  await screen.findByTestId('saved-Spring');
  expect(storedShows()).toMatchObject([{ name: 'Spring', revision: 2 }]);
});

test('Run again renews the advisory, and keeps the name, surroundings, findings and plan', async () => {
  const survey = { scans: [], marks: marked('busy', 36), note: null };
  const advisory = { dataSnapshot: '2026-01-01' };
  const venue = await seedVenue('Boise', { name: 'Arena', surroundings: 'street', survey, advisory });
  await seedShow(showAt([venue], [await seedGear('shure-ulx-d-g50')]));
  const kept = () => [disk.rows('SELECT id, name, surroundings, survey FROM venues'), storedShows()];
  const before = kept();
  await openApp('/saved');
  await rowSays('Arena', 'older FCC data');
  await choose(/^Run again/, 'Arena');
  await screen.findByText(/FCC data 15 Nov/);
  await tap('Back');
  await waitFor(() => expect(screen.getByTestId('saved-Arena')).not.toHaveTextContent(/older FCC data/));
  expect(kept()).toEqual(before);
});

test('at 200 the result still shows, and the user chooses what to delete', async () => {
  await seedVenue('Marfa', { name: 'Oldest', advisory: { createdAt: '2026-01-01T12:00:00.000Z' } });
  const [oldest] = disk.rows('SELECT * FROM venues');
  for (let n = 1; n < 200; n++) {
    const values = Object.values({ ...oldest, id: randomUUID(), name: `Job ${n}`, run_at: '2026-06-01' });
    disk.db.run(`INSERT INTO venues VALUES (${values.map(() => '?')})`, values);
  }
  await openApp();
  await scout('Atlanta', 'Atlanta, GA');
  expect(await screen.findByText(/200 saved advisories, the limit/)).toBeTruthy();
  expect(await screen.findByTestId('channel-14')).toBeTruthy();
  expect(savedNames()).toHaveLength(200);
  await tap('Choose what to delete');
  await tap('Delete Oldest');
  await screen.findByText(/^199 of 200/);
  await tap('Save the new advisory');
  await screen.findByText('My gear only');
  await wait();
  expect(screen.queryByText('Not saved')).toBeNull();
  expect(savedNames()).toHaveLength(200);
  expect(savedNames()).toContain('Atlanta, GA');
});

test('compares two to four places by their sentence and the units that fit, and saves no plan', async () => {
  await seedGear('shure-ulx-d-g50', { quantity: 14 });
  for (const place of ['Los Angeles', 'Denver', 'Boise', 'Marfa', 'Nashville']) await seedVenue(place);
  await openApp('/saved');
  await tap('Compare');
  await tap(/Los Angeles/, 'checkbox');
  expect(screen.getByRole('button', { name: 'Compare 1' })).toBeDisabled();
  for (const place of [/Denver/, /Boise/, /Marfa/]) await tap(place, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /Nashville/ })).toBeDisabled();
  await tap('Compare 4');
  await within(await screen.findByTestId('compare-Denver, CO')).findByText('0 of 14 units fit');
  const losAngeles = within(screen.getByTestId('compare-Los Angeles, CA'));
  await losAngeles.findByText(/\d with (half|short) reach/);
  await tap('Indoors', 'radio');
  await losAngeles.findByText('14 with full reach');
  expect(losAngeles.getByText('TV 17 and 19: full reach')).toBeTruthy();
  expect(storedShows()).toEqual([]);
});
