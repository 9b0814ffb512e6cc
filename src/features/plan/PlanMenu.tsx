import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { countOf, formatFrequency, listOf, shortListOf } from '@/core/base/format';
import { groupsOf, unique } from '@/core/base/lists';
import { INSIDE_RULE } from '@/core/outlook/prospects';
import { changeChoices } from '@/core/plan/choices';
import { describeMoves, movesBetween } from '@/core/plan/moves';
import { planAgain } from '@/core/plan/planStop';
import type { Choices, Show } from '@/core/plan/show';
import { useDeleteSaved } from '@/state/useDeleteSaved';
import { Menu, type MenuItem } from '@/ui/Menu';
import { Toggle } from '@/ui/Toggle';
import type { DialogName } from './dialogs';
import { withMoves, type DialogProps } from './planner';
import { Surroundings } from './settings/Surroundings';
import { Working } from './Working';

export function PlanMenu({
  planner,
  onOpen,
  onClose,
}: DialogProps & { onOpen: (name: DialogName) => void }): ReactElement {
  const { at, plan, apply } = planner;
  const { choices, badKhz } = plan.stop;
  const { deleteShow } = useDeleteSaved();
  const { acts, zones } = at.show;
  const stopCount = at.show.stops.length;

  const choose = (change: Partial<Choices>, done: string): Promise<boolean> =>
    apply(changeChoices(at, { choices: { ...choices, ...change } }), withMoves(planner, done));

  function sayPlannedAgain(after: Show): string {
    const moves = describeMoves(movesBetween(at, after));
    return moves ? `Planned again. ${moves}` : 'Found nothing better. No unit moves.';
  }

  const standIns = Object.entries(choices.standIns);
  const swaps = groupsOf(plan.groups, ({ item }) => item.id).flatMap(([{ item, title }]): MenuItem[] => {
    const others = standIns.filter(([, gearId]) => gearId !== item.id);
    if (others.length === standIns.length) return [];
    return [
      {
        icon: 'back',
        label: 'Take back the swap',
        detail: title,
        onPress: () => choose({ standIns: Object.fromEntries(others) }, 'Swap taken back.'),
      },
    ];
  });

  return (
    <Menu
      title="Plan settings"
      onClose={onClose}
      items={[
        {
          icon: 'gear',
          label: 'Gear in this plan',
          detail: countOf(plan.tally.total, 'unit'),
          onPress: () => onOpen('gear'),
        },
        plan.groups.length > 0 && {
          icon: 'columns',
          label: 'Spacing',
          detail: listOf(unique(plan.groups.map(({ tight }) => (tight ? 'Tight' : 'Standard')))),
          onPress: () => onOpen('spacing'),
        },
        ...swaps,
        badKhz.length > 0 && {
          icon: 'close',
          label: 'Marked bad',
          detail: shortListOf(badKhz.map(formatFrequency)),
          onPress: () => onOpen('badMarks'),
        },
        {
          icon: 'pin',
          label: 'Zones',
          detail: zones.length > 1 ? shortListOf(zones) : 'For several stages or studios',
          onPress: () => onOpen('zones'),
        },
        acts.length > 0
          ? {
              icon: 'clock',
              label: 'Acts',
              detail: countOf(acts.length, 'act'),
              onPress: () => onOpen('acts'),
            }
          : {
              icon: 'clock',
              label: 'Add an act',
              detail: 'A guest with their own gear',
              onPress: () => onOpen('addAct'),
            },
        {
          icon: 'map',
          label: 'Add more stops',
          detail: 'One plan for several places, with the fewest retunes',
          onPress: () => router.navigate(`/show/new?show=${encodeURIComponent(at.show.id)}`),
        },
        { icon: 'refresh', label: 'Plan again', onPress: () => apply(planAgain(at), sayPlannedAgain) },
        {
          icon: 'trash',
          label: stopCount > 1 ? `Delete the show, with its ${stopCount} stops` : 'Delete plan',
          onPress: () =>
            deleteShow(at.show.id, stopCount > 1 ? planner.review.title : `Plan at ${plan.title}`),
        },
      ]}
    >
      <Working runner={planner} />
      <Surroundings planner={planner} />
      <Toggle
        label="Inside TV areas"
        detail={INSIDE_RULE}
        value={choices.insideContours}
        onChange={(insideContours) =>
          choose({ insideContours }, `Inside TV areas ${insideContours ? 'on' : 'off'}.`)
        }
      />
    </Menu>
  );
}
