import fc from 'fast-check';
import { bruteForceConflicts, profileOf } from '../../../tests/support/coordination';
import { channelRangeKhz } from '../regions/channels';
import type { RangeKhz } from '../base/ranges';
import type { Group, Plan, Problem } from './problem';
import { solve, solveInSteps } from './solve';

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
const carriersOf = (plan: Plan) =>
  plan.assignments.map((unit) => ({
    frequencyKhz: unit.frequencyKhz,
    profile: plan.margins[unit.groupIndex],
  }));
const holds = (ranges: readonly RangeKhz[], khz: number) =>
  ranges.some(([low, high]) => khz >= low && khz <= high);

function breaksRules({ fixed }: Problem, carriers: ReturnType<typeof carriersOf>) {
  return bruteForceConflicts([...fixed, ...carriers]).some(
    ({ victim, sources }) => Math.max(victim, ...sources) >= fixed.length,
  );
}

const oneOf = (...values: number[]) => fc.constantFrom(...values);
const anyProfile = fc.record({
  spacingKhz: oneOf(0, 125, 350, 400, 667),
  im3TwoKhz: oneOf(0, 33, 75, 100, 250),
  im3ThreeKhz: oneOf(0, 0, 50, 61),
  im5TwoKhz: oneOf(0, 0, 25, 90),
  im7TwoKhz: oneOf(0, 0, 0, 50, 151),
  im9TwoKhz: oneOf(0, 0, 0, 25, 150),
});

function anyProblem(spanKhz: number, maxCount: number) {
  const anyKhz = fc
    .tuple(fc.nat(spanKhz), oneOf(1, 25, 100))
    .map(([khz, step]) => 500_000 + khz - (khz % step));
  const anyRanges = fc.array(
    fc.tuple(anyKhz, anyKhz).map((pair) => pair.sort((a, b) => a - b)),
    { minLength: 1, maxLength: 3 },
  );
  const anyGroup = fc.record({
    name: fc.constant('Unit'),
    count: fc.nat(maxCount),
    tuningKhz: anyRanges,
    stepKhz: oneOf(5, 25, 100, 125),
    profile: anyProfile,
    tiersKhz: fc.array(anyRanges, { minLength: 1, maxLength: 3 }),
  });
  return fc.record({
    groups: fc.array(anyGroup, { minLength: 1, maxLength: 4 }),
    fixed: fc.array(fc.record({ frequencyKhz: anyKhz, profile: anyProfile }), { maxLength: 5 }),
    seed: fc.integer(),
    budgetMs: fc.constant(0),
    steps: fc.nat(6),
    widen: fc.boolean(),
  });
}

describe('any problem', () => {
  test('gets a plan that is tunable, allowed and passes a brute-force check', () => {
    const property = fc.property(anyProblem(20_000, 10), (asked) => {
      const plan = solve(asked);
      expect(breaksRules(asked, carriersOf(plan))).toBe(false);
      expect(new Set(frequencies(plan)).size).toBe(plan.assignments.length);
      for (const { frequencyKhz, groupIndex, tier } of plan.assignments) {
        const { tuningKhz, stepKhz, tiersKhz } = asked.groups[groupIndex];
        expect(
          holds(
            tuningKhz.filter(([low]) => (frequencyKhz - low) % stepKhz === 0),
            frequencyKhz,
          ),
        ).toBe(true);
        expect(tiersKhz.findIndex((ranges) => holds(ranges, frequencyKhz))).toBe(tier);
      }
      asked.groups.forEach(({ count, profile }, index) => {
        expect(
          [...plan.assignments, ...plan.unplaced].filter((unit) => unit.groupIndex === index),
        ).toHaveLength(count);
        for (const key in profile)
          expect(plan.margins[index][key]).toBe(Math.ceil(profile[key] * plan.marginScale));
      });
    });
    fc.assert(property, { seed: 5, numRuns: 250 });
  });

  test('leaves a unit out only when no frequency is left for it', () => {
    const property = fc.property(anyProblem(2500, 4), (asked) => {
      const plan = solve(asked);
      const taken = [...asked.fixed, ...carriersOf(plan)];
      for (const index of new Set(plan.unplaced.map((unit) => unit.groupIndex))) {
        const { tuningKhz, stepKhz, tiersKhz, profile } = asked.groups[index];
        for (const [low, high] of tuningKhz) {
          for (let frequencyKhz = low; frequencyKhz <= high; frequencyKhz += stepKhz) {
            if (
              !holds(tiersKhz.flat(), frequencyKhz) ||
              taken.some((other) => other.frequencyKhz === frequencyKhz)
            )
              continue;
            expect(breaksRules({ ...asked, fixed: taken }, [{ frequencyKhz, profile }])).toBe(true);
          }
        }
      }
    });
    fc.assert(property, { seed: 6, numRuns: 150 });
  });
});

test.each([
  ['five channels', channels(15, 19, 23, 27, 30), 50, 27],
  ['five channels', channels(15, 19, 23, 27, 30), 0, 55],
  ['block 21', [[537_600, 563_100]], 50, 20],
  ['block 21', [[537_600, 563_100]], 0, 38],
  ['the TV band', TV_BAND, 50, 43],
  ['the TV band', TV_BAND, 0, 115],
])('fills %s (%j) with an A+B−C margin of %i to at least %i', (_, ranges, im3ThreeKhz, least) => {
  const plan = solve(
    problem([group({ count: 'max', profile: profileOf(350, 100, im3ThreeKhz), tiersKhz: [ranges] })], {
      steps: 250,
    }),
  );
  expect(plan.assignments.length).toBeGreaterThanOrEqual(least);
  expect(plan.unplaced).toEqual([]);
  expect(bruteForceConflicts(carriersOf(plan))).toEqual([]);
});

test.each([1, 2, 3, 4, 5])('seed %i places a kit that fills five channels in a short search', (seed) => {
  const kit = [group({ count: 27, tiersKhz: [channels(15, 19, 23, 27, 30)] })];
  const plan = solve(problem(kit, { seed, steps: 80 }));
  expect([plan.unplaced, bruteForceConflicts(carriersOf(plan))]).toEqual([[], []]);
});

test('a long search of a crowded kit keeps the rules, and serves numbers before `max`', () => {
  const tiersKhz = [channels(20, 23)];
  const fixed = [{ frequencyKhz: 507_025, profile: ANALOGUE }];
  const groups = [
    group({ count: 6, stepKhz: 125, profile: profileOf(500, 150, 50), tiersKhz }),
    group({ count: 'max', stepKhz: 5, profile: profileOf(400, 75), tiersKhz }),
  ];
  const asked = problem(groups, { fixed, steps: 600 });
  const plan = solve(asked);
  expect([plan.unplaced, breaksRules(asked, carriersOf(plan))]).toEqual([[], false]);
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

test('reports progress up to the whole budget', () => {
  const progress = [...solveInSteps(problem([group({ count: 40, tiersKhz: [channels(20, 22)] })]))];
  const fractions = progress.map(({ fraction }) => fraction);
  expect(progress.length).toBeGreaterThanOrEqual(30);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(progress[progress.length - 1]).toMatchObject({ wanted: 40 });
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
  const asked = problem([group({ tiersKhz: [channels(19)] })], { fixed });
  const plan = solve(asked);
  expect([plan.assignments.length, breaksRules(asked, carriersOf(plan))]).toEqual([4, false]);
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
  expect(() => solve(problem(Array(3).fill(group({ count: 1000 }))))).toThrow(/3000 units/);
});
