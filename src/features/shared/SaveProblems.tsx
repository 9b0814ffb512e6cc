import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import type { VenueProps } from './VenueRoute';
import { useSaveNow } from '@/state/useVenue';

/** Says when a result is not saved, or its survey could not be read. */
export function SaveProblems({ venue }: VenueProps): ReactElement | null {
  const saveNow = useSaveNow();
  const { unsaved, surveyDamaged } = venue;

  if (unsaved) {
    return (
      <Notice kind="warning" title="Not saved" message={unsaved.message}>
        <Row wrap>
          {unsaved.isFull && (
            <Button
              label="Choose what to delete"
              onPress={() => router.navigate(`/advisory/${venue.id}/make-room`)}
            />
          )}
          <Button label="Save now" onPress={() => saveNow(venue)} />
        </Row>
      </Notice>
    );
  }
  if (!surveyDamaged) return null;
  return (
    <Notice
      kind="warning"
      message="The site findings of this venue couldn’t be read. Restore a backup, or enter them again."
    />
  );
}
