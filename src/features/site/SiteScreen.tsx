import { useState, type ReactElement } from 'react';
import { Column, Section } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SaveProblems } from '../shared/SaveProblems';
import { SpectrumStrip } from '../shared/SpectrumStrip';
import { jobRoute, type JobProps } from '../shared/JobRoute';
import { NoteLink } from '../shared/NoteLink';
import { useOutlook } from '@/state/useOutlook';
import { AttachedScan } from './AttachedScan';
import { ChannelMarks } from './ChannelMarks';
import { DeafScanNotice } from './DeafScanNotice';
import { EarlierFindings } from './EarlierFindings';
import { ScanImporter } from './ScanImporter';
import { VenueNote } from './VenueNote';

function Site({ job }: JobProps): ReactElement {
  const { advisory, survey } = job;
  const outlook = useOutlook(job);
  const [marking, setMarking] = useState<number>();
  return (
    <Screen title={`On site: ${advisory.name}`} back={`/advisory/${advisory.id}`}>
      <Column gap="md">
        <SaveProblems job={job} />
        <EarlierFindings outlook={outlook} />
        <DeafScanNotice outlook={outlook} />
        <Section title="Scan" gap="md">
          <ScanImporter advisoryId={advisory.id} hasScan={survey.scan !== null} />
          {!survey.scan && <NoteLink note="scanning" label="How to scan on site" />}
        </Section>
        {survey.scan && <SpectrumStrip outlook={outlook} blocks={[]} onPick={setMarking} />}
        {survey.scan && <AttachedScan outlook={outlook} scan={survey.scan} />}
      </Column>
      <Section title="Channel marks">
        <Text variant="small" color="muted">
          With no scanner, watch a receiver’s RF meter with your transmitters off, and mark what you find.
        </Text>
        <ChannelMarks outlook={outlook} chosen={marking} onChoose={setMarking} />
      </Section>
      <VenueNote advisoryId={advisory.id} note={survey.note} />
    </Screen>
  );
}

export const SiteScreen = jobRoute('On site', Site);
