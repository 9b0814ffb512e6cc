// A guest's crew has minutes to retune, so a frequency that will do is kept even where a better one is free.
import { sortedBy } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import { isWorkable } from '../../outlook/reach';
import { clashesWith, compatibleOf } from '../clashes';
import { better, demandsBeside } from '../placing/demands';
import { frequenciesOf, planAround, withPlan } from '../planStop';
import { problemAt } from '../problems';
import { sceneOf, type Placement, type Scene } from '../scene';
import type { Show } from '../show';
import { meet } from '../slots';
import { soundSpares, soundUnits } from '../sound';
import { arrivalsAt, withStop, type At } from '../today';
import { nearestGood } from '../typedFrequency';
import { isBandUnknown } from './kits';

/** Sound, allowed and workable. */
function willDo(scene: Scene, { group, frequencyKhz }: Placement): boolean {
  const { permission, reach } = scene.airwaves.spotAt(frequencyKhz);
  return permission === 'allowed' && isWorkable(reach) && !problemAt(scene, group, frequencyKhz);
}

function arrivingIn(scene: Scene): Placement[] {
  const arrivals = arrivalsAt(scene);
  return scene.groups.flatMap((group) =>
    group.units.flatMap((holder) =>
      arrivals[holder.id] && !scene.stop.frequenciesKhz[holder.id]
        ? { group, holder, frequencyKhz: arrivals[holder.id] }
        : [],
    ),
  );
}

function* keepers(scene: Scene, held: readonly Placement[]): Steps<Placement[]> {
  const candidates = sortedBy(
    arrivingIn(scene).filter((unit) => willDo(scene, unit)),
    ({ holder }) => [Number(!holder.starred)],
  );
  const kept = compatibleOf(scene, held, candidates);
  // One that was blamed early may clash only with those that were blamed after it.
  for (const unit of candidates.filter((each) => !kept.includes(each))) {
    yield 0;
    if (clashesWith(scene, [...held, ...kept], unit).length === 0) kept.push(unit);
  }
  return kept;
}

/** Tunes those of an act's units that have no frequency. Other people's spares give way only where that gains something. */
export function* admit(at: At, actId: string): Steps<Show> {
  const whole = sceneOf(at);
  const scene = { ...whole, groups: whole.groups.filter((group) => group.actId === actId) };
  const isNear = ({ group }: Placement): boolean => scene.groups.some((own) => meet(at.show, own, group));
  const near = whole.tuned.filter(isNear);
  const kept = yield* keepers(scene, near);
  const held = [...near, ...kept];
  // Gear of an unknown band is likeliest to tune what is nearest.
  for (const unit of arrivingIn(scene)) {
    if (!isBandUnknown(unit.group.item) || held.some(({ holder }) => holder === unit.holder)) continue;
    const isSound =
      !problemAt(scene, unit.group, unit.frequencyKhz) && compatibleOf(scene, held, [unit]).length > 0;
    const frequencyKhz = nearestGood(scene, unit, held, isSound);
    if (frequencyKhz) held.push({ ...unit, frequencyKhz });
    yield 0;
  }
  const spares = soundSpares({ ...whole, spares: whole.spares.filter(isNear) }, held);
  const addedTo = (fixed: Placement[], plan: Placement[]): Placement[] =>
    plan.filter((each) => !fixed.includes(each));
  let placed = addedTo(held, yield* asPart(planAround(scene, held), 0, 0.5));
  if (compatibleOf(scene, [...held, ...placed], spares).length < spares.length) {
    const fixed = [...held, ...spares];
    placed = better(scene, addedTo(fixed, yield* asPart(planAround(scene, fixed), 0.5, 1)), placed);
  }
  let plan = [...held, ...placed];
  // A retune is better than a unit left out.
  const firm = held.filter((unit) => !kept.includes(unit) || isBandUnknown(unit.group.item));
  if (firm.length < held.length && demandsBeside(scene, plan).length > 0) {
    const freer = yield* asPart(planAround(scene, firm), 1, 1);
    if (freer.length > plan.length) plan = freer;
  }
  return yield* withPlan(whole, [...whole.tuned.filter((unit) => !isNear(unit)), ...plan]);
}

/** Moves the fewest of an act's units that make it safe, and nobody else's. */
export function readmit(at: At, actId: string): Steps<Show> {
  const scene = sceneOf(at);
  const othersIds = scene.tuned.flatMap(({ group, holder }) => (group.actId === actId ? [] : holder.id));
  const staying = soundUnits({
    ...scene,
    stop: { ...scene.stop, lockedIds: [...scene.stop.lockedIds, ...othersIds] },
  });
  return admit({ ...at, show: withStop(at, { frequenciesKhz: frequenciesOf(staying) }) }, actId);
}
