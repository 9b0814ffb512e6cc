import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Venue } from '@/core/advisory/venue';
import { formatRecentDate } from '@/core/base/format';
import { cautionsOf } from '@/core/outlook/cautions';
import { hasFindings } from '@/core/survey/survey';
import { useOutlook } from '@/state/useOutlook';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ReachStrip } from '../shared/ReachStrip';
import { SurroundingsControl } from '../shared/SurroundingsControl';
import { UnitsThatFit } from './UnitsThatFit';

const STRIP_HEIGHT = 48;

export const ComparedVenue = memo(function ComparedVenue({ venue }: { venue: Venue }): ReactElement {
  const { rule } = useColors();
  const outlook = useOutlook(venue);
  const [now] = useState(() => new Date());
  const cautions = cautionsOf(outlook, now);
  const { answer, rows, gear } = outlook;
  return (
    <Column style={{ borderTopWidth: 1, borderColor: rule }} testID={`compare-${venue.name}`}>
      <Column gap="none">
        <Touchable
          covers
          role="link"
          style={styles.heading}
          onPress={() => router.navigate(`/advisory/${venue.id}`)}
        >
          <Text grow variant="heading">
            {venue.name}
          </Text>
          <Text variant="label" color="muted">
            {formatRecentDate(venue.advisory.createdAt, now) +
              (hasFindings(venue.survey) ? ' · site findings' : '')}
          </Text>
          <Icon name="next" size={16} />
        </Touchable>
        <Text variant="strong">{answer.sentence}</Text>
        <Text variant="small" color="muted">
          {answer.detail}
        </Text>
        {gear.length > 0 && <UnitsThatFit outlook={outlook} />}
      </Column>
      <ReachStrip prospects={rows} named={answer.channels} height={STRIP_HEIGHT} />
      <SurroundingsControl venue={venue} />
      {cautions.length > 0 && (
        <Text variant="small" color="muted">
          {cautions.join('\n')}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
});
