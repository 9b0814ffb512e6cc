import { useMemo, useState, type ReactElement } from 'react';
import { countOf } from '@/core/base/format';
import type { ImportPlan } from '@/core/exchange/backup/importPlan';
import type { Choices, Entry } from '@/core/exchange/backup/settle';
import type { Choice } from '@/core/exchange/backup/standing';
import { MAX_SAVED } from '@/storage/venues';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column, Panel } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { Differences } from './Differences';
import type { Preview } from './transfer';
import { describeSettings, DIFFERENCES, someNames, tally } from './wording';

interface Props {
  preview: Preview;
  progress: number | null;
  onImport(plan: ImportPlan): Promise<void>;
  onClose(): void;
}

export function ImportDialog({ preview, progress, onImport, onClose }: Props): ReactElement {
  const [choices, setChoices] = useState<Choices>(new Map());
  const [takesSettings, setTakesSettings] = useState(preview.isDeviceEmpty);
  const plan = useMemo(() => preview.planFor(choices), [preview, choices]);
  const { entries, changes, neededIds, venueCount } = plan;
  const [added, same] = ['new', 'same'].map((each) => entries.filter(({ standing }) => standing === each));
  const differing = entries.filter(({ standing }) => standing in DIFFERENCES);
  const settingsText = describeSettings(changes.settings);
  const takesAny = entries.some(({ choice }) => choice !== 'mine') || (takesSettings && settingsText !== '');
  const excess = venueCount - MAX_SAVED;
  const keepsBoth = entries.some(({ kind, choice }) => kind === 'venue' && choice === 'both');
  const choose = (chosen: Entry[], choice: Choice): void =>
    setChoices(new Map([...choices, ...chosen.map(({ id }) => [id, choice] as const)]));

  const footer = (
    <Column grow>
      {excess > 0 && (
        <Notice
          kind="warning"
          message={`That would make ${venueCount} venues, and the limit is ${MAX_SAVED}. First delete ${countOf(excess, 'venue')} that this file doesn’t hold${keepsBoth ? ', or keep one version where you now keep both' : ''}.`}
        />
      )}
      {progress !== null && <ProgressBar label="Importing" done={progress} />}
      <Button
        kind="primary"
        icon="import"
        label="Import now"
        disabled={!takesAny || excess > 0}
        onPress={() => onImport(takesSettings ? plan : { ...plan, changes: { ...changes, settings: {} } })}
      />
    </Column>
  );

  return (
    <Dialog title="In this file" onClose={onClose} footer={footer}>
      {added.length > 0 && (
        <Panel gap="xs">
          <Text variant="strong">{`New: ${tally(added)}`}</Text>
          <Text variant="small" color="muted">
            {someNames(added)}
          </Text>
        </Panel>
      )}
      {same.length > 0 && <Text color="muted">{`Already here: ${tally(same)}`}</Text>}
      {differing.length > 0 && <Differences entries={differing} neededIds={neededIds} onChoose={choose} />}
      {settingsText !== '' && (
        <Toggle
          kind="checkbox"
          label="Use its settings"
          detail={settingsText}
          value={takesSettings}
          onChange={setTakesSettings}
        />
      )}
    </Dialog>
  );
}
