// Planning one stop. Each way moves as few units as it can, and none moves a locked unit.
import { sortedBy } from '../base/lists';
import { asPart, type Steps } from '../base/steps';
import { better, demandsBeside, narrowed } from './placing/demands';
import { keepWhatFits, type Keeping } from './placing/keep';
import { placeUnits } from './placing/placeUnits';
import { withRoleGap } from './placing/rolesApart';
import { demandsFor, seatAt, seatedAs } from './placing/seats';
import { solveFor, solveWhole, type Effort } from './placing/solveFor';
import { sparesFor, wantedSpare } from './placing/spares';
import { sceneOf, type Placement, type Scene } from './scene';
import { unitIdOf, type Frequencies, type Show } from './show';
import { withUnits } from './shows';
import { meet } from './slots';
import { lockedIn, soundUnits } from './sound';
import { arrivalsAt, withStop, type At } from './today';

export function frequenciesOf(placements: readonly Placement[]): Frequencies {
  return Object.fromEntries(placements.map(({ holder, frequencyKhz }) => [holder.id, frequencyKhz]));
}

/** The show with these as the stop's frequencies, and spares to suit. */
export function* withPlan(scene: Scene, units: readonly Placement[]): Steps<Show> {
  const spares = yield* asPart(sparesFor(scene, units), 1, 1);
  const show = withStop(scene, { frequenciesKhz: frequenciesOf(units), asArrived: undefined, ...spares });
  const goneIds = scene.gone.map(unitIdOf);
  return goneIds.length === 0
    ? show
    : withUnits(
        show,
        show.units.filter((unit) => !goneIds.includes(unitIdOf(unit))),
      );
}

/** In a tight spot the units can leave a star no spare, though another arrangement as good would. */
function* withRoomForStars(
  scene: Scene,
  held: readonly Placement[],
  placed: Placement[],
): Steps<Placement[]> {
  const seated = seatedAs(scene, demandsBeside(scene, held), placed);
  const spares = seated.flatMap((each) =>
    each.holder.starred ? { ...each, holder: wantedSpare(each.demand.group, each.holder.id) } : [],
  );
  if (spares.length === 0) return placed;
  if (yield* solveWhole(scene, [...held, ...placed], demandsFor(spares), 'glance')) return placed;
  const demands = demandsFor(sortedBy([...seated, ...spares], ({ holder }) => [Number(!holder.starred)]));
  const all = yield* solveWhole(scene, held, demands, 'usual');
  if (!all) return placed;
  return (yield* withRoleGap(scene, held, demands, all, 'usual')).filter(({ holder }) =>
    spares.every((spare) => spare.holder !== holder),
  );
}

/** A plan for every unit but `held`, with no regard to what is tuned. */
export function* freshPlan(
  scene: Scene,
  held: readonly Placement[],
  effort: Effort = 'usual',
): Steps<Placement[]> {
  const placed = yield* asPart(placeUnits(scene, held, demandsBeside(scene, held), effort), 0, 0.9);
  return yield* asPart(withRoomForStars(scene, held, placed), 0.9, 1);
}

/** A plan as good as `fresh`, in which as many units as can stay on what they are tuned to. */
function keepingTuned(scene: Scene, plan: Pick<Keeping, 'held' | 'demands' | 'fresh'>): Steps<Placement[]> {
  return keepWhatFits(scene, {
    ...plan,
    seatOf: ({ frequencyKhz }) => seatAt(scene, frequencyKhz),
    tunedKhz: { ...arrivalsAt(scene), ...scene.stop.frequenciesKhz },
    effort: 'quick',
  });
}

function* withTunedKept(scene: Scene, held: readonly Placement[], fresh: Placement[]): Steps<Placement[]> {
  const keeping = keepingTuned(scene, { held, demands: demandsBeside(scene, held), fresh });
  return [...held, ...(yield* asPart(keeping, 0.7, 1))];
}

/** `held`, and a plan for the rest in which each keeps the frequency that it has, where that costs nothing. */
export function* planAround(scene: Scene, held: readonly Placement[]): Steps<Placement[]> {
  return yield* withTunedKept(scene, held, yield* asPart(freshPlan(scene, held), 0, 0.7));
}

/**
 * Plans again for the sake of the units that `sound` leaves out, unless no more would fit. Acts and zones that are never
 * in their way stay as they are.
 */
export function* makeRoom(scene: Scene, sound: Placement[]): Steps<Placement[]> {
  const wanting = demandsBeside(scene, sound);
  if (wanting.length === 0) return sound;
  const locked = lockedIn(scene);
  const isAside = ({ group }: Placement): boolean =>
    wanting.every((demand) => !meet(scene.show, group, demand.group));
  const held = sound.filter((unit) => locked.includes(unit) || isAside(unit));
  const enough = sound.length - held.length + 1;
  // One search of everything shows whether more fit, at a part of the cost of going reach by reach.
  const trial = solveFor(scene, held, demandsBeside(scene, held), 'usual', { enough });
  if ((yield* asPart(trial, 0, 0.2)).length < enough) return sound;
  const fresh = yield* asPart(freshPlan(scene, held), 0.2, 0.7);
  return fresh.length >= enough ? yield* withTunedKept(scene, held, fresh) : sound;
}

/** The best plan for the stop that retunes the fewest units. It makes a first plan, and mends one that was brought in. */
export function* planStop(at: At): Steps<Show> {
  const scene = sceneOf(at);
  yield 0;
  return yield* withPlan(scene, yield* planAround(scene, lockedIn(scene)));
}

/** Units that lose their frequency choose before those that had none. */
export function* repaired(scene: Scene): Steps<Placement[]> {
  const units = soundUnits(scene);
  for (const hadOne of [true, false]) {
    const demands = narrowed(demandsBeside(scene, units), {
      holder: ({ id }) => id in scene.stop.frequenciesKhz === hadOne,
    });
    const [from, to] = hadOne ? [0, 0.5] : [0.5, 1];
    const fresh = yield* asPart(placeUnits(scene, units, demands, 'usual'), from, to);
    // Those that had none may still be tuned as they were at the last venue.
    units.push(
      ...(hadOne ? fresh : yield* asPart(keepingTuned(scene, { held: units, demands, fresh }), to, to)),
    );
  }
  return units;
}

/** Moves only the units that something is wrong with, and gives a frequency to those that have none. */
export function* repairStop(at: At): Steps<Show> {
  const scene = sceneOf(at);
  return yield* withPlan(scene, yield* repaired(scene));
}

/** Starts over around the locks, with a new seed and a longer search. If that finds no better plan, the old one stays. */
export function* planAgain(at: At): Steps<Show> {
  const scene = sceneOf({ ...at, show: { ...at.show, seed: at.show.seed + 1 } });
  const locked = lockedIn(scene);
  const old = yield* asPart(repaired(scene), 0, 0.1);
  const fresh = yield* asPart(freshPlan(scene, locked, 'thorough'), 0.1, 1);
  const again = [...locked, ...fresh];
  return yield* withPlan(scene, again.length < old.length ? old : better(scene, old, again));
}
