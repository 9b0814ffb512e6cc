import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf, formatRecentDate } from '@/core/base/format';
import type { StopReview } from '@/core/plan/review/review';
import { isHard, retunedAt, toneAt } from '@/core/plan/tour/overview';
import { useCatalogue } from '@/state/useCatalogue';
import type { OpenShow } from '@/state/useShow';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { TONE_COLORS, Verdict } from '@/ui/Verdict';
import { adviceAt } from './tour';
import { useWorkedOut } from './useWorkedOut';

/** Each takes several plans, so later hard stops wait to be asked. */
const ADVISED_UNASKED = 5;

interface Props {
  open: OpenShow;
  /** Advice waits, so as not to slow an edit. */
  isPlanning: boolean;
  onEdit: (stopId: string) => void;
}

type RowProps = Props & { plan: StopReview };

function Advice({ open, plan, isPlanning }: RowProps): ReactElement {
  const { data: catalogue, error, refetch } = useCatalogue();
  const [isAsked, setAsked] = useState(
    () => open.review.stops.filter(isHard).indexOf(plan) < ADVISED_UNASKED,
  );
  const advice = useWorkedOut(plan, isAsked && Boolean(catalogue) && !isPlanning, () =>
    adviceAt(open, plan, catalogue ?? []),
  );
  if (!isAsked || error)
    return (
      <Button
        kind="plain"
        label="Hard stop: what to rent"
        aria-label={`Hard stop: what to rent at ${plan.title}`}
        onPress={() => (error ? refetch() : setAsked(true))}
      />
    );
  return (
    <Text variant="small" color="muted" style={styles.advice}>
      <Text variant="label">Hard stop. </Text>
      {advice ?? 'Looking for a band to rent…'}
    </Text>
  );
}

/** The stop's units, from the best off. What stays grey has no frequency. */
function UnitsBar({ plan }: { plan: StopReview }): ReactElement | null {
  const colors = useColors();
  const tones = plan.groups.flatMap(({ lines }) => lines.map(({ tuning }) => tuning?.tone));
  if (tones.length === 0) return null;
  return (
    <View aria-hidden style={styles.bar}>
      {(['good', 'fair', 'poor', undefined] as const).map((tone, index) => {
        const flex = tones.filter((each) => each === tone).length;
        const backgroundColor = colors[tone ? (`${TONE_COLORS[tone]}Fill` as const) : 'rule'];
        return flex > 0 && <View key={index} style={{ flex, backgroundColor }} />;
      })}
    </View>
  );
}

function StopRow(props: RowProps): ReactElement {
  const { open, plan, onEdit } = props;
  const { stop, venue, title, state, tally } = plan;
  const [now] = useState(() => new Date());
  const retunes = retunedAt(plan).length;
  const hasOwnRules = stop.country !== null && stop.country !== 'US' && stop.country !== 'elsewhere';

  function go(): void {
    if (venue)
      router.navigate(
        `/advisory/${venue.id}/plan?show=${encodeURIComponent(open.show.id)}&stop=${encodeURIComponent(stop.id)}`,
      );
    else if (hasOwnRules) router.navigate(`/rules/${stop.country}`);
    else onEdit(stop.id);
  }

  return (
    <View testID={`stop-${title}`} style={[styles.row, { borderColor: useColors().rule }]}>
      <Row align="flex-start">
        <Touchable role="link" style={styles.words} onPress={go}>
          <Row wrap style={styles.facts}>
            <Text variant="strong">{`${open.review.stops.indexOf(plan) + 1}. ${title}`}</Text>
            {retunes > 0 && <Chip kind="accent" label={countOf(retunes, 'retune')} />}
          </Row>
          <UnitsBar plan={plan} />
          <Text variant="label">
            {stop.date && `${formatRecentDate(stop.date, now)} · `}
            <Verdict text={state} tone={toneAt(plan)} />
          </Text>
          {(hasOwnRules || tally.unsafe > 0) && (
            <Text variant="label" color="accent">
              {hasOwnRules ? 'See Region Rules' : 'Repair this stop'}
            </Text>
          )}
        </Touchable>
        <Button kind="plain" label="Edit" aria-label={`Edit ${title}`} onPress={() => onEdit(stop.id)} />
      </Row>
      {isHard(plan) && <Advice {...props} />}
    </View>
  );
}

export const StopList = memo(function StopList(props: Props): ReactElement {
  return (
    <Column gap="none">
      {props.open.review.stops.map((plan) => (
        <StopRow key={plan.stop.id} plan={plan} {...props} />
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  words: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.md - 2 },
  bar: { flexDirection: 'row', gap: 2, height: 6 },
  facts: { rowGap: SPACE.xs },
  advice: { marginTop: -SPACE.xs, paddingBottom: SPACE.md - 2 },
});
