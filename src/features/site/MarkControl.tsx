import type { ReactElement } from 'react';
import type { ChannelRow } from '@/core/outlook/rows';
import { formatDate } from '@/core/base/format';
import { withMark, type Mark } from '@/core/survey/survey';
import { Column } from '@/ui/Layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { useChangeVenue } from '@/state/useVenue';

const OPTIONS = [
  { value: null, label: 'No mark' },
  { value: 'busy', label: 'Busy' },
  { value: 'clear', label: 'Clear' },
] as const;

/** Records what the user heard or saw on a channel. */
export function MarkControl({
  venueId,
  row: { channel, mark },
}: {
  venueId: string;
  row: ChannelRow;
}): ReactElement {
  const changeVenue = useChangeVenue();
  const change = (state: Mark['state'] | null): Promise<void> =>
    changeVenue(venueId, ({ survey }) => ({
      survey: withMark(survey, channel, state, new Date().toISOString()),
    }));
  return (
    <Column gap="xs">
      <Text variant="label" color="muted">
        {mark
          ? `Marked on ${formatDate(mark.markedAt)}${mark.takenFrom ? ` at ${mark.takenFrom}` : ''}`
          : 'What did you find on site?'}
      </Text>
      <Segmented
        label={`Mark TV ${channel}`}
        options={OPTIONS}
        value={mark?.state ?? null}
        onChange={change}
      />
    </Column>
  );
}
