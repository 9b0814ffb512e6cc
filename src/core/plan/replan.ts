// Changes to a plan that move units. Each moves as few as it can, and none moves a locked unit unasked.
import type { Outlook } from '../outlook/outlook';
import type { GearItem } from '../gear/gearItem';
import type { Steps } from '../base/steps';
import { clashesOf, frequenciesToMove, type Clash } from './clashes';
import { withGear, withTunings, withUnit } from './edits';
import { placeUnits } from './placeUnits';
import type { OtherSite, Plan, PlanUnit } from './plan';
import { spectrumOf, stretchAt, tuningIn } from './sites';
import { soundSpares } from './spares';
import { stalenessOf, type Staleness } from './staleUnits';

function withoutTunings(plan: Plan, picks: (unit: PlanUnit) => boolean): Plan {
  const units = plan.units.map((unit) => (!unit.locked && picks(unit) ? { ...unit, tuning: null } : unit));
  return { ...plan, units };
}

/** The fewest units that must move to end what is unsafe or clashes, and those that a lock holds in trouble. */
export function affectedUnits(
  { units }: Plan,
  staleness: Staleness,
  clashes: readonly Clash[],
): { moving: PlanUnit[]; heldByLock: PlanUnit[] } {
  const khzOf = (unit: PlanUnit): number => unit.tuning?.frequencyKhz ?? 0;
  const stale = staleness.units.map(({ unit }) => unit);
  const unsolvedBy = (movedKhz: number[]): Clash[] =>
    clashes.filter(({ oursKhz }) => !oursKhz.some((khz) => movedKhz.includes(khz)));
  const staleKhz = stale.filter(({ locked }) => !locked).map(khzOf);
  const movingKhz = frequenciesToMove(unsolvedBy(staleKhz), units.filter(({ locked }) => !locked).map(khzOf));
  const stuckKhz = unsolvedBy([...staleKhz, ...movingKhz]).flatMap(({ oursKhz }) => oursKhz);
  const affected = units.filter(
    (unit) => stale.includes(unit) || [movingKhz, stuckKhz].some((list) => list.includes(khzOf(unit))),
  );
  return {
    moving: affected.filter(({ locked }) => !locked),
    heldByLock: affected.filter(({ locked }) => locked),
  };
}

/** Starts over around the locks, with a new seed and a longer search. */
export function planAgain(plan: Plan, outlook: Outlook): Steps<Plan> {
  return placeUnits({ ...withoutTunings(plan, () => true), spares: [], seed: plan.seed + 1 }, outlook, {
    thorough: true,
  });
}

/** Allows the channels inside the contours for what did not fit, or takes the plan back out of them. */
export function setInsideContours(plan: Plan, outlook: Outlook, insideContours: boolean): Steps<Plan> {
  if (insideContours) return placeUnits({ ...plan, insideContours }, outlook);
  const outside = withoutTunings(plan, ({ tuning }) => tuning?.grade === 'inside');
  const spares = plan.spares.filter(({ tuning }) => tuning.grade !== 'inside');
  return placeUnits({ ...outside, spares, insideContours }, outlook);
}

/** Moves only the units that are unsafe now, or that clash. They choose before units that had no frequency. */
export function* moveAffected(plan: Plan, outlook: Outlook): Steps<Plan> {
  const staleness = stalenessOf(plan, spectrumOf(outlook, plan.otherSites));
  const { moving } = affectedUnits(plan, staleness, clashesOf(plan));
  const freed = withoutTunings(plan, (unit) => moving.includes(unit));
  const waitedIds = new Set(plan.units.flatMap(({ id, tuning }) => (tuning ? [] : id)));
  const moved = yield* placeUnits(freed, outlook, { picks: ({ id }) => !waitedIds.has(id) });
  return waitedIds.size === 0 ? moved : yield* placeUnits(moved, outlook);
}

/** Changes the gear or its profiles, and moves only the units that then clash. */
export function* changeGear(plan: Plan, outlook: Outlook, gear: GearItem[]): Steps<Plan> {
  const next = { ...withGear(plan, gear), marginScale: 1 };
  const { moving } = affectedUnits(next, { frequencies: new Map(), units: [] }, clashesOf(next));
  return yield* placeUnits(
    withoutTunings(next, (unit) => moving.includes(unit)),
    outlook,
  );
}

/** Sets the other locations. The units that stay take their channel's worst verdict among them all. */
export function* holdAcross(plan: Plan, outlook: Outlook, otherSites: OtherSite[]): Steps<Plan> {
  const moved = yield* moveAffected({ ...plan, otherSites }, outlook);
  const spectrum = spectrumOf(outlook, otherSites);
  const { frequencies: stale } = stalenessOf(moved, spectrum);
  return withTunings(moved, (tuning) => {
    const stretch = !stale.has(tuning.frequencyKhz) && stretchAt(spectrum, tuning.frequencyKhz);
    return stretch ? tuningIn(stretch, tuning.frequencyKhz) : tuning;
  });
}

/** Bars a unit's or a spare's frequency for good. The unit takes a spare if there is one; nobody else retunes. */
export function* markBad(plan: Plan, outlook: Outlook, badKhz: number): Steps<Plan> {
  const unit = plan.units.find(({ tuning }) => tuning?.frequencyKhz === badKhz);
  let next: Plan = {
    ...(unit ? withUnit(plan, unit.id, { tuning: null, locked: false }) : plan),
    spares: plan.spares.filter(({ tuning }) => tuning.frequencyKhz !== badKhz),
    badKhz: [...plan.badKhz, badKhz],
  };
  const spare = soundSpares(next, spectrumOf(outlook, plan.otherSites)).find(
    ({ gearId }) => gearId === unit?.gearId,
  );
  if (unit && spare) {
    const spares = next.spares.filter((other) => other !== spare);
    next = { ...withUnit(next, unit.id, { tuning: spare.tuning }), spares, marginScale: 1 };
  }
  return yield* placeUnits(next, outlook, { picks: ({ id }) => id === unit?.id });
}

/** The units whose frequency differs between two versions of a plan, as they are in the later one. */
export function retunedUnits(before: Plan, after: Plan): PlanUnit[] {
  const oldKhz = new Map(before.units.map(({ id, tuning }) => [id, tuning?.frequencyKhz]));
  return after.units.filter(({ id, tuning }) => tuning?.frequencyKhz !== oldKhz.get(id));
}
