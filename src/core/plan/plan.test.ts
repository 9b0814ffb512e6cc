import fc from 'fast-check';
import { gearOf, marked, NOW, scanOf, surveyed, venueAt, view } from '../../../tests/support/advisories';
import { realData } from '../../../tests/support/data';
import {
  after,
  expectSound,
  later,
  linesAt,
  otherOn,
  planned,
  retuned,
  reviewAt,
  sparesAt,
} from '../../../tests/support/plan';
import { finish } from '../base/steps';
import { gearItemFrom, loadCatalogue } from '../gear/catalogue';
import { presetTableOf } from '../gear/presets';
import { withStar } from '../gear/units';
import { isBarredInUs } from '../gear/usStanding';
import { airwavesAt } from './airwaves';
import { markBad } from './markBad';
import { addOthers } from './others';
import { planAgain, planStop, repairStop } from './planStop';
import { setLocked } from './shows';

const CITIES = ['Boise', 'Los Angeles', 'Nashville', 'New York', 'Honolulu', 'El Paso', 'Casper', 'Hartford'];
const LAVS = 'lectrosonics-wideband-hybrid-a1';
const venues = {};
let catalogue;

beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
  for (const city of [...CITIES, 'Moab']) venues[city] = await venueAt(city);
});

const tuningsAt = (at) => linesAt(at).flatMap(({ tuning }) => tuning ?? []);
const distinct = (at, field) => [...new Set(tuningsAt(at).map((tuning) => tuning[field]))].sort();

describe('random kits at real places', () => {
  const jobs = () => {
    const reachesTv = ({ rangesKhz }) => rangesKhz.some(([low, high]) => low < 608_000 && high > 174_000);
    const item = fc.record({
      block: fc.oneof(
        fc.constantFrom(...catalogue),
        fc.constantFrom(...catalogue.filter((block) => presetTableOf({ block, presets: [] }))),
        { weight: 6, arbitrary: fc.constantFrom(...catalogue.filter(reachesTv)) },
      ),
      quantity: fc.integer({ min: 1, max: 5 }),
      usCompliant: fc.boolean(),
      units: fc.constantFrom([], [{ number: 1, name: null, starred: true }]),
    });
    const scans = [
      scanOf({ occupied: [20, 30], carriersKhz: [490_500, 521_000, 569_000] }, { confirmed: true }),
    ];
    return fc
      .record({
        cities: fc.shuffledSubarray(CITIES, { minLength: 2, maxLength: 2 }),
        items: fc.array(item, { minLength: 1, maxLength: 3 }),
        surroundings: fc.constantFrom('open', 'street', 'indoors'),
        busy: fc.uniqueArray(fc.integer({ min: 7, max: 46 }), { maxLength: 6 }),
        scans: fc.constantFrom([], [], scans),
        options: fc.record({ licensed: fc.boolean(), insideContours: fc.boolean() }),
      })
      .map(({ cities, items, surroundings, busy, scans, options }) => ({
        options,
        gear: items.map(({ block, ...rest }, index) => ({
          ...gearItemFrom(block, { id: `gear-${index}`, createdAt: NOW, kind: index % 2 ? 'iem' : 'mic' }),
          ...rest,
        })),
        venue: (index) => ({
          ...surveyed(venues[cities[index]], { marks: marked('busy', ...busy), scans }),
          surroundings,
        }),
      }));
  };

  test('every plan is tunable, legal, free of conflicts and repeatable', () => {
    let placed = 0;
    const property = fc.property(jobs(), ({ venue, gear, options }) => {
      const at = planned(venue(0), gear, options);
      expectSound(at);
      expect(planned(venue(0), gear, options).show).toEqual(at.show);
      expect(linesAt(at).filter(({ unit, tuning }) => tuning && isBarredInUs(unit.owner))).toEqual([]);
      placed += tuningsAt(at).length;
    });
    fc.assert(property, { seed: 5, numRuns: 60 });
    expect(placed).toBeGreaterThan(150);
  });

  test('starting from another venue’s plan never costs a unit its place or a class of reach', () => {
    let kept = 0;
    const property = fc.property(jobs(), ({ venue, gear, options }) => {
      const arrivals = planned(venue(0), gear, options).show.stops[0].frequenciesKhz;
      const here = venue(1);
      const [fresh, carried] = [{}, arrivals].map((each) =>
        planned(here, gear, { ...options, arrivals: each }),
      );
      expectSound(carried);
      const ranksIn = (at) =>
        reviewAt(at).groups.flatMap(({ lines }) =>
          lines
            .map(({ tuning }) =>
              tuning ? airwavesAt(here, options.licensed).spotAt(tuning.frequencyKhz).rank : 9,
            )
            .sort(),
        );
      expect(ranksIn(carried).filter((rank, index) => rank > ranksIn(fresh)[index])).toEqual([]);
      expect(
        retuned(fresh, planned(here, gear, { ...options, arrivals: fresh.show.stops[0].frequenciesKhz })),
      ).toEqual([]);
      kept += linesAt(carried).filter((line) => line.kept).length;
    });
    fc.assert(property, { seed: 7, numRuns: 40 });
    expect(kept).toBeGreaterThan(20);
  });

  test('the tools of the day keep it sound, and move only whom they name', () => {
    const crew = fc.array(
      fc.tuple(fc.integer({ min: 470_000, max: 608_000 }), fc.constantFrom('Main', 'Foyer')),
      { maxLength: 6 },
    );
    const property = fc.property(jobs(), fc.nat(), crew, ({ venue, gear, options }, pick, others) => {
      const at = planned(venue(0), gear, options);
      const tuned = linesAt(at).filter(({ tuning }) => tuning);
      fc.pre(tuned.length > 0);
      const { id, name, tuning } = tuned[pick % tuned.length];
      const locked = after(at, setLocked, id, true);

      const { show, moves } = finish(markBad(locked, tuning.frequencyKhz, id));
      expect(retuned(at, { ...at, show }).sort()).toEqual(moves.map((move) => move.name).sort());
      expect(show.stops[0].lockedIds).toEqual([id]);
      expectSound({ ...at, show });

      const again = after(locked, planAgain);
      expect(retuned(at, again)).not.toContain(name);
      expect(tuningsAt(again).length).toBeGreaterThanOrEqual(tuned.length);
      expectSound(again);

      const crowded = after(
        at,
        addOthers,
        [...others, [tuning.frequencyKhz, 'Foyer']].map(([khz, zone]) => otherOn(khz, { zone })),
      );
      const cleared = after(crowded, repairStop);
      expectSound(cleared);
      const wasTuned = (each) => tuned.some((line) => line.name === each);
      expect(retuned(at, cleared).filter(wasTuned)).toEqual(reviewAt(crowded).repair.moving);
    });
    fc.assert(property, { seed: 6, numRuns: 25 });
  });
});

test('a plan keeps off a strong neighbour’s shoulder, and so does better than its channel', async () => {
  const at = planned(venues['Los Angeles'], await gearOf(`${LAVS}:4`));
  expect([distinct(at, 'channel'), distinct(at, 'reach')]).toEqual([[17], ['full']]);
  expect(Math.max(...distinct(at, 'frequencyKhz'))).toBeLessThan(491_500);
});

test('a small kit gets switch codes and a spare', async () => {
  const [item] = await gearOf('lectrosonics-single-block-block-21:2');
  const at = planned(venues.Moab, [{ ...item, nickname: 'Lav' }]);
  const all = [...linesAt(at), ...sparesAt(at)];
  expect(all.map(({ name }) => name)).toEqual(['Lav 1', 'Lav 2', 'Lav spare 1']);
  for (const { tuning } of all)
    expect(537_600 + 100 * parseInt(tuning.display.replace('Block 21 ', ''), 16)).toBe(tuning.frequencyKhz);
  expect(reviewAt(at)).toMatchObject({ state: '2 of 2 tuned', groups: [{ shared: { text: 'Full reach' } }] });
});

test('a star is placed when others are not, has the best reach, and has a spare of its own where one fits', async () => {
  const crowd = planned(
    venues['Los Angeles'],
    (await gearOf(`${LAVS}:30`)).map((item) => withStar(item, 30, true)),
  );
  expect(reviewAt(crowd).tally.needChoice).toBeGreaterThan(0);
  expect(linesAt(crowd)[29].tuning.reachShare).toBe(Math.max(...distinct(crowd, 'reachShare')));
  expect(reviewAt(crowd).notes).toContain('This plan has no spares.');
  const bag = planned(
    venues['Los Angeles'],
    (await gearOf(`${LAVS}:12`)).map((item) => withStar(item, 3, true)),
  );
  expect(sparesAt(bag).filter(({ starred }) => starred)).toMatchObject([
    { name: expect.stringMatching(/^Lectro A1 #3 spare/) },
  ]);
});

test('a star gets the best reach in a crowd of other gear', async () => {
  const [mics, iems] = await gearOf('shure-ulx-d-g50:6,shure-psm1000-g10:3');
  const venue = await venueAt('Charlotte', { surroundings: 'street' });
  const at = planned(venue, [mics, withStar(iems, 2, true)], { insideContours: true });
  expect(reviewAt(at).tally).toMatchObject({ tuned: 9, inside: 0 });
  expect(linesAt(at).find(({ starred }) => starred).tuning.verdict).toBe('Full reach');
});

test('a shortage is shared between groups', async () => {
  const { groups } = reviewAt(planned(venues['Los Angeles'], await gearOf(`${LAVS}:16,${LAVS}:16`)));
  const [first, second] = groups.map(({ shortfall }) => shortfall.unitIds.length);
  expect(Math.abs(first - second)).toBeLessThanOrEqual(2);
});

test('the quietest channels are filled first, and the roles’ gap moves nobody to louder ones', async () => {
  const denver = await venueAt('Denver');
  const quietIn = async (spec) => {
    const at = planned(denver, await gearOf(spec), { insideContours: true });
    expect(reviewAt(at).tally).toMatchObject({ needChoice: 0, unsafe: 0 });
    return tuningsAt(at).filter(({ channel }) => channel >= 23 && channel <= 26).length;
  };
  expect(await quietIn('shure-axient-digital-g57:24,shure-psm1000-g10:12')).toBeGreaterThanOrEqual(23);
  expect(await quietIn('shure-ulx-d-g50:6,shure-psm1000-g10:6')).toBe(12);
});

test('units that have reach get no spare that has none', async () => {
  const bag = await gearOf(`${LAVS}:8,lectrosonics-wideband-hybrid-b1:6`);
  const at = planned(await venueAt('Virginia Beach'), bag);
  const { groups } = reviewAt(at);
  const hasNone = ({ tuning }) => tuning?.reach === 'none';
  const working = groups.filter(({ lines }) => !lines.some(hasNone));
  expect(working.length).toBeGreaterThan(0);
  expect(working.flatMap(({ spares }) => spares.filter(hasNone))).toEqual([]);
});

describe('roles', () => {
  const gapAt = (at) => {
    const [mics, beside] = reviewAt(at).groups.map(({ lines }) =>
      lines.map(({ tuning }) => tuning.frequencyKhz),
    );
    return Math.min(...mics.flatMap((mic) => beside.map((khz) => Math.abs(khz - mic))));
  };

  test.each([
    ['Casper', 'shure-ulx-d-g50:4,shure-psm1000-g10:2'],
    ['Los Angeles', 'shure-ulx-d-g50:3,shure-psm1000-g10:2'],
    ['Nashville', 'shure-ulx-d-g50:3,shure-psm1000-g10:1'],
  ])('in %s, IEMs keep 4 MHz from the mics', async (city, spec) => {
    expect(gapAt(planned(venues[city], await gearOf(spec)))).toBeGreaterThanOrEqual(4000);
  });

  test('so does a camera hop', async () => {
    const [lavs, hops] = await gearOf(`${LAVS}:6,${LAVS}:2`);
    const venue = { ...venues['Los Angeles'], surroundings: 'indoors' };
    expect(gapAt(planned(venue, [lavs, { ...hops, cameraHop: true }]))).toBeGreaterThanOrEqual(4000);
  });

  test('where that would cost a unit, every unit is placed and the plan says so', async () => {
    const at = planned(venues.Nashville, await gearOf('shure-ulx-d-g50:4,shure-psm1000-g10:2'));
    expect(gapAt(at)).toBeGreaterThanOrEqual(2000);
    expect(reviewAt(at).notes.join()).toMatch(/within 4 MHz of a mic/);
  });
});

describe('preset gear', () => {
  test('two items of one band share a factory group, beside other gear', async () => {
    const at = planned(
      venues.Moab,
      await gearOf('shure-blx-h9:4,shure-blx-h9:4,sennheiser-xsw-a:2,shure-ulx-d-g50:4'),
    );
    expectSound(at);
    const groups = linesAt(at).map(({ tuning }) => tuning.preset?.group);
    expect([new Set(groups.slice(0, 8)).size, new Set(groups.slice(8, 10)).size]).toEqual([1, 1]);
    expect(linesAt(at)[0].tuning.display).toMatch(/^Group \w Ch \w$/);
  });

  test('two bands share a shortage', async () => {
    const { groups } = reviewAt(planned(venues.Nashville, await gearOf('shure-blx-h9:3,shure-slx-h5:2')));
    expect(groups.map(({ lines }) => lines.some(({ tuning }) => tuning))).toEqual([true, true]);
  });

  test('it shares a shortage with gear that tunes freely, whose star goes first', async () => {
    const venue = await venueAt('Boston', { surroundings: 'indoors' });
    const [blx, free] = await gearOf('shure-blx-h9:6,sennheiser-ew-100-g4-a:6');
    const at = planned(venue, [blx, withStar(free, 6, true)]);
    expectSound(at);
    const counts = reviewAt(at).groups.map(({ lines }) => lines.filter(({ tuning }) => tuning).length);
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(2);
    expect(linesAt(at).at(-1).tuning).not.toBeNull();
  });

  test('with no table it gets channels, which other gear leaves to it, until a table is pasted', async () => {
    const [blx, ulx] = await gearOf('shure-blx-h10:2,shure-ulx-d-h50:6');
    const at = planned(venues.Boise, [blx, ulx]);
    const { shortfall } = reviewAt(at).groups[0];
    expect(shortfall).toMatchObject({
      needsChoice: false,
      channels: [30],
      text: expect.stringMatching(/group scan.*half reach/),
    });
    expect(view(venues.Boise, {}, [blx]).answer).toMatchObject({
      sentence: 'TV 30: half reach',
      detail: expect.not.stringContaining('full reach'),
    });
    expect(distinct(at, 'channel')).not.toContain(30);
    const presets = [568_200, 569_400].map((frequencyKhz, index) => ({
      group: 'A',
      channel: `${index}`,
      frequencyKhz,
    }));
    const pasted = after(later(at, { gear: [{ ...blx, presets }, ulx] }), planStop);
    expect(
      linesAt(pasted)
        .slice(0, 2)
        .map(({ tuning }) => tuning.display)
        .sort(),
    ).toEqual(['Group A Ch 0', 'Group A Ch 1']);
  });
});

test('the 20 mW pieces come after workable channels and before the rest, and 653–657 MHz needs the licence', async () => {
  const k54 = await gearOf('shure-axient-digital-k54:24');
  const inLicensed = (at) =>
    tuningsAt(at).filter(({ frequencyKhz }) => frequencyKhz > 653_000 && frequencyKhz < 657_000);
  expect(inLicensed(planned(venues['Los Angeles'], k54))).toEqual([]);
  const licensed = planned(venues['Los Angeles'], k54, { licensed: true });
  expect(reviewAt(later(licensed, { licensed: false })).tally.unsafe).toBe(inLicensed(licensed).length);
  expect(inLicensed(licensed).length).toBeGreaterThan(0);
  const g57 = await gearOf('shure-axient-digital-g57-plus:7');
  expect(['Boise', 'Nashville'].map((city) => distinct(planned(venues[city], g57), 'verdict'))).toEqual([
    ['Full reach'],
    ['Half reach', 'Low power'],
  ]);
});

test.each([
  ['sennheiser-spectera-uhf', /whole TV channel. Use TV \d\d/],
  ['lectrosonics-digital-941', /Tune it by hand.*coordination/],
])('%s gets words and no invented frequency', async (id, words) => {
  const gear = (await gearOf(id)).map((item) => ({ ...item, usCompliant: true }));
  const at = planned(venues.Boise, gear, { licensed: true });
  expect([tuningsAt(at), reviewAt(at).groups[0].shortfall.text]).toEqual([[], expect.stringMatching(words)]);
});

test('an envelope is planned in the UHF TV band only, and the plan says to check the unit', async () => {
  const at = planned(venues['Los Angeles'], await gearOf('sound-devices-a20-tx-spectraband:40'));
  expect(distinct(at, 'channel')).toEqual([17, 19]);
  expect(reviewAt(at).notes.join()).toContain('outer limit');
});
