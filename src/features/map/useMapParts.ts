import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LatLon } from '@/core/geo';
import type { Basemap } from '@/core/map/basemap';
import { bundledData } from '@/services/bundledData';
import type { MapCanvas } from './MapCanvas';

const PATIENCE_S = 10;

interface MapParts {
  Canvas: typeof MapCanvas;
  basemap: Basemap;
}

async function loadParts(place: LatLon): Promise<MapParts> {
  const drawing = await import('./drawing');
  // A source of its own, so that Retry reads afresh and does not wait on a read that hung.
  const basemap = await drawing.loadBasemap((name) => bundledData(name), place);
  return { Canvas: drawing.MapCanvas, basemap };
}

function inTime<Value>(work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error(`It did not appear within ${PATIENCE_S} seconds`));
    const timer = setTimeout(giveUp, PATIENCE_S * 1000);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The map's code and outlines. A query and not `React.lazy`, which would remember a failed import for good. */
export function useMapParts({ lat, lon }: LatLon): UseQueryResult<MapParts> {
  return useQuery({
    queryKey: ['map', lat, lon],
    queryFn: () => inTime(loadParts({ lat, lon })),
    refetchOnWindowFocus: false,
  });
}
