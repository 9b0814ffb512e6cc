import { packLine, STATION_TILE_DEG, type PackedTransmitter } from '@/core/stations/stationTile';
import { tileIndexOf, tileName } from '@/core/base/tileIndex';
import type { DataFiles } from '../dataFiles';

export function stationTiles(dataSnapshot: string, transmitters: readonly PackedTransmitter[]): DataFiles {
  const snap = (degrees: number): number => Math.floor(degrees / STATION_TILE_DEG) * STATION_TILE_DEG;
  const tiles: Record<string, string[]> = {};
  for (const transmitter of transmitters) {
    const name = tileName({ lat: snap(transmitter.lat), lon: snap(transmitter.lon) });
    (tiles[name] ??= []).push(packLine(transmitter));
  }
  return { manifest: { dataSnapshot, tiles: tileIndexOf(Object.keys(tiles)) }, ...tiles };
}
