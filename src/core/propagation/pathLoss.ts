// Median loss over land at horizontal polarisation, without clutter: delta-Bullington diffraction
// (ITU-R P.526) combined with troposcatter, as ITU-R P.1812 does.
import { EFFECTIVE_RADIUS_KM, type PathGeometry } from './pathGeometry';

const LIGHT_M_PER_NS = 0.2998;
const SEA_LEVEL_REFRACTIVITY = 325;
const LAND_PERMITTIVITY = 22;
const LAND_CONDUCTIVITY_S_PER_M = 0.003;

const { log10, sqrt, cbrt } = Math;

function knifeEdgeDb(nu: number, lengthKm: number): number {
  if (nu <= -0.78) return 0;
  const edgeDb = 6.9 + 20 * log10(sqrt((nu - 0.1) ** 2 + 1) + nu - 0.1);
  return edgeDb + (1 - Math.exp(-edgeDb / 6)) * (10 + 0.02 * lengthKm);
}

function heightGainDb(height: number, admittance: number): number {
  const gainDb =
    height > 2
      ? 17.6 * sqrt(height - 1.1) - 5 * log10(height - 1.1) - 8
      : 20 * log10(height + 0.1 * height ** 3);
  return Math.max(gainDb, 2 + 20 * log10(admittance));
}

/** The first term of the series for diffraction round a sphere. */
function firstTermDb(path: PathGeometry, ghz: number, radiusKm: number): number {
  const ground = (LAND_PERMITTIVITY - 1) ** 2 + ((18 * LAND_CONDUCTIVITY_S_PER_M) / ghz) ** 2;
  const admittance = 0.036 / cbrt(radiusKm * ghz) / sqrt(sqrt(ground));
  const squared = admittance * admittance;
  const beta = (1 + squared * (1.6 + 0.67 * squared)) / (1 + squared * (4.5 + 1.53 * squared));
  const distance = 21.88 * beta * path.lengthKm * cbrt(ghz / (radiusKm * radiusKm));
  const distanceDb =
    distance >= 1.6
      ? 11 + 10 * log10(distance) - 17.6 * distance
      : -20 * log10(distance) - 5.6488 * distance ** 1.425;
  const perMetre = 0.9575 * beta * beta * cbrt((ghz * ghz) / radiusKm);
  return (
    -distanceDb -
    heightGainDb(perMetre * path.effectiveAntennaM, admittance) -
    heightGainDb(perMetre * path.effectiveReceiverM, admittance)
  );
}

/** At the point of reflection: the ray's clearance, as a share of what a lossless path needs. */
function clearanceShare(path: PathGeometry, ghz: number): number {
  const { lengthKm, effectiveAntennaM: antennaM, effectiveReceiverM: receiverM } = path;
  const imbalance = (antennaM - receiverM) / (antennaM + receiverM);
  const curve = (250 * lengthKm * lengthKm) / (EFFECTIVE_RADIUS_KM * (antennaM + receiverM));
  const angle = Math.acos(1.5 * imbalance * sqrt((3 * curve) / (curve + 1) ** 3));
  const offset = 2 * sqrt((curve + 1) / (3 * curve)) * Math.cos((Math.PI + angle) / 3);
  const alongKm = (lengthKm * (1 + offset)) / 2;
  const leftKm = lengthKm - alongKm;
  const antennaAboveM = antennaM - (500 * alongKm * alongKm) / EFFECTIVE_RADIUS_KM;
  const receiverAboveM = receiverM - (500 * leftKm * leftKm) / EFFECTIVE_RADIUS_KM;
  const clearanceM = (antennaAboveM * leftKm + receiverAboveM * alongKm) / lengthKm;
  return clearanceM / (17.456 * sqrt((alongKm * leftKm * LIGHT_M_PER_NS) / ghz / lengthKm));
}

function smoothEarthDb(path: PathGeometry, ghz: number): number {
  // The size of earth on which the two antennas would just see each other.
  const grazingRadiusKm =
    500 * (path.lengthKm / (sqrt(path.effectiveAntennaM) + sqrt(path.effectiveReceiverM))) ** 2;
  if (grazingRadiusKm >= EFFECTIVE_RADIUS_KM) return firstTermDb(path, ghz, EFFECTIVE_RADIUS_KM);
  const share = clearanceShare(path, ghz);
  return share > 1 ? 0 : (1 - share) * Math.max(0, firstTermDb(path, ghz, grazingRadiusKm));
}

function diffractionDb(path: PathGeometry, ghz: number): number {
  const nuScale = sqrt(ghz / LIGHT_M_PER_NS);
  const roundnessDb = smoothEarthDb(path, ghz) - knifeEdgeDb(path.smoothNu * nuScale, path.lengthKm);
  return knifeEdgeDb(path.realNu * nuScale, path.lengthKm) + Math.max(0, roundnessDb);
}

function troposcatterDb(path: PathGeometry, ghz: number, refractivity: number): number {
  const frequencyDb = 25 * log10(ghz) - 2.5 * log10(ghz / 2) ** 2;
  return (
    190.1 + frequencyDb + 20 * log10(path.lengthKm) + 0.573 * path.scatterAngleMrad - 0.15 * refractivity
  );
}

export function pathLossDb(
  path: PathGeometry,
  frequencyMHz: number,
  refractivity = SEA_LEVEL_REFRACTIVITY,
): number {
  const ghz = frequencyMHz / 1000;
  const freeSpaceDb = 92.4 + 20 * log10(ghz) + 10 * log10(path.lengthKm ** 2 + (path.riseM / 1000) ** 2);
  const diffracted = 10 ** (-0.2 * (freeSpaceDb + diffractionDb(path, ghz)));
  const scattered = 10 ** (-0.2 * troposcatterDb(path, ghz, refractivity));
  return Math.max(freeSpaceDb, -5 * log10(diffracted + scattered));
}
