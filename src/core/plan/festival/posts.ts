// Moving transmitters between zones and acts. No frequency changes here: the review says what then clashes.
import { InputError } from '../../base/errors';
import { groupsOf, sortedBy, unique } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import { foldText, oneLine } from '../../base/text';
import { groupIdOf } from '../groups';
import { checkOthers, otherKeyOf } from '../others';
import { withPlan } from '../planStop';
import { sceneOf } from '../scene';
import { partNameSchema, unitIdOf, type Other, type Post, type Show, type Spare, type Stop } from '../show';
import { stopOf, venueAt, withStop, type At } from '../today';

type Trial = Stop['trials'][number];

/** The name of a zone or an act, tidied. Throws `InputError` if it won't do. */
export function readPartName(text: string, kind: 'zone' | 'act', taken: readonly string[]): string {
  const { data: name, error } = partNameSchema.safeParse(oneLine(text));
  if (error) throw new InputError(error.issues[0].message);
  const same = taken.find((other) => foldText(other) === foldText(name));
  if (same) throw new InputError(`Another ${kind} is called ${same}`);
  return name;
}

/** Entries that have come to share a frequency, a zone and an act are one, under both names. */
function merged(others: readonly Other[]): Other[] {
  return groupsOf(others, otherKeyOf).map((alike) => ({
    ...sortedBy(alike, ({ backup }) => [Number(backup)])[0],
    name: unique(alike.flatMap(({ name }) => name ?? [])).join(' / ') || null,
  }));
}

function checked(show: Show): Show {
  const stops = show.stops.map((stop) => ({ ...stop, others: merged(stop.others) }));
  for (const { others } of stops) checkOthers(show, others);
  return { ...show, stops };
}

function withSpares(show: Show, change: (spare: Spare, trial: Trial) => Spare | []): Show {
  const changed = <Plan extends Trial>(plan: Plan): Plan => ({
    ...plan,
    spares: plan.spares.flatMap((spare) => change(spare, plan)),
  });
  return {
    ...show,
    stops: show.stops.map((stop) => ({ ...changed(stop), trials: stop.trials.map(changed) })),
  };
}

/** Gives a new zone or act to every unit, spare and other crew that `holds` picks, at every stop. */
export function reposted(show: Show, holds: (post: Post) => boolean, to: Partial<Post>): Show {
  const moved = <Posted extends Post>(each: Posted): Posted => (holds(each) ? { ...each, ...to } : each);
  const stops = show.stops.map((stop) => ({ ...stop, others: stop.others.map(moved) }));
  return checked(withSpares({ ...show, stops, units: show.units.map(moved) }, moved));
}

export interface Movers {
  unitIds: readonly string[];
  /** Of this stop. */
  others: readonly Other[];
}

/** A star's spare goes with it, and shared spares go with the last of the units that they serve. */
export function moveTo(at: At, { unitIds, others }: Movers, { zone, actId }: Post): Show {
  const keys = others.map(otherKeyOf);
  const show = withStop(at, {
    others: stopOf(at).others.map((other) =>
      keys.includes(otherKeyOf(other)) ? { ...other, zone, actId } : other,
    ),
  });
  const units = show.units.map((unit) =>
    unitIds.includes(unitIdOf(unit)) ? { ...unit, zone, actId } : unit,
  );
  const servedBy = (spare: Spare, { choices }: Trial): string[] =>
    show.units.flatMap((unit) => {
      const gearId = choices.standIns[unitIdOf(unit)] ?? unit.gearId;
      return groupIdOf({ ...unit, gearId }) === groupIdOf(spare) ? unitIdOf(unit) : [];
    });
  return checked(
    withSpares({ ...show, units }, (spare, trial) => {
      const served = spare.unitId ? [spare.unitId] : servedBy(spare, trial);
      return served.every((id) => unitIds.includes(id)) ? { ...spare, zone, actId } : spare;
    }),
  );
}

/** Makes one change at each stop that has a venue, in their order. */
export function* atEachStop(whole: Pick<At, 'show' | 'today'>, change: (at: At) => Steps<Show>): Steps<Show> {
  let { show } = whole;
  const stops = show.stops.filter((stop) => venueAt(stop, whole.today));
  for (const [index, { id: stopId }] of stops.entries()) {
    const changing = change({ show, today: whole.today, stopId });
    show = yield* asPart(changing, index / stops.length, (index + 1) / stops.length);
  }
  return show;
}

/** For after an edit to zones or acts: spares that now clash are replaced, and new groups get theirs. */
export function withFreshSpares(whole: Pick<At, 'show' | 'today'>): Steps<Show> {
  return atEachStop(whole, (at) => {
    const scene = sceneOf(at);
    return withPlan(scene, scene.tuned);
  });
}
