import fc from 'fast-check';
import { withUnitName } from '@/core/gear/units';
import { castOf } from '@/core/plan/groups';
import { setDialled, setLocked, withOwnGear } from '@/core/plan/shows';
import { unitIdOf } from '@/core/plan/show';
import { gearOf, marked, scanOf, surveyed, venueAt } from '../../tests/support/advisories';
import { newDevice, readFile } from '../../tests/support/devices';
import { fixture } from '../../tests/support/fixtures';
import { planned } from '../../tests/support/plan';
import { deleteGear } from './gear';
import { deleteShow, listShows } from './shows';

jest.mock('expo-sqlite', () => ({}));

const DATED = /^Marfa, TX \(\d+ Feb 2027 \d\d:\d\d\)$/;
let venue, lav, show;

beforeAll(async () => {
  const scans = [scanOf({ highKhz: 482_000, stepKhz: 200 })];
  venue = surveyed(await venueAt('Marfa'), { scans, marks: marked('busy', 20) });
  lav = { ...(await gearOf('shure-ulx-d-g50'))[0], nickname: 'Lav', quantity: 2 };
  ({ show } = planned(venue, [lav]));
});

async function mine() {
  const device = await newDevice();
  for (const record of [lav, venue, show]) await device.save(record);
  return device;
}

/** My device, and a colleague's that has taken my show. */
async function shared() {
  const [me, colleague] = [await mine(), await newDevice()];
  const first = await me.send(show.id);
  await colleague.take(first);
  return { me, colleague, first };
}

const locked = (each, index = 0) =>
  setLocked({ show: each, stopId: 'stop' }, unitIdOf(each.units[index]), true);

/** What a user sees of each show: its venue's findings, and its units. */
const seen = ({ shows, venues, gear }) =>
  shows.map((each) => {
    const [stop] = each.stops;
    const { groups } = castOf({ show: each, today: { gear }, stopId: stop.id });
    return {
      busy: venues.find(({ id }) => id === stop.venueId).survey.marks.map(({ channel }) => channel),
      units: groups
        .flatMap(({ units }) => units)
        .map(({ id, name }) => [name, stop.frequenciesKhz[id], stop.lockedIds.includes(id)]),
    };
  });

test('a renamed copy without its plan survives a backup as a venue of its own', async () => {
  const backup = await (await mine()).backUp();
  const device = await newDevice();
  await device.take(backup);
  await device.save(locked(show));
  expect((await device.take(backup, { [show.id]: 'mine' })).did).toEqual([
    'venue same',
    'show older: mine',
    'gear same',
  ]);
  await device.save(surveyed(venue, {}));
  const { changes } = await device.take(backup);
  await device.save({ ...venue, id: changes.venues[0].id, name: 'Day two' });
  await device.run((db) => deleteShow(db, changes.shows[0].id));

  const empty = await newDevice();
  await empty.take(await device.backUp());
  expect(await empty.all()).toEqual(await device.all());
  const { venues, shows } = await empty.all();
  expect(venues.map(({ name }) => name).sort()).toEqual(['Day two', 'Marfa, TX']);
  expect(shows).toMatchObject([{ stops: [{ venueId: venue.id, lockedIds: [`${lav.id}:1`] }] }]);
});

test('each corrected resend replaces the last, and the sender’s gear stays out of Gear', async () => {
  const { me, colleague } = await shared();
  for (const corrected of [
    surveyed(venue, { scans: venue.survey.scans }),
    surveyed(venue, {}),
    { ...venue, name: 'Ranch' },
    venue,
  ]) {
    await me.save(corrected);
    expect((await colleague.take(await me.send(show.id))).did).toEqual(['venue newer: theirs', 'show same']);
    expect((await colleague.all()).venues).toEqual((await me.all()).venues);
  }
  await me.save(withUnitName(lav, 1, 'Anna'));
  expect((await colleague.take(await me.send(show.id))).did).toEqual(['venue same', 'show newer: theirs']);
  expect(await colleague.all()).toMatchObject({
    gear: [],
    shows: [{ ownGear: [{ units: [{ name: 'Anna' }, {}] }] }],
  });
});

test('resends beside a colleague’s own edits keep to one dated copy, with its own plan', async () => {
  const { me, colleague, first } = await shared();
  await colleague.save(surveyed(venue, { marks: marked('busy', 30) }));
  await me.save(surveyed(venue, { marks: marked('busy', 21) }));
  expect((await colleague.take(await me.send(show.id))).did).toEqual([
    'venue diverged: both',
    'show elsewhere: both',
  ]);
  await me.save(surveyed(venue, { marks: marked('busy', 22) }));
  await me.save(locked(show));
  expect((await colleague.take(await me.send(show.id))).did).toEqual([
    'venue newer: theirs',
    'show newer: theirs',
  ]);
  expect((await colleague.take(first)).did).toEqual(['venue copied: mine', 'show copied: mine']);
  const all = await colleague.all();
  expect(all.venues.map(({ name }) => name).sort()).toEqual(['Marfa, TX', expect.stringMatching(DATED)]);
  expect(seen(all).map(({ busy, units }) => [busy, units[0][2]])).toEqual([
    [[30], false],
    [[22], true],
  ]);
});

test('my show comes back edited and replaces mine, but a second colleague’s edit of it does not', async () => {
  const { me, colleague, first } = await shared();
  const second = await newDevice();
  await second.take(first);
  expect((await me.take(await colleague.send(show.id))).did).toEqual(['venue same', 'show same']);
  await colleague.save(locked(withOwnGear(show, [lav])));
  await second.save(withOwnGear(show, [withUnitName(lav, 2, 'Ben')]));

  expect((await me.take(await colleague.send(show.id))).did).toEqual(['venue same', 'show newer: theirs']);
  expect((await me.take(await second.send(show.id))).did).toEqual(['venue same', 'show diverged: both']);
  const all = await me.all();
  expect(all).toMatchObject({
    gear: [{ units: [] }],
    shows: [{ id: show.id, ownGear: [] }, { name: expect.stringMatching(DATED) }],
  });
  expect(seen(all)).toEqual([...seen(await colleague.all()), ...seen(await second.all())]);
});

test('an old backup brings no removed scan back, unless the user says to replace', async () => {
  const device = await mine();
  const backup = await device.backUp();
  await device.save(surveyed(venue, {}));
  const scanCounts = async () =>
    Object.fromEntries(
      (await device.all()).venues.map(({ id, survey }) => [
        id === venue.id ? 'ours' : 'copy',
        survey.scans.length,
      ]),
    );
  const { did, undo } = await device.take(backup);
  expect(did[0]).toBe('venue older: both');
  expect(await scanCounts()).toEqual({ ours: 0, copy: 1 });
  expect((await device.run(listShows)).map(({ id }) => id === show.id)).toEqual([true, false]);
  await undo();
  expect((await device.take(backup, { [venue.id]: 'mine' })).did).toEqual([
    'venue older: mine',
    'show same',
    'gear same',
  ]);
  expect(await scanCounts()).toEqual({ ours: 0 });
  await device.take(backup, { [venue.id]: 'theirs' });
  expect(await scanCounts()).toEqual({ ours: 1 });
});

test('a show that is taken brings the version of its venue, and a tick is no difference', async () => {
  const { me, colleague } = await shared();
  await me.save(setDialled({ show, stopId: 'stop' }, `${lav.id}:1`, true));
  expect((await colleague.take(await me.send(show.id))).did).toEqual(['venue same', 'show same']);
  await colleague.save(surveyed(venue, {}));
  await me.save(locked(show));
  const taken = await colleague.take(await me.send(show.id), { [venue.id]: 'mine' });
  expect(taken).toMatchObject({ did: ['venue older: both', 'show elsewhere: both'], neededIds: [venue.id] });
});

test('restoring deleted gear leaves alone a show that kept another version of it', async () => {
  const device = await mine();
  const backup = await device.backUp();
  await device.save(withOwnGear(show, [withUnitName(lav, 1, 'Anna')]));
  await device.run((db) => deleteGear(db, lav.id));
  const before = seen(await device.all());
  await device.take(backup, { [show.id]: 'mine' });
  expect(seen(await device.all())).toEqual(before);
});

test('whatever two devices edit and swap, no edit is lost, shows come whole, repeats add nothing and Undo is exact', async () => {
  const edits = {
    mark: ({ venues }, n) => surveyed(venues[n % venues.length], { marks: marked('busy', 14 + n) }),
    lock: ({ shows }, n) => locked(shows[n % shows.length], n % 2),
    name: ({ gear }, n) => withUnitName(gear[n % gear.length], 1, `Actor ${n}`),
  };
  const step = fc.tuple(fc.nat(1), fc.constantFrom('mark', 'lock', 'name', 'backUp', 'send'), fc.nat(5));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 10 }), async (steps) => {
      const devices = [await mine(), await newDevice()];
      await devices[1].take(await devices[0].backUp());
      const unsent = [new Set(), new Set()];
      for (const [who, action, n] of steps) {
        const [device, other] = [devices[who], devices[1 - who]];
        const all = await device.all();
        if (action in edits) {
          const record = edits[action](all, n);
          await device.save(record);
          unsent[who].add(record.id);
          continue;
        }
        const text = await device[action](all.shows[n % all.shows.length].id);
        const file = await readFile(text);
        for (const { id } of file.lineage) unsent[who].delete(id);
        const before = await other.rows();
        await (await other.take(text)).undo();
        expect(await other.rows()).toEqual(before);
        const { changes, entries } = await other.take(text);
        expect(changes.lineage.filter(({ id }) => unsent[1 - who].has(id))).toEqual([]);
        if (entries.every(({ standing }) => standing !== 'copied'))
          expect(seen(await other.all())).toEqual(expect.arrayContaining(seen(file)));
        expect((await other.take(text)).changes).toMatchObject({ gear: [], venues: [], shows: [] });
      }
    }),
    { seed: 11, numRuns: 12 },
  );
});

test('an advisory travels as its stored text, unparsed, and a summary that is damaged is remade', async () => {
  const [device, empty] = [await mine(), await newDevice()];
  const [[{ summary }], advisories] = await device.rows();
  await device.run((db) => db.execAsync(`UPDATE venues SET summary = '{'`));
  const backup = (await device.backUp()).replace(/\n/g, '\r\n');
  expect(Buffer.from((await readFile(backup)).venues[0].advisory).toString()).toBe(advisories[0].advisory);
  await empty.take(backup);
  const [[restored], restoredAdvisories] = await empty.rows();
  expect([JSON.parse(restored.summary), restoredAdvisories]).toEqual([JSON.parse(summary), advisories]);
});

describe('a bad file is refused whole, with the cause', () => {
  const edited = (change) => (text) => {
    const json = JSON.parse(text);
    change(json);
    return JSON.stringify(json);
  };
  test.each([
    [(text) => text.slice(0, -100), 'cut short'],
    [() => '{"name":"something else"}', 'This file is not a Mic Planner backup.'],
    [(text) => text.replace('"radiusKm"', '"radiusKn"'), 'venue 1 has a bad “advisory.radiusKm”'],
    [edited((json) => json.version++), 'newer version'],
    [
      edited((json) => (json.venues[0].advisory.terrain.channels[3].rating = 'Fine')),
      'venue 1 has a bad “advisory.terrain.channels.3.rating”',
    ],
    [edited((json) => (json.shows[0].stops = [])), 'plan 1 has a bad “stops”'],
    [edited((json) => json.gear.push(null)), 'gear item 2 can’t be read'],
    [edited((json) => json.venues.push(json.venues[0])), 'two records have the id'],
    [
      () => edited((json) => (json.jobs[1].survey.marks = 7))(fixture('backup-v1.json')),
      'advisory 2 has a bad “survey.marks”',
    ],
  ])('%#', async (spoil, cause) => {
    await expect(readFile(spoil(await (await mine()).backUp()))).rejects.toThrow(cause);
  });

  test('1,790 advisories are refused before any is parsed, with no advice to delete', async () => {
    const text = JSON.stringify({ format: 'micplan', version: 1, jobs: Array(1790).fill({ advisory: {} }) });
    await expect(readFile(text.slice(0, -1))).rejects.toThrow(
      'This file holds 1790 venues, and a device keeps at most 200. Use a file with only those that you need.',
    );
  });
});
