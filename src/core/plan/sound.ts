// Which of a stop's frequencies can stay. The review and every repair ask the same question.
import { sortedBy } from '../base/lists';
import { isInside } from './airwaves';
import { compatibleOf } from './clashes';
import { problemAt } from './problems';
import type { Group, Placement, Scene } from './scene';

export function lockedIn({ tuned, stop }: Scene): Placement[] {
  return tuned.filter(({ holder }) => stop.lockedIds.includes(holder.id));
}

/** The units that need not move: the locked ones, and as many as can stay of those that nothing is wrong with. */
export function soundUnits(scene: Scene): Placement[] {
  const locked = lockedIn(scene);
  const safe = scene.tuned.filter(
    (unit) => !locked.includes(unit) && !problemAt(scene, unit.group, unit.frequencyKhz),
  );
  return [
    ...locked,
    ...compatibleOf(
      scene,
      locked,
      sortedBy(safe, ({ holder }) => [Number(!holder.starred)]),
    ),
  ];
}

/** Inside a service area, a spare is of use only to units that are there already. */
export function mayGoInside({ airwaves }: Scene, units: readonly Placement[], group: Group): boolean {
  return units.some((unit) => unit.group === group && isInside(airwaves.spotAt(unit.frequencyKhz)));
}

export function soundSpares(scene: Scene, units: readonly Placement[]): Scene['spares'] {
  const safe = scene.spares.filter(
    ({ group, frequencyKhz }) =>
      !problemAt(scene, group, frequencyKhz) &&
      (!isInside(scene.airwaves.spotAt(frequencyKhz)) || mayGoInside(scene, units, group)),
  );
  return compatibleOf(scene, units, safe);
}
