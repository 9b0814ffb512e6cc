import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoteBlock, Spans } from '@/core/notes/fieldNotes';
import { Column, Panel, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { FONTS, SPACE, useColors } from '@/ui/theme';

/** Keeps a column of short entries from being squeezed by one of sentences, in characters. */
const COLUMN_WEIGHT = { min: 12, max: 30 };

function Prose({ spans, grow }: { spans: Spans; grow?: boolean }): ReactElement {
  const { accent } = useColors();
  return (
    <Text grow={grow}>
      {spans.map(({ text, strong, noteId }, index) =>
        noteId ? (
          <Link key={index} push href={`/note/${noteId}`} style={[styles.link, { color: accent }]}>
            {text}
          </Link>
        ) : strong ? (
          <Text key={index} style={styles.bold}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

function Table({ head, rows }: { head: string[]; rows: string[][] }): ReactElement {
  const { rule, outline } = useColors();
  const weights = head.map((_, column) =>
    Math.min(COLUMN_WEIGHT.max, Math.max(COLUMN_WEIGHT.min, ...rows.map((row) => row[column].length))),
  );
  return (
    <View role="table">
      {[head, ...rows].map((cells, line) => (
        <Row
          key={line}
          role="row"
          gap="md"
          align="flex-start"
          style={[styles.tableRow, { borderColor: line === 0 ? outline : rule }]}
        >
          {cells.map((cell, column) => (
            <Text
              key={column}
              role={line === 0 ? 'columnheader' : 'cell'}
              variant={line === 0 ? 'label' : 'small'}
              color={line === 0 ? 'muted' : 'text'}
              style={[{ flex: Math.sqrt(weights[column]) }, column === 0 && styles.key]}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

export function NoteBlockView({ block }: { block: NoteBlock }): ReactElement {
  switch (block.type) {
    case 'heading':
      return (
        <Text variant="heading" level={3} style={styles.heading}>
          {block.spans.map((span) => span.text).join('')}
        </Text>
      );
    case 'paragraph':
      return <Prose spans={block.spans} />;
    case 'callout':
      return (
        <Panel>
          <Prose spans={block.spans} />
        </Panel>
      );
    case 'list':
      return (
        <Column role="list">
          {block.items.map((spans, index) => (
            <Row key={index} role="listitem" gap="xs" align="flex-start">
              <Text color="muted" style={styles.marker}>
                {block.ordered ? `${index + 1}.` : '•'}
              </Text>
              <Prose grow spans={spans} />
            </Row>
          ))}
        </Column>
      );
    case 'table':
      return <Table head={block.head} rows={block.rows} />;
  }
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONTS.bold },
  key: { fontFamily: FONTS.medium },
  link: { fontFamily: FONTS.medium, textDecorationLine: 'underline' },
  heading: { marginTop: SPACE.md, marginBottom: -SPACE.sm },
  marker: { minWidth: SPACE.lg, flexShrink: 0 },
  tableRow: { paddingVertical: SPACE.sm, borderBottomWidth: 1 },
});
