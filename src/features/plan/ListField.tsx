import type { ReactElement } from 'react';
import { readText } from '@/core/exchange/lists/readText';
import { tidyFindings } from '@/core/exchange/lists/tidyFindings';
import { InputError } from '@/core/base/errors';
import { Field } from '@/ui/Field';
import type { Planner } from './usePlanner';

export interface ListDialogProps {
  planner: Planner;
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

export function readTypedList(text: string): { name?: string; frequencyKhz: number }[] {
  const listed = tidyFindings(readText(text)).entries.map(({ name, frequencyKhz }) => ({
    name,
    frequencyKhz,
  }));
  if (listed.length === 0) throw new InputError('Enter at least one frequency, such as 540.125');
  return listed;
}

export function ListField(
  props: Pick<ListDialogProps, 'text' | 'onChangeText'> & { error?: string },
): ReactElement {
  return (
    <Field
      multiline
      label="Frequencies"
      placeholder={'News crew 540.125\n566.400'}
      hint="Type or paste a list in MHz, with or without names."
      autoCapitalize="none"
      value={props.text}
      onChangeText={props.onChangeText}
      error={props.error}
    />
  );
}
