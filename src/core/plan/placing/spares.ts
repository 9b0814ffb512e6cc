// Spares take only what the units leave. Those that are still sound stay, as they may be on a printed sheet.
import type { Steps } from '../../base/steps';
import type { Holder } from '../groups';
import type { Group, Placement, Scene } from '../scene';
import type { Stop } from '../show';
import { servesAsSpare, soundSpares } from '../sound';
import { narrowed, type Demand } from './demands';
import { placeUnits } from './placeUnits';

const UNITS_PER_SPARE = 4;
const MAX_SHARED_SPARES = 4;

/** A spare that has no number yet. */
export interface WantedSpare extends Holder {
  unitId: string | null;
}

export function wantedSpare({ id }: Group, key: string | number): WantedSpare {
  const unitId = typeof key === 'string' ? key : null;
  return {
    id: `${id} spare for ${key}`,
    name: 'A spare',
    shortName: 'A spare',
    starred: unitId !== null,
    unitId,
  };
}

/** One for each star that has none, and a few for the rest to share. */
function demandsOf(scene: Scene, group: Group, units: readonly Placement[], kept: Scene['spares']): Demand[] {
  const own = units.filter((unit) => unit.group === group);
  const had = kept.filter((spare) => spare.group === group);
  const demandFor = (served: Placement[], keys: (string | number)[]): Demand => ({
    group,
    holders: keys.map((key) => wantedSpare(group, key)),
    room: group.room.filter((stretch) => servesAsSpare(scene, stretch, served)),
  });
  const sharing = own.filter(({ holder }) => !holder.starred);
  // Whatever room there is belongs to a unit that is left out.
  const sharedCount =
    own.length < group.units.length
      ? 0
      : Math.min(MAX_SHARED_SPARES, Math.ceil(sharing.length / UNITS_PER_SPARE));
  const lacking = Math.max(0, sharedCount - had.filter(({ holder }) => !holder.starred).length);
  return [
    ...own
      .filter(({ holder }) => holder.starred && had.every(({ spare }) => spare.unitId !== holder.id))
      .map((star) => demandFor([star], [star.holder.id])),
    demandFor(sharing, [...Array(lacking).keys()]),
  ];
}

/** The stop's spares beside these units. */
export function* sparesFor(
  scene: Scene,
  units: readonly Placement[],
): Steps<Pick<Stop, 'spares' | 'spareCounts'>> {
  const kept = soundSpares(scene, units);
  const demands = scene.groups.flatMap((group) =>
    group.dial.kind === 'channels' ? [] : demandsOf(scene, group, units, kept),
  );
  const added: Placement[] = [];
  for (const forStars of [true, false]) {
    const turn = narrowed(demands, { holder: ({ starred }) => starred === forStars });
    added.push(...(yield* placeUnits(scene, [...units, ...kept, ...added], turn, 'glance')));
  }
  const spareCounts = { ...scene.stop.spareCounts };
  const spares = [
    ...kept.map(({ spare, holder }) => ({ ...spare, unitId: holder.starred ? spare.unitId : null })),
    ...added.map(({ group: { item, zone, actId }, holder, frequencyKhz }) => {
      const number = (spareCounts[item.id] = (spareCounts[item.id] ?? 0) + 1);
      return { zone, actId, gearId: item.id, number, unitId: (holder as WantedSpare).unitId, frequencyKhz };
    }),
  ];
  // Where there is no room for more, a star takes one of its group's shared spares.
  const groups = [...kept, ...added].map(({ group }) => group);
  for (const star of units.filter(({ holder }) => holder.starred)) {
    const shared = spares.find(
      ({ unitId, frequencyKhz }, index) =>
        unitId === null &&
        groups[index] === star.group &&
        servesAsSpare(scene, scene.airwaves.spotAt(frequencyKhz), [star]),
    );
    if (shared && spares.every(({ unitId }) => unitId !== star.holder.id)) shared.unitId = star.holder.id;
  }
  return { spares, spareCounts };
}
