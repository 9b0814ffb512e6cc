import { compareFigures, sortedBy, unique } from '../base/lists';
import { asPart, type Steps } from '../base/steps';
import { isInside } from './airwaves';
import { drawbackOf, movesBetween, type Move } from './moves';
import { stageOf } from './placing/byReach';
import { demandsBeside, narrowed, type Demand } from './placing/demands';
import { inChain } from './placing/inChain';
import { keepWhatFits } from './placing/keep';
import { placeUnits } from './placing/placeUnits';
import { withRoleGap } from './placing/rolesApart';
import { demandsFor, seatAt, seatedAs } from './placing/seats';
import { solveWhole } from './placing/solveFor';
import { lockedIn, soundSpares } from './sound';
import { frequenciesOf, withPlan } from './planStop';
import { sceneOf, type Placement, type Scene } from './scene';
import type { Show } from './show';
import { meet } from './slots';
import { stopOf, withStop, type At } from './today';

/** What marking a frequency bad would do. Nothing is stored until the caller stores `show`. */
export interface Replacement {
  show: Show;
  /** The unit whose frequency it was comes first. Empty for a spare's. */
  moves: Move[];
  /** Set when a new frequency is worse in reach or permission. */
  drawback: string | null;
  /** It is worse, moves others or finds nothing, so the user should agree first. */
  needsAsking: boolean;
}

function demandsOf(scene: Scene, movers: readonly Placement[]): Demand[] {
  return narrowed(demandsBeside(scene, []), {
    holder: (holder) => movers.some((mover) => mover.holder === holder),
  });
}

const apartFrom = ({ tuned }: Scene, movers: readonly Placement[]): Placement[] =>
  tuned.filter((unit) => !movers.includes(unit));

/** The best frequency that moves nobody else. Among equals a spare comes first, and one held for another unit last. */
function* alone(scene: Scene, unit: Placement): Steps<Placement[]> {
  const held = apartFrom(scene, [unit]);
  const spares = soundSpares(scene, scene.tuned);
  const own = spares.filter(
    ({ group, holder, spare }) =>
      group === unit.group && (!holder.starred || spare.unitId === unit.holder.id),
  );
  const demands = demandsOf(scene, [unit]);
  const choices = [
    ...sortedBy(own, ({ holder }) => [Number(!holder.starred)]).map(({ frequencyKhz }) => ({
      ...unit,
      frequencyKhz,
    })),
    ...(yield* placeUnits(scene, [...held, ...spares], demands, 'glance')),
    ...(yield* placeUnits(scene, held, demands, 'glance')),
  ];
  return sortedBy(choices, ({ frequencyKhz }) => [stageOf(scene.airwaves.spotAt(frequencyKhz))]).slice(0, 1);
}

/** What the units that move may move to. */
type Terms = (scene: Scene, movers: Placement[]) => Demand[];

const losingNothing: Terms = (scene, movers) => demandsFor(seatedAs(scene, demandsOf(scene, movers), movers));

const anywhereAllowed: Terms = (scene, movers) =>
  narrowed(demandsOf(scene, movers), { stretch: (stretch) => !isInside(stretch) });

/** Preset gear can't be in a chain, so it is tried in pairs. */
function* withPresetPair(
  scene: Scene,
  unit: Placement,
  helpers: Placement[],
  terms: Terms,
): Steps<Placement[] | null> {
  for (const movers of helpers.map((helper) => [unit, helper])) {
    if (movers.every(({ group }) => group.dial.kind === 'steps')) continue;
    const placed = yield* solveWhole(scene, apartFrom(scene, movers), terms(scene, movers), 'glance');
    if (placed?.length === movers.length) return placed;
  }
  return null;
}

/** One other unit moves too, or else a few in a chain. */
function* withHelp(scene: Scene, unit: Placement, helpers: Placement[], terms: Terms): Steps<Placement[]> {
  const moved =
    (yield* withPresetPair(scene, unit, helpers, terms)) ??
    (yield* inChain(scene, unit, helpers, terms(scene, [unit, ...helpers])));
  const movers = scene.tuned.filter(({ holder }) => moved.some((each) => each.holder === holder));
  return yield* withRoleGap(scene, apartFrom(scene, movers), terms(scene, movers), moved, 'glance');
}

/** Any number move, as long as none is left out. */
function* reshuffled(scene: Scene, movers: Placement[]): Steps<Placement[]> {
  const [held, demands] = [apartFrom(scene, movers), demandsOf(scene, movers)];
  const fresh = yield* placeUnits(scene, held, demands, 'usual');
  if (fresh.length < movers.length) return [];
  const tunedKhz = frequenciesOf(movers);
  return yield* keepWhatFits(scene, {
    held,
    demands,
    fresh,
    tunedKhz,
    seatOf: ({ frequencyKhz }) => seatAt(scene, frequencyKhz),
    effort: 'quick',
  });
}

/** The new placements that are in a worse class than their units were. */
function worsened({ airwaves, stop }: Scene, placed: readonly Placement[]): Placement[] {
  const rankAt = (khz: number): number => airwaves.spotAt(khz).rank;
  return placed.filter(
    ({ holder, frequencyKhz }) => rankAt(frequencyKhz) > rankAt(stop.frequenciesKhz[holder.id]),
  );
}

function* smallestMove(scene: Scene, unit: Placement): Steps<Placement[]> {
  const isInsideAt = (khz: number): boolean => isInside(scene.airwaves.spotAt(khz));
  const harmOf = (placed: Placement[]): number[] => {
    const worse = worsened(scene, placed);
    const goingInside = worse.filter(
      ({ holder, frequencyKhz }) =>
        isInsideAt(frequencyKhz) && !isInsideAt(scene.stop.frequenciesKhz[holder.id]),
    );
    return [Number(placed.length === 0), goingInside.length, worse.length];
  };
  const single = yield* asPart(alone(scene, unit), 0, 0.1);
  if (!harmOf(single).some(Boolean)) return single;
  const inTheWay = apartFrom(scene, [unit, ...lockedIn(scene)]).filter(({ group }) =>
    meet(scene.show, group, unit.group),
  );
  const helpers = sortedBy(inTheWay, ({ holder, frequencyKhz }) => [
    Number(holder.starred),
    Math.abs(frequencyKhz - unit.frequencyKhz),
  ]);
  const few = yield* asPart(withHelp(scene, unit, helpers, losingNothing), 0.1, 0.3);
  if (few.length > 0) return few;
  // Less reach for one unit is no reason to retune many; no frequency, or an unlawful one, is.
  if (!harmOf(single).slice(0, 2).some(Boolean)) return single;
  const unstarred = helpers.filter(({ holder }) => !holder.starred);
  const weaker = yield* asPart(withHelp(scene, unit, unstarred, anywhereAllowed), 0.3, 0.5);
  if (weaker.length > 0) return weaker;
  const ownZone = helpers.filter(({ group }) => group.zone === unit.group.zone);
  const many = yield* asPart(reshuffled(scene, [unit, ...ownZone]), 0.5, 1);
  return compareFigures(harmOf(many), harmOf(single)) < 0 ? many : single;
}

/** Bars a unit's or a spare's frequency at this stop, and finds the smallest move that replaces it. A lock stays on. */
export function* markBad(at: At, badKhz: number, holderId: string): Steps<Replacement> {
  const scene = sceneOf({ ...at, show: withStop(at, { badKhz: unique([...stopOf(at).badKhz, badKhz]) }) });
  const unit = scene.tuned.find(({ holder }) => holder.id === holderId);
  if (!unit)
    return { show: yield* withPlan(scene, scene.tuned), moves: [], drawback: null, needsAsking: false };
  const placed = yield* smallestMove(scene, unit);
  const newKhz = frequenciesOf(placed);
  const staying = apartFrom(scene, [unit]).filter(({ holder }) => !(holder.id in newKhz));
  const show = yield* withPlan(scene, [...staying, ...placed]);
  const moves = sortedBy(movesBetween(at, show), ({ unitId }) => [Number(unitId !== holderId)]);
  const drawback = drawbackOf(at, moves);
  return { show, moves, drawback, needsAsking: drawback !== null || moves.length > 1 || placed.length === 0 };
}
