import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { countOf, formatDate } from '@/core/base/format';
import type { Outlook } from '@/core/outlook/outlook';
import { useNearbyOffers } from '@/state/useNearbyOffers';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { DeafScanNotice } from './DeafScanNotice';

/** What the top of an advisory says about the site. */
export function SiteNotices({ outlook: { venue, findings } }: { outlook: Outlook }): ReactElement {
  const { scans, note } = venue.survey;
  const doubted = scans.filter(({ id }) => findings.doubtedScanIds.includes(id));
  const neighbours = useNearbyOffers(venue);
  const offerCount = neighbours.flatMap(({ offers }) => offers).length;
  const source = neighbours.length === 1 ? 'a nearby venue' : 'nearby venues';
  return (
    <>
      {doubted.length > 0 && <DeafScanNotice venueId={venue.id} scans={doubted} />}
      {note && <Notice message={`Note of ${formatDate(note.writtenAt)}: ${note.text}`} />}
      {offerCount > 0 && (
        <Button
          kind="plain"
          icon="pin"
          label={`${countOf(offerCount, 'finding')} from ${source}`}
          onPress={() => router.navigate(`/advisory/${venue.id}/site?at=nearby`)}
        />
      )}
    </>
  );
}
