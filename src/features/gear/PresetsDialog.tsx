import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { attempt } from '@/core/base/errors';
import { countOf, formatFrequency } from '@/core/base/format';
import { groupsOf } from '@/core/base/lists';
import type { GroupsIn } from '@/core/exchange/pasted/readPresets';
import { blockLabel } from '@/core/gear/coverage';
import type { Block, Preset } from '@/core/gear/gearItem';
import type { PresetTable } from '@/core/gear/presets';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { PasteField } from '../shared/PasteField';
import { usePasteReaders } from './usePasteReaders';

const LAYOUTS = [
  { value: 'columns', label: 'Columns' },
  { value: 'rows', label: 'Rows' },
] as const;

function Groups({ title, groups }: { title: string; groups: Preset[][] }): ReactElement {
  const count = (
    <Text variant="label" color="muted">
      {`${countOf(groups.length, 'group')}, ${countOf(groups.flat().length, 'channel')}`}
    </Text>
  );
  return (
    <Section title={title} aside={count} gap="none">
      {groups.map((presets) => (
        <ListItem key={presets[0].group} title={`Group ${presets[0].group}`}>
          <Row wrap gap="xs">
            {presets.map(({ channel, frequencyKhz }) => (
              <View key={channel} style={styles.preset}>
                <Text variant="label" color="muted" style={styles.channel}>
                  {channel}
                </Text>
                <Text variant="small">{formatFrequency(frequencyKhz)}</Text>
              </View>
            ))}
          </Row>
        </ListItem>
      ))}
    </Section>
  );
}

interface Props {
  block: Block;
  table: PresetTable | null;
  /** The form holds it, so that closing this loses nothing. */
  text: string;
  onChangeText: (text: string) => void;
  /** Gets none when the user's table is removed. */
  onUse: (presets: Preset[]) => void;
  onClose: () => void;
}

export function PresetsDialog({ block, table, text, onChangeText, onUse, onClose }: Props): ReactElement {
  const { data: readers, error: loadError } = usePasteReaders();
  const [layout, setLayout] = useState<GroupsIn>();
  const hasText = text.trim() !== '';
  const read = (groupsIn?: GroupsIn): Preset[] | undefined =>
    hasText ? readers?.readPresets(text, block.rangesKhz, groupsIn) : undefined;
  const unaided = attempt(read);
  const question = readers && unaided.error instanceof readers.UnclearLayout ? unaided.error.message : null;
  const { value: presets, error } = question ? attempt(() => layout && read(layout)) : unaided;

  const footer = (
    <>
      {table?.unconfirmed === false && <Button icon="trash" label="Remove table" onPress={() => onUse([])} />}
      <Button
        grow
        kind="primary"
        label="Use this table"
        disabled={!presets}
        onPress={() => presets && onUse(presets)}
      />
    </>
  );
  return (
    <Dialog title="Groups and channels" footer={footer} onClose={onClose}>
      {table?.unconfirmed && (
        <Text variant="small">
          The built-in table is second-hand. If your manual differs, paste its table here.
        </Text>
      )}
      <PasteField
        label="Table from the manual"
        placeholder={`The frequency table for ${blockLabel(block)}, with its headings`}
        error={(error ?? loadError)?.message}
        value={text}
        onChangeText={onChangeText}
      />
      {question && (
        <>
          <Text variant="strong">{question}</Text>
          <Segmented label="Groups are" options={LAYOUTS} value={layout} onChange={setLayout} />
        </>
      )}
      {presets && <Groups title="Read" groups={groupsOf(presets, ({ group }) => group)} />}
      {table && !hasText && (
        <Groups title={table.unconfirmed ? 'Built in, unconfirmed' : 'Your table'} groups={table.groups} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  preset: { flexDirection: 'row', alignItems: 'baseline', minWidth: 104 },
  channel: { minWidth: 22 },
});
