// Making a show, and the changes to it that need no search.
import type { Venue } from '../advisory/venue';
import { InputError } from '../base/errors';
import type { GearItem } from '../gear/gearItem';
import { unitsOf } from '../gear/units';
import {
  MAIN_ZONE,
  NO_CHOICES,
  unitIdOf,
  type Frequencies,
  type Post,
  type Show,
  type ShowUnit,
  type Stop,
} from './show';
import { stopOf, withStop, type At } from './today';

const MAX_UNITS = 1000;
const CHANGEOVER_MINUTES = 20;

type StopPlace = Pick<Stop, 'venueId' | 'label' | 'country'>;

export function placeOfStop(venue: Venue): StopPlace {
  return { venueId: venue.id, label: venue.name, country: 'US' };
}

export function newStop(id: string, place: StopPlace, date: string | null = null): Stop {
  return {
    id,
    ...place,
    date,
    choices: NO_CHOICES,
    frequenciesKhz: {},
    lockedIds: [],
    dialledKhz: {},
    spares: [],
    spareCounts: {},
    badKhz: [],
    others: [],
    trials: [],
  };
}

export function unitsFor(gear: readonly GearItem[], post: Post, arrivals: Frequencies = {}): ShowUnit[] {
  return gear.flatMap((item) =>
    unitsOf(item).map(({ number }) => {
      const unit = { gearId: item.id, number };
      return { ...unit, ...post, arrivesKhz: arrivals[unitIdOf(unit)] ?? null };
    }),
  );
}

/** The items that the show's units and stand-ins point at. */
export function gearIdsOf({ units, stops }: Show): Set<string> {
  const choices = stops.flatMap((stop) => [stop, ...stop.trials]).map((each) => each.choices);
  return new Set([
    ...units.map(({ gearId }) => gearId),
    ...choices.flatMap(({ standIns }) => Object.values(standIns)),
  ]);
}

/** Takes copies of those of the items that it uses: for sending it on, or as they leave the user's Gear. */
export function withOwnGear(show: Show, items: readonly GearItem[]): Show {
  const usedIds = gearIdsOf(show);
  const kept = show.ownGear.filter((own) => items.every(({ id }) => id !== own.id));
  return { ...show, ownGear: [...kept, ...items].filter(({ id }) => usedIds.has(id)) };
}

/** Sets which units are in the show. Those that stay keep their frequencies, and new ones have none yet. */
export function withUnits(show: Show, units: ShowUnit[]): Show {
  if (units.length > MAX_UNITS) {
    throw new InputError(
      `That makes ${units.length} units, and a plan holds ${MAX_UNITS}. Choose less gear.`,
    );
  }
  const ids = new Set(units.map(unitIdOf));
  const staying = <Value>(byUnit: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(byUnit).filter(([id]) => ids.has(id)));
  const hasNewcomers = show.units.filter((unit) => ids.has(unitIdOf(unit))).length < units.length;
  const stops = show.stops.map((stop) => ({
    ...stop,
    // Going back to a plan from before they came would take their frequencies away.
    trials: hasNewcomers ? [] : stop.trials,
    choices: { ...stop.choices, standIns: staying(stop.choices.standIns) },
    frequenciesKhz: staying(stop.frequenciesKhz),
    dialledKhz: staying(stop.dialledKhz),
    lockedIds: stop.lockedIds.filter((id) => ids.has(id)),
  }));
  return withOwnGear({ ...show, units, stops }, []);
}

interface NewShow extends Pick<Show, 'id' | 'createdAt' | 'stops'> {
  gear: readonly GearItem[];
  /** What the units are tuned to now, from the last plan. */
  arrivals?: Frequencies;
}

/** A show with no frequencies yet. */
export function newShow({ id, createdAt, stops, gear, arrivals }: NewShow): Show {
  const empty: Show = {
    id,
    name: null,
    createdAt,
    revision: 1,
    revisedAt: createdAt,
    seed: 1,
    ownGear: [],
    units: [],
    stops,
    zones: [MAIN_ZONE],
    apart: [],
    acts: [],
    changeoverMinutes: CHANGEOVER_MINUTES,
  };
  return withUnits(empty, unitsFor(gear, { zone: MAIN_ZONE, actId: null }, arrivals));
}

function withSortedKeys(_: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Ticks and the search's seed are on no sheet, so they make no difference. */
export function isSamePlan(a: Show, b: Show): boolean {
  const content = ({ revision, revisedAt, seed, ...show }: Show): Record<string, unknown> => ({
    ...show,
    stops: show.stops.map(({ dialledKhz, ...stop }) => stop),
  });
  const [ours, theirs] = [content(a), content(b)];
  const written = (part: unknown): string => JSON.stringify(part, withSortedKeys);
  return Object.keys({ ...ours, ...theirs }).every(
    (key) => ours[key] === theirs[key] || written(ours[key]) === written(theirs[key]),
  );
}

/** Numbers a changed show. Undoing is a change too, so one number never means two plans. */
export function revised(before: Show, after: Show, now: string): Show {
  return isSamePlan(before, after)
    ? { ...after, revision: before.revision, revisedAt: before.revisedAt }
    : { ...after, revision: before.revision + 1, revisedAt: now };
}

/** A tick says what a unit is really set to, so neither a slow edit nor an Undo takes it back. */
export function withTicksOf(latest: Show, show: Show): Show {
  const ticksAt = (stop: Stop): Frequencies =>
    (latest.stops.find(({ id }) => id === stop.id) ?? stop).dialledKhz;
  return { ...show, stops: show.stops.map((stop) => ({ ...stop, dialledKhz: ticksAt(stop) })) };
}

/** Its units' names and bands are on every sheet, so an edit to its gear is a revision too. */
export function withGearEdits(show: Show, gear: readonly GearItem[]): Show {
  const usedIds = gearIdsOf(show);
  const edits = gear.flatMap(({ id, editedAt }) =>
    usedIds.has(id) && editedAt > show.revisedAt ? editedAt : [],
  );
  return edits.length === 0
    ? show
    : { ...show, revision: show.revision + 1, revisedAt: edits.sort()[edits.length - 1] };
}

export function setLocked(at: At, unitId: string, locked: boolean): Show {
  const others = stopOf(at).lockedIds.filter((id) => id !== unitId);
  return withStop(at, { lockedIds: locked ? [...others, unitId] : others });
}

/** Ticks a unit off as set to its frequency, or takes the tick back. */
export function setDialled(at: At, unitId: string, dialled: boolean): Show {
  const stop = stopOf(at);
  const { [unitId]: _, ...others } = stop.dialledKhz;
  const frequencyKhz = stop.frequenciesKhz[unitId];
  return withStop(at, {
    dialledKhz: dialled && frequencyKhz ? { ...others, [unitId]: frequencyKhz } : others,
  });
}

/** The frequency may be planned again. No unit moves. */
export function removeBadMark(at: At, frequencyKhz: number): Show {
  return withStop(at, { badKhz: stopOf(at).badKhz.filter((khz) => khz !== frequencyKhz) });
}

/** What an item's units were last given: at the latest stop whose date has come, or else the first. A stand-in's don't count. */
export function leavesOn({ units, stops }: Show, gearId: string, now: string): Frequencies {
  const ids = units.filter((unit) => unit.gearId === gearId).map(unitIdOf);
  const played = stops.filter(({ date }, index) => index === 0 || !date || date <= now);
  return Object.fromEntries(
    played.flatMap(({ frequenciesKhz, choices }) =>
      Object.entries(frequenciesKhz).filter(([id]) => ids.includes(id) && !choices.standIns[id]),
    ),
  );
}
