import { asPart, type Steps } from '../base/steps';
import type { GearItem } from '../gear/gearItem';
import { makeRoom, repaired, withPlan } from './planStop';
import { soundUnits } from './sound';
import { sceneOf } from './scene';
import type { Choices, Show, Stop } from './show';
import { withOwnGear } from './shows';
import { stopOf, withStop, type At } from './today';

const MAX_TRIALS = 4;

export interface Change {
  choices: Choices;
  /** Stand-ins that the choices bring in. */
  rentals?: GearItem[];
}

function keyOf({ insideContours, tightGearIds, standIns }: Choices): string {
  return JSON.stringify([insideContours, [...tightGearIds].sort(), Object.entries(standIns).sort()]);
}

/** A lock made since holds. */
function backTo(trial: Stop['trials'][number], { lockedIds, frequenciesKhz }: Stop): Partial<Stop> {
  const locked = Object.entries(frequenciesKhz).filter(([id]) => lockedIds.includes(id));
  return { ...trial, frequenciesKhz: { ...trial.frequenciesKhz, ...Object.fromEntries(locked) } };
}

/**
 * Sets the stop's spacing, stand-ins or use of service areas. Units that have a frequency are retuned only if more
 * then fit. Going back to earlier choices gives the earlier frequencies.
 */
export function* changeChoices(at: At, { choices, rentals = [] }: Change): Steps<Show> {
  const stop = stopOf(at);
  const { frequenciesKhz, spares } = stop;
  const earlier = stop.trials.find((trial) => keyOf(trial.choices) === keyOf(choices));
  const trials = [
    ...stop.trials.filter((trial) => trial !== earlier && keyOf(trial.choices) !== keyOf(stop.choices)),
    { choices: stop.choices, frequenciesKhz, spares },
  ].slice(-MAX_TRIALS);
  const show = withOwnGear(withStop(at, { ...(earlier && backTo(earlier, stop)), choices, trials }), rentals);
  const scene = sceneOf({ ...at, show });
  if (earlier && soundUnits(scene).length === scene.tuned.length) return yield* withPlan(scene, scene.tuned);
  const filled = yield* asPart(repaired(scene), 0, 0.3);
  return yield* withPlan(scene, yield* asPart(makeRoom(scene, filled), 0.3, 1));
}
