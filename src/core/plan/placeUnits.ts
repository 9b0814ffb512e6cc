// The one way in which units get frequencies. No unit that has one is moved here.
import type { Outlook } from '../outlook/outlook';
import type { ShortfallCause } from '../solver/problem';
import type { Steps } from '../base/steps';
import { bestAnswer } from './bestAnswer';
import { withTunings } from './edits';
import { asPart } from './findTunings';
import type { Plan, PlanUnit } from './plan';
import { outsideContours, roomFor, type Room } from './room';
import { shortfallOf } from './shortfall';
import { spectrumOf, stretchAt, type Spectrum } from './sites';
import { withSpares } from './spares';

interface Options {
  /** Which of the units without a frequency to place. */
  picks: (unit: PlanUnit) => boolean;
  /** The user asked for a longer search. */
  thorough: boolean;
}

interface Round {
  plan: Plan;
  causes: Map<string, ShortfallCause | undefined>;
}

function tunedIn({ units }: Plan): number {
  return units.filter(({ tuning }) => tuning).length;
}

function* placeIn(rooms: Room[], plan: Plan, spectrum: Spectrum, { picks, thorough }: Options): Steps<Round> {
  const waiting = plan.units.filter((unit) => !unit.tuning && picks(unit));
  const demands = rooms
    .map((room) => ({ room, count: waiting.filter(({ gearId }) => gearId === room.item.id).length }))
    .filter(
      ({ room, count }) => count > 0 && room.grid && room.advice.rows.length > 0 && !room.advice.barred,
    );
  if (demands.length === 0) return { plan, causes: new Map() };
  const answer = yield* bestAnswer(demands, plan, spectrum, thorough);
  const queues = new Map(demands.map(({ room }, index) => [room.item.id, [...answer.tunings[index]]]));
  const units = plan.units.map((unit) => {
    const tuning = waiting.includes(unit) && queues.get(unit.gearId)?.shift();
    return tuning ? { ...unit, tuning, shortfall: null, suggested: [] } : unit;
  });
  const isAllNew = tunedIn(plan) === 0 && units.some(({ tuning }) => tuning);
  return {
    plan: { ...plan, units, marginScale: isAllNew ? answer.marginScale : 1 },
    causes: new Map(demands.map(({ room }, index) => [room.item.id, answer.causes[index]])),
  };
}

/** The channels inside the contours, where the plan allows them, get only what fits nowhere else. */
function* placeOutsideFirst(rooms: Room[], plan: Plan, spectrum: Spectrum, options: Options): Steps<Round> {
  const placingOutside = placeIn(rooms.map(outsideContours), plan, spectrum, options);
  if (!plan.insideContours) return yield* placingOutside;
  const outside = yield* asPart(placingOutside, 0, 0.4);
  const both = yield* asPart(placeIn(rooms, outside.plan, spectrum, options), 0.4, 0.7);
  const isCrowded = [...both.causes.values()].includes('intermodulation');
  if (!isCrowded || tunedIn(outside.plan) === tunedIn(plan)) return both;
  // Packing the outside channels tight can spoil the rest with products.
  const together = yield* asPart(placeIn(rooms, plan, spectrum, options), 0.7, 1);
  return tunedIn(together.plan) > tunedIn(both.plan) ? together : both;
}

/** The power limits follow the licence; the verdicts stay as they were planned. */
function withLicence(plan: Plan, licensed: boolean, spectrum: Spectrum): Plan {
  return withTunings({ ...plan, licensed }, (tuning) => ({
    ...tuning,
    power: stretchAt(spectrum, tuning.frequencyKhz)?.power ?? tuning.power,
  }));
}

/** Gives a frequency, or the reason for none, to the units that lack one, and renews the spares. */
export function* placeUnits(
  start: Plan,
  outlook: Outlook,
  { picks = () => true, thorough = false }: Partial<Options> = {},
): Steps<Plan> {
  const spectrum = spectrumOf(outlook, start.otherSites);
  const rooms: Room[] = [];
  for (const item of start.gear) {
    rooms.push(roomFor(item, outlook, spectrum));
    yield 0;
  }
  const { spares, ...rest } = withLicence(start, outlook.viewpoint.licensed, spectrum);
  const placing = placeOutsideFirst(rooms, { ...rest, spares: [] }, spectrum, { picks, thorough });
  const { plan, causes } = yield* asPart(placing, 0, 0.95);
  const shortfalls = new Map(
    rooms.map((room) => [room.item.id, shortfallOf(room, plan, causes.get(room.item.id))]),
  );
  const units = plan.units.map((unit) =>
    unit.tuning || !picks(unit) ? unit : { ...unit, ...shortfalls.get(unit.gearId) },
  );
  return yield* asPart(withSpares({ ...plan, units, spares }, rooms, spectrum), 0.95, 1);
}
