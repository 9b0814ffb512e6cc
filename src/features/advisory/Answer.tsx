import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import {
  BEST_COUNT,
  bestFor,
  groupAlike,
  tunesUhf,
  whyNoBest,
  type GearAdvice,
} from '@/core/outlook/gearOutlook';
import type { Outlook } from '@/core/outlook/outlook';
import { powerLimitText } from '@/core/regions/usableSpectrum';
import {
  CONTOUR_EXCEPTIONS,
  alternativesOf,
  headlineFor,
  WHY_ESTIMATES_DIFFER,
} from '@/core/outlook/cautions';
import { gearTitle } from '@/core/gear/coverage';
import { Button } from '@/ui/Button';
import { Column, Panel } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { BestChannel, BestChips } from '../shared/BestChannel';
import { NoteLink } from '../shared/NoteLink';

/** With more groups than this, only the first starts open. */
const MAX_OPEN_GROUPS = 2;

function Alternatives({ advice }: { advice: GearAdvice }): ReactElement | null {
  const lines = alternativesOf(advice);
  const needsAnother = advice.ranked[0]?.grade === 'inside';
  if (lines.length === 0 && !needsAnother) return null;
  return (
    <Column gap="xs">
      <Text variant="overline" color="muted">
        What else it can legally tune
      </Text>
      <Text variant="small">{lines.join('\n') || 'Nothing: it tunes only the UHF TV band.'}</Text>
    </Column>
  );
}

function GearGroup({ group, startsOpen }: { group: GearAdvice[]; startsOpen: boolean }): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  const [advice] = group;
  const best = bestFor(advice);
  const heading = gearTitle(...group.map(({ item }) => item));
  if (best.length === 0) {
    return (
      <ListItem title={heading} detail={whyNoBest(advice)}>
        {advice.barred && (
          <Button
            kind="plain"
            label="Edit in Gear"
            onPress={() => router.navigate(`/gear/${advice.item.id}`)}
          />
        )}
        <Alternatives advice={advice} />
      </ListItem>
    );
  }
  return (
    <Column gap="none">
      <ListItem title={heading} expanded={open} onPress={() => setOpen(!open)}>
        {!open && <BestChips ranked={best} />}
        {!open && best[0].grade === 'inside' && alternativesOf(advice).length > 0 && (
          <Alternatives advice={advice} />
        )}
      </ListItem>
      {open && (
        <Column gap="md" style={{ paddingBottom: 12 }}>
          {best.map((each) => (
            <BestChannel key={each.channel} best={each} />
          ))}
          {advice.legalStatus && <Text variant="small">{advice.legalStatus}</Text>}
          <Alternatives advice={advice} />
        </Column>
      )}
    </Column>
  );
}

/** The first thing a mixer needs: where to tune, and how good that is. */
export function Answer({ outlook, advice }: { outlook: Outlook; advice: GearAdvice[] }): ReactElement {
  const forGear = tunesUhf(advice);
  const { title, detail, isFull } = headlineFor(outlook, advice);
  const groups = groupAlike(advice);
  // The groups below the fold follow the first paint.
  const shownCount = useDeferredValue(Infinity, MAX_OPEN_GROUPS);
  return (
    <Panel gap="md" testID="answer">
      <Column gap="xs">
        <Text variant="overline" color="muted">
          {forGear ? 'Best channels for your gear' : 'Best channels'}
        </Text>
        <Text variant="title" level={2}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Column>
      {!forGear &&
        outlook.ranked.slice(0, BEST_COUNT).map((best) => <BestChannel key={best.channel} best={best} />)}
      {groups.length > 0 && (
        <Column gap="none">
          {groups.slice(0, shownCount).map((group, index) => (
            <GearGroup
              key={group[0].item.id}
              group={group}
              startsOpen={index === 0 || groups.length <= MAX_OPEN_GROUPS}
            />
          ))}
        </Column>
      )}
      {isFull && (
        <Column gap="none">
          <Text variant="small">{CONTOUR_EXCEPTIONS}</Text>
          <NoteLink note="contours" label="Working where UHF is full" />
          <Button
            kind="plain"
            role="link"
            icon="columns"
            label="Other legal US bands"
            onPress={() => router.navigate('/rules/US')}
          />
        </Column>
      )}
      <Text variant="small" color="muted">
        {`${WHY_ESTIMATES_DIFFER} ${powerLimitText(outlook.viewpoint.licensed)}`}
      </Text>
    </Panel>
  );
}
