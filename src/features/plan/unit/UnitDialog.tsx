import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatFrequency } from '@/core/base/format';
import { needsWholeChannel } from '@/core/gear/profiles';
import { changeRoster, rosterOf } from '@/core/plan/roster';
import { setLocked } from '@/core/plan/shows';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { Verdict } from '@/ui/Verdict';
import { NamePrompt } from '../../shared/NamePrompt';
import { hrefOf, type DialogProps, type Member } from '../planner';
import { Working } from '../Working';
import { FrequencyField } from './FrequencyField';
import { useUnitEdits } from './useUnitEdits';

interface Props extends DialogProps, Member {
  onOptions: () => void;
}

/** All that can be done to one unit, or to a spare. */
export function UnitDialog({ planner, line, group, onOptions, onClose }: Props): ReactElement {
  const { at, apply } = planner;
  const { id, name, unit, tuning, locked } = line;
  const edits = useUnitEdits(planner);
  const [typed, setTyped] = useState<string | null>(null);
  const [isNaming, setNaming] = useState(false);

  const { item, shortfall } = group;
  const lacksPresets =
    !tuning && !!shortfall?.channels.length && !needsWholeChannel(item.block) && at.today.gear.includes(item);

  function leaveFor(href: string): void {
    onClose();
    router.navigate(href);
  }
  const readNote = (): void => leaveFor(`${hrefOf(planner, 'cutting-out')}&unit=${encodeURIComponent(id)}`);

  function drop(): Promise<boolean> {
    const roster = rosterOf(at).map(({ item, numbers }) => ({
      item,
      numbers: numbers.filter((number) => item.id !== unit?.owner.id || number !== unit.number),
    }));
    onClose();
    return apply(changeRoster(at, roster), `Dropped ${name} from this plan.`);
  }

  if (unit && isNaming) {
    return (
      <NamePrompt
        title="Rename"
        name={name}
        onSave={(text) => edits.rename(unit, text)}
        onClose={() => setNaming(false)}
      />
    );
  }
  return (
    <Dialog title={name} closeLabel={typed === null ? 'Close' : 'Cancel'} onClose={onClose}>
      <Working runner={planner} />
      {unit && (
        <FrequencyField
          planner={planner}
          line={line}
          group={group}
          typed={typed}
          onType={setTyped}
          onDone={onClose}
        />
      )}
      {!unit && tuning && (
        <Row wrap>
          <Text grow variant="figure">
            {formatFrequency(tuning.frequencyKhz)}
          </Text>
          {tuning.display && <Text variant="strong">{tuning.display}</Text>}
          <Verdict variant="strong" text={tuning.verdict} tone={tuning.tone} />
        </Row>
      )}
      {typed === null && tuning && (
        <Row wrap>
          <Button grow icon="close" label="Mark bad" onPress={() => edits.markBad(line, onClose)} />
          {unit && <Button grow icon="book" label="Cutting out?" onPress={readNote} />}
        </Row>
      )}
      {typed === null && !tuning && shortfall?.needsChoice && (
        <Button label="See options" onPress={onOptions} />
      )}
      {typed === null && lacksPresets && (
        <Button label="Add its presets in Gear" onPress={() => leaveFor(`/gear/${item.id}`)} />
      )}
      {typed === null && unit && (
        <View>
          <Toggle
            label="Lock"
            detail="The plan never moves it"
            disabled={!tuning && !locked}
            value={locked}
            onChange={(value) => apply(setLocked(at, id, value), `${value ? 'Locked' : 'Unlocked'} ${name}.`)}
          />
          <Toggle
            label="Star"
            detail="The best reach, and its own spare"
            value={unit.starred}
            onChange={(value) => edits.setStar(unit, value)}
          />
          <Row wrap gap="xl" style={{ rowGap: 0 }}>
            <Button kind="plain" icon="edit" label="Rename" onPress={() => setNaming(true)} />
            <Button kind="plain" icon="minus" label="Drop from plan" onPress={drop} />
          </Row>
        </View>
      )}
    </Dialog>
  );
}
