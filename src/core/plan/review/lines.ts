// A plan's groups and their lines. What a whole group shares is said once, above it.
import { unique } from '../../base/lists';
import { blockLabel, gearTitle } from '../../gear/coverage';
import type { GearItem, Preset } from '../../gear/gearItem';
import { switchCode } from '../../gear/switchCode';
import { toneOf, verdictOf, type Tone } from '../../outlook/prospects';
import { isAboveTv } from '../../regions/channels';
import type { Spot } from '../airwaves';
import { presetsOf, type Clash } from '../clashes';
import type { Holder, Unit } from '../groups';
import { soundSpares } from '../sound';
import { problemAt, type Problem } from '../problems';
import type { Group, Placement, Scene } from '../scene';
import { describeSet } from '../festival/setTimes';
import type { Act } from '../show';
import { arrivalsAt } from '../today';
import { shortfallOf, type Shortfall } from './shortfall';

const CLASH: Problem = { kind: 'clash', mark: 'Clash', text: 'Clashing with other frequencies' };

const NOTHING_ALLOWED: Mark = { text: 'Nothing allowed', tone: 'poor' };

export interface Mark {
  text: string;
  tone: Tone;
}

export interface Tuning extends Pick<
  Spot,
  'channel' | 'reach' | 'reachShare' | 'permission' | 'busy' | 'power'
> {
  frequencyKhz: number;
  /** What the unit itself shows beside MHz: its switches, or its group and channel. */
  display: string | null;
  switchCode: string | null;
  preset: Pick<Preset, 'group' | 'channel'> | null;
  /** Its permission and reach in words, as they are now. */
  verdict: string;
  tone: Tone;
  problem: Problem | null;
}

export interface Line extends Holder {
  /** Null for a spare. */
  unit: Unit | null;
  tuning: Tuning | null;
  /** What is wrong with it, or short of the best, and not said above for its group. */
  mark: Mark | null;
  locked: boolean;
  /** What the unit was last known to be on, if that is another frequency. */
  fromKhz: number | null;
  /** It arrives on this frequency. */
  kept: boolean;
  /** The user has ticked it off. */
  dialled: boolean;
}

export interface GroupReview extends Pick<Group, 'id' | 'zone' | 'actId' | 'profile' | 'tight'> {
  item: GearItem;
  /** `Lavs · Lectro A1`. */
  title: string;
  act: Act | null;
  /** Its zone, where the show's units are in several. */
  namedZone: string | null;
  /** That zone and its act, if it has either: `Second stage · The Rivets · 19:30–20:15`. */
  post: string;
  /** The verdict that all its tuned units share, if they do, or that its band is closed. */
  shared: Mark | null;
  lines: Line[];
  spares: Line[];
  shortfall: Shortfall | null;
  /** The shortfall's text, unless a group above or the plan's notes say it. */
  reason: string | null;
}

export function tuningOf(
  scene: Scene,
  { group, frequencyKhz }: Placement,
  preset: Preset | undefined,
  clashes: boolean,
): Tuning {
  const problem = problemAt(scene, group, frequencyKhz) ?? (clashes ? CLASH : null);
  const { channel, reach, reachShare, busy, power, ...spot } = scene.airwaves.spotAt(frequencyKhz);
  const prospect = {
    channel,
    reach,
    busy,
    permission: problem?.kind === 'gearBarred' ? 'barred' : spot.permission,
  };
  const code = switchCode(group.item.block, frequencyKhz);
  return {
    ...prospect,
    frequencyKhz,
    reachShare,
    power,
    problem,
    channel: isAboveTv(channel ?? 0) ? null : channel,
    display: preset ? `Group ${preset.group} Ch ${preset.channel}` : code,
    switchCode: code,
    preset: preset ? { group: preset.group, channel: preset.channel } : null,
    verdict: verdictOf(prospect),
    tone: problem ? 'poor' : toneOf(prospect),
  };
}

function markOf(tuning: Tuning | null, shared: Mark | null): Mark | null {
  if (!tuning) return null;
  const { problem, verdict, tone } = tuning;
  if (problem) return { text: problem.mark, tone };
  return tone === 'good' || verdict === shared?.text ? null : { text: verdict, tone };
}

function sharedBy(tunings: Tuning[]): Mark | null {
  if (unique(tunings.map(({ verdict }) => verdict)).length !== 1) return null;
  const { verdict, tone } = tunings.find(({ problem }) => !problem) ?? tunings[0];
  return { text: verdict, tone };
}

function titleOf({ item, units }: Group): string {
  const owners = unique(units.map(({ owner }) => owner));
  return owners.includes(item)
    ? gearTitle(item)
    : `${blockLabel(item.block)}, in place of ${owners.map(({ nickname }) => nickname).join(', ')}`;
}

/** A spare that has gone bad is left out: nobody should read it off a sheet. */
export function reviewGroups(scene: Scene, clashes: readonly Clash[]): GroupReview[] {
  const { stop, tuned } = scene;
  const spares = soundSpares(scene, tuned);
  const presets = presetsOf([...tuned, ...spares]);
  const clashing = new Set(clashes.flatMap(({ ours }) => ours));
  const tunings = new Map(
    [...tuned, ...spares].map((each) => [
      each.holder.id,
      tuningOf(scene, each, presets.get(each), clashing.has(each)),
    ]),
  );
  const arrivals = arrivalsAt(scene);
  const said = new Set<string>();
  return scene.groups.map((group) => {
    const { id, item, zone, actId, profile, tight, units } = group;
    const act = scene.show.acts.find((each) => each.id === actId) ?? null;
    const namedZone = scene.groups.some((other) => other.zone !== zone) ? zone : null;
    const own = units.flatMap((unit) => tunings.get(unit.id) ?? []);
    const shortfall = shortfallOf(scene, group);
    const shared = own.length === 0 && shortfall?.closedAs ? NOTHING_ALLOWED : sharedBy(own);
    const saying = JSON.stringify([zone, actId, shortfall?.text]);
    const isSaid = shortfall?.closedAs || (shortfall?.needsChoice && said.has(saying));
    said.add(saying);
    const lineOf = ({ id, name, shortName, starred }: Holder, unit: Unit | null): Line => {
      const tuning = tunings.get(id) ?? null;
      const dialled = tuning !== null && stop.dialledKhz[id] === tuning.frequencyKhz;
      const lastKhz: number | undefined = dialled ? arrivals[id] : (stop.dialledKhz[id] ?? arrivals[id]);
      const kept = tuning !== null && lastKhz === tuning.frequencyKhz;
      const fromKhz = tuning && !kept ? (lastKhz ?? null) : null;
      return {
        id,
        name,
        shortName,
        starred,
        unit,
        tuning,
        mark: markOf(tuning, shared),
        locked: stop.lockedIds.includes(id),
        fromKhz,
        kept,
        dialled,
      };
    };
    return {
      id,
      item,
      zone,
      actId,
      profile,
      tight,
      shared,
      act,
      namedZone,
      title: titleOf(group),
      post: [namedZone, act?.name, act?.set && describeSet(act.set)].filter(Boolean).join(' · '),
      lines: units.map((unit) => lineOf(unit, unit)),
      spares: spares.filter((spare) => spare.group === group).map(({ holder }) => lineOf(holder, null)),
      shortfall,
      reason: shortfall && !isSaid ? shortfall.text : null,
    };
  });
}
