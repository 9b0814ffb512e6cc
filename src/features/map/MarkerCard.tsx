import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Station } from '@/core/advisory/advisory';
import type { Outlook } from '@/core/outlook/outlook';
import { stationFigures, stationTitle } from '@/core/advisory/stationText';
import { describeChannel, describeContour } from '@/core/map/explainStation';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { openStation } from '../station/links';

/** About how much of the map's height the card hides. */
export const CARD_COVER = 220;

interface Props {
  station: Station;
  outlook: Outlook;
  showsContour: boolean;
  onContour: (shows: boolean) => void;
  /** The stations at its site, itself included. */
  siteCount: number;
  onSite: () => void;
  onClose: () => void;
}

export function MarkerCard(props: Props): ReactElement {
  const { station, outlook, showsContour, onContour, siteCount, onSite, onClose } = props;
  const { units } = outlook.viewpoint;
  const { ground, outline } = useColors();
  return (
    <View style={styles.dock}>
      <ScrollView
        testID="marker-card"
        aria-live="polite"
        style={[styles.card, { backgroundColor: ground, borderColor: outline }]}
        contentContainerStyle={styles.content}
      >
        <Row>
          <Column grow gap="none">
            <Text variant="heading" level={2}>
              {stationTitle(station)}
            </Text>
            <Text variant="label">{describeChannel(station.channel)}</Text>
          </Column>
          <Button kind="plain" label="Close" onPress={onClose} />
        </Row>
        <Text variant="small">{stationFigures(station, outlook.estimate, units)}</Text>
        {station.contourKm === null ? (
          <Text variant="small" color="muted">
            {describeContour(station, units).title}
          </Text>
        ) : (
          <Toggle label="Show service area" value={showsContour} onChange={onContour} />
        )}
        <Row wrap>
          {siteCount > 1 && <Button grow label={`${siteCount - 1} more here`} onPress={onSite} />}
          <Button grow label="Path and details" onPress={() => openStation(outlook.venue.id, station.id)} />
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    maxWidth: 420,
    maxHeight: '70%',
  },
  card: { borderWidth: 1, borderRadius: RADIUS },
  content: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.xs },
});
