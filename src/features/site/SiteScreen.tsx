import { useState, type ReactElement } from 'react';
import { Column, Section } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SaveProblems } from '../shared/SaveProblems';
import { ReachStrip } from '../shared/ReachStrip';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { NoteLink } from '../shared/NoteLink';
import { useOutlook } from '@/state/useOutlook';
import { ChannelMarks } from './ChannelMarks';
import { EarlierFindings } from './EarlierFindings';
import { ScanExports } from './ScanExports';
import { ScanFileList } from './ScanFileList';
import { ScanImporter } from './ScanImporter';
import { ScanResult } from './ScanResult';
import { VenueNote } from './VenueNote';

function Site({ venue }: VenueProps): ReactElement {
  const { survey } = venue;
  const outlook = useOutlook(venue);
  const [marking, setMarking] = useState<number>();
  const hasScan = survey.scans.length > 0;
  return (
    <Screen title={`On site: ${venue.name}`} back={`/advisory/${venue.id}`}>
      <Column gap="md">
        <SaveProblems venue={venue} />
        <EarlierFindings outlook={outlook} />
        {hasScan && <ScanResult outlook={outlook} />}
        {hasScan && <ReachStrip prospects={outlook.rows} onPick={setMarking} />}
        <Section title="Scans" gap="md" aside={hasScan && <ScanExports outlook={outlook} />}>
          {hasScan && <ScanFileList outlook={outlook} />}
          <ScanImporter venueId={venue.id} hasScan={hasScan} />
          {!hasScan && <NoteLink note="scanning" label="How to scan on site" />}
        </Section>
      </Column>
      <Section title="Channel marks">
        <Text variant="small" color="muted">
          With no scanner, watch a receiver’s RF meter with your transmitters off, and mark what you find.
        </Text>
        <ChannelMarks outlook={outlook} chosen={marking} onChoose={setMarking} />
      </Section>
      <VenueNote venueId={venue.id} note={survey.note} />
    </Screen>
  );
}

export const SiteScreen = venueRoute('On site', Site);
