import type { ReactElement, ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { readClipboard } from '@/services/clipboard';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { notify } from '@/ui/toast';

interface Props {
  label: string;
  placeholder: string;
  hint?: string;
  error?: string;
  style?: TextStyle;
  value: string;
  onChangeText: (text: string) => void;
  /** More buttons, beside Paste. */
  children?: ReactNode;
}

/** A box for text from elsewhere. Paste adds to what is there. */
export function PasteField({ children, ...field }: Props): ReactElement {
  const { value, onChangeText } = field;

  async function paste(): Promise<void> {
    const copied = await readClipboard();
    if (copied.trim()) onChangeText(value.trim() ? `${value.trimEnd()}\n${copied}` : copied);
    else notify('There is no text to paste');
  }

  return (
    <Column gap="none">
      <Field multiline autoCapitalize="none" {...field} />
      <Row wrap gap="xl" style={{ rowGap: 0 }}>
        <Button kind="plain" icon="sheet" label="Paste" onPress={paste} />
        {children}
      </Row>
    </Column>
  );
}
