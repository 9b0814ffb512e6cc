import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Outlook } from '@/core/outlook/outlook';
import { Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { useSendVenue } from '../backup/useSend';
import { NoteLink } from '../shared/NoteLink';

/** The power limit, where to read more, and where to go from here. */
export function NextSteps({
  outlook: { venue, gear, answer, powerLimit },
}: {
  outlook: Outlook;
}): ReactElement {
  const sendVenue = useSendVenue();
  return (
    <View>
      <Row wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
        <Text variant="label" color="muted">
          {powerLimit}
        </Text>
        {answer.channels.length > 0 ? (
          <NoteLink note="reach" label="About reach" />
        ) : (
          <NoteLink note="contours" label="The rule" />
        )}
      </Row>
      {gear.length === 0 && (
        <ListItem icon="plus" title="Add your gear" onPress={() => router.navigate('/gear/new')} />
      )}
      <ListItem
        icon="gear"
        title="Which band should I bring?"
        onPress={() => router.navigate(`/advisory/${venue.id}/bands`)}
      />
      <ListItem icon="share" title="Send to a colleague’s app" onPress={() => sendVenue(venue)} />
    </View>
  );
}
