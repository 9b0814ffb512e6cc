import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Outlook } from '@/core/outlook/outlook';
import { isAboveTv } from '@/core/regions/channels';
import { RatingChip, RatingShape } from '@/ui/Chip';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { MarkControl } from './MarkControl';

interface Props {
  outlook: Outlook;
  /** The channel whose dialog is open. */
  chosen: number | undefined;
  onChoose: (channel: number | undefined) => void;
}

/** A key for each UHF TV channel that a mark can change. */
export function ChannelMarks({ outlook, chosen, onChoose }: Props): ReactElement {
  const { panel, text } = useColors();
  const rows = outlook.rows.filter(
    ({ channel, permission }) => !isAboveTv(channel) && permission !== 'barred',
  );
  const open = outlook.rows.find(({ channel }) => channel === chosen);
  return (
    <Row wrap gap="xs" align="stretch">
      {rows.map(({ channel, rating, mark }) => (
        <Touchable
          key={channel}
          aria-label={`Mark channel ${channel}, ${mark?.state ?? 'no mark'}, ${rating}`}
          onPress={() => onChoose(channel)}
          style={[styles.key, { backgroundColor: panel, borderColor: mark ? text : panel }]}
        >
          <Row gap="xs">
            <RatingShape rating={rating} />
            <Text variant="strong">{channel}</Text>
          </Row>
          {mark && <Text variant="label">{mark.state}</Text>}
        </Touchable>
      ))}
      {open && (
        <Dialog title={`Channel ${open.channel}`} closeLabel="Done" onClose={() => onChoose(undefined)}>
          <Row>
            <RatingChip rating={open.rating} />
          </Row>
          <Text>{open.reason}</Text>
          {open.permission !== 'barred' && <MarkControl venueId={outlook.venue.id} row={open} />}
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: {
    minWidth: 62,
    minHeight: 52,
    padding: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS,
  },
});
