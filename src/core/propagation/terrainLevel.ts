import { distanceKm, type LatLon } from '../base/geo';
import { channelCentreMHz } from '../regions/channels';
import type { Transmitter } from '../stations/transmitter';
import { groundBetweenM, type Terrain } from '../terrain/terrain';
import { bulgeM, pathGeometry, type Path, type PathGeometry } from './pathGeometry';
import { pathLossDb } from './pathLoss';
import { MIN_DISTANCE_KM, powerDbm } from './worstCase';

const RECEIVER_HEIGHT_M = 2;
/** The grid fills in valleys, which would bury an antenna that stands in one. */
const MIN_MAST_M = 30;
const STEP_KM = 1;
const MIN_INTERVALS = 10;
/** ERP refers to a dipole, and path loss to an isotropic antenna. */
const DIPOLE_GAIN_DB = 2.15;

/** A path as it is drawn: `groundM` includes the earth's bulge, so the sight line is straight. */
export interface PathProfile extends Path {
  lineOfSight: boolean;
}

type Ground = Pick<Path, 'lengthKm' | 'groundM'>;

/** What is worked out for one site: its ground, and a geometry for each antenna height. */
interface Mast {
  ground: Ground;
  byHeight: Map<number, PathGeometry>;
}

function groundTo(terrain: Terrain, receiver: LatLon, site: LatLon): Ground {
  const lengthKm = Math.max(distanceKm(site, receiver), MIN_DISTANCE_KM);
  const intervals = Math.max(Math.ceil(lengthKm / STEP_KM), MIN_INTERVALS);
  return { lengthKm, groundM: groundBetweenM(terrain, site, receiver, intervals) };
}

function pathOver({ lengthKm, groundM }: Ground, antennaM: number): Path {
  return {
    lengthKm,
    groundM,
    antennaM: Math.max(antennaM, groundM[0] + MIN_MAST_M),
    receiverM: groundM[groundM.length - 1] + RECEIVER_HEIGHT_M,
  };
}

/** The median level of each transmitter outdoors, over its whole channel, at a 0 dBi antenna. */
export function terrainLevelsDbm(
  terrain: Terrain,
  receiver: LatLon,
  transmitters: readonly Transmitter[],
): number[] {
  const masts = new Map<string, Mast>();
  return transmitters.map((transmitter) => {
    const { lat, lon, antennaM, erpKw, channel } = transmitter;
    const site = `${lat},${lon}`;
    const mast: Mast = masts.get(site) ?? {
      ground: groundTo(terrain, receiver, transmitter),
      byHeight: new Map(),
    };
    const geometry = mast.byHeight.get(antennaM) ?? pathGeometry(pathOver(mast.ground, antennaM));
    masts.set(site, mast);
    mast.byHeight.set(antennaM, geometry);
    return powerDbm(erpKw) + DIPOLE_GAIN_DB - pathLossDb(geometry, channelCentreMHz(channel));
  });
}

export function pathProfile(terrain: Terrain, receiver: LatLon, transmitter: Transmitter): PathProfile {
  const path = pathOver(groundTo(terrain, receiver, transmitter), transmitter.antennaM);
  const stepKm = path.lengthKm / (path.groundM.length - 1);
  return {
    ...path,
    groundM: path.groundM.map((heightM, point) => heightM + bulgeM(point * stepKm, path.lengthKm)),
    lineOfSight: pathGeometry(path).lineOfSight,
  };
}
