import fc from 'fast-check';
import { breaksRules, profileOf } from '../../../tests/support/coordination';
import { addLane, addSource, LEAST_TAG, removeSource, type Board } from './board';
import { createSite } from './terms';

// One carrier counts a rule in and another may count it out, perhaps by another path through the code.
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
  });
  const property = fc.property(fc.record(terms), anyCarriers, (group, carriers) => {
    const site = createSite();
    const board: Board = { site, lanes: [], zones: [], effort: { work: 0 } };
    addLane(board, { terms: site.termsOf(group), lowKhz: 500_200, highKhz: 502_000, stepKhz: 50 });
    const sources = carriers.map((carrier, i) => ({
      ...carrier,
      terms: site.termsOf(carrier),
      tag: LEAST_TAG + i,
    }));
    for (const source of sources) addSource(board, source);
    for (const source of sources) if (!source.stays) removeSource(board, source);
    const fixed = carriers.filter(({ stays }) => stays);
    const [{ blocks }] = board.lanes;
    expect(blocks.map(Boolean)).toEqual(
      blocks.map((_, cell) => breaksRules({ fixed }, [{ ...group, frequencyKhz: 500_200 + 50 * cell }])),
    );
  });
  // At the filter's very edge, around a carrier that has no margin.
  const guarded = { profile: { ...profileOf(60, 50), filterKhz: 600 } };
  const pair = [
    { ...guarded, frequencyKhz: 500_000, stays: false },
    { profile: { ...guarded.profile, im3TwoKhz: 0 }, frequencyKhz: 500_300, stays: true },
  ];
  fc.assert(property, { seed: 9, numRuns: 150, examples: [[guarded, pair]] });
});
