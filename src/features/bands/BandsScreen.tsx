import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { groupsOf } from '@/core/base/lists';
import { bandAnswer, cautionsFor, rankBands, type RankedBand } from '@/core/outlook/bandRanking';
import { outlookOf } from '@/core/outlook/outlook';
import { useCatalogue } from '@/state/useCatalogue';
import { useGear } from '@/state/useGear';
import { useViewpoint } from '@/state/useOutlook';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Notice } from '@/ui/Notice';
import { CONTENT_STYLE, Screen } from '@/ui/Screen';
import { ErrorState, LoadingState } from '@/ui/States';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { Verdict } from '@/ui/Verdict';
import { ReachStrip } from '../shared/ReachStrip';
import { SurroundingsControl } from '../shared/SurroundingsControl';
import { venueRoute, type VenueProps } from '../shared/VenueRoute';
import { BandRow } from './BandRow';

const TITLE = 'Which band should I bring?';
const USUAL_MAKER = 'Shure';

const makerOf = ({ blocks }: RankedBand): string => blocks[0].maker;

function MakerList({
  bands,
  onPick,
}: {
  bands: RankedBand[];
  onPick: (maker: string) => void;
}): ReactElement {
  const bestOfEach = groupsOf(bands, makerOf).map(([best]) => best);
  return (
    <View>
      {bestOfEach
        .sort((a, b) => makerOf(a).localeCompare(makerOf(b)))
        .map(({ blocks: [{ maker }], outlook: { line } }) => (
          <ListItem
            key={maker}
            title={maker}
            trailing={<Verdict text={line.verdict ?? line.where} tone={line.tone} />}
            onPress={() => onPick(maker)}
          />
        ))}
    </View>
  );
}

function Bands({ venue }: VenueProps): ReactElement {
  const viewpoint = useViewpoint();
  const { items } = useGear();
  const { data: catalogue, error, refetch } = useCatalogue();
  const [chosen, setChosen] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const [now] = useState(() => new Date());
  // With no gear, as the question is what else would work here.
  const outlook = useMemo(() => outlookOf(venue, viewpoint, []), [venue, viewpoint]);
  const bands = useMemo(() => rankBands(catalogue ?? [], outlook), [catalogue, outlook]);
  const makers = bands.map(makerOf);
  const maker = chosen ?? items.find(({ block }) => makers.includes(block.maker))?.block.maker ?? USUAL_MAKER;
  const shown = bands.filter((band) => makerOf(band) === maker);
  const cautions = cautionsFor(shown, outlook, now);
  const isOwned = ({ blocks }: RankedBand): boolean =>
    blocks.some(({ id }) => items.some(({ catalogBlockId }) => catalogBlockId === id));

  function choose(picked: string): void {
    setChosen(picked);
    setChoosing(false);
  }

  const header = (
    <Column style={{ paddingTop: SPACE.sm }}>
      <Text variant="label" color="muted">
        {venue.name}
      </Text>
      <SurroundingsControl venue={venue} />
      {shown.length > 0 && (
        <Text variant="title" level={2} aria-live="polite">
          {bandAnswer(shown)}
        </Text>
      )}
      <ReachStrip hasKey prospects={outlook.rows} named={outlook.answer.channels} height={56} />
      {cautions.length > 0 && <Notice message={cautions.join('\n')} />}
      {catalogue && (
        <Row>
          <Text grow variant="overline" color="muted" level={2}>
            Best first
          </Text>
          <Button kind="plain" icon="down" label={`Maker: ${maker}`} onPress={() => setChoosing(true)} />
        </Row>
      )}
    </Column>
  );
  return (
    <Screen title={TITLE} back={`/advisory/${venue.id}`} scroll={false}>
      <FlatList
        data={shown}
        keyExtractor={({ blocks }) => blocks[0].id}
        renderItem={({ item }) => <BandRow band={item} isOwned={isOwned(item)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          error ? (
            <ErrorState title="Couldn’t read the catalogue" error={error} onRetry={refetch} />
          ) : (
            <LoadingState label="Reading the catalogue…" />
          )
        }
        contentContainerStyle={CONTENT_STYLE}
      />
      {choosing && (
        <Dialog title="Each maker’s best band" onClose={() => setChoosing(false)}>
          <MakerList bands={bands} onPick={choose} />
        </Dialog>
      )}
    </Screen>
  );
}

export const BandsScreen = venueRoute(TITLE, Bands);
