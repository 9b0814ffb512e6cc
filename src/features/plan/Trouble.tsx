import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf, formatFrequency } from '@/core/base/format';
import { describeMoves, drawbackOf, movesBetween } from '@/core/plan/moves';
import { planStop, repairStop } from '@/core/plan/planStop';
import { arrivalFaults, reachWarnings } from '@/core/plan/review/arrival';
import type { ClashGroup } from '@/core/plan/review/clashGroups';
import type { Show } from '@/core/plan/show';
import { setLocked } from '@/core/plan/shows';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { NoteLink } from '../shared/NoteLink';
import { withMoves, type DialogProps, type Planner, type PlannerProps } from './planner';

/** Asks first if a unit would lose reach, permission or its frequency. */
async function repairFrom({ at, run, apply, ask }: Planner, show: Show): Promise<unknown> {
  const repaired = await run(repairStop({ ...at, show }));
  if (!repaired) return;
  const moves = movesBetween(at, repaired);
  const drawback = drawbackOf(at, moves);
  const agree = (): Promise<boolean> => apply(repaired, `Plan updated. ${describeMoves(moves)}`.trim());
  if (!drawback && moves.every(({ toKhz }) => toKhz)) return agree();
  const message = describeMoves(moves.filter(({ toKhz }) => !toKhz)) || undefined;
  return ask({
    title: 'Make these moves?',
    message,
    drawback,
    moves,
    answers: [{ label: 'Move anyway', onPress: agree }],
  });
}

/** The one thing to do about what is wrong here. A lock is opened only when nothing else would help. */
function remedyOf(planner: Planner): { label: string; onPress(): Promise<unknown> } | null {
  const { at, plan } = planner;
  const { moving, heldByLock, gone } = plan.repair;
  const repair = (show = at.show): Promise<unknown> => repairFrom(planner, show);
  if (arrivalFaults(plan)) {
    return {
      label: 'Repair',
      onPress: () => planner.apply(planStop(at), withMoves(planner, 'Plan repaired.')),
    };
  }
  if (moving.length > 0) return { label: `Move ${countOf(moving.length, 'unit')}`, onPress: () => repair() };
  if (heldByLock.length > 0) {
    const held = plan.groups.flatMap(({ lines }) => lines.filter(({ name }) => heldByLock.includes(name)));
    return {
      label: 'Unlock and move',
      onPress: () => repair(held.reduce((show, { id }) => setLocked({ ...at, show }, id, false), at.show)),
    };
  }
  return gone.length > 0 ? { label: `Drop ${countOf(gone.length, 'unit')}`, onPress: () => repair() } : null;
}

/** One short notice of what is wrong, with its remedy. The rest is a tap away. */
export function Trouble({
  planner,
  onDetails,
}: PlannerProps & { onDetails: () => void }): ReactElement | null {
  const { text } = useColors();
  const faults = arrivalFaults(planner.plan);
  const [first, ...rest] = faults ? [`As tuned now: ${faults}.`] : planner.plan.warnings;
  if (!first) return null;
  const remedy = remedyOf(planner);
  return (
    <Row wrap role="alert" style={[styles.notice, { borderColor: text }]}>
      <Touchable style={styles.words} onPress={onDetails}>
        <Icon name="alert" color="text" />
        <Column grow gap="none">
          <Text variant="small" numberOfLines={faults ? undefined : 3}>
            {faults ? first : (planner.plan.trouble ?? first)}
          </Text>
          <Text variant="label" color="accent">
            {rest.length > 0 ? `Details, and ${rest.length} more` : 'Details'}
          </Text>
        </Column>
      </Touchable>
      {remedy && <Button {...remedy} />}
    </Row>
  );
}

/** Clashes by the transmitter that causes them. Each opens in place. */
export function ClashList({ clashes }: { clashes: readonly ClashGroup[] }): ReactElement {
  const [opened, setOpened] = useState<number>();
  return (
    <View>
      {clashes.map(({ name, frequencyKhz, summary, details, count }, index) => (
        <ListItem
          key={index}
          title={[...new Set([name, formatFrequency(frequencyKhz)])].join(' · ')}
          detail={summary}
          expanded={index === opened}
          onPress={() => setOpened(index === opened ? undefined : index)}
        >
          {index === opened &&
            [
              ...details,
              ...(count > details.length ? [`And at least ${count - details.length} more.`] : []),
            ].map((detail, line) => (
              <Text key={line} variant="small">
                {detail}
              </Text>
            ))}
        </ListItem>
      ))}
    </View>
  );
}

export function TroubleDialog({ planner, onClose }: DialogProps): ReactElement {
  const { warnings, clashes } = planner.plan;
  const remedy = remedyOf(planner);
  return (
    <Dialog
      title="What is wrong"
      closeLabel="Close"
      onClose={onClose}
      footer={
        remedy && (
          <Button
            grow
            kind="primary"
            label={remedy.label}
            onPress={() => {
              onClose();
              return remedy.onPress();
            }}
          />
        )
      }
    >
      {[...warnings, ...reachWarnings(planner.plan)].map((warning) => (
        <Text key={warning}>{warning}</Text>
      ))}
      {clashes.length > 0 && (
        <View>
          <ClashList clashes={clashes} />
          <NoteLink note="intermodulation" label="About clashes" onLeave={onClose} />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1.5, borderRadius: RADIUS, padding: SPACE.sm },
  words: { flexGrow: 1, flexBasis: 160, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
