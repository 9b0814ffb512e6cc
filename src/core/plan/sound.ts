// Which of a stop's frequencies can stay. The review and every repair ask the same question.
import { sortedBy } from '../base/lists';
import { isInside, type Quality } from './airwaves';
import { compatibleOf } from './clashes';
import { problemAt } from './problems';
import type { Placement, Scene } from './scene';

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

/** With no reach, or inside a service area, a spare is of use only to a unit that is as badly off already. */
export function servesAsSpare({ airwaves }: Scene, spare: Quality, units: readonly Placement[]): boolean {
  return units.some(({ frequencyKhz }) => {
    const own = airwaves.spotAt(frequencyKhz);
    return (spare.reach !== 'none' || own.reach === 'none') && (!isInside(spare) || isInside(own));
  });
}

export function soundSpares(scene: Scene, units: readonly Placement[]): Scene['spares'] {
  const safe = scene.spares.filter(({ group, holder, spare, frequencyKhz }) => {
    const served = units.filter((unit) =>
      holder.starred ? unit.holder.id === spare.unitId : unit.group === group,
    );
    return (
      !problemAt(scene, group, frequencyKhz) &&
      servesAsSpare(scene, scene.airwaves.spotAt(frequencyKhz), served)
    );
  });
  return compatibleOf(scene, units, safe);
}
