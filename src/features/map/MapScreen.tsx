import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/ui/Screen';
import { jobRoute, type JobProps } from '../shared/JobRoute';
import { useOutlook } from '@/state/useOutlook';
import { MapPane } from './MapPane';

const TITLE = 'Transmitter Map';

function TransmitterMap({ job }: JobProps): ReactElement {
  const { station, asked } = useLocalSearchParams<{ station?: string; asked?: string }>();
  return (
    <Screen title={TITLE} back={`/advisory/${job.advisory.id}`} scroll={false} wide>
      <MapPane key={`${station} ${asked}`} outlook={useOutlook(job)} focusId={station} />
    </Screen>
  );
}

export const MapScreen = jobRoute(TITLE, TransmitterMap);
