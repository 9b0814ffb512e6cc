import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ESTIMATE_NAMES } from '@/core/advisory/advisory';
import { goodKhz, rankBands, type RankedBand } from '@/core/outlook/bandRanking';
import { BEST_COUNT } from '@/core/outlook/gearOutlook';
import { headlineOf } from '@/core/outlook/cautions';
import { formatRanges } from '@/core/base/format';
import { Button } from '@/ui/Button';
import { Column, Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ErrorState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { useCatalogue } from '@/state/useCatalogue';
import { BestChips } from '../shared/BestChannel';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { useGear } from '@/state/useGear';
import { useOutlook } from '@/state/useOutlook';

const megahertz = (widthKhz: number): string => `${Number((widthKhz / 1000).toFixed(1))} MHz`;

function Band({ band, mostKhz }: { band: RankedBand; mostKhz: number }): ReactElement {
  const { accent, panel } = useColors();
  const [{ blockName, rangesKhz }] = band.blocks;
  const caveats = [
    band.blocks.some(({ extent }) => extent === 'envelope') && 'outer limit: ask what the unit tunes',
    band.blocks.every(({ unconfirmed }) => unconfirmed) && 'range unconfirmed',
  ];
  const detail = [band.blocks.map(({ series }) => series).join(', '), formatRanges(rangesKhz), ...caveats];
  return (
    <ListItem testID="band">
      <Row>
        <Text grow variant="heading">
          {blockName}
        </Text>
        <Text variant="strong">
          {goodKhz(band) > 0 ? `${megahertz(goodKhz(band))} good` : 'No good spectrum'}
        </Text>
      </Row>
      <View style={[styles.track, { backgroundColor: panel }]}>
        <View style={{ flex: goodKhz(band) / (mostKhz || 1), backgroundColor: accent }} />
      </View>
      <Text variant="small" color="muted">
        {detail.filter(Boolean).join(' · ')}
      </Text>
      <BestChips ranked={band.ranked.slice(0, BEST_COUNT)} />
    </ListItem>
  );
}

function Bands({ venue }: VenueProps): ReactElement {
  const { ranked, rankedBy } = useOutlook(venue);
  const { items } = useGear();
  const [chosen, setChosen] = useState<string>();
  const { data: catalogue, error, refetch } = useCatalogue();
  const bands = useMemo(() => rankBands(catalogue ?? [], ranked), [catalogue, ranked]);
  const makerOf = (band: RankedBand): string => band.blocks[0].maker;
  const makers = [...new Set(bands.map(makerOf))].sort();
  const maker = chosen ?? items.find(({ block }) => makers.includes(block.maker))?.block.maker ?? 'Shure';
  const shown = bands.filter((band) => makerOf(band) === maker);
  const { isFull, title } = headlineOf(ranked);
  return (
    <Screen title="Which band should I bring?" back={`/advisory/${job.advisory.id}`}>
      {error && <ErrorState title="Couldn’t read the catalogue" error={error} onRetry={refetch} />}
      {!catalogue && !error && <LoadingState label="Reading the catalogue…" />}
      <Column>
        <Text variant="small" color="muted">
          {`Current US bands at ${job.advisory.name}, by ${ESTIMATE_NAMES[rankedBy]}. Good spectrum is outside every listed station’s service area, with no strong TV expected.`}
        </Text>
        <Row wrap role="radiogroup" aria-label="Maker">
          {makers.map((each) => (
            <Button
              key={each}
              role="radio"
              aria-checked={each === maker}
              kind={each === maker ? 'primary' : 'outline'}
              label={each}
              onPress={() => setChosen(each)}
            />
          ))}
        </Row>
        {isFull && (
          <Notice
            title={title}
            message="No UHF band has good spectrum, so they are ranked by their quietest channel. Ask about VHF, 900 MHz, DECT or 2.4 GHz gear too."
          />
        )}
      </Column>
      {shown.length > 0 && (
        <Section title={`${maker}, best first`} gap="none">
          {shown.map((band) => (
            <Band key={band.blocks[0].id} band={band} mostKhz={goodKhz(shown[0])} />
          ))}
        </Section>
      )}
    </Screen>
  );
}

export const BandsScreen = venueRoute('Which band should I bring?', Bands);

const styles = StyleSheet.create({ track: { flexDirection: 'row', height: 6 } });
