// What importing a file would do. Each record is taken whole or not at all: two versions are never blended.
import { MAX_NAME_LENGTH } from '../../advisory/venue';
import { MAX_NICKNAME_LENGTH, type GearItem } from '../../gear/gearItem';
import type { Settings } from '../../outlook/settings';
import { showTitle } from '../../plan/review/review';
import type { Show } from '../../plan/show';
import { gearIdsOf, withOwnGear } from '../../plan/shows';
import type { Backup } from './backup';
import { derivedId, withGearIds } from './ids';
import { settle, type Arrival, type Choices, type Entry, type Kind } from './settle';
import type { Held, Relative } from './standing';
import { runAtOf, type FileVenue } from './venueLines';
import { gearVersion, lineageFinder, saySame, showVersion, venueVersion, type Lineage } from './versions';

/** What an import needs to know of the device. */
export interface Holdings extends Pick<Required<Backup>, 'gear' | 'shows' | 'lineage'> {
  settings: Settings;
  venues: Held[];
  damagedGearIds: string[];
  damagedShowIds: string[];
}

export interface ImportPlan {
  entries: Entry[];
  /** What to store. Its settings are those that differ, and are stored only if the user asks. */
  changes: Required<Backup>;
  /** Venues that are kept beside ours whatever was chosen, since a show that is taken stops there. */
  neededIds: string[];
  /** How many venues the device would then hold. */
  venueCount: number;
}

const GEAR: Kind<GearItem> = {
  name: 'gear',
  maxNameLength: MAX_NICKNAME_LENGTH,
  nameOf: ({ nickname }) => nickname,
  renamed: (item, nickname) => ({ ...item, nickname }),
  versionOf: gearVersion,
};

const VENUES: Kind<FileVenue> = {
  name: 'venue',
  maxNameLength: MAX_NAME_LENGTH,
  nameOf: ({ name }) => name,
  renamed: (venue, name) => ({ ...venue, name }),
  versionOf: (venue) => venueVersion(venue, runAtOf(venue)),
};

const showsWith = (gear: readonly GearItem[]): Kind<Show> => ({
  name: 'show',
  maxNameLength: MAX_NAME_LENGTH,
  nameOf: (show) => showTitle(show, ({ label }) => label),
  renamed: (show, name) => ({ ...show, name }),
  versionOf: (show) => showVersion(show, gear),
});

/** Gear wins where both have an id. So a show's own item gives way to its equal there, and else takes another id. */
function besideGear(show: Show, gear: readonly GearItem[]): Show {
  const newIds = new Map<string, string>();
  const ownGear = show.ownGear.filter((own) => {
    const namesake = gear.find(({ id }) => id === own.id);
    if (namesake && saySame(gearVersion(namesake), gearVersion(own))) return false;
    if (namesake) newIds.set(own.id, derivedId(own.id, `${show.revisedAt} ${gearVersion(own)}`));
    return true;
  });
  const kept = ownGear.length === show.ownGear.length ? show : { ...show, ownGear };
  return newIds.size === 0 ? kept : withGearIds(kept, (id) => newIds.get(id) ?? id);
}

function atVenues(show: Show, homes: ReadonlyMap<string, string>): Show {
  const stops = show.stops.map((stop) => ({
    ...stop,
    venueId: homes.get(stop.venueId ?? '') ?? stop.venueId,
  }));
  return { ...show, stops };
}

function stopsElsewhere(show: Show, ours: Show | undefined): boolean {
  const ourVenueIds = new Map(ours?.stops.map(({ id, venueId }) => [id, venueId]));
  return show.stops.some(({ id, venueId }) => (ourVenueIds.get(id) ?? venueId) !== venueId);
}

function differingSettings(theirs: Partial<Settings>, ours: Record<string, unknown>): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(theirs).filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(ours[key])),
  );
}

export function isEmptyDevice({ gear, venues, shows }: Holdings): boolean {
  return gear.length + venues.length + shows.length === 0;
}

/** Compares once, and gives a function that is quick enough to call as the user switches records. */
export function importPlanner(file: Backup, device: Holdings): (choices: Choices) => ImportPlan {
  const [theirLineage, ourLineage] = [file.lineage, device.lineage].map(lineageFinder);
  const arrivals = <Item extends { id: string }>(kind: Kind<Item>, records: Item[]): Arrival<Item>[] =>
    records.map((record) => ({ record, version: kind.versionOf(record), lineage: theirLineage(record.id) }));
  const related = (ours: Held): Relative => ({ ...ours, lineage: ourLineage(ours.id) });
  const held = <Item extends { id: string }>(
    kind: Kind<Item>,
    records: Item[],
    damagedIds: string[],
  ): Relative[] =>
    [
      ...records.map((each) => ({
        id: each.id,
        name: kind.nameOf(each),
        version: kind.versionOf(each),
        isDamaged: false,
      })),
      ...damagedIds.map((id) => ({ id, name: '', version: null, isDamaged: true })),
    ].map(related);

  const theirs = {
    gear: arrivals(GEAR, file.gear),
    venues: arrivals(VENUES, file.venues),
    shows: arrivals(
      showsWith([]),
      file.shows.map((show) => withOwnGear(show, file.gear)),
    ),
  };
  const ours = {
    gear: held(GEAR, device.gear, device.damagedGearIds),
    venues: device.venues.map(related),
    shows: held(showsWith(device.gear), device.shows, device.damagedShowIds),
  };
  const venueNames = new Map(file.venues.map(({ id, name }) => [id, name]));
  const settings = differingSettings(file.settings, device.settings);

  return function plan(choices: Choices, neededIds: string[] = []): ImportPlan {
    const gear = settle(GEAR, theirs.gear, ours.gear, choices);
    const venues = settle(VENUES, theirs.venues, ours.venues, choices);
    const takenIds = new Set(gear.records.map(({ id }) => id));
    const allGear = [...gear.records, ...device.gear.filter(({ id }) => !takenIds.has(id))];
    const addedGear = gear.records.filter((item) => device.gear.every(({ id }) => id !== item.id));
    const ourShows = new Map(device.shows.map((show) => [show.id, besideGear(show, addedGear)]));
    const shows = settle<Show>(
      {
        ...showsWith(allGear),
        nameOf: (show) => showTitle(show, ({ venueId, label }) => venueNames.get(venueId ?? '') ?? label),
        isElsewhere: (show, heldId) => stopsElsewhere(atVenues(show, venues.homes), ourShows.get(heldId)),
      },
      theirs.shows.map((arrival) => ({ ...arrival, record: besideGear(arrival.record, allGear) })),
      ours.shows.map((each) => {
        const show = ourShows.get(each.id);
        const isAffected = show && [...gearIdsOf(show)].some((id) => takenIds.has(id));
        return isAffected ? { ...each, becomes: showVersion(show, allGear) } : each;
      }),
      choices,
    );

    const stopIds = new Set(shows.records.flatMap(({ stops }) => stops.map(({ venueId }) => venueId)));
    const missing = venues.entries.flatMap(({ id, standing, choice }) =>
      choice === 'mine' && standing !== 'same' && stopIds.has(id) ? id : [],
    );
    if (missing.length > 0) {
      return plan(new Map([...choices, ...missing.map((id) => [id, 'both'] as const)]), [
        ...neededIds,
        ...missing,
      ]);
    }

    const storedShows = new Map(ourShows);
    for (const show of device.shows) if (ourShows.get(show.id) === show) storedShows.delete(show.id);
    for (const show of shows.records) storedShows.set(show.id, atVenues(show, venues.homes));
    const lineage: Lineage[] = [...gear.lineage, ...venues.lineage, ...shows.lineage];
    return {
      entries: [...venues.entries, ...shows.entries, ...gear.entries],
      changes: {
        settings,
        gear: gear.records,
        venues: venues.records,
        shows: [...storedShows.values()],
        lineage,
      },
      neededIds,
      venueCount: new Set([...device.venues, ...venues.records].map(({ id }) => id)).size,
    };
  };
}
