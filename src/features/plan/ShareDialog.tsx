import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { planFile, type PlanFormat } from '@/core/exchange/handoff/planFiles';
import { planMessage } from '@/core/exchange/handoff/planLists';
import { copyText } from '@/services/clipboard';
import { shareText } from '@/services/shareText';
import { fileName, sendFile } from '@/state/sendFile';
import { useOutlook } from '@/state/useOutlook';
import { Dialog } from '@/ui/Dialog';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { notify } from '@/ui/toast';
import { useSendShow } from '../backup/useSend';
import { hrefOf, type DialogProps } from './planner';
import { useSendPdf } from './useSendPdf';

const PROGRAM_FILES: [PlanFormat, title: string, detail: string][] = [
  ['workbench', 'Workbench frequencies', 'For an inclusion group. It can’t carry names'],
  ['workbenchExclusions', 'Workbench exclusions', 'For Spectrum, Additional Exclusions'],
  ['wsm', 'WSM frequencies', 'For Professional Setup, Frequencies/Bands'],
  ['wsmExclusions', 'WSM exclusions', 'For the same import'],
];

/** With `cardFor`, the plan is one act's or zone's, and nothing that holds the whole show is offered. */
export function ShareDialog({ planner, cardFor, onClose }: DialogProps & { cardFor?: string }): ReactElement {
  const { plan, venue, at } = planner;
  const outlook = useOutlook(venue);
  const sendShow = useSendShow();
  const sendPdf = useSendPdf(plan);
  const [showsPrograms, setShowsPrograms] = useState(false);

  async function copy(): Promise<void> {
    await copyText(planMessage(plan));
    notify('Copied. Paste it into a message.');
  }

  function send(format: PlanFormat): Promise<void> {
    const { ending, ...file } = planFile(format, plan, outlook, new Date());
    return sendFile({ ...file, name: fileName(plan.title, ending) });
  }

  function openSheet(): void {
    onClose();
    router.navigate(hrefOf(planner, 'sheet'));
  }

  return (
    <Dialog title={cardFor ? `Card for ${cardFor}` : 'Share the plan'} closeLabel="Close" onClose={onClose}>
      <Text variant="label" color="muted">{`${plan.revision} · ${plan.state}`}</Text>
      {plan.warnings.length > 0 && <Notice kind="warning" message={plan.warnings.join('\n')} />}
      <View>
        {shareText && (
          <ListItem icon="share" title="Send as text" onPress={() => shareText?.(planMessage(plan))} />
        )}
        <ListItem icon="edit" title="Copy as text" onPress={copy} />
        <ListItem icon="share" title="PDF" onPress={() => sendPdf('card')} />
        {!cardFor && at.show.acts.length > 0 && (
          <ListItem icon="sheet" title="Cheat sheet" onPress={openSheet} />
        )}
        {plan.tally.tuned > 0 && <ListItem icon="print" title="Labels" onPress={() => sendPdf('labels')} />}
        <ListItem icon="columns" title="CSV" onPress={() => send('csv')} />
        {!cardFor && (
          <ListItem icon="share" title="Send to a colleague’s app" onPress={() => sendShow(at.show.id)} />
        )}
        <ListItem
          icon="faders"
          title="Workbench and WSM"
          expanded={showsPrograms}
          onPress={() => setShowsPrograms(!showsPrograms)}
        />
        {showsPrograms &&
          PROGRAM_FILES.map(([format, title, detail]) => (
            <ListItem key={format} icon="import" title={title} detail={detail} onPress={() => send(format)} />
          ))}
      </View>
      {showsPrograms && (
        <Text variant="small" color="muted">
          These files were not tried in those programs.
        </Text>
      )}
    </Dialog>
  );
}
