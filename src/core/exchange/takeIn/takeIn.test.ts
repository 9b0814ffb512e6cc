import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { gearOf, marked, NOW, surveyed, venueAt } from '../../../../tests/support/advisories';
import { realData } from '../../../../tests/support/data';
import { fixture } from '../../../../tests/support/fixtures';
import { after, khzAt, linesAt, otherOn, planned, reviewAt } from '../../../../tests/support/plan';
import { loadCatalogue } from '../../gear/catalogue';
import { gearItemSchema } from '../../gear/gearItem';
import { profileOf } from '../../gear/profiles';
import { describeUnits, withUnitName } from '../../gear/units';
import { addOthers, impactOf, removeOthers } from '../../plan/others';
import { planStop } from '../../plan/planStop';
import { arrivalFaults } from '../../plan/review/arrival';
import { showSchema } from '../../plan/show';
import { stopOf, withStop } from '../../plan/today';
import { inventoryOf } from '../lists/inventory';
import { readFrequencyFile } from '../lists/readFrequencyFile';
import { asGear } from './asGear';
import { asOthers } from './asOthers';
import { asShow, withWhatWasKnown } from './asShow';
import { busyChannelsOf } from './busyChannels';

const identity = () => ({ id: randomUUID(), createdAt: NOW });
let catalogue, file, venue, ours;
beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
  file = await readFrequencyFile(fixture('spring-musical.shw'));
  venue = await venueAt('Los Angeles, CA');
  ours = planned(venue, await gearOf('shure-ulx-d-g50:2'));
});
const gearFrom = (entries, gear = []) => asGear(inventoryOf(entries, catalogue), gear, identity);

test('a show comes in as it is tuned, says what is wrong, and its repair keeps what it can', () => {
  const found = gearFrom(file.entries);
  const show = asShow(file, found, venue, identity);
  const gear = found.map(({ item }) => item);
  expect(gear.map(({ catalogBlockId }) => catalogBlockId)).toEqual(['shure-ulx-d-g50', null]);
  expect(show).toMatchObject({
    name: 'Spring musical',
    zones: ['Stage', 'Foyer'],
    apart: [['Foyer', 'Stage']],
  });
  const at = { show, today: { venues: [venue], gear, licensed: false }, stopId: show.stops[0].id };
  expect(linesAt(at).map(({ name }) => name)).toEqual(['Ana', 'Ben', '田中', 'ULX-D G50 #4', 'Host']);
  expect(khzAt(at)).toEqual([471_000, 489_000, 489_100, 497_000, 492_500]);
  expect(arrivalFaults(reviewAt(at))).toBe('1 barred, 1 inside TV areas, 2 clashing, 1 short of reach');
  expect(reviewAt(at).retunes).toBeNull();

  const repaired = reviewAt(after(at, planStop));
  expect(repaired).toMatchObject({ state: '5 of 5 tuned', retunes: 'Keep 1, retune 4', warnings: [] });
  expect(arrivalFaults(repaired)).toBeNull();
});

test('the user’s matching item is used and keeps its names, unless the file’s spacing is another', async () => {
  const mine = withUnitName(withUnitName((await gearOf('shure-ulx-d-g50:3'))[0], 1, 'Pastor'), 3, 'Ana');
  const [{ item, numbers }] = gearFrom(file.entries, [mine]);
  expect([item.id, describeUnits(item), numbers]).toEqual([mine.id, 'Pastor, Ben, Ana, 田中', [3, 2, 4, 1]]);

  const { profile } = profileOf(mine);
  const wider = { ...profile, spacingKhz: 900 };
  expect(gearFrom([{ ...file.entries[0], profile }])[0].item.profile).toBeNull();
  expect(gearFrom([{ ...file.entries[0], profile: wider }], [mine])[0].item).toMatchObject({
    nickname: 'ULX-D G50 (2)',
    profile: wider,
  });
});

test('any list can be stored with every frequency, and opening it again changes no gear', () => {
  const words = fc.constantFrom(
    undefined,
    'Ana',
    'Ana (2)',
    'Shure',
    'Main',
    'ULX-D G50 #2',
    'x'.repeat(200),
  );
  const entry = fc.record({
    name: words,
    zone: words,
    backup: fc.constant(false),
    frequencyKhz: fc.integer({ min: 470_000, max: 540_000 }),
    gear: fc.constantFrom(undefined, ...file.entries.map(({ gear }) => gear)),
  });
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1, maxLength: 160, size: 'max' }), (entries) => {
      const found = gearFrom(entries);
      const gear = found.map(({ item }) => gearItemSchema.parse(item));
      const { stops } = showSchema.parse(asShow(file, found, venue, identity));
      expect(Object.values(stops[0].frequenciesKhz).sort()).toEqual(
        entries.map((each) => each.frequencyKhz).sort(),
      );
      expect(gearFrom(entries, gear).filter(({ item }) => !gear.includes(item))).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('the shared zone becomes ours, the rest keep their distance, and an emptied zone goes', () => {
  const { show, others } = asOthers(ours.show, file, file.entries, { theirs: 'Stage', ours: 'Main' });
  expect(others.map(({ zone }) => zone)).toEqual(['Main', 'Main', 'Main', 'Main', 'Foyer']);
  expect(show).toMatchObject({ zones: ['Main', 'Foyer'], apart: [['Foyer', 'Main']] });

  const strangers = ['Main', 'Foyer', undefined].map((zone) => ({
    frequencyKhz: 490_000,
    zone,
    backup: false,
  }));
  const second = asOthers(show, { ...file, apart: [] }, strangers, { theirs: null, ours: 'Main' });
  expect(second.others.map(({ zone }) => zone)).toEqual(['Main (2)', 'Foyer (2)', 'Another zone']);

  const added = after({ ...ours, show }, addOthers, others);
  expect(removeOthers(added, others.slice(3))).toMatchObject({ zones: ['Main'], apart: [] });
});

test('a show opened over a plan keeps its other crews and bad marks, and is not its own stranger', () => {
  const others = [otherOn(471_000, { name: 'Ana' }), otherOn(489_000, { name: 'News' })];
  const over = { ...ours, show: withStop(ours, { others, badKhz: [491_000] }) };
  const opened = (where) =>
    withWhatWasKnown(asShow(file, gearFrom(file.entries), where, identity), file, over).stops[0];
  expect(opened(venue)).toMatchObject({ others: [{ name: 'News', zone: 'Stage' }], badKhz: [491_000] });
  expect(opened({ ...venue, id: 'elsewhere' })).toMatchObject({ others: [], badKhz: [] });
});

test('a backup never replaces a transmitter on the same frequency', () => {
  const added = after(ours, addOthers, [otherOn(520_000), otherOn(520_000, { backup: true })]);
  expect(stopOf(added).others).toEqual([otherOn(520_000)]);
});

test('excluded channels leave the user’s marks alone, and count in who would move', () => {
  expect(busyChannelsOf(file, venue)).toEqual([19]);
  expect(busyChannelsOf(file, surveyed(venue, { marks: marked('clear', 19) }))).toEqual([]);
  const [{ name, tuning }] = linesAt(ours);
  expect(impactOf(ours, [], [tuning.channel]).moving).toContain(name);
});
