// Reads the FCC TV Query's text form: no header, one filing a line, padded fields between bars.
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { InputError } from '@/core/base/errors';
import { isAboveTv } from '@/core/regions/channels';
import { parseRow, type Row } from './table';

/** Positions in a line that is split at its bars. A coordinate is a letter, degrees, minutes and seconds. */
const FIELD = {
  callsign: 1,
  service: 3,
  channel: 4,
  status: 9,
  city: 10,
  state: 11,
  country: 12,
  erp: 14,
  haat: 16,
  facility: 18,
  lat: 19,
  lon: 23,
  antenna: 31,
};
const PIECES = 42;

const STATUSES: Partial<Record<string, Row['status']>> = { LIC: 'licensed', STA: 'licensed', CP: 'cp' };
const PENDING_STATUSES = ['APP', 'AMD'];
const KINDS: Partial<Record<string, Row['kind']>> = {
  DTV: 'full-power',
  DTS: 'full-power',
  DCA: 'class-a',
  LPD: 'low-power',
  LPT: 'translator',
  DRT: 'translator',
};
/** Anything else in a foreign row, such as `NUEVO`, only reserves a channel. */
const FOREIGN_CALLSIGN = /^(?:X[EH]|C)/;

export interface TvQuery {
  rows: Row[];
  /** Applications, foreign placeholders and stale licences above channel 36. */
  leftOut: number;
  unreadable: { facility: string; problem: string }[];
}

function isLeftOut(pieces: string[]): boolean {
  const isForeign = /^(?!US)[A-Z]{2}$/.test(pieces[FIELD.country]);
  return (
    PENDING_STATUSES.includes(pieces[FIELD.status]) ||
    isAboveTv(Number(pieces[FIELD.channel])) ||
    (isForeign && !FOREIGN_CALLSIGN.test(pieces[FIELD.callsign]))
  );
}

/** Decimal degrees, or the text as it came if it is no coordinate, for the error message. */
function degrees(pieces: string[], start: number, letters: 'NS' | 'EW'): string {
  const text = pieces.slice(start, start + 4).join(' ');
  const parts = new RegExp(`^([${letters}]) (\\d+) ([0-5]?\\d) (\\d\\d?\\.?\\d*|\\.\\d+)$`).exec(text);
  if (!parts) return text;
  const size = Number(parts[2]) + Number(parts[3]) / 60 + Number(parts[4]) / 3600;
  return (parts[1] === letters[0] ? size : -size).toFixed(6);
}

/** The FCC writes zero for a height that was not filed. */
function height(text: string): string {
  return text.replace(/\s*m$/, '').replace(/^(?:-|0*\.?0*)$/, '');
}

function rowOf(pieces: string[], where: string): Row {
  const text = (field: keyof typeof FIELD): string => pieces[FIELD[field]].replace(/^-$/, '');
  const fields = {
    facility: text('facility'),
    callsign: text('callsign') || 'NEW',
    kind: KINDS[text('service')] ?? 'low-power',
    status: STATUSES[text('status')] ?? text('status'),
    channel: text('channel'),
    erpKw: text('erp').replace(/\s*kW$/, ''),
    haatM: height(text('haat')),
    antennaM: height(text('antenna')),
    lat: degrees(pieces, FIELD.lat, 'NS'),
    lon: degrees(pieces, FIELD.lon, 'EW'),
    city: text('city'),
    state: text('state'),
    country: text('country'),
    source: 'fcc',
    note: KINDS[text('service')] ? '' : `FCC service ${text('service')}`,
  };
  return parseRow(fields, where);
}

export function readTvQuery(bytes: Uint8Array): TvQuery {
  const query: TvQuery = { rows: [], leftOut: 0, unreadable: [] };
  for (const [index, line] of legacyHookDecode(bytes, 'latin1')
    .split(/\r\n?|\n/)
    .entries()) {
    if (!line.trimStart().startsWith('|')) continue;
    const pieces = line.split('|').map((piece) => piece.trim());
    if (pieces.length !== PIECES) {
      throw new InputError(
        `Line ${index + 1} has ${pieces.length - 2} fields, not ${PIECES - 2}: it is cut off, or the FCC has changed its format`,
      );
    }
    try {
      if (isLeftOut(pieces)) query.leftOut++;
      else query.rows.push(rowOf(pieces, `Line ${index + 1} (${pieces[FIELD.callsign]})`));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      query.unreadable.push({ facility: pieces[FIELD.facility], problem: error.message });
    }
  }
  if (query.rows.length + query.leftOut + query.unreadable.length === 0) {
    throw new InputError(
      "There are no TV Query rows here. It may be an error page, or not the query's text form",
    );
  }
  return query;
}
