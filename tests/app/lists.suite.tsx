import { screen, waitFor } from '@testing-library/react-native';
import { formatFrequency } from '@/core/base/format';
import { fixture } from '../support/fixtures';
import { khzAt, planned } from '../support/plan';
import { openApp, savedNames, seedGear, seedShow, seedVenue, tap, type } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const MUSICAL = fixture('spring-musical.shw').toString();
const IN_WICHITA = MUSICAL.replace(
  '<show_info>',
  '<venue_info><address>Wichita, KS</address></venue_info><show_info>',
);

const shows = () => disk.rows('SELECT show FROM shows').map((row) => JSON.parse(row.show));
const counts = () =>
  ['gear_items', 'venues', 'shows'].map((table) => disk.rows(`SELECT id FROM ${table}`).length);
const marks = () => JSON.parse(disk.rows('SELECT survey FROM venues')[0].survey).marks;

async function pick(button: string, content: string, name = 'musical.shw') {
  device.toPick = [{ name, content }];
  await tap(button);
}

async function openOthers() {
  const venue = await seedVenue('Los Angeles, CA');
  const at = planned(venue, [await seedGear('shure-ulx-d-g50', { nickname: 'Lav', quantity: 4 })]);
  await seedShow(at.show);
  await openApp(`/advisory/${venue.id}/plan`);
  await tap('Others');
  return khzAt(at);
}

test('a pasted list is checked against the plan, and one tap then moves only the unit that it hits', async () => {
  const before = await openOthers();
  const [first, second] = before.map(formatFrequency);
  const message = `520 Example Road\nLav 1 ${first}\nPastor ${second}\nChoir 590.250`;
  await type('Frequencies', message);
  await pick('Choose a file', MUSICAL.slice(0, 500));
  await screen.findByText(/^musical.shw is damaged/);
  await tap('Close');
  await tap('Others');
  expect(screen.getByLabelText('Frequencies').props.value).toBe(message);

  await tap('Preview');
  await tap('Another zone', 'radio');
  await tap(/^1 unit would have to move/);
  await screen.findByText(/^Too close to Lav 2/);
  expect(screen.getByRole('checkbox', { name: /Lav 1, in this plan/ })).not.toBeChecked();
  await tap(/^520.000/, 'checkbox');
  await tap(/Choir/, 'checkbox');
  await tap('Add 2 frequencies');
  await tap('Move 1 unit');
  await screen.findByText('Plan updated. Retune Lav 2.');
  const [{ frequenciesKhz, others }] = shows()[0].stops;
  expect(before.filter((khz) => !Object.values(frequenciesKhz).includes(khz))).toEqual([before[1]]);
  expect(others).toMatchObject([{ name: 'Pastor', zone: 'Another zone' }, { frequencyKhz: 520_000 }]);
});

test('a file’s zones are asked about and kept, and each change can be undone', async () => {
  await openOthers();
  await pick('Choose a file', MUSICAL);
  expect(await screen.findByRole('button', { name: 'Choose a zone first' })).toBeDisabled();
  await tap('Foyer', 'radio');
  await tap(/^Mark its excluded channels busy/, 'switch');
  await tap('Add 5 frequencies');
  await screen.findByText('Added 5 frequencies.');
  expect(shows()[0]).toMatchObject({ zones: ['Main', 'Stage'], apart: [['Main', 'Stage']] });
  expect(marks()).toMatchObject([{ channel: 19, state: 'busy' }]);

  await tap('Others (5)');
  await tap('Remove all: Stage');
  await screen.findByText('Removed 4 frequencies.');
  expect(shows()[0].zones).toEqual(['Main']);
  await tap('Undo');
  await screen.findByText('田中');
  await tap('Close');
  await tap('Undo the last edit');
  await waitFor(() => expect([marks(), shows()[0].stops[0].others]).toEqual([[], []]));
});

test('a show opened over a plan leaves that plan in Saved', async () => {
  await openOthers();
  await pick('Choose a file', MUSICAL);
  await tap('My own show', 'radio');
  await tap('Open as my show');
  await screen.findByText(/^As tuned now: /);
  await openApp('/saved');
  await screen.findByText('Spring musical');
  expect(screen.getAllByText('Show · 1 stop')).toHaveLength(2);
});

test('my own show is stored whole or not at all, opens again without doubling, and has one Undo', async () => {
  await openApp('/saved');
  await pick('Import', IN_WICHITA, 'from-the-house.json');
  await screen.findByText('The file says “Wichita, KS”');
  disk.beforeStatement = (sql) => {
    if (/INTO shows/.test(sql)) throw new Error('database or disk is full');
  };
  await tap('Open as my show');
  await screen.findByText(/out of storage/);
  expect(counts()).toEqual([0, 0, 0]);
  disk.beforeStatement = () => undefined;
  await tap('Open as my show');
  await screen.findByText(/^As tuned now: /);
  expect([counts(), savedNames(), marks()]).toEqual([[2, 1, 1], ['Wichita, KS'], []]);

  await openApp('/saved');
  await pick('Import', IN_WICHITA);
  await tap('Change the venue');
  await type('Where is the show?', 'Topeka');
  await tap(/^Topeka, KS/);
  expect(screen.getAllByText('Already in your Gear')).toHaveLength(2);
  await tap('Open as my show');
  await screen.findByText('Opened 5 units as your show');
  expect(counts()).toEqual([2, 2, 2]);
  await tap('Undo');
  await waitFor(() => expect(screen).toHavePathname('/saved'));
  expect(counts()).toEqual([2, 1, 1]);
});
