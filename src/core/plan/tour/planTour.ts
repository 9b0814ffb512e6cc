// One plan for all of a show's stops, with the fewest retunes that leave no stop worse off than it would be alone.
import { asPart, inTurn, type Steps } from '../../base/steps';
import { seededRandom } from '../../solver/random';
import { compatibleOf } from '../clashes';
import type { WantedSpare } from '../placing/spares';
import { repairStop, withPlan } from '../planStop';
import { sceneOf, spareHolder, type Scene } from '../scene';
import { unitIdOf, type Show } from '../show';
import { venueAt, type Today } from '../today';
import { aligned, withLeastGap } from './align';
import { briefOf, isMet, isSpare, settledBrief, type Brief, type Plan } from './brief';
import { handOut, trackOf } from './handOut';
import { oneSetFor } from './oneSet';
import { reroute } from './reroute';
import { sweep } from './sweeps';

/** IEMs and hops come nearer to the mics than a stop would have them only to save this many retunes. */
const WORTH_THE_GAP = { count: 2, share: 0.25 };
/** In units times stops. A larger show is not searched twice. */
const MOST_VISITS_EASED = 400;

interface Found {
  plans: Plan[];
  retunes: number;
}

/** A tour under way has left it behind. */
function isPlayed({ show, stop: { date }, tuned }: Scene, day: string): boolean {
  return (
    tuned.length > 0 && date !== null && date < day && show.stops.some((stop) => (stop.date ?? day) >= day)
  );
}

function isBeingTuned({ stop, tuned }: Scene): boolean {
  return tuned.some(({ holder, frequencyKhz }) => stop.dialledKhz[holder.id] === frequencyKhz);
}

function arrivalsOf({ show, groups }: Scene): Plan {
  const arrivesKhz = new Map(show.units.map((unit) => [unitIdOf(unit), unit.arrivesKhz]));
  return groups.flatMap((group) =>
    group.units.flatMap((holder) => {
      const frequencyKhz = holder.owner === group.item && arrivesKhz.get(holder.id);
      return frequencyKhz ? { group, holder, frequencyKhz } : [];
    }),
  );
}

function* search(briefs: Brief[]): Steps<Found> {
  const [arrivals, random] = [arrivalsOf(briefs[0].scene), seededRandom(briefs[0].scene.show.seed)];
  const swept = yield* asPart(sweep(briefs, arrivals, random), 0, 0.7);
  const dealt = yield* asPart(handOut(briefs, swept, arrivals), 0.7, 0.7);
  const routed = yield* asPart(reroute(briefs, dealt, arrivals, random), 0.7, 1);
  const results = [yield* asPart(handOut(briefs, routed, arrivals), 1, 1), routed].map((each) => {
    const plans = each.map((plan, index) => [...briefs[index].held, ...plan]);
    return { plans, retunes: countRetunes([arrivals, ...plans]) };
  });
  // Dealt afresh, the units run in order of frequency again.
  return results[Number(results[1].retunes < results[0].retunes)];
}

function countRetunes(plans: Plan[]): number {
  const tunedKhz = new Map<string, number>();
  return plans.flat().filter((unit) => {
    const lastKhz = tunedKhz.get(trackOf(unit)) ?? unit.frequencyKhz;
    tunedKhz.set(trackOf(unit), unit.frequencyKhz);
    return lastKhz !== unit.frequencyKhz && !isSpare(unit);
  }).length;
}

function* searchEitherGap(briefs: Brief[]): Steps<Found & { briefs: Brief[] }> {
  const eased = briefs.flatMap(({ alone }) => alone).length <= MOST_VISITS_EASED && withLeastGap(briefs);
  const apart = { briefs, ...(yield* asPart(search(briefs), 0, eased ? 0.5 : 1)) };
  if (!eased || apart.retunes < WORTH_THE_GAP.count) return apart;
  const near = { briefs: eased, ...(yield* asPart(search(eased), 0.5, 1)) };
  const worth = Math.max(WORTH_THE_GAP.count, WORTH_THE_GAP.share * apart.retunes);
  return apart.retunes - near.retunes >= worth ? near : apart;
}

function* fewestRetunes(scenes: Scene[], settled: Scene[]): Steps<Plan[]> {
  const briefing = inTurn(scenes, function* (scene) {
    return settled.includes(scene) ? settledBrief(scene) : yield* briefOf(scene);
  });
  const briefs = yield* asPart(aligned(yield* asPart(briefing, 0, 0.6)), 0.6, 0.6);
  const anew = yield* asPart(searchEitherGap(briefs), 0.6, 0.95);
  const checking = inTurn(anew.briefs, function* (brief) {
    return { brief, isGood: brief.scene.tuned.length > 0 && isMet(brief) };
  });
  const stops = yield* asPart(checking, 0.95, 0.95);
  // A tour that is planned may be printed too, so it stands unless another has fewer retunes. A lone stop's plan has no
  // such claim, or the result would depend on the stop that the show began with.
  if (stops.filter(({ isGood }) => isGood).length < 2) return anew.plans;
  const keeping = search(stops.map(({ brief, isGood }) => (isGood ? settledBrief(brief.scene) : brief)));
  const kept = yield* asPart(keeping, 0.95, 1);
  return (kept.retunes <= anew.retunes ? kept : anew).plans;
}

/** Numbers the frequencies that the search kept free for the stars, and makes them their spares. */
function withReserved(scene: Scene, plan: Plan): Scene {
  const spareCounts = { ...scene.stop.spareCounts };
  const reserved = plan.filter(isSpare).map(({ group, holder, frequencyKhz }) => {
    const { item, zone, actId } = group;
    const known = scene.spares.find((each) => each.group === group && each.frequencyKhz === frequencyKhz);
    const number = known?.spare.number ?? (spareCounts[item.id] = (spareCounts[item.id] ?? 0) + 1);
    const spare = {
      zone,
      actId,
      gearId: item.id,
      number,
      unitId: (holder as WantedSpare).unitId,
      frequencyKhz,
    };
    return { group, holder: spareHolder(scene, spare, group), frequencyKhz, spare };
  });
  if (reserved.length === 0) return scene;
  const shared = scene.spares.filter(({ holder }) => !holder.starred);
  return {
    ...scene,
    stop: { ...scene.stop, spareCounts },
    spares: [...reserved, ...compatibleOf(scene, plan, shared)],
  };
}

/**
 * Plans every stop that has a venue, as one set if the show asks for that. `day` is today's ISO date. A stop that has
 * been played keeps its plan, and one that is being tuned is only repaired.
 */
export function* planTour(start: Show, today: Today, day: string): Steps<Show> {
  let show = start;
  const [scenes, settled]: Scene[][] = [[], []];
  for (const { id: stopId } of start.stops.filter((stop) => venueAt(stop, today))) {
    let scene = sceneOf({ show, today, stopId });
    const isSettled = isPlayed(scene, day) || isBeingTuned(scene);
    if (isSettled && !isPlayed(scene, day)) {
      show = yield* asPart(repairStop(scene), 0, 0);
      scene = sceneOf({ show, today, stopId });
    }
    if (isSettled) settled.push(scene);
    scenes.push(scene);
    yield 0;
  }
  const open = scenes.filter((scene) => !settled.includes(scene));
  if (open.length === 0) return show;
  const plans = start.oneSet
    ? yield* asPart(oneSetFor(open), 0, 0.9)
    : (yield* asPart(fewestRetunes(scenes, settled), 0, 0.9)).filter((_, index) =>
        open.includes(scenes[index]),
      );
  const finishing = inTurn(open, function* (scene, index) {
    const units = plans[index].filter((each) => !isSpare(each));
    show = yield* withPlan({ ...withReserved(scene, plans[index]), show }, units);
  });
  yield* asPart(finishing, 0.9, 1);
  return show;
}
