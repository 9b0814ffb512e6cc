import type { Steps } from '../base/steps';
import { isOfOtherKind, occupantsOf } from './apart';
import { clashesOf, frequenciesToMove, spareCarriers, unitCarriers } from './clashes';
import { findTunings, type Demand } from './findTunings';
import type { Plan, Spare } from './plan';
import type { Room } from './room';
import { tierRank, type Spectrum, type Stretch } from './sites';
import { stalenessOf } from './staleUnits';

const UNITS_PER_SPARE = 4;
const MAX_SPARES_PER_ITEM = 4;

/** The spares that are still safe, and compatible with the units, other people and each other. */
export function soundSpares(plan: Plan, spectrum: Spectrum): Spare[] {
  if (plan.spares.length === 0) return [];
  const stale = stalenessOf(plan, spectrum).frequencies;
  const spares = spareCarriers(plan);
  const clashes = clashesOf(plan, [...unitCarriers(plan), ...spares]);
  const droppedKhz = frequenciesToMove(
    clashes,
    spares.map(({ frequencyKhz }) => frequencyKhz),
  );
  return plan.spares.filter(
    ({ tuning: { frequencyKhz } }) => !stale.has(frequencyKhz) && !droppedKhz.includes(frequencyKhz),
  );
}

function demandOf(room: Room, plan: Plan): Demand {
  const { id, kind } = room.item;
  const tunings = plan.units.flatMap(({ gearId, tuning }) => (gearId === id && tuning) || []);
  const wanted = Math.min(MAX_SPARES_PER_ITEM, Math.ceil(tunings.length / UNITS_PER_SPARE));
  const mayGoInside = plan.insideContours && tunings.some(({ grade }) => grade === 'inside');
  const reserved = new Set(plan.units.map(({ suggested }) => suggested[0]?.channel));
  const occupants = occupantsOf(plan);
  const order = (stretch: Stretch): number =>
    2 * tierRank(stretch) + Number(isOfOtherKind(occupants, stretch.channel, kind));
  const stretches = room.stretches
    .filter(({ grade, channel }) => (mayGoInside || grade !== 'inside') && !reserved.has(channel))
    .map((stretch, place) => ({ stretch, place, order: order(stretch) }))
    .sort((a, b) => a.order - b.order || a.place - b.place)
    .map(({ stretch }) => stretch);
  return {
    room: { ...room, stretches },
    count: wanted - plan.spares.filter(({ gearId }) => gearId === id).length,
  };
}

/** Spares take only what the units leave. Those that are still sound stay, as they may be on a printed sheet. */
export function* withSpares(plan: Plan, rooms: readonly Room[], spectrum: Spectrum): Steps<Plan> {
  const kept = { ...plan, spares: soundSpares(plan, spectrum) };
  const demands = rooms.map((room) => demandOf(room, kept)).filter(({ count }) => count > 0);
  if (demands.length === 0) return kept;
  const { tunings } = yield* findTunings(demands, kept, spectrum, { steps: 0, widen: false });
  const added = demands.flatMap(({ room }, index) =>
    tunings[index].map((tuning) => ({ gearId: room.item.id, tuning })),
  );
  return { ...kept, spares: [...kept.spares, ...added] };
}
