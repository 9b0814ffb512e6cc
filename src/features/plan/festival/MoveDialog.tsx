import { useState, type ReactElement } from 'react';
import { countOf, formatFrequency } from '@/core/base/format';
import { sortedBy } from '@/core/base/lists';
import { postsOf, type Part } from '@/core/plan/festival/parts';
import { moveTo } from '@/core/plan/festival/posts';
import { unitsNamed } from '@/core/plan/moves';
import { otherKeyOf } from '@/core/plan/others';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { FoldingList } from '../../lists/FoldingList';
import type { DialogProps, Planner } from '../planner';
import { Working } from '../Working';
import { rearrange } from './steps';

interface Mover {
  id: string;
  name: string;
  frequencyKhz: number | undefined;
}

/** Each gear item, and the other crews, of every other post. */
function moversTo({ at, plan }: Planner, to: Part): { key: string; title: string; items: Mover[] }[] {
  return sortedBy(postsOf(at.show), ({ kind }) => [Number(kind === 'act')])
    .filter(({ key }) => key !== to.key)
    .flatMap(({ key, name: post, whose }) => [
      ...plan.groups.filter(whose).map(({ id, item, lines }) => ({
        key: id,
        title: `${post} · ${item.nickname}`,
        items: lines.map((line) => ({
          id: line.id,
          name: line.shortName,
          frequencyKhz: line.tuning?.frequencyKhz,
        })),
      })),
      {
        key,
        title: `${post} · Other crews`,
        items: plan.stop.others.filter(whose).map((other) => ({
          id: otherKeyOf(other),
          name: other.name ?? 'Another crew',
          frequencyKhz: other.frequencyKhz,
        })),
      },
    ])
    .filter(({ items }) => items.length > 0);
}

export function MoveDialog({ planner, to, onClose }: DialogProps & { to: Part }): ReactElement {
  const [chosen, setChosen] = useState<readonly Mover[]>([]);
  const ids = chosen.map(({ id }) => id);
  const choose = (movers: readonly Mover[], isOn: boolean): void =>
    setChosen([
      ...chosen.filter(({ id }) => movers.every((mover) => mover.id !== id)),
      ...(isOn ? movers : []),
    ]);

  async function move(): Promise<void> {
    const others = planner.plan.stop.others.filter((other) => ids.includes(otherKeyOf(other)));
    const done = `Moved ${unitsNamed(chosen.map(({ name }) => name))} to ${to.name}.`;
    if (await rearrange(planner, moveTo(planner.at, { unitIds: ids, others }, to), done)) onClose();
  }

  const parts = moversTo(planner, to).map((part) => {
    const { title, items } = part;
    const { length } = items.filter(({ id }) => ids.includes(id));
    const label = length > 0 ? 'None' : 'All';
    return {
      ...part,
      detail: length > 0 ? `Moving ${length} of ${items.length}` : countOf(items.length, 'unit'),
      action: (
        <Button
          kind="plain"
          label={label}
          aria-label={`${label} of ${title}`}
          onPress={() => choose(items, length === 0)}
        />
      ),
    };
  });
  const footer = (
    <>
      <Working runner={planner} />
      <Button
        grow
        kind="primary"
        label={ids.length > 0 ? `Move ${ids.length} here` : 'Move here'}
        disabled={ids.length === 0}
        onPress={move}
      />
    </>
  );
  return (
    <Dialog title={`Move to ${to.name}`} scroll={false} footer={footer} onClose={onClose}>
      <FoldingList
        header={
          <Text variant="small" color="muted">
            {parts.length > 0
              ? 'They keep their frequencies. The plan marks any that then clash.'
              : 'Everything is here already.'}
          </Text>
        }
        parts={parts}
        renderItem={(mover) => (
          <Toggle
            kind="checkbox"
            label={mover.frequencyKhz ? `${mover.name} · ${formatFrequency(mover.frequencyKhz)}` : mover.name}
            value={ids.includes(mover.id)}
            onChange={(isOn) => choose([mover], isOn)}
          />
        )}
      />
    </Dialog>
  );
}
