import type { ReactElement } from 'react';
import type { Outlook } from '@/core/outlook/outlook';
import { useGear } from '@/state/useGear';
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
  const { items: gear } = useGear();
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
