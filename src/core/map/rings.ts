import { KM_PER_UNIT, type Units } from '../base/format';

const STEPS: Record<Units, number[]> = { km: [2, 5, 10, 20, 40, 80, 160], mi: [1, 2, 5, 10, 25, 50, 100] };
const MIN_GAP = 40;
const MOST_RINGS = 6;

export interface DistanceRing {
  radiusKm: number;
  label: string;
}

/** Rings at round distances in the user's units, as far as the search went, and far enough apart to read. */
export function ringsAt(scale: number, units: Units, searchKm: number): DistanceRing[] {
  const steps = STEPS[units];
  const step = steps.find((each) => each * KM_PER_UNIT[units] * scale >= MIN_GAP) ?? Math.max(...steps);
  const count = Math.min(MOST_RINGS, Math.round(searchKm / KM_PER_UNIT[units] / step));
  return Array.from({ length: Math.max(1, count) }, (_, index) => ({
    radiusKm: (index + 1) * step * KM_PER_UNIT[units],
    label: `${(index + 1) * step} ${units}`,
  }));
}
