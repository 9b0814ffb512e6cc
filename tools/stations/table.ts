// `data/transmitters.csv`: one row for each filing that we keep. Its first line holds the date of the FCC
// data, so that one write replaces both.
import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import * as z from 'zod';
import { InputError } from '@/core/base/errors';
import { transmitterSchema } from '@/core/stations/transmitter';

export const TABLE_PATH = join(__dirname, '../../data/transmitters.csv');
const DATE_PREFIX = '# FCC data of ';
const FIRST_ROW_LINE = 3;

const { shape } = transmitterSchema;
const numeric = z.string().trim().min(1).pipe(z.coerce.number());
const numericOrBlank = z.union([z.literal('').transform(() => null), numeric]);

export const rowSchema = z.object({
  /** The FCC's facility number. Empty in a row from elsewhere. */
  facility: z.string().regex(/^\d*$/),
  callsign: z.string().regex(/^[\w ().-]+$/),
  kind: z.enum(['full-power', 'class-a', 'low-power', 'translator']),
  status: shape.status,
  channel: numeric.pipe(shape.channel),
  erpKw: numeric.pipe(z.number().positive()),
  haatM: numericOrBlank,
  /** Above sea level, as filed. */
  antennaM: numericOrBlank,
  lat: numeric.pipe(shape.lat),
  lon: numeric.pipe(shape.lon),
  city: z.string(),
  state: z.string(),
  country: shape.country,
  /** The regulator whose record this is, or for a Mexican station how its channel is known. */
  source: z.enum(['fcc', 'ised', 'published', 'recalled']),
  note: z.string(),
});
export type Row = z.infer<typeof rowSchema>;

export interface Table {
  dataSnapshot: string;
  rows: Row[];
}

/** Validates a row's text. An error names the line, the field and its value. */
export function parseRow(fields: Record<string, string>, where: string): Row {
  const { data, error } = rowSchema.safeParse(fields);
  if (data) return data;
  const field = String(error.issues[0].path[0]);
  throw new InputError(`${where}: can't read ${field} from "${fields[field] ?? ''}"`);
}

/** Names a station on one channel at one site, whatever else is in the table. */
export function rowId({ facility, callsign, channel, lat, lon, status }: Row): string {
  const site = (Math.round((lat + 90) * 1e4) * 36e5 + Math.round((lon + 180) * 1e4)).toString(36);
  return `${facility ? `f${facility}` : callsign}-${channel}-${site}${status === 'cp' ? '-cp' : ''}`;
}

export function readTable(path = TABLE_PATH): Table {
  const text = readFileSync(path, 'utf8');
  const dataSnapshot = text.slice(DATE_PREFIX.length, text.indexOf('\n')).trim();
  if (!z.iso.date().safeParse(dataSnapshot).success) {
    throw new InputError(`${path} must start with the line "${DATE_PREFIX}YYYY-MM-DD"`);
  }
  const options = { header: true, skipEmptyLines: true, comments: '#', delimiter: ',' };
  const rows = Papa.parse<Record<string, string>>(text, options).data.map((fields, index) =>
    parseRow(fields, `${path}, line ${index + FIRST_ROW_LINE}`),
  );
  return { dataSnapshot, rows };
}

/** Replaces the table in one step, in an order that keeps its diffs small. */
export function writeTable(path: string, { dataSnapshot, rows }: Table): void {
  const order = (row: Row): string => [row.country, row.callsign, rowId(row), row.erpKw, row.haatM].join(' ');
  const sorted = rows.map((row) => ({ row, key: order(row) })).sort((a, b) => (a.key < b.key ? -1 : 1));
  const csv = Papa.unparse(
    sorted.map(({ row }) => row),
    { columns: Object.keys(rowSchema.shape), newline: '\n' },
  );
  writeFileSync(`${path}.tmp`, `${DATE_PREFIX}${dataSnapshot}\n${csv}\n`);
  renameSync(`${path}.tmp`, path);
}
