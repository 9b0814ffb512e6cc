import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PublicSafetyUser, Station } from '@/core/advisory/advisory';
import type { Outlook } from '@/core/outlook/outlook';
import { describePublicSafety, stationFigures, stationTitle } from '@/core/advisory/stationText';
import { Column } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

interface Props {
  transmitter: Station | PublicSafetyUser;
  outlook: Outlook;
  onPick: (station: Station) => void;
}

export function TransmitterItem({ transmitter, outlook, onPick }: Props): ReactElement {
  const { units } = outlook.viewpoint;
  const channel = (
    <Column gap="none" align="center" style={styles.channel}>
      <Text variant="overline" color="muted">
        TV
      </Text>
      <Text variant="title">{transmitter.channel}</Text>
    </Column>
  );
  return transmitter.service === 'Other' ? (
    <ListItem
      leading={channel}
      title={`Public safety: ${transmitter.area}`}
      detail={describePublicSafety(transmitter, units)}
    />
  ) : (
    <ListItem
      leading={channel}
      title={stationTitle(transmitter)}
      detail={stationFigures(transmitter, outlook.estimate, units)}
      onPress={() => onPick(transmitter)}
    />
  );
}

const styles = StyleSheet.create({ channel: { minWidth: SPACE.xl + SPACE.sm } });
