import { showSchema } from '@/core/plan/show';
import {
  deleteShow,
  listShows,
  readShowRow,
  writeShow,
  writeShowRow,
  type ShowEntry,
  type ShowRow,
} from './shows';
import { parseColumn, type Database } from './store';
import { addVenueRow, deleteVenue, readVenueRow, type VenueRow } from './venues';

/** All that a delete took, as it was stored. */
export interface Deleted {
  venues: VenueRow[];
  shows: ShowRow[];
}

export interface ShowAtStake {
  show: ShowEntry;
  /** It has no other saved venue, so it is deleted with this one. */
  goesToo: boolean;
}

export async function showsAtStake(db: Database, venueId: string): Promise<ShowAtStake[]> {
  const others = await db.getAllAsync<{ id: string }>('SELECT id FROM venues WHERE id != ?', venueId);
  const stopsAt = ({ stops }: ShowEntry, id: string): boolean => stops.some((stop) => stop.venueId === id);
  return (await listShows(db))
    .filter((show) => stopsAt(show, venueId))
    .map((show) => ({ show, goesToo: !others.some(({ id }) => stopsAt(show, id)) }));
}

/** Its venues stay. */
export async function takeOutShow(db: Database, id: string): Promise<Deleted> {
  const row = await readShowRow(db, id);
  await deleteShow(db, id);
  return { venues: [], shows: row ? [row] : [] };
}

/** A stop that loses its venue goes by its label, which may date from before a rename. */
async function relabelStops(db: Database, showId: string, { id, name }: VenueRow): Promise<void> {
  const show = parseColumn(showSchema, (await readShowRow(db, showId))?.show ?? '');
  if (!show?.stops.some(({ venueId, label }) => venueId === id && label !== name)) return;
  await writeShow(db, {
    ...show,
    stops: show.stops.map((stop) => (stop.venueId === id ? { ...stop, label: name } : stop)),
  });
}

export async function takeOutVenue(db: Database, id: string): Promise<Deleted> {
  const row = await readVenueRow(db, id);
  const shows: ShowRow[] = [];
  for (const { show, goesToo } of await showsAtStake(db, id)) {
    if (goesToo) shows.push(...(await takeOutShow(db, show.id)).shows);
    else if (row) await relabelStops(db, show.id, row);
  }
  await deleteVenue(db, id);
  return { venues: row ? [row] : [], shows };
}

export async function putBack(db: Database, { venues, shows }: Deleted): Promise<void> {
  for (const row of venues) await addVenueRow(db, row);
  for (const row of shows) await writeShowRow(db, row);
}
