import type { ReactElement } from 'react';
import { View } from 'react-native';
import { planFile, planMessage, type PlanFormat } from '@/core/exchange/handoff/planFiles';
import { planWarnings } from '@/core/plan/planWarnings';
import { copyText } from '@/services/clipboard';
import { Dialog } from '@/ui/Dialog';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { notify } from '@/ui/toast';
import { fileName, sendFile } from '@/state/sendFile';
import type { Planner } from './usePlanner';

const PROGRAM_FILES: [PlanFormat, title: string, detail: string][] = [
  ['workbench', 'Workbench frequencies', 'Import into an inclusion group. It can’t carry names'],
  ['workbenchExclusions', 'Workbench exclusions', 'Import under Spectrum, Additional Exclusions'],
  ['wsm', 'WSM frequencies', 'Import under Professional Setup, Frequencies/Bands'],
  ['wsmExclusions', 'WSM exclusions', 'The ranges to avoid, for the same import'],
];

export function ShareDialog({
  planner: { plan, outlook },
  onClose,
}: {
  planner: Planner;
  onClose: () => void;
}): ReactElement {
  const warnings = planWarnings(plan, outlook);

  async function copy(): Promise<void> {
    await copyText(planMessage(plan, outlook));
    notify('Copied. Paste it into a message.');
  }

  function send(format: PlanFormat): Promise<void> {
    const { ending, ...file } = planFile(format, plan, outlook, new Date());
    return sendFile({ ...file, name: fileName(outlook.advisory.name, ending) });
  }

  return (
    <Dialog title="Share the plan" closeLabel="Close" onClose={onClose}>
      {warnings.length > 0 && <Notice kind="warning" message={warnings.join('\n')} />}
      <View>
        <ListItem icon="edit" title="Copy as text" detail="For a message" onPress={copy} />
        <ListItem icon="columns" title="CSV" detail="For a spreadsheet" onPress={() => send('csv')} />
      </View>
      <Section title="Shure Wireless Workbench and Sennheiser WSM">
        <Text variant="small">
          These files follow published descriptions. They were not tried in those programs.
        </Text>
        <View>
          {PROGRAM_FILES.map(([format, title, detail]) => (
            <ListItem key={format} icon="share" title={title} detail={detail} onPress={() => send(format)} />
          ))}
        </View>
      </Section>
    </Dialog>
  );
}
