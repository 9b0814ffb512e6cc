import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Station } from '@/core/advisory/advisory';
import { CONTENT_STYLE } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { SPACE } from '@/ui/theme';
import { openStation } from '../station/links';
import type { Shown } from './shown';
import { TransmitterItem } from './TransmitterItem';

interface Props extends Shown {
  /** Says why the list is showing. */
  notice?: ReactNode;
  /** What was searched for, if anything. */
  callsign: string;
  onPick?: (station: Station) => void;
}

/** Public safety first, then the stations. */
export function TransmitterList({
  outlook,
  stations,
  users,
  notice,
  callsign,
  onPick = (station) => openStation(outlook.venue.id, station.id),
}: Props): ReactElement {
  const transmitters = useMemo(() => [...users, ...stations], [users, stations]);
  return (
    <FlatList
      testID="transmitter-list"
      tabIndex={0}
      data={transmitters}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      // The first row's rule lies under the bar's.
      style={styles.list}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item }) => <TransmitterItem transmitter={item} outlook={outlook} onPick={onPick} />}
      ListHeaderComponent={notice ? <View style={styles.notice}>{notice}</View> : null}
      ListEmptyComponent={
        callsign ? (
          <EmptyState
            icon="search"
            title="No such call sign near here"
            message="Check its letters, or type fewer."
          />
        ) : (
          <EmptyState
            icon="map"
            title="No transmitters listed"
            message="The data may be incomplete. Scan on site before you tune."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ list: { marginTop: -1 }, notice: { paddingVertical: SPACE.md } });
