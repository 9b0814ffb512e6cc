import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatFrequency } from '@/core/base/format';
import type { GroupReview, Line } from '@/core/plan/review/lines';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { CONTENT_STYLE } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { FONTS, SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Verdict } from '@/ui/Verdict';

interface HeadingProps {
  title: string;
  shared?: GroupReview['shared'];
  reason?: string | null;
}

export type Entry = { key: string } & ({ element: ReactElement } | { line: Line });

function Heading({ title, shared, reason }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Row wrap style={styles.spread}>
        <Text variant="label" color="muted" level={3} style={styles.title}>
          {title}
        </Text>
        {shared && <Verdict {...shared} />}
      </Row>
      {reason && <Text variant="small">{reason}</Text>}
    </View>
  );
}

const UnitRow = memo(function UnitRow({
  line,
  onOpen,
}: {
  line: Line;
  onOpen: (id: string) => void;
}): ReactElement {
  const { id, name, shortName, unit, tuning, mark, locked, dialled } = line;
  const starred = unit?.starred;
  const frequency = tuning && formatFrequency(tuning.frequencyKhz);
  const spoken = [
    ...[name, frequency ? `${frequency} MHz` : 'no frequency', tuning?.display, mark?.text],
    ...[starred && 'starred', locked && 'locked', dialled && 'ticked'],
  ];
  return (
    <Touchable
      testID={unit ? 'unit' : 'spare'}
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, { borderColor: useColors().rule }]}
      onPress={() => onOpen(id)}
    >
      <Row grow wrap style={styles.close}>
        <Row gap="xs" style={styles.name}>
          <Text variant="strong" color={tuning ? 'text' : 'muted'} numberOfLines={2}>
            {shortName}
          </Text>
          {starred && <Icon name="star" color="accent" size={16} />}
          {locked && <Icon name="lock" size={16} />}
          {dialled && <Icon name="check" size={16} />}
        </Row>
        {mark && <Verdict {...mark} />}
      </Row>
      {tuning?.display && (
        <Text variant="small" color={tuning.preset ? 'text' : 'muted'} style={styles.display}>
          {tuning.display}
        </Text>
      )}
      <Text variant="heading" color={frequency ? 'text' : 'muted'} style={styles.frequency}>
        {frequency ?? '—'}
      </Text>
    </Touchable>
  );
});

/** A line for each unit under its group's heading, and then the spares. */
export function entriesOf(groups: readonly GroupReview[]): Entry[] {
  const units = groups.flatMap(({ id, title, tight, shared, reason, lines }): Entry[] => {
    const heading = {
      title: [title, tight && (tight.mode ?? 'Tight')].filter(Boolean).join(' · '),
      shared,
      reason,
    };
    return [{ key: id, element: <Heading {...heading} /> }, ...lines.map((line) => ({ key: line.id, line }))];
  });
  // The spares stand apart from their group's heading, so each says for itself what it falls short in.
  const spares = groups.flatMap(({ spares: lines, shared }) =>
    lines.map((line) => ({
      key: line.id,
      line: { ...line, mark: line.tuning?.tone === 'good' ? null : (line.mark ?? shared) },
    })),
  );
  return spares.length > 0
    ? [...units, { key: `spares ${groups[0].id}`, element: <Heading title="Spares" /> }, ...spares]
    : units;
}

export interface UnitListProps {
  entries: Entry[];
  header: ReactElement | null;
  footer: ReactElement;
  onOpen: (id: string) => void;
}

export function UnitList({ entries, header, footer, onOpen }: UnitListProps): ReactElement {
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) =>
        'line' in item ? <UnitRow line={item.line} onOpen={onOpen} /> : item.element
      }
      initialNumToRender={16}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      style={styles.list}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  heading: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  title: { fontFamily: FONTS.bold },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  close: { rowGap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, borderTopWidth: 1 },
  name: { maxWidth: '100%' },
  display: { maxWidth: '35%', textAlign: 'right' },
  frequency: { flexShrink: 0 },
});
