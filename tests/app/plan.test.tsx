import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { formatFrequency } from '@/core/base/format';
import { deleteGear } from '@/storage/gear';
import { openStore } from '@/storage/store';
import { openApp, seedGear, seedVenue, seedSettings, tap, type } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LAVS = 'lectrosonics-wideband-hybrid-a1';
const BLOCK_21 = 'lectrosonics-single-block-block-21';

const stored = () =>
  JSON.parse(disk.rows('SELECT plan FROM advisories WHERE plan IS NOT NULL')[0]?.plan ?? 'null');
const khz = () => stored().units.map(({ tuning }) => tuning?.frequencyKhz);
const row = (name) => screen.findByTestId(`unit-${name}`);
const write = async (work) => (await openStore()).write(work);

async function openPlan(city = 'Casper', quantity = 3) {
  const item = await seedGear(LAVS, { nickname: 'Lav', quantity });
  const { id } = await seedVenue(city);
  const url = `/advisory/${id}/plan`;
  await openApp(url);
  await row('Lav 1');
  return { id, item, url };
}

test('with no gear it asks for some, and stores nothing', async () => {
  await openApp(`/advisory/${(await seedVenue('Casper')).id}/plan`);
  expect(await screen.findByText('Add your transmitters to see results in your blocks.')).toBeTruthy();
  expect(stored()).toBeNull();
});

test('one tap makes a plan, which outlives its gear and holds no id of the advisory', async () => {
  const item = await seedGear(BLOCK_21, { nickname: 'Boom', quantity: 2 });
  const { id } = await seedVenue('Casper');
  await openApp(`/advisory/${id}`);
  await tap('Plan');
  expect(await row('Boom 2')).toHaveTextContent(/\d{3}\.\d00 MHz.*TV \d\d.*Block 21 [0-9A-F]{2}/);
  const before = stored();
  expect(JSON.stringify(before)).not.toContain(id);

  await write((db) => deleteGear(db, item.id));
  await openApp(`/advisory/${id}/plan`);
  expect(await row('Boom 2')).toHaveTextContent(formatFrequency(khz()[1]), { exact: false });
  expect(stored()).toEqual(before);
});

test('a bad frequency is replaced alone, and that can be undone', async () => {
  await openPlan();
  const before = khz();
  fireEvent.press(await row('Lav 2'));
  await tap('Mark bad and replace');
  await screen.findByText(/is marked bad. Tune Lav 2 to/);
  expect(khz().map((each, index) => each === before[index])).toEqual([true, false, true]);
  expect(within(await row('Lav 2')).getByText('New')).toBeTruthy();
  await tap('Undo');
  await waitFor(() => expect(khz()).toEqual(before));
  expect(stored().badKhz).toEqual([]);
});

test('a unit is renamed and locked, and planning again keeps both', async () => {
  await openPlan();
  fireEvent.press(await row('Lav 3'));
  await tap(/Lock this frequency/, 'switch');
  await type('Name', 'Lav 1');
  await tap('Done');
  await screen.findByText('Another unit has this name');
  await type('Name', 'Ana');
  await tap('Done');
  expect(within(await row('Ana')).getByText('Locked')).toBeTruthy();
  const locked = stored().units[2];
  await tap(/^Plan again/);
  await screen.findByRole('button', { name: 'Undo' });
  expect(stored()).toMatchObject({ seed: 2, units: [{}, {}, locked] });
});

test('a full city shows the exceptions, and a second tap plans the rest and marks the exports', async () => {
  await seedGear(BLOCK_21, { nickname: 'Boom' });
  await openPlan('Los Angeles');
  const before = khz().filter(Boolean);
  expect(screen.getByTestId('leftover-Boom')).toHaveTextContent(/inside a TV station’s service area/);
  expect(screen.getByText(/Part 74 licensees may still work there/)).toBeTruthy();
  expect(screen.getByText(/^657–663 MHz.*20 mW/)).toBeTruthy();
  await tap('Plan the rest on the quietest channels');
  expect(within(await row('Boom 1')).getByText('Inside contour')).toBeTruthy();
  expect(khz()).toEqual(expect.arrayContaining(before));

  await tap('Share');
  expect(screen.getByText(/not tried in those programs/)).toBeTruthy();
  await tap(/^Workbench frequencies/);
  await waitFor(() => expect(device.shared[0].name).toBe('los-angeles-ca-workbench-INSIDE-CONTOUR.txt'));
  await tap(/^Copy as text/);
  await screen.findByText(/^Copied/);
  expect(jest.mocked(setStringAsync).mock.calls[0][0]).toMatch(/Boom 1: .*inside contour/);
});

test('someone else’s frequency shows its clash, and moves only that unit when asked', async () => {
  await openPlan();
  const before = khz();
  await tap('Others');
  await type('Frequencies', '500.250.000');
  await tap('Add to the plan');
  await screen.findByText(/^Enter at least one frequency/);
  await type('Frequencies', `News ${formatFrequency(before[0] - 100)}`);
  await tap('Far away', 'radio');
  await tap('Add to the plan');
  await screen.findByText(/Lav 1 .* are 100 kHz apart/);
  expect(khz()).toEqual(before);
  await tap('Move only Lav 1');
  await screen.findByText(/^Tune Lav 1 to/);
  expect(khz().slice(1)).toEqual(before.slice(1));
  await waitFor(() => expect(screen.queryByText(/kHz apart/)).toBeNull());
});

test('a typed list is checked, and its text survives closing', async () => {
  await openPlan();
  await tap('Check');
  await type('Frequencies', '658\n659\n660\n611');
  await tap('Close');
  await tap('Check');
  await tap('Check the list');
  expect(await screen.findAllByText(/mix to make 660.000 \(2A−B\)/)).toHaveLength(1);
  expect(screen.getByText('611.000: Closed to wireless mics in the US.')).toBeTruthy();
});

test('a channel marked busy later is announced, and changes the plan only on a tap', async () => {
  const { id, url } = await openPlan();
  const before = stored();
  const { channel } = before.units[0].tuning;
  const survey = { scans: [], note: null, marks: [{ channel, state: 'busy', markedAt: before.createdAt }] };
  await write((db) =>
    db.runAsync('UPDATE advisories SET survey = ? WHERE id = ?', JSON.stringify(survey), id),
  );
  await openApp(url);
  await screen.findByText(/^No longer safe: Lav 1/);
  expect(stored()).toEqual(before);
  await tap(/^Move only/);
  await waitFor(() => expect(screen.queryByText(/^No longer safe/)).toBeNull());
  expect(JSON.stringify(stored())).not.toContain(`"channel":${channel},`);
});

test('turning the licence off is announced, and lowers the power limit on a tap', async () => {
  await seedSettings({ licensed: true });
  const { url } = await openPlan();
  await seedSettings({ licensed: false });
  await openApp(url);
  await tap('Update the plan');
  await screen.findByText(/No unit changed frequency/);
  expect(stored().units.map(({ tuning }) => tuning.power)).toEqual(Array(3).fill('50 mW EIRP'));
});

test('gear is chosen for the job, and its profile says whose the figures are', async () => {
  await seedGear(BLOCK_21, { nickname: 'Boom' });
  await openPlan();
  await tap('Choose gear');
  await tap(/^Boom/, 'checkbox');
  await tap('More Lav');
  await tap('Plan this gear');
  await row('Lav 4');
  expect(screen.queryByTestId('unit-Boom 1')).toBeNull();

  await tap('Profile of Lav');
  expect(screen.getByText(/our own defaults/)).toBeTruthy();
  await type('Carrier spacing, kHz', '2000');
  await tap('Use these figures');
  await screen.findByText(/^Profile changed/);
  const sorted = khz().sort((a, b) => a - b);
  expect(Math.min(...sorted.slice(1).map((each, index) => each - sorted[index]))).toBeGreaterThanOrEqual(
    2000,
  );
});

test('a plan is made to hold at another saved place', async () => {
  await seedVenue('Los Angeles');
  await openPlan();
  await tap(/^Other locations/);
  await tap(/^Los Angeles/, 'checkbox');
  await tap('Plan for these places');
  await screen.findByText(/Also planned for Los Angeles, CA/);
  const publicSafety = [14, 15, 16, 20];
  expect(stored().units.filter(({ tuning }) => publicSafety.includes(tuning?.channel))).toEqual([]);
  expect(khz().filter(Boolean).length).toBeGreaterThan(0);
});

test('a deleted plan stays deleted until it is undone', async () => {
  await openPlan();
  const before = stored();
  await tap('Delete this plan');
  await screen.findByText('Plan deleted');
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(stored()).toBeNull();
  await tap('Undo');
  await waitFor(() => expect(stored()).toEqual(before));
});

test('Undo brings a deleted plan back over the one made since, and says why when it cannot undo', async () => {
  const { id } = await openPlan();
  await tap(/^Plan again/);
  await screen.findByRole('button', { name: 'Undo' });
  fireEvent.press(await row('Lav 1'));
  await tap(/Lock this frequency/, 'switch');
  await tap('Done');
  await waitFor(() => expect(stored().units[0].locked).toBe(true));
  await tap('Undo');
  await screen.findByText(/The plan has changed since/);
  const edited = stored();
  await tap('Delete this plan');
  await screen.findByText('Plan deleted');
  act(() => router.replace(`/advisory/${id}`));
  await tap('Plan');
  await row('Lav 1');
  await tap('Undo');
  await waitFor(() => expect(stored()).toEqual(edited));
});

test('a damaged plan is replaced only when the user says so', async () => {
  const { id, url } = await openPlan();
  await write((db) => db.runAsync('UPDATE advisories SET plan = ? WHERE id = ?', '{"units":1}', id));
  await openApp(url);
  await screen.findByText(/stored plan can’t be read/);
  expect(stored()).toEqual({ units: 1 });
  await tap('Make a plan');
  expect(await row('Lav 1')).toBeTruthy();
});
