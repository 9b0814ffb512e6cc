import { channelCentreMHz } from '../regions/channels';

export const MIN_DISTANCE_KM = 0.1;
const TERRAIN_MARGIN_DB = 10;

export function powerDbm(erpKw: number): number {
  return 10 * Math.log10(erpKw * 1_000_000);
}

/** Free-space level less a fixed margin. It ignores the horizon, so distant stations read far too strong. */
export function worstCaseDbm(erpKw: number, channel: number, distanceKm: number): number {
  const pathKm = Math.max(distanceKm, MIN_DISTANCE_KM);
  const freeSpaceDb = 32.44 + 20 * Math.log10(pathKm) + 20 * Math.log10(channelCentreMHz(channel));
  return powerDbm(erpKw) - freeSpaceDb - TERRAIN_MARGIN_DB;
}
