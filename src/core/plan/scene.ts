// One stop, worked out: who is there, what each may use, and what is on air. Planning and the review both read this.
import type { Venue } from '../advisory/venue';
import { InputError } from '../base/errors';
import { sortedBy, unique } from '../base/lists';
import type { RangeKhz } from '../base/ranges';
import { remembered } from '../base/remembered';
import { isBarredInUs } from '../gear/usStanding';
import { BEST_COUNT, usableBy, usableParts } from '../outlook/lead';
import { EDGE_GUARD_KHZ, isAboveTv } from '../regions/channels';
import { usablePieces } from '../regions/usableSpectrum';
import { DEFAULT_PROFILES } from '../solver/defaultProfiles';
import type { Carrier } from '../solver/problem';
import { NO_PRODUCTS } from '../solver/spacingProfile';
import { airwavesAt, isInside, type Airwaves, type Stretch } from './airwaves';
import { tunesAnyOf } from './dial';
import { castOf, groupIdOf, namesOf, type Cast, type Holder, type UnitGroup } from './groups';
import type { Other, Spare, Stop } from './show';
import { slotsByAct } from './slots';
import { stopOf, venueAt, type At } from './today';

/** About how many units a receiver's group scan finds room for in one TV channel. */
const PRESET_UNITS_PER_CHANNEL = 3;

export interface Group extends UnitGroup {
  /** All that it could use here, inside the service areas too, best first. */
  tunable: Stretch[];
  /** What it may use, under the stop's choices and clear of signals and bad marks. */
  room: Stretch[];
}

export interface Placement {
  group: Group;
  holder: Holder;
  frequencyKhz: number;
}

export interface OtherCarrier extends Carrier {
  other: Other;
}

export interface Scene extends At, Pick<Cast, 'gone'> {
  stop: Stop;
  venue: Venue;
  airwaves: Airwaves;
  groups: Group[];
  /** The units that have a frequency. */
  tuned: Placement[];
  spares: (Placement & { spare: Spare })[];
  others: OtherCarrier[];
  /** The best channels of gear that finds its own frequencies, which the rest keeps out of where it can. */
  reservedChannels: number[];
}

interface Signal {
  frequencyKhz: number;
  widthKhz?: number;
}

/** The frequencies too near a narrow signal for a unit with this spacing. The edges are far enough. */
export function keepOutKhz({ frequencyKhz, widthKhz = 0 }: Signal, spacingKhz: number): RangeKhz {
  const reachKhz = Math.max(spacingKhz, Math.ceil(widthKhz / 2) + EDGE_GUARD_KHZ);
  return [frequencyKhz - reachKhz, frequencyKhz + reachKhz];
}

/** The stretches less the insides of the holes. */
export function without(stretches: readonly Stretch[], holesKhz: readonly RangeKhz[]): Stretch[] {
  const cut = (ranges: RangeKhz[], [from, to]: RangeKhz): RangeKhz[] =>
    ranges.every(([low, high]) => high <= from || low >= to)
      ? ranges
      : ranges
          .flatMap(([low, high]): RangeKhz[] => [
            [low, Math.min(high, from)],
            [Math.max(low, to), high],
          ])
          .filter(([low, high]) => low <= high);
  return stretches
    .map((stretch) => {
      const rangesKhz = holesKhz.reduce(cut, stretch.rangesKhz);
      return rangesKhz === stretch.rangesKhz ? stretch : { ...stretch, rangesKhz };
    })
    .filter(({ rangesKhz }) => rangesKhz.length > 0);
}

function tunableBy({ item, dial }: UnitGroup, { stretches, conditions }: Airwaves): Stretch[] {
  if (isBarredInUs(item)) return [];
  const usable = new Set(usableBy(item, conditions).map(({ channel }) => channel));
  const mayUse = (channel: number): boolean =>
    isAboveTv(channel)
      ? item.block.extent === 'tuning' &&
        usableParts(
          item,
          usablePieces(channel).map(({ rangeKhz }) => rangeKhz),
        ).length > 0
      : usable.has(channel);
  return stretches.filter(
    ({ channel, rangesKhz }) => tunesAnyOf(dial, item.block, rangesKhz) && mayUse(channel),
  );
}

/** An edited item is a new object. */
const TUNABLE = new WeakMap<Airwaves, WeakMap<UnitGroup['item'], Stretch[]>>();

function groupAt(group: UnitGroup, airwaves: Airwaves, { choices, badKhz }: Stop): Group {
  const known = remembered(TUNABLE, airwaves, () => new WeakMap());
  const tunable = remembered(known, group.item, () => tunableBy(group, airwaves));
  const signals: Signal[] = [...airwaves.signals, ...badKhz.map((frequencyKhz) => ({ frequencyKhz }))];
  const holesKhz = signals.map((signal) => keepOutKhz(signal, group.profile.spacingKhz));
  const permitted = tunable.filter((stretch) => choices.insideContours || !isInside(stretch));
  return { ...group, tunable, room: without(permitted, holesKhz) };
}

/** For gear that gets channels and no frequencies: as many of `stretches` as it needs, never mixing in the inside ones. */
export function channelsFor({ dial, units }: Group, stretches: readonly Stretch[]): number[] {
  if (dial.kind !== 'channels') return [];
  const needed = dial.fillsChannel
    ? units.length
    : Math.min(BEST_COUNT, Math.ceil(units.length / PRESET_UNITS_PER_CHANNEL));
  const alike = stretches.filter((stretch) => isInside(stretch) === isInside(stretches[0]));
  return unique(alike.map(({ channel }) => channel)).slice(0, needed);
}

function otherCarriers({ show }: At, { others }: Stop, groups: Group[]): OtherCarrier[] {
  const slots = slotsByAct(show);
  return others.map((other) => {
    const profile = other.profile ?? DEFAULT_PROFILES.analogueMic;
    // A backup is silent, and what mixes in a zone where we have nothing is that crew's own affair.
    const mixes = !other.backup && groups.some(({ zone }) => zone === other.zone);
    return {
      other,
      frequencyKhz: other.frequencyKhz,
      profile: mixes ? profile : { ...profile, ...NO_PRODUCTS },
      zone: other.backup ? backupsOf(other.zone) : other.zone,
      slots: slots.get(other.actId ?? ''),
    };
  });
}

/** No zone's name ends in a space. */
const backupsOf = (zone: string): string => `${zone} `;

/** The show's pairs of distant zones, with their backups. */
export function zonesApart({ show }: At): [string, string][] {
  return show.apart.flatMap(([a, b]): [string, string][] => [
    [a, b],
    [a, backupsOf(b)],
    [backupsOf(a), b],
  ]);
}

export function spareHolder({ show }: At, spare: Spare, group: UnitGroup): Holder {
  const owner = group.units.find(({ id, starred }) => starred && id === spare.unitId);
  const names = namesOf(
    show,
    group.actId,
    `${owner?.shortName ?? group.item.nickname} spare ${spare.number}`,
  );
  return { id: `${spare.gearId}:spare ${spare.number}`, ...names, starred: owner !== undefined };
}

export function sceneOf(at: At): Scene {
  const stop = stopOf(at);
  const venue = venueAt(stop, at.today);
  if (!venue) throw new InputError(`${stop.label} has no advisory on this device, so it can’t be planned.`);
  const airwaves = airwavesAt(venue, at.today.licensed);
  const cast = castOf(at);
  const unordered = cast.groups.map((group) => groupAt(group, airwaves, stop));
  const reservedChannels = unordered.flatMap((group) => channelsFor(group, group.room));
  const groups = unordered.map((group) =>
    group.dial.kind === 'channels' || reservedChannels.length === 0
      ? group
      : {
          ...group,
          room: sortedBy(group.room, ({ rank, channel }) => [
            rank,
            Number(reservedChannels.includes(channel)),
          ]),
        },
  );
  const tuned = groups.flatMap((group) =>
    group.units.flatMap((holder) => {
      const frequencyKhz = stop.frequenciesKhz[holder.id];
      return frequencyKhz ? { group, holder, frequencyKhz } : [];
    }),
  );
  const spares = stop.spares.flatMap((spare) => {
    const group = groups.find(({ id }) => id === groupIdOf(spare));
    return group
      ? { group, holder: spareHolder(at, spare, group), frequencyKhz: spare.frequencyKhz, spare }
      : [];
  });
  const others = otherCarriers(at, stop, groups);
  return { ...at, stop, venue, airwaves, groups, gone: cast.gone, tuned, spares, others, reservedChannels };
}
