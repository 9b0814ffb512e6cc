import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '@/core/base/format';
import { postsOf, standingOf, type Part } from '@/core/plan/festival/parts';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Verdict } from '@/ui/Verdict';
import { hrefOf, type PlannerProps } from '../planner';
import { entriesOf, UnitList, type Entry, type UnitListProps } from '../UnitList';
import { FestivalDialogs } from './FestivalDialogs';
import type { Step } from './steps';

/** With more units than this, every zone and act starts folded. */
const MOST_UNFOLDED = 20;

interface FoldProps extends PlannerProps {
  part: Part;
  isOpen: boolean;
  onFold: () => void;
  onStep: (step: Step) => void;
}

function Fold({ planner, part, isOpen, onFold, onStep }: FoldProps): ReactElement {
  const { rule, panel } = useColors();
  const { key, name, detail, actId } = part;
  const { tally, trouble } = standingOf(planner.plan, part.whose);
  const action = (label: string, onPress: () => void): ReactElement => (
    <Button kind="plain" label={label} aria-label={`${label}: ${name}`} onPress={onPress} />
  );
  return (
    <View style={[styles.fold, { borderColor: rule }, isOpen && { backgroundColor: panel }]}>
      <Touchable testID="fold" aria-expanded={isOpen} style={styles.head} onPress={onFold}>
        <Column grow gap="none">
          <Text variant="strong">{name}</Text>
          <Text variant="label" color="muted">{`${detail} · ${countOf(tally.total, 'unit')}`}</Text>
        </Column>
        {trouble && <Verdict {...trouble} />}
        <Icon name={isOpen ? 'up' : 'down'} size={16} />
      </Touchable>
      {isOpen && (
        <Row wrap gap="lg" style={styles.actions}>
          {actId && action('Keep or change', () => onStep({ name: 'answer', actId }))}
          {actId && action('Edit', () => onStep({ name: 'act', actId }))}
          {tally.total > 0 && action('Share', () => onStep({ name: 'card', part }))}
          {tally.tuned > 0 &&
            action('Tune', () =>
              router.navigate(`${hrefOf(planner, 'tune')}&part=${encodeURIComponent(key)}`),
            )}
        </Row>
      )}
    </View>
  );
}

/** The plan's units. Once there is an act or a second zone, they fold under whose they are. */
export function FoldedList({
  planner,
  ...list
}: PlannerProps & Omit<UnitListProps, 'entries'>): ReactElement {
  const { at, plan } = planner;
  const [opened, setOpened] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [step, setStep] = useState<Step>();
  const posts = useMemo(
    () =>
      postsOf(at.show)
        .map((part) => ({ part, rows: entriesOf(plan.groups.filter(part.whose)) }))
        .filter(({ part, rows }) => part.actId || rows.length > 0),
    [at, plan],
  );
  const hasZones = posts.some(({ part }) => part.zone !== posts[0].part.zone);
  const entries = posts.flatMap(({ part, rows }, index): Entry[] => {
    if (!hasZones && at.show.acts.length === 0) return rows;
    const isOpen = opened.get(part.key) ?? plan.tally.total <= MOST_UNFOLDED;
    const startsZone = hasZones && part.zone !== posts[index - 1]?.part.zone && at.show.acts.length > 0;
    const element = (
      <View style={index === 0 && !startsZone && styles.first}>
        {startsZone && (
          <Text variant="overline" color="muted" level={2} style={styles.zone}>
            {part.zone}
          </Text>
        )}
        <Fold
          planner={planner}
          part={part}
          isOpen={isOpen}
          onStep={setStep}
          onFold={() => setOpened(new Map(opened).set(part.key, !isOpen))}
        />
      </View>
    );
    return [{ key: part.key, element }, ...(isOpen ? rows : [])];
  });
  return (
    <>
      <UnitList {...list} entries={entries} />
      {step && <FestivalDialogs planner={planner} first={step} onClose={() => setStep(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  first: { paddingTop: SPACE.md },
  zone: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  fold: { borderTopWidth: 1, marginHorizontal: -SPACE.lg, paddingHorizontal: SPACE.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs + 2 },
  actions: { rowGap: 0 },
});
