import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { gearTitle } from '@/core/gear/coverage';
import type { GearOutlook } from '@/core/outlook/gearOutlook';
import type { Outlook } from '@/core/outlook/outlook';
import { barsOf } from '@/core/outlook/strip';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { Verdict } from '@/ui/Verdict';
import { NoGear } from '../shared/NoGear';
import { ReachBars } from '../shared/ReachBars';

const BAR_HEIGHT = 40;

function BlockRow({ gear: { item, rows, line } }: { gear: GearOutlook }): ReactElement {
  const bars = useMemo(() => barsOf(rows), [rows]);
  return (
    <Column gap="xs" style={styles.block}>
      <Row wrap style={styles.spread}>
        <Text variant="strong">{`${gearTitle(item)} × ${item.quantity}`}</Text>
        <Verdict text={[line.where, line.verdict].filter(Boolean).join(' · ')} tone={line.tone} />
      </Row>
      {bars.length > 0 && <ReachBars bars={bars} height={BAR_HEIGHT} />}
    </Column>
  );
}

/** The channel-by-block grid of wide screens. */
export function BlockSummary({ outlook }: { outlook: Outlook }): ReactElement {
  const { ground } = useColors();
  if (outlook.gear.length === 0) return <NoGear />;
  return (
    <ScrollView
      tabIndex={0}
      stickyHeaderIndices={[0]}
      contentContainerStyle={styles.grid}
      testID="block-summary"
    >
      <View style={{ backgroundColor: ground, paddingTop: SPACE.md }}>
        <Row gap="none" aria-hidden>
          {US_BAND_PLAN.tvChannels.map((channel) => (
            <Text
              key={channel}
              grow
              variant="label"
              color="muted"
              maxFontSizeMultiplier={1}
              style={styles.number}
            >
              {channel}
            </Text>
          ))}
        </Row>
      </View>
      {outlook.gear.map((gear) => (
        <BlockRow key={gear.item.id} gear={gear} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  block: { paddingTop: SPACE.md },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  number: { fontSize: 12, letterSpacing: -0.5, textAlign: 'center' },
});
