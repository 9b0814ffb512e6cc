import fc from 'fast-check';
import { anyApart, anyPresence } from '../../../tests/support/anyPresence';
import { bruteForceConflicts, profileOf } from '../../../tests/support/coordination';
import { conflictsAmong, explainConflict, findConflicts } from './conflicts';

const analogue = (...khz: number[]) =>
  khz.map((frequencyKhz) => ({ frequencyKhz, profile: profileOf(400, 100, 50) }));

test('finds exactly what brute force finds', () => {
  const margin = fc.constantFrom(0, 50, 75, 400);
  const carrier = fc.record({
    frequencyKhz: fc.nat(160).map((step) => 500_000 + 25 * step),
    profile: fc.record({
      spacingKhz: margin,
      im3TwoKhz: margin,
      im3ThreeKhz: margin,
      im5TwoKhz: margin,
      im7TwoKhz: margin,
      im9TwoKhz: margin,
      filterKhz: fc.constantFrom(undefined, undefined, 500, 2000),
    }),
    ...anyPresence,
  });
  const key = (kind: string, victim: number, [a, b, c]: number[]) => {
    if (kind === 'spacing') return [kind, ...[victim, a].sort()].join();
    return [kind, victim, ...(kind === 'im3Three' ? [a, b].sort() : [a, b]), c].join();
  };
  const property = fc.property(
    fc.array(carrier, { maxLength: 14, size: 'max' }),
    anyApart,
    (carriers, apart) => {
      const expected = new Set(
        bruteForceConflicts(carriers, apart).map(({ kind, victim, sources }) => key(kind, victim, sources)),
      );
      const found = findConflicts(carriers, { apart }).conflicts.map((one) =>
        key(one.kind, one.victimIndex, one.sourceIndexes),
      );
      expect(found.sort()).toEqual([...expected].sort());
      const isWanted = (index: number) => index < 2;
      const isOfWanted = ({ victimIndex, sourceIndexes }) => [victimIndex, ...sourceIndexes].some(isWanted);
      expect([...conflictsAmong(carriers, apart, isWanted)].filter(isOfWanted)).toEqual(
        findConflicts(carriers, { apart }).conflicts.filter(isOfWanted),
      );
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('a product exactly at its margin passes', () => {
  expect(findConflicts(analogue(500_000, 500_400, 500_900)).conflicts).toEqual([]);
  expect(findConflicts(analogue(500_000, 500_400, 500_899)).conflicts).toMatchObject([
    { kind: 'im3Two', victimKhz: 500_000, sourcesKhz: [500_400, 500_899] },
    { kind: 'im3Two', victimKhz: 500_899, sourcesKhz: [500_400, 500_000] },
  ]);
});

test('explains conflicts by name, or by frequency where there is none', () => {
  const explain = (...khz: number[]) =>
    explainConflict(findConflicts(analogue(...khz)).conflicts[0], ['Boom', 'Lav 1']);
  expect(explain(500_000, 500_000)).toBe(
    'Boom (500.000) and Lav 1 (500.000) are on the same frequency, and need 400 kHz between them.',
  );
  expect(explain(500_000, 501_000, 502_025)).toBe(
    'Lav 1 (501.000) and 502.025 mix to make 499.975 (2A−B), 25 kHz from Boom (500.000), which needs 100 kHz clear.',
  );
});

test('bounds its output and its input', () => {
  const evenly = (length: number) => analogue(...Array.from({ length }, (_, i) => 470_000 + 400 * i));
  const { conflicts, truncated } = findConflicts(evenly(300), { limit: 50 });
  expect([conflicts.length, truncated]).toEqual([50, true]);
  expect(() => findConflicts(evenly(4001))).toThrow(/limit is 4000/);
});
