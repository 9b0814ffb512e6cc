// Decides which unit has which of its kind's frequencies, so that a frequency that lasts stays with one unit.
import { ascending, sortedBy } from '../../base/lists';
import type { Steps } from '../../base/steps';
import type { Placement } from '../scene';
import type { Brief, Kind, Plan } from './brief';

/** Names one transmitter from stop to stop. A stand-in is another transmitter. */
export const trackOf = ({ holder, group }: Omit<Placement, 'frequencyKhz'>): string =>
  `${holder.id} ${group.item.id}`;

export function* handOut(briefs: readonly Brief[], plans: readonly Plan[], arrivals: Plan): Steps<Plan[]> {
  const offers = briefs.map(({ kinds, kindOf }, index) => {
    const offered = new Map(kinds.map(({ key }) => [key, new Set<number>()]));
    for (const { holder, frequencyKhz } of plans[index])
      offered.get(kindOf[holder.id].key)?.add(frequencyKhz);
    return offered;
  });
  const heldKhz = briefs.map(({ held }) => new Map(held.map((each) => [trackOf(each), each.frequencyKhz])));
  const tunedKhz = new Map(arrivals.map((each) => [trackOf(each), each.frequencyKhz]));

  function stopsLasted(unit: Placement, { key }: Kind, from: number): number {
    const track = trackOf(unit);
    let count = 0;
    for (let index = from + 1; index < briefs.length; index++) {
      const lockedKhz = heldKhz[index].get(track);
      if (!lockedKhz && briefs[index].kindOf[unit.holder.id]?.key !== key) continue;
      if (lockedKhz ? lockedKhz !== unit.frequencyKhz : !offers[index].get(key)?.has(unit.frequencyKhz))
        break;
      count++;
    }
    return count;
  }

  function deal(kind: Kind, index: number): Placement[] {
    const { group, holders, key } = kind;
    const [waiting, freeKhz] = [new Set(holders), new Set(offers[index].get(key))];
    const take = ({ holder, frequencyKhz }: Placement): boolean =>
      waiting.has(holder) && freeKhz.delete(frequencyKhz) && waiting.delete(holder);
    const kept = holders
      .map((holder) => ({ group, holder, frequencyKhz: tunedKhz.get(trackOf({ group, holder })) ?? 0 }))
      .filter(take);
    const pairs = [...waiting].flatMap((holder) =>
      ascending([...freeKhz]).map((frequencyKhz) => ({ group, holder, frequencyKhz })),
    );
    return [...kept, ...sortedBy(pairs, (pair) => [-stopsLasted(pair, kind, index)]).filter(take)];
  }

  const dealt: Plan[] = [];
  for (const [index, { kinds, held }] of briefs.entries()) {
    dealt.push(kinds.flatMap((kind) => deal(kind, index)));
    for (const each of [...held, ...dealt[index]]) tunedKhz.set(trackOf(each), each.frequencyKhz);
    yield index / briefs.length;
  }
  return dealt;
}
