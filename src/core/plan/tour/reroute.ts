// Lifts a few units over a few stops and gives each, in turn, its cheapest way through what the others leave open.
// A change that costs more is taken back, so every stop meets its brief throughout.
import { groupsOf, unique } from '../../base/lists';
import { asPart, type Steps } from '../../base/steps';
import type { Effort } from '../../solver/board';
import type { Random } from '../../solver/random';
import { isSpare, type Brief, type Plan } from './brief';
import { isMovable, openDesk, type Desk } from './desk';
import { trackOf } from './handOut';
import { costOf, createRouter, legOf, type Leg, type Visit } from './route';

/** In the solver's loop turns, so that a seed gives the same plan on every device. */
const MOST_WORK = 15_000_000;
const WORK_PER_VISIT = 100_000;
const PICKING_WORK = 50;
const MOST_LIFTED = 6;
const MOST_STOPS_EACH_WAY = 3;
/** One in so many of the units lifted is any unit, and not one that is retuned at the same stop. */
const BYSTANDER_ODDS = 4;

function* attempt(legs: Leg[], route: (leg: Leg) => boolean): Steps<void> {
  const lifted = legs.flatMap((leg) => leg.lifted);
  const [before, beforeKhz] = [costOf(legs), lifted.map(({ frequencyKhz }) => frequencyKhz)];
  for (const { desk, unit } of lifted) desk?.lift(unit);
  yield 0;
  if (legs.every(route) && costOf(legs) <= before) return;
  for (const { desk, unit } of lifted) desk?.lift(unit);
  for (const [index, visit] of lifted.entries()) {
    visit.frequencyKhz = beforeKhz[index];
    visit.desk?.put(visit.unit, visit.frequencyKhz);
  }
}

/** The legs around one retune, picked at random, and of some units that may be in its way. None if no unit is retuned. */
function legsAroundRetune(tracks: Visit[][], random: Random): Leg[] {
  const retunes = tracks.flatMap((track) =>
    track.flatMap(({ stop, frequencyKhz }, index) =>
      index > 0 && track[index - 1].frequencyKhz !== frequencyKhz ? { track, stop } : [],
    ),
  );
  if (retunes.length === 0) return [];
  const anyOf = <Item>(items: Item[]): Item => items[random(items.length)];
  const { track, stop } = anyOf(retunes);
  const alongside = retunes.filter((each) => each.stop === stop).map((each) => each.track);
  const others = Array.from({ length: random(MOST_LIFTED) + 1 }, () =>
    anyOf(random(BYSTANDER_ODDS) === 0 ? tracks : alongside),
  );
  const [from, to] = [stop - random(MOST_STOPS_EACH_WAY + 1), stop - 1 + random(MOST_STOPS_EACH_WAY + 1)];
  return unique([track, ...others]).map((each) => legOf(each, from, to));
}

/** The plans with fewer retunes, and then with the best reach that costs none. */
export function* reroute(
  briefs: readonly Brief[],
  plans: readonly Plan[],
  arrivals: Plan,
  random: Random,
): Steps<Plan[]> {
  const effort: Effort = { work: 0 };
  const desks: Desk[] = [];
  const visitsOf = (units: Plan, stop: number, desk: Desk | null): Visit[] =>
    units.map((unit) => ({ stop, unit, desk, frequencyKhz: unit.frequencyKhz }));
  const visits = visitsOf(arrivals, -1, null);
  for (const [stop, brief] of briefs.entries()) {
    const [movable, presets] = [
      plans[stop].filter(isMovable),
      plans[stop].filter((unit) => !isMovable(unit)),
    ];
    const desk = openDesk(brief, presets, effort);
    for (const unit of movable) {
      desk.put(unit, unit.frequencyKhz);
      yield 0;
    }
    desks.push(desk);
    visits.push(...visitsOf([...brief.held, ...presets], stop, null), ...visitsOf(movable, stop, desk));
  }
  const tracks = groupsOf(visits, (visit) => (isSpare(visit.unit) ? visit : trackOf(visit.unit)));
  const route = createRouter();
  function* eachAlone(): Steps<void> {
    for (const track of tracks) yield* attempt([legOf(track, 0, briefs.length)], route);
  }
  yield* asPart(eachAlone(), 0, 0);
  const budget = Math.min(MOST_WORK, WORK_PER_VISIT * visits.length);
  for (effort.work = 0; effort.work < budget; effort.work += PICKING_WORK * visits.length) {
    const legs = legsAroundRetune(tracks, random);
    if (legs.length === 0) break;
    yield* asPart(attempt(legs, route), effort.work / budget, effort.work / budget);
  }
  yield* asPart(eachAlone(), 1, 1);
  return desks.map((desk) => desk.plan());
}
