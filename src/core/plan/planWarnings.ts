import type { Outlook } from '../outlook/outlook';
import { listOf } from '../base/format';
import { clashesOf } from './clashes';
import type { Plan } from './plan';
import { planRows } from './planRows';
import { staleUnits } from './staleUnits';

export function clashingUnits(plan: Plan): string[] {
  const clashingKhz = new Set(clashesOf(plan).flatMap(({ oursKhz }) => oursKhz));
  return planRows(plan).flatMap(({ name, frequencyKhz }) => (clashingKhz.has(frequencyKhz) ? name : []));
}

export function licenceWarnings(plan: Plan, { viewpoint }: Outlook): string[] {
  const isWithdrawn = plan.licensed && !viewpoint.licensed;
  return isWithdrawn
    ? ['Planned with a licence that is now turned off, so the power limit may be lower.']
    : [];
}

/** What has gone wrong since the plan was made, which whoever gets a copy must know. */
export function planWarnings(plan: Plan, outlook: Outlook): string[] {
  const [stale, clashing] = [staleUnits(plan, outlook), clashingUnits(plan)];
  return [
    stale.length > 0 && `No longer safe: ${listOf(stale)}.`,
    clashing.length > 0 && `Clashing with other frequencies: ${listOf(clashing)}.`,
    ...licenceWarnings(plan, outlook),
  ].filter((warning) => typeof warning === 'string');
}
