import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LatLon } from '@/core/base/geo';
import type { Basemap } from '@/core/map/basemap';
import type { DataSource } from '@/core/base/dataSource';
import { useData } from '@/state/useData';
import { withDeadline } from '@/state/withDeadline';
import type { MapCanvas } from './MapCanvas';

const PATIENCE_MS = 10_000;

interface MapParts {
  Canvas: typeof MapCanvas;
  basemap: Basemap;
}

async function loadParts(data: DataSource, place: LatLon): Promise<MapParts> {
  const drawing = await import('./drawing');
  // A source of its own, so that Retry reads afresh and does not wait on a read that hung.
  const basemap = await drawing.loadBasemap((name) => data(name), place);
  return { Canvas: drawing.MapCanvas, basemap };
}

/** The map's code and outlines. A query and not `React.lazy`, which would remember a failed import for good. */
export function useMapParts({ lat, lon }: LatLon): UseQueryResult<MapParts> {
  const data = useData();
  return useQuery({
    queryKey: ['map', lat, lon],
    queryFn: () => withDeadline(loadParts(data, { lat, lon }), PATIENCE_MS, 'The map did not appear in time'),
  });
}
