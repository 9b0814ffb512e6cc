// Antenna heights above sea level. The grid averages summits away, so a mast is never simply stood on it.
import { destination, distanceKm, type LatLon } from '@/core/geo';
import type { Transmitter } from '@/core/stations/transmitter';
import type { Row } from './table';

const HEADINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
/** HAAT is measured from the mean ground 3 to 16 km out (47 CFR 73.625). */
const AVERAGING_KM = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16];
const SUMMIT_SEARCH_KM = [0, 2, 4];
const SAME_FARM_KM = 2;
const SHARE_OF_NEIGHBOUR = 0.85;
const MAST_M = 100;

type Ground = (point: LatLon) => number;

export interface Antenna extends Pick<Transmitter, 'antennaM' | 'antennaBasis'> {
  /** The HAAT: as filed, or else worked out from `antennaM`. */
  aboveTerrainM: number;
}

function groundAroundM(ground: Ground, site: LatLon, distancesKm: number[]): number[] {
  return HEADINGS_DEG.flatMap((heading) => distancesKm.map((km) => ground(destination(site, heading, km))));
}

function estimatedHaatM(row: Row, withHaat: readonly Row[], ground: Ground, averageM: number): number {
  const farm = withHaat.filter(
    (other) => Math.abs(other.lat - row.lat) < 0.1 && distanceKm(row, other) <= SAME_FARM_KM,
  );
  if (farm.length > 0) return SHARE_OF_NEIGHBOUR * Math.min(...farm.map(({ haatM }) => haatM ?? 0));
  return 2 * (Math.max(...groundAroundM(ground, row, SUMMIT_SEARCH_KM)) - averageM) + MAST_M;
}

/** Returns a function that gives any row's antenna, judging an unfiled one by its neighbours in `rows`. */
export function antennaFinder(rows: readonly Row[], ground: Ground): (row: Row) => Antenna {
  const withHaat = rows.filter(({ haatM }) => haatM !== null);
  return (row) => {
    const aroundM = groundAroundM(ground, row, AVERAGING_KM);
    const averageM = aroundM.reduce((sum, heightM) => sum + heightM) / aroundM.length;
    if (row.antennaM !== null) {
      return {
        antennaM: row.antennaM,
        antennaBasis: 'filed',
        aboveTerrainM: row.haatM ?? row.antennaM - averageM,
      };
    }
    const aboveTerrainM = row.haatM ?? estimatedHaatM(row, withHaat, ground, averageM);
    return {
      antennaM: averageM + aboveTerrainM,
      antennaBasis: row.haatM === null ? 'estimated' : 'haat',
      aboveTerrainM,
    };
  };
}
