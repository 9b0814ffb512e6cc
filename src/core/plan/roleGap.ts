// An IEM or a camera hop transmits beside the mics' receivers, and can deafen them.
import { transmitsBesideReceivers } from '../gear/roles';
import type { Group, Placement } from './scene';
import { areOnTogether } from './slots';

export const ROLE_GAP_KHZ = 4000;

export function needGap(a: Group, b: Group): boolean {
  return (
    transmitsBesideReceivers(a.item) !== transmitsBesideReceivers(b.item) &&
    a.zone === b.zone &&
    areOnTogether(a, b)
  );
}

/** Those of `placed` that are too near a unit of the other role, among them or in `held`. */
export function tooNear<Placed extends Placement>(
  placed: readonly Placed[],
  held: readonly Placement[],
  gapKhz = ROLE_GAP_KHZ,
): Placed[] {
  const all = [...held, ...placed];
  return placed.filter((own) =>
    all.some(
      (other) => Math.abs(own.frequencyKhz - other.frequencyKhz) < gapKhz && needGap(own.group, other.group),
    ),
  );
}
