// A tile is a JSON array with one line of text for each transmitter. A line is checked by one pattern, several
// times faster than an object's seventeen fields, and is unpacked only if its position is in range.
import * as z from 'zod';
import type { LatLon } from '../base/geo';
import { channelRangeKhz } from '../regions/channels';
import { tileIndexSchema } from '../base/tileIndex';
import { transmitterSchema, type Transmitter } from './transmitter';

export const STATION_TILE_DEG = 3;

const { service, status, country, antennaBasis } = transmitterSchema.shape;
const oneOf = (words: readonly string[]): string => `(?:${words.join('|')})`;
const UNSIGNED = '\\d+\\.?\\d*';
const SIGNED = `-?${UNSIGNED}`;

/** The fields of a line, in order. An empty one is null, or an empty list. */
const FIELDS = {
  lat: '-?[1-8]?\\d(?:\\.\\d+)?',
  lon: '-?(?:1[0-7]|[1-9]?)\\d(?:\\.\\d+)?',
  id: '[^|]+',
  callsign: '[^|]+',
  service: oneOf(service.options),
  channel: '(?:[7-9]|[12]\\d|3[0-6])',
  erpKw: UNSIGNED,
  haatM: `(?:${SIGNED})?`,
  status: oneOf(status.options),
  country: oneOf(country.options),
  sharedWith: '[^|]*',
  unconfirmed: '(?:true|false)',
  antennaM: SIGNED,
  antennaBasis: oneOf(antennaBasis.options),
  contourKm: `(?:${UNSIGNED})?`,
} satisfies Partial<Record<keyof Transmitter, string>>;
const LINE = new RegExp(`^${Object.values(FIELDS).join('\\|')}$`);

export const stationManifestSchema = z.object({
  dataSnapshot: z.string().regex(/^\d{4}-\d\d-\d\d$/),
  tiles: tileIndexSchema,
});
export const stationTileSchema = z.array(z.string().regex(LINE)).min(1);

/** A transmitter without the fields that follow from its channel. */
export type PackedTransmitter = Pick<Transmitter, keyof typeof FIELDS>;
export type NearbyTransmitter = Transmitter & { distanceKm: number };

export function packLine(transmitter: PackedTransmitter): string {
  return (Object.keys(FIELDS) as (keyof typeof FIELDS)[]).map((field) => transmitter[field]).join('|');
}

export function positionOfLine(line: string): LatLon {
  return { lat: parseFloat(line), lon: parseFloat(line.slice(line.indexOf('|') + 1)) };
}

export function unpackLine(line: string, distanceKm: number): NearbyTransmitter {
  const fields = line.split('|');
  const channel = Number(fields[5]);
  const rangeKhz = channelRangeKhz(channel);
  return {
    lat: Number(fields[0]),
    lon: Number(fields[1]),
    id: fields[2],
    callsign: fields[3],
    service: fields[4] as Transmitter['service'],
    channel,
    freqLowMHz: rangeKhz[0] / 1000,
    freqHighMHz: rangeKhz[1] / 1000,
    erpKw: Number(fields[6]),
    haatM: fields[7] ? Number(fields[7]) : null,
    status: fields[8] as Transmitter['status'],
    country: fields[9] as Transmitter['country'],
    sharedWith: fields[10] ? fields[10].split(',') : [],
    unconfirmed: fields[11] === 'true',
    antennaM: Number(fields[12]),
    antennaBasis: fields[13] as Transmitter['antennaBasis'],
    contourKm: fields[14] ? Number(fields[14]) : null,
    distanceKm,
  };
}
