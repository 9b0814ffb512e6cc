import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '@/core/base/format';
import { cardOf, partsOf, type Part } from '@/core/plan/festival/parts';
import { Dialog } from '@/ui/Dialog';
import { ListItem } from '@/ui/ListItem';
import { Text } from '@/ui/Text';
import type { DialogProps } from '../planner';
import { ShareDialog } from '../ShareDialog';
import type { StepProps } from './steps';

const PART_ICONS = { zone: 'pin', house: 'faders', act: 'clock' } as const;

export function CardDialog({ planner, part, onClose }: DialogProps & { part: Part }): ReactElement {
  const plan = useMemo(() => cardOf(planner.at, part), [planner.at, part]);
  return <ShareDialog planner={{ ...planner, plan }} cardFor={part.name} onClose={onClose} />;
}

/** Share, which first asks whose frequencies if there is a choice. */
export function WhoseDialog({ planner, onStep, onClose }: StepProps): ReactElement {
  const parts = partsOf(planner.at.show);
  const [isForAll, setForAll] = useState(false);
  if (isForAll || parts.length < 2) return <ShareDialog planner={planner} onClose={onClose} />;
  const aside = (text: string): ReactElement => (
    <Text variant="small" color="muted">
      {text}
    </Text>
  );
  return (
    <Dialog title="Whose frequencies?" closeLabel="Close" onClose={onClose}>
      <View>
        <ListItem
          icon="sheet"
          title="Everyone"
          trailing={aside(countOf(planner.plan.tally.total, 'unit'))}
          onPress={() => setForAll(true)}
        />
        {parts.map((part) => (
          <ListItem
            key={part.key}
            icon={PART_ICONS[part.kind]}
            title={part.name}
            trailing={aside(part.detail)}
            onPress={() => onStep({ name: 'card', part })}
          />
        ))}
      </View>
    </Dialog>
  );
}
