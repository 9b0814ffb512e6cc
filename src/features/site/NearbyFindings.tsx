import { useState, type ReactElement } from 'react';
import { SURROUNDINGS_NAMES } from '@/core/advisory/venue';
import { formatDate, formatDistance } from '@/core/base/format';
import type { Outlook } from '@/core/outlook/outlook';
import { findingsAt } from '@/core/outlook/prospects';
import { channelRuns } from '@/core/regions/channels';
import { markInTheWay, overruledChannels, withOffer, withoutOffer, type Offer } from '@/core/survey/offers';
import { EMPTY_SURVEY } from '@/core/survey/survey';
import type { Neighbour } from '@/state/useNearbyOffers';
import { useChangeVenue } from '@/state/useVenue';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Column, Row, Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { notifyWithUndo } from '@/ui/toast';
import { channelsFound } from './channelsFound';

const SAME_PLACE_KM = 0.08;

function wordsFor(offer: Offer, outlook: Outlook): { title: string; detail: string } {
  switch (offer.kind) {
    case 'mark': {
      const { channel, state, markedAt, takenFrom } = offer.mark;
      return {
        title: `TV ${channel} ${state}`,
        detail: `Marked ${formatDate(markedAt)}${takenFrom ? ` at ${takenFrom}` : ''}`,
      };
    }
    case 'scan': {
      const { name, scannedAt } = offer.scan;
      const findings = findingsAt({ ...outlook.venue, survey: withOffer(EMPTY_SURVEY, offer, scannedAt) });
      const { clear, busy } = channelsFound({ ...outlook, findings });
      const found = [clear && `${clear} clear`, busy && `${busy} busy`];
      return {
        title: name,
        detail: [`Scanned ${formatDate(scannedAt)}`, ...found].filter(Boolean).join(' · '),
      };
    }
    case 'note':
      return { title: `Note of ${formatDate(offer.note.writtenAt)}`, detail: offer.note.text };
  }
}

function keyOf(offer: Offer): string {
  if (offer.kind === 'scan') return offer.scan.id;
  return offer.kind === 'mark' ? `${offer.mark.channel} ${offer.mark.markedAt}` : offer.note.writtenAt;
}

interface RowProps {
  offer: Offer;
  outlook: Outlook;
  onTake: () => unknown;
}

function OfferRow({ offer, outlook, onTake }: RowProps): ReactElement {
  // Worded once, as that means judging a whole scan.
  const [{ title, detail }] = useState(() => wordsFor(offer, outlook));
  const own = markInTheWay(outlook.venue.survey, offer);
  const trailing = own ? (
    <Text variant="label">{`Marked ${own.state} here`}</Text>
  ) : (
    <Button label="Take" aria-label={`Take ${title} from ${offer.from}`} onPress={onTake} />
  );
  return <ListItem title={title} detail={detail} trailing={trailing} />;
}

interface Props {
  outlook: Outlook;
  neighbours: Neighbour[];
  beforeChange: () => Promise<void> | undefined;
}

/** What was found at other venues nearby, to be taken one by one. */
export function NearbyFindings({ outlook, neighbours, beforeChange }: Props): ReactElement {
  const { venue, findings, viewpoint } = outlook;
  const changeVenue = useChangeVenue();
  const [asking, setAsking] = useState<{ offer: Offer; channels: number[] }>();

  async function take(offer: Offer): Promise<void> {
    setAsking(undefined);
    await beforeChange();
    await changeVenue(venue.id, ({ survey }) => ({
      survey: withOffer(survey, offer, new Date().toISOString()),
    }));
    notifyWithUndo(`Took a ${offer.kind} from ${offer.from}`, async () => {
      await beforeChange();
      await changeVenue(venue.id, ({ survey }) => ({ survey: withoutOffer(survey, offer, venue.survey) }));
    });
  }

  async function consider(offer: Offer): Promise<void> {
    const survey = withOffer(venue.survey, offer, new Date().toISOString());
    const channels = overruledChannels(findings, findingsAt({ ...venue, survey }));
    if (channels.length > 0) setAsking({ offer, channels });
    else await take(offer);
  }

  return (
    <Section title="Found nearby" gap="md" testID="nearby">
      <Text variant="small" color="muted">
        None of this counts here until you take it.
      </Text>
      {neighbours.map(({ venue: { id, name, surroundings }, awayKm, offers }) => (
        <Column key={id} gap="none">
          <Row wrap align="baseline" style={{ rowGap: 0, paddingBottom: SPACE.sm }}>
            <Text variant="heading" level={3}>
              {name}
            </Text>
            <Text variant="label" color="muted">
              {`${awayKm < SAME_PLACE_KM ? 'Same place' : formatDistance(awayKm, viewpoint.units)} · ${SURROUNDINGS_NAMES[surroundings]}`}
            </Text>
          </Row>
          {offers.map((offer) => (
            <OfferRow key={keyOf(offer)} offer={offer} outlook={outlook} onTake={() => consider(offer)} />
          ))}
        </Column>
      ))}
      {asking && (
        <Dialog title="Overrule what was found here?" onClose={() => setAsking(undefined)}>
          <Text>{`This ${asking.offer.kind} from ${asking.offer.from} disagrees on TV ${channelRuns(asking.channels)}.`}</Text>
          <Button kind="primary" label="Take it anyway" onPress={() => take(asking.offer)} />
        </Dialog>
      )}
    </Section>
  );
}
