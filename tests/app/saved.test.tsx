import { randomUUID } from 'node:crypto';
import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  openApp,
  savedNames,
  scout,
  seedGear,
  seedVenue,
  seedSettings,
  tap,
  type,
  wait,
} from './support/app';
import { disk } from './support/sqlite';

const listed = async () =>
  (await screen.findAllByTestId(/^saved-/)).map((item) => item.props.testID.slice(6));

test('lists newest first with counts for the named estimate, without loading any advisory', async () => {
  await seedVenue('Boise', { createdAt: '2027-01-01T12:00:00.000Z' });
  await seedVenue('Denver', { createdAt: '2027-01-02T12:00:00.000Z' });
  await seedSettings({ model: 'terrain' });
  disk.statements = [];
  await openApp('/saved');
  expect(await listed()).toEqual(['Denver, CO', 'Boise, ID']);
  expect(within(screen.getByTestId('saved-Denver, CO')).getByText('23 Avoid')).toBeTruthy();
  expect(within(screen.getByTestId('saved-Boise, ID')).getByText('6 Caution')).toBeTruthy();
  expect(screen.getByText(/by Terrain/)).toBeTruthy();
  expect(disk.statements.filter((sql) => /SELECT.*(\*|\badvisory\b)/.test(sql))).toEqual([]);
});

test('renames, keeps any text as text, and filters without regard to accents', async () => {
  await seedVenue('Boise');
  await seedVenue('Denver');
  await openApp('/saved');
  await tap('Rename Boise, ID');
  await type('Name', '   ');
  await tap('Save name');
  expect(await screen.findByText('Enter a name')).toBeTruthy();
  const name = `José's <lav> & "boom"'); --`;
  await type('Name', name);
  await tap('Save name');
  await screen.findByTestId(`saved-${name}`);
  await type('Filter', 'JOSE boise');
  await wait();
  expect(await listed()).toEqual([name]);
  expect(savedNames()).toEqual(['Denver, CO', name]);
});

test('a delete can be undone, whole', async () => {
  await seedVenue('Boise');
  const before = disk.rows('SELECT * FROM advisories');
  await openApp('/saved');
  await tap('Delete Boise, ID');
  await screen.findByText('Run your first location from Scout.');
  await tap('Undo');
  expect(await listed()).toEqual(['Boise, ID']);
  expect(disk.rows('SELECT * FROM advisories')).toEqual(before);
});

test('"Run again" shows only on older data, and keeps the name and the earlier run', async () => {
  await seedVenue('Boise', { dataSnapshot: '2026-01-01', name: 'Arena' });
  await seedVenue('Denver');
  await openApp('/saved');
  await screen.findByLabelText('Run again Arena');
  expect(screen.queryByLabelText('Run again Denver, CO')).toBeNull();
  await tap('Run again Arena');
  expect(await screen.findByText(/FCC data 15 Nov 2026/)).toBeTruthy();
  expect(savedNames()).toEqual(['Arena', 'Arena', 'Denver, CO']);
});

test('at 200 the result still shows, and the user chooses what to delete', async () => {
  await seedVenue('Marfa', { name: 'Oldest', createdAt: '2026-01-01T12:00:00.000Z' });
  for (let n = 1; n < 200; n++) {
    disk.db.run(
      `INSERT INTO advisories SELECT ?, ?, '2026-06-01', summary, plan, survey, advisory FROM advisories WHERE name = 'Oldest'`,
      [randomUUID(), `Job ${n}`],
    );
  }
  await openApp();
  await scout('Atlanta', 'Atlanta, GA');
  expect(screen.getByText(/200 saved advisories, the limit/)).toBeTruthy();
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

test('compares two to four places, channel by channel and for the gear', async () => {
  await seedGear('shure-ulx-d-g50', { nickname: 'Vocals' });
  for (const place of ['Los Angeles', 'Denver', 'Boise', 'Marfa', 'Nashville']) await seedVenue(place);
  await seedSettings({ model: 'terrain' });
  await openApp('/saved');
  await tap('Compare');
  await tap(/Los Angeles/, 'checkbox');
  expect(screen.getByRole('button', { name: 'Compare 1' })).toBeDisabled();
  for (const place of [/Denver/, /Boise/, /Marfa/]) await tap(place, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /Nashville/ })).toBeDisabled();
  fireEvent.press(screen.getByRole('button', { name: 'Compare 4' }));
  const line = within(await screen.findByTestId('compare-17'));
  expect(line.getByLabelText('Los Angeles, CA, channel 17: Caution')).toBeTruthy();
  expect(line.getByLabelText('Denver, CO, channel 17: Avoid')).toBeTruthy();
  const vocals = within(screen.getByTestId('compare-Vocals'));
  expect(vocals.getAllByLabelText(/^Denver.*probably inside/i)).toHaveLength(3);
  expect(screen.getByText('Try channels 18, 17 and 14')).toBeTruthy();
  expect(screen.getByText('Channel by channel · Terrain')).toBeTruthy();
});
