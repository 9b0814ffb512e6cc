import fc from 'fast-check';
import { breaksRules, profileOf } from '../../../tests/support/coordination';
import { finish } from '../base/steps';
import { shortestChain } from './chain';
import { groupGrid } from './grid';
import { createGround, createLayout, place } from './layout';
import { fill, inTurn } from './moves';
import { createSite } from './terms';

function layoutOf(profile, count, ...tunings) {
  const site = createSite();
  const grids = tunings.map((tuningKhz, index) =>
    groupGrid(
      { count, profile, tuningKhz, tiersKhz: [tuningKhz], stepKhz: 25 },
      index,
      site.termsOf({ profile }),
    ),
  );
  return createLayout(grids, finish(createGround(site, grids, [], { work: 0 })));
}

test('units make way in turn, by the shortest chain, unless the work runs out', () => {
  function chainAmong(mostWork, ...choices) {
    const tunings = choices.map((mhz) => mhz.map((each) => [each * 1000, each * 1000]));
    const layout = layoutOf(profileOf(350), 1, ...tunings);
    for (const pool of layout.pools.slice(1)) place(layout, pool, choices[pool.index][0] * 1000);
    const chain = finish(shortestChain(layout, layout.pools[0], mostWork));
    return chain && chain.map(({ frequencyKhz }) => frequencyKhz / 1000);
  }
  expect(chainAmong(Infinity, [500], [500, 501], [501, 502], [502, 503])).toEqual([500, 501, 502, 503]);
  expect(chainAmong(Infinity, [500, 502], [500, 501], [501, 502], [502, 503])).toEqual([502, 503]);
  expect(chainAmong(Infinity, [500], [500, 501], [501, 500])).toBeNull();
  expect(chainAmong(0, [500], [500, 501])).toBeNull();
});

test('a chain adds one unit to a full plan, moves none twice and breaks no rule', () => {
  let found = 0;
  const property = fc.property(
    fc.integer({ min: 3000, max: 12_000 }),
    fc.boolean(),
    (widthKhz, isAnalogue) => {
      const profile = profileOf(350, 100, isAnalogue ? 50 : 0);
      const layout = layoutOf(profile, 40, [[500_000, 500_000 + widthKhz]], [[502_000, 516_000]]);
      finish(fill(layout, inTurn));
      const before = [...layout.placements];
      const chain = finish(shortestChain(layout, layout.pools[0], 300_000));
      if (!chain) return;
      found++;
      const after = [
        ...before.filter((unit) => chain.every(({ displaced }) => displaced !== unit)),
        ...chain,
      ];
      expect(after).toHaveLength(before.length + 1);
      expect(
        breaksRules(
          { fixed: [] },
          after.map(({ frequencyKhz }) => ({ frequencyKhz, profile })),
        ),
      ).toBe(false);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 30 });
  expect(found).toBeGreaterThan(5);
});
