// One frequency for each unit at every stop: the plan for an imagined stop that has the worst of them all.
import { sortedBy, unique } from '../../base/lists';
import { remembered } from '../../base/remembered';
import { asPart, inTurn, type Steps } from '../../base/steps';
import type { Spot, Stretch } from '../airwaves';
import { demandsBeside, narrowed } from '../placing/demands';
import { placeUnits } from '../placing/placeUnits';
import { planAround } from '../planStop';
import { problemAt } from '../problems';
import type { Group, Placement, Scene } from '../scene';
import { compatibleOf } from '../clashes';
import { lockedIn, soundUnits } from '../sound';
import type { Plan } from './brief';
import { splitBy } from './lookAhead';

const figuresOf = ({ rank, grade }: Pick<Spot, 'rank' | 'grade'>): number[] => [rank, grade];

/** What both rooms hold, each part at the worse of its two qualities. */
function sharedRoom(first: Stretch[], second: Stretch[]): Stretch[] {
  const parts = second.flatMap((other) => {
    const split = splitBy([other]);
    return first
      .filter(({ channel }) => channel === other.channel)
      .flatMap((own) => split(own)[0])
      .map((own) => ({ ...sortedBy([own, other], figuresOf)[1], rangesKhz: own.rangesKhz }));
  });
  return sortedBy(parts, figuresOf);
}

/** Each stop becomes a time slot, so that the crews at two stops make no products together. */
function* worstOfAll(scenes: Scene[]): Steps<Scene> {
  const moments = unique(
    scenes.flatMap(({ groups, others }) => [...groups, ...others].flatMap(({ slots }) => slots ?? '')),
  );
  const slotsAt = ({ stop }: Scene, slots: readonly string[] = moments): string[] =>
    slots.map((slot) => `${stop.id} ${slot}`);
  const groups = new Map<string, Group>();
  for (const scene of scenes) {
    for (const group of scene.groups) {
      const own = group.units.filter(({ owner }) => owner === group.item);
      const met = groups.get(group.id) ?? { ...group, units: [] };
      if (own.length === 0) continue;
      groups.set(group.id, {
        ...(met.tight ? group : met),
        units: [...met.units, ...own.filter(({ id }) => met.units.every((unit) => unit.id !== id))],
        room: sharedRoom(met.room, group.room),
        slots: group.slots && scenes.flatMap((each) => slotsAt(each, group.slots)),
      });
    }
    yield 0;
  }
  const spots = new Map<number, Spot>();
  const worstAt = (khz: number): Spot =>
    sortedBy(
      scenes.map(({ airwaves }) => airwaves.spotAt(khz)),
      figuresOf,
    )[scenes.length - 1];
  const [first] = scenes;
  const isSet = ([id, khz]: [string, number]): boolean =>
    scenes.filter(({ stop }) => stop.frequenciesKhz[id] === khz).length > Math.max(1, scenes.length / 2);
  return {
    ...first,
    stop: {
      ...first.stop,
      frequenciesKhz: Object.fromEntries(Object.entries(first.stop.frequenciesKhz).filter(isSet)),
    },
    airwaves: { ...first.airwaves, spotAt: (khz) => remembered(spots, khz, () => worstAt(khz)) },
    groups: [...groups.values()],
    others: scenes.flatMap((scene) =>
      scene.others.map((other) => ({ ...other, slots: slotsAt(scene, other.slots) })),
    ),
    reservedChannels: unique(scenes.flatMap(({ reservedChannels }) => reservedChannels)),
  };
}

/** The locked frequencies that would do at every stop. */
function lockedThroughout(scenes: Scene[], all: Scene): Placement[] {
  const locks = scenes.flatMap(lockedIn);
  const suits = ({ group: { id }, frequencyKhz }: Placement): boolean =>
    scenes.every((scene) =>
      scene.groups.every((group) => group.id !== id || !problemAt(scene, group, frequencyKhz)),
    );
  const locked = all.groups.flatMap((group) =>
    group.units.flatMap((holder) => {
      const lock = locks.find(
        (each) => each.holder.id === holder.id && each.group.id === group.id && suits(each),
      );
      return lock ? { ...lock, group, holder } : [];
    }),
  );
  return compatibleOf(all, [], locked);
}

/** The set at one stop. A lock there overrules it, and the stop's stand-ins take what it leaves. */
function* atStop(scene: Scene, set: Plan): Steps<Plan> {
  const locked = lockedIn(scene);
  const shared = demandsBeside(scene, locked).flatMap(({ group, holders }) =>
    holders.flatMap((holder) => {
      const own = set.find((each) => each.holder.id === holder.id && each.group.id === group.id);
      return own ? { ...own, group, holder } : [];
    }),
  );
  const units = soundUnits({ ...scene, tuned: [...locked, ...shared] });
  const standIns = narrowed(demandsBeside(scene, units), {
    holder: ({ id }) => id in scene.stop.choices.standIns,
  });
  return [...units, ...(yield* placeUnits(scene, units, standIns, 'usual'))];
}

export function* oneSetFor(scenes: Scene[]): Steps<Plan[]> {
  const all = yield* worstOfAll(scenes);
  const set = yield* asPart(planAround(all, lockedThroughout(scenes, all)), 0, 0.9);
  return yield* asPart(
    inTurn(scenes, (scene) => atStop(scene, set)),
    0.9,
    1,
  );
}
