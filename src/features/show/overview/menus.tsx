import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { StopReview } from '@/core/plan/review/review';
import type { Show } from '@/core/plan/show';
import { isSamePlan } from '@/core/plan/shows';
import { moveStop, redateStop, removeStop } from '@/core/plan/tour/stops';
import { useDeleteSaved } from '@/state/useDeleteSaved';
import { Menu } from '@/ui/Menu';
import { notifyError } from '@/ui/toast';
import { DateField } from '../DateField';
import { replanned, type TourDialogProps } from './tour';

export function ShowMenu({
  tour,
  onRename,
  onClose,
}: TourDialogProps & { onRename: () => void }): ReactElement {
  const { show, review, apply, undo } = tour;
  const { deleteShow } = useDeleteSaved();
  const sayPlanned = (after: Show): string =>
    isSamePlan(show, after) ? 'Found nothing better. No unit moves.' : 'Planned again';

  async function remove(): Promise<void> {
    router.dismissTo('/saved');
    await deleteShow(show.id, review.title);
  }

  return (
    <Menu
      title={review.revision}
      onClose={onClose}
      items={[
        undo !== null && { icon: 'back', label: 'Undo the last change', onPress: undo },
        { icon: 'edit', label: 'Rename', onPress: onRename },
        {
          icon: 'refresh',
          label: 'Plan all stops again',
          detail: 'After new gear or findings. Locks hold, and so do stops that are past or being tuned',
          onPress: () => apply(replanned(tour, show), sayPlanned),
        },
        { icon: 'trash', label: 'Delete the show', detail: 'Its venues stay in Saved', onPress: remove },
      ]}
    />
  );
}

const orderOf = ({ stops }: Show): string => stops.flatMap(({ id, venueId }) => (venueId ? id : [])).join();

export function StopMenu({ tour, plan, onClose }: TourDialogProps & { plan: StopReview }): ReactElement {
  const { show, apply } = tour;
  const { stop, title } = plan;
  const [earlier, later] = ([-1, 1] as const).map((by) => moveStop(show, stop.id, by));

  /** Only a new order of stops can make another plan better. */
  function change(changed: Show, done: string): Promise<boolean> {
    const isSameOrder = orderOf(show) === orderOf(changed);
    return apply(isSameOrder ? changed : replanned(tour, changed), `${done} ${title}`);
  }

  return (
    <Menu
      title={title}
      onClose={onClose}
      items={[
        earlier !== null && { icon: 'up', label: 'Move earlier', onPress: () => change(earlier, 'Moved') },
        later !== null && { icon: 'down', label: 'Move later', onPress: () => change(later, 'Moved') },
        show.stops.length > 1 && {
          icon: 'trash',
          label: 'Remove this stop',
          onPress: () => change(removeStop(show, stop.id), 'Removed'),
        },
      ]}
    >
      <DateField
        date={stop.date}
        onSet={(date) => {
          onClose();
          change(redateStop(show, stop.id, date), 'Changed the date of').catch(notifyError);
        }}
      />
    </Menu>
  );
}
