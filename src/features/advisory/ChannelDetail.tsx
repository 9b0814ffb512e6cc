import type { ReactElement } from 'react';
import { publicSafetyUsersOf, stationsOf } from '@/core/advisory/advisory';
import type { Outlook } from '@/core/outlook/outlook';
import { NOTE_FOR_CAUSE } from '@/core/notes/noteIds';
import type { ChannelRow } from '@/core/outlook/rows';
import { describePublicSafety, stationFigures, stationTitle } from '@/core/advisory/stationText';
import { ListItem } from '@/ui/ListItem';
import { Panel } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { NoteLink } from '../shared/NoteLink';
import { MarkControl } from '../site/MarkControl';
import { openStation } from '../station/links';

interface Props {
  row: ChannelRow;
  outlook: Outlook;
  /** Called before another screen opens. */
  onLeave?: () => void;
}

/** Why a channel has its rating: everyone on it, strongest first. */
export function ChannelDetail({ row, outlook, onLeave }: Props): ReactElement {
  const { venue, estimate, viewpoint } = outlook;
  const { advisory } = venue;
  const onChannel = ({ channel }: { channel: number }): boolean => channel === row.channel;
  const users = publicSafetyUsersOf(advisory).filter(onChannel);
  const stations = stationsOf(advisory)
    .filter(onChannel)
    .sort((a, b) => b.levelsDbm[estimate] - a.levelsDbm[estimate]);
  return (
    <Panel gap="none" style={{ marginBottom: SPACE.md }} testID={`detail-${row.channel}`}>
      {(row.permission !== 'barred' || row.mark) && <MarkControl venueId={venue.id} row={row} />}
      <NoteLink note={NOTE_FOR_CAUSE[row.cause.kind]} label="Field Note on this reason" onLeave={onLeave} />
      {users.map((user) => (
        <ListItem
          key={user.id}
          title={`Public safety: ${user.area}`}
          detail={describePublicSafety(user, viewpoint.units)}
        />
      ))}
      {stations.map((station) => (
        <ListItem
          key={station.id}
          title={stationTitle(station)}
          detail={stationFigures(station, estimate, viewpoint.units)}
          onPress={() => {
            onLeave?.();
            openStation(venue.id, station.id);
          }}
        />
      ))}
      {stations.length === 0 && (
        <Text variant="small" color="muted">
          No TV station is listed on this channel within range.
        </Text>
      )}
    </Panel>
  );
}
