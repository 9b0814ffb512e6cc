// A show's units as today's gear describes them, in groups whose members could swap frequencies.
import { groupsOf } from '../base/lists';
import { remembered } from '../base/remembered';
import { unusedNickname } from '../gear/catalogue';
import type { GearItem, GearUnit } from '../gear/gearItem';
import { profileOf, tightProfileOf, type TightProfile } from '../gear/profiles';
import { unitName, unitsOf } from '../gear/units';
import type { SpacingProfile } from '../solver/spacingProfile';
import { dialOf, type Dial } from './dial';
import { unitIdOf, type Post, type Show, type ShowUnit } from './show';
import { slotsByAct } from './slots';
import { gearItemOf, stopOf, type At } from './today';

/** Whatever has a frequency of ours: a unit or a spare. */
export interface Holder {
  id: string;
  /** No other in the show has it, so a guest's names the act: `Vocal (The Rivets)`. */
  name: string;
  /** Under its act's heading: `Vocal`. */
  shortName: string;
  starred: boolean;
}

export interface Unit extends Holder {
  /** The item that has its name, which a stand-in does not change. */
  owner: GearItem;
  number: number;
}

export interface UnitGroup extends Post {
  id: string;
  /** What is on air: the units' own gear, or its stand-in. */
  item: GearItem;
  units: Unit[];
  dial: Dial;
  profile: SpacingProfile;
  /** Set when the user chose Tight. */
  tight: TightProfile | null;
  /** Undefined is always on. */
  slots: string[] | undefined;
}

export function groupIdOf({ gearId, zone, actId }: Post & { gearId: string }): string {
  return JSON.stringify([gearId, zone, actId]);
}

export function namesOf(
  { acts }: Show,
  actId: string | null,
  shortName: string,
): Pick<Holder, 'name' | 'shortName'> {
  const act = acts.find(({ id }) => id === actId);
  return { shortName, name: act ? `${shortName} (${act.name})` : shortName };
}

export interface Cast {
  groups: UnitGroup[];
  /** Units that the gear no longer has. */
  gone: (ShowUnit & { name: string })[];
}

interface ItemFacts extends Pick<UnitGroup, 'dial' | 'profile'> {
  units: (GearUnit & { name: string })[];
}

/** Every trial of a plan asks for these. An edited item is a new object. */
const FACTS = new WeakMap<GearItem, ItemFacts>();

function factsOf(item: GearItem): ItemFacts {
  return remembered(FACTS, item, () => ({
    dial: dialOf(item),
    profile: profileOf(item).profile,
    units: unitsOf(item).map((unit) => ({ ...unit, name: unitName(item, unit) })),
  }));
}

export function castOf(at: At): Cast {
  const { show, today } = at;
  const { standIns, tightGearIds } = stopOf(at).choices;
  const slots = slotsByAct(show);
  const gone: Cast['gone'] = [];
  const namesByAct = new Map<string | null, Set<string>>();
  const members = show.units.flatMap((member) => {
    const { gearId, number, zone, actId } = member;
    const owner = gearItemOf(gearId, show, today);
    const own = owner && factsOf(owner).units.find((each) => each.number === number);
    if (!owner || !own) {
      gone.push({ ...member, name: unitName(owner ?? { nickname: 'Unit' }, { name: null, number }) });
      return [];
    }
    const id = unitIdOf(member);
    const names = remembered(namesByAct, actId, () => new Set<string>());
    const name = names.has(own.name) ? unusedNickname(own.name, [...names]) : own.name;
    names.add(name);
    const item = gearItemOf(standIns[id] ?? gearId, show, today) ?? owner;
    const unit: Unit = { id, ...namesOf(show, actId, name), starred: own.starred, owner, number };
    return { id: groupIdOf({ gearId: item.id, zone, actId }), item, zone, actId, unit };
  });
  const groups = groupsOf(members, ({ id }) => id).map((alike): UnitGroup => {
    const [{ id, item, zone, actId }] = alike;
    const tight = tightGearIds.includes(item.id) ? tightProfileOf(item) : null;
    return {
      id,
      item,
      zone,
      actId,
      tight,
      units: alike.map(({ unit }) => unit),
      dial: factsOf(item).dial,
      profile: (tight ?? factsOf(item)).profile,
      slots: slots.get(actId ?? ''),
    };
  });
  return { groups, gone };
}
