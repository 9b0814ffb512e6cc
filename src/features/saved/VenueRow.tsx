import { useQueryClient } from '@tanstack/react-query';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SURROUNDINGS_NAMES } from '@/core/advisory/venue';
import { briefAnswer } from '@/core/outlook/answer';
import { describeCounts } from '@/core/outlook/outlook';
import { barsOf } from '@/core/outlook/strip';
import { useGear } from '@/state/useGear';
import type { RunRequest } from '@/state/useRunAdvisory';
import { useSettings } from '@/state/useSettings';
import { useStopReview, type StopIds } from '@/state/useStopReview';
import { useStore } from '@/state/useStore';
import { useOpenVenue, venueQuery } from '@/state/useVenue';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { FONTS, SPACE } from '@/ui/theme';
import { Verdict } from '@/ui/Verdict';
import { useSendVenue } from '../backup/useSend';
import { ReachBars } from '../shared/ReachBars';
import { RenameDialog } from '../shared/RenameDialog';
import { whereAndWhen } from '../shared/savedWords';
import type { VenueItem } from './savedItems';
import { SavedRow } from './SavedRow';
import { useDeleteVenue } from './useDeleteVenue';

const STRIP_HEIGHT = 20;

function PlanState({ plan, isInView }: { plan: StopIds; isInView: boolean }): ReactElement {
  const { review, error } = useStopReview(plan, isInView);
  if (!review) return <Verdict text={error ? 'Plan unreadable' : 'Checking plan…'} tone={null} />;
  // A line breaks only between its parts.
  const state = review.state.replace(/([^·]) /g, '$1\u00a0');
  return review.tally.unsafe > 0 ? <Verdict text={state} tone="poor" /> : <>{state}</>;
}

interface Props {
  item: VenueItem;
  /** It has a plan, and is in view. */
  reviewsPlan: boolean;
  /** This build has newer FCC data. */
  isOutdated: boolean;
  onRunAgain: (request: RunRequest) => void;
}

export const VenueRow = memo(function VenueRow({
  item,
  reviewsPlan,
  isOutdated,
  onRunAgain,
}: Props): ReactElement {
  const { id, name, entry, plan } = item;
  const { summary } = entry;
  const store = useStore();
  const client = useQueryClient();
  const { items: gear } = useGear();
  const { model } = useSettings();
  const openVenue = useOpenVenue();
  const sendVenue = useSendVenue();
  const deletion = useDeleteVenue();
  const [renaming, setRenaming] = useState(false);
  const brief = useMemo(
    () => summary && { answer: briefAnswer(summary.prospects, gear), bars: barsOf(summary.prospects) },
    [summary, gear],
  );
  return (
    <>
      <SavedRow
        name={name}
        onOpen={() => openVenue(id)}
        onRename={() => setRenaming(true)}
        onDelete={() => deletion.start(entry)}
        actions={[
          summary !== undefined && {
            label: 'Run again',
            detail: `${isOutdated ? 'With newer FCC data. ' : ''}Its name, findings and plan stay.`,
            icon: 'refresh',
            onPress: () => onRunAgain({ place: summary.place, venueId: id }),
          },
          summary !== undefined && {
            label: 'Send to a colleague’s app',
            icon: 'share',
            onPress: async () => sendVenue(await client.fetchQuery(venueQuery(store, id))),
          },
        ]}
      >
        {brief && (
          <>
            <Text variant="label">
              {`${SURROUNDINGS_NAMES[entry.surroundings]} · `}
              <Verdict {...brief.answer} />
              {plan && ' · '}
              {plan && <PlanState plan={plan} isInView={reviewsPlan} />}
            </Text>
            <View style={styles.strip}>
              <ReachBars bars={brief.bars} height={STRIP_HEIGHT} />
            </View>
          </>
        )}
        <Row wrap gap="md" style={{ rowGap: 0 }}>
          <Text variant="label" color="muted" style={styles.smallPrint}>
            {whereAndWhen(entry) + (isOutdated ? ' · older FCC data' : '')}
          </Text>
          {summary && (
            <Text variant="label" color="muted" style={styles.smallPrint}>
              {describeCounts(summary.counts[model])}
            </Text>
          )}
        </Row>
      </SavedRow>
      {renaming && <RenameDialog id={id} name={name} onClose={() => setRenaming(false)} />}
      {deletion.dialog}
    </>
  );
});

const styles = StyleSheet.create({
  strip: { maxWidth: 320, paddingVertical: SPACE.xs },
  smallPrint: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 16 },
});
