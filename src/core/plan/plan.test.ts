import fc from 'fast-check';
import { realData } from '../../../tests/support/data';
import { advisoryAt, expectSound, NOW, planFor, view } from '../../../tests/support/plan';
import { readText } from '../exchange/lists/readText';
import { tidyFindings } from '../exchange/lists/tidyFindings';
import { gearFromSpec, gearItemFrom, loadCatalogue } from '../gear/catalogue';
import { isBarredInUs } from '../gear/usStanding';
import { gazetteerGeocoder } from '../places/gazetteerGeocoder';
import { finish } from '../base/steps';
import { checkList } from './checkList';
import { clashesOf } from './clashes';
import { addOthers, renameUnit, withUnit } from './edits';
import { planFile, planMessage } from '../exchange/handoff/planFiles';
import { planLeftovers, planNotes, planRows } from './planRows';
import {
  changeGear,
  holdAcross,
  markBad,
  moveAffected,
  planAgain,
  retunedUnits,
  setInsideContours,
} from './replan';
import { otherSiteOf } from './sites';
import { staleUnits } from './staleUnits';

const CITIES = ['Boise', 'Los Angeles', 'Nashville', 'New York', 'Honolulu', 'El Paso', 'Casper', 'Hartford'];
const LAVS = 'lectrosonics-wideband-hybrid-a1';
const BAG = `${LAVS}:8,lectrosonics-single-block-block-21:2,sennheiser-ew-iem-g4-a:2`;
const advisories = {};
let catalogue;

beforeAll(async () => {
  catalogue = await loadCatalogue(realData);
  for (const city of CITIES) {
    advisories[city] = await advisoryAt((await gazetteerGeocoder(realData).search(city, 'US'))[0]);
  }
});

const at = (city, options?) => view(advisories[city], options);
const kit = (spec, fields = {}) => gearFromSpec(catalogue, spec).map((item) => ({ ...item, ...fields }));
const khzOf = (plan) => plan.units.map(({ tuning }) => tuning?.frequencyKhz);
const channelsOf = (units) => [...new Set(units.flatMap(({ tuning }) => tuning?.channel ?? []))];
const retuned = (before, after) => retunedUnits(before, after).map(({ name }) => name);
const busy = (...channels) => ({
  marks: channels.map((channel) => ({ channel, state: 'busy', markedAt: NOW })),
});
const scanWith = (carriersKhz) => ({
  scans: [
    {
      id: 'scan',
      scannedAt: NOW,
      levels: [],
      mergedFrom: {
        occupied: [],
        files: [],
        carriers: carriersKhz.map((frequencyKhz) => ({ frequencyKhz, widthKhz: 200 })),
      },
    },
  ],
});

describe('random kits at real places', () => {
  const jobs = () => {
    const reachesTv = ({ rangesKhz }) => rangesKhz.some(([low, high]) => low < 663_000 && high > 174_000);
    const item = fc.record({
      block: fc.oneof(fc.constantFrom(...catalogue), {
        weight: 5,
        arbitrary: fc.constantFrom(...catalogue.filter(reachesTv)),
      }),
      quantity: fc.integer({ min: 1, max: 7 }),
      usCompliant: fc.boolean(),
      profile: fc.constantFrom(null, null, {
        spacingKhz: 300,
        im3TwoKhz: 75,
        im3ThreeKhz: 25,
        im5TwoKhz: 50,
        im7TwoKhz: 0,
        im9TwoKhz: 0,
      }),
    });
    return fc
      .record({
        cities: fc.subarray(CITIES, { minLength: 1, maxLength: 2 }),
        items: fc.array(item, { minLength: 1, maxLength: 4 }),
        licensed: fc.boolean(),
        insideContours: fc.boolean(),
        busyChannels: fc.uniqueArray(fc.integer({ min: 7, max: 46 }), { maxLength: 6 }),
        carriersKhz: fc.array(fc.integer({ min: 470_000, max: 608_000 }), { maxLength: 30 }),
        seed: fc.nat(),
      })
      .map(({ cities, items, licensed, busyChannels, carriersKhz, ...fields }) => {
        const survey = { ...busy(...busyChannels), ...scanWith(carriersKhz) };
        const gear = items.map(({ block, ...rest }, index) => ({
          ...gearItemFrom(block, { id: `gear-${index}`, createdAt: NOW, kind: index % 2 ? 'iem' : 'mic' }),
          ...rest,
        }));
        return { gear, fields, outlooks: () => cities.map((city) => at(city, { licensed, survey })) };
      });
  };

  test('every plan is tunable, legal, free of conflicts and repeatable', () => {
    let placed = 0;
    const property = fc.property(jobs(), (job) => {
      const outlooks = job.outlooks();
      const plan = planFor(outlooks, job.gear, job.fields);
      expectSound(plan, outlooks);
      expect(planFor(outlooks, job.gear, job.fields)).toEqual(plan);
      expect(staleUnits(plan, outlooks[0])).toEqual([]);
      expect(new Set(plan.units.map(({ name }) => name)).size).toBe(plan.units.length);
      const barred = job.gear.filter(isBarredInUs).map(({ id }) => id);
      expect(plan.units.filter(({ gearId, tuning }) => tuning && barred.includes(gearId))).toEqual([]);
      placed += planRows(plan).length;
    });
    fc.assert(property, { seed: 5, numRuns: 120 });
    expect(placed).toBeGreaterThan(500);
  });

  test('the tools of the day keep it so, and move nobody else', () => {
    const others = fc.array(
      fc.record({ frequencyKhz: fc.integer({ min: 470_000, max: 608_000 }), distant: fc.boolean() }),
    );
    const property = fc.property(jobs(), fc.nat(), others, (job, pick, added) => {
      const outlooks = job.outlooks();
      const [here] = outlooks;
      const plan = planFor(outlooks, job.gear, job.fields);
      const tuned = plan.units.filter(({ tuning }) => tuning);
      fc.pre(tuned.length > 0);
      const unit = tuned[pick % tuned.length];
      const { frequencyKhz, channel } = unit.tuning;

      const swapped = finish(markBad(plan, here, frequencyKhz));
      expect(retuned(plan, swapped)).toEqual([unit.name]);
      expectSound(swapped, outlooks);
      expectSound(finish(planAgain(swapped, here)), outlooks);

      const again = finish(planAgain(withUnit(plan, unit.id, { locked: true }), here));
      expect(retuned(plan, again)).not.toContain(unit.name);
      expectSound(again, outlooks);

      const crowded = addOthers(plan, [...added, { frequencyKhz, distant: pick % 2 === 0 }]);
      const clashingKhz = clashesOf(crowded).flatMap(({ oursKhz }) => oursKhz);
      const cleared = finish(moveAffected(crowded, here));
      expectSound(cleared, outlooks);
      const bystanders = tuned.filter(({ tuning }) => !clashingKhz.includes(tuning.frequencyKhz));
      expect(cleared.units).toEqual(expect.arrayContaining(bystanders));

      const marks = [...here.survey.marks, ...busy(channel).marks];
      const later = view(here.advisory, { ...here.viewpoint, survey: { ...here.survey, marks } });
      const moved = finish(moveAffected(plan, later));
      expectSound(moved, [later, ...outlooks.slice(1)]);
      expect(staleUnits(moved, later)).toEqual([]);
      expect(moved.units).toEqual(
        expect.arrayContaining(tuned.filter(({ tuning }) => tuning.channel !== channel)),
      );
    });
    fc.assert(property, { seed: 6, numRuns: 50 });
  });
});

test('a small kit takes the best channel, with wider margins, switch codes and a spare', () => {
  const outlook = at('Casper');
  const plan = planFor(outlook, kit('lectrosonics-single-block-block-21:2', { nickname: 'Lav' }));
  const best = outlook.ranked.find(({ channel }) => channel >= 25 && channel <= 29);
  expect(planRows(plan).map(({ name }) => name)).toEqual(['Lav 1', 'Lav 2', 'Lav spare 1']);
  expect(plan.marginScale).toBe(2);
  for (const { frequencyKhz, switchCode, channel, verdict } of planRows(plan)) {
    expect(537_600 + 100 * parseInt(switchCode.replace('Block 21 ', ''), 16)).toBe(frequencyKhz);
    expect({ channel, verdict }).toEqual({ channel: best.channel, verdict: best.verdict });
  }
});

test('mics and IEMs get separate channels where there is room', () => {
  const plan = planFor(at('Casper'), kit('shure-ulx-d-g50:4,shure-psm1000-g10:2'));
  const [mics, iems] = [channelsOf(plan.units.slice(0, 4)), channelsOf(plan.units.slice(4))];
  expect(planLeftovers(plan)).toEqual([]);
  expect(mics.filter((channel) => iems.includes(channel))).toEqual([]);
});

test('what does not fit goes inside the contours only when asked, and the rest stays', () => {
  const outlook = at('Nashville');
  const plan = planFor(outlook, kit(`${BAG},shure-axient-digital-g57:12`));
  expect(planLeftovers(plan)[0].text).toMatch(/What would help: the quietest channels inside/);
  const inside = finish(setInsideContours(plan, outlook, true));
  expect(inside.units).toEqual(expect.arrayContaining(plan.units.filter(({ tuning }) => tuning)));
  expect(planLeftovers(inside).length).toBeLessThan(planLeftovers(plan).length);
  expect(planNotes(inside).join()).toMatch(/inside contour/);
  expectSound(inside, outlook);
  const back = finish(setInsideContours(inside, outlook, false));
  expect(planRows(back).filter(({ insideContour }) => insideContour)).toEqual([]);
});

test('the 20 mW pieces come after the good channels, and 653–657 MHz needs the licence', () => {
  const k54 = kit('shure-axient-digital-k54:24');
  const inLicensed = (plan) =>
    planRows(plan).filter((row) => row.frequencyKhz > 653_000 && row.frequencyKhz < 657_000);
  const unlicensed = planFor(at('Los Angeles'), k54);
  expect(inLicensed(unlicensed)).toEqual([]);
  expect(planRows(unlicensed)[0]).toMatchObject({ power: '20 mW EIRP', channel: null });
  expect(planLeftovers(unlicensed)[0].text).toContain('a Part 74 licence, for 653–657 MHz');

  const licensed = planFor(at('Los Angeles', { licensed: true }), k54);
  expect(inLicensed(licensed).length).toBeGreaterThan(0);
  expect(staleUnits(licensed, at('Los Angeles'))).toEqual(inLicensed(licensed).map(({ name }) => name));
  expect(planRows(planFor(at('Casper'), kit('shure-ulx-d-j50a:2'))).map(({ power }) => power)).not.toContain(
    '20 mW EIRP',
  );
});

test.each([
  ['shure-blx-h10', /only presets. Choose one inside TV \d\d/],
  ['sennheiser-spectera-uhf', /whole TV channel. Use TV \d\d/],
  ['lectrosonics-digital-941', /prior coordination/],
])('%s gets words and no invented frequency', (id, words) => {
  const plan = planFor(at('Boise', { licensed: true }), kit(id, { usCompliant: true }));
  expect(planRows(plan)).toEqual([]);
  expect(planLeftovers(plan)[0].text).toMatch(words);
});

test('a suggested channel that turns busy is stale too', () => {
  const plan = planFor(at('Boise'), kit('shure-blx-h10', { nickname: 'Hand' }));
  const later = at('Boise', { survey: busy(plan.units[0].suggested[0].channel) });
  expect(staleUnits(plan, later)).toEqual(['Hand 1']);
  expect(staleUnits(finish(moveAffected(plan, later)), later)).toEqual([]);
});

test('an envelope is planned in the UHF TV band only, and the plan says to check the unit', () => {
  const outlook = at('Los Angeles');
  const plan = planFor(outlook, kit('sound-devices-a20-tx-spectraband:40', { nickname: 'A20' }));
  expect([...new Set(planRows(plan).map(({ channel }) => channel))].sort()).toEqual([17, 19]);
  expect(planNotes(plan).join()).toContain('outer limit for A20');
  expectSound(plan, outlook);
});

test('a scanned carrier makes one unit stale, and only that one moves unless it is locked', () => {
  const plan = planFor(at('Boise'), kit(`${LAVS}:4`, { nickname: 'Lav' }));
  const later = at('Boise', { survey: scanWith([khzOf(plan)[1]]) });
  expect(staleUnits(plan, later)).toEqual(['Lav 2']);
  expect(retuned(plan, finish(moveAffected(plan, later)))).toEqual(['Lav 2']);
  expect(planMessage(plan, later)).toContain('No longer safe: Lav 2.');
  const locked = withUnit(plan, plan.units[1].id, { locked: true });
  expect(retuned(locked, finish(moveAffected(locked, later)))).toEqual([]);
});

test('a bad frequency is replaced by the first spare', () => {
  const plan = planFor(at('Boise'), kit(`${LAVS}:4`));
  const swapped = finish(markBad(plan, at('Boise'), khzOf(plan)[0]));
  expect(khzOf(swapped)[0]).toBe(plan.spares[0].tuning.frequencyKhz);
  expect(swapped.spares).toHaveLength(1);
});

test('across locations a channel carries its worst verdict', () => {
  const [here, there] = [at('Casper'), at('Los Angeles')];
  const plan = planFor(here, kit('lectrosonics-single-block-block-21:2'), { insideContours: true });
  const both = finish(holdAcross(plan, here, [otherSiteOf(there)]));
  expectSound(both, [here, there]);
  expect(planRows(both)[0].verdict).toMatch(/^At Los Angeles, CA: /);
  expect(planNotes(both)).toContain('Also planned for Los Angeles, CA.');
});

test('changing the gear keeps names and frequencies, and wider margins move only what clashes', () => {
  const outlook = at('Casper');
  const [lavs, more] = kit(`${LAVS}:4,${LAVS}:2`, { nickname: 'Lav' });
  const first = planFor(outlook, [lavs]);
  const plan = renameUnit(first, first.units[0].id, ' Ana ');
  expect(() => renameUnit(plan, plan.units[1].id, 'Ana')).toThrow('Another unit has this name');
  const grown = finish(changeGear(plan, outlook, [lavs, more]));
  expect(grown.units.map(({ name }) => name)).toEqual(['Ana', 'Lav 2', 'Lav 3', 'Lav 4', 'Lav 1', 'Lav 5']);
  expect(retuned(plan, grown)).toEqual(['Lav 1', 'Lav 5']);
  const profile = {
    spacingKhz: 1500,
    im3TwoKhz: 100,
    im3ThreeKhz: 50,
    im5TwoKhz: 50,
    im7TwoKhz: 0,
    im9TwoKhz: 0,
  };
  const wider = finish(changeGear(plan, outlook, [{ ...lavs, profile }]));
  expectSound(wider, outlook);
  expect(retuned(plan, wider).length).toBeLessThan(4);
});

test('too many nearby frequencies are refused', () => {
  const list = (distant) =>
    Array.from({ length: 61 }, (_, i) => ({ frequencyKhz: 500_000 + 500 * i, distant }));
  const plan = planFor(at('Boise'), kit(LAVS));
  expect(() => addOthers(plan, list(false))).toThrow('the limit is 60');
  expect(addOthers(plan, list(true)).others).toHaveLength(61);
});

test('a typed list is checked against itself, the plan and the place', () => {
  const outlook = at('Los Angeles');
  const plan = planFor(outlook, kit(LAVS, { nickname: 'Lav' }));
  const check = (text, options = {}) =>
    checkList(tidyFindings(readText(text)).entries, plan, outlook, {
      withPlan: true,
      fifthOrder: false,
      ...options,
    });
  const beside = `Guest ${(khzOf(plan)[0] + 100) / 1000}`;
  expect(check(beside).conflicts).toEqual([expect.stringMatching(/Lav 1 .* and Guest .* are 100 kHz apart/)]);
  expect(check(beside, { withPlan: false })).toEqual({ conflicts: [], truncated: false, places: [] });
  expect(check('658.0\n659.0\n661.0').conflicts).toEqual([]);
  expect(check('658.0\n659.0\n661.0', { fifthOrder: true }).conflicts.join()).toContain('3A−2B');
  expect(check('473.0\n542.3\n655.0\n903.0').places).toEqual([
    expect.stringMatching(/^473.000: Used by public safety/),
    expect.stringMatching(/^542.300: .*inside .* service area/),
    expect.stringMatching(/^655.000: .*needs a licence/),
  ]);
});

describe('hand-off', () => {
  const FORMATS = ['csv', 'workbench', 'workbenchExclusions', 'wsm', 'wsmExclusions'];
  const made = () => {
    const outlook = at('Los Angeles');
    const gear = kit(
      `${BAG},shure-axient-digital-k54:2,shure-blx-h10,lectrosonics-ifb-vhf,comtek-72-series-72`,
    );
    const plan = planFor(outlook, gear, { insideContours: true });
    return { outlook, plan: renameUnit(plan, plan.units[0].id, '=Ana;') };
  };

  test('the message and the lists read back as the plan’s frequencies', () => {
    const { outlook, plan } = made();
    const lists = ['csv', 'workbench', 'wsm'].map(
      (format) => planFile(format, plan, outlook, new Date(NOW)).content,
    );
    for (const text of [planMessage(plan, outlook), ...lists]) {
      expect(tidyFindings(readText(text)).entries.map((row) => row.frequencyKhz)).toEqual(
        planRows(plan).map((row) => row.frequencyKhz),
      );
    }
    expect(lists[0]).toContain(`"'=Ana;"`);
  });

  test('every export marks the inside of a contour', () => {
    const { outlook, plan } = made();
    expect(planMessage(plan, outlook)).toMatch(/Block 21 #1: .* inside contour\)/);
    for (const format of FORMATS) {
      const { ending, content } = planFile(format, plan, outlook, new Date(NOW));
      expect(format === 'csv' ? content : ending).toMatch(/inside.contour/i);
    }
  });

  test('exclusions hold the public-safety channels and channel 37, and none of the plan', () => {
    const { outlook, plan } = made();
    const lines = planFile('wsmExclusions', plan, outlook, new Date(NOW))
      .content.trim()
      .split('\n')
      .slice(1);
    const ranges = lines.map((line) => line.split(';').slice(4, 6).map(Number));
    const isExcluded = (khz) => ranges.some(([low, high]) => khz > low && khz < high);
    expect(
      [473_000, 485_000, 509_000, 611_000, 616_500, 655_000, 681_000].filter((khz) => !isExcluded(khz)),
    ).toEqual([]);
    expect(planRows(plan).filter(({ frequencyKhz }) => isExcluded(frequencyKhz))).toEqual([]);
  });
});

test('margins are widened although other gear has nowhere to go', () => {
  const plan = planFor(at('Los Angeles'), kit(`${LAVS}:4,lectrosonics-single-block-block-21:2`));
  expect([planLeftovers(plan).length, plan.marginScale]).toEqual([2, 2]);
});

test('a plan with nothing tuned claims no wider margins, and VHF is not said to be inside a contour', () => {
  const plan = planFor(at('Los Angeles'), kit('lectrosonics-ifb-vhf'));
  expect([plan.marginScale, planLeftovers(plan)[0].text]).toEqual([
    1,
    expect.stringContaining('treated as inside'),
  ]);
});
