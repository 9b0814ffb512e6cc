import { useState, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { Advisory } from '@/core/advisory/advisory';
import { countOf } from '@/core/base/format';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface Props extends Pick<Advisory, 'transmitters'> {
  /** Undefined shows every channel. */
  value: number | undefined;
  onChange: (channel: number | undefined) => void;
}

function ChannelGrid({ transmitters, value, onChange }: Props): ReactElement {
  const { accent, accentWash, panel } = useColors();
  const channels = [...new Set(transmitters.map(({ channel }) => channel))].sort((a, b) => a - b);
  return (
    <Row wrap role="radiogroup" aria-label="Channel" align="stretch">
      {[undefined, ...channels].map((channel) => {
        const chosen = channel === value;
        const onChannel = transmitters.filter((each) => !channel || each.channel === channel);
        const count = onChannel.filter(({ service }) => service !== 'Other').length;
        const users = count === 0 && channel ? 'public safety' : countOf(count, 'station');
        return (
          <Touchable
            key={channel ?? 'all'}
            role="radio"
            aria-checked={chosen}
            aria-label={`${channel ? `TV ${channel}` : 'All channels'}, ${users}`}
            onPress={() => onChange(channel)}
            style={[
              styles.cell,
              { backgroundColor: chosen ? accentWash : panel, borderColor: chosen ? accent : panel },
            ]}
          >
            <Text variant="heading" color={chosen ? 'accent' : 'text'}>
              {channel ? `TV ${channel}` : 'All'}
            </Text>
            <Text variant="label" color="muted">
              {users}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function ChannelFilter({
  transmitters,
  value,
  onChange,
  style,
}: Props & { style: ViewStyle }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function choose(channel: number | undefined): void {
    setIsOpen(false);
    onChange(channel);
  }

  return (
    <>
      <Button
        icon="down"
        style={style}
        label={value ? `TV ${value} only` : 'All channels'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Filter by channel" onClose={() => setIsOpen(false)}>
          <ChannelGrid transmitters={transmitters} value={value} onChange={choose} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: '31%', alignItems: 'center', padding: SPACE.xs, borderWidth: 1.5, borderRadius: RADIUS },
});
