import type { DataSource } from '@/core/base/dataSource';
import type { PackedTransmitter } from '@/core/stations/stationTile';
import type { Transmitter } from '@/core/stations/transmitter';
import { stationTiles } from '../../tools/stations/stationTiles';
import { realData } from './data';

/** A licensed station in Wichita, Kansas, with no contour. */
const DEFAULTS: Omit<PackedTransmitter, 'id'> = {
  callsign: 'WSMP',
  service: 'TV',
  channel: 20,
  erpKw: 100,
  haatM: 300,
  lat: 37.69,
  lon: -97.34,
  status: 'licensed',
  country: 'US',
  sharedWith: [],
  unconfirmed: false,
  antennaM: 700,
  antennaBasis: 'filed',
  contourKm: null,
};

/** Serves station tiles that hold only these transmitters, and the real data for everything else. */
export function dataWithTransmitters(transmitters: Partial<Transmitter>[]): DataSource {
  const files = stationTiles(
    '2026-11-15',
    transmitters.map((transmitter, index) => ({ id: `t${index + 1}`, ...DEFAULTS, ...transmitter })),
  );
  return async (name) =>
    name.startsWith('stations/') ? files[name.replace('stations/', '')] : realData(name);
}
