import { useMemo, type ReactElement } from 'react';
import { readmit } from '@/core/plan/festival/admit';
import { answerFor, VERDICTS, type AnswerRow } from '@/core/plan/festival/answer';
import { cardOf, partOfAct } from '@/core/plan/festival/parts';
import type { Act } from '@/core/plan/show';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Panel, Section } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Verdict } from '@/ui/Verdict';
import { MoveRow } from '../MoveRow';
import { withMoves } from '../planner';
import { Working } from '../Working';
import type { StepProps } from './steps';

const TITLES: Record<AnswerRow['verdict'], string> = {
  keep: 'Keep',
  change: 'Change',
  tune: 'Tune',
  none: 'No frequency',
  unsafe: 'Not safe',
};

function Unit({ line: { shortName, tuning }, verdict, fromKhz, why }: AnswerRow): ReactElement {
  return (
    <MoveRow
      fromKhz={verdict === 'change' || !tuning ? fromKhz : null}
      toKhz={tuning?.frequencyKhz ?? null}
      display={tuning?.display ?? null}
      note={why}
    >
      <Text variant="strong">{shortName}</Text>
      {tuning && !tuning.problem && tuning.tone !== 'good' && (
        <Verdict text={tuning.verdict} tone={tuning.tone} />
      )}
    </MoveRow>
  );
}

/** What to tell the act's crew. */
export function AnswerDialog({ planner, act, onStep, onClose }: StepProps & { act: Act }): ReactElement {
  const { at } = planner;
  const part = partOfAct(act);
  const { card, headline, rows, shortfalls } = useMemo(() => {
    const own = cardOf(at, partOfAct(act));
    return { card: own, ...answerFor(at, own) };
  }, [at, act]);
  const { needChoice, total } = card.tally;
  const remedy = rows.some(({ line, verdict }) => verdict === 'unsafe' && !line.locked)
    ? {
        label: 'Retune them',
        onPress: () => planner.apply(readmit(at, act.id), withMoves(planner, 'Plan updated.')),
      }
    : needChoice > 0 && { label: 'See options', onPress: () => onStep({ name: 'options' }) };
  const footer = (
    <>
      <Button
        grow={total === 0}
        label="Edit"
        onPress={() => onStep({ name: 'act', actId: act.id }, 'instead')}
      />
      {total > 0 && (
        <Button
          {...(remedy
            ? { label: 'Share' }
            : { label: 'Share their card', kind: 'primary', icon: 'share', grow: true })}
          onPress={() => onStep({ name: 'card', part })}
        />
      )}
      {remedy && <Button grow kind="primary" {...remedy} />}
    </>
  );
  return (
    <Dialog title={act.name} closeLabel="Done" footer={footer} onClose={onClose}>
      <Working runner={planner} />
      <Panel gap="xs">
        <Text variant="title" level={3} testID="answer">
          {headline.split(', ').join(',\n')}
        </Text>
        <Text variant="label" color="muted">
          {at.show.zones.length > 1 ? `${part.detail} · ${act.zone}` : part.detail}
        </Text>
        {shortfalls.length > 0 && <Text variant="small">{shortfalls.join(' ')}</Text>}
      </Panel>
      {VERDICTS.filter((verdict) => rows.some((row) => row.verdict === verdict)).map((verdict) => (
        <Section key={verdict} title={TITLES[verdict]} gap="none">
          {rows.map((row) => row.verdict === verdict && <Unit key={row.line.id} {...row} />)}
        </Section>
      ))}
      <Button kind="plain" label="Lend them units" onPress={() => onStep({ name: 'move', part })} />
    </Dialog>
  );
}
