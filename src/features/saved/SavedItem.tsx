import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Settings } from '@/core/outlook/settings';
import { formatDate } from '@/core/base/format';
import type { SavedEntry } from '@/storage/summaries';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { SwipeToDelete } from '@/ui/SwipeToDelete';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { notifyError } from '@/ui/toast';
import { Touchable } from '@/ui/Touchable';
import { describeCounts } from '@/core/outlook/outlook';
import type { RunRequest } from '@/state/useRunAdvisory';
import { useDeleteSaved } from './useDeleteSaved';

/** The line under an entry's name. */
export function describeEntry({ name, runAt, summary }: SavedEntry): string {
  if (!summary) return 'Damaged. Restore a backup, or delete it.';
  return [
    name !== summary.place.label && summary.place.label,
    formatDate(runAt),
    summary.hasSurvey && 'site findings',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  entry: SavedEntry;
  estimate: Settings['model'];
  onRename: (entry: SavedEntry) => void;
  /** Given when the bundled data is newer than the entry's. */
  onRunAgain?: (request: RunRequest) => void;
}

export const SavedItem = memo(function SavedItem({
  entry,
  estimate,
  onRename,
  onRunAgain,
}: Props): ReactElement {
  const { rule } = useColors();
  const deleteSaved = useDeleteSaved();
  const { id, name, summary } = entry;
  return (
    <SwipeToDelete onDelete={() => void deleteSaved(id).catch(notifyError)}>
      <View style={[styles.item, { borderColor: rule }]} testID={`saved-${name}`}>
        <Touchable style={styles.summary} onPress={() => router.navigate(`/advisory/${id}`)}>
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="muted">
            {describeEntry(entry)}
          </Text>
          {summary && <Text variant="small">{describeCounts(summary.counts[estimate])}</Text>}
        </Touchable>
        <Row wrap gap="none" style={styles.actions}>
          <Button kind="plain" label="Rename" aria-label={`Rename ${name}`} onPress={() => onRename(entry)} />
          <Button kind="plain" label="Delete" aria-label={`Delete ${name}`} onPress={() => deleteSaved(id)} />
          {summary && onRunAgain && (
            <Button
              kind="plain"
              icon="refresh"
              label="Run again"
              aria-label={`Run again ${name}`}
              onPress={() => onRunAgain({ place: summary.place, venueId: id })}
            />
          )}
        </Row>
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  item: { borderTopWidth: 1, paddingTop: SPACE.md },
  summary: { gap: SPACE.xs },
  actions: { columnGap: SPACE.xl },
});
