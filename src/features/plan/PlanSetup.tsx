import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { countOf, formatFrequency, listOf } from '@/core/base/format';
import { planAgain, setInsideContours } from '@/core/plan/replan';
import { Section } from '@/ui/Layout';
import { ListItem } from '@/ui/ListItem';
import { goBack } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { NoteLink } from '../shared/NoteLink';
import { useGear } from '@/state/useGear';
import { LocationsDialog } from './LocationsDialog';
import type { Planner } from './usePlanner';

export function PlanSetup({
  planner,
  onChooseGear,
}: {
  planner: Planner;
  onChooseGear: () => void;
}): ReactElement {
  const { plan, outlook, apply } = planner;
  const [choosingPlaces, setChoosingPlaces] = useState(false);
  const leftOut = useGear().items.filter((item) => plan.gear.every(({ id }) => id !== item.id));
  const margins =
    plan.marginScale > 1 ? ` There was room to widen the units’ margins ${plan.marginScale} times.` : '';

  async function remove(): Promise<void> {
    await planner.remove();
    goBack(`/advisory/${outlook.advisory.id}`);
  }

  return (
    <Section title="This plan">
      <Text variant="small" color="muted">
        {`Spacing and intermodulation follow each gear item’s profile, which says whose figures they are.${margins}`}
      </Text>
      {plan.badKhz.length > 0 && (
        <Text
          variant="small"
          color="muted"
        >{`Marked bad: ${listOf(plan.badKhz.map(formatFrequency))} MHz.`}</Text>
      )}
      <View>
        <ListItem
          icon="gear"
          title="Gear on this job"
          detail={`${countOf(plan.gear.length, 'item')}${leftOut.length > 0 ? `, and ${leftOut.length} left out` : ''}`}
          onPress={onChooseGear}
        />
        <ListItem
          icon="pin"
          title="Other locations"
          detail={listOf(plan.otherSites.map(({ name }) => name)) || 'Make one plan hold across saved places'}
          onPress={() => setChoosingPlaces(true)}
        />
        <ListItem
          icon="refresh"
          title="Plan again"
          detail="A longer search, in which every unlocked unit may move"
          onPress={() => apply(planAgain(plan, outlook))}
        />
        {plan.insideContours && (
          <ListItem>
            <Toggle
              label="Use channels inside the contours"
              detail="Only for what fits nowhere else"
              value
              onChange={() => apply(setInsideContours(plan, outlook, false))}
            />
          </ListItem>
        )}
        <ListItem icon="trash" title="Delete this plan" onPress={remove} />
      </View>
      <NoteLink note="intermodulation" label="What intermodulation is" />
      {choosingPlaces && <LocationsDialog planner={planner} onClose={() => setChoosingPlaces(false)} />}
    </Section>
  );
}
