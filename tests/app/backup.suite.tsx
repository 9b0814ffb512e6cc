// The screens of backing up, sending and importing. The rules themselves are tested in src/storage.
import { fireEvent, screen, within } from '@testing-library/react-native';
import { planned } from '../support/plan';
import { openApp, savedNames, seedGear, seedSettings, seedShow, seedVenue, tap, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const NOW = '2027-01-06T12:00:00.000Z';
const noted = (text) => ({ scans: [], marks: [], note: { text, writtenAt: NOW } });
const parsedIfJson = (value) => (String(value).startsWith('{') ? JSON.parse(value) : value);
const records = () =>
  ['venues', 'advisories', 'shows', 'gear_items'].map((table) =>
    disk.rows(`SELECT * FROM ${table} ORDER BY id`).map((row) => Object.values(row).map(parsedIfJson)),
  );
const licence = () => screen.getByRole('switch', { name: /Part 74/ });
const settingsTick = () => screen.findByRole('checkbox', { name: /Turns on the Part 74 licence/ });

async function share(url, button) {
  await openApp(url);
  await tap(button);
  await wait(1000);
  return Buffer.from(device.shared.pop().content).toString();
}

async function pick(content, url = '/about', buttons = ['Restore']) {
  device.toPick = [{ name: 'backup.json', content }];
  await openApp(url);
  for (const button of buttons) await tap(button);
}

test('a backup restores everything on a new device, and restoring it again adds nothing', async () => {
  const item = await seedGear('shure-ulx-d-g50');
  await seedShow(planned(await seedVenue('Marfa', { survey: noted('Load in at 6 🎤') }), [item]).show);
  await seedVenue('Denver');
  await seedSettings({ units: 'mi', licensed: true });
  const backup = await share('/about', 'Back up');
  const [venues, advisories, , gear] = records();
  await disk.reset();
  await pick(backup);
  expect(await settingsTick()).toBeChecked();
  await tap('Import now');
  await screen.findByText('Imported 2 venues, 1 plan and 1 gear item');
  await wait();
  expect(licence()).toBeChecked();
  await pick(`\ufeff${JSON.stringify(JSON.parse(backup), null, 2).replace(/\n/g, '\r\n')}`);
  await screen.findByText('Everything in that file is already here');
  expect(records()).toEqual([venues, advisories, [expect.anything()], gear]);
});

test('a colleague’s backup is previewed, leaves the licence off unless ticked, and has one Undo', async () => {
  const theirs = await seedVenue('Boise', {
    survey: noted('Theirs'),
    editedAt: new Date(2027, 0, 6, 9, 30).toISOString(),
  });
  await seedVenue('Marfa');
  await seedSettings({ licensed: true });
  const backup = await share('/about', 'Back up');
  await disk.reset();
  await seedVenue('Boise', {
    ...theirs,
    survey: noted('Mine'),
    editedAt: new Date(2027, 0, 5, 18).toISOString(),
  });
  const before = records();

  await pick(backup);
  await screen.findByText('New: 1 venue');
  expect(screen.getByText('Yours 5 Jan 2027 18:00 · File 6 Jan 2027 09:30')).toBeTruthy();
  expect(records()).toEqual(before);
  fireEvent.press(within(screen.getByLabelText('Venue: Boise, ID')).getByText('Replace'));
  fireEvent.press(await settingsTick());
  await tap('Import now');
  await screen.findByText('Imported 2 venues');
  await wait();
  expect(savedNames()).toEqual(['Boise, ID', 'Marfa, TX']);
  expect(licence()).toBeChecked();
  await tap('Undo');
  await wait();
  expect(records()).toEqual(before);
  expect(licence()).not.toBeChecked();

  await pick(backup);
  await tap('Import now');
  await screen.findByText('Imported 2 venues');
  await wait();
  expect(savedNames()).toEqual(['Boise, ID', 'Boise, ID (6 Jan 2027 09:30)', 'Marfa, TX']);
  expect(licence()).not.toBeChecked();
});

test('a sent venue opens at the colleague’s with its plan, and none of the sender’s Gear or settings', async () => {
  const venue = await seedVenue('Marfa', { survey: noted('Stage left') });
  await seedShow(planned(venue, [await seedGear('shure-ulx-d-g50')]).show);
  await seedSettings({ licensed: true });
  const content = await share(`/advisory/${venue.id}`, /^Send to a colleague/);
  await disk.reset();
  await pick(content, '/saved', ['Import']);
  await screen.findByText('New: 1 venue and 1 plan');
  await tap('Import now');
  expect(await screen.findByText(/^Note of .*Stage left/)).toBeTruthy();
  expect(screen.queryByText(/Your note/)).toBeNull();
  expect([disk.rows('SELECT * FROM gear_items'), disk.rows('SELECT * FROM settings')]).toEqual([[], []]);
  await tap('Undo');
  await wait();
  expect(screen).toHavePathname('/saved');
  expect(records()).toEqual([[], [], [], []]);
});

test('a device that can’t write still backs up, and leaves out what is damaged', async () => {
  await seedVenue('Marfa');
  const { id } = await seedVenue('Boise');
  disk.db.run(`UPDATE advisories SET advisory = '{' WHERE id = ?`, [id]);
  disk.db.exec('PRAGMA query_only = 1');
  expect(JSON.parse(await share('/about', 'Back up')).venues).toMatchObject([{ name: 'Marfa, TX' }]);
  expect(screen.getByText(/1 damaged record/)).toBeTruthy();
});

test('a bad file, a failure part-way or too many venues change nothing', async () => {
  await seedGear('shure-ulx-d-g50');
  await seedVenue('Boise');
  const backup = await share('/about', 'Back up');
  await disk.reset();
  await seedVenue('Marfa');
  const before = records();
  await pick(backup.slice(0, -100));
  await screen.findByText(/cut short/);
  disk.beforeStatement = (sql) => {
    if (sql.includes('INTO gear_items')) throw new Error('disk I/O error');
  };
  await pick(backup);
  await tap('Import now');
  await screen.findByText(/couldn’t be saved/);
  expect(records()).toEqual(before);

  for (let id = 1; id < 200; id++) disk.db.run(`INSERT INTO venues VALUES (?, '', '', '', '', '', '')`, [id]);
  await pick(backup);
  await screen.findByText(/would make 201 venues.*delete 1 venue that/);
  expect(screen.getByRole('button', { name: 'Import now' })).toBeDisabled();
});
