// A show that was brought in from a file has frequencies that nobody has planned for this venue.
import { shortListOf } from '../../base/format';
import { isWorkable } from '../../outlook/reach';
import type { Tuning } from './lines';
import type { StopReview } from './review';

const FAULTS = [
  'barred',
  'inside TV areas',
  'on a busy frequency',
  'not tunable',
  'clashing',
  'short of reach',
] as const;

function faultOf({ problem, reach }: Tuning): (typeof FAULTS)[number] | null {
  switch (problem?.kind) {
    case undefined:
      return isWorkable(reach) ? null : 'short of reach';
    case 'gearBarred':
    case 'barred':
      return 'barred';
    case 'inside':
      return 'inside TV areas';
    case 'untunable':
      return 'not tunable';
    case 'clash':
      return 'clashing';
    default:
      return 'on a busy frequency';
  }
}

/**
 * `4 barred, 12 inside TV areas, 2 clashing`, counting each unit for its gravest fault. Null when nothing is wrong,
 * or once the stop has been planned.
 */
export function arrivalFaults({ groups, stop }: StopReview): string | null {
  const lines = groups.flatMap((group) => group.lines);
  if (!stop.asArrived || stop.lockedIds.length > 0 || !lines.every(({ kept }) => kept)) return null;
  const faults = lines.map(({ tuning }) => tuning && faultOf(tuning));
  const counts = FAULTS.flatMap((fault) => {
    const { length } = faults.filter((each) => each === fault);
    return length > 0 ? `${length} ${fault}` : [];
  });
  return counts.join(', ') || null;
}

/** Names the units whose only fault is their reach, which the review's warnings leave out. */
export function reachWarnings({ groups }: StopReview): string[] {
  const names = groups
    .flatMap(({ lines }) => lines)
    .flatMap(({ name, tuning }) => (tuning && faultOf(tuning) === 'short of reach' ? name : []));
  return names.length > 0 ? [`Short of reach: ${shortListOf(names, 8)}.`] : [];
}
