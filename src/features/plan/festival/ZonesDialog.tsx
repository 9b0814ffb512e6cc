import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { partOfHouse, standingOf } from '@/core/plan/festival/parts';
import { addZone, contentsOf, removeZone, renameZone, setApart } from '@/core/plan/festival/zones';
import { listOf } from '@/core/base/format';
import { areApart } from '@/core/plan/slots';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { Verdict } from '@/ui/Verdict';
import type { DialogProps, PlannerProps } from '../planner';
import { NamePrompt } from '../../shared/NamePrompt';
import { Working } from '../Working';
import { MoveDialog } from './MoveDialog';
import { rearrange } from './steps';

function Standing({ planner, zone }: PlannerProps & { zone: string }): ReactElement | undefined {
  const { trouble } = standingOf(planner.plan, (post) => post.zone === zone);
  return trouble && <Verdict {...trouble} />;
}

function ZoneDialog({ planner, zone, onClose }: DialogProps & { zone: string }): ReactElement {
  const { show } = planner.at;
  const [aside, setAside] = useState<'rename' | 'move' | 'remove'>();
  const back = (): void => setAside(undefined);
  const rest = show.zones.filter((other) => other !== zone);
  const contents = contentsOf(show, zone);

  async function remove(heir: string): Promise<boolean> {
    const without = removeZone(show, zone, heir);
    onClose();
    return rearrange(planner, without, `Removed ${zone}.`);
  }

  if (aside === 'move') return <MoveDialog planner={planner} to={partOfHouse(show, zone)} onClose={back} />;
  if (aside === 'rename') {
    const rename = async (text: string): Promise<boolean> =>
      rearrange(planner, renameZone(show, zone, text), `Renamed ${zone}.`);
    return <NamePrompt title="Rename the zone" name={zone} onSave={rename} onClose={back} />;
  }
  if (aside === 'remove') {
    return (
      <Dialog title={`Remove ${zone}`} onClose={back}>
        <Text>{`It has ${listOf(contents)}. No frequency changes.`}</Text>
        <View>
          {rest.map((heir) => (
            <ListItem key={heir} icon="pin" title={`Move all to ${heir}`} onPress={() => remove(heir)} />
          ))}
        </View>
      </Dialog>
    );
  }
  const footer = <Button grow kind="primary" label="Move units here" onPress={() => setAside('move')} />;
  return (
    <Dialog title={zone} closeLabel="Done" footer={footer} onClose={onClose}>
      <Working runner={planner} />
      <Text color="muted">{contents.join(' · ') || 'Nothing is here yet.'}</Text>
      <Standing planner={planner} zone={zone} />
      <View>
        {rest.map((other) => (
          <Toggle
            key={other}
            label={`Far from ${other}`}
            detail="Out of radio range, so they can share frequencies"
            value={areApart(show, zone, other)}
            onChange={(isApart) =>
              rearrange(
                planner,
                setApart(show, zone, other, isApart),
                `${zone} is ${isApart ? 'far from' : 'near'} ${other}.`,
              )
            }
          />
        ))}
        <Row wrap gap="xl" style={{ rowGap: 0 }}>
          <Button kind="plain" icon="edit" label="Rename" onPress={() => setAside('rename')} />
          {rest.length > 0 && (
            <Button
              kind="plain"
              icon="trash"
              label="Remove the zone"
              onPress={() => (contents.length > 0 ? setAside('remove') : remove(rest[0]))}
            />
          )}
        </Row>
      </View>
    </Dialog>
  );
}

export function ZonesDialog({ planner, onClose }: DialogProps): ReactElement {
  const { show } = planner.at;
  // A zone is opened by its position, which a new name leaves as it is.
  const [opened, setOpened] = useState<number>();
  const [isAdding, setAdding] = useState(false);

  async function add(text: string): Promise<void> {
    const added = addZone(show, text);
    await rearrange(planner, added, `Added ${added.zones.at(-1)}.`);
    setOpened(show.zones.length);
  }

  if (isAdding) {
    return (
      <NamePrompt
        title="Add a zone"
        action="Add the zone"
        field={{ placeholder: 'Second stage' }}
        name=""
        onSave={add}
        onClose={() => setAdding(false)}
      />
    );
  }
  if (opened !== undefined && opened < show.zones.length)
    return <ZoneDialog planner={planner} zone={show.zones[opened]} onClose={() => setOpened(undefined)} />;
  const footer = (
    <Button grow kind="primary" icon="plus" label="Add a zone" onPress={() => setAdding(true)} />
  );
  return (
    <Dialog title="Zones" closeLabel="Close" footer={footer} onClose={onClose}>
      <Working runner={planner} />
      <Text variant="small" color="muted">
        Stages or studios. They keep off each other’s frequencies but share no intermodulation, so more units
        fit.
      </Text>
      <View>
        {show.zones.map((zone, index) => {
          const far = show.zones.filter((other) => areApart(show, zone, other));
          const facts = [
            contentsOf(show, zone).join(' · ') || 'Empty',
            far.length > 0 && `far from ${listOf(far)}`,
          ];
          return (
            <ListItem
              key={zone}
              icon="pin"
              title={zone}
              detail={facts.filter(Boolean).join(' · ')}
              onPress={() => setOpened(index)}
            >
              <Standing planner={planner} zone={zone} />
            </ListItem>
          );
        })}
      </View>
    </Dialog>
  );
}
