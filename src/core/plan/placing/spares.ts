// Spares take only what the units leave. Those that are still sound stay, as they may be on a printed sheet.
import type { Steps } from '../../base/steps';
import { isInside } from '../airwaves';
import type { Holder } from '../groups';
import type { Group, Placement, Scene } from '../scene';
import type { Stop } from '../show';
import { mayGoInside, soundSpares } from '../sound';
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

function demandOf(scene: Scene, group: Group, units: readonly Placement[], kept: Scene['spares']): Demand[] {
  const own = units.filter((unit) => unit.group === group).map(({ holder }) => holder);
  const had = kept.filter((spare) => spare.group === group);
  const sharedCount = Math.min(
    MAX_SHARED_SPARES,
    Math.ceil(own.filter(({ starred }) => !starred).length / UNITS_PER_SPARE),
  );
  const keys = [
    ...own.flatMap(({ id, starred }) => (starred && had.every(({ spare }) => spare.unitId !== id) ? id : [])),
    ...Array(Math.max(0, sharedCount - had.filter(({ holder }) => !holder.starred).length)).keys(),
  ];
  const demand = { group, holders: keys.map((key) => wantedSpare(group, key)), room: group.room };
  return narrowed([demand], { stretch: (stretch) => !isInside(stretch) || mayGoInside(scene, units, group) });
}

/** The stop's spares beside these units. */
export function* sparesFor(
  scene: Scene,
  units: readonly Placement[],
): Steps<Pick<Stop, 'spares' | 'spareCounts'>> {
  const kept = soundSpares(scene, units);
  const demands = scene.groups.flatMap((group) =>
    group.dial.kind === 'channels' ? [] : demandOf(scene, group, units, kept),
  );
  const added = yield* placeUnits(scene, [...units, ...kept], demands, 'glance');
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
  for (const { holder, group } of units) {
    const shared = spares.find(({ unitId }, index) => unitId === null && groups[index] === group);
    if (shared && holder.starred && spares.every(({ unitId }) => unitId !== holder.id))
      shared.unitId = holder.id;
  }
  return { spares, spareCounts };
}
