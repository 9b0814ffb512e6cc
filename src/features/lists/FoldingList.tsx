import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** With more rows than this, the parts start folded, so that none is buried under another. */
const MOST_UNFOLDED = 16;

export interface Part<Item> {
  key: string;
  title: string;
  detail: string;
  /** A button that acts on the whole part. */
  action: ReactNode;
  items: readonly Item[];
}

interface Props<Item> {
  header?: ReactNode;
  parts: Part<Item>[];
  renderItem: (item: Item) => ReactElement;
}

/** A dialog's list of hundreds of rows, in parts that fold. */
export function FoldingList<Item extends object>({ header, parts, renderItem }: Props<Item>): ReactElement {
  const { rule } = useColors();
  const [opened, setOpened] = useState<ReadonlyMap<string, boolean>>(new Map());
  const startOpen = parts.length === 1 || parts.flatMap(({ items }) => items).length <= MOST_UNFOLDED;
  const isOpen = ({ key }: Part<Item>): boolean => opened.get(key) ?? startOpen;
  const rows = parts.flatMap((part) =>
    [undefined, ...(isOpen(part) ? part.items : [])].map((item, index) => ({
      key: `${index} ${part.key}`,
      part,
      item,
    })),
  );

  const heading = (part: Part<Item>): ReactElement => (
    <Row style={[styles.heading, { borderColor: rule }]}>
      <Touchable
        aria-expanded={isOpen(part)}
        style={styles.fold}
        onPress={() => setOpened(new Map(opened).set(part.key, !isOpen(part)))}
      >
        <Icon name={isOpen(part) ? 'up' : 'down'} size={16} />
        <Column grow gap="none">
          <Text variant="strong">{part.title}</Text>
          <Text variant="small" color="muted">
            {part.detail}
          </Text>
        </Column>
      </Touchable>
      <Column>{part.action}</Column>
    </Row>
  );

  return (
    <FlatList
      data={rows}
      renderItem={({ item: { part, item } }) => (item ? renderItem(item) : heading(part))}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={MOST_UNFOLDED + parts.length}
      windowSize={5}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  header: { paddingBottom: SPACE.md },
  heading: { borderTopWidth: 1 },
  fold: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md + 2,
    padding: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
});
