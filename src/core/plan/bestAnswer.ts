// How hard to search, so that a usual kit feels instant whether or not it fits.
import type { Steps } from '../base/steps';
import { demandsApart } from './apart';
import { asPart, findTunings, type Answer, type Demand } from './findTunings';
import type { Plan } from './plan';
import type { Spectrum } from './sites';

/** A step is a few milliseconds on Hermes. The search runs only while units are left out. */
const QUICK_STEPS = 8;
const THOROUGH_STEPS = 400;
/** A plan that misses no more than this share may yet fit whole, so it earns a longer search. */
const NEARLY_WHOLE = 0.15;
const STEPS_PER_PLACED_UNIT = { nearlyWhole: 6, otherwise: 2 };

function placedIn({ tunings }: Answer): number {
  return tunings.flat().length;
}

/** Units left out although they have spectrum, which a better search might place. */
function crowdedOut(demands: Demand[], { tunings, causes }: Answer): number {
  return demands.reduce(
    (sum, { count }, i) => sum + (causes[i] === 'noSpectrum' ? 0 : count - tunings[i].length),
    0,
  );
}

function stepsEarned(placed: number, missing: number): number {
  if (missing === 0) return 0;
  const outcome = missing <= Math.ceil(NEARLY_WHOLE * placed) ? 'nearlyWhole' : 'otherwise';
  return Math.min(THOROUGH_STEPS, placed * STEPS_PER_PLACED_UNIT[outcome]);
}

/** As many units as fit, with mics and IEMs apart if that costs none of them a place. */
export function* bestAnswer(
  demands: Demand[],
  plan: Plan,
  spectrum: Spectrum,
  thorough: boolean,
): Steps<Answer> {
  const search = (steps: number): Steps<Answer> =>
    findTunings(demands, plan, spectrum, { steps, widen: true });
  let mixed = yield* asPart(search(QUICK_STEPS), 0, 0.1);
  const earned = stepsEarned(placedIn(mixed), crowdedOut(demands, mixed));
  const steps = thorough && earned > 0 ? THOROUGH_STEPS : earned;
  if (steps > QUICK_STEPS) mixed = yield* asPart(search(steps), 0.1, 1);

  const separate = crowdedOut(demands, mixed) > 0 ? undefined : demandsApart(demands, mixed, plan, spectrum);
  if (!separate) return mixed;
  // Wider margins would take room from units that are still waiting.
  const effort = { steps: 0, widen: !mixed.causes.some(Boolean) };
  const apart = yield* asPart(findTunings(separate, plan, spectrum, effort), 1, 1);
  return placedIn(apart) === placedIn(mixed) ? { ...apart, causes: mixed.causes } : mixed;
}
