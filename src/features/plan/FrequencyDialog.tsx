import { useState, type ReactElement } from 'react';
import { formatFrequency } from '@/core/base/format';
import { switchCode } from '@/core/gear/switchCode';
import { renameUnit, withUnit } from '@/core/plan/edits';
import type { Plan } from '@/core/plan/plan';
import type { PlanEntry } from '@/core/plan/planRows';
import { markBad } from '@/core/plan/replan';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Panel, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { messageOf } from '@/ui/toast';
import { Toggle } from '@/ui/Toggle';
import { ChannelChips, SwitchCode } from './FrequencyRow';
import type { Planner } from './usePlanner';

interface Props {
  planner: Planner;
  entry: PlanEntry;
  onClose: () => void;
}

/** One unit or spare: its name, its lock, and the way out of a bad frequency. */
export function FrequencyDialog({
  planner,
  entry: { name, item, unit, tuning },
  onClose,
}: Props): ReactElement {
  const { plan, outlook } = planner;
  const [text, setText] = useState(name);
  const [error, setError] = useState<string>();
  const frequency = formatFrequency(tuning.frequencyKhz);
  const code = switchCode(item.block, tuning.frequencyKhz);

  /** Both ways out keep the typed name. A name that is refused holds the dialog open, unless it is blank. */
  async function leave(then?: (named: Plan) => Promise<unknown>): Promise<void> {
    const rename = (old: Plan): Plan => (unit && text.trim() ? renameUnit(old, unit.id, text) : old);
    try {
      if (text !== name) await planner.edit(rename);
    } catch (failure) {
      return setError(messageOf(failure));
    }
    onClose();
    await then?.(rename(plan));
  }

  const replace = (): Promise<void> =>
    leave((named) =>
      planner.apply(markBad(named, outlook, tuning.frequencyKhz), `${frequency} is marked bad.`),
    );

  return (
    <Dialog title={name} closeLabel="Done" onClose={() => leave()}>
      <Panel>
        <Text variant="figure">{`${frequency} MHz`}</Text>
        {code && <SwitchCode code={code} />}
        <Row wrap gap="xs">
          <ChannelChips tuning={tuning} />
        </Row>
        <Text variant="small">{`${tuning.verdict}. Power limit: ${tuning.power}.`}</Text>
      </Panel>
      <Button kind="primary" icon="refresh" label="Mark bad and replace" onPress={replace} />
      <Text variant="small" color="muted">
        Nobody else retunes, and this frequency is not offered again.
      </Text>
      {unit && (
        <>
          <Toggle
            label="Lock this frequency"
            detail="Planning again keeps it"
            value={unit.locked}
            onChange={(locked) => planner.edit((old) => withUnit(old, unit.id, { locked }))}
          />
          <Field
            label="Name"
            value={text}
            onChangeText={setText}
            error={error}
            onSubmitEditing={() => leave()}
            returnKeyType="done"
            selectTextOnFocus
          />
        </>
      )}
    </Dialog>
  );
}
