import { useState, type ReactElement } from 'react';
import { Dimensions, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Station } from '@/core/advisory/advisory';
import type { Size } from '@/core/map/camera';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { LoadingState } from '@/ui/States';
import { CrashBoundary } from './CrashBoundary';
import type { Shown } from './shown';
import { TransmitterList } from './TransmitterList';
import { useMapParts } from './useMapParts';

interface Props extends Shown {
  focusId?: string;
  /** While a call sign is typed, its matches are listed in place of the map. */
  callsign: string;
  onFound: (station: Station) => void;
}

/** The map once it has loaded, and the same data as a list when it cannot be drawn. */
export function MapLoader({ focusId, callsign, onFound, ...shown }: Props): ReactElement {
  const { data, error, refetch } = useMapParts(shown.outlook.venue.advisory.place);
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web, a screen under another one has no size.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  const unavailable = (retry: () => unknown): ReactElement => (
    <TransmitterList
      {...shown}
      callsign={callsign}
      notice={
        <Notice kind="warning" title="Map unavailable" message="The same transmitters are listed below.">
          <Button kind="plain" icon="refresh" label="Retry" onPress={retry} />
        </Notice>
      }
    />
  );

  return (
    <View style={styles.fill} onLayout={measure}>
      {data ? (
        <CrashBoundary fallback={unavailable}>
          {callsign ? (
            <TransmitterList {...shown} callsign={callsign} onPick={onFound} />
          ) : (
            <data.Canvas {...shown} basemap={data.basemap} size={size} focusId={focusId} />
          )}
        </CrashBoundary>
      ) : error ? (
        unavailable(refetch)
      ) : (
        <LoadingState label="Drawing the map…" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
