import { breaksRules, carriersOf, profileOf } from '../../../tests/support/coordination';
import { channelRangeKhz } from '../regions/channels';
import type { RangeKhz } from '../base/ranges';
import { findConflicts } from './conflicts';
import type { Group, Plan, Problem } from './problem';
import { solve } from './solve';
import { solveInSteps } from './solveInSteps';

const TV_BAND: RangeKhz[] = [[470_000, 608_000]];
const ANALOGUE = profileOf(350, 100, 50);
const channels = (...numbers: number[]) => numbers.map(channelRangeKhz);
const group = (changes: Partial<Group>): Group => ({
  name: 'Lav',
  count: 4,
  tuningKhz: TV_BAND,
  stepKhz: 25,
  profile: ANALOGUE,
  tiersKhz: [TV_BAND],
  ...changes,
});
const problem = (groups: Group[], changes: Partial<Problem> = {}): Problem => ({
  groups,
  fixed: [],
  seed: 1,
  budgetMs: 0,
  steps: 30,
  ...changes,
});
const frequencies = (plan: Plan) => plan.assignments.map((unit) => unit.frequencyKhz);
const counts = ({ margins, assignments }: Plan) =>
  margins.map((_, index) => assignments.filter((unit) => unit.groupIndex === index).length);

function solveAndCheck(asked: Problem) {
  const plan = solve(asked);
  expect(breaksRules(asked, carriersOf(asked, plan))).toBe(false);
  return plan;
}

test.each([
  ['five channels', channels(15, 19, 23, 27, 30), 50, 27],
  ['five channels', channels(15, 19, 23, 27, 30), 0, 55],
  ['block 21', [[537_600, 563_100]], 50, 20],
  ['block 21', [[537_600, 563_100]], 0, 38],
  ['the TV band', TV_BAND, 50, 43],
  ['the TV band', TV_BAND, 0, 115],
])('fills %s (%j) with an A+B−C margin of %i to at least %i', (_, ranges, im3ThreeKhz, least) => {
  const plan = solveAndCheck(
    problem([group({ count: 'max', profile: profileOf(350, 100, im3ThreeKhz), tiersKhz: [ranges] })], {
      steps: 60,
    }),
  );
  expect(plan.assignments.length).toBeGreaterThanOrEqual(least);
  expect(plan.unplaced).toEqual([]);
});

test.each([1, 2, 3, 4, 5])('seed %i places a kit that fills five channels in a short search', (seed) => {
  const kit = [group({ count: 27, tiersKhz: [channels(15, 19, 23, 27, 30)] })];
  expect(solveAndCheck(problem(kit, { seed, steps: 80 })).unplaced).toEqual([]);
});

test('a long search of a crowded kit keeps the rules, and serves numbers before `max`', () => {
  const tiersKhz = [channels(20, 23)];
  const fixed = [{ frequencyKhz: 507_025, profile: ANALOGUE }];
  const groups = [
    group({ count: 6, stepKhz: 125, profile: profileOf(500, 150, 50), tiersKhz }),
    group({ count: 'max', stepKhz: 5, profile: profileOf(400, 75), tiersKhz }),
  ];
  expect(solveAndCheck(problem(groups, { fixed, steps: 200 })).unplaced).toEqual([]);
});

test('a timed run is repeated by its seed and step count', () => {
  const asked = problem([group({ count: 'max', tiersKhz: [channels(20, 22)] })], {
    steps: undefined,
    budgetMs: 30,
  });
  const timed = solve(asked);
  expect(solve({ ...asked, steps: timed.steps })).toEqual(timed);
});

test('stops without searching when everything is placed', () => {
  const plan = solve(problem([group({ count: 14 })], { steps: 1000 }));
  expect([plan.assignments.length, plan.steps]).toEqual([14, 0]);
});

test('a search may earn its steps by what it places, and gives up at once on a whole plan that cannot be', () => {
  const crowd = group({ count: 40, tiersKhz: [channels(20)] });
  const earning = solve(problem([crowd], { steps: (placed) => placed }));
  expect(earning.steps).toBe(earning.assignments.length);
  expect(solve(problem([crowd], { wholeOnly: true }))).toMatchObject({ steps: 0, assignments: [] });
});

test('reports progress up to the whole budget', () => {
  const fractions = [...solveInSteps(problem([group({ count: 40, tiersKhz: [channels(20, 22)] })]))];
  expect(fractions.length).toBeGreaterThanOrEqual(30);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeGreaterThan(0.95);
});

test('counts the grid from the low edge of the tuning range, and uses range edges', () => {
  const tuningKhz: RangeKhz[] = [[470_110, 470_900]];
  const plan = solve(
    problem([group({ count: 2, stepKhz: 100, tuningKhz, tiersKhz: [[[470_110, 470_510]]] })]),
  );
  expect(frequencies(plan)).toEqual([470_110, 470_510]);
});

test('packs gear with no margins on an even grid', () => {
  const plan = solve(problem([group({ count: 'max', profile: profileOf(600), tiersKhz: [channels(20)] })]));
  expect(frequencies(plan)).toEqual(Array.from({ length: 11 }, (_, i) => 506_000 + 600 * i));
});

test.each([20, 'max'] as const)('a flexible group of %s leaves a scarce group its room', (count) => {
  const scarce = group({ name: 'Boom', count: 5, stepKhz: 100, tuningKhz: [[470_100, 473_500]] });
  const plan = solve(problem([group({ count }), scarce]));
  expect(plan.unplaced).toEqual([]);
});

test('uses a later tier only when the earlier is full', () => {
  const tiers = (count: number) =>
    solve(problem([group({ count, tiersKhz: [channels(30), channels(15), channels(20)] })])).assignments.map(
      (unit) => unit.tier,
    );
  expect(tiers(6)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(new Set(tiers(13))).toEqual(new Set([0, 1]));
});

test('plans around fixed carriers that conflict among themselves', () => {
  const fixed = [500_000, 500_100, 500_200].map((frequencyKhz) => ({ frequencyKhz, profile: ANALOGUE }));
  expect(counts(solveAndCheck(problem([group({ tiersKhz: [channels(19)] })], { fixed })))).toEqual([4]);
});

test('searches without fault when fixed carriers leave room for nothing', () => {
  const fixed = [{ frequencyKhz: 500_100, profile: ANALOGUE }];
  expect(counts(solve(problem([group({ tiersKhz: [[[500_000, 500_400]]] })], { fixed })))).toEqual([0]);
});

test('widens margins only as far as the tiers in use allow', () => {
  const widened = (count: number) =>
    solve(problem([group({ count, tiersKhz: [channels(30), channels(15)] })], { widen: true }));
  expect(widened(3)).toMatchObject({ marginScale: 2, margins: [profileOf(700, 200, 100)] });
  expect(widened(9).assignments.every((unit) => unit.tier === 0)).toBe(true);
  expect(widened(9).marginScale).toBeLessThan(2);
});

test.each([
  ['noSpectrum', { tuningKhz: [[620_000, 630_000]] }, /another band/],
  ['spacing', { tiersKhz: [[[500_000, 500_400]]] }, /350 kHz/],
  [
    'intermodulation',
    { count: 3, tiersKhz: [[500_000, 501_000, 502_000].map((khz) => [khz, khz])] },
    /A\+B-C/,
  ],
])('explains a shortfall of %s', (cause, changes, advice) => {
  const { unplaced } = solve(problem([group(changes)]));
  expect(unplaced[0]).toMatchObject({ group: 'Lav', cause, reason: expect.stringMatching(advice) });
});

describe('a shortage', () => {
  // Each channel holds 12 of these.
  const even = (changes: Partial<Group>) =>
    group({ profile: profileOf(525), tiersKhz: [channels(20)], ...changes });

  test.each([0, 40])('is shared in proportion, after starred units, in %i steps', (steps) => {
    const shares = (...kit: Partial<Group>[]) => counts(solveAndCheck(problem(kit.map(even), { steps })));
    expect(shares({ count: 10 }, { count: 10 })).toEqual([6, 6]);
    expect(shares({ count: 4 }, { count: 12 }, { count: 8 })).toEqual([2, 6, 4]);
    expect(shares({ count: 10 }, { count: 10, firstCount: 9 })).toEqual([3, 9]);
    expect(shares({ count: 3 }, { count: 8, firstCount: 8 }, { count: 8, firstCount: 8 })).toEqual([0, 6, 6]);
    expect(shares({ count: 20 }, { count: 10, tiersKhz: [channels(30)] })).toEqual([12, 10]);
  });

  test('does not starve gear that needs more room, to raise the total', () => {
    const kit = [even({ count: 20, profile: profileOf(300) }), even({ count: 20, profile: profileOf(600) })];
    expect(counts(solveAndCheck(problem(kit)))[1]).toBeGreaterThanOrEqual(5);
  });

  test('spares starred units that only a search can place', () => {
    const tiersKhz = [channels(15, 19, 23, 27, 30)];
    const kit = [
      group({ count: 20, profile: profileOf(200), tiersKhz }),
      group({ count: 30, firstCount: 27, tiersKhz }),
    ];
    expect(counts(solveAndCheck(problem(kit, { steps: 300 })))[1]).toBeGreaterThanOrEqual(27);
  });
});

describe('on three evenly spaced presets', () => {
  const tuningKhz = [500_000, 501_000, 502_000].map((khz): RangeKhz => [khz, khz]);
  const placed = (kit: Partial<Group>[], apart?: Problem['apart']) =>
    solveAndCheck(
      problem(
        kit.map((changes) => group({ count: 3, tuningKhz, ...changes })),
        { apart },
      ),
    ).assignments.length;

  test('zones share no products, and no frequency unless they are apart', () => {
    expect(placed([{ zone: 'Main' }, { zone: 'Main' }])).toBe(2);
    expect(placed([{ zone: 'Main' }, { zone: 'Tent' }])).toBe(3);
    expect(placed([{ zone: 'Main' }, { zone: 'Tent' }], [['Tent', 'Main']])).toBe(4);
  });

  test('a product needs all of its carriers in one slot', () => {
    const acts = (...times: string[]) => times.map((slots) => ({ count: 1, slots: [...slots] }));
    expect(placed(acts('ab', 'bc', 'ca'))).toBe(3);
    expect(placed(acts('ab', 'bc', 'b'))).toBe(2);
    expect(placed(acts('a', 'b', 'c', 'd'))).toBe(4);
  });

  test('a filter keeps out only the sources beyond it', () => {
    expect(placed([{ profile: { ...ANALOGUE, filterKhz: 2000 } }])).toBe(2);
    expect(placed([{ profile: { ...ANALOGUE, filterKhz: 1999 } }])).toBe(3);
  });
});

test('fits two filtered zones around a third', () => {
  const profile = { ...profileOf(350, 75), filterKhz: 70_000 };
  const fixed = Array.from({ length: 40 }, (_, i) => ({
    frequencyKhz: 470_000 + 25 * ((i * i * 7919) % 5521),
    profile,
  }));
  const asked = problem(
    ['Main', 'Tent'].map((zone) => group({ count: 'max', zone, profile })),
    { fixed, steps: 60 },
  );
  const plan = solve(asked);
  const { conflicts } = findConflicts([...fixed, ...carriersOf(asked, plan)]);
  expect(conflicts).toEqual(findConflicts(fixed).conflicts);
  expect(Math.min(...counts(plan))).toBeGreaterThanOrEqual(125);
});

test('places a festival of 192 in five channels by reusing frequencies', () => {
  const tiersKhz = [channels(15, 19, 23, 27, 30)];
  const kit = ['Main', 'Tent', 'Club'].flatMap((zone) => [
    group({ zone, tiersKhz }),
    ...[...'123456'].map((slot) => group({ count: 10, zone, slots: [slot], tiersKhz })),
  ]);
  const carriers = carriersOf(problem(kit), solve(problem(kit)));
  expect([carriers.length, findConflicts(carriers).conflicts]).toEqual([192, []]);
});

test('plans several groups of presets over many small tiers', () => {
  const presetsKhz = Array.from({ length: 150 }, (_, i) => 470_125 + 25 * ((i * i * 7919) % 5503));
  const tuningKhz = presetsKhz.map((khz): RangeKhz => [khz, khz]);
  const tiersKhz = Array.from({ length: 138 }, (_, i): RangeKhz[] => [
    [470_000 + 1000 * i, 470_999 + 1000 * i],
  ]);
  const plan = solveAndCheck(problem(Array(4).fill(group({ tuningKhz, stepKhz: 1, tiersKhz }))));
  expect(frequencies(plan).filter((khz) => presetsKhz.includes(khz))).toHaveLength(16);
});

test('refuses absurd problems', () => {
  const wide: RangeKhz[] = [[25_000, 9_000_000]];
  const fixed = Array.from({ length: 900 }, (_, i) => ({
    frequencyKhz: 470_000 + 100 * i,
    profile: ANALOGUE,
  }));
  expect(() => solve(problem([group({ stepKhz: 1, tuningKhz: wide, tiersKhz: [wide] })]))).toThrow(
    /too many frequencies/,
  );
  expect(() => solve(problem([group({})], { fixed }))).toThrow(/900 fixed frequencies/);
  const acts = Array.from({ length: 200 }, (_, act) => group({ slots: [`${act}`] }));
  expect(() => solve(problem(acts, { fixed: fixed.slice(0, 400) }))).toThrow(/400 fixed frequencies/);
  expect(() => solve(problem(Array(3).fill(group({ count: 1000 }))))).toThrow(/3000 units/);
});

test('a house mic is planned around any number of acts that are never on together', () => {
  const fixed = Array.from({ length: 600 }, (_, index) => ({
    frequencyKhz: 470_000 + 500 * (index % 12) ** 2,
    profile: ANALOGUE,
    slots: [`${Math.floor(index / 12)}`],
  }));
  const asked = problem([group({ count: 1 })], { fixed });
  const carriers = carriersOf(asked, solve(asked));
  expect(carriers).toHaveLength(1);
  // Every act has the same frequencies.
  expect(breaksRules({ fixed: fixed.slice(0, 12) }, carriers)).toBe(false);
});
