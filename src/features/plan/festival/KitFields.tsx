import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRanges } from '@/core/base/format';
import { blockLabel } from '@/core/gear/coverage';
import { unitName, unitsOf, withQuantity } from '@/core/gear/units';
import { usStandingOf } from '@/core/gear/usStanding';
import { isBandUnknown } from '@/core/plan/festival/kits';
import {
  isMistyped,
  KIND_NAMES,
  MAX_KIT_UNITS,
  withTyped,
  type TypedKit,
} from '@/core/plan/festival/typedKits';
import { useCatalogue } from '@/state/useCatalogue';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';

const KINDS = (['mic', 'iem'] as const).map((value) => ({ value, label: KIND_NAMES[value] }));

interface Props {
  kit: TypedKit;
  showsErrors: boolean;
  /** Null removes it. */
  onChange: (kit: TypedKit | null) => void;
  onChooseBand: () => void;
}

/** One item of an act's gear, with a field for what each unit arrives on. */
export function KitFields({ kit, showsErrors, onChange, onChooseBand }: Props): ReactElement {
  const { item, arrivals } = kit;
  const { nickname, quantity, block } = item;
  const servesBoth =
    (useCatalogue().data?.find(({ id }) => id === item.catalogBlockId)?.kind ?? 'both') === 'both';
  const filled = unitsOf(item).flatMap(({ number }) => (arrivals[number] ? number : []));
  const setItem = (changes: Partial<typeof item>): void =>
    onChange({ ...kit, item: { ...item, ...changes } });
  const setCount = (count: number): void =>
    count === 0 ? onChange(null) : setItem(withQuantity(item, count, filled));
  return (
    <Column testID="kit" style={[styles.kit, { borderColor: useColors().rule }]}>
      <Row wrap>
        <Column gap="none" style={styles.name}>
          <Text variant="strong">{`${quantity} × ${isBandUnknown(item) ? 'unknown' : blockLabel(block)}`}</Text>
          {isBandUnknown(item) ? (
            <Button
              kind="plain"
              label="Choose band"
              aria-label={`Choose band of ${nickname}`}
              onPress={onChooseBand}
            />
          ) : (
            <Text variant="label" color="muted">
              {formatRanges(block.rangesKhz)}
            </Text>
          )}
        </Column>
        {servesBoth && (
          <View style={styles.kinds}>
            <Segmented
              label={`Use of ${nickname}`}
              options={KINDS}
              value={item.kind}
              onChange={(kind) => setItem({ kind })}
            />
          </View>
        )}
        <Stepper name={nickname} count={quantity} most={MAX_KIT_UNITS} onChange={setCount} />
      </Row>
      {usStandingOf({ ...item, usCompliant: false }) === 'mayBeBarred' && (
        <Toggle
          kind="checkbox"
          label="A US-compliant version"
          detail="Otherwise it may be barred, and gets no frequency"
          value={item.usCompliant}
          onChange={(usCompliant) => setItem({ usCompliant })}
        />
      )}
      <Row wrap gap="none" align="flex-start" style={styles.grid}>
        {unitsOf(item).map((unit) => (
          <View key={unit.number} style={styles.cell}>
            <Field
              label={unitName(item, unit)}
              placeholder="MHz"
              inputMode="decimal"
              value={arrivals[unit.number] ?? ''}
              error={showsErrors && isMistyped(arrivals[unit.number]) ? 'Such as 518.200' : undefined}
              onChangeText={(text) => onChange(withTyped(kit, unit.number, text))}
            />
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  kit: { borderTopWidth: 1, paddingTop: SPACE.sm },
  name: { flexGrow: 1, flexBasis: 100 },
  kinds: { width: 96 },
  grid: { margin: -SPACE.xs },
  cell: { width: '33.3%', padding: SPACE.xs },
});
