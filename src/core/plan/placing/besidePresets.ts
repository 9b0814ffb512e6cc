// Preset gear chooses first, as it has the least freedom. That must not win it a shortage, or a star's place.
import { compareFigures, sortedBy } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import { servesBetter } from '../../solver/claims';
import { isInside, type Spot, type Stretch } from '../airwaves';
import type { Placement, Scene } from '../scene';
import { meet } from '../slots';
import { dealt, unmet, type Demand } from './demands';
import { placePresets } from './presets';
import type { Effort } from './solveFor';

type PlaceFree = (scene: Scene, held: Placement[], demands: Demand[], effort: Effort) => Steps<Placement[]>;

/** Each try lets this many times as many presets go. */
const RELEASE_GROWTH = 1.5;

const metOf = ({ holders }: Demand, plan: readonly Placement[]): Placement[] =>
  plan.filter(({ holder }) => holders.includes(holder));

const spotOf = ({ airwaves }: Scene, { frequencyKhz }: Placement): Spot => airwaves.spotAt(frequencyKhz);

/** Whether the preset is on a channel that a unit left out, a unit inside a service area or a star would gain by. */
function isInTheWay(scene: Scene, preset: Placement, demand: Demand, plan: readonly Placement[]): boolean {
  const met = metOf(demand, plan);
  const wouldServe = (stretch: Stretch): boolean =>
    met.length < demand.holders.length ||
    met.some((unit) =>
      unit.holder.starred
        ? stretch.rank < spotOf(scene, unit).rank
        : isInside(spotOf(scene, unit)) && !isInside(stretch),
    );
  return (
    meet(scene.show, preset.group, demand.group) &&
    demand.room.some((stretch) => stretch.channel === spotOf(scene, preset).channel && wouldServe(stretch))
  );
}

/** By the solver's own rule for a shortage, then by the stars' reach, and then by fewer inside. */
function isFairer(scene: Scene, demands: readonly Demand[], ours: Placement[], theirs: Placement[]): boolean {
  const claims = demands.map(({ holders }) => ({
    group: { count: holders.length, firstCount: holders.filter(({ starred }) => starred).length },
  }));
  const countsOf = (plan: Placement[]): number[] => demands.map((demand) => metOf(demand, plan).length);
  const figuresOf = (plan: Placement[], other: Placement[]): number[] => [
    Number(servesBetter(claims, countsOf(other), countsOf(plan))),
    plan.reduce((sum, unit) => sum + (unit.holder.starred ? spotOf(scene, unit).rank : 0), 0),
    plan.filter((unit) => isInside(spotOf(scene, unit))).length,
  ];
  return compareFigures(figuresOf(ours, theirs), figuresOf(theirs, ours)) < 0;
}

/** Places preset gear, and the rest around it. Presets that prove to be in the way then try choosing last. */
export function* besidePresets(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  effort: Effort,
  placeFree: PlaceFree,
): Steps<Placement[]> {
  const free = demands.filter(({ group }) => group.dial.kind === 'steps');
  const presets = yield* placePresets(scene, held, demands);
  const first = [...presets, ...(yield* placeFree(scene, [...held, ...presets], free, effort))];
  const hindering = (plan: Placement[]): Placement[] =>
    presets.filter((preset) => free.some((demand) => isInTheWay(scene, preset, demand, plan)));
  const inTheWay = sortedBy(hindering(first), (preset) => [
    Number(preset.holder.starred),
    spotOf(scene, preset).rank,
    preset.frequencyKhz,
  ]);

  function* without(released: Placement[]): Steps<Placement[]> {
    const plan = presets.filter((preset) => !released.includes(preset));
    plan.push(...(yield* placeFree(scene, [...held, ...plan], free, 'quick')));
    plan.push(...(yield* placePresets(scene, [...held, ...plan], unmet(demands, plan))));
    return demands.flatMap((demand) =>
      dealt(
        scene,
        demand,
        metOf(demand, plan).map(({ frequencyKhz }) => frequencyKhz),
      ),
    );
  }

  let best = first;
  for (let count = 0; count < inTheWay.length && hindering(best).length > 0;) {
    count = Math.max(count + 1, Math.floor(count * RELEASE_GROWTH));
    const trial = yield* asPart(without(inTheWay.slice(0, count)), 1, 1);
    if (isFairer(scene, demands, trial, best)) best = trial;
  }
  return best;
}
