import { sceneOf } from '@/core/plan/scene';
import { reviewOf } from '@/core/plan/review/review';
import { disk } from '../../tests/app/support/sqlite';
import { newDevice, openDevice } from '../../tests/support/devices';
import { databaseIn, fixture } from '../../tests/support/fixtures';
import { listShows, readShow } from './shows';

jest.mock('expo-sqlite', () => ({}));

const BROWSER = 'browser-v1-opfs.gz';
const backup = String(fixture('browser-v1-backup.json.gz'));
const canyon = JSON.parse(backup).jobs.find(({ advisory }) => advisory.name.startsWith('Canyon'));
const standings = ({ entries }) => [...new Set(entries.map(({ standing }) => standing))].sort();

test.each([
  ['database-v1.sqlite', 'backup-v1.json'],
  [BROWSER, 'browser-v1-backup.json.gz'],
])(
  '%s and its backup become the same records, with every advisory, mark and note',
  async (database, file) => {
    const text = String(fixture(file));
    const [migrated, restored] = [await newDevice(databaseIn(database)), await newDevice()];
    await restored.take(text);
    expect((await migrated.rows()).slice(0, 4)).toEqual((await restored.rows()).slice(0, 4));
    expect(standings(await migrated.take(text))).toEqual(['same']);
    expect(disk.rows(`SELECT name FROM sqlite_master WHERE name = 'jobs'`)).toEqual([]);

    const {
      settings: { indoors, ...settings },
      gear,
      jobs,
    } = JSON.parse(text);
    expect(await migrated.all()).toMatchObject({
      settings,
      gear,
      venues: jobs.map(({ advisory: { name, ...advisory }, survey: { scan, ...survey } }) => ({
        id: advisory.id,
        name,
        advisory,
        surroundings: indoors ? 'indoors' : 'open',
        survey: { ...survey, scans: scan ? [{ scannedAt: scan.importedAt, confirmed: scan.confirmed }] : [] },
      })),
    });
  },
);

test('an Indoors switch that Worst case had hidden moves no venue indoors', async () => {
  const device = await newDevice();
  await device.take(
    JSON.stringify({ ...JSON.parse(backup), settings: { model: 'worstCase', indoors: true } }),
  );
  const { venues } = await device.all();
  expect([...new Set(venues.map(({ surroundings }) => surroundings))]).toEqual(['open']);
});

test('version 2’s database and backup open whole, and hold the same', async () => {
  const text = String(fixture('backup-v2.json.gz'));
  const [opened, restored] = [await newDevice(databaseIn('database-v2.sqlite.gz')), await newDevice()];
  await restored.take(text);
  const { settings, gear, shows, venues } = JSON.parse(text);
  const records = { settings, gear, shows, venues: venues.map(({ index, checksum, ...venue }) => venue) };
  expect([await opened.all(), await restored.all()]).toMatchObject([records, records]);
  expect(standings(await opened.take(text))).toEqual(['same']);
});

/** The IEMs, and a unit that had no frequency, are of series whose maker's spacing has since replaced ours. */
const comparable = (lines) => lines.map((line) => line.replace(/((?:^Ears|none).*) \| [\d/]+$/, '$1')).sort();

function linesOf(at) {
  const { groups, spares, stop } = sceneOf(at);
  const line = (name, khz, locked, { item, profile: { spacingKhz, im3TwoKhz, im3ThreeKhz, im5TwoKhz } }) =>
    [
      name,
      khz ?? 'none',
      locked ? 'locked' : 'free',
      item.block.rangesKhz.join('+'),
      [spacingKhz, im3TwoKhz, im3ThreeKhz, im5TwoKhz].join('/'),
    ].join(' | ');
  return [
    ...groups.flatMap((group) =>
      group.units.map(({ id, name }) =>
        line(name, stop.frequenciesKhz[id], stop.lockedIds.includes(id), group),
      ),
    ),
    ...spares.map(({ holder, frequencyKhz, group }) => line(holder.name, frequencyKhz, false, group)),
  ];
}

test('every plan shows the names, frequencies, locks, bands and spacing that it did, at each of its locations', async () => {
  const { shows, ...records } = await (await newDevice(databaseIn(BROWSER))).all();
  const today = { ...records, licensed: true };
  const expected = JSON.parse(String(fixture('browser-v1-plans.json')), (_, value) =>
    Array.isArray(value) ? comparable(value) : value,
  );
  const shown = (show, index) => comparable(linesOf({ show, today, stopId: show.stops[index].id }));
  expect(Object.fromEntries(shows.map((show) => [show.stops[0].label, shown(show, 0)]))).toEqual(expected);
  expect(shows.map(({ ownGear }) => ownGear.map(({ nickname }) => nickname))).toEqual([
    [],
    ['Lav', 'Rental'],
    ['Handheld', 'Shelf'],
  ]);
  expect(today.gear[0].units.map(({ name }) => name)).toEqual(['Anna', null, 'Zoë', null]);

  const [held] = shows;
  expect(shown(held, 1)).toEqual(expected['Canyon shoot 🎬']);
  const facts = {
    frequenciesKhz: held.stops[0].frequenciesKhz,
    badKhz: canyon.plan.badKhz,
    choices: { insideContours: true },
    others: [
      { name: 'News crew', frequencyKhz: 520_100, zone: 'Main' },
      { name: null, frequencyKhz: 530_500, zone: 'Far away' },
    ],
  };
  expect(held).toMatchObject({ zones: ['Main', 'Far away'], apart: [], stops: [facts, facts, facts] });
  expect(reviewOf(held, today).stops).toMatchObject([
    { title: 'Canyon shoot 🎬', clashes: [], tally: { unsafe: 0 } },
    { title: 'Marfa, TX', clashes: [], tally: { unsafe: 0 } },
    { title: 'Deleted since', venue: null },
  ]);
});

test('a failure at any statement leaves version 1 as it was, and the next start succeeds', async () => {
  await newDevice(databaseIn(BROWSER));
  const { length } = disk.statements;
  const dump = () =>
    ['sqlite_master', 'pragma_user_version', 'advisories', 'gear_items', 'settings'].map((table) =>
      disk.rows(`SELECT * FROM ${table}`),
    );
  await disk.reset(databaseIn(BROWSER));
  const before = dump();
  for (let failing = 2; failing <= length; failing++) {
    let count = 0;
    disk.beforeStatement = () => {
      if (++count === failing) throw new Error('database or disk is full');
    };
    await expect(openDevice()).rejects.toThrow(/out of storage.*unchanged/);
    expect(dump()).toEqual(before);
  }
  expect(standings(await (await openDevice()).take(backup))).toEqual(['same']);
});

test('damaged rows are carried over as they are, beside their sound parts, and the old backup mends them', async () => {
  await disk.reset(databaseIn(BROWSER));
  disk.db.exec(`
    UPDATE advisories SET advisory = '{"cut' WHERE name LIKE 'Canyon%';
    UPDATE advisories SET survey = 'bad survey' WHERE name LIKE 'Marfa%';
    UPDATE advisories SET plan = 'bad plan', summary = '' WHERE name LIKE 'Tonopah%';
    UPDATE gear_items SET item = 'bad item' WHERE item LIKE '%Block 9%'`);
  const device = await openDevice();
  const carried = JSON.stringify(await device.rows());
  for (const kept of ['{\\"cut', 'bad survey', 'bad plan', 'bad item', 'LED wall', 'News crew'])
    expect(carried).toContain(kept);
  const tonopah = (await device.run(listShows)).find(({ stops }) => stops[0].label === 'Tonopah, NV');
  await expect(device.run((db) => readShow(db, tonopah.id))).rejects.toThrow('This plan is damaged');

  expect(standings(await device.take(backup))).toEqual(['mends', 'same']);
  expect(standings(await device.take(backup))).toEqual(['same']);
  expect(JSON.stringify(await device.rows())).not.toMatch(/"cut|bad (survey|plan|item)/);
});
