import type { Surroundings } from '@/core/advisory/venue';
import { InputError } from '@/core/base/errors';
import { gearFromSpec, type CatalogBlock } from '@/core/gear/catalogue';
import type { GearItem } from '@/core/gear/gearItem';
import type { Choices } from '@/core/plan/show';
import type { PlanningFlags } from './flags';

export function surroundingsFrom({ surroundings, indoors }: PlanningFlags): Surroundings {
  if (indoors && surroundings && surroundings !== 'indoors')
    throw new InputError(`--indoors contradicts --surroundings ${surroundings}.`);
  return indoors ? 'indoors' : (surroundings ?? 'open');
}

export function gearFrom(
  { gear, compliant = false }: PlanningFlags,
  catalogue: readonly CatalogBlock[],
): GearItem[] {
  return gear === undefined
    ? []
    : gearFromSpec(catalogue, gear).map((item) => ({ ...item, usCompliant: compliant }));
}

export function choicesFrom(
  { insideContours = false, spacing }: PlanningFlags,
  gear: readonly GearItem[],
): Choices {
  return { insideContours, tightGearIds: spacing === 'tight' ? gear.map(({ id }) => id) : [], standIns: {} };
}
