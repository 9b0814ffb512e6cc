import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

const MORE_AT_A_TIME = 25;

interface Props<Item> {
  items: readonly Item[];
  describe: (item: Item) => string;
  first: number;
}

/** Sentences, of which there may be thousands, folded after the first few. */
export function Lines<Item>({ items, describe, first }: Props<Item>): ReactElement {
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Text key={index} variant="small">
          {describe(item)}
        </Text>
      ))}
      {items.length > shown && (
        <Button
          kind="plain"
          icon="down"
          label={`Show more (${items.length - shown})`}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}
