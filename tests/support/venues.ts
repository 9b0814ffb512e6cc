import { rowFromVenue, writeVenueRows } from '@/storage/venues';

export const writeVenue = (db, venue) => writeVenueRows(db, [rowFromVenue(venue)]);
