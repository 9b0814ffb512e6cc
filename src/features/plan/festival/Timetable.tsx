import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { groupsOf } from '@/core/base/lists';
import { inRunningOrder, standingOf } from '@/core/plan/festival/parts';
import { dayOf, formatClock, HOUR } from '@/core/plan/festival/setTimes';
import type { Act } from '@/core/plan/show';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Verdict } from '@/ui/Verdict';
import type { PlannerProps } from '../planner';

const MOST_TICKS = 4;

interface Props extends PlannerProps {
  onOpen: (act: Act) => void;
}

function Day({
  planner: { at, plan },
  acts,
  title,
  onOpen,
}: Props & { acts: Act[]; title: string }): ReactElement {
  const { accent, rule } = useColors();
  const { changeoverMinutes, zones } = at.show;
  const sets = acts.flatMap(({ set }) => set ?? []);
  const first = HOUR * Math.floor(((sets.at(0)?.fromMinute ?? 0) - changeoverMinutes) / HOUR);
  const last = Math.max(first + HOUR, ...sets.map(({ toMinute }) => toMinute));
  const tickMinutes = HOUR * Math.ceil((last - first) / HOUR / MOST_TICKS);
  const ticks = Array.from(
    { length: Math.ceil((last - first) / tickMinutes) },
    (_, index) => first + index * tickMinutes,
  );
  const span = ticks.length * tickMinutes;
  const across = (from: number, to: number): ViewStyle => ({
    left: `${(100 * (from - first)) / span}%`,
    width: `${(100 * (to - from)) / span}%`,
    backgroundColor: accent,
  });
  return (
    <View>
      <Row align="flex-end" style={styles.axis}>
        <Text variant="overline" color="muted" style={styles.words}>
          {title}
        </Text>
        <Row grow gap="none" aria-hidden>
          {sets.length > 0 &&
            ticks.map((minute) => (
              <Text
                key={minute}
                grow
                variant="label"
                color="muted"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {formatClock(minute)}
              </Text>
            ))}
        </Row>
      </Row>
      {acts.map((act) => {
        const { id, name, zone, set } = act;
        const times = set ? `${formatClock(set.fromMinute)}–${formatClock(set.toMinute)}` : 'All day';
        const { trouble } = standingOf(plan, ({ actId }) => actId === id);
        return (
          <Touchable
            key={id}
            testID="act"
            style={[styles.row, { borderColor: rule }]}
            onPress={() => onOpen(act)}
          >
            <View style={[styles.words, styles.padded]}>
              <Text variant="strong" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="label" color="muted">
                {zones.length > 1 ? `${times} · ${zone}` : times}
              </Text>
              {trouble && <Verdict {...trouble} />}
            </View>
            <Row grow gap="none">
              {ticks.map((minute) => (
                <View key={minute} style={[styles.tick, { borderColor: rule }]} />
              ))}
              {set && (
                <View
                  style={[styles.bar, styles.faint, across(set.fromMinute - changeoverMinutes, set.toMinute)]}
                />
              )}
              <View style={[styles.bar, across(set?.fromMinute ?? first, set?.toMinute ?? first + span)]} />
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Who is on when: a bar for each act in running order, pale for its changeover. */
export function Timetable(props: Props): ReactElement {
  const days = groupsOf(inRunningOrder(props.planner.at.show.acts), ({ set }) => (set ? dayOf(set) : 1));
  return (
    <Column gap="lg">
      {days.map((acts) => {
        const day = acts[0].set ? dayOf(acts[0].set) : 1;
        return (
          <Day key={day} {...props} acts={acts} title={days.length > 1 || day > 1 ? `Day ${day}` : ''} />
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { paddingBottom: SPACE.xs },
  row: { flexDirection: 'row', gap: SPACE.sm, borderTopWidth: 1 },
  words: { width: '42%' },
  padded: { paddingVertical: SPACE.xs },
  tick: { flex: 1, alignSelf: 'stretch', borderLeftWidth: 1 },
  bar: { position: 'absolute', height: 20, borderRadius: 2 },
  faint: { opacity: 0.3 },
});
