import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { bestFor, whyNoBest, type GearAdvice } from '@/core/outlook/gearOutlook';
import { basisOf, type Outlook } from '@/core/outlook/outlook';
import { blockLabel, coverage } from '@/core/gear/coverage';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import { RatingShape } from '@/ui/Chip';
import { Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { BestChips } from '../shared/BestChannel';
import { NoGear } from '../shared/NoGear';

function BlockLine({ advice }: { advice: GearAdvice }): ReactElement {
  const colors = useColors();
  const { item, rows, legalStatus } = advice;
  const best = bestFor(advice);
  const cells = US_BAND_PLAN.tvChannels.map((channel) => {
    const row = rows.find((each) => each.channel === channel);
    if (!row) return <View key={channel} style={[styles.cell, { backgroundColor: colors.panel }]} />;
    const borderColor = best.some((each) => each.channel === channel) ? colors.text : undefined;
    return (
      <View
        key={channel}
        style={[
          styles.cell,
          { backgroundColor: colors[`${row.rating}Wash`] },
          borderColor && { borderColor },
        ]}
      >
        <RatingShape rating={row.rating} />
        <Text variant="label" maxFontSizeMultiplier={1} style={styles.number}>
          {`${channel}${coverage(item.block, row.usableKhz) === 'partial' ? '\n½' : ''}`}
        </Text>
      </View>
    );
  });
  return (
    <ListItem
      title={`${item.nickname} × ${item.quantity}`}
      detail={[blockLabel(item.block), ...(best.length > 0 ? [] : [whyNoBest(advice)])].join(' · ')}
    >
      {!legalStatus && (
        <Row gap="none" align="stretch">
          {cells}
        </Row>
      )}
      {best.length > 0 && <BestChips ranked={best} />}
    </ListItem>
  );
}

/** The channel-by-block grid of wide screens. */
export function BlockSummary({ outlook, advice }: { outlook: Outlook; advice: GearAdvice[] }): ReactElement {
  if (advice.length === 0) return <NoGear />;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: SPACE.lg }} testID="block-summary">
      <Section title={`Channels 14–36 by block · ${basisOf(outlook)}`}>
        <Text variant="small" color="muted">
          Each item’s best channels are outlined. ½ marks a channel that it tunes only in part.
        </Text>
        <View>
          {advice.map((each) => (
            <BlockLine key={each.item.id} advice={each} />
          ))}
        </View>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  number: { fontSize: 11, lineHeight: 14, letterSpacing: -0.4, textAlign: 'center', width: 20 },
});
