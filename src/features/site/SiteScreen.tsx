import { useState, type ReactElement } from 'react';
import { Column, Section } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SaveProblems } from '../shared/SaveProblems';
import { SpectrumStrip } from '../shared/SpectrumStrip';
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
  const { advisory, survey } = venue;
  const outlook = useOutlook(venue);
  const [marking, setMarking] = useState<number>();
  const hasScan = survey.scans.length > 0;
  return (
    <Screen title={`On site: ${advisory.name}`} back={`/advisory/${advisory.id}`}>
      <Column gap="md">
        <SaveProblems venue={venue} />
        <EarlierFindings outlook={outlook} />
        {hasScan && <ScanResult outlook={outlook} />}
        {hasScan && <SpectrumStrip outlook={outlook} blocks={[]} onPick={setMarking} />}
        <Section title="Scans" gap="md" aside={hasScan && <ScanExports outlook={outlook} />}>
          {hasScan && <ScanFileList outlook={outlook} />}
          <ScanImporter venueId={advisory.id} hasScan={hasScan} />
          {!hasScan && <NoteLink note="scanning" label="How to scan on site" />}
        </Section>
      </Column>
      <Section title="Channel marks">
        <Text variant="small" color="muted">
          With no scanner, watch a receiver’s RF meter with your transmitters off, and mark what you find.
        </Text>
        <ChannelMarks outlook={outlook} chosen={marking} onChoose={setMarking} />
      </Section>
      <VenueNote venueId={advisory.id} note={survey.note} />
    </Screen>
  );
}

export const SiteScreen = venueRoute('On site', Site);
