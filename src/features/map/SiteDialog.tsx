import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Station } from '@/core/advisory/advisory';
import type { Outlook } from '@/core/outlook/outlook';
import { Dialog } from '@/ui/Dialog';
import { TransmitterItem } from './TransmitterItem';

interface Props {
  stations: Station[];
  outlook: Outlook;
  onPick: (station: Station) => void;
  onClose: () => void;
}

/** The stations of a cluster that no zoom can part, in channel order. */
export function SiteDialog({ stations, outlook, onPick, onClose }: Props): ReactElement {
  return (
    <Dialog title={`${stations.length} stations at this site`} closeLabel="Close" onClose={onClose}>
      <View testID="site-list">
        {[...stations]
          .sort((a, b) => a.channel - b.channel)
          .map((station) => (
            <TransmitterItem key={station.id} transmitter={station} outlook={outlook} onPick={onPick} />
          ))}
      </View>
    </Dialog>
  );
}
