import { isVhf } from '@/core/regions/channels';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import type { PackedTransmitter } from '@/core/stations/stationTile';
import type { DataFiles } from '../dataFiles';
import { groundOf, readGrids } from '../terrain/grids';
import { antennaFinder } from './antennaHeight';
import { contourRadiusKm } from './contour';
import { mergeShared } from './merge';
import { stationTiles } from './stationTiles';
import { readTable, rowId, type Row } from './table';

const RATED_CHANNELS = new Set([...US_BAND_PLAN.vhfChannels, ...US_BAND_PLAN.tvChannels]);

/** The table's transmitters on the channels that we rate, each with its antenna height and contour. */
export function transmittersOf(rows: readonly Row[]): PackedTransmitter[] {
  const antennaOf = antennaFinder(rows, groundOf(readGrids()));
  return mergeShared(rows.filter(({ channel }) => RATED_CHANNELS.has(channel))).map((row) => {
    const { callsign, channel, erpKw, haatM, lat, lon, status, country, sharedWith } = row;
    const { antennaM, antennaBasis, aboveTerrainM } = antennaOf(row);
    const hasContour = status === 'licensed' && !isVhf(channel);
    return {
      callsign,
      channel,
      erpKw,
      haatM,
      lat,
      lon,
      status,
      country,
      sharedWith,
      antennaBasis,
      id: rowId(row),
      service: row.kind === 'full-power' ? 'TV' : 'LPTV',
      unconfirmed: row.source === 'recalled',
      antennaM: Math.ceil(antennaM),
      contourKm: hasContour ? Math.ceil(contourRadiusKm(erpKw, aboveTerrainM) * 10) / 10 : null,
    };
  });
}

export function buildStations(): DataFiles {
  const { dataSnapshot, rows } = readTable();
  return stationTiles(dataSnapshot, transmittersOf(rows));
}
