import { useMemo, type ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { ReachStrip } from '../shared/ReachStrip';

/** The first thing a mixer needs: one sentence, and the picture. */
export function Answer({
  outlook,
  onPick,
}: {
  outlook: Outlook;
  onPick: (channel: number) => void;
}): ReactElement {
  const { sentence, detail, shelter, channels } = outlook.answer;
  const gear = useMemo(() => outlook.gear.map(({ item }) => item), [outlook]);
  return (
    <Column gap="md" testID="answer">
      <Column gap="xs" aria-live="polite">
        <Text variant="title" level={2}>
          {sentence}
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
        {shelter && <Text variant="label">{shelter}</Text>}
      </Column>
      <ReachStrip hasKey prospects={outlook.rows} named={channels} gear={gear} onPick={onPick} />
    </Column>
  );
}
