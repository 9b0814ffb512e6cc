import { useState, type ReactElement } from 'react';
import { countOf } from '@/core/base/format';
import { checkList, FIFTH_ORDER_KHZ, type CheckOptions, type ListReport } from '@/core/plan/checkList';
import { OTHERS_PROFILE } from '@/core/plan/clashes';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { messageOf } from '@/ui/toast';
import { Toggle } from '@/ui/Toggle';
import { Lines } from './Lines';
import { ListField, readTypedList, type ListDialogProps } from './ListField';

const { spacingKhz, im3TwoKhz, im3ThreeKhz } = OTHERS_PROFILE;
const RULES = `Checked by our own figures for analogue mics: ${spacingKhz} kHz spacing, ${im3TwoKhz} kHz from 2A−B and ${im3ThreeKhz} kHz from A+B−C.`;

function Report({ count, conflicts, truncated, places }: ListReport & { count: number }): ReactElement {
  const found =
    conflicts.length === 0
      ? 'No spacing or intermodulation conflicts'
      : `${truncated ? 'At least ' : ''}${countOf(conflicts.length, 'conflict')}`;
  return (
    <Column aria-live="polite">
      {places.length > 0 && (
        <Notice kind="warning" title="Barred or occupied here">
          <Lines items={places} describe={String} first={10} />
        </Notice>
      )}
      <Notice
        kind={conflicts.length > 0 ? 'warning' : 'info'}
        title={`${found} for ${countOf(count, 'frequency', 'frequencies')}`}
      >
        <Lines items={conflicts} describe={String} first={10} />
      </Notice>
    </Column>
  );
}

export function CheckDialog({
  planner: { plan, outlook },
  text,
  onChangeText,
  onClose,
}: ListDialogProps): ReactElement {
  const [options, setOptions] = useState<CheckOptions>({ withPlan: true, fifthOrder: false });
  const [result, setResult] = useState<{ report?: ListReport & { count: number }; error?: string }>({});

  function check(): void {
    try {
      const listed = readTypedList(text);
      setResult({ report: { ...checkList(listed, plan, outlook, options), count: listed.length } });
    } catch (failure) {
      setResult({ error: messageOf(failure) });
    }
  }

  // A result never stands beside a question that it doesn't answer.
  function retype(typed: string): void {
    onChangeText(typed);
    setResult({});
  }
  function change(changes: Partial<CheckOptions>): void {
    setOptions({ ...options, ...changes });
    setResult({});
  }

  return (
    <Dialog title="Check a list" closeLabel="Close" onClose={onClose}>
      <ListField text={text} onChangeText={retype} error={result.error} />
      <Column gap="none">
        <Toggle
          label="Include this plan’s units"
          value={options.withPlan}
          onChange={(withPlan) => change({ withPlan })}
        />
        <Toggle
          label={`Also keep ${FIFTH_ORDER_KHZ} kHz from 3A−2B`}
          value={options.fifthOrder}
          onChange={(fifthOrder) => change({ fifthOrder })}
        />
      </Column>
      {result.report ? (
        <Report {...result.report} />
      ) : (
        <Button kind="primary" label="Check the list" onPress={check} />
      )}
      <Text variant="small" color="muted">
        {RULES}
      </Text>
    </Dialog>
  );
}
