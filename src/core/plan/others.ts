// Other crews' transmitters: a preview of what a list would do to the plan, and adding it.
import { InputError } from '../base/errors';
import { groupsOf, sortedBy } from '../base/lists';
import type { Steps } from '../base/steps';
import { foldText } from '../base/text';
import { describeFinding } from '../outlook/rows';
import { channelAt } from '../regions/channels';
import { clashesOf } from './clashes';
import { soundSpares, soundUnits } from './sound';
import { withPlan } from './planStop';
import { groupClashes, type ClashGroup } from './review/clashGroups';
import { sceneOf, type Placement, type Scene } from './scene';
import type { Other, Show } from './show';
import { stopOf, withStop, type At } from './today';

const MAX_OTHERS = 600;
/** Their products grow with the cube of this, and long before it they leave no frequency free. */
const MAX_OTHERS_IN_OUR_ZONE = 100;

export interface OtherPreview {
  other: Other;
  /** It is one of the plan's own, as when our list comes back to us, so it starts switched off. */
  isOurs: boolean;
  /** What the plan or the venue knows of this frequency. */
  note: string | null;
}

/** What adding a list would do. */
export interface Impact {
  clashes: ClashGroup[];
  /** The names of the units that would have to move. */
  moving: string[];
  /** And of the spares that would be replaced. */
  sparesLost: string[];
}

/** One frequency is two entries if two acts, or two zones, use it. */
export const otherKeyOf = ({ frequencyKhz, zone, actId }: Other): string =>
  JSON.stringify([frequencyKhz, zone, actId]);

export function checkOthers({ units }: Show, others: readonly Other[]): void {
  if (others.length > MAX_OTHERS)
    throw new InputError(`That makes ${others.length} frequencies, and the limit is ${MAX_OTHERS}.`);
  const mixing = others.filter(({ zone, backup }) => !backup && units.some((unit) => unit.zone === zone));
  const crowd = groupsOf(mixing, ({ zone, actId }) => `${actId} ${zone}`).find(
    ({ length }) => length > MAX_OTHERS_IN_OUR_ZONE,
  );
  if (crowd) {
    throw new InputError(
      `That makes ${crowd.length} frequencies beside your units in ${crowd[0].zone}, and the limit is ${MAX_OTHERS_IN_OUR_ZONE}. Put the rest in another zone.`,
    );
  }
}

function withOthers(at: At, added: readonly Other[]): Show {
  // A backup never takes the place of a transmitter that is on air there.
  const all = sortedBy([...stopOf(at).others, ...added], ({ backup }) => [Number(!backup)]);
  const others = [...new Map(all.map((other) => [otherKeyOf(other), other])).values()];
  checkOthers(at.show, others);
  return withStop(at, { others: others.sort((a, b) => a.frequencyKhz - b.frequencyKhz) });
}

function noteOn({ frequencyKhz }: Other, { airwaves, stop }: Scene): string | null {
  const { bar, finding, permission } = airwaves.spotAt(frequencyKhz);
  if (bar) return bar;
  if (stop.badKhz.includes(frequencyKhz)) return 'You marked it bad';
  if (finding?.state === 'busy') return describeFinding(finding);
  return permission === 'inside' ? 'Inside a TV station’s area' : null;
}

/** A stranger on one of our frequencies is the worst clash of all, so an entry is ours only by its name or its company. */
export function previewOthers(at: At, listed: readonly Other[]): OtherPreview[] {
  const scene = sceneOf(at);
  const ownOn = (other: Other): Placement[] =>
    [...scene.tuned, ...scene.spares].filter((own) => own.frequencyKhz === other.frequencyKhz);
  const matchCount = listed.filter((other) => ownOn(other).length > 0).length;
  const isOurList = matchCount > Math.max(1, scene.tuned.length / 2);
  return listed.map((other) => {
    const own = ownOn(other).find(
      ({ holder }) => isOurList || foldText(holder.name) === foldText(other.name ?? ''),
    );
    return {
      other,
      isOurs: own !== undefined,
      note: own ? `${own.holder.name}, in this plan` : noteOn(other, scene),
    };
  });
}

/** `busyChannels` are those that would be marked busy along with it. */
export function impactOf(at: At, added: readonly Other[], busyChannels: readonly number[] = []): Impact {
  const scene = sceneOf({ ...at, show: withOthers(at, added) });
  const [sound, spares] = [soundUnits(scene), soundSpares(scene, scene.tuned)];
  const clashes = clashesOf(scene, scene.tuned, { causedBy: new Set(added) });
  const turnsBusy = ({ frequencyKhz }: Placement): boolean =>
    busyChannels.includes(channelAt(frequencyKhz) ?? 0);
  return {
    clashes: groupClashes(scene, clashes),
    moving: scene.tuned.flatMap((unit) =>
      turnsBusy(unit) || (!sound.includes(unit) && clashes.some(({ ours }) => ours.includes(unit)))
        ? unit.holder.name
        : [],
    ),
    sparesLost: scene.spares.flatMap((spare) =>
      spares.includes(spare) && !turnsBusy(spare) ? [] : spare.holder.name,
    ),
  };
}

/** An entry that is listed already is replaced. No unit moves; spares that clash are replaced. */
export function* addOthers(at: At, added: readonly Other[]): Steps<Show> {
  const scene = sceneOf({ ...at, show: withOthers(at, added) });
  return yield* withPlan(scene, scene.tuned);
}

/** A zone that this leaves empty goes too. */
export function removeOthers(at: At, removed: readonly Other[]): Show {
  const keys = removed.map(otherKeyOf);
  const show = withStop(at, {
    others: stopOf(at).others.filter((other) => !keys.includes(otherKeyOf(other))),
  });
  const posts = [...show.units, ...show.acts, ...show.stops.flatMap(({ others }) => others)];
  const stays = (name: string): boolean =>
    name === show.zones[0] ||
    posts.some(({ zone }) => zone === name) ||
    removed.every(({ zone }) => zone !== name);
  return { ...show, zones: show.zones.filter(stays), apart: show.apart.filter((pair) => pair.every(stays)) };
}
