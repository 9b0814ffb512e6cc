import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';
import { formatFrequency } from '@/core/base/format';
import { planStop } from '@/core/plan/planStop';
import { newStop, placeOfStop, withOwnGear } from '@/core/plan/shows';
import { openStore } from '@/storage/store';
import { gearOf, marked, surveyed } from '../support/advisories';
import { after, planned } from '../support/plan';
import { writeVenue } from '../support/venues';
import { openApp, seedGear, seedShow, seedVenue, tap, type, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const [A1, B1] = ['lectrosonics-wideband-hybrid-a1', 'lectrosonics-wideband-hybrid-b1'];
const SLOW = { timeout: 30_000 };

const shows = () =>
  disk.rows('SELECT show FROM shows ORDER BY rowid DESC').map(({ show }) => JSON.parse(show));
const stop = () => shows()[0].stops[0];
const rows = () =>
  screen.queryAllByTestId('unit').map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
const says = (words) => screen.findByText(words, {}, SLOW);
const write = async (work) => (await openStore()).write(work);

async function openPlan(city, query = '') {
  const venue = await seedVenue(city);
  const url = `/advisory/${venue.id}/plan`;
  await openApp(url + query);
  await screen.findByTestId('plan-state', {}, SLOW);
  return { venue, url };
}

async function undo(words) {
  await tap('Undo the last edit');
  await says(new RegExp(`^Undone: ${words}`));
}

test('with no gear it asks for some, and stores nothing', async () => {
  await openApp(`/advisory/${(await seedVenue('Moab')).id}/plan`);
  await says('Add your transmitters to see results in your blocks.');
  expect(shows()).toEqual([]);
});

test('a day of edits is undone step by step, in Gear too, and each step is a revision', async () => {
  await seedGear(A1, { nickname: 'Lav', quantity: 3 });
  const { url } = await openPlan('Moab');
  const first = rows();
  expect(screen.queryByText(/\bshow\b/i)).toBeNull();

  await tap(/^Lav 3,/);
  await tap('Rename');
  await type('Name', 'Lav 1');
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  await says('Another unit is called Lav 1');
  await type('Name', '田中');
  await tap('Save name');
  await screen.findByRole('heading', { name: '田中' });
  await tap(/^Star/, 'switch');
  await says('Starred 田中.');
  await says(/^田中 spare/);
  await type('Frequency, MHz', '610');
  expect(await screen.findByRole('button', { name: 'Set and lock' })).toBeDisabled();
  await type('Frequency, MHz', formatFrequency(Number(first[0].match(/\d{3}\.\d{3}/)) * 1000 + 100));
  await says(/100 kHz apart/);
  expect(screen.getByText(/the nearest good one$/)).toBeTruthy();
  await tap('Set it anyway');
  await says('3 of 3 tuned · 2 not safe');
  await tap(/Details/);
  await says('Too close to Lav 1.');
  await tap('Close');
  await tap('Move 1 unit');
  await says('Plan updated. Retune Lav 1.');
  expect(rows().slice(1)).toEqual([first[1], expect.stringMatching(/^田中, .*starred, locked$/)]);

  const { revision } = shows()[0];
  for (const words of ['Plan updated', 'Locked', 'Starred', 'Renamed']) await undo(words);
  await wait();
  expect(screen.queryByRole('button', { name: 'Undo the last edit' })).toBeNull();
  expect(shows()[0].revision).toBeGreaterThanOrEqual(revision + 4);
  await openApp(url);
  await waitFor(() => expect(rows()).toEqual(first));
});

test('with nothing placed the options come first, one tap applies one, and every copy says so', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await seedGear(B1, { nickname: 'Hop', quantity: 2 });
  await openPlan('Chicago');
  await says('Inside TV areas: 2 of 2');
  expect(screen.getAllByText(/^Every channel of Hop is inside/)).toHaveLength(1);
  await tap(/^Inside TV areas: 2 of 2/);
  await says(/^2 of 2 inside TV areas/);
  await tap('Share');
  await tap('Send as text');
  expect(share.mock.calls[0][0].message).toMatch(/Rev 2, .* 2 of 2 inside TV areas/);
  for (const name of ['CSV', 'Send to a colleague’s app', 'Workbench and WSM', /^WSM frequencies/])
    await tap(name);
  await waitFor(() =>
    expect(device.shared.map(({ name }) => name).sort()).toEqual([
      'chicago-il-micplan.json',
      expect.stringMatching(/^chicago-il-plan-rev2-.*INSIDE-TV-AREA.csv$/),
      expect.stringMatching(/^chicago-il-wsm-rev2-.*INSIDE-TV-AREA.csv$/),
    ]),
  );
});

test('a whole plan that is short of reach still has a next step', async () => {
  await seedGear('shure-blx-h9', { nickname: 'Mic', quantity: 4 });
  await openPlan('Nashville');
  await says('4 of 4 tuned · 4 short of reach');
  await tap('See options');
  await says(/^TV is loud where 4 units are tuned/);
  expect(screen.getByRole('radio', { name: 'Indoors' })).toBeOnTheScreen();
  expect(screen.getByText('Which band should I bring?')).toBeOnTheScreen();
});

test('the settings take back a swap, drop a unit, and delete a plan, which stays deleted until Undo', async () => {
  await seedGear(A1, { nickname: 'Lav', quantity: 2 });
  await seedGear(B1, { nickname: 'Hop', quantity: 1 });
  await openPlan('Burbank', '?options=1');
  const first = stop().frequenciesKhz;
  await says('Swap 1 B1 for A1: 3 of 3');
  await tap(/^Swap 1 B1/);
  await says('Lectro A1, in place of Hop');
  await tap('Settings');
  await tap(/^Take back the swap/);
  await says('Swap taken back. No frequency for Hop 1.');
  expect(stop().frequenciesKhz).toEqual(first);

  await tap('Settings');
  await tap(/^Gear in this plan/);
  await tap(/^Hop/, 'checkbox');
  await says('Drops Hop 1.');
  await tap('Change the plan');
  await says('1 more unit in Gear');
  await tap('Settings');
  await tap('Plan again');
  await says('Found nothing better. No unit moves.');
  const [before] = shows();
  expect(before).toMatchObject({ revision: 4, stops: [{ frequenciesKhz: first }] });

  await tap('Settings');
  await tap('Delete plan');
  await says('No plan here');
  await wait(500);
  expect(shows()).toEqual([]);
  await tap('Undo');
  await says('2 of 2 tuned');
  expect(shows()).toEqual([before]);
});

test('preset gear is tuned a unit to a screen, and the note on cutting out ends in Mark bad', async () => {
  await seedGear('shure-blx-h9', { nickname: 'Vocal', quantity: 2 });
  await openPlan('Moab');
  await tap('Tune');
  expect(await screen.findByTestId('display')).toHaveTextContent(/^Group\w+Channel\w+MHz5\d\d\.\d{3}$/);
  await tap('Next');
  await says('Tune 2 of 2');
  await tap('Next');
  await says('The all-on test');
  expect([stop().dialledKhz, shows()[0].revision]).toEqual([stop().frequenciesKhz, 1]);
  await tap(/^Labels/);
  await waitFor(() => expect(device.rendered[0].html).toContain('Vocal 2'));
  await tap('Done');

  await tap(/^Vocal 2,/);
  await tap('Cutting out?');
  await says('A mic is cutting out');
  await tap('Mark bad');
  await says(/bad\. Retune Vocal 2 to .*, Group \w+ Ch \w+\.$/);
  await tap('Retune 1');
  await tap('Vocal 2', 'checkbox');
  await waitFor(() => expect(stop().dialledKhz).toEqual(stop().frequenciesKhz));
  await tap('Done');
  await tap('Settings');
  await tap(/^Marked bad/);
  await tap(`Remove ${formatFrequency(stop().badKhz[0])}`);
  await waitFor(() => expect(stop().badKhz).toEqual([]));
});

test('a new venue starts from the last plan that gave each unit a frequency', async () => {
  await seedGear(A1, { nickname: 'Lav', quantity: 2 });
  await openPlan('Burbank');
  const { frequenciesKhz } = stop();
  await openPlan('Chicago');
  expect(stop().frequenciesKhz).toEqual({});
  await openPlan('Moab');
  await says('Keep all 2');
  expect(stop().frequenciesKhz).toEqual(frequenciesKhz);
});

test('a colleague’s show opens at each of its stops, warns of the others, and keeps its own names', async () => {
  const venues = [await seedVenue('Burbank'), await seedVenue('Long Beach')];
  const gear = (await gearOf(`${A1}:2`)).map((item) => ({ ...item, nickname: 'Lav' }));
  const { show, today } = planned(venues[0], gear);
  const stops = [...show.stops, newStop('next', placeOfStop(venues[1]))];
  const tour = after(
    { show: { ...show, stops }, today: { ...today, venues }, stopId: 'next' },
    planStop,
  ).show;
  await seedShow(withOwnGear(tour, gear));
  await write((db) => writeVenue(db, surveyed(venues[1], { marks: marked('busy', 17, 19) })));

  await openApp(`/advisory/${venues[0].id}/plan`);
  await says(/^Stop 1 of 2/);
  await says('At Long Beach, CA, 2 units are not safe.');
  act(() => router.replace(`/advisory/${venues[1].id}/plan`));
  await says(/^Stop 2 of 2/);
  await tap('Move 2 units');
  await says('No frequency for Lav 1 and Lav 2.');
  expect(within(screen.getAllByTestId('move')[0]).getByText('None')).toBeTruthy();
  await tap('Cancel');
  expect(shows()).toMatchObject([{ revision: 1 }]);

  await tap(/^Lav 1,/);
  await tap('Rename');
  await type('Name', 'Ana');
  await tap('Save name');
  await waitFor(() => expect(shows()[0].ownGear[0].units[0].name).toBe('Ana'));
  expect(disk.rows('SELECT id FROM gear_items')).toEqual([]);
});

test('a damaged plan is replaced only when the user deletes it', async () => {
  await seedGear(A1, { nickname: 'Lav', quantity: 1 });
  const { url } = await openPlan('Moab');
  await write((db) => db.runAsync('UPDATE shows SET show = ?', '{"units":1}'));
  await openApp(url);
  await says(/This plan is damaged/);
  expect(shows()).toEqual([{ units: 1 }]);
  await tap('Delete plan');
  await says('1 of 1 tuned');
});
