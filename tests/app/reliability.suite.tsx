import { screen } from '@testing-library/react-native';
import * as outlook from '@/core/outlook/outlook';
import { channel, openApp, savedNames, scout, seedGear, seedVenue, tap, type, wait } from './support/app';
import { disk } from './support/sqlite';

test('a full disk shows the result unsaved, loses nothing, and saves once there is room', async () => {
  await seedVenue('Marfa');
  const [{ page_count: pages }] = disk.rows('PRAGMA page_count');
  disk.db.exec(`PRAGMA max_page_count = ${pages}`);
  await openApp();
  await scout('Atlanta', 'Atlanta, GA');
  expect(screen.getByText(/out of storage/)).toBeTruthy();
  expect(savedNames()).toEqual(['Marfa, TX']);
  disk.db.exec('PRAGMA max_page_count = 100000');
  await tap('Save now');
  await screen.findByText('Saved');
  expect(savedNames()).toEqual(['Atlanta, GA', 'Marfa, TX']);
});

/** Returns what lets the commit go ahead. */
function holdCommits() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  disk.beforeStatement = (sql) => sql === 'COMMIT' && held;
  return release;
}

test('a new advisory shows only once it is stored', async () => {
  await openApp();
  const release = holdCommits();
  await type('Where is the job?', 'Atlanta');
  await tap(/^Atlanta, GA/);
  await screen.findByText('Rating channels at Atlanta, GA…');
  expect(screen).toHavePathname('/');
  expect(screen.queryByTestId('answer')).toBeNull();
  release();
  await screen.findByTestId('answer');
  expect(savedNames()).toEqual(['Atlanta, GA']);
});

test('“Not saved” stays until the save is done, and an edit made meanwhile is saved too', async () => {
  await openApp();
  disk.beforeStatement = (sql) => sql === 'COMMIT' && Promise.reject(new Error('disk I/O error'));
  await scout('Atlanta', 'Atlanta, GA');
  await wait();
  const release = holdCommits();
  await tap('Save now');
  await tap('Indoors', 'radio');
  await wait();
  expect(screen.getByText('Not saved')).toBeTruthy();
  release();
  await wait();
  expect(screen.queryByText('Not saved')).toBeNull();
  expect(disk.rows('SELECT surroundings FROM venues')).toEqual([{ surroundings: 'indoors' }]);
});

test('a failed write is shown, and keeps both the typed text and the old value', async () => {
  await seedVenue('Marfa');
  await openApp('/saved');
  await tap('More for Marfa, TX');
  await tap('Rename');
  await type('Name', 'Ranch');
  disk.beforeStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('disk I/O error');
  };
  await tap('Save name');
  expect(await screen.findByText(/couldn’t be saved/)).toBeTruthy();
  expect(screen.getByDisplayValue('Ranch')).toBeTruthy();
  expect(savedNames()).toEqual(['Marfa, TX']);
});

test('a kill part-way through a save leaves the row as it was', async () => {
  const { id } = await seedVenue('Boise');
  const before = disk.rows('SELECT * FROM venues JOIN advisories USING (id)');
  await openApp(`/advisory/${id}/site`);
  await tap(/Mark TV 17/);
  disk.beforeStatement = (sql) => (sql === 'COMMIT' ? new Promise(() => {}) : undefined);
  await tap('Busy', 'radio');
  await wait();
  expect(disk.rows('SELECT * FROM venues JOIN advisories USING (id)')).not.toEqual(before);
  disk.db.exec('ROLLBACK'); // What SQLite's journal does after a kill.
  await disk.reset(disk.db.export());
  await openApp(`/advisory/${id}`);
  expect(await channel(17)).toBeTruthy();
  expect(disk.rows('SELECT * FROM venues JOIN advisories USING (id)')).toEqual(before);
});

test('damaged rows and parts do not take the others with them', async () => {
  const [body, summary, survey] = [
    await seedVenue('Boise'),
    await seedVenue('Denver'),
    await seedVenue('Marfa'),
  ];
  await seedGear('shure-ulx-d-g50');
  disk.db.run(`UPDATE advisories SET advisory = '{"id":' WHERE id = ?`, [body.id]);
  disk.db.run(`UPDATE venues SET summary = '[]' WHERE id = ?`, [summary.id]);
  disk.db.run(`UPDATE venues SET survey = 'x' WHERE id = ?`, [survey.id]);
  disk.db.run(`INSERT INTO gear_items VALUES ('bad', '2027', 'null')`);
  disk.db.run(`INSERT INTO settings VALUES ('licensed', '"yes"'), ('units', '"mi"')`);
  const before = disk.rows('SELECT * FROM venues JOIN advisories USING (id)');

  await openApp('/saved');
  expect(await screen.findAllByTestId(/^saved-/)).toHaveLength(3);
  await openApp(`/advisory/${body.id}`);
  expect(await screen.findByText(/This advisory is damaged/)).toBeTruthy();
  await openApp(`/advisory/${summary.id}`);
  expect((await channel(20)).getByText(/\d mi,/)).toBeTruthy();
  await openApp(`/advisory/${survey.id}`);
  expect(await screen.findByText(/couldn’t be read/)).toBeTruthy();
  expect(screen.getByText(/unlicensed\./)).toBeTruthy();
  expect(disk.rows('SELECT * FROM venues JOIN advisories USING (id)')).toEqual(before);
});

test('a database from a newer version is refused and left untouched', async () => {
  await seedVenue('Marfa');
  disk.db.exec('PRAGMA user_version = 99');
  disk.statements = [];
  await openApp();
  expect(await screen.findByText(/saved by a newer version/)).toBeTruthy();
  expect(disk.statements).toEqual(['PRAGMA user_version']);
});

test('a screen that crashes shows a message, and Retry brings it back', async () => {
  const { id } = await seedVenue('Marfa');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(outlook, 'outlookOf').mockImplementation(() => {
    throw new Error('Out of cheese');
  });
  await openApp(`/advisory/${id}`);
  expect(await screen.findByText('Out of cheese')).toBeTruthy();
  broken.mockRestore();
  await tap('Retry');
  expect(await channel(14)).toBeTruthy();
});

test('an unknown address and an unknown advisory each say so', async () => {
  await openApp('/nowhere');
  expect(screen.getByText('There is nothing at this address')).toBeTruthy();
  await openApp('/advisory/gone');
  expect(await screen.findByText('This advisory isn’t saved on this device.')).toBeTruthy();
});
