import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LatLon } from '@/core/base/geo';
import type { Basemap } from '@/core/map/basemap';
import { bundledData } from '@/services/bundledData';
import { withDeadline } from '@/state/withDeadline';
import type { MapCanvas } from './MapCanvas';

const PATIENCE_MS = 10_000;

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

/** The map's code and outlines. A query and not `React.lazy`, which would remember a failed import for good. */
export function useMapParts({ lat, lon }: LatLon): UseQueryResult<MapParts> {
  return useQuery({
    queryKey: ['map', lat, lon],
    queryFn: () => withDeadline(loadParts({ lat, lon }), PATIENCE_MS, 'The map did not appear in time'),
  });
}
