import type { Carrier } from '@/core/solver/problem';

/** Every broken rule, with carriers by index, found by trying all combinations. */
export function bruteForceConflicts(carriers: readonly Carrier[]) {
  const found: { kind: string; victim: number; sources: number[] }[] = [];
  const khz = carriers.map((carrier) => carrier.frequencyKhz);
  carriers.forEach(({ frequencyKhz, profile }, victim) => {
    const test = (kind: string, productKhz: number, marginKhz: number, ...sources: number[]) => {
      const distinct = Math.abs(productKhz - frequencyKhz) < marginKhz && new Set([victim, ...sources]);
      if (distinct && distinct.size === sources.length + 1) found.push({ kind, victim, sources });
    };
    for (let a = 0; a < khz.length; a++) {
      test('spacing', khz[a], profile.spacingKhz, a);
      for (let b = 0; b < khz.length; b++) {
        test('im3Two', 2 * khz[a] - khz[b], profile.im3TwoKhz, a, b);
        test('im5Two', 3 * khz[a] - 2 * khz[b], profile.im5TwoKhz, a, b);
        test('im7Two', 4 * khz[a] - 3 * khz[b], profile.im7TwoKhz, a, b);
        test('im9Two', 5 * khz[a] - 4 * khz[b], profile.im9TwoKhz, a, b);
        for (let c = 0; a < b && profile.im3ThreeKhz > 0 && c < khz.length; c++) {
          test('im3Three', khz[a] + khz[b] - khz[c], profile.im3ThreeKhz, a, b, c);
        }
      }
    }
  });
  return found;
}

export const profileOf = (spacingKhz: number, im3TwoKhz = 0, im3ThreeKhz = 0, im5TwoKhz = 0) => ({
  spacingKhz,
  im3TwoKhz,
  im3ThreeKhz,
  im5TwoKhz,
  im7TwoKhz: 0,
  im9TwoKhz: 0,
});
