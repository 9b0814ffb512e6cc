import type { Carrier, Plan, Problem, ZonePair } from '@/core/solver/problem';

const zoneOf = (carrier: Carrier) => carrier.zone ?? '';

function allOnTogether(carriers: Carrier[]) {
  const timed = carriers.flatMap(({ slots }) => (slots?.length ? [slots] : []));
  return timed.length === 0 || timed[0].some((slot) => timed.every((slots) => slots.includes(slot)));
}

function ruleApplies(kind: string, victim: Carrier, sources: Carrier[], apart: readonly ZonePair[]) {
  const isHeard = (source: Carrier) =>
    zoneOf(source) === zoneOf(victim) &&
    Math.abs(source.frequencyKhz - victim.frequencyKhz) <= (victim.profile.filterKhz ?? Infinity);
  const isNear = (source: Carrier) =>
    zoneOf(source) === zoneOf(victim) ||
    !apart.some((pair) => pair.includes(zoneOf(source)) && pair.includes(zoneOf(victim)));
  return sources.every(kind === 'spacing' ? isNear : isHeard) && allOnTogether([victim, ...sources]);
}

/** Every broken rule, with carriers by index, found by trying all combinations. */
export function bruteForceConflicts(carriers: readonly Carrier[], apart: readonly ZonePair[] = []) {
  const found: { kind: string; victim: number; sources: number[] }[] = [];
  const khz = carriers.map((carrier) => carrier.frequencyKhz);
  carriers.forEach(({ frequencyKhz, profile }, victim) => {
    const test = (kind: string, productKhz: number, marginKhz: number, ...sources: number[]) => {
      if (productKhz - frequencyKhz >= marginKhz || frequencyKhz - productKhz >= marginKhz) return;
      if (new Set([victim, ...sources]).size <= sources.length) return;
      const others = sources.map((index) => carriers[index]);
      if (ruleApplies(kind, carriers[victim], others, apart)) found.push({ kind, victim, sources });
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

/** A plan's units, each with its group's zone and slots and the margins that the plan promises. */
export const carriersOf = ({ groups }: Problem, plan: Plan): Carrier[] =>
  plan.assignments.map(({ frequencyKhz, groupIndex }) => ({
    frequencyKhz,
    profile: plan.margins[groupIndex],
    zone: groups[groupIndex].zone,
    slots: groups[groupIndex].slots,
  }));

/** Whether any of `added` is part of a broken rule, or on the frequency of a carrier that it meets. */
export function breaksRules({ fixed, apart }: Pick<Problem, 'fixed' | 'apart'>, added: readonly Carrier[]) {
  const spaced = added.map((carrier) => ({
    ...carrier,
    profile: { ...carrier.profile, spacingKhz: carrier.profile.spacingKhz || 1 },
  }));
  return bruteForceConflicts([...fixed, ...spaced], apart).some(
    ({ victim, sources }) => Math.max(victim, ...sources) >= fixed.length,
  );
}

export const profileOf = (spacingKhz: number, im3TwoKhz = 0, im3ThreeKhz = 0, im5TwoKhz = 0) => ({
  spacingKhz,
  im3TwoKhz,
  im3ThreeKhz,
  im5TwoKhz,
  im7TwoKhz: 0,
  im9TwoKhz: 0,
});
