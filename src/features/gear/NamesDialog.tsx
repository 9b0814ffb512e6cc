import type { ReactElement } from 'react';
import { attempt } from '@/core/base/errors';
import { countOf } from '@/core/base/format';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { PasteField } from '../shared/PasteField';
import { usePasteReaders } from './usePasteReaders';

interface Props {
  /** The form holds it, so that closing this loses nothing. */
  text: string;
  quantity: number;
  onChangeText: (text: string) => void;
  onUse: (names: string[]) => void;
  onClose: () => void;
}

export function NamesDialog({ text, quantity, onChangeText, onUse, onClose }: Props): ReactElement {
  const readers = usePasteReaders();
  const { value: names = [], error } = attempt(() => readers.data?.readNames(text));
  const hasMore = names.length > quantity;
  const footer = (
    <>
      {hasMore && (
        <Button grow label={`Use the first ${quantity}`} onPress={() => onUse(names.slice(0, quantity))} />
      )}
      <Button
        grow
        kind="primary"
        label={hasMore ? `Raise to ${names.length} units` : 'Use these names'}
        disabled={names.length === 0}
        onPress={() => onUse(names)}
      />
    </>
  );
  return (
    <Dialog title="Paste names" footer={footer} onClose={onClose}>
      <PasteField
        label="Names"
        placeholder="One to a line, or with commas between"
        error={(error ?? readers.error)?.message}
        value={text}
        onChangeText={onChangeText}
      />
      {names.length > 0 && (
        <>
          <Text variant="strong">{`${countOf(names.length, 'name')} for ${countOf(quantity, 'unit')}`}</Text>
          <Row wrap>
            {names.map((name, index) => (
              <Chip key={name} kind={index < quantity ? 'accent' : 'dashed'} label={name} />
            ))}
          </Row>
        </>
      )}
    </Dialog>
  );
}
