// Stops that are planned alone differ by chance in ways that a tour does not owe them, and each would cost retunes.
import type { Steps } from '../../base/steps';
import { REACHES } from '../../outlook/reach';
import { isInside } from '../airwaves';
import { compatibleOf } from '../clashes';
import { problemAt } from '../problems';
import { briefFor, isSpare, type Brief, type Plan } from './brief';

/** Less is better: for the units, the stars among them, and the stars' spares. */
function shortcomingsOf({ scene }: Brief, plan: Plan): number[] {
  const units = plan.filter((each) => !isSpare(each));
  return [units, units.filter(({ holder }) => holder.starred), plan.filter(isSpare)].flatMap((some) => {
    const spots = some.map(({ frequencyKhz }) => scene.airwaves.spotAt(frequencyKhz));
    return [
      -spots.length,
      spots.filter(isInside).length,
      Math.max(...spots.map(({ rank }) => rank)),
      Math.max(...spots.map(({ reach }) => REACHES.indexOf(reach))),
    ];
  });
}

/** Where not all units fit, a stop takes its neighbour's choice of them if that does it no worse. */
function borrowed(own: Brief, neighbour: Brief): Brief {
  const { scene, held, kindOf } = own;
  if (own.alone.length === 0 || neighbour.alone.every(({ holder }) => holder.id in kindOf)) return own;
  const offered = neighbour.alone.flatMap((each) => {
    const group = scene.groups.find(({ id }) => id === each.group.id);
    const holder = isSpare(each) ? each.holder : group?.units.find(({ id }) => id === each.holder.id);
    const isFree = group && holder && held.every((unit) => unit.holder !== holder);
    return isFree && !problemAt(scene, group, each.frequencyKhz) ? { ...each, group, holder } : [];
  });
  if (offered.length < own.alone.length) return own;
  const plan = compatibleOf(scene, held, offered);
  const owed = shortcomingsOf(own, own.alone);
  const isAsGood = shortcomingsOf(own, plan).every((figure, index) => figure <= owed[index]);
  return isAsGood ? briefFor(scene, held, plan) : own;
}

/** The briefs, with the same units sitting out from stop to stop. */
export function* aligned(briefs: readonly Brief[]): Steps<Brief[]> {
  const all = [...briefs];
  const open = [...all.keys()].filter((index) => all[index].alone.length > 0);
  for (const order of [open, [...open].reverse()]) {
    for (const [turn, index] of order.slice(1).entries()) {
      all[index] = borrowed(all[index], all[order[turn]]);
      yield 1;
    }
  }
  return all;
}

/** The briefs with no more gap between the roles than the kit must work with at some stop anyway. Null if that is no change. */
export function withLeastGap(briefs: readonly Brief[]): Brief[] | null {
  const gapKhz = Math.min(...briefs.flatMap((brief) => (brief.alone.length > 0 ? brief.gapKhz : [])));
  if (briefs.every((brief) => brief.gapKhz <= gapKhz)) return null;
  return briefs.map((brief) => ({ ...brief, gapKhz: Math.min(gapKhz, brief.gapKhz) }));
}
