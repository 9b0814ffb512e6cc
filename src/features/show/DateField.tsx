import { useState, type ReactElement } from 'react';
import { formatDate } from '@/core/base/format';
import { readDate } from '@/core/exchange/itinerary/dates';
import { dayOf } from '@/core/scans/days';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { messageOf } from '@/core/base/errors';

interface Props {
  date: string | null;
  onSet: (date: string | null) => unknown;
}

export function DateField({ date, onSet }: Props): ReactElement {
  const written = date ? formatDate(date) : '';
  const [text, setText] = useState(written);
  const [error, setError] = useState<string>();

  function set(): unknown {
    try {
      return onSet(readDate(text, dayOf(new Date())));
    } catch (failure) {
      return setError(messageOf(failure));
    }
  }

  return (
    <Column>
      <Field
        label="Date"
        placeholder="3/12, or leave it empty"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={set}
      />
      {text !== written && <Button icon="check" label="Set date" onPress={set} />}
    </Column>
  );
}
