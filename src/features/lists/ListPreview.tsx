import { memo, type ReactElement, type ReactNode } from 'react';
import { countOf, formatFrequency } from '@/core/base/format';
import { groupsOf, sortedBy } from '@/core/base/lists';
import { zoneOf, zonesOf } from '@/core/exchange/takeIn/zones';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { FoldingList, type Part } from './FoldingList';
import type { ListEntry, ListProps } from './list';

export const NO_ZONE = 'No zone';

interface RowProps extends Pick<ListProps, 'onSwitch'> {
  entry: ListEntry;
  isOn: boolean;
  note: string | null | undefined;
}

const EntryRow = memo(function EntryRow({ entry, isOn, note, onSwitch }: RowProps): ReactElement {
  return (
    <Toggle
      kind="checkbox"
      label={[formatFrequency(entry.frequencyKhz), entry.name].filter(Boolean).join(' · ')}
      detail={[entry.passedOver, note].filter(Boolean).join('\n')}
      value={isOn}
      onChange={(value) => onSwitch([entry], value)}
    />
  );
});

interface Props extends Omit<ListProps, 'switched'> {
  isOn: (entry: ListEntry) => boolean;
  noteOn?: (entry: ListEntry) => string | null | undefined;
  footer: ReactNode;
  /** The choices to make, and what they would do. */
  children: ReactNode;
}

/** What was read and what was passed over, before anything is added. A tap switches either. */
export function ListPreview({ list, isOn, noteOn, onSwitch, onBack, footer, children }: Props): ReactElement {
  const { name, file, entries } = list;
  const hasZones = zonesOf(file.entries).length > 1;

  function titleOf(entry: ListEntry): string {
    if (entry.passedOver) return 'Passed over';
    if (!hasZones) return entry.backup ? 'Backups' : 'Read';
    return (zoneOf(entry) || NO_ZONE) + (entry.backup ? ', backups' : '');
  }

  const ordered = sortedBy(entries, ({ passedOver, backup }) => [
    Number(Boolean(passedOver)),
    Number(backup),
  ]);
  const parts = groupsOf(ordered, titleOf).map((items): Part<ListEntry> => {
    const title = titleOf(items[0]);
    const { length: onCount } = items.filter(isOn);
    const label = onCount > 0 ? 'Use none' : 'Use all';
    const action = items.length > 1 && (
      <Button
        kind="plain"
        label={label}
        aria-label={`${label}: ${title}`}
        onPress={() => onSwitch(items, onCount === 0)}
      />
    );
    return { key: title, title, detail: `Using ${onCount} of ${items.length}`, action, items };
  });

  const header = (
    <>
      {(name !== null || file.format !== 'Text') && (
        <Text variant="small" color="muted">
          {[name, file.format].filter(Boolean).join(' · ')}
        </Text>
      )}
      {file.warnings.length > 0 && <Notice kind="warning" message={file.warnings.join(' ')} />}
      {children}
    </>
  );
  const passed = file.passedOver.length > 0 ? `, ${file.passedOver.length} passed over` : '';
  return (
    <Dialog
      title={countOf(file.entries.length, 'frequency', 'frequencies') + passed}
      closeLabel={name === null ? 'Edit' : 'Cancel'}
      scroll={false}
      footer={footer}
      onClose={onBack}
    >
      <FoldingList
        header={header}
        parts={parts}
        renderItem={(entry) => (
          <EntryRow entry={entry} isOn={isOn(entry)} note={noteOn?.(entry)} onSwitch={onSwitch} />
        )}
      />
    </Dialog>
  );
}
