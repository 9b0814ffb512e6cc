import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Advisory, Station } from '@/core/advisory/advisory';
import type { Units } from '@/core/base/format';
import { describePath } from '@/core/map/explainStation';
import { pathProfile } from '@/core/propagation/terrainLevel';
import { loadTerrain } from '@/core/terrain/terrain';
import { useData } from '@/state/useData';
import { ErrorState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { PathChart } from './PathChart';

interface Props {
  advisory: Advisory;
  station: Station;
  units: Units;
}

export function StationPath({ advisory: { id, place }, station, units }: Props): ReactElement {
  const source = useData();
  const { data, error, refetch } = useQuery({
    queryKey: ['path', id, station],
    queryFn: async () => pathProfile(await loadTerrain(source, place, station.distanceKm), place, station),
  });
  if (error) return <ErrorState title="Couldn’t draw the path" error={error} onRetry={refetch} />;
  if (!data) return <LoadingState label="Reading the terrain…" />;
  return (
    <>
      <Text>{describePath(data, units)}</Text>
      <PathChart profile={data} station={station} units={units} />
    </>
  );
}
