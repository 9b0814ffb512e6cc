import type { Outlook } from '../advisory/outlook';
import { explainConflict, findConflicts } from '../solver/conflicts';
import { InputError } from '../base/errors';
import { formatFrequency } from '../base/format';
import { overlapWithRules } from '../regions/overlap';
import { channelAt } from '../regions/channels';
import { asOtherCarrier, OTHERS_PROFILE, unitCarriers } from './clashes';
import type { OtherFrequency, Plan } from './plan';
import { isTooNear, spectrumOf, type Spectrum } from './sites';

const MAX_LISTED = 200;
const MAX_CONFLICTS = 2000;
/** Our own figure. */
export const FIFTH_ORDER_KHZ = 50;

export interface CheckOptions {
  withPlan: boolean;
  fifthOrder: boolean;
}

export interface ListReport {
  /** Each conflict in which a listed frequency takes part, explained. */
  conflicts: string[];
  truncated: boolean;
  /** Listed frequencies that are barred or occupied here. */
  places: string[];
}

function whyNotHere(
  frequencyKhz: number,
  outlook: Outlook,
  { stretches, carriers }: Spectrum,
): string | undefined {
  const [{ rule }] = overlapWithRules([[frequencyKhz, frequencyKhz + 1]], 'US');
  if (!rule || rule.status === 'restricted') return 'Closed to wireless mics in the US';
  if (rule.needsCoordination) return 'This band needs a licence and prior coordination';
  if (rule.status === 'licensed' && !outlook.viewpoint.licensed) return 'This band needs a licence';
  const channel = channelAt(frequencyKhz);
  const row = [...outlook.vhfRows, ...outlook.rows].find((each) => each.channel === channel);
  if (!row) return undefined;
  if (row.offLimits || row.evidence?.state === 'busy') return row.reason;
  if (carriers.some((carrier) => isTooNear(frequencyKhz, carrier, OTHERS_PROFILE.spacingKhz))) {
    return 'Close to a signal in the scan';
  }
  const stretch = stretches.find((each) => each.channel === channel);
  if (!stretch) return 'Closed at another of the plan’s locations';
  return stretch.grade === 'noisy' || stretch.grade === 'inside' ? stretch.verdict : undefined;
}

/** Checks typed frequencies as analogue mics: against each other, the plan's units, and the place. */
export function checkList(
  listed: readonly Omit<OtherFrequency, 'distant'>[],
  plan: Plan,
  outlook: Outlook,
  { withPlan, fifthOrder }: CheckOptions,
): ListReport {
  if (listed.length > MAX_LISTED) {
    throw new InputError(`The list has ${listed.length} frequencies, and the limit is ${MAX_LISTED}.`);
  }
  const profile = { ...OTHERS_PROFILE, im5TwoKhz: fifthOrder ? FIFTH_ORDER_KHZ : 0 };
  const carriers = [
    ...listed.map((each) => ({ ...asOtherCarrier(each), profile })),
    ...(withPlan ? unitCarriers(plan) : []),
  ];
  const names = carriers.map(({ name }) => name);
  const { conflicts, truncated } = findConflicts(carriers, { limit: MAX_CONFLICTS });
  const spectrum = spectrumOf(outlook, plan.otherSites);
  return {
    conflicts: conflicts
      .filter(({ victimIndex, sourceIndexes }) => Math.min(victimIndex, ...sourceIndexes) < listed.length)
      .map((found) => explainConflict(found, names)),
    truncated,
    places: listed.flatMap(({ frequencyKhz }) => {
      const reason = whyNotHere(frequencyKhz, outlook, spectrum);
      return reason ? `${formatFrequency(frequencyKhz)}: ${reason}.` : [];
    }),
  };
}
