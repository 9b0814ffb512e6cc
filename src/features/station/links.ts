import { router } from 'expo-router';

export function openStation(advisoryId: string, stationId: string): void {
  router.navigate(`/advisory/${advisoryId}/station/${encodeURIComponent(stationId)}`);
}

/**
 * Returns to the map under the station's screen, or else takes that screen's place, so the two never pile up.
 * `asked` tells a map that has since been moved to show the same station again.
 */
export function openStationOnMap(advisoryId: string, stationId: string): void {
  router.dismissTo(
    `/advisory/${advisoryId}/map?station=${encodeURIComponent(stationId)}&asked=${Date.now()}`,
  );
}
