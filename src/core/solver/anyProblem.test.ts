import fc from 'fast-check';
import { anyApart, anyPresence } from '../../../tests/support/anyPresence';
import { breaksRules, carriersOf } from '../../../tests/support/coordination';
import type { RangeKhz } from '../base/ranges';
import type { Carrier, Group, Problem } from './problem';
import { solve } from './solve';

const oneOf = fc.constantFrom;
const anyProfile = fc.record({
  spacingKhz: oneOf(0, 125, 350, 400, 667),
  im3TwoKhz: oneOf(0, 25, 33, 75, 100, 250),
  im3ThreeKhz: oneOf(0, 0, 50, 61),
  im5TwoKhz: oneOf(0, 0, 25, 90),
  im7TwoKhz: oneOf(0, 0, 0, 50, 151),
  im9TwoKhz: oneOf(0, 0, 0, 25, 150),
  filterKhz: oneOf(undefined, undefined, 510, 1000, 1000, 6000),
});

function anyProblem(spanKhz: number, maxCount: number) {
  const anyKhz = fc
    .tuple(fc.noBias(fc.nat(spanKhz)), oneOf(1, 25, 25, 100, 100))
    .map(([khz, step]) => 500_000 + khz - (khz % step));
  const anyRanges = fc.array(
    fc.tuple(anyKhz, anyKhz).map((pair) => pair.sort((a, b) => a - b)),
    { minLength: 1, maxLength: 3 },
  );
  const anyPresets = fc.array(anyKhz.map((khz) => [khz, khz]));
  const anyGroup = fc.record({
    name: fc.constant('Unit'),
    count: fc.nat(maxCount),
    firstCount: oneOf(undefined, undefined, 1, 3),
    tuningKhz: fc.oneof(anyRanges, anyPresets, fc.constant([[500_000, 500_000 + spanKhz]])),
    stepKhz: oneOf(5, 25, 25, 100, 125),
    profile: anyProfile,
    tiersKhz: fc.array(anyRanges, { minLength: 1, maxLength: 3 }),
    ...anyPresence,
  });
  return fc.record({
    groups: fc.array(anyGroup, { minLength: 1, maxLength: 5 }),
    fixed: fc.array(fc.record({ frequencyKhz: anyKhz, profile: anyProfile, ...anyPresence }), {
      maxLength: 5,
    }),
    apart: anyApart,
    seed: fc.integer(),
    budgetMs: fc.constant(0),
    steps: oneOf(0, 0, 1, 1, 2, 3, 5, 20),
    widen: fc.boolean(),
  });
}

const holds = (ranges: readonly RangeKhz[], khz: number) =>
  ranges.some(([low, high]) => khz >= low && khz <= high);

/** Whether one more unit of the group fits among `fixed`, in any of its first so many tiers. */
function hasRoom({ apart }: Problem, group: Group, fixed: Carrier[], tiers = Infinity) {
  const allowed = group.tiersKhz.slice(0, tiers).flat();
  return group.tuningKhz.some(([low, high]) => {
    for (let frequencyKhz = low; frequencyKhz <= high; frequencyKhz += group.stepKhz) {
      if (holds(allowed, frequencyKhz) && !breaksRules({ fixed, apart }, [{ ...group, frequencyKhz }]))
        return true;
    }
    return false;
  });
}

test('every plan is tunable, allowed and passes a brute-force check', () => {
  const property = fc.property(anyProblem(20_000, 10), (asked) => {
    const plan = solve(asked);
    expect(breaksRules(asked, carriersOf(asked, plan))).toBe(false);
    for (const { frequencyKhz, groupIndex, tier } of plan.assignments) {
      const { tuningKhz, stepKhz, tiersKhz } = asked.groups[groupIndex];
      const onGrid = tuningKhz.filter(([low]) => (frequencyKhz - low) % stepKhz === 0);
      expect(holds(onGrid, frequencyKhz)).toBe(true);
      expect(tiersKhz.findIndex((ranges) => holds(ranges, frequencyKhz))).toBe(tier);
    }
    asked.groups.forEach(({ count, profile: { filterKhz, ...distances } }, index) => {
      const units = [...plan.assignments, ...plan.unplaced].filter((unit) => unit.groupIndex === index);
      expect(units).toHaveLength(count);
      const widened = Object.entries(distances).map(([name, khz]) => [
        name,
        Math.ceil(khz * plan.marginScale),
      ]);
      expect(plan.margins[index]).toEqual({ ...Object.fromEntries(widened), filterKhz });
    });
  });
  fc.assert(property, { seed: 5, numRuns: 120 });
});

test('a unit is left out, or in a later tier, only when no better frequency is left for it', () => {
  const property = fc.property(anyProblem(2500, 4), (asked) => {
    const plan = solve({ ...asked, widen: false });
    const taken = [...carriersOf(asked, plan), ...asked.fixed];
    for (const index of new Set(plan.unplaced.map((unit) => unit.groupIndex))) {
      expect(hasRoom(asked, asked.groups[index], taken)).toBe(false);
    }
    plan.assignments.forEach(({ groupIndex, tier }, index) => {
      const others = taken.filter((_, i) => i !== index);
      expect(hasRoom(asked, asked.groups[groupIndex], others, tier)).toBe(false);
    });
  });
  fc.assert(property, { seed: 6, numRuns: 100 });
});

test('no unit holds room that a starred one, or a group with a far smaller share, could use', () => {
  const property = fc.property(anyProblem(1500, 5), (asked) => {
    const plan = solve({ ...asked, widen: false });
    const taken = [...carriersOf(asked, plan), ...asked.fixed];
    const groups = asked.groups.map((group, index) => ({
      ...group,
      firstCount: group.firstCount ?? 0,
      placed: plan.assignments.filter((unit) => unit.groupIndex === index).length,
    }));
    plan.assignments.forEach(({ groupIndex }, index) => {
      const owner = groups[groupIndex];
      if (owner.placed <= owner.firstCount) return;
      const others = taken.filter((_, i) => i !== index);
      for (const group of groups.filter(({ placed, count }) => placed < count)) {
        const isOwed =
          group.placed < group.firstCount ||
          (group.placed + 1) / group.count <= (owner.placed - 1) / owner.count;
        if (isOwed) expect(hasRoom(asked, group, others)).toBe(false);
      }
    });
  });
  fc.assert(property, { seed: 8, numRuns: 100 });
});
