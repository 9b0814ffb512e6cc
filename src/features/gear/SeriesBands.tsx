import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf, formatRanges } from '@/core/base/format';
import type { CatalogBlock } from '@/core/gear/catalogue';
import { US_STANDING_TEXT, usStandingOf } from '@/core/gear/usStanding';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface Props {
  series: string;
  bands: CatalogBlock[];
  onPick: (band: CatalogBlock) => void;
}

function Tiles({ series, bands, onPick }: Props): ReactElement {
  const { outline } = useColors();
  const width = useIsWide() ? '25%' : '50%';
  return (
    <View style={styles.grid}>
      {bands.map((band) => {
        const range = formatRanges(band.rangesKhz);
        const standing = usStandingOf({ block: band, usCompliant: false });
        const marks = [
          standing !== 'ordinary' && US_STANDING_TEXT[standing].mark,
          band.unconfirmed && 'Unconfirmed',
        ].filter(Boolean);
        return (
          <View key={band.id} style={[styles.cell, { width }]}>
            <Touchable
              aria-label={[`${series} ${band.blockName}`, range, ...marks].join(', ')}
              onPress={() => onPick(band)}
              style={[styles.tile, { borderColor: outline }, band.unconfirmed && styles.dashed]}
            >
              <Text variant="heading" color="accent">
                {band.blockName}
              </Text>
              <Text variant="small">{range.replace(/, /g, ',\n')}</Text>
              {marks.length > 0 && (
                <Text variant="label" color="muted">
                  {marks.join('\n')}
                </Text>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

/** A series' current US bands, with the others one tap away. A series that has none shows them all. */
export function SeriesBands({ series, bands, onPick }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const hasCurrent = bands.some((band) => band.currentInUs);
  const shown = bands.filter((band) => band.currentInUs || !hasCurrent);
  const others = bands.filter((band) => !shown.includes(band));
  return (
    <Column>
      <Text variant="heading" level={2}>
        {series}
      </Text>
      <Column gap="none">
        <Tiles series={series} bands={shown} onPick={onPick} />
        {others.length > 0 && (
          <Button
            kind="plain"
            icon={isOpen ? 'up' : 'down'}
            label={countOf(others.length, 'older or export band')}
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
          />
        )}
        {isOpen && <Tiles series={series} bands={others} onPick={onPick} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  tile: {
    flexGrow: 1,
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  dashed: { borderStyle: 'dashed' },
});
