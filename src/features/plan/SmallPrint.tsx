import { useMemo, type ReactElement } from 'react';
import { countOf } from '@/core/base/format';
import { guestGearTest } from '@/core/plan/festival/kits';
import type { StopReview } from '@/core/plan/review/review';
import { rosterOf } from '@/core/plan/roster';
import type { At } from '@/core/plan/today';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';
import { NoteLink } from '../shared/NoteLink';

/** Offers the units that are in Gear and not in the plan. */
export function MoreGear({ at, onPress }: { at: At; onPress: () => void }): ReactElement | null {
  const count = useMemo(() => {
    const isGuests = guestGearTest(at);
    const own = rosterOf(at).filter(({ item }) => !isGuests(item));
    return own.reduce((sum, { item, numbers }) => sum + item.quantity - numbers.length, 0);
  }, [at]);
  if (count === 0) return null;
  return <ListItem icon="plus" title={`${countOf(count, 'more unit')} in Gear`} onPress={onPress} />;
}

export function SmallPrint({ plan: { notes, tally } }: { plan: StopReview }): ReactElement {
  return (
    <Column gap="xs" style={{ paddingTop: SPACE.md }}>
      {notes.map((note) => (
        <Text key={note} variant="small" color="muted">
          {note}
        </Text>
      ))}
      <Row wrap gap="xl" style={{ rowGap: 0 }}>
        <NoteLink note="reach" label="About reach" />
        {tally.inside + tally.needChoice > 0 && <NoteLink note="contours" label="About TV areas" />}
      </Row>
    </Column>
  );
}
