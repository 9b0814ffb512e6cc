// A stored plan never changes by itself. This finds what a later scan, mark or setting has made unsafe.
import type { Outlook } from '../outlook/outlook';
import { formatFrequency } from '../base/format';
import type { GearItem } from '../gear/gearItem';
import { profileOf } from '../gear/profiles';
import type { ChannelVerdict, Plan, PlanUnit, Tuning } from './plan';
import { planRows } from './planRows';
import { gradeRank, isTooNear, spectrumOf, stretchAt, type Spectrum } from './sites';

export interface Staleness {
  /** The reason for each unsafe frequency, spares included. */
  frequencies: Map<number, string>;
  /** Units whose frequency, or one of whose suggested channels, is unsafe. */
  units: { unit: PlanUnit; reason: string }[];
}

function whyWorse(planned: ChannelVerdict, now: ChannelVerdict | undefined): string | undefined {
  if (!now) return `Channel ${planned.channel} is now busy, or closed to you.`;
  const isWorse = gradeRank(now.grade) > Math.max(gradeRank(planned.grade), gradeRank('lowPower'));
  return isWorse
    ? `Channel ${planned.channel} is worse than when it was planned. ${now.verdict}.`
    : undefined;
}

function whyUnsafe(tuning: Tuning, item: GearItem, spectrum: Spectrum): string | undefined {
  const { spacingKhz } = profileOf(item).profile;
  const carrier = spectrum.carriers.find((each) => isTooNear(tuning.frequencyKhz, each, spacingKhz));
  return (
    whyWorse(tuning, stretchAt(spectrum, tuning.frequencyKhz)) ??
    (carrier && `A scan found a signal at ${formatFrequency(carrier.frequencyKhz)} MHz.`)
  );
}

export function stalenessOf(plan: Plan, spectrum: Spectrum): Staleness {
  const frequencies = new Map<number, string>();
  for (const item of plan.gear) {
    for (const { gearId, tuning } of [...plan.units, ...plan.spares]) {
      if (gearId !== item.id || !tuning) continue;
      const reason = whyUnsafe(tuning, item, spectrum);
      if (reason) frequencies.set(tuning.frequencyKhz, reason);
    }
  }
  const whyChannelWorse = (planned: ChannelVerdict): string | undefined =>
    whyWorse(
      planned,
      spectrum.stretches.find(({ channel }) => channel === planned.channel),
    );
  const units = plan.units.flatMap((unit) => {
    const reason = unit.tuning
      ? frequencies.get(unit.tuning.frequencyKhz)
      : unit.suggested.map(whyChannelWorse).find(Boolean);
    return reason ? { unit, reason } : [];
  });
  return { frequencies, units };
}

/** The names, as in `planRows` and `planLeftovers`, of the units and spares that are no longer safe. */
export function staleUnits(plan: Plan, outlook: Outlook): string[] {
  const { frequencies, units } = stalenessOf(plan, spectrumOf(outlook, plan.otherSites));
  const spares = planRows(plan).filter(({ spare, frequencyKhz }) => spare && frequencies.has(frequencyKhz));
  return [...units.map(({ unit }) => unit), ...spares].map(({ name }) => name);
}
