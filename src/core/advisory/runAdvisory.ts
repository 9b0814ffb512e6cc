import type { DataSource } from '../base/dataSource';
import { InputError } from '../base/errors';
import { bearingDeg, type LatLon } from '../base/geo';
import { isNearMexico } from '../outlines/borders';
import { placeSchema, type Place } from '../places/place';
import { COUNTRY_NAMES } from '../regions/countries';
import { INDOOR_LOSS_DB } from '../propagation/buildingLoss';
import { terrainLevelsDbm } from '../propagation/terrainLevel';
import { worstCaseDbm } from '../propagation/worstCase';
import { findTransmitters } from '../stations/lookup';
import type { NearbyTransmitter } from '../stations/stationTile';
import { loadTerrain } from '../terrain/terrain';
import type { Advisory, Station } from './advisory';
import { publicSafetyUsersAt } from './localUsers';
import { rateChannels } from './rating';

export const RADIUS_KM = 160;

/** Three decimals keep a stored advisory small, and a level that is on a threshold exactly on it. */
const rounded = (value: number): number => Math.round(value * 1000) / 1000;

/** The transmitters with their bearings and levels at the place, nearest first. */
export function seenFrom(place: LatLon, transmitters: NearbyTransmitter[], terrainDbm: number[]): Station[] {
  return transmitters
    .map((transmitter, index): Station => ({
      ...transmitter,
      service: transmitter.service === 'TV' ? 'TV' : 'LPTV',
      distanceKm: rounded(transmitter.distanceKm),
      bearingDeg: rounded(bearingDeg(place, transmitter)),
      levelsDbm: {
        worstCase: rounded(worstCaseDbm(transmitter.erpKw, transmitter.channel, transmitter.distanceKm)),
        terrain: rounded(terrainDbm[index]),
        indoors: rounded(terrainDbm[index] - INDOOR_LOSS_DB),
      },
    }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Rates every channel at a US place, by every estimate. Rejects if any data file that it needs is unreadable. */
export async function runAdvisory(
  data: DataSource,
  place: Place,
  run: Pick<Advisory, 'id' | 'createdAt'>,
): Promise<Advisory> {
  if (place.country !== 'US') {
    throw new InputError(`${place.label} is in ${COUNTRY_NAMES[place.country]}. Ratings cover the US only.`);
  }
  const [{ dataSnapshot, transmitters }, terrain, nearBorder] = await Promise.all([
    findTransmitters(data, place, RADIUS_KM),
    loadTerrain(data, place, RADIUS_KM),
    isNearMexico(data, place, RADIUS_KM),
  ]);
  const stations = seenFrom(place, transmitters, terrainLevelsDbm(terrain, place, transmitters));
  const publicSafety = publicSafetyUsersAt(place);
  const locality = { place, stations, publicSafety, nearBorder };
  return {
    ...run,
    place: placeSchema.parse(place),
    dataSnapshot,
    radiusKm: RADIUS_KM,
    ...rateChannels(locality, 'worstCase'),
    transmitters: [...stations, ...publicSafety],
    borders: nearBorder ? ['MX'] : [],
    terrain: rateChannels(locality, 'terrain'),
    indoors: rateChannels(locality, 'indoors'),
  };
}
