import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '@/core/base/format';
import { planOptions, type PlanOption } from '@/core/plan/options';
import type { Tally } from '@/core/plan/review/wording';
import { useCatalogue } from '@/state/useCatalogue';
import { useSteps } from '@/state/useSteps';
import { Dialog } from '@/ui/Dialog';
import { Column, Row } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { ErrorState, ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Verdict } from '@/ui/Verdict';
import type { DialogProps, Planner } from './planner';
import { Surroundings } from './settings/Surroundings';

/** A larger kit's options take a while, so each shows as it is found. */
const MOST_UNITS_AT_ONCE = 20;

interface Search {
  options?: PlanOption[];
  isComplete?: boolean;
  error?: unknown;
}

/** Runs the options in slices, and again whenever what they were run on changes. */
function useOptions({ at, venue }: Planner, oneByOne: boolean): Search & { done: number; retry(): unknown } {
  const catalogue = useCatalogue();
  const { run, progress } = useSteps('background');
  const [found, setFound] = useState<Search & { basis: string }>();
  const [tries, setTries] = useState(0);
  const basis = [at.show.revision, at.show.revisedAt, venue.editedAt, at.today.licensed, tries].join();
  const search = useEffectEvent(() => {
    if (!catalogue.data) return;
    const onFound = (options: PlanOption[]): void => setFound({ basis, options });
    run(planOptions(at, catalogue.data, oneByOne ? { onFound } : {})).then(
      (options) => options && setFound({ basis, options, isComplete: true }),
      (error: unknown) => setFound({ basis, error }),
    );
  });
  useEffect(() => search(), [basis, catalogue.data]);
  return {
    ...(found?.basis === basis ? found : { error: catalogue.error }),
    done: progress ?? 0,
    retry: () => (catalogue.error ? catalogue.refetch() : setTries(tries + 1)),
  };
}

function OptionItem({ option, onPress }: { option: PlanOption; onPress: () => unknown }): ReactElement {
  const { label, detail, reaches, byHand, retuned } = option;
  return (
    <ListItem
      testID="option"
      title={label}
      onPress={onPress}
      trailing={
        <Text variant="strong" color="accent">
          Use
        </Text>
      }
    >
      <Row wrap gap="md" style={{ rowGap: 0 }}>
        {reaches.map((reach) => (
          <Verdict key={reach.text} {...reach} />
        ))}
        {byHand > 0 && <Text variant="label">{`${byHand} to tune by hand`}</Text>}
        {retuned > 0 && <Text variant="label">{`Retunes ${retuned}`}</Text>}
      </Row>
      <Text variant="small" color="muted">
        {detail}
      </Text>
    </ListItem>
  );
}

function outcomeOf({ needChoice, weak }: Tally): string {
  if (needChoice > 0) return 'No choice fits more of this gear here.';
  return weak > 0
    ? `TV is loud where ${countOf(weak, 'unit is', 'units are')} tuned. Keep the receivers close, or bring another band.`
    : 'Every unit has half reach or better.';
}

interface Props extends DialogProps {
  /** With none they are only worked out, to be ready for the tap. */
  place: 'page' | 'dialog' | null;
}

/** The ways to help the units that are left out, or short of reach. */
export function Options({ planner, place, onClose }: Props): ReactElement | null {
  const oneByOne = planner.plan.tally.total > MOST_UNITS_AT_ONCE;
  const { options = [], isComplete, error, done, retry } = useOptions(planner, oneByOne);
  if (!place) return null;

  function choose({ show, label }: PlanOption): Promise<boolean> {
    onClose();
    return planner.apply(show, `${label}.`);
  }

  function seeBands(): void {
    onClose();
    router.navigate(`/advisory/${planner.venue.id}/bands`);
  }

  const list = error ? (
    <ErrorState title="Couldn’t work out the options" error={error} onRetry={retry} />
  ) : options.length > 0 || !isComplete ? (
    <View testID={isComplete ? 'all-options' : undefined}>
      {options.map((option) => (
        <OptionItem key={option.label} option={option} onPress={() => choose(option)} />
      ))}
      {!isComplete && <ProgressBar label="Trying options" done={done} />}
    </View>
  ) : (
    <Column>
      <Text>{outcomeOf(planner.plan.tally)}</Text>
      <ListItem icon="gear" title="Which band should I bring?" onPress={seeBands} />
    </Column>
  );
  // Every option's reach hangs on the surroundings, which start at their most cautious.
  const content = (
    <Column>
      <Surroundings planner={planner} />
      {list}
    </Column>
  );
  if (place === 'page') return content;
  return (
    <Dialog
      title="Options"
      closeLabel="Close"
      tall={oneByOne && planner.plan.tally.needChoice > 0}
      onClose={onClose}
    >
      {content}
    </Dialog>
  );
}
