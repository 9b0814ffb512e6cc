import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { tunesVhf, type Outlook } from '@/core/outlook/outlook';
import { PERMISSION_NAMES, PERMISSIONS, toneOf, verdictOf } from '@/core/outlook/prospects';
import type { ChannelRow } from '@/core/outlook/rows';
import { isUhfTv, isVhf } from '@/core/regions/channels';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Verdict } from '@/ui/Verdict';

const KEYS_ACROSS = { narrow: 4, wide: 7 };
const HALF_GAP = SPACE.xs / 2;

function Key({ row, onPress }: { row: ChannelRow; onPress: () => void }): ReactElement {
  const { panel, text } = useColors();
  const { channel, mark, permission } = row;
  return (
    <Touchable
      aria-label={`Mark TV ${channel}: ${verdictOf(row)}${mark ? `, marked ${mark.state}` : ''}`}
      onPress={onPress}
      style={[styles.key, { backgroundColor: panel, borderColor: mark ? text : panel }]}
    >
      <Row gap="xs">
        <Text variant="strong">{`TV ${channel}`}</Text>
        {mark && <Icon name="edit" color="text" size={14} />}
      </Row>
      {/* The heading above has said the permission. */}
      {permission !== 'barred' && (
        <Verdict
          text={verdictOf({ ...row, permission: 'allowed' })}
          tone={permission === 'allowed' ? toneOf(row) : null}
        />
      )}
    </Touchable>
  );
}

interface Props {
  outlook: Outlook;
  onPick: (channel: number) => void;
}

/** A key for each TV channel that a mark can change or that has one, by permission. */
export function ChannelMarks({ outlook, onPick }: Props): ReactElement[] {
  const { fontScale } = useWindowDimensions();
  const across = Math.max(2, Math.floor(KEYS_ACROSS[useIsWide() ? 'wide' : 'narrow'] / fontScale));
  const hasVhf = tunesVhf(outlook);
  const rows = [...outlook.vhfRows, ...outlook.rows].filter(
    ({ channel, permission, mark }) =>
      mark || (permission !== 'barred' && (isVhf(channel) ? hasVhf : isUhfTv(channel))),
  );
  return PERMISSIONS.flatMap((permission) => {
    const alike = rows.filter((row) => row.permission === permission);
    if (alike.length === 0) return [];
    return (
      <Column key={permission} gap="xs">
        <Text variant="label" level={3}>
          {PERMISSION_NAMES[permission]}
        </Text>
        <Row wrap gap="none" align="stretch" style={{ margin: -HALF_GAP }}>
          {alike.map((row) => (
            <View
              key={row.channel}
              style={{ width: `${Math.floor(1000 / across) / 10}%`, padding: HALF_GAP }}
            >
              <Key row={row} onPress={() => onPick(row.channel)} />
            </View>
          ))}
        </Row>
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    paddingVertical: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS,
  },
});
