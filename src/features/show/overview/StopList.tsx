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
import { Verdict } from '@/ui/Verdict';
import { adviceAt } from './tour';
import { useWorkedOut } from './useWorkedOut';

/** Each takes several plans, so later hard stops wait to be asked. */
const ADVISED_UNASKED = 5;

interface Props {
  open: OpenShow;
  onEdit: (stopId: string) => void;
}

function Advice({ open, plan }: { open: OpenShow; plan: StopReview }): ReactElement {
  const { data: catalogue, error, refetch } = useCatalogue();
  const [isAsked, setAsked] = useState(
    () => open.review.stops.filter(isHard).indexOf(plan) < ADVISED_UNASKED,
  );
  const advice = useWorkedOut(isAsked && catalogue ? plan : null, () =>
    adviceAt(open, plan, catalogue ?? []),
  );
  if (!isAsked || error)
    return (
      <Button
        kind="plain"
        label="What to rent"
        aria-label={`What to rent at ${plan.title}`}
        onPress={() => (error ? refetch() : setAsked(true))}
      />
    );
  return (
    <Text variant="small" color={advice ? 'text' : 'muted'} style={styles.advice}>
      {advice ?? 'Looking for a band to rent…'}
    </Text>
  );
}

function StopRow({ open, plan, onEdit }: Props & { plan: StopReview }): ReactElement {
  const { stop, venue, title, state, tally } = plan;
  const [now] = useState(() => new Date());
  const retunes = retunedAt(plan).length;
  const isAbroad = stop.country !== null && stop.country !== 'US';

  function go(): void {
    if (venue)
      router.navigate(
        `/advisory/${venue.id}/plan?show=${encodeURIComponent(open.show.id)}&stop=${encodeURIComponent(stop.id)}`,
      );
    else if (isAbroad) router.navigate(`/rules/${stop.country}`);
    else onEdit(stop.id);
  }

  return (
    <View testID={`stop-${title}`} style={[styles.row, { borderColor: useColors().rule }]}>
      <Row align="flex-start">
        <Touchable role="link" style={styles.words} onPress={go}>
          <Text variant="strong">{`${open.review.stops.indexOf(plan) + 1}. ${title}`}</Text>
          <Row wrap style={styles.facts}>
            {stop.date && <Text variant="label">{formatRecentDate(stop.date, now)}</Text>}
            <Verdict text={state} tone={toneAt(plan)} />
            {isHard(plan) && <Chip label="Hard stop" />}
            {retunes > 0 && <Chip kind="accent" label={countOf(retunes, 'retune')} />}
            {(isAbroad || tally.unsafe > 0) && (
              <Text variant="label" color="accent">
                {isAbroad ? 'See Region Rules' : 'Repair this stop'}
              </Text>
            )}
          </Row>
        </Touchable>
        <Button kind="plain" label="Edit" aria-label={`Edit ${title}`} onPress={() => onEdit(stop.id)} />
      </Row>
      {isHard(plan) && <Advice open={open} plan={plan} />}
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
  facts: { rowGap: SPACE.xs },
  advice: { marginTop: -SPACE.xs, paddingBottom: SPACE.md - 2 },
});
