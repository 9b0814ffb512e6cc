// The part of the path loss (ITU-R P.526 and P.1812) that does not depend on frequency, so that stations on
// one mast can share it. Distances are in km and heights in m.
import { EARTH_RADIUS_KM } from '../base/geo';

const REFRACTIVITY_LAPSE_PER_KM = 45;
/** The air bends signals downward, as if the earth were this large. */
export const EFFECTIVE_RADIUS_KM = (EARTH_RADIUS_KM * 157) / (157 - REFRACTIVITY_LAPSE_PER_KM);
const BULGE_M_PER_KM2 = 500 / EFFECTIVE_RADIUS_KM;

/** Every height is above sea level. */
export interface Path {
  lengthKm: number;
  /** At least three evenly spaced points, from the transmitter to the receiver. */
  groundM: number[];
  antennaM: number;
  receiverM: number;
}

/** The single knife edge that stands for all the obstacles of a path (Bullington's construction). */
interface Edge {
  /** The diffraction parameter ν at a wavelength of 1 m. Negative when the antennas see each other. */
  nu: number;
  /** The steepest rise from each antenna to the ground, earth bulge included, in m/km. */
  antennaSlope: number;
  receiverSlope: number;
}

export interface PathGeometry {
  lengthKm: number;
  riseM: number;
  lineOfSight: boolean;
  /** ν at a wavelength of 1 m, over the real ground and over its smooth baseline. */
  realNu: number;
  smoothNu: number;
  /** The antennas' heights above that baseline. */
  effectiveAntennaM: number;
  effectiveReceiverM: number;
  /** The angle between the two horizon rays. */
  scatterAngleMrad: number;
}

/** How far the earth's curve lifts a point above the chord between the ends of its path. */
export function bulgeM(alongKm: number, lengthKm: number): number {
  return BULGE_M_PER_KM2 * alongKm * (lengthKm - alongKm);
}

// The loops below are the app's hottest code, and an interpreter pays for every call, so they make none.
function equivalentEdge({ lengthKm, groundM, antennaM, receiverM }: Path): Edge {
  const intervals = groundM.length - 1;
  const stepKm = lengthKm / intervals;
  const sightSlope = (receiverM - antennaM) / lengthKm;
  let antennaSlope = -Infinity;
  let receiverSlope = -Infinity;
  let closestSquared = Infinity;
  for (let point = 1; point < intervals; point++) {
    const alongKm = point * stepKm;
    const leftKm = lengthKm - alongKm;
    const span = alongKm * leftKm;
    const heightM = groundM[point] + BULGE_M_PER_KM2 * span;
    const fromAntenna = (heightM - antennaM) / alongKm;
    const fromReceiver = (heightM - receiverM) / leftKm;
    const gapM = heightM - antennaM - sightSlope * alongKm;
    const squared = (gapM * gapM) / span;
    if (fromAntenna > antennaSlope) antennaSlope = fromAntenna;
    if (fromReceiver > receiverSlope) receiverSlope = fromReceiver;
    if (squared < closestSquared) closestSquared = squared;
  }
  // Where the horizon rays cross, gap² / span reduces to the product of their slopes above the sight line.
  const crossingSquared = Math.abs((antennaSlope - sightSlope) * (receiverSlope + sightSlope));
  const nu =
    antennaSlope < sightSlope
      ? -Math.sqrt(0.002 * lengthKm * closestSquared)
      : Math.sqrt(0.002 * lengthKm * crossingSquared);
  return { nu, antennaSlope, receiverSlope };
}

/** The ends of a least-squares line through the ground, lowered under any obstacle and under both ends. */
function baselineM({ lengthKm, groundM, antennaM, receiverM }: Path): [start: number, end: number] {
  const intervals = groundM.length - 1;
  const stepKm = lengthKm / intervals;
  const sightSlope = (receiverM - antennaM) / lengthKm;
  // Trapezium sums, which count each inner point twice.
  let area = groundM[0] + groundM[intervals];
  let moment = groundM[0] + groundM[intervals] * (3 * intervals - 1);
  let obstacleM = 0;
  let fromAntenna = 0;
  let fromReceiver = 0;
  for (let point = 1; point < intervals; point++) {
    const heightM = groundM[point];
    const alongKm = point * stepKm;
    const aboveM = heightM - antennaM - sightSlope * alongKm;
    area += 2 * heightM;
    moment += 6 * point * heightM;
    if (aboveM <= 0) continue;
    if (aboveM > obstacleM) obstacleM = aboveM;
    if (aboveM / alongKm > fromAntenna) fromAntenna = aboveM / alongKm;
    if (aboveM / (lengthKm - alongKm) > fromReceiver) fromReceiver = aboveM / (lengthKm - alongKm);
  }
  const lowering = obstacleM > 0 ? obstacleM / (fromAntenna + fromReceiver) : 0;
  const startM = (2 * area * intervals - moment) / intervals ** 2 - lowering * fromAntenna;
  const endM = (moment - area * intervals) / intervals ** 2 - lowering * fromReceiver;
  return [Math.min(startM, groundM[0]), Math.min(endM, groundM[intervals])];
}

function scatterAngleMrad({ lengthKm, antennaM, receiverM }: Path, edge: Edge): number {
  const sightSlope = (receiverM - antennaM) / lengthKm;
  const arc = lengthKm / EFFECTIVE_RADIUS_KM;
  const antennaAngle = Math.atan(Math.max(edge.antennaSlope, sightSlope) / 1000 - arc / 2);
  const receiverAngle = Math.atan(Math.max(edge.receiverSlope, -sightSlope) / 1000 - arc / 2);
  return 1000 * (arc + antennaAngle + receiverAngle);
}

export function pathGeometry(path: Path): PathGeometry {
  const { lengthKm, groundM, antennaM, receiverM } = path;
  const real = equivalentEdge(path);
  const [startM, endM] = baselineM(path);
  const smoothPath: Path = {
    lengthKm,
    groundM: new Array<number>(groundM.length).fill(0),
    antennaM: antennaM - startM,
    receiverM: receiverM - endM,
  };
  return {
    lengthKm,
    riseM: antennaM - receiverM,
    lineOfSight: real.nu < 0,
    realNu: real.nu,
    smoothNu: equivalentEdge(smoothPath).nu,
    effectiveAntennaM: smoothPath.antennaM,
    effectiveReceiverM: smoothPath.receiverM,
    scatterAngleMrad: scatterAngleMrad(path, real),
  };
}
