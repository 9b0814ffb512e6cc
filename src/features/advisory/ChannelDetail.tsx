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

/** Why a channel has its rating: everyone on it, strongest first. */
export function ChannelDetail({ row, outlook }: { row: ChannelRow; outlook: Outlook }): ReactElement {
  const { advisory, estimate, viewpoint } = outlook;
  const onChannel = ({ channel }: { channel: number }): boolean => channel === row.channel;
  const users = publicSafetyUsersOf(advisory).filter(onChannel);
  const stations = stationsOf(advisory)
    .filter(onChannel)
    .sort((a, b) => b.levelsDbm[estimate] - a.levelsDbm[estimate]);
  return (
    <Panel gap="none" style={{ marginBottom: SPACE.md }} testID={`detail-${row.channel}`}>
      {row.usableKhz.length > 0 && !row.offLimits && <MarkControl advisoryId={advisory.id} row={row} />}
      <NoteLink note={NOTE_FOR_CAUSE[row.cause.kind]} label="Field Note on this reason" />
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
          onPress={() => openStation(advisory.id, station.id)}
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
