import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GearOutlook } from '@/core/outlook/gearOutlook';
import type { Outlook } from '@/core/outlook/outlook';
import { Icon, type IconName } from '@/ui/Icon';
import { Later } from '@/ui/Later';
import { drawnWhenNear, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { FONTS, SPACE, TOUCH_SIZE, useColors } from '@/ui/theme';
import { Touchable, type Action } from '@/ui/Touchable';
import { toneColor, Verdict } from '@/ui/Verdict';

/** As many as show under the answer. */
const FIRST_LINES = 4;

interface Props {
  gear: GearOutlook;
  /** False where a later line says the same. */
  saysNote?: boolean;
  /** Set for a line that opens in place. */
  expanded?: boolean;
  onPress: Action;
}

/** Where one gear item can tune, and how well. */
export function GearLine({
  gear: { item, line, needsOptions },
  saysNote = true,
  expanded,
  onPress,
}: Props): ReactElement {
  const chevron: IconName = expanded === undefined ? 'next' : expanded ? 'up' : 'down';
  return (
    <Touchable
      onPress={onPress}
      aria-expanded={expanded}
      style={[styles.line, { borderColor: useColors().rule }]}
      testID={`gear-line-${item.nickname}`}
    >
      <Row wrap style={styles.row}>
        <Text variant="strong" style={styles.name}>
          {item.nickname}
        </Text>
        <Text variant="strong" color={line.verdict ? 'text' : toneColor(line.tone)} style={styles.where}>
          {line.where}
        </Text>
        <Row gap="xs" style={styles.verdict}>
          {line.verdict && <Verdict text={line.verdict} tone={line.tone} />}
          {needsOptions && expanded === undefined && (
            <Text variant="label" color="accent">
              See options
            </Text>
          )}
          <Icon name={chevron} size={14} />
        </Row>
      </Row>
      {saysNote && line.note && (
        <Text variant="small" color="muted">
          {line.note}
        </Text>
      )}
    </Touchable>
  );
}

export function GearLines({
  outlook,
  onPick,
}: {
  outlook: Outlook;
  onPick: (channel: number) => void;
}): ReactElement {
  function open({ item, best, pieces, needsOptions }: GearOutlook): void {
    if (best[0]?.permission === 'allowed') onPick(best[0].channel);
    else if (needsOptions) router.navigate(`/advisory/${outlook.venue.id}/plan?options=1`);
    else router.navigate(pieces ? `/advisory/${outlook.venue.id}/plan` : `/gear/${item.id}`);
  }
  const lines = outlook.gear.map((gear, index) => (
    <GearLine
      key={gear.item.id}
      gear={gear}
      saysNote={outlook.gear.slice(index + 1).every(({ line }) => line.note !== gear.line.note)}
      onPress={() => open(gear)}
    />
  ));
  return (
    <View>
      {lines.slice(0, FIRST_LINES)}
      {lines.length > FIRST_LINES && (
        <Later>
          {lines.slice(FIRST_LINES).map((line) => (
            <View key={line.key} style={drawnWhenNear(TOUCH_SIZE)}>
              {line}
            </View>
          ))}
        </Later>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: 1, paddingVertical: SPACE.sm + 2, justifyContent: 'center', gap: 2 },
  row: { rowGap: 0 },
  name: { fontFamily: FONTS.bold, minWidth: 64, flexShrink: 1 },
  verdict: { marginLeft: 'auto' },
  where: { flexGrow: 1 },
});
