// An IEM transmitter is loud and sits beside the mic receivers, so the two kinds are best on separate channels.
import type { GearItem } from '../gear/gearItem';
import type { Answer, Demand } from './findTunings';
import type { Plan } from './plan';
import { keepStretches } from './room';
import { tierRank, type Spectrum } from './sites';

type Kind = GearItem['kind'];

interface Occupant {
  channel: number;
  kind: Kind;
}

export function occupantsOf({ gear, units }: Plan): Occupant[] {
  return gear.flatMap(({ id, kind }) =>
    units.flatMap(({ gearId, tuning }) => (gearId === id && tuning ? { channel: tuning.channel, kind } : [])),
  );
}

export function isOfOtherKind(occupants: readonly Occupant[], channel: number, kind: Kind): boolean {
  return occupants.some((each) => each.channel === channel && each.kind !== kind);
}

/** Gives each channel, best first, to the kind whose most crowded gear needs it more. */
function dealChannels(demands: Demand[], occupants: Occupant[], { stretches }: Spectrum): Occupant[] {
  const dealt = [...occupants];
  const channelCounts = new Map(demands.map((demand) => [demand, 0]));
  const crowding = (demand: Demand): number => demand.count / ((channelCounts.get(demand) ?? 0) + 0.1);
  const takersOf = (channel: number): Demand[] =>
    demands.filter(
      ({ room }) =>
        room.stretches.some((each) => each.channel === channel) &&
        !isOfOtherKind(dealt, channel, room.item.kind),
    );
  for (const channel of new Set(stretches.map((stretch) => stretch.channel))) {
    const takers = takersOf(channel);
    if (takers.length === 0) continue;
    const { kind } = takers.reduce((a, b) => (crowding(b) > crowding(a) ? b : a)).room.item;
    dealt.push({ channel, kind });
    for (const taker of takersOf(channel)) channelCounts.set(taker, (channelCounts.get(taker) ?? 0) + 1);
  }
  return dealt;
}

/**
 * The demands that `answer` met, with mics and IEMs on separate channels that are of no worse a grade.
 * Undefined when they are apart already.
 */
export function demandsApart(
  demands: Demand[],
  answer: Answer,
  plan: Plan,
  spectrum: Spectrum,
): Demand[] | undefined {
  const settled = occupantsOf(plan);
  const added = demands.flatMap(({ room }, index) =>
    answer.tunings[index].map(({ channel }) => ({ channel, kind: room.item.kind })),
  );
  const all = [...settled, ...added];
  if (!added.some(({ channel, kind }) => isOfOtherKind(all, channel, kind))) return undefined;
  const met = demands.map(({ room }, index) => {
    const worstRank = Math.max(...answer.tunings[index].map(tierRank));
    return {
      room: keepStretches(room, (each) => tierRank(each) <= worstRank),
      count: answer.tunings[index].length,
    };
  });
  const dealt = dealChannels(met, settled, spectrum);
  return met.map(({ room, count }) => ({
    room: keepStretches(room, ({ channel }) => !isOfOtherKind(dealt, channel, room.item.kind)),
    count,
  }));
}
