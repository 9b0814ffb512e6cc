import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Estimate } from '@/core/advisory/advisory';
import { formatDate } from '@/core/format';
import type { SavedEntry } from '@/storage/summaries';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { notifyError } from '@/ui/toast';
import { Touchable, type Action } from '@/ui/Touchable';
import { CountChips } from '../shared/CountChips';

const SWIPE_WIDTH = 140;

/** The line under an entry's name. */
export function describeEntry({ name, createdAt, summary }: SavedEntry): string {
  if (!summary) return 'Damaged. Restore a backup, or delete it.';
  return [
    name !== summary.place.label && summary.place.label,
    formatDate(createdAt),
    summary.hasPlan && 'plan',
    summary.hasFindings && 'site findings',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  entry: SavedEntry;
  estimate: Estimate;
  onRename: Action;
  onDelete: () => Promise<void>;
  /** Given when the bundled data is newer than the entry's. */
  onRunAgain?: Action;
}

export function SavedItem({ entry, estimate, onRename, onDelete, onRunAgain }: Props): ReactElement {
  const { ground, panel, rule } = useColors();
  const { id, name, summary } = entry;
  // In a browser, letting go of a swipe also counts as a click.
  const swiping = useRef(false);
  const behind = (): ReactElement => (
    <View aria-hidden style={[styles.behind, { backgroundColor: panel }]}>
      <Text variant="strong">Delete</Text>
    </View>
  );
  return (
    <ReanimatedSwipeable
      renderRightActions={behind}
      rightThreshold={SWIPE_WIDTH}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => void onDelete().catch(notifyError)}
    >
      <View style={[styles.item, { backgroundColor: ground, borderColor: rule }]} testID={`saved-${name}`}>
        <Touchable onPress={() => swiping.current || router.navigate(`/advisory/${id}`)}>
          <Column gap="xs">
            <Text variant="heading">{name}</Text>
            <Text variant="small" color="muted">
              {describeEntry(entry)}
            </Text>
            {summary && <CountChips counts={summary.counts[estimate]} />}
          </Column>
        </Touchable>
        <Row wrap gap="none" style={styles.actions}>
          <Button kind="plain" label="Rename" aria-label={`Rename ${name}`} onPress={onRename} />
          <Button kind="plain" label="Delete" aria-label={`Delete ${name}`} onPress={onDelete} />
          {onRunAgain && (
            <Button
              kind="plain"
              icon="refresh"
              label="Run again"
              aria-label={`Run again ${name}`}
              onPress={onRunAgain}
            />
          )}
        </Row>
      </View>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  item: { borderTopWidth: 1, paddingTop: SPACE.md },
  actions: { columnGap: SPACE.xl },
  behind: { width: SWIPE_WIDTH + SPACE.xl, alignItems: 'center', justifyContent: 'center' },
});
