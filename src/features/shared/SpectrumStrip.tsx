import { useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import { basisOf, type Outlook } from '@/core/outlook/outlook';
import type { ChannelRow } from '@/core/outlook/rows';
import { isAboveTv } from '@/core/regions/channels';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import { intersectRanges } from '@/core/base/ranges';
import { Button } from '@/ui/Button';
import { RatingShape } from '@/ui/Chip';
import { Column, Row, Section } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { ScanTrace } from './ScanTrace';
import type { NamedBlock } from '@/core/gear/distinctBlocks';

const HEIGHT = 88;
const FLOOR_DBM = -115;
const CEILING_DBM = -20;
const MIN_BAR_HEIGHT = 3;
const ZOOM_STEP = 3;
const MAX_ZOOM = 9;
const MAX_BRACKETS = 8;

const percent = (widthKhz: number): DimensionValue =>
  `${(100 * widthKhz) / (US_BAND_PLAN.tvKhz[1] - US_BAND_PLAN.tvKhz[0])}%`;

function Bar({
  row,
  faint,
  onPress,
}: {
  row: ChannelRow;
  faint: boolean;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  const share = Math.min(1, ((row.levelDbm ?? FLOOR_DBM) - FLOOR_DBM) / (CEILING_DBM - FLOOR_DBM));
  const height = Math.max(MIN_BAR_HEIGHT, share * HEIGHT);
  return (
    <Pressable
      role="button"
      aria-label={`Go to channel ${row.channel}, ${row.rating}`}
      onPress={onPress}
      // The rows themselves are the keyboard's way in.
      tabIndex={-1}
      style={({ pressed }) => [styles.bar, pressed && { backgroundColor: colors.pressed }]}
    >
      <View style={[styles.well, row.offLimits && [styles.offLimits, { borderColor: colors[row.rating] }]]}>
        <View style={{ height, backgroundColor: colors[`${row.rating}Fill`], opacity: faint ? 0.4 : 1 }} />
      </View>
      <RatingShape rating={row.rating} />
      <Text variant="label" color="muted" maxFontSizeMultiplier={1} style={styles.number}>
        {row.channel}
      </Text>
    </Pressable>
  );
}

function Bracket({ label, block, zoom }: Omit<NamedBlock, 'key'> & { zoom: number }): ReactElement {
  const { accent } = useColors();
  const spans = intersectRanges(block.rangesKhz, [US_BAND_PLAN.tvKhz]);
  const [before, after] = [
    spans[0][0] - US_BAND_PLAN.tvKhz[0],
    US_BAND_PLAN.tvKhz[1] - spans[spans.length - 1][1],
  ];
  // Unzoomed, a label may be wider than its bracket. Zoomed, it repeats so that one is always in view.
  const share = 1 - (before + after) / (US_BAND_PLAN.tvKhz[1] - US_BAND_PLAN.tvKhz[0]);
  const within = { marginLeft: percent(before), marginRight: percent(after) };
  const fromNearerEdge: ViewStyle =
    before <= after
      ? { marginLeft: percent(before), justifyContent: 'flex-start' }
      : { marginRight: percent(after), justifyContent: 'flex-end' };
  return (
    <View>
      <View style={styles.bracketLine}>
        {spans.map(([low, high]) => (
          <View
            key={low}
            style={[
              styles.bracket,
              { borderColor: accent, left: percent(low - US_BAND_PLAN.tvKhz[0]), width: percent(high - low) },
            ]}
          />
        ))}
      </View>
      <Row style={[styles.labels, zoom > 1 ? within : fromNearerEdge]}>
        {Array.from({ length: Math.ceil(zoom * share) }, (_, index) => (
          <Text key={index} variant="label" color="accent" aria-hidden={index > 0}>
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

interface Props {
  outlook: Outlook;
  blocks: NamedBlock[];
  onPick: (channel: number) => void;
}

/** A bar for each TV channel, as tall as its level, with the scan over it and the user's blocks beneath. */
export function SpectrumStrip({ outlook, blocks, onPick }: Props): ReactElement {
  const [zoom, setZoom] = useState(1);
  // Zooming keeps the middle of the view, held as a share of the strip's width.
  const scroller = useRef<ScrollView>(null);
  const centre = useRef(0.5);
  const width = useRef(0);
  const { scans } = outlook.survey;
  const scan = scans.length > 0;
  const rows = outlook.rows.filter(({ channel }) => !isAboveTv(channel));
  const inBand = blocks.filter(
    ({ block }) => intersectRanges(block.rangesKhz, [US_BAND_PLAN.tvKhz]).length > 0,
  );
  const legend = [
    `470–608 MHz, ${basisOf(outlook)}. Taller is stronger.`,
    rows.some((row) => row.offLimits) && 'A dashed bar belongs to other radio users.',
    scan && 'The line is your scan, on its own scale.',
    inBand.length > MAX_BRACKETS &&
      `${inBand.length - MAX_BRACKETS} more of your blocks are in the list below.`,
  ];
  const zoomButtons = (
    <Row gap="lg">
      {zoom > 1 && (
        <Button kind="plain" icon="minus" label="Zoom out" onPress={() => setZoom(zoom / ZOOM_STEP)} />
      )}
      <Button
        kind="plain"
        icon="plus"
        label="Zoom in"
        disabled={zoom === MAX_ZOOM}
        onPress={() => setZoom(zoom * ZOOM_STEP)}
      />
    </Row>
  );
  return (
    <Section title="Spectrum" aside={zoomButtons} testID="spectrum-strip">
      <ScrollView
        ref={scroller}
        horizontal
        tabIndex={zoom > 1 ? 0 : -1}
        scrollEnabled={zoom > 1}
        contentContainerStyle={{ width: `${zoom * 100}%` }}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          if (Math.abs(contentSize.width - width.current) < 2)
            centre.current = (contentOffset.x + layoutMeasurement.width / 2) / contentSize.width;
        }}
        onContentSizeChange={(next) => {
          width.current = next;
          scroller.current?.scrollTo({ x: centre.current * next - next / zoom / 2, animated: false });
        }}
      >
        <Column grow gap="xs">
          <Row gap="none">
            {rows.map((row) => (
              <Bar key={row.channel} row={row} faint={scan} onPress={() => onPick(row.channel)} />
            ))}
            {scan && (
              <View style={styles.trace}>
                <ScanTrace
                  scans={scans}
                  doubtedIds={outlook.findings.doubtedScanIds}
                  rangeKhz={US_BAND_PLAN.tvKhz}
                  zoom={zoom}
                />
              </View>
            )}
          </Row>
          {inBand.slice(0, MAX_BRACKETS).map(({ key, ...named }) => (
            <Bracket key={key} {...named} zoom={zoom} />
          ))}
        </Column>
      </ScrollView>
      <Text variant="small" color="muted">
        {legend.filter(Boolean).join(' ')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  well: { height: HEIGHT, alignSelf: 'stretch', marginHorizontal: 1, justifyContent: 'flex-end' },
  offLimits: { borderWidth: 1, borderStyle: 'dashed' },
  number: { fontSize: 11, lineHeight: 14, letterSpacing: -0.4 },
  trace: { position: 'absolute', top: 0, left: 0, right: 0, height: HEIGHT, pointerEvents: 'none' },
  labels: { justifyContent: 'space-around' },
  bracketLine: { height: 6 },
  bracket: { position: 'absolute', height: 6, borderWidth: 2, borderTopWidth: 0 },
});
