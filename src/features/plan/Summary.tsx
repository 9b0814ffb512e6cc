import { router } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SURROUNDINGS_NAMES, type Venue } from '@/core/advisory/venue';
import { formatDate } from '@/core/base/format';
import { unique } from '@/core/base/lists';
import { prospectsAt } from '@/core/outlook/prospects';
import type { GroupReview } from '@/core/plan/review/lines';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ReachStrip } from '../shared/ReachStrip';
import type { PlannerProps } from './planner';

/** Low enough to leave a phone room for ten units. */
const PHONE_STRIP_HEIGHT = 48;

const Carriers = memo(function Carriers({
  venue,
  groups,
}: {
  venue: Venue;
  groups: GroupReview[];
}): ReactElement {
  const prospects = useMemo(() => prospectsAt(venue), [venue]);
  const tunings = groups.flatMap(({ lines }) => lines.flatMap(({ tuning }) => tuning ?? []));
  const size = useIsWide()
    ? { hasKey: true, gear: unique(groups.flatMap(({ item, act }) => (act ? [] : item))) }
    : { height: PHONE_STRIP_HEIGHT };
  return (
    <ReachStrip
      {...size}
      prospects={prospects}
      named={tunings.flatMap(({ channel }) => channel ?? [])}
      carriers={tunings.map(({ frequencyKhz, problem, tone }) => ({
        frequencyKhz,
        tone: problem ? tone : undefined,
      }))}
    />
  );
});

function StopRow({ planner: { review, plan } }: PlannerProps): ReactElement {
  const { date } = plan.stop;
  const position = `Stop ${review.stops.indexOf(plan) + 1} of ${review.stops.length}`;
  return (
    <Touchable role="link" style={styles.stop} onPress={() => router.dismissTo(`/show/${review.show.id}`)}>
      <Text variant="label" color="accent" numberOfLines={1}>
        {[position, date && formatDate(date), review.title].filter(Boolean).join(' · ')}
      </Text>
      <Icon name="next" color="accent" size={14} />
    </Touchable>
  );
}

interface Props extends PlannerProps {
  onRetunes: () => void;
  /** Left out when there are no options, or they are on the page already. */
  onOptions?: () => void;
}

/** The plan's state in a line, its carriers on the strip, and what there is to do. */
export function Summary({ planner, onRetunes, onOptions }: Props): ReactElement {
  const { plan, review, venue } = planner;
  const isWide = useIsWide();
  const isRetuned = plan.groups.every(({ lines }) =>
    lines.every(({ fromKhz, dialled }) => !fromKhz || dialled),
  );
  return (
    <Column gap="xs">
      <View>
        {review.stops.length > 1 && <StopRow planner={planner} />}
        <Text variant="label" color="muted">
          {[plan.title, SURROUNDINGS_NAMES[venue.surroundings], plan.revision].join(' · ')}
        </Text>
        <Text variant={isWide ? 'title' : 'heading'} level={2} aria-live="polite" testID="plan-state">
          {plan.state}
        </Text>
      </View>
      {(isWide || plan.tally.tuned > 0 || plan.tally.needChoice === 0) && (
        <Carriers venue={venue} groups={plan.groups} />
      )}
      {(plan.retunes || onOptions) && (
        <Row wrap>
          {plan.retunes && (
            <Button grow icon={isRetuned ? 'check' : undefined} label={plan.retunes} onPress={onRetunes} />
          )}
          {onOptions && <Button grow label="See options" onPress={onOptions} />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginVertical: -SPACE.sm, zIndex: 1 },
});
