import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Move } from '@/core/plan/moves';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import type { Action } from '@/ui/Touchable';
import { MoveRow } from './MoveRow';

/** An edit that has been worked out, and does more than was asked. */
export interface Question {
  title: string;
  message?: string;
  drawback: string | null;
  moves: Move[];
  /** The first makes the moves. */
  answers: { label: string; onPress: Action }[];
}

export function QuestionDialog({
  question,
  onClose,
}: {
  question: Question;
  onClose: () => void;
}): ReactElement {
  const { title, message, drawback, moves, answers } = question;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={answers.map(({ label, onPress }, index) => (
        <Button
          key={label}
          grow
          kind={index === 0 ? 'primary' : 'outline'}
          label={label}
          onPress={() => {
            onClose();
            return onPress();
          }}
        />
      ))}
    >
      {message && <Text>{message}</Text>}
      {drawback && <Notice kind="warning" message={drawback} />}
      <View>
        {moves.map(({ unitId, name, ...move }) => (
          <MoveRow key={unitId} {...move}>
            <Text variant="strong">{name}</Text>
          </MoveRow>
        ))}
      </View>
    </Dialog>
  );
}
