import fc from 'fast-check';
import { breaksRules, profileOf } from '../../../tests/support/coordination';
import { finish } from '../base/steps';
import { groupGrid } from './grid';
import { addSource, OutOfWork, removeSource } from './board';
import { createGround, createLayout, fixedSource } from './layout';
import { forEachOpen, isOpen, roomLeft, soleBlockers } from './pool';
import { createSite } from './terms';

// Pools remember their blocks and lend them to each other, so they are asked after every change.
test('after carriers come and go, exactly the frequencies that would break a rule are blocked', () => {
  const oneOf = fc.constantFrom;
  const terms = {
    slots: oneOf(undefined, undefined, ['1', '2'], ['2', '3'], ['3', '1']),
    profile: fc.record({
      spacingKhz: oneOf(0, 60),
      im3TwoKhz: oneOf(0, 50, 50, 76),
      im3ThreeKhz: oneOf(0, 0, 0, 50, 51),
      im5TwoKhz: oneOf(0, 0, 0, 100),
      im7TwoKhz: oneOf(0, 0, 0, 51),
      im9TwoKhz: oneOf(0, 0, 0, 150),
      filterKhz: oneOf(undefined, 600, 600, 600, 1010),
    }),
  };
  const anyKhz = fc
    .tuple(fc.nat(30), oneOf(0, 0, 0, 0, 25, 1))
    .map(([step, off]) => 500_000 + 50 * step + off);
  const anyCarriers = fc.array(fc.record({ frequencyKhz: anyKhz, stays: fc.boolean(), ...terms }), {
    minLength: 4,
    maxLength: 8,
  });
  const tuningKhz = [[500_200, 502_000]];
  const allKhz = Array.from({ length: 37 }, (_, step) => 500_200 + 50 * step);
  const anyGroups = fc.array(fc.record(terms), { minLength: 2, maxLength: 2 });
  const property = fc.property(anyGroups, anyCarriers, (groups, carriers) => {
    const site = createSite();
    const grids = [...groups, ...carriers].map((group, index) =>
      groupGrid(
        { ...group, count: 1, tuningKhz, tiersKhz: [tuningKhz], stepKhz: 50 },
        index,
        site.termsOf(group),
      ),
    );
    const { board, pools } = createLayout(grids, finish(createGround(site, grids, [], { work: 0 })));
    const sources = carriers.map((carrier) => ({ ...carrier, ...fixedSource(site, carrier) }));
    function check(on) {
      groups.forEach((group, index) => {
        const fits = (frequencyKhz, fixed = on) => !breaksRules({ fixed }, [{ ...group, frequencyKhz }]);
        const openKhz = [];
        forEachOpen(pools[index], (khz) => openKhz.push(khz));
        expect(openKhz).toEqual(allKhz.filter((khz) => fits(khz)));
        expect(allKhz.filter((khz) => isOpen(pools[index], khz))).toEqual(openKhz);
        const closedKhz = allKhz.findLast((khz) => !openKhz.includes(khz));
        if (!closedKhz) return;
        const sole = on.filter((one) =>
          fits(
            closedKhz,
            on.filter((other) => other !== one),
          ),
        );
        expect(new Set(soleBlockers(pools[index], closedKhz))).toEqual(new Set(sole));
      });
    }
    for (const source of sources) addSource(board, source);
    check(sources);
    for (const source of sources) if (!source.stays) removeSource(board, source);
    check(sources.filter(({ stays }) => stays));
  });
  // At the filter's very edge, around a carrier that has no margin.
  const guarded = { profile: { ...profileOf(60, 50), filterKhz: 600 } };
  const pair = [
    { ...guarded, frequencyKhz: 500_000, stays: false },
    { profile: { ...guarded.profile, im3TwoKhz: 0 }, frequencyKhz: 500_300, stays: true },
  ];
  fc.assert(property, { seed: 9, numRuns: 150, examples: [[[guarded, guarded], pair]] });
});

test('a hunt through closed spectrum stops where the work runs out, and can go on later', () => {
  const [site, profile, tuningKhz] = [createSite(), profileOf(400, 100, 50), [[500_000, 520_000]]];
  const group = { count: 1, tuningKhz, tiersKhz: [tuningKhz], stepKhz: 25, profile };
  const grids = [groupGrid(group, 0, site.termsOf(group))];
  const fixed = Array.from({ length: 41 }, (_, index) =>
    fixedSource(site, { frequencyKhz: 500_000 + 500 * index, profile }),
  );
  const effort = { work: 0 };
  const [pool] = createLayout(grids, finish(createGround(site, grids, fixed, effort))).pools;
  effort.mostWork = effort.work + 500;
  expect(() => roomLeft(pool)).toThrow(OutOfWork);
  expect(effort.work).toBeLessThan(effort.mostWork + 100);
  effort.mostWork = undefined;
  expect(roomLeft(pool)).toBe(0);
});
