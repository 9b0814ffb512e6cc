// Advisories are nearly all of a file, and decoding and parsing them nearly all of the work. So each goes as the bytes
// that were stored, on a line of its own that ends in a checksum, and is stored as those bytes again while that holds.
// The file stays plain JSON: a venue that was edited, damaged or laid out afresh is validated in full.
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import * as z from 'zod';
import { venueSchema, type Venue } from '../../advisory/venue';
import { checksumOf } from './ids';

export interface PackedVenue extends Omit<Venue, 'advisory'> {
  /** Its JSON, in UTF-8. */
  advisory: Uint8Array;
  /** What storage keeps so as not to read the advisory. */
  index: { runAt: string; summary: string };
}

export type FileVenue = Venue | PackedVenue;

const [LINE_FEED, CARRIAGE_RETURN] = [10, 13];
const LINE_END = /,"checksum":"(\w{16})"\}$/;
const LINE_END_LENGTH = 31;

export const isPacked = (venue: FileVenue): venue is PackedVenue => 'index' in venue;

export const runAtOf = (venue: FileVenue): string =>
  isPacked(venue) ? venue.index.runAt : venue.advisory.createdAt;

export type Piece = string | Uint8Array;

export function joinBytes(pieces: readonly Piece[]): Uint8Array {
  const parts = pieces.map((piece) => (typeof piece === 'string' ? utf8fromStringLoose(piece) : piece));
  const whole = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

export function venueLines(venue: FileVenue): Piece[] {
  const { id, name, surroundings, editedAt, survey, advisory } = venue;
  const own = { id, name, surroundings, editedAt, survey };
  if (!isPacked(venue)) return [JSON.stringify({ ...own, advisory })];
  const head = utf8fromStringLoose(
    `${JSON.stringify({ ...own, index: venue.index }).slice(0, -1)},"advisory":`,
  );
  return [head, '\n', venue.advisory, `,"checksum":"${checksumOf(head)}${checksumOf(venue.advisory)}"}`];
}

/** Where in the file each advisory starts and ends, if its checksum holds for it and the line before. */
function* soundAdvisories(file: Uint8Array): Generator<[number, number]> {
  let head = file.subarray(0, 0);
  for (let start = 0, end; (end = file.indexOf(LINE_FEED, start)) >= 0; start = end + 1) {
    const line = file.subarray(start, file[end - 1] === CARRIAGE_RETURN ? end - 1 : end);
    const checksum = LINE_END.exec(String.fromCharCode(...line.subarray(-LINE_END_LENGTH)))?.[1];
    const advisory = line.subarray(0, -LINE_END_LENGTH);
    if (checksum && checksum === checksumOf(head) + checksumOf(advisory))
      yield [start, start + advisory.length];
    head = line;
  }
}

/** The file without its sound advisories, and a schema for its venues that puts them back. */
export function liftAdvisories(file: Uint8Array): {
  rest: Uint8Array;
  schemaFor(venue: unknown): z.ZodType<FileVenue>;
} {
  const lifted = new Map<unknown, Uint8Array>();
  const pieces: Piece[] = [];
  let from = 0;
  for (const [start, end] of soundAdvisories(file)) {
    const ticket = `bytes ${start} to ${end}`;
    lifted.set(ticket, file.subarray(start, end));
    pieces.push(file.subarray(from, start), `"${ticket}"`);
    from = end;
  }
  const wholeSchema = z.compile(venueSchema);
  const packedSchema = venueSchema.extend({
    advisory: z.preprocess((ticket) => lifted.get(ticket), z.custom<Uint8Array>()),
    index: z.object({ runAt: z.string(), summary: z.string() }),
  });
  return {
    rest: joinBytes([...pieces, file.subarray(from)]),
    schemaFor: (venue) => (lifted.has(Object(venue).advisory) ? packedSchema : wholeSchema),
  };
}
