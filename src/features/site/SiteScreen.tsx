import { useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useNearbyOffers } from '@/state/useNearbyOffers';
import { useOutlook } from '@/state/useOutlook';
import { Column, Section } from '@/ui/Layout';
import { CONTENT_STYLE, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { NoteLink } from '../shared/NoteLink';
import { SaveProblems } from '../shared/SaveProblems';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { ChannelMarks } from './ChannelMarks';
import { MarkDialog } from './MarkDialog';
import { NearbyFindings } from './NearbyFindings';
import { ScanExports } from './ScanExports';
import { ScanFileList } from './ScanFileList';
import { ScanImporter } from './ScanImporter';
import { ScanResult } from './ScanResult';
import { SiteStrip } from './SiteStrip';
import { VenueNote, type NoteHandle } from './VenueNote';

const StillMarks = memo(ChannelMarks);

function Site({ venue }: VenueProps): ReactElement {
  const outlook = useOutlook(venue);
  const later = useDeferredValue(outlook);
  const neighbours = useNearbyOffers(venue);
  const [marking, setMarking] = useState<number>();
  const note = useRef<NoteHandle>(null);
  const scroller = useRef<ScrollView>(null);
  const seeksNearby = useRef(useLocalSearchParams().at === 'nearby');
  const hasScan = venue.survey.scans.length > 0;
  const marked = [...outlook.vhfRows, ...outlook.rows].find(({ channel }) => channel === marking);

  function showNearby({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (seeksNearby.current) scroller.current?.scrollTo({ y: layout.y - SPACE.lg, animated: false });
    seeksNearby.current = false;
  }

  return (
    <Screen title={`On site: ${venue.name}`} back={`/advisory/${venue.id}`} scroll={false}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[CONTENT_STYLE, styles.content]}
      >
        <Column>
          <SaveProblems venue={venue} />
          {hasScan && <ScanResult outlook={outlook} />}
          <SiteStrip outlook={outlook} onPick={setMarking} />
        </Column>
        <Section title="Scans" gap="md" aside={hasScan && <ScanExports outlook={outlook} />}>
          {hasScan && <ScanFileList outlook={outlook} />}
          <ScanImporter venueId={venue.id} hasScan={hasScan} />
          {!hasScan && <NoteLink note="scanning" label="How to scan on site" />}
        </Section>
        <Section title="Channel marks">
          <Text variant="small" color="muted">
            Mark what a receiver’s RF meter shows with your transmitters off.
          </Text>
          <StillMarks outlook={later} onPick={setMarking} />
        </Section>
        <VenueNote ref={note} venueId={venue.id} note={venue.survey.note} />
        {neighbours.length > 0 && (
          <View onLayout={showNearby}>
            <NearbyFindings
              outlook={outlook}
              neighbours={neighbours}
              beforeChange={() => note.current?.save()}
            />
          </View>
        )}
      </ScrollView>
      {marked && <MarkDialog venueId={venue.id} row={marked} onClose={() => setMarking(undefined)} />}
    </Screen>
  );
}

export const SiteScreen = venueRoute('On site', Site);

const styles = StyleSheet.create({ content: { paddingTop: SPACE.lg, gap: SPACE.lg } });
