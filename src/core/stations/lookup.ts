import { readData, type DataSource } from '../base/dataSource';
import { distanceKm, KM_PER_DEGREE, tilesAround, type LatLon } from '../base/geo';
import {
  positionOfLine,
  STATION_TILE_DEG,
  stationManifestSchema,
  stationTileSchema,
  unpackLine,
  type NearbyTransmitter,
} from './stationTile';
import { isListed, tileName } from '../base/tileIndex';

const MANIFEST = 'stations/manifest';
const HALF_DIAGONAL_KM = (STATION_TILE_DEG * KM_PER_DEGREE) / Math.SQRT2;

/** False for the corner tiles of the square around a circle, which lie wholly outside it. */
function mayReach(centre: LatLon, radiusKm: number, corner: LatLon): boolean {
  const middle = { lat: corner.lat + STATION_TILE_DEG / 2, lon: corner.lon + STATION_TILE_DEG / 2 };
  return distanceKm(centre, middle) <= radiusKm + HALF_DIAGONAL_KM;
}

/** The date of the FCC data, as `2026-11-15`. */
export async function readSnapshotDate(data: DataSource): Promise<string> {
  return (await readData(data, MANIFEST, stationManifestSchema)).dataSnapshot;
}

/** Transmitters on channels 7 to 36 within `radiusKm`, in no particular order. */
export async function findTransmitters(
  data: DataSource,
  centre: LatLon,
  radiusKm: number,
): Promise<{ dataSnapshot: string; transmitters: NearbyTransmitter[] }> {
  const manifest = await readData(data, MANIFEST, stationManifestSchema);
  const tiles = await Promise.all(
    tilesAround(centre, radiusKm, STATION_TILE_DEG)
      .filter((corner) => mayReach(centre, radiusKm, corner) && isListed(manifest.tiles, corner))
      .map((corner) => readData(data, `stations/${tileName(corner)}`, stationTileSchema)),
  );
  const transmitters: NearbyTransmitter[] = [];
  for (const line of tiles.flat()) {
    const awayKm = distanceKm(centre, positionOfLine(line));
    if (awayKm <= radiusKm) transmitters.push(unpackLine(line, awayKm));
  }
  return { dataSnapshot: manifest.dataSnapshot, transmitters };
}
