// Antenna heights above sea level. The grid averages summits away, so a mast is never simply stood on it.
import { destination, distanceKm, KM_PER_DEGREE, type LatLon } from '@/core/base/geo';
import type { Transmitter } from '@/core/stations/transmitter';
import type { Row } from './table';

const HEADINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
/** HAAT is measured from the mean ground 3 to 16 km out. */
const AVERAGING_KM = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16];
const SAME_FARM_KM = 2;
const SUMMIT_SEARCH_KM = [0, 2, 4];
// Fitted so that four lone Class A antennas in five come out too high: a low guess hides a station.
const SUMMIT_STRETCH = 2;
const MAST_M = 140;

type Ground = (point: LatLon) => number;

interface Antenna extends Pick<Transmitter, 'antennaM' | 'antennaBasis'> {
  /** The HAAT: as filed, or else worked out from `antennaM`. */
  aboveTerrainM: number;
}

function groundAroundM(ground: Ground, site: LatLon, distancesKm: number[]): number[] {
  return HEADINGS_DEG.flatMap((heading) => distancesKm.map((km) => ground(destination(site, heading, km))));
}

function averageTerrainM(ground: Ground, site: LatLon): number {
  const heightsM = groundAroundM(ground, site, AVERAGING_KM);
  return heightsM.reduce((sum, heightM) => sum + heightM) / heightsM.length;
}

function onSameFarm(a: LatLon, b: LatLon): boolean {
  return Math.abs(a.lat - b.lat) * KM_PER_DEGREE <= SAME_FARM_KM && distanceKm(a, b) <= SAME_FARM_KM;
}

/** Returns a function that gives any row's antenna, judging an unfiled one by its neighbours in `rows`. */
export function antennaFinder(rows: readonly Row[], ground: Ground): (row: Row) => Antenna {
  const known = rows.flatMap(({ lat, lon, haatM, antennaM }) =>
    haatM === null ? [] : { lat, lon, antennaM: antennaM ?? averageTerrainM(ground, { lat, lon }) + haatM },
  );

  function estimateM(site: LatLon, averageM: number): number {
    const farm = known.filter((other) => onSameFarm(site, other));
    if (farm.length > 0) return Math.min(...farm.map(({ antennaM }) => antennaM));
    const summitM = Math.max(...groundAroundM(ground, site, SUMMIT_SEARCH_KM));
    // Only a rise is stretched: in a valley that would push the antenna underground.
    return summitM + (SUMMIT_STRETCH - 1) * Math.max(summitM - averageM, 0) + MAST_M;
  }

  return (row) => {
    const averageM = averageTerrainM(ground, row);
    const antennaM = row.antennaM ?? (row.haatM === null ? estimateM(row, averageM) : averageM + row.haatM);
    const unfiledBasis = row.haatM === null ? 'estimated' : 'haat';
    return {
      antennaM,
      antennaBasis: row.antennaM === null ? unfiledBasis : 'filed',
      aboveTerrainM: row.haatM ?? antennaM - averageM,
    };
  };
}
