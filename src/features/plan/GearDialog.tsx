import { useState, type ReactElement } from 'react';
import { blockLabel } from '@/core/gear/coverage';
import { gearItemSchema, type GearItem } from '@/core/gear/gearItem';
import { tunesAlike, withItem } from '@/core/plan/edits';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { useGear } from '@/state/useGear';

interface Props {
  /** The plan's own copies. */
  planned: GearItem[];
  onSave: (gear: GearItem[]) => Promise<unknown>;
  onClose: () => void;
}

function differs(copy: GearItem, current: GearItem): boolean {
  return (
    !tunesAlike(copy, current) ||
    copy.kind !== current.kind ||
    JSON.stringify(copy.profile) !== JSON.stringify(current.profile)
  );
}

function Quantity({ item, onChange }: { item: GearItem; onChange: (item: GearItem) => void }): ReactElement {
  const stepButton = (label: string, step: number): ReactElement => (
    <Button
      label={step > 0 ? '+' : '−'}
      aria-label={`${label} ${item.nickname}`}
      disabled={!gearItemSchema.shape.quantity.safeParse(item.quantity + step).success}
      onPress={() => onChange({ ...item, quantity: item.quantity + step })}
    />
  );
  return (
    <Row>
      {stepButton('Fewer', -1)}
      <Text variant="heading" aria-live="polite" style={{ minWidth: 24, textAlign: 'center' }}>
        {item.quantity}
      </Text>
      {stepButton('More', 1)}
    </Row>
  );
}

/** Chooses which gear is on the job, and how many of each. The Gear tab is not changed. */
export function GearDialog({ planned, onSave, onClose }: Props): ReactElement {
  const { items } = useGear();
  const [choices, setChoices] = useState(() => [
    ...planned,
    ...items.filter((item) => planned.every(({ id }) => id !== item.id)),
  ]);
  const [chosenIds, setChosenIds] = useState(planned.map(({ id }) => id));
  const change = (item: GearItem): void => setChoices(withItem(choices, item));

  function save(): Promise<unknown> {
    onClose();
    return onSave(choices.filter(({ id }) => chosenIds.includes(id)));
  }

  return (
    <Dialog title="Gear on this job" onClose={onClose}>
      <Column gap="none">
        {choices.map((item) => {
          const current = items.find(({ id }) => id === item.id);
          const isChosen = chosenIds.includes(item.id);
          return (
            <ListItem key={item.id}>
              <Row>
                <Column grow>
                  <Toggle
                    kind="checkbox"
                    label={item.nickname}
                    detail={`${blockLabel(item.block)}${current ? '' : ', no longer in Gear'}`}
                    value={isChosen}
                    onChange={(on) =>
                      setChosenIds(on ? [...chosenIds, item.id] : chosenIds.filter((id) => id !== item.id))
                    }
                  />
                </Column>
                {isChosen && <Quantity item={item} onChange={change} />}
              </Row>
              {isChosen && current && differs(item, current) && (
                <Button
                  kind="plain"
                  icon="refresh"
                  label="Differs from Gear: use that version"
                  onPress={() => change({ ...current, quantity: item.quantity })}
                />
              )}
            </ListItem>
          );
        })}
      </Column>
      <Text variant="small" color="muted">
        Units that stay keep their frequencies. The plan holds its own copy of the gear.
      </Text>
      <Button kind="primary" label="Plan this gear" disabled={chosenIds.length === 0} onPress={save} />
    </Dialog>
  );
}
