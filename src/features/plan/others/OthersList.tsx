import type { ReactElement } from 'react';
import { countOf, formatFrequency } from '@/core/base/format';
import { groupsOf, sortedBy } from '@/core/base/lists';
import { ourZonesOf } from '@/core/exchange/takeIn/asOthers';
import { removeOthers } from '@/core/plan/others';
import type { Other } from '@/core/plan/show';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { FoldingList, type Part } from '../../lists/FoldingList';
import type { DialogProps } from '../planner';

export function OthersList({ planner, onAdd, onClose }: DialogProps & { onAdd: () => void }): ReactElement {
  const { at, plan, apply } = planner;
  const { others } = plan.stop;
  const ourZones = ourZonesOf(at.show);

  function remove(removed: readonly Other[], what: string): Promise<boolean> {
    if (removed.length === others.length) onClose();
    return apply(removeOthers(at, removed), `Removed ${what}.`);
  }

  const ordered = sortedBy(others, ({ zone, backup }) => [at.show.zones.indexOf(zone), Number(backup)]);
  const parts = groupsOf(ordered, ({ zone }) => zone).map((items): Part<Other> => {
    const [{ zone }] = items;
    const title = ourZones.length === 1 && zone === ourZones[0] ? 'Beside us' : zone;
    const detail = countOf(items.length, 'frequency', 'frequencies');
    const action = items.length > 1 && (
      <Button
        kind="plain"
        label="Remove all"
        aria-label={`Remove all: ${title}`}
        onPress={() => remove(items, detail)}
      />
    );
    return { key: zone, title, detail, action, items };
  });

  function renderItem(other: Other): ReactElement {
    const frequency = formatFrequency(other.frequencyKhz);
    const act = at.show.acts.find(({ id }) => id === other.actId);
    // The key ends the row with its entry, so that a double tap can't remove the next one too.
    return (
      <Row key={`${frequency} ${other.actId}`} gap="md">
        <Text variant="strong" style={{ flexShrink: 0 }}>
          {frequency}
        </Text>
        <Text grow variant="small">
          {[other.name, act?.name, other.backup && 'backup'].filter(Boolean).join(' · ')}
        </Text>
        <Button
          kind="plain"
          label="Remove"
          aria-label={`Remove ${frequency}`}
          onPress={() => remove([other], other.name ?? frequency)}
        />
      </Row>
    );
  }

  const footer = <Button grow kind="primary" icon="plus" label="Add a list" onPress={onAdd} />;
  return (
    <Dialog title="Other crews" closeLabel="Close" scroll={false} footer={footer} onClose={onClose}>
      <FoldingList parts={parts} renderItem={renderItem} />
    </Dialog>
  );
}
