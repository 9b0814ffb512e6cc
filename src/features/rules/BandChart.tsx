import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { formatRanges } from '@/core/base/format';
import { blockLabel, coverage } from '@/core/gear/coverage';
import type { GearItem } from '@/core/gear/gearItem';
import { isBarredInUs } from '@/core/gear/usStanding';
import type { Country } from '@/core/regions/countries';
import { uhfGridOf } from '@/core/regions/channels';
import { overlapWithRules } from '@/core/regions/overlap';
import { termsFor } from '@/core/regions/regionRules';
import { intersectRanges, type RangeKhz } from '@/core/base/ranges';
import { Later } from '@/ui/Later';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors, useIsWide } from '@/ui/theme';
import { useSettings } from '@/state/useSettings';
import { STATUS_NAMES, STATUSES, Swatch, useStatusPaints } from './statuses';

const UHF_KHZ: RangeKhz = [470_000, 710_000];
const TICKS_MHZ = [500, 550, 600, 650, 700];
/** Channels are numbered as closely as fits, counted from the one that UK crews know best. */
const NUMBERED = { from: 38, mostOnPhones: 10, mostOnTablets: 30 };
const LABEL_WIDTH = 40;
/** As many as show on a phone before it scrolls. */
const FIRST_LANES = 8;

function placed([low, high]: RangeKhz): ViewStyle {
  const percent = (khz: number): `${number}%` => `${(100 * khz) / (UHF_KHZ[1] - UHF_KHZ[0])}%`;
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: percent(low - UHF_KHZ[0]),
    width: percent(high - low),
  };
}

function Axis({ marks }: { marks: { label: number; atKhz: number }[] }): ReactElement {
  return (
    <View style={styles.axis}>
      {marks.map(({ label, atKhz }) => (
        <View key={label} style={placed([atKhz, atKhz])}>
          <Text variant="label" color="muted" maxFontSizeMultiplier={1} style={styles.mark}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface PiecesProps {
  rangesKhz: RangeKhz[];
  country: Country;
  isBarred?: boolean;
}

function Pieces({ rangesKhz, country, isBarred }: PiecesProps): ReactElement[] {
  const paints = useStatusPaints();
  const { licensed } = useSettings();
  return overlapWithRules(intersectRanges(rangesKhz, [UHF_KHZ]), country).map(({ rangeKhz, rule }) => {
    const status = rule && !isBarred ? termsFor(rule, licensed).status : 'restricted';
    return <View key={rangeKhz[0]} style={[placed(rangeKhz), paints[status]]} />;
  });
}

/** The UHF band by status, with the country's channel numbers above it and the user's blocks beneath. */
export function BandChart({ country, items }: { country: Country; items: GearItem[] }): ReactElement {
  const { rule, outline } = useColors();
  const isWide = useIsWide();
  const grid = uhfGridOf(country);
  const every = Math.ceil(grid.length / (isWide ? NUMBERED.mostOnTablets : NUMBERED.mostOnPhones));
  const numbers = grid
    .filter(({ channel }) => (channel - NUMBERED.from) % every === 0)
    .map(({ channel, rangeKhz: [low, high] }) => ({ label: channel, atKhz: (low + high) / 2 }));
  const lanes = new Map(
    items
      .filter(({ block }) => coverage(block, [UHF_KHZ]) !== 'none')
      .map((item) => ({ block: item.block, isBarred: country === 'US' && isBarredInUs(item) }))
      .map((lane) => [`${blockLabel(lane.block)} ${lane.block.rangesKhz} ${lane.isBarred}`, lane]),
  );
  const drawn = [...lanes].map(([key, { block, isBarred }]) => (
    <View key={key} style={styles.lane}>
      <Text variant="label">{blockLabel(block)}</Text>
      <View style={[styles.block, { borderColor: rule }]}>
        <Pieces rangesKhz={block.rangesKhz} country={country} isBarred={isBarred} />
      </View>
    </View>
  ));
  return (
    <Column gap="md">
      <Column
        accessible
        role="img"
        aria-label={`Chart of ${formatRanges([UHF_KHZ])}. The lists below give the same ranges.`}
        gap="none"
      >
        <Axis marks={numbers} />
        <View style={styles.ticks}>
          {grid.map(({ channel, rangeKhz }) => (
            <View key={channel} style={[placed(rangeKhz), styles.tick, { borderColor: outline }]} />
          ))}
        </View>
        <View style={styles.band}>
          <Pieces rangesKhz={[UHF_KHZ]} country={country} />
        </View>
        <Axis marks={TICKS_MHZ.map((mhz) => ({ label: mhz, atKhz: mhz * 1000 }))} />
        {drawn.slice(0, FIRST_LANES)}
        <Later>{drawn.slice(FIRST_LANES)}</Later>
      </Column>
      <Row wrap>
        {STATUSES.map((status) => (
          <Row key={status} gap="xs">
            <Swatch status={status} />
            <Text variant="label" color="muted">
              {STATUS_NAMES[status]}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { height: 18, marginVertical: 2 },
  mark: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
  ticks: { height: SPACE.xs },
  tick: { borderLeftWidth: 1 },
  band: { height: 40 },
  lane: { marginTop: SPACE.xs, gap: 2 },
  block: { height: 11, borderBottomWidth: 1 },
});
