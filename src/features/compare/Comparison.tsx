import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ESTIMATE_NAMES, RATINGS, type Rating } from '@/core/advisory/advisory';
import { adviseOn, BEST_COUNT, bestFor, whyNoBest, type GearAdvice } from '@/core/outlook/gearOutlook';
import { countRatings, type Outlook } from '@/core/outlook/outlook';
import type { RankedChannel } from '@/core/advisory/ranking';
import { headlineFor } from '@/core/outlook/cautions';
import { formatDate, listOf } from '@/core/base/format';
import { gearTitle } from '@/core/gear/coverage';
import { US_BAND_PLAN } from '@/core/regions/bandPlans';
import { hasFindings } from '@/core/survey/survey';
import { RatingChip } from '@/ui/Chip';
import { Column, Row, Section } from '@/ui/Layout';
import { CONTENT_STYLE } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACE, useColors, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { EstimateControl } from '../shared/EstimateControl';
import { useGear } from '@/state/useGear';
import { GridLine, RatedCell } from './CompareGrid';

const SHORT_RATINGS: Record<Rating, string> = { Recommended: 'Rec.', Caution: 'Caut.', Avoid: 'Avoid' };

function BestCells({ best, place }: { best: RankedChannel[]; place: string }): ReactElement | ReactElement[] {
  if (best.length === 0)
    return (
      <Text variant="small" color="muted">
        None
      </Text>
    );
  return best.map(({ channel, rating, grade, verdict }) => (
    <RatedCell
      key={channel}
      rating={rating}
      text={`${channel}${grade === 'inside' ? ' *' : ''}`}
      spoken={`${place}, channel ${channel}: ${verdict}`}
    />
  ));
}

/** `advice` is one item's, at each place. */
function GearLine({ advice, outlooks }: { advice: GearAdvice[]; outlooks: Outlook[] }): ReactElement {
  const [{ item, barred, legalStatus }] = advice;
  const hasNoChannels = (barred || legalStatus) && advice.every((each) => bestFor(each).length === 0);
  const cells = advice.map((each, index) => (
    <BestCells key={index} best={bestFor(each)} place={outlooks[index].advisory.name} />
  ));
  return (
    <Column gap="xs" testID={`compare-${item.nickname}`}>
      <Text variant="strong">{gearTitle(item)}</Text>
      {hasNoChannels ? <Text variant="small">{whyNoBest(advice[0])}</Text> : <GridLine cells={cells} />}
    </Column>
  );
}

function PlaceHeading({ outlook: { advisory, survey } }: { outlook: Outlook }): ReactElement {
  return (
    <Touchable role="link" onPress={() => router.navigate(`/advisory/${advisory.id}`)}>
      <Text variant="label" color="accent" numberOfLines={3}>
        {advisory.name}
      </Text>
      <Text variant="label" color="muted" style={styles.date}>
        {`${formatDate(advisory.createdAt)}${hasFindings(survey) ? ', site findings' : ''}`}
      </Text>
    </Touchable>
  );
}

export function Comparison({ outlooks }: { outlooks: Outlook[] }): ReactElement {
  const { items } = useGear();
  const { rule } = useColors();
  const isRoomy = useIsWide();
  const [{ estimate, rankedBy }] = outlooks;
  const adviceByItem = items.map((item) => outlooks.map((outlook) => adviseOn(item, outlook)));
  const word = (rating: Rating): string => (isRoomy ? rating : SHORT_RATINGS[rating]);
  const outsideEverywhere = US_BAND_PLAN.tvChannels.filter((channel) =>
    outlooks.every(({ ranked }) =>
      ranked.some((each) => each.channel === channel && each.grade !== 'inside'),
    ),
  );
  return (
    <>
      <Column style={[CONTENT_STYLE, styles.headings, { borderColor: rule }]}>
        <GridLine
          cells={outlooks.map((outlook, index) => (
            <PlaceHeading key={index} outlook={outlook} />
          ))}
        />
      </Column>
      <ScrollView contentContainerStyle={[CONTENT_STYLE, styles.content]}>
        <Section title={`Best channels · ${ESTIMATE_NAMES[rankedBy]}`} gap="md">
          <GridLine
            cells={outlooks.map((outlook, index) => (
              <Text key={index} variant="label" maxFontSizeMultiplier={1.3}>
                {
                  headlineFor(
                    outlook,
                    adviceByItem.map((advice) => advice[index]),
                  ).title
                }
              </Text>
            ))}
          />
          {items.length === 0 && (
            <GridLine
              cells={outlooks.map(({ ranked, advisory }, index) => (
                <BestCells key={index} best={ranked.slice(0, BEST_COUNT)} place={advisory.name} />
              ))}
            />
          )}
          {adviceByItem.map((advice) => (
            <GearLine key={advice[0].item.id} advice={advice} outlooks={outlooks} />
          ))}
          <Text variant="small" color="muted">
            {'* Probably inside a station’s service area, where FCC rules bar use. '}
            {outsideEverywhere.length > 0
              ? `Outside every listed service area at all these places: ${listOf(outsideEverywhere)}.`
              : 'No channel is outside the service areas at all these places.'}
          </Text>
        </Section>
        <Section title={`Channel by channel · ${ESTIMATE_NAMES[estimate]}`} gap="xs">
          <EstimateControl />
          <Row wrap gap="xs" style={styles.legend}>
            {RATINGS.map((rating) => (
              <RatingChip key={rating} rating={rating} />
            ))}
          </Row>
          <GridLine
            label="All"
            cells={outlooks.map(({ rows, advisory }) => {
              const counts = countRatings(rows);
              return RATINGS.map((rating) => (
                <RatedCell
                  key={rating}
                  rating={rating}
                  text={`× ${counts[rating]}`}
                  spoken={`${advisory.name}: ${counts[rating]} ${rating}`}
                />
              ));
            })}
          />
          <Column gap="xs" style={styles.channels}>
            {US_BAND_PLAN.tvChannels.map((channel, index) => (
              <GridLine
                key={channel}
                testID={`compare-${channel}`}
                label={String(channel)}
                cells={outlooks.map(({ rows, advisory }, column) => (
                  <RatedCell
                    key={column}
                    rating={rows[index].rating}
                    text={word(rows[index].rating)}
                    spoken={`${advisory.name}, channel ${channel}: ${rows[index].rating}`}
                  />
                ))}
              />
            ))}
          </Column>
        </Section>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  headings: { paddingTop: SPACE.sm, paddingBottom: SPACE.sm, borderBottomWidth: 1 },
  date: { fontSize: 12 },
  content: { paddingTop: SPACE.lg, gap: SPACE.xl },
  legend: { paddingBottom: SPACE.sm },
  channels: { paddingTop: SPACE.md },
});
