import type { ReactElement } from 'react';
import type { NamedBlock } from '@/core/gear/distinctBlocks';
import type { Outlook } from '@/core/outlook/outlook';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { ChannelDetail } from './ChannelDetail';
import { ChannelFacts } from './ChannelItem';

interface Props {
  channel: number;
  outlook: Outlook;
  blocks: NamedBlock[];
  /** Undefined closes it. */
  onPick: (channel?: number) => void;
}

/** One channel's row, opened over the page so that the page stays put. A bar is narrow, so its neighbours are a tap away. */
export function ChannelDialog({ channel, outlook, blocks, onPick }: Props): ReactElement {
  const rows = [...outlook.vhfRows, ...outlook.rows];
  const index = rows.findIndex((row) => row.channel === channel);
  const close = (): void => onPick();
  return (
    <Dialog title={outlook.venue.name} closeLabel="Close" onClose={close}>
      <ChannelFacts showAll row={rows[index]} blocks={blocks} />
      <Row>
        {index > 0 && (
          <Button grow repeats icon="back" label={`TV ${channel - 1}`} onPress={() => onPick(channel - 1)} />
        )}
        {index < rows.length - 1 && (
          <Button grow repeats icon="next" label={`TV ${channel + 1}`} onPress={() => onPick(channel + 1)} />
        )}
      </Row>
      <ChannelDetail row={rows[index]} outlook={outlook} onLeave={close} />
    </Dialog>
  );
}
