import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countOf, formatFrequency } from '@/core/base/format';
import { checkFrequency, readFrequency, setFrequency, type FrequencyCheck } from '@/core/plan/typedFrequency';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Text, TYPE } from '@/ui/Text';
import { notifyError } from '@/ui/toast';
import { Verdict } from '@/ui/Verdict';
import type { Member, PlannerProps } from '../planner';

const HINT = 'Type MHz, such as 518.200.';

function faultOf({ tuning: { problem }, clashes: [worst, ...rest] }: FrequencyCheck): string | undefined {
  const faults = [
    problem && problem.kind !== 'clash' && problem.text.replace(/\.?$/, '.'),
    worst,
    rest.length > 0 && `And ${countOf(rest.length, 'more clash', 'more clashes')}.`,
  ];
  return faults.filter(Boolean).join(' ') || undefined;
}

interface Props extends PlannerProps, Member {
  /** Null until the user types. */
  typed: string | null;
  onType: (text: string) => void;
  onDone: () => void;
}

/** A unit's frequency, checked as it is typed. */
export function FrequencyField({
  planner: { at, apply },
  line,
  group,
  typed,
  onType,
  onDone,
}: Props): ReactElement {
  const text = typed ?? (line.tuning ? formatFrequency(line.tuning.frequencyKhz) : '');
  const frequencyKhz = useDeferredValue(readFrequency(text));
  const check = useMemo(
    () => (frequencyKhz ? checkFrequency(at, line.id, frequencyKhz) : null),
    [at, line.id, frequencyKhz],
  );
  const nearestKhz = check?.nearestKhz;

  async function set(khz: number | null): Promise<void> {
    if (
      khz &&
      (await apply(setFrequency(at, line.id, khz), `Locked ${line.name} on ${formatFrequency(khz)}.`))
    )
      onDone();
  }

  return (
    <Column>
      <Field
        label="Frequency, MHz"
        value={text}
        onChangeText={onType}
        onSubmitEditing={() => void (typed !== null && set(readFrequency(text)).catch(notifyError))}
        inputMode="decimal"
        maxLength={16}
        selectTextOnFocus
        style={TYPE.figure}
        error={check ? faultOf(check) : undefined}
        hint={check ? undefined : (typed === null && group.shortfall?.text) || HINT}
      />
      {check && !check.refused && (
        <Row wrap style={styles.facts}>
          <Text variant="strong">
            {[check.tuning.display, check.tuning.channel ? `TV ${check.tuning.channel}` : check.tuning.power]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Verdict
            variant="strong"
            text={check.tuning.verdict}
            tone={check.tuning.problem ? null : check.tuning.tone}
          />
        </Row>
      )}
      {nearestKhz && (
        <Button
          label={`Use ${formatFrequency(nearestKhz)}, the nearest good one`}
          onPress={() => set(nearestKhz)}
        />
      )}
      {typed !== null && (
        <Button
          kind="primary"
          label={check?.tuning.problem && !check.refused ? 'Set it anyway' : 'Set and lock'}
          disabled={!check || check.refused}
          onPress={() => set(readFrequency(text))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ facts: { justifyContent: 'space-between', rowGap: 0 } });
