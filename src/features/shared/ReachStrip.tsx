import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';
import { countOf } from '@/core/base/format';
import type { GearItem } from '@/core/gear/gearItem';
import type { Prospect } from '@/core/outlook/prospects';
import { barsOf, bracketLanes, type Bar, type Bracket } from '@/core/outlook/strip';
import { Later } from '@/ui/Later';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { FONTS, useColors } from '@/ui/theme';
import type { StripCarrier } from './barPaths';
import { ReachBars } from './ReachBars';

const MAX_LANES = 4;
/** Takes a long label clear of its bracket. */
const LABEL_DROP = 9;
/** Generous guesses, which only decide whether two labels may share a line. */
const LETTER_WIDTH = 7.5;
const NARROWEST_STRIP = 328;

const KEY: Record<Bar['look'], string> = {
  allowed: 'Taller is more reach',
  inside: 'hatched is inside a TV area',
  barred: '× is barred',
  busy: '• is busy',
};

const across = ([from, to]: [number, number]): { left: DimensionValue; width: DimensionValue } => ({
  left: `${100 * from}%`,
  width: `${100 * (to - from)}%`,
});

const Lane = memo(function Lane({ brackets }: { brackets: Bracket[] }): ReactElement {
  const { accent, ground } = useColors();
  const drop = brackets.some(({ hidesEnd }) => hidesEnd) ? LABEL_DROP : 0;
  return (
    <View style={{ paddingTop: drop }}>
      <Text variant="label" aria-hidden>
        {'\u00a0'}
      </Text>
      {brackets.flatMap(({ spans }) =>
        spans.map((span) => (
          <View
            key={span[0]}
            style={[styles.bracket, across(span), { borderColor: accent }, drop > 0 && { height: drop - 2 }]}
          />
        )),
      )}
      {brackets.map(({ label, labelSpan }) => (
        <View key={labelSpan[0]} style={[styles.bracketLabel, across(labelSpan), { top: drop }]}>
          <Text
            variant="label"
            color="accent"
            numberOfLines={1}
            style={{ backgroundColor: ground, paddingHorizontal: 3 }}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
});

const ChannelNumber = memo(function ChannelNumber({
  channel,
  isNamed,
}: {
  channel: number;
  isNamed: boolean;
}): ReactElement {
  const { text } = useColors();
  return (
    <Text
      grow
      variant="label"
      color={isNamed ? 'ground' : 'muted'}
      maxFontSizeMultiplier={1}
      style={[styles.number, isNamed && { backgroundColor: text, fontFamily: FONTS.bold }]}
    >
      {channel}
    </Text>
  );
});

/** Lies over a bar and its number, for a finger or a screen reader. */
const Target = memo(function Target({
  channel,
  label,
  onPick,
}: Pick<Bar, 'channel' | 'label'> & Pick<Props, 'onPick'>): ReactElement {
  const { accent } = useColors();
  if (!onPick) return <View accessible role="img" aria-label={label} style={styles.target} />;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPick(channel)}
      // The rows themselves are the keyboard's way in.
      tabIndex={-1}
      style={({ pressed }) => [styles.target, pressed && { backgroundColor: `${accent}33` }]}
    />
  );
});

interface Props {
  prospects: readonly Prospect[];
  height?: number;
  /** The channels whose numbers stand out. */
  named?: readonly number[];
  gear?: readonly GearItem[];
  carriers?: readonly StripCarrier[];
  /** Drawn over the bars, such as a scan. */
  overlay?: ReactNode;
  hasKey?: boolean;
  onPick?: (channel: number) => void;
}

/** The picture of TV 14 to 36, with their numbers and the gear's bands beneath. */
export function ReachStrip({
  prospects,
  height = 124,
  named = [],
  gear,
  carriers,
  overlay,
  hasKey,
  onPick,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const bars = useMemo(() => barsOf(prospects), [prospects]);
  const lanes = useMemo(
    () =>
      bracketLanes(gear ?? [], (label) => ((label.length + 1) * LETTER_WIDTH * fontScale) / NARROWEST_STRIP),
    [gear, fontScale],
  );
  const hiddenCount = lanes.slice(MAX_LANES).flat().length;
  const key = Object.entries(KEY).flatMap(([look, words]) =>
    look === 'allowed' || bars.some((bar) => bar.look === look) ? words : [],
  );
  if (bars.some(({ atBest }) => atBest)) key.splice(1, 0, 'pale is its best part');
  return (
    <Column gap="xs" testID="spectrum-strip">
      <View>
        <ReachBars bars={bars} height={height} carriers={carriers} />
        {overlay && <View style={[StyleSheet.absoluteFill, { height }]}>{overlay}</View>}
        <Row gap="none" style={styles.numbers} aria-hidden>
          {bars.map(({ channel }) => (
            <ChannelNumber key={channel} channel={channel} isNamed={named.includes(channel)} />
          ))}
        </Row>
        <Later>
          <Row gap="none" align="stretch" style={StyleSheet.absoluteFill}>
            {bars.map(({ channel, label }) => (
              <Target key={channel} channel={channel} label={label} onPick={onPick} />
            ))}
          </Row>
        </Later>
      </View>
      {lanes.slice(0, MAX_LANES).map((brackets, index) => (
        <Lane key={index} brackets={brackets} />
      ))}
      {hasKey && (
        <Text variant="label" color="muted" style={styles.key}>
          {`${key.join(', ')}.${hiddenCount > 0 ? ` ${countOf(hiddenCount, 'more band is', 'more bands are')} not drawn.` : ''}`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  numbers: { marginTop: 3 },
  number: { fontSize: 11, lineHeight: 15, letterSpacing: -0.5, textAlign: 'center', borderRadius: 2 },
  bracket: { position: 'absolute', top: 2, bottom: '42%', borderWidth: 1.5, borderTopWidth: 0 },
  bracketLabel: { position: 'absolute', alignItems: 'center' },
  key: { fontFamily: FONTS.regular, fontSize: 13 },
});
