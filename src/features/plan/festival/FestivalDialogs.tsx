import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Options } from '../Options';
import type { DialogProps } from '../planner';
import { ActForm } from './ActForm';
import { ActsDialog } from './ActsDialog';
import { AnswerDialog } from './AnswerDialog';
import { MoveDialog } from './MoveDialog';
import { CardDialog, WhoseDialog } from './ShareWhose';
import type { Step, StepProps } from './steps';
import { ZonesDialog } from './ZonesDialog';

export function FestivalDialogs({
  planner,
  first,
  onClose,
}: DialogProps & { first: Step }): ReactElement | null {
  const [[step, ...earlier], setSteps] = useState<Step[]>([first]);
  if (!useIsFocused()) return null;
  const props: StepProps = {
    planner,
    onStep: (next, how) => setSteps(how === 'instead' ? [next, ...earlier] : [next, step, ...earlier]),
    onClose: () => (earlier.length > 0 ? setSteps(earlier) : onClose()),
  };
  const act = planner.at.show.acts.find(({ id }) => 'actId' in step && id === step.actId);
  switch (step.name) {
    case 'act':
      return <ActForm {...props} act={act} />;
    // Undo can take an act away from under its answer.
    case 'answer':
    case 'acts':
      return act ? <AnswerDialog {...props} act={act} /> : <ActsDialog {...props} onClose={onClose} />;
    case 'zones':
      return <ZonesDialog {...props} />;
    case 'move':
      return <MoveDialog {...props} to={step.part} />;
    case 'whose':
      return <WhoseDialog {...props} />;
    case 'card':
      return <CardDialog {...props} part={step.part} />;
    case 'options':
      return <Options {...props} place="dialog" />;
  }
}

export function festivalDialog(first: Step): (props: DialogProps) => ReactElement {
  return function FestivalDialog(props) {
    return <FestivalDialogs {...props} first={first} />;
  };
}
