import { router } from 'expo-router';

export function openStation(advisoryId: string, stationId: string): void {
  router.navigate(`/advisory/${advisoryId}/station/${encodeURIComponent(stationId)}`);
}

export function openStationOnMap(advisoryId: string, stationId: string): void {
  router.navigate(`/advisory/${advisoryId}/map?station=${encodeURIComponent(stationId)}`);
}
