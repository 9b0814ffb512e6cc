import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatFrequency } from '@/core/base/format';
import type { Line } from '@/core/plan/review/lines';
import type { Review } from '@/core/plan/review/review';
import { gridOf } from '@/core/plan/tour/overview';
import { Button } from '@/ui/Button';
import { RatingShape } from '@/ui/Chip';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors, useIsWide } from '@/ui/theme';
import { TONE_COLORS } from '@/ui/Verdict';

const STOP_WIDTH = 65;

function Plate({ isRetune, children }: { isRetune: boolean; children: ReactNode }): ReactElement {
  const { accent, accentWash } = useColors();
  return (
    <View style={[styles.plate, isRetune && { borderColor: accent, backgroundColor: accentWash }]}>
      {children}
    </View>
  );
}

function Cell({ line, place }: { line: Line | undefined; place: string }): ReactElement {
  const [tuning, isRetune] = [line?.tuning, Boolean(line?.fromKhz)];
  const frequency = tuning ? formatFrequency(tuning.frequencyKhz) : 'none';
  const says = [
    place,
    isRetune ? `retune to ${frequency}` : frequency,
    tuning?.problem?.mark ?? tuning?.verdict,
  ];
  return (
    <View accessible role="img" aria-label={says.filter(Boolean).join(', ')} style={styles.stop}>
      <Plate isRetune={isRetune}>
        <Text variant="label" color={isRetune ? 'accent' : tuning ? 'text' : 'muted'} style={styles.figure}>
          {frequency}
        </Text>
        {tuning && tuning.tone !== 'good' && <RatingShape rating={TONE_COLORS[tuning.tone]} />}
      </Plate>
    </View>
  );
}

function Key(): ReactElement {
  return (
    <Row wrap style={styles.key}>
      <Plate isRetune>
        <Text variant="label" color="accent">
          Retune
        </Text>
      </Plate>
      {(['fair', 'poor'] as const).map((tone) => (
        <Row key={tone} gap="xs">
          <RatingShape rating={TONE_COLORS[tone]} />
          <Text variant="label" color="muted">
            {tone === 'fair' ? 'Half reach, low power or inside a TV area' : 'Short of reach, or not safe'}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** Units by stops, as many stops at a time as fit, so that their names stay in view above a long list of units. */
export const UnitGrid = memo(function UnitGrid({ review }: { review: Review }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const ruled = { borderColor: useColors().rule };
  const stops = useMemo(() => review.stops.filter(({ venue }) => venue), [review]);
  const rows = useMemo(() => gridOf(stops), [stops]);
  const room = width / (useIsWide() ? 2 : 1) - 2 * SPACE.lg;
  const across = Math.max(1, Math.floor(room / (STOP_WIDTH * Math.min(2, fontScale))));
  const [wanted, setWanted] = useState(0);
  const from = Math.max(0, Math.min(wanted, stops.length - across));
  const shown = stops.slice(from, from + across);
  const numbers = shown.map((stop) => review.stops.indexOf(stop) + 1);

  return (
    <View testID="unit-grid" style={styles.grid}>
      {shown.length < stops.length && (
        <Row style={styles.pager}>
          <Button
            repeats
            kind="plain"
            icon="back"
            label="Earlier"
            disabled={from === 0}
            onPress={() => setWanted(from - across)}
          />
          <Text
            variant="label"
            color="muted"
          >{`Stops ${numbers[0]}–${numbers.at(-1)} of ${review.stops.length}`}</Text>
          <Button
            repeats
            kind="plain"
            icon="next"
            label="Later"
            style={styles.later}
            disabled={from + across >= stops.length}
            onPress={() => setWanted(from + across)}
          />
        </Row>
      )}
      <Row gap="none" align="flex-start" style={[styles.head, ruled]}>
        {shown.map(({ stop, title }, index) => (
          <Column key={stop.id} gap="none" style={[styles.stop, styles.inset]}>
            <Text variant="overline">{numbers[index]}</Text>
            <Text variant="label" numberOfLines={1}>
              {title.split(',')[0]}
            </Text>
          </Column>
        ))}
      </Row>
      <FlatList
        tabIndex={0}
        data={rows}
        extraData={from}
        initialNumToRender={14}
        maxToRenderPerBatch={6}
        ListFooterComponent={Key}
        renderItem={({ item: { name, lines } }) => (
          <View style={[styles.unit, ruled]}>
            <Text variant="label" color="muted" numberOfLines={1} style={styles.inset}>
              {name}
            </Text>
            <Row gap="none">
              {shown.map(({ stop, title }, index) => (
                <Cell key={stop.id} line={lines[from + index]} place={title} />
              ))}
            </Row>
          </View>
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: SPACE.lg },
  pager: { justifyContent: 'space-between' },
  later: { flexDirection: 'row-reverse' },
  head: { borderBottomWidth: 2, paddingVertical: SPACE.sm },
  unit: { borderBottomWidth: 1, paddingVertical: 3 },
  stop: { flex: 1, minWidth: 0 },
  inset: { paddingLeft: 3 },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 1,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS - 2,
  },
  figure: { flexShrink: 0 },
  key: { paddingVertical: SPACE.md, columnGap: SPACE.md, rowGap: SPACE.xs },
});
