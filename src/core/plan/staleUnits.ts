// A stored plan never changes by itself. This finds what a later scan, mark or setting has made unsafe.
import type { Outlook } from '../advisory/outlook';
import { formatFrequency } from '../format';
import type { GearItem } from '../gear/gearItem';
import { profileOf } from '../gear/profiles';
import type { Plan, Tuning } from './plan';
import { planRows } from './planRows';
import { gradeRank, keepOutKhz, spectrumOf, stretchAt, type Spectrum } from './sites';

function whyStale(tuning: Tuning, item: GearItem, spectrum: Spectrum): string | undefined {
  const { frequencyKhz, channel } = tuning;
  const stretch = stretchAt(spectrum, frequencyKhz);
  if (!stretch) return `Channel ${channel} is now busy or closed to you.`;
  if (gradeRank(stretch.grade) > Math.max(gradeRank(tuning.grade), gradeRank('lowPower'))) {
    return `Channel ${channel} is worse than when it was planned. ${stretch.verdict}.`;
  }
  const { spacingKhz } = profileOf(item).profile;
  const carrier = spectrum.carriers.find((each) => {
    const [low, high] = keepOutKhz(each, spacingKhz);
    return frequencyKhz > low && frequencyKhz < high;
  });
  return carrier && `A scan found a signal at ${formatFrequency(carrier.frequencyKhz)} MHz.`;
}

/** Why each unsafe frequency of the plan, spares included, is unsafe. */
export function staleFrequencies(plan: Plan, spectrum: Spectrum): Map<number, string> {
  const reasons = new Map<number, string>();
  for (const item of plan.gear) {
    for (const { gearId, tuning } of [...plan.units, ...plan.spares]) {
      if (gearId !== item.id || !tuning) continue;
      const reason = whyStale(tuning, item, spectrum);
      if (reason) reasons.set(tuning.frequencyKhz, reason);
    }
  }
  return reasons;
}

/** The names, as in `planRows`, of the units and spares whose frequency is no longer safe. */
export function staleUnits(plan: Plan, outlook: Outlook): string[] {
  const stale = staleFrequencies(plan, spectrumOf(outlook, plan.otherSites));
  return planRows(plan).flatMap(({ name, frequencyKhz }) => (stale.has(frequencyKhz) ? name : []));
}
