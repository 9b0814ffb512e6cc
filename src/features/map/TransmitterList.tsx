import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CONTENT_STYLE } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { SPACE } from '@/ui/theme';
import { openStation } from '../station/links';
import type { Shown } from './shown';
import { TransmitterItem } from './TransmitterItem';

/** Public safety first, then the stations from the nearest out. `notice` says why the list is showing. */
export function TransmitterList({
  outlook,
  stations,
  users,
  notice,
}: Shown & { notice?: ReactNode }): ReactElement {
  const transmitters = useMemo(() => [...users, ...stations], [users, stations]);
  return (
    <FlatList
      testID="transmitter-list"
      tabIndex={0}
      data={transmitters}
      windowSize={7}
      // The first row's rule lies under the bar's.
      style={styles.list}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item }) => (
        <TransmitterItem
          transmitter={item}
          outlook={outlook}
          onPick={(station) => openStation(outlook.advisory.id, station.id)}
        />
      )}
      ListHeaderComponent={notice ? <View style={styles.notice}>{notice}</View> : null}
      ListEmptyComponent={
        <EmptyState
          icon="map"
          title="No transmitters listed"
          message="The data has none in range of this place, and may be incomplete. Scan on site before you tune."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ list: { marginTop: -1 }, notice: { paddingVertical: SPACE.md } });
