import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { countOf } from '@/core/base/format';
import type { Block, Preset } from '@/core/gear/gearItem';
import { presetTableOf } from '@/core/gear/presets';
import { needsWholeChannel } from '@/core/gear/profiles';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import type { FormProps } from './formTypes';
import { PresetsDialog } from './PresetsDialog';

/** The table of gear that tunes only presets. Other gear has no such row. */
export function PresetsRow({ form, block }: FormProps & { block: Block }): ReactElement | null {
  const { field, fieldState } = useController({ control: form.control, name: 'presets' });
  const [isOpen, setOpen] = useState(false);
  const [text, setText] = useState('');
  const table = presetTableOf({ block, presets: field.value });
  if (needsWholeChannel(block) || (!table && block.stepKhz !== null)) return null;

  function take(presets: Preset[]): void {
    field.onChange(presets);
    setOpen(false);
  }

  return (
    <>
      <ListItem title="Groups and channels" onPress={() => setOpen(true)}>
        <Row wrap>
          <Text variant="small" color="muted">
            {table
              ? `${countOf(table.groups.length, 'group')}, ${table.unconfirmed ? 'built in' : 'from your manual'}`
              : 'Paste the manual’s table to get a setting for each unit'}
          </Text>
          {table?.unconfirmed && <Chip kind="dashed" label="Unconfirmed" />}
        </Row>
        {fieldState.error && <Notice kind="warning" message={fieldState.error.message} />}
      </ListItem>
      {isOpen && (
        <PresetsDialog
          block={block}
          table={table}
          text={text}
          onChangeText={setText}
          onUse={take}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
