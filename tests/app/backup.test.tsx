import { screen } from '@testing-library/react-native';
import { openApp, savedNames, seedGear, seedVenue, seedSettings, tap, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const NOW = '2027-01-06T12:00:00.000Z';
const noted = (text) => ({ scans: [], marks: [], note: { text, writtenAt: NOW } });
const everything = () =>
  ['advisories', 'gear_items', 'settings'].map((table) => disk.rows(`SELECT * FROM ${table} ORDER BY 1`));

async function share(url, button) {
  await openApp(url);
  await tap(button);
  await wait(1000);
  return device.shared.pop().content as string;
}

async function restore(content, expected) {
  device.toPick = [{ name: 'backup.json', content }];
  await openApp('/about');
  await tap('Restore');
  expect(await screen.findByText(expected)).toBeTruthy();
}

test('a backup restores everything on a new device, and restoring it again adds nothing', async () => {
  await seedGear('shure-ulx-d-g50');
  await seedVenue('Boise', { survey: noted('Load in at 6 🎤') });
  await seedVenue('Denver');
  await seedSettings({ units: 'mi', licensed: true });
  const before = everything().map((rows) => rows.map((row) => Object.values(row).map(parsedIfJson)));
  const backup = await share('/about', 'Back up');
  await disk.reset();
  await restore(backup, '2 advisories added, 1 gear item added');
  await wait();
  expect(screen.getByRole('switch', { name: /Part 74/ })).toBeChecked();
  await restore(`\ufeff${backup.replace(/\n/g, '\r\n')}`, 'Everything in that file is already here');
  expect(everything().map((rows) => rows.map((row) => Object.values(row).map(parsedIfJson)))).toEqual(before);
});

const parsedIfJson = (value) => (String(value).startsWith('{') ? JSON.parse(value) : value);

test('restoring keeps this device’s settings, skips re-entered gear, and keeps both of two differing versions', async () => {
  await seedGear('shure-ulx-d-g50');
  const advisory = await seedVenue('Boise', { survey: noted('Theirs') });
  await seedSettings({ units: 'mi' });
  const backup = await share('/about', 'Back up');
  await disk.reset();
  await seedGear('shure-ulx-d-g50');
  await seedVenue('Boise', { ...advisory, survey: noted('Mine') });
  await seedSettings({ units: 'km' });
  await restore(backup, '1 advisory kept beside your differing version');
  await restore(backup, 'Everything in that file is already here');
  expect(savedNames()).toEqual(['Boise, ID', 'Boise, ID (imported)']);
  expect(everything().slice(1)).toEqual([[expect.anything()], [{ key: 'units', value: '"km"' }]]);
});

test.each(['advisory', 'summary', 'survey'])('a backup mends a damaged %s', async (column) => {
  const { id } = await seedVenue('Boise', { survey: noted('Keep me') });
  const backup = await share('/about', 'Back up');
  disk.db.run(`UPDATE advisories SET ${column} = ''`);
  await restore(backup, /Keep me/);
  expect(screen).toHavePathname(`/advisory/${id}`);
  expect(disk.rows(`SELECT json_valid(${column}) AS valid FROM advisories`)).toEqual([{ valid: 1 }]);
});

test('an advisory sent to a colleague opens there, with none of the sender’s gear list or settings', async () => {
  await seedGear('shure-ulx-d-g50');
  await seedSettings({ licensed: true });
  const { id } = await seedVenue('Boise', { survey: noted('Stage left') });
  const content = await share(`/advisory/${id}`, 'Send to a colleague’s app');
  await disk.reset();
  device.toPick = [{ name: 'boise.json', content }];
  await openApp('/saved');
  await tap('Import');
  expect(await screen.findByText(/Stage left/)).toBeTruthy();
  expect(everything().slice(1)).toEqual([[], []]);
});

test('a bad file, or a failure part-way, changes nothing', async () => {
  await seedGear('shure-ulx-d-g50');
  await seedVenue('Boise');
  await seedVenue('Denver');
  const backup = await share('/about', 'Back up');
  await disk.reset();
  await seedVenue('Marfa');
  const before = everything();
  const lastRating = backup.lastIndexOf('"Avoid"');
  await restore(backup.slice(0, -100), /cut short/);
  await restore('{"name":"something else"}', 'This file is not a Mic Planner backup.');
  await restore(backup.replace('"version":1', '"version":2'), /newer version/);
  await restore(`${backup.slice(0, lastRating)}"Fine"${backup.slice(lastRating + 7)}`, /damaged: advisory 2/);
  let inserts = 0;
  disk.beforeStatement = (sql) => {
    if (sql.includes('INTO advisories') && ++inserts === 2) throw new Error('disk I/O error');
  };
  await restore(backup, /couldn’t be saved/);
  expect(everything()).toEqual(before);
});
